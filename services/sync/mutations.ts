import type { Collection, FullRecords, SyncedRecords } from '../../model/types';

/** An edit. `record.version` is the version that the edit is based on. */
export type Edit = {
  [Name in Collection]:
    | { action: 'save'; collection: Name; record: FullRecords[Name] }
    | { action: 'delete'; collection: Name; record: SyncedRecords[Name] };
}[Collection];

/** Why the server did not apply a mutation. Only the user can resolve it. */
export interface MutationFailure {
  kind: 'conflict' | 'deleted' | 'refused';
  message: string;
}

export type Mutation = Edit & {
  /** Sent as the Idempotency-Key. */
  id: string;
  /** Position in the team's queue. */
  sequence: number;
  failure: MutationFailure | null;
};

export type SyncState = 'synced' | 'pending' | 'conflict' | 'refused';

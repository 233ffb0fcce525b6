import type {
  Collection,
  FullRecords,
  RsvpStatus,
  SongFields,
  SyncedRecords,
} from '../../model/types';

/** `record.version` is the version that the edit is based on. */
export type VersionedEdit = {
  [Name in Collection]:
    | { action: 'save'; collection: Name; record: FullRecords[Name] }
    | { action: 'delete'; collection: Name; record: SyncedRecords[Name] };
}[Collection];

/** A write that cannot conflict. Those with one `record.id` stay in order. */
export type UnversionedEdit =
  | {
      action: 'send';
      /** The version of a song that was not chosen in a conflict. */
      collection: 'revisions';
      record: { id: string; songId: string; fields: SongFields };
    }
  | {
      action: 'send';
      collection: 'rsvps';
      record: { id: string; serviceId: string; status: RsvpStatus };
    };

export type Edit = VersionedEdit | UnversionedEdit;

/** Why the server did not apply a mutation. Only the user can resolve it. */
export interface MutationFailure {
  kind: 'conflict' | 'deleted' | 'refused';
  message: string;
  /** The server's copy at the time of a conflict. */
  serverRecord: FullRecords[Collection] | null;
}

export type Mutation = Edit & {
  /** Sent as the Idempotency-Key. */
  id: string;
  /** Position in the team's queue. */
  sequence: number;
  failure: MutationFailure | null;
};

export type SyncState = 'synced' | 'pending' | 'conflict' | 'refused';

/** A reply has its own record id, so a conflict on its service cannot block it. */
export function getRsvpId(serviceId: string): string {
  return `rsvp:${serviceId}`;
}

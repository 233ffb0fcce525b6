import { createSelector } from '@reduxjs/toolkit';
import { getValues } from '../../model/byId';
import type { ById, Collection, FullRecords } from '../../model/types';
import type {
  Edit,
  Mutation,
  MutationFailure,
} from '../../services/sync/mutations';
import { selectMutationsByRecord, selectTables } from '../cache/selectors';
import type { RootState } from '../types';

type FailedEditOf<Kind> = Kind extends Edit
  ? Pick<Kind, 'action' | 'collection'> &
      Pick<MutationFailure, 'kind' | 'message'> & {
        recordId: string;
        /** The record as the user's last edit left it. */
        mine: Kind['record'];
        /** The server's record when `kind` is `conflict`, otherwise null. */
        theirs: Kind['collection'] extends Collection
          ? FullRecords[Kind['collection']] | null
          : null;
      }
  : never;

export type FailedEdit = FailedEditOf<Edit>;

type FullRecord = FullRecords[Collection];

function describeFailure(
  mutations: Mutation[],
  failure: MutationFailure,
  cachedRecord: FullRecord | undefined,
): FailedEdit {
  const { action, collection, record } = mutations[mutations.length - 1];
  const { kind, message, serverRecord } = failure;
  const isCacheNewer =
    serverRecord && cachedRecord && cachedRecord.version > serverRecord.version;
  return {
    recordId: record.id,
    action,
    collection,
    kind,
    message,
    mine: record,
    theirs: isCacheNewer ? cachedRecord : serverRecord,
  } as FailedEdit;
}

/** Returns the active team's edits that wait for the user, oldest first. */
export const selectFailedEdits = createSelector(
  [
    selectMutationsByRecord,
    (state: RootState): ById<FullRecord> => selectTables(state).charts,
    (state: RootState): ById<FullRecord> => selectTables(state).services,
  ],
  (mutationsByRecord, charts, services): FailedEdit[] =>
    getValues(mutationsByRecord).flatMap(mutations => {
      const { failure, record } = mutations[0];
      const cachedRecord = charts[record.id] ?? services[record.id];
      return failure ? [describeFailure(mutations, failure, cachedRecord)] : [];
    }),
);

export const selectFailedEdit = (
  state: RootState,
  recordId: string,
): FailedEdit | undefined =>
  selectFailedEdits(state).find(edit => edit.recordId === recordId);

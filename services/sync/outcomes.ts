import type { Collection, FullRecords } from '../../model/types';
import type { ApiError } from '../api/ApiError';
import type { Mutation, MutationFailure } from './mutations';
import { getRecordMutations } from './queue';
import { extendVersionRange, rebaseRecord } from './rebase';
import { deleteServerRecord, storeServerRecord } from './serverRecords';
import { type Change, deleteRow, putRow, type Tables } from './tables';

/**
 * Returns the changes after this device wrote `record` over `baseVersion`: the
 * record is cached and its queued mutations are rebased onto it.
 */
export function applyOwnWrite(
  tables: Tables,
  collection: Collection,
  baseVersion: number,
  record: FullRecords[Collection],
): Change[] {
  const range = extendVersionRange(
    tables.ownVersions[record.id],
    baseVersion,
    record.version,
  );
  return [
    ...storeServerRecord(tables, collection, record),
    putRow('ownVersions', record.id, range),
    ...getRecordMutations(tables, record.id).map(mutation =>
      putRow('mutations', mutation.id, {
        ...mutation,
        record: rebaseRecord(mutation.record, range),
      } as Mutation),
    ),
  ];
}

/** Returns the changes after the server applied `mutation`. */
export function acknowledgeMutation(
  tables: Tables,
  { id, collection, record }: Mutation,
  savedRecord: FullRecords[Collection] | null,
): Change[] {
  const recordChanges = savedRecord
    ? applyOwnWrite(tables, collection, record.version, savedRecord)
    : deleteServerRecord(collection, record.id);
  return [...recordChanges, deleteRow('mutations', id)];
}

/** Returns the changes after the server rejected `mutation`. */
export function rejectMutation(
  tables: Tables,
  mutation: Mutation,
  error: ApiError,
): Change[] {
  const { collection, record } = mutation;
  const markFailed = (kind: MutationFailure['kind']): Change => {
    const message = Object.values(error.fields)[0]?.[0] ?? error.message;
    const failure = { kind, message };
    return putRow('mutations', mutation.id, { ...mutation, failure });
  };

  if (error.code === 'version_conflict') {
    const serverRecord = error.serverRecord as FullRecords[Collection];
    return [
      ...storeServerRecord(tables, collection, serverRecord),
      markFailed('conflict'),
    ];
  }
  if (error.code === 'record_deleted') {
    return [
      ...deleteServerRecord(collection, record.id),
      markFailed('deleted'),
    ];
  }
  // Each mutation holds the whole record, and a later one may be acceptable.
  const isSuperseded = getRecordMutations(tables, record.id).length > 1;
  return [
    isSuperseded ? deleteRow('mutations', mutation.id) : markFailed('refused'),
  ];
}

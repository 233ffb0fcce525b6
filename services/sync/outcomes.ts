import type { Collection, FullRecords, Service } from '../../model/types';
import type { ApiError } from '../api/ApiError';
import type { Mutation, MutationFailure } from './mutations';
import {
  copyAsNewRecord,
  deleteMutations,
  enqueueEdits,
  getRecordMutations,
} from './queue';
import { extendVersionRange, rebaseEdit } from './rebase';
import { deleteServerRecord, storeServerRecord } from './serverRecords';
import { hasSameContent } from './serviceState';
import { type Change, deleteRow, putRow, type Tables } from './tables';

/** On a conflict in these, the user's edit becomes a record of its own. */
const KEEP_BOTH_COLLECTIONS = ['notes', 'awayPeriods'];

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
      putRow('mutations', mutation.id, rebaseEdit(mutation, range)),
    ),
  ];
}

/** A reply does not change the version, so only `rsvps` is taken over. */
function storeRsvps(tables: Tables, { id, rsvps }: Service): Change[] {
  const service = tables.services[id];
  return service ? [putRow('services', id, { ...service, rsvps })] : [];
}

/** Returns the changes after the server applied `mutation`. */
export function acknowledgeMutation(
  tables: Tables,
  { id, action, collection, record }: Mutation,
  savedRecord: FullRecords[Collection] | null,
): Change[] {
  const dequeue = deleteRow('mutations', id);
  if (collection === 'rsvps') {
    return [...storeRsvps(tables, savedRecord as Service), dequeue];
  }
  if (action === 'send') {
    return [dequeue];
  }
  const recordChanges = savedRecord
    ? applyOwnWrite(tables, collection, record.version, savedRecord)
    : deleteServerRecord(collection, record.id);
  return [...recordChanges, dequeue];
}

function toFailure(error: ApiError): MutationFailure {
  const message = Object.values(error.fields)[0]?.[0] ?? error.message;
  if (error.code === 'version_conflict') {
    const serverRecord = error.serverRecord as FullRecords[Collection];
    return { kind: 'conflict', message, serverRecord };
  }
  const kind = error.code === 'record_deleted' ? 'deleted' : 'refused';
  return { kind, message, serverRecord: null };
}

/** Returns the changes that cache what `failure` says of the server's record. */
function storeServerState(
  tables: Tables,
  { action, collection, record }: Mutation,
  { kind, serverRecord }: MutationFailure,
): Change[] {
  if (action === 'send') {
    return [];
  }
  if (serverRecord) {
    return storeServerRecord(tables, collection, serverRecord);
  }
  return kind === 'deleted' ? deleteServerRecord(collection, record.id) : [];
}

function updateQueue(
  tables: Tables,
  mutation: Mutation,
  failure: MutationFailure,
  generateId: () => string,
): Change[] {
  const mutations = getRecordMutations(tables, mutation.record.id);
  const lastMutation = mutations[mutations.length - 1];

  // Each mutation holds the whole record, and a later one may be acceptable.
  const isSuperseded = failure.kind === 'refused' && mutations.length > 1;
  // The user has already rejected this version, and its song is gone.
  const isOrphanedRevision = mutation.collection === 'revisions';
  if (isSuperseded || isOrphanedRevision) {
    return deleteMutations([mutation]);
  }
  if (
    KEEP_BOTH_COLLECTIONS.includes(mutation.collection) &&
    failure.kind !== 'refused'
  ) {
    const copies = copyAsNewRecord(lastMutation, generateId(), generateId);
    return [
      ...deleteMutations(mutations),
      ...enqueueEdits(tables, copies, generateId),
    ];
  }
  return [putRow('mutations', mutation.id, { ...mutation, failure })];
}

/** Returns whether the server's service has only been published or cancelled. */
function isStatusOnlyConflict(
  tables: Tables,
  { action, collection, record }: Mutation,
  serverRecord: MutationFailure['serverRecord'],
): serverRecord is Service {
  if (action !== 'save' || collection !== 'services' || !serverRecord) {
    return false;
  }
  const base = tables.services[record.id];
  return (
    base?.version === record.version &&
    serverRecord.version > record.version &&
    hasSameContent(base, serverRecord as Service)
  );
}

/** Returns the changes after the server rejected `mutation` with `error`. */
export function rejectMutation(
  tables: Tables,
  mutation: Mutation,
  error: ApiError,
  generateId: () => string,
): Change[] {
  const failure = toFailure(error);
  const { serverRecord } = failure;
  if (isStatusOnlyConflict(tables, mutation, serverRecord)) {
    // This may be the user's own Publish, whose response was lost.
    const { version } = mutation.record as Service;
    return applyOwnWrite(tables, 'services', version, serverRecord);
  }
  return [
    ...storeServerState(tables, mutation, failure),
    ...updateQueue(tables, mutation, failure, generateId),
  ];
}

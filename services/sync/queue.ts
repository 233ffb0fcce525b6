import { getValues, groupBy } from '../../model/byId';
import { getSongIds } from '../../model/services';
import type { ById, Collection, SyncedRecords } from '../../model/types';
import type { Edit, Mutation, SyncState } from './mutations';
import { rebaseEdit } from './rebase';
import { type Change, deleteRow, putRow, type Tables } from './tables';

/** Committing outcomes in batches keeps a large import from slowing the screens. */
const MAX_BATCH_SIZE = 25;

function compareSequence(left: Mutation, right: Mutation): number {
  return left.sequence - right.sequence;
}

function sortMutations(mutations: ById<Mutation>): Mutation[] {
  return getValues(mutations).sort(compareSequence);
}

/** Returns each record's mutations in order. Only the first can have failed. */
export function groupMutationsByRecord(
  mutations: ById<Mutation>,
): ById<Mutation[]> {
  return groupBy(sortMutations(mutations), mutation => mutation.record.id);
}

export function getRecordMutations(
  tables: Tables,
  recordId: string,
): Mutation[] {
  return getValues(tables.mutations)
    .filter(({ record }) => record.id === recordId)
    .sort(compareSequence);
}

export function deleteMutations(mutations: readonly Mutation[]): Change[] {
  return mutations.map(mutation => deleteRow('mutations', mutation.id));
}

export function getSyncState(
  recordMutations: Mutation[] | undefined,
): SyncState {
  if (!recordMutations) {
    return 'synced';
  }
  const { failure } = recordMutations[0];
  if (!failure) {
    return 'pending';
  }
  return failure.kind === 'refused' ? 'refused' : 'conflict';
}

/**
 * Returns the changes that append `edits` to the queue. An edit replaces the
 * mutations of a record whose queue has failed, which the server never applied.
 */
export function enqueueEdits(
  tables: Tables,
  edits: readonly Edit[],
  generateId: () => string,
): Change[] {
  const mutationsByRecord = groupMutationsByRecord(tables.mutations);
  const lastSequence = sortMutations(tables.mutations).at(-1)?.sequence ?? 0;
  return edits.flatMap((edit, index) => {
    const earlierMutations = mutationsByRecord[edit.record.id];
    const mutation: Mutation = {
      ...rebaseEdit(edit, tables.ownVersions[edit.record.id]),
      id: generateId(),
      sequence: lastSequence + index + 1,
      failure: null,
    };
    return [
      ...deleteMutations(earlierMutations?.[0].failure ? earlierMutations : []),
      putRow('mutations', mutation.id, mutation),
    ];
  });
}

/** Returns the edit, if any, that saves `edit`'s record under `id` instead. */
export function copyAsNewRecord(
  edit: Edit,
  id: string,
  generateId: () => string,
): Edit[] {
  if (edit.action !== 'save') {
    return [];
  }
  const record = { ...edit.record, id, version: 0 };
  if ('items' in record) {
    record.status = 'draft';
    record.rsvps = [];
    record.items = record.items.map(item => ({ ...item, id: generateId() }));
  }
  return [{ ...edit, record } as Edit];
}

function getReferencedSongIds({ action, collection, record }: Edit): string[] {
  if (action === 'delete') {
    return [];
  }
  if (collection === 'services') {
    return getSongIds([record]);
  }
  return collection === 'notes' ? [record.songId] : [];
}

/**
 * Returns the oldest mutations that can be sent without each other's outcome.
 * A failed mutation, or one in `deferredIds`, blocks only the later mutations
 * of its own record, and those that refer to a song that it would have created.
 */
export function getSendableBatch(
  tables: Tables,
  deferredIds: ReadonlySet<string>,
): Mutation[] {
  const mutations = sortMutations(tables.mutations);
  const uncreatedIds = new Set(
    mutations
      .filter(({ action, record }) => action === 'save' && record.version === 0)
      .map(({ record }) => record.id),
  );
  const blockedRecordIds = new Set<string>();
  const batchByRecordId = new Map<string, Mutation>();

  for (const mutation of mutations) {
    const recordId = mutation.record.id;
    const missingSongIds = getReferencedSongIds(mutation).filter(id =>
      uncreatedIds.has(id),
    );
    const dependsOnBatch = [recordId, ...missingSongIds].some(id =>
      batchByRecordId.has(id),
    );
    if (dependsOnBatch || batchByRecordId.size === MAX_BATCH_SIZE) {
      break;
    }
    const isBlocked =
      mutation.failure !== null ||
      deferredIds.has(mutation.id) ||
      blockedRecordIds.has(recordId) ||
      missingSongIds.length > 0;
    if (isBlocked) {
      blockedRecordIds.add(recordId);
    } else {
      batchByRecordId.set(recordId, mutation);
    }
  }
  return [...batchByRecordId.values()];
}

/**
 * Returns the records that the user sees: `serverRecords` under the queued
 * edits. Sync writes only `serverRecords`, so it cannot overwrite an edit.
 */
export function applyQueuedEdits<Name extends Collection>(
  collection: Name,
  serverRecords: ById<SyncedRecords[Name]>,
  mutationsByRecord: ById<Mutation[]>,
): ById<SyncedRecords[Name]> {
  const queues = getValues(mutationsByRecord).filter(
    mutations => mutations[0].collection === collection,
  );
  if (queues.length === 0) {
    return serverRecords;
  }
  const records = { ...serverRecords };
  for (const mutations of queues) {
    const { action, record } = mutations[mutations.length - 1];
    if (action === 'save') {
      records[record.id] = record as SyncedRecords[Name];
    } else if (!mutations[0].failure) {
      delete records[record.id];
    }
  }
  return records;
}

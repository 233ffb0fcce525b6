import { getSongSummary } from '../../model/songs';
import type { Collection, FullRecords, Song } from '../../model/types';
import { type Change, deleteRow, putRow, type Tables } from './tables';

function storeChart(tables: Tables, song: Song): Change[] {
  if (song.version <= (tables.chartVersions[song.id] ?? 0)) {
    return [];
  }
  return [
    putRow('charts', song.id, song),
    putRow('chartVersions', song.id, song.version),
  ];
}

/**
 * Returns the changes that cache `record` from a response. Responses can be
 * late or replayed, so an older version or a deleted record is ignored.
 */
export function storeServerRecord(
  tables: Tables,
  collection: Collection,
  record: FullRecords[Collection],
): Change[] {
  if (tables.tombstones[record.id]) {
    return [];
  }
  const isNewer =
    record.version > (tables[collection][record.id]?.version ?? 0);
  const song = collection === 'songs' ? (record as Song) : null;
  const row = song ? getSongSummary(song) : record;
  return [
    ...(isNewer ? [putRow(collection, record.id, row)] : []),
    ...(song ? storeChart(tables, song) : []),
  ];
}

export function deleteServerRecord(
  collection: Collection,
  id: string,
): Change[] {
  const songTables = ['charts', 'chartVersions', 'chartPrefs'] as const;
  return [
    putRow('tombstones', id, true),
    deleteRow(collection, id),
    ...(collection === 'songs' ? songTables : []).map(table =>
      deleteRow(table, id),
    ),
  ];
}

import type {
  ById,
  ChartPrefs,
  Member,
  Song,
  SyncedRecords,
  Team,
} from '../../model/types';
import type { Mutation } from './mutations';
import type { StoredNotification } from './notifications';
import type { PdfUpload } from './pdfFiles';
import type { VersionRange } from './rebase';

/** The row type of each table in one team's cache. */
export interface TableRows extends SyncedRecords {
  /** One row, keyed by the team's id. */
  teams: Team;
  /** One row, keyed by the team's id; absent before the first sync. */
  syncStates: { cursor: string; hasCompleted: boolean };
  members: Member;
  /** Ids of deleted records, so that a late response cannot restore one. */
  tombstones: true;
  /** Read from storage on demand, unlike every other table. */
  charts: Song;
  /** The version of each row that `charts` has in storage. */
  chartVersions: number;
  /** The keys of the PDFs in the FileStore. */
  pdfFiles: true;
  pdfUploads: PdfUpload;
  mutations: Mutation;
  ownVersions: VersionRange;
  notifications: StoredNotification;
  chartPrefs: ChartPrefs;
  drafts: unknown;
  /** One row, keyed by the team's id: the rows to read first at start. */
  homeIndexes: RowIds;
}

export type TableName = keyof TableRows;

export type RowIds = { [Name in TableName]?: string[] };

export type Tables = { readonly [Name in TableName]: ById<TableRows[Name]> };

/** Sets one row, or deletes it when `value` is null. */
export interface Change {
  table: TableName;
  id: string;
  value: unknown;
}

export const EMPTY_TABLES: Tables = {
  teams: {},
  syncStates: {},
  members: {},
  songs: {},
  services: {},
  notes: {},
  awayPeriods: {},
  tombstones: {},
  charts: {},
  chartVersions: {},
  pdfFiles: {},
  pdfUploads: {},
  mutations: {},
  ownVersions: {},
  notifications: {},
  chartPrefs: {},
  drafts: {},
  homeIndexes: {},
};

export function putRow<Name extends TableName>(
  table: Name,
  id: string,
  value: TableRows[Name],
): Change {
  return { table, id, value };
}

export function deleteRow(table: TableName, id: string): Change {
  return { table, id, value: null };
}

/** Returns `tables` after `changes`. Unchanged tables keep their identity. */
export function applyChanges(
  tables: Tables,
  changes: readonly Change[],
): Tables {
  const changedTables: Partial<Record<TableName, Record<string, unknown>>> = {};
  for (const { table, id, value } of changes) {
    const rows = (changedTables[table] ??= { ...tables[table] });
    if (value === null) {
      delete rows[id];
    } else {
      rows[id] = value;
    }
  }
  return { ...tables, ...changedTables } as Tables;
}

/** Returns a change that sets the row, or none if it already equals `value`. */
export function putRowIfChanged<Name extends TableName>(
  tables: Tables,
  table: Name,
  id: string,
  value: TableRows[Name],
): Change[] {
  const currentValue = tables[table][id];
  const isUnchanged =
    currentValue !== undefined &&
    JSON.stringify(currentValue) === JSON.stringify(value);
  return isUnchanged ? [] : [putRow(table, id, value)];
}

/** Computes the changes of a transaction from the current tables. */
export type Transaction = (tables: Tables) => Change[];

/** Returns one transaction in which each of `transactions` sees those before it. */
export function combineTransactions(transactions: Transaction[]): Transaction {
  return initialTables => {
    let tables = initialTables;
    return transactions.flatMap(transaction => {
      const changes = transaction(tables);
      tables = applyChanges(tables, changes);
      return changes;
    });
  };
}

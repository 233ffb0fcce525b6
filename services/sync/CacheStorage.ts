import { createLocalError } from '../../model/errors';
import type { Settings } from '../../model/settings';
import type { Song, ThemeName, User } from '../../model/types';
import type { KeyValueStorage } from '../device/types';
import {
  type Change,
  EMPTY_TABLES,
  type RowIds,
  type TableName,
  type Tables,
} from './tables';

/** Increment only with a migration: unsent edits exist nowhere else. */
const FORMAT_VERSION = 1;

export interface DeviceRecord {
  userId: string | null;
  themeName: ThemeName;
}

/** A removal from a team that the user has not acknowledged yet. */
export interface Revocation {
  teamName: string;
  unsentCount: number;
}

export interface AccountRecord {
  user: User;
  activeTeamId: string | null;
  settings: Partial<Settings>;
  revocation?: Revocation | null;
}

export type TablesByTeam = Readonly<Record<string, Tables | undefined>>;

/** SQLite on Android 11 and earlier binds at most 999 keys per statement. */
const MAX_KEYS_PER_CALL = 500;

const DEVICE_KEY = `v${FORMAT_VERSION}/device`;
const getUserPrefix = (userId: string): string =>
  `v${FORMAT_VERSION}/users/${userId}/`;
const getAccountKey = (userId: string): string =>
  `${getUserPrefix(userId)}account`;
const getTeamsPrefix = (userId: string): string =>
  `${getUserPrefix(userId)}teams/`;
const getRowKey = (
  userId: string,
  teamId: string,
  table: TableName,
  id: string,
): string =>
  `${getTeamsPrefix(userId)}${teamId}/${table}/${encodeURIComponent(id)}`;

function toBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += MAX_KEYS_PER_CALL) {
    batches.push(items.slice(start, start + MAX_KEYS_PER_CALL));
  }
  return batches;
}

/** Returns null for an absent `json`, and undefined for a corrupt one. */
function parseJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return undefined;
  }
}

/** Skips decodeURIComponent, which is slow, for an `id` with no escape, such as a UUID. */
function decodeId(id: string): string {
  return id.includes('%') ? decodeURIComponent(id) : id;
}

type MutableTables = Record<TableName, Record<string, unknown>>;

function createTables(): MutableTables {
  const entries = Object.keys(EMPTY_TABLES).map(table => [table, {}]);
  return Object.fromEntries(entries);
}

/** Collects stored rows, whose keys start with `prefix`, into each team's tables. */
class TablesBuilder {
  private readonly tablesByTeam: Record<string, MutableTables> = {};
  private readonly corruptTeamIds = new Set<string>();

  constructor(private readonly prefix: string) {}

  addRow(key: string, json: string | null): void {
    const tableIndex = key.indexOf('/', this.prefix.length) + 1;
    const idIndex = key.indexOf('/', tableIndex) + 1;
    const teamId = key.slice(this.prefix.length, tableIndex - 1);
    const table = key.slice(tableIndex, idIndex - 1) as TableName;
    const tables = (this.tablesByTeam[teamId] ??= createTables());
    const value = parseJson(json);
    if (value === undefined) {
      this.corruptTeamIds.add(teamId);
    } else if (value !== null) {
      (tables[table] ??= {})[decodeId(key.slice(idIndex))] = value;
    }
  }

  buildTables(): TablesByTeam {
    for (const teamId of this.corruptTeamIds) {
      // Without its cursor, the next sync downloads the team again.
      this.tablesByTeam[teamId].syncStates = {};
    }
    return this.tablesByTeam as TablesByTeam;
  }
}

/**
 * Persists the cache with one row per key, under
 * `v1/users/<userId>/teams/<teamId>/<table>/<id>`.
 */
export class CacheStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  readDevice(): Promise<DeviceRecord | null> {
    return this.readValue(DEVICE_KEY);
  }

  writeDevice(record: DeviceRecord): Promise<void> {
    return this.writeValues({ [DEVICE_KEY]: JSON.stringify(record) });
  }

  readAccount(userId: string): Promise<AccountRecord | null> {
    return this.readValue(getAccountKey(userId));
  }

  writeAccount(record: AccountRecord): Promise<void> {
    const key = getAccountKey(record.user.id);
    return this.writeValues({ [key]: JSON.stringify(record) });
  }

  readChart(userId: string, teamId: string, id: string): Promise<Song | null> {
    return this.readValue(getRowKey(userId, teamId, 'charts', id));
  }

  /** Reads every table of every team of `userId`, except `charts`. */
  async readTeams(userId: string): Promise<TablesByTeam> {
    const prefix = getTeamsPrefix(userId);
    const keys = (await this.getKeys(prefix)).filter(
      key => !key.includes('/charts/', prefix.length),
    );
    return this.readRows(userId, keys);
  }

  /** Reads only the rows in the home index of `teamId`: none if it has no index. */
  async readHomeRows(userId: string, teamId: string): Promise<TablesByTeam> {
    const homeIndex = await this.readValue<RowIds>(
      getRowKey(userId, teamId, 'homeIndexes', teamId),
    );
    const keys = Object.entries(homeIndex ?? {}).flatMap(([table, ids]) =>
      ids.map(id => getRowKey(userId, teamId, table as TableName, id)),
    );
    return this.readRows(userId, keys);
  }

  /**
   * Persists `changes` in order, in one transaction per MAX_KEYS_PER_CALL rows.
   * A deleted row is overwritten with null in that transaction, and its key is
   * removed afterwards.
   */
  async writeChanges(
    userId: string,
    teamId: string,
    changes: readonly Change[],
  ): Promise<void> {
    const entries: Record<string, string> = {};
    for (const { table, id, value } of changes) {
      const key = getRowKey(userId, teamId, table, id);
      entries[key] = JSON.stringify(value);
    }
    for (const batch of toBatches(Object.entries(entries))) {
      await this.writeValues(Object.fromEntries(batch));
    }

    const deletedKeys = Object.keys(entries).filter(
      key => entries[key] === 'null',
    );
    // A key that remains holds null, which reads as an absent row.
    await this.removeKeys(deletedKeys).catch(() => {});
  }

  removeTeam(userId: string, teamId: string): Promise<void> {
    return this.removePrefix(`${getTeamsPrefix(userId)}${teamId}/`);
  }

  removeUser(userId: string): Promise<void> {
    return this.removePrefix(getUserPrefix(userId));
  }

  private async readRows(
    userId: string,
    keys: string[],
  ): Promise<TablesByTeam> {
    const builder = new TablesBuilder(getTeamsPrefix(userId));
    // Each batch is parsed while the storage thread reads the next ones.
    await Promise.all(
      toBatches(keys).map(async batch => {
        const values = await this.storage.getMany(batch);
        batch.forEach(key => builder.addRow(key, values[key]));
      }),
    );
    return builder.buildTables();
  }

  private async getKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(prefix));
  }

  private async removePrefix(prefix: string): Promise<void> {
    const keys = await this.getKeys(prefix);
    // Cursors go first: an interrupted removal must not look fully synced.
    await this.removeKeys(keys.filter(key => key.includes('/syncStates/')));
    await this.removeKeys(keys);
  }

  private async removeKeys(keys: string[]): Promise<void> {
    for (const batch of toBatches(keys)) {
      await this.storage.removeMany(batch);
    }
  }

  private async readValue<Value>(key: string): Promise<Value | null> {
    const values = await this.storage.getMany([key]);
    return (parseJson(values[key]) ?? null) as Value | null;
  }

  private async writeValues(entries: Record<string, string>): Promise<void> {
    try {
      await this.storage.setMany(entries);
    } catch {
      throw createLocalError('storage_failed');
    }
  }
}

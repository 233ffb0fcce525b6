import { getValues, groupBy } from '../../model/byId';
import type { KeyValueStorage } from '../../services/device/types';

const DATABASE_NAME = 'psalmkey-preview';
const STORE_NAME = 'entries';
/** Fewer keys than this are read one by one, since their range can span a whole table. */
const MIN_RANGE_KEY_COUNT = 100;

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open(DATABASE_NAME);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return waitForResult(request);
}

const database = openDatabase();

async function openStore(mode: IDBTransactionMode): Promise<IDBObjectStore> {
  return (await database).transaction(STORE_NAME, mode).objectStore(STORE_NAME);
}

async function runWriteTransaction(
  change: (store: IDBObjectStore) => void,
): Promise<void> {
  const store = await openStore('readwrite');
  change(store);
  await new Promise((resolve, reject) => {
    store.transaction.oncomplete = resolve;
    store.transaction.onabort = () => reject(store.transaction.error);
  });
}

type Entry = [key: string, value: string | null];

function readKeys(store: IDBObjectStore, keys: string[]): Promise<Entry[]> {
  return Promise.all(
    keys.map(async key => (await waitForResult(store.get(key))) ?? [key, null]),
  );
}

/** Reads `keys` with one range query. */
async function readRange(
  store: IDBObjectStore,
  keys: string[],
): Promise<Entry[]> {
  const sortedKeys = [...keys].sort();
  const range = IDBKeyRange.bound(sortedKeys[0], sortedKeys[keys.length - 1]);
  const entries = new Map<string, string>(
    await waitForResult(store.getAll(range)),
  );
  return keys.map(key => [key, entries.get(key) ?? null]);
}

/**
 * On a phone, AsyncStorage reads a batch of keys with one SQL query. Its web
 * build makes one IndexedDB request per key, which would dominate the start.
 */
export const storage: KeyValueStorage = {
  async getMany(keys) {
    const store = await openStore('readonly');
    const keysByPrefix = groupBy(keys, key =>
      key.slice(0, key.lastIndexOf('/')),
    );
    const ranges = await Promise.all(
      getValues(keysByPrefix).map(group =>
        group.length < MIN_RANGE_KEY_COUNT
          ? readKeys(store, group)
          : readRange(store, group),
      ),
    );
    return Object.fromEntries(ranges.flat());
  },

  setMany: entries =>
    runWriteTransaction(store =>
      Object.entries(entries).forEach(entry => store.put(entry, entry[0])),
    ),

  removeMany: keys =>
    runWriteTransaction(store => keys.forEach(key => store.delete(key))),

  async getAllKeys() {
    const store = await openStore('readonly');
    return (await waitForResult(store.getAllKeys())) as string[];
  },
};

import { FakeStorage } from '../../../dev/fakes';
import { CacheStorage } from '../../../services/sync/CacheStorage';
import { deleteRow, putRow } from '../../../services/sync/tables';
import { buildSong } from '../../support/factories';

const song = buildSong();
let storage: FakeStorage;
let cacheStorage: CacheStorage;

beforeEach(() => {
  storage = new FakeStorage();
  cacheStorage = new CacheStorage(storage);
});

const readTables = async () => (await cacheStorage.readTeams('user')).team;

it('reads a row whose id contains the key separator', async () => {
  await cacheStorage.writeChanges('user', 'team', [
    putRow('drafts', 'a/charts/b', 'text'),
  ]);

  expect((await readTables())?.drafts).toEqual({ 'a/charts/b': 'text' });
});

it('reads charts only on demand', async () => {
  await cacheStorage.writeChanges('user', 'team', [
    putRow('charts', song.id, song),
    putRow('chartVersions', song.id, 1),
  ]);

  expect((await readTables())?.charts).toEqual({});
  expect(await cacheStorage.readChart('user', 'team', song.id)).toEqual(song);
});

it('reads a row as deleted when removing its key failed', async () => {
  await cacheStorage.writeChanges('user', 'team', [
    putRow('songs', song.id, song),
  ]);
  jest.spyOn(storage, 'removeMany').mockRejectedValue(new Error('killed'));

  await cacheStorage.writeChanges('user', 'team', [
    deleteRow('songs', song.id),
  ]);

  expect((await readTables())?.songs).toEqual({});
});

it('drops the cursor of a team that has a corrupt row, and keeps the rest', async () => {
  await cacheStorage.writeChanges('user', 'team', [
    putRow('syncStates', 'team', { cursor: '7', hasCompleted: true }),
    putRow('songs', song.id, song),
  ]);
  storage.entries.set('v1/users/user/teams/team/songs/corrupt', '{"id":');

  const tables = await readTables();

  expect(tables?.syncStates).toEqual({});
  expect(tables?.songs).toEqual({ [song.id]: song });
});

it('removes one team and no other', async () => {
  const changes = [putRow('songs', song.id, song)];
  await cacheStorage.writeChanges('user', 'team', changes);
  await cacheStorage.writeChanges('user', 'team-2', changes);

  await cacheStorage.removeTeam('user', 'team');

  expect(Object.keys(await cacheStorage.readTeams('user'))).toEqual(['team-2']);
});

it('stays under SQLite’s limit of 999 keys in every call', async () => {
  const spies = (['getMany', 'setMany', 'removeMany'] as const).map(method =>
    jest.spyOn(storage, method),
  );
  const changes = Array.from({ length: 1200 }, (_, index) =>
    putRow('songs', `song-${index}`, song),
  );

  await cacheStorage.writeChanges('user', 'team', changes);
  const tables = await readTables();
  await cacheStorage.removeUser('user');

  const keyCounts = spies.flatMap(({ mock }) =>
    mock.calls.map(([keys]) => Object.keys(keys).length),
  );
  expect(Math.max(...keyCounts)).toBeLessThan(1000);
  expect(Object.keys(tables?.songs ?? {})).toHaveLength(1200);
  expect(storage.entries.size).toBe(0);
});

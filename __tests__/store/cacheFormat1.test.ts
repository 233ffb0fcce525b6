import { FakeStorage } from '../../dev/fakes';
import { FakeServer } from '../../dev/fakeServer';
import { selectFailedEdits } from '../../store/conflicts/selectors';
import { selectSongNotes } from '../../store/notes/selectors';
import {
  selectChartPrefs,
  selectThemeName,
} from '../../store/preferences/selectors';
import { selectServices } from '../../store/services/selectors';
import { TOKEN_KEY } from '../../store/session/thunks';
import { selectSongs } from '../../store/songs/selectors';
import { loadChart } from '../../store/songs/thunks';
import { startStoreOn, type TestStore } from '../support/startStore';
import { createTestDevice } from '../support/TestDevice';
// What a phone held at format version 1. Later formats must still load it.
import storedValues from './fixtures/cacheFormat1.json';

let server: FakeServer;
let store: TestStore;

beforeEach(async () => {
  const entries = Object.entries(storedValues).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  const storage = new FakeStorage(Object.fromEntries(entries));
  server = new FakeServer();
  server.db.addUser({ id: 'maya' });
  server.db.addTeam({ id: 'team-1' });
  server.db.putMember('team-1', 'maya', 'leader');
  const testDevice = createTestDevice(server, { storage });
  const { keychain, network } = testDevice.device;
  await keychain.setSecret(TOKEN_KEY, server.db.createToken('maya'));
  network.isConnected = false;
  store = await startStoreOn(testDevice);
});

it('loads the records', () => {
  expect(store.select(selectSongs).map(({ title }) => title)).toEqual([
    'Dawn',
    'Dusk (mine)',
    'Noon',
  ]);
  expect(store.select(selectServices)).toMatchObject([
    { items: [{ songId: 'dawn', key: 'A' }] },
  ]);
  expect(store.select(selectSongNotes, 'dawn')).toMatchObject([
    { text: 'Softly' },
  ]);
});

it('loads a chart', async () => {
  expect(await store.dispatch(loadChart('dawn'))).toMatchObject({
    chartText: '[G]Hello [D/F#]world',
  });
});

it('loads the preferences', () => {
  expect(store.select(selectThemeName)).toBe('light');
  expect(store.select(selectChartPrefs, 'dawn').capo).toBe(2);
});

it('loads an unresolved conflict', () => {
  expect(store.select(selectFailedEdits)).toMatchObject([
    { mine: { title: 'Dusk (mine)' }, theirs: { title: 'Dusk (theirs)' } },
  ]);
});

it('sends a queued edit', async () => {
  await store.setConnected(true);

  expect([...server.db.records.songs.values()]).toMatchObject([
    { title: 'Noon' },
  ]);
});

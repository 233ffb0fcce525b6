import {
  selectChartPrefs,
  selectThemeName,
} from '../../store/preferences/selectors';
import {
  setThemeName,
  updateChartPrefs,
  updateSettings,
} from '../../store/preferences/thunks';
import { signOut } from '../../store/session/thunks';
import { selectHasStorageFailed } from '../../store/sync/selectors';
import { startStore, type TestStore } from '../support/startStore';
import { TestTeam } from '../support/TestTeam';

let store: TestStore;

beforeEach(async () => {
  const team = new TestTeam();
  store = await startStore(team, team.member);
});

it('keeps the theme across sign-out and restart', async () => {
  await store.dispatch(setThemeName('light'));
  await store.dispatch(signOut());

  store = await store.restart();

  expect(store.select(selectThemeName)).toBe('light');
});

it('merges and persists chart preferences', async () => {
  await store.dispatch(updateChartPrefs('song-1', { capo: 3 }));
  await store.dispatch(updateChartPrefs('song-1', { lastKey: 'Bb' }));

  store = await store.restart();

  expect(store.select(selectChartPrefs, 'song-1')).toMatchObject({
    capo: 3,
    lastKey: 'Bb',
  });
});

it('opens a new song at the font size last chosen', async () => {
  await store.dispatch(updateSettings({ lastFontSize: 32 }));

  expect(store.select(selectChartPrefs, 'song-1').fontSize).toBe(32);
});

it('applies a preference that storage refused, and reports the failure', async () => {
  store.device.storage.writeError = new Error('SQLITE_FULL');

  await store.dispatch(updateChartPrefs('song-1', { capo: 3 }));

  expect(store.select(selectChartPrefs, 'song-1').capo).toBe(3);
  expect(store.select(selectHasStorageFailed)).toBe(true);
});

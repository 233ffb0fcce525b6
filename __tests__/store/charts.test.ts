import { dropRequest, limitFault } from '../../dev/fakeServer';
import type { Song } from '../../model/types';
import { preloadNextCharts } from '../../store/songs/preloadNextCharts';
import {
  selectChart,
  selectIsChartOnDevice,
  selectSong,
} from '../../store/songs/selectors';
import { loadChart } from '../../store/songs/thunks';
import { selectHasStorageFailed } from '../../store/sync/selectors';
import { buildSetlistItem } from '../support/factories';
import { startStore, type TestStore } from '../support/startStore';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;
let song: Song;
let store: TestStore;

beforeEach(async () => {
  team = new TestTeam();
  song = team.addSong({ originalKey: 'G', chartText: '[G]Old' });
  store = await startStore(team, team.member);
});

it('reads an opened chart from storage after an offline restart', async () => {
  await store.dispatch(loadChart(song.id));
  await store.setConnected(false);
  store = await store.restart();

  expect(await store.dispatch(loadChart(song.id))).toEqual(song);
});

it('rejects offline for a chart that was never opened', async () => {
  await store.setConnected(false);

  await expect(store.dispatch(loadChart(song.id))).rejects.toMatchObject({
    code: 'offline',
  });
});

it('makes no request for a current chart', async () => {
  await store.dispatch(loadChart(song.id));
  const requestCount = store.connection.requestLog.length;

  await store.dispatch(loadChart(song.id));

  expect(store.connection.requestLog).toHaveLength(requestCount);
});

it('downloads a chart whose version has changed', async () => {
  await store.dispatch(loadChart(song.id));
  const editedSong = team.editSong(song.id, { chartText: '[G]New' });
  await store.sync();

  expect(await store.dispatch(loadChart(song.id))).toEqual(editedSong);
});

it('never pairs a newer key with an older chart', async () => {
  await store.dispatch(loadChart(song.id));
  team.editSong(song.id, { originalKey: 'A', chartText: '[A]New' });
  store.connection.fault = limitFault(/songs|charts/, dropRequest);
  await store.sync();

  const chart = await store.dispatch(loadChart(song.id));

  expect(store.select(selectSong, song.id)?.originalKey).toBe('A');
  expect(chart).toMatchObject({ originalKey: 'G', chartText: '[G]Old' });
});

it('removes the chart of a deleted song from storage', async () => {
  await store.dispatch(loadChart(song.id));
  team.deleteSong(song.id);

  await store.sync();

  expect([...store.device.storage.entries].join()).not.toContain('[G]Old');
});

it('shows a chart that storage refused without calling it stored', async () => {
  store.device.storage.writeError = new Error('SQLITE_FULL');

  expect(await store.dispatch(loadChart(song.id))).toEqual(song);

  expect(store.select(selectIsChartOnDevice, song.id)).toBe(false);
  expect(store.select(selectHasStorageFailed)).toBe(true);
});

it("preloads the next service's first chart from storage", async () => {
  team.addService({ status: 'published', items: [buildSetlistItem(song)] });
  await store.sync();
  await store.setConnected(false);
  store = await store.restart();
  expect(store.select(selectChart, song.id)).toBeUndefined();

  await store.dispatch(preloadNextCharts());

  expect(store.select(selectChart, song.id)).toEqual(song);
});

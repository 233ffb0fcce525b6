import { dropRequest, limitFault } from '../../dev/fakeServer';
import { SYNC_PAGE_SIZE } from '../../dev/fakeServer/syncRoutes';
import { MAX_RETRY_DELAY_MS } from '../../services/sync/backoff';
import {
  selectLibraryDownload,
  selectServiceDownload,
} from '../../store/offline/selectors';
import { updateSettings } from '../../store/preferences/thunks';
import { selectIsChartOnDevice } from '../../store/songs/selectors';
import { loadChart } from '../../store/songs/thunks';
import {
  buildSetlistItem,
  buildSong,
  getInstantInDays,
} from '../support/factories';
import { startStore, startStoreOn } from '../support/startStore';
import {
  createTestDevice,
  flushPromises,
  seedSession,
} from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  jest.useFakeTimers();
  team = new TestTeam();
});

function addServiceWithSong(dayCount = 3) {
  const song = team.addSong();
  const service = team.addService({
    startsAt: getInstantInDays(dayCount),
    items: [buildSetlistItem(song)],
  });
  return { song, service };
}

it('stores the charts of upcoming services for an offline start', async () => {
  const { song } = addServiceWithSong();
  const firstStore = await startStore(team, team.member);
  await firstStore.setConnected(false);

  const store = await firstStore.restart();

  expect(await store.dispatch(loadChart(song.id))).toEqual(song);
});

it('leaves the charts of past services and unused songs on the server', async () => {
  addServiceWithSong(-7);
  team.addSong();

  const store = await startStore(team, team.member);

  expect(store.select(selectLibraryDownload).storedCount).toBe(0);
});

it('counts a service as ready only while its stored charts are current', async () => {
  const { song, service } = addServiceWithSong();
  const store = await startStore(team, team.member);
  expect(store.select(selectServiceDownload, service.id).storedCount).toBe(1);

  team.editSong(song.id, { chartText: '[G]New' });
  store.connection.fault = limitFault('/charts', dropRequest);
  await store.sync();

  expect(store.select(selectServiceDownload, service.id)).toEqual({
    storedCount: 0,
    totalCount: 1,
  });
});

it('does not count a chart that storage refused', async () => {
  const store = await startStore(team, team.member);
  const { service } = addServiceWithSong();
  store.connection.fault = limitFault('/charts', (_request, deliver) => {
    store.device.storage.writeError = new Error('SQLITE_FULL');
    return deliver();
  });

  await store.sync();

  expect(store.select(selectServiceDownload, service.id).storedCount).toBe(0);
});

it('retries a failed download by itself', async () => {
  const store = await startStore(team, team.member);
  const { song } = addServiceWithSong();
  store.connection.fault = limitFault('/charts', dropRequest);
  await store.sync();
  store.connection.fault = null;

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(store.select(selectIsChartOnDevice, song.id)).toBe(true);
});

it('refreshes an opened chart when its version changes', async () => {
  const song = team.addSong();
  const store = await startStore(team, team.member);
  await store.dispatch(loadChart(song.id));
  const editedSong = team.editSong(song.id, { chartText: '[G]New' });

  await store.sync();
  await store.setConnected(false);

  expect(await store.dispatch(loadChart(song.id))).toEqual(editedSong);
});

it('downloads the whole library in batches when asked', async () => {
  Array.from({ length: 120 }, () => team.addSong());
  const store = await startStore(team, team.member);

  await store.dispatch(updateSettings({ keepLibraryOffline: true }));
  await flushPromises();

  const { requestLog } = store.connection;
  expect(store.select(selectLibraryDownload).storedCount).toBe(120);
  expect(requestLog.filter(line => line.endsWith('/charts'))).toHaveLength(3);
});

it('counts a song that a later page of the first sync has yet to deliver', async () => {
  const song = buildSong();
  const service = team.addService({ items: [buildSetlistItem(song)] });
  Array.from({ length: SYNC_PAGE_SIZE }, () => team.addSong());
  const testDevice = createTestDevice(team.server);
  testDevice.connection.fault = (request, deliver) =>
    request.query.since ? dropRequest(request, deliver) : deliver();
  await seedSession(testDevice.device, team.server, team.member);

  const store = await startStoreOn(testDevice);

  expect(store.select(selectServiceDownload, service.id).totalCount).toBe(1);
});

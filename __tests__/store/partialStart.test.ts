import { selectFailedEdits } from '../../store/conflicts/selectors';
import { selectServiceDownload } from '../../store/offline/selectors';
import { selectUpcomingServices } from '../../store/services/selectors';
import { updateService } from '../../store/services/thunks';
import {
  selectIsCachePartial,
  selectSessionStatus,
} from '../../store/session/selectors';
import { selectSongs } from '../../store/songs/selectors';
import { saveSong } from '../../store/songs/thunks';
import { selectHasStorageFailed } from '../../store/sync/selectors';
import {
  buildSetlistItem,
  buildSongFields,
  getInstantInDays,
} from '../support/factories';
import { startStore, type TestStore } from '../support/startStore';
import { pauseKeyListing } from '../support/storageFaults';
import { flushPromises } from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
});

async function restartPartially(previousStore: TestStore) {
  const resume = pauseKeyListing(previousStore.device.storage);
  return { store: await previousStore.restart(), resume };
}

const getSongTitles = (store: TestStore) =>
  store.select(selectSongs).map(({ title }) => title);

it('starts with only the songs of upcoming services', async () => {
  team.addSong({ title: 'Unused' });
  team.addService({
    items: [buildSetlistItem(team.addSong({ title: 'Past' }))],
    startsAt: getInstantInDays(-7),
  });
  team.addService({
    items: [buildSetlistItem(team.addSong({ title: 'Next' }))],
  });

  const { store } = await restartPartially(await startStore(team, team.member));

  expect(getSongTitles(store)).toEqual(['Next']);
});

it('knows at start that the next service is ready offline', async () => {
  const songs = [team.addSong(), team.addPdfSong()];
  const service = team.addService({
    items: songs.map(song => buildSetlistItem(song)),
  });

  const { store } = await restartPartially(await startStore(team, team.member));

  expect(store.select(selectServiceDownload, service.id)).toEqual({
    storedCount: 2,
    totalCount: 2,
  });
});

it('starts with the unsent edit of a service', async () => {
  const service = team.addService();
  const firstStore = await startStore(team, team.leader);
  await firstStore.setConnected(false);
  await firstStore.dispatch(
    updateService(service.id, () => ({ title: 'Renamed' })),
  );

  const { store } = await restartPartially(firstStore);

  expect(store.select(selectUpcomingServices)).toMatchObject([
    { title: 'Renamed' },
  ]);
});

it('starts with a song edit that failed', async () => {
  const song = team.addSong();
  const firstStore = await startStore(team, team.leader);
  team.editSong(song.id, { title: 'Theirs' });
  await firstStore.dispatch(
    saveSong({
      id: song.id,
      version: song.version,
      fields: buildSongFields({ title: 'Mine' }),
    }),
  );
  await flushPromises();

  const { store } = await restartPartially(firstStore);

  expect(store.select(selectFailedEdits)).toHaveLength(1);
});

it('sends no request while the cache is partial', async () => {
  const { store } = await restartPartially(await startStore(team, team.member));
  store.connection.requestLog.length = 0;

  await store.sync();

  expect(store.connection.requestLog).toEqual([]);
});

it('loads the remaining rows afterwards', async () => {
  team.addSong({ title: 'Unused' });
  const { store, resume } = await restartPartially(
    await startStore(team, team.member),
  );

  resume();
  await flushPromises();

  expect(getSongTitles(store)).toEqual(['Unused']);
  expect(store.select(selectIsCachePartial)).toBe(false);
});

it('reports a failure to read the remaining rows', async () => {
  const firstStore = await startStore(team, team.member);
  jest
    .spyOn(firstStore.device.storage, 'getAllKeys')
    .mockRejectedValue(new Error('SQLITE_IOERR'));

  const store = await firstStore.restart();

  expect(store.select(selectSessionStatus)).toBe('signedOut');
  expect(store.select(selectHasStorageFailed)).toBe(true);
});

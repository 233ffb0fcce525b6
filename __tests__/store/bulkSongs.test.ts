import { respondAsCaptivePortal } from '../../dev/fakeServer';
import { loadAllCharts } from '../../store/songs/loadAllCharts';
import { selectSongs } from '../../store/songs/selectors';
import { saveSongs } from '../../store/songs/thunks';
import { exportSongUsage } from '../../store/songs/usageThunks';
import { switchTeam } from '../../store/teams/thunks';
import { buildSongFields } from '../support/factories';
import { failWritesContaining } from '../support/storageFaults';
import { startStore, type TestStore } from '../support/startStore';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;
let store: TestStore;

beforeEach(async () => {
  team = new TestTeam();
  store = await startStore(team, team.leader);
});

describe('saveSongs', () => {
  const fieldsList = Array.from({ length: 500 }, (_, index) =>
    buildSongFields({ title: `Song ${index}` }),
  );

  it('sends 500 songs that were imported offline', async () => {
    await store.setConnected(false);
    await store.dispatch(saveSongs(fieldsList));
    store = await store.restart();

    await store.setConnected(true);

    expect(team.songs).toHaveLength(500);
  });

  it('saves none when storage fails', async () => {
    store.device.storage.writeError = new Error('SQLITE_FULL');

    await expect(store.dispatch(saveSongs(fieldsList))).rejects.toThrow();

    expect(store.select(selectSongs)).toEqual([]);
  });
});

describe('saveSongs with more songs than one transaction holds', () => {
  const fieldsList = Array.from({ length: 1200 }, (_, index) =>
    buildSongFields({ title: `Song ${index}` }),
  );

  it('reports how many songs a storage failure left saved', async () => {
    await store.setConnected(false);
    failWritesContaining(store.device.storage, 'Song 1100');

    const error = await store
      .dispatch(saveSongs(fieldsList))
      .catch(caughtError => caughtError);
    store = await store.restart();

    expect(error).toMatchObject({ code: 'storage_failed', savedCount: 800 });
    expect(store.select(selectSongs)).toHaveLength(800);
  });

  it('queues none in another team after a team switch', async () => {
    const otherTeam = new TestTeam({}, team.server);
    team.db.putMember(otherTeam.id, team.leader.id);
    await store.sync();
    await store.setConnected(false);

    const saving = store.dispatch(saveSongs(fieldsList));
    store.dispatch(switchTeam(otherTeam.id));

    await expect(saving).rejects.toMatchObject({ savedCount: 400 });
    expect(store.select(selectSongs)).toEqual([]);
  });
});

describe('loadAllCharts', () => {
  it('resolves with every chart in title order', async () => {
    const dusk = team.addSong({ title: 'Dusk' });
    const dawn = team.addSong({ title: 'Dawn' });
    await store.sync();

    expect(await store.dispatch(loadAllCharts())).toEqual([dawn, dusk]);
  });

  it('rejects instead of leaving out a chart that is not on the device', async () => {
    team.addSong();
    await store.sync();
    await store.setConnected(false);

    await expect(store.dispatch(loadAllCharts())).rejects.toMatchObject({
      code: 'offline',
    });
  });
});

describe('exportSongUsage', () => {
  const range = { startDate: '2026-01-01', endDate: '2026-12-31' };

  it('saves the server’s report with a byte order mark', async () => {
    await store.dispatch(exportSongUsage(range));

    expect(store.device.documentPicker.savedFiles).toMatchObject([
      { mimeType: 'text/csv', text: `\ufeff${team.db.songUsageCsv}` },
    ]);
  });

  it('does not save a captive portal’s page', async () => {
    store.connection.fault = respondAsCaptivePortal();

    await expect(store.dispatch(exportSongUsage(range))).rejects.toThrow();

    expect(store.device.documentPicker.savedFiles).toEqual([]);
  });
});

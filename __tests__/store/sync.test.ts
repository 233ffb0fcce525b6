import {
  dropRequest,
  limitFault,
  respondAsCaptivePortal,
} from '../../dev/fakeServer';
import { MAX_RETRY_DELAY_MS } from '../../services/sync/backoff';
import { selectSessionStatus } from '../../store/session/selectors';
import { selectSongs } from '../../store/songs/selectors';
import { deleteSong, saveSong } from '../../store/songs/thunks';
import {
  selectFirstSyncStatus,
  selectIsOffline,
  selectSyncState,
} from '../../store/sync/selectors';
import { selectMembers } from '../../store/teams/selectors';
import { buildSongFields } from '../support/factories';
import { startStore } from '../support/startStore';
import { flushPromises } from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  jest.useFakeTimers();
  team = new TestTeam();
});

function addSongs(songCount: number) {
  for (let index = 0; index < songCount; index++) {
    team.addSong({ title: `Song ${index}` });
  }
}

describe('pulling changes', () => {
  it('leaves 40 songs on both sides after the first sync of an empty device', async () => {
    addSongs(40);

    const store = await startStore(team, team.member);

    expect(store.select(selectSongs)).toHaveLength(40);
    expect(team.songs).toHaveLength(40);
    expect(store.select(selectFirstSyncStatus)).toBe('done');
  });

  it('keeps a new song that has the title of a deleted one', async () => {
    const deletedSong = team.addSong({ title: 'Dawn' });
    const store = await startStore(team, team.leader);
    const otherStore = await startStore(team, team.member);

    await store.dispatch(deleteSong(deletedSong.id));
    const fields = buildSongFields({ title: 'Dawn' });
    const id = await store.dispatch(saveSong({ version: 0, fields }));
    await store.sync();
    await otherStore.sync();

    expect(store.select(selectSongs)).toMatchObject([{ id }]);
    expect(otherStore.select(selectSongs)).toMatchObject([{ id }]);
  });

  it('resumes after an interrupted page', async () => {
    const store = await startStore(team, team.member);
    addSongs(40);
    store.connection.fault = limitFault('/sync', (_request, deliver) => {
      store.connection.fault = dropRequest;
      return deliver();
    });
    await store.sync();
    store.connection.fault = null;

    const restartedStore = await store.restart();

    expect(restartedStore.select(selectSongs)).toHaveLength(40);
  });

  it('does not advance the cursor past a page that storage refused', async () => {
    const store = await startStore(team, team.member);
    team.addSong();
    store.device.storage.writeError = new Error('SQLITE_FULL');
    await store.sync();
    store.device.storage.writeError = null;

    await store.sync();

    expect(store.select(selectSongs)).toHaveLength(1);
  });

  it('runs when the app returns to the foreground', async () => {
    const store = await startStore(team, team.member);
    store.device.appLifecycle.setForeground(false);
    team.addSong();

    store.device.appLifecycle.setForeground(true);
    await flushPromises();

    expect(store.select(selectSongs)).toHaveLength(1);
  });

  it('keeps the identity of the song list when nothing is new', async () => {
    team.addSong();
    const store = await startStore(team, team.member);
    const songs = store.select(selectSongs);

    await store.sync();

    expect(store.select(selectSongs)).toBe(songs);
  });

  it('shows a member again who was removed and rejoined', async () => {
    const store = await startStore(team, team.leader);
    team.db.removeMember(team.id, team.member.id);
    await store.sync();

    team.db.putMember(team.id, team.member.id);
    await store.sync();

    expect(store.select(selectMembers)).toHaveLength(2);
  });
});

describe('the offline state', () => {
  it('starts in airplane mode and ends on reconnect', async () => {
    const store = await startStore(team, team.member);

    await store.setConnected(false);
    expect(store.select(selectIsOffline)).toBe(true);

    await store.setConnected(true);
    expect(store.select(selectIsOffline)).toBe(false);
  });

  it('ends by itself when the API becomes reachable', async () => {
    const store = await startStore(team, team.member);
    store.connection.fault = dropRequest;
    await store.sync();
    expect(store.select(selectIsOffline)).toBe(true);

    store.connection.fault = null;
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(store.select(selectIsOffline)).toBe(false);
  });
});

describe.each([200, 302, 401, 403, 511])('a captive portal’s %i', status => {
  it('counts as offline and clears nothing', async () => {
    team.addSong();
    const store = await startStore(team, team.member);
    store.connection.fault = respondAsCaptivePortal(status);

    await store.sync();

    expect(store.select(selectIsOffline)).toBe(true);
    expect(store.select(selectSessionStatus)).toBe('signedIn');
    expect(store.select(selectSongs)).toHaveLength(1);
  });

  it('does not acknowledge a mutation', async () => {
    const song = team.addSong();
    const store = await startStore(team, team.leader);
    store.connection.fault = respondAsCaptivePortal(status);

    await store.dispatch(deleteSong(song.id));
    await flushPromises();

    expect(store.select(selectSyncState, song.id)).toBe('pending');
  });
});

import {
  dropResponse,
  limitFault,
  respondWithError,
} from '../../dev/fakeServer';
import { getSongFields } from '../../model/songs';
import type { Song } from '../../model/types';
import { selectSong, selectSongs } from '../../store/songs/selectors';
import { deleteSong, saveSong } from '../../store/songs/thunks';
import { selectSyncState, selectUnsentCount } from '../../store/sync/selectors';
import { switchTeam } from '../../store/teams/thunks';
import { buildSongFields } from '../support/factories';
import { startStore, type TestStore } from '../support/startStore';
import { flushPromises } from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

const refuseRequest = respondWithError(400, {
  code: 'validation_failed',
  message: 'Check the title.',
});

let team: TestTeam;
let song: Song;
let store: TestStore;

beforeEach(async () => {
  team = new TestTeam();
  song = team.addSong({ title: 'Dawn' });
  store = await startStore(team, team.leader);
});

/** Saves `openedSong` under `title`, as an editor that opened it would. */
async function renameSong(openedSong: Song, title: string) {
  const { id, version } = openedSong;
  const fields = { ...getSongFields(openedSong), title };
  await store.dispatch(saveSong({ id, version, fields }));
  await flushPromises();
}

async function createSong(title: string) {
  const fields = buildSongFields({ title });
  const songId = await store.dispatch(saveSong({ version: 0, fields }));
  await flushPromises();
  return songId;
}

const getServerTitles = () => team.songs.map(({ title }) => title);

describe('an offline edit', () => {
  beforeEach(() => store.setConnected(false));

  it('shows at once, marked as pending', async () => {
    await renameSong(song, 'Dusk');

    expect(store.select(selectSong, song.id)?.title).toBe('Dusk');
    expect(store.select(selectSyncState, song.id)).toBe('pending');
  });

  it('is sent on reconnect after a restart', async () => {
    await renameSong(song, 'Dusk');

    store = await store.restart();
    await store.setConnected(true);

    expect(getServerTitles()).toEqual(['Dusk']);
    expect(store.select(selectSyncState, song.id)).toBe('synced');
  });

  it('does not conflict with an earlier offline edit', async () => {
    await renameSong(song, 'Noon');
    await renameSong(song, 'Dusk');

    await store.setConnected(true);

    expect(team.songs).toMatchObject([{ title: 'Dusk', version: 3 }]);
  });

  it('can delete a song that was created offline', async () => {
    await store.dispatch(deleteSong(await createSong('Dusk')));

    await store.setConnected(true);

    expect(getServerTitles()).toEqual(['Dawn']);
    expect(store.select(selectUnsentCount)).toBe(0);
  });

  it('is sent while another team is active', async () => {
    await renameSong(song, 'Dusk');
    await store.dispatch(switchTeam(null));

    await store.setConnected(true);

    expect(getServerTitles()).toEqual(['Dusk']);
  });
});

describe('rebasing', () => {
  it('covers an own edit acknowledged while the editor was open', async () => {
    await renameSong(song, 'Noon');
    store = await store.restart();

    await renameSong(song, 'Dusk');

    expect(getServerTitles()).toEqual(['Dusk']);
  });

  it('does not cover another device’s edit pulled while the editor was open', async () => {
    await renameSong(song, 'Noon');
    team.editSong(song.id, { title: 'Theirs' });
    await store.sync();

    await renameSong(song, 'Dusk');

    expect(getServerTitles()).toEqual(['Theirs']);
    expect(store.select(selectSyncState, song.id)).toBe('conflict');
  });
});

describe('a retry after a lost response', () => {
  beforeEach(async () => {
    store.connection.fault = dropResponse;
    await renameSong(song, 'Dusk');
    store.connection.fault = null;
  });

  it('is neither a duplicate nor a conflict', async () => {
    await store.sync();

    expect(team.songs).toMatchObject([{ title: 'Dusk', version: 2 }]);
    expect(store.select(selectSyncState, song.id)).toBe('synced');
  });

  it('does not hide a later edit of another device', async () => {
    team.editSong(song.id, { title: 'Theirs' });

    await store.sync();

    expect(store.select(selectSong, song.id)?.title).toBe('Theirs');
  });

  it('does not restore a song that was deleted since', async () => {
    team.deleteSong(song.id);
    store.connection.fault = limitFault(
      'PUT',
      respondWithError(500, { code: 'server_error', message: 'Try again.' }),
    );
    await store.sync();
    store.connection.fault = null;

    await store.sync();

    expect(store.select(selectSongs)).toEqual([]);
  });
});

describe('a stale edit', () => {
  it('is kept through later syncs and a restart', async () => {
    team.editSong(song.id, { title: 'Theirs' });
    await renameSong(song, 'Mine');
    team.editSong(song.id, { title: 'Theirs again' });

    store = await store.restart();

    expect(store.select(selectSong, song.id)?.title).toBe('Mine');
    expect(store.select(selectSyncState, song.id)).toBe('conflict');
  });

  it('does not delete a song that another device has changed', async () => {
    team.editSong(song.id, { title: 'Theirs' });

    await store.dispatch(deleteSong(song.id));
    await flushPromises();

    expect(getServerTitles()).toEqual(['Theirs']);
    expect(store.select(selectSong, song.id)?.title).toBe('Theirs');
  });
});

describe('a refused edit', () => {
  beforeEach(async () => {
    store.connection.fault = limitFault(`PUT /songs/${song.id}`, refuseRequest);
    await renameSong(song, 'Refused');
  });

  it('is kept', () => {
    expect(store.select(selectSong, song.id)?.title).toBe('Refused');
    expect(store.select(selectSyncState, song.id)).toBe('refused');
  });

  it('does not block another record', async () => {
    await createSong('Dusk');

    expect(getServerTitles()).toEqual(['Dawn', 'Dusk']);
  });

  it('is replaced by a corrected edit', async () => {
    store.connection.fault = null;

    await renameSong(song, 'Corrected');

    expect(getServerTitles()).toEqual(['Corrected']);
    expect(store.select(selectUnsentCount)).toBe(0);
  });
});

it('sends a queued correction after the edit before it is refused', async () => {
  await store.setConnected(false);
  await renameSong(song, 'Refused');
  await renameSong(song, 'Corrected');
  store.connection.fault = (request, deliver) =>
    JSON.stringify(request).includes('Refused')
      ? refuseRequest(request, deliver)
      : deliver();

  await store.setConnected(true);

  expect(getServerTitles()).toEqual(['Corrected']);
});

describe('a server error', () => {
  beforeEach(async () => {
    store.connection.fault = limitFault(
      `PUT /songs/${song.id}`,
      respondWithError(500, { code: 'server_error', message: 'Try again.' }),
    );
    await renameSong(song, 'Noon');
  });

  it('leaves the edit pending', () => {
    expect(store.select(selectSyncState, song.id)).toBe('pending');
  });

  it('does not block another record', async () => {
    await createSong('Dusk');

    expect(getServerTitles()).toEqual(['Dawn', 'Dusk']);
  });
});

describe('a failed storage write', () => {
  it('rejects the save and does not show it', async () => {
    store.device.storage.writeError = new Error('SQLITE_FULL');

    await expect(renameSong(song, 'Dusk')).rejects.toMatchObject({
      code: 'storage_failed',
    });

    expect(store.select(selectSong, song.id)?.title).toBe('Dawn');
  });

  it('of an acknowledgement does not apply the edit twice', async () => {
    await store.setConnected(false);
    await renameSong(song, 'Dusk');
    store.device.storage.writeError = new Error('SQLITE_FULL');
    await store.setConnected(true);
    store.device.storage.writeError = null;

    await store.sync();

    expect(team.songs).toMatchObject([{ title: 'Dusk', version: 2 }]);
    expect(store.select(selectSyncState, song.id)).toBe('synced');
  });
});

import { limitFault, respondWithError } from '../../dev/fakeServer';
import { getSongFields } from '../../model/songs';
import type { Song } from '../../model/types';
import {
  selectFailedEdit,
  selectFailedEdits,
} from '../../store/conflicts/selectors';
import {
  discardMine,
  keepMine,
  saveAsNew,
  waitForSyncState,
} from '../../store/conflicts/thunks';
import { updateService } from '../../store/services/thunks';
import {
  fetchSongHistory,
  restoreSongRevision,
} from '../../store/songs/historyThunks';
import { selectSong, selectSongs } from '../../store/songs/selectors';
import { saveSong } from '../../store/songs/thunks';
import { selectUnsentCount } from '../../store/sync/selectors';
import { startStore, type TestStore } from '../support/startStore';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;
let song: Song;
let store: TestStore;

beforeEach(async () => {
  team = new TestTeam();
  song = team.addSong({ title: 'Dawn' });
  store = await startStore(team, team.leader);
});

function saveMine() {
  const fields = { ...getSongFields(song), title: 'Mine' };
  return store.dispatch(saveSong({ id: song.id, version: 1, fields }));
}

it('tells an editor that its save conflicts', async () => {
  team.editSong(song.id, { title: 'Theirs' });
  await saveMine();

  expect(await store.dispatch(waitForSyncState(song.id))).toBe('conflict');
});

describe('a song conflict', () => {
  beforeEach(async () => {
    team.editSong(song.id, { title: 'Theirs' });
    await saveMine();
    await store.sync();
  });

  it('has both versions after an offline restart', async () => {
    await store.setConnected(false);

    store = await store.restart();

    expect(store.select(selectFailedEdit, song.id)).toMatchObject({
      kind: 'conflict',
      mine: { title: 'Mine' },
      theirs: { title: 'Theirs', chartText: song.chartText },
    });
  });

  it('shows the server’s latest version', async () => {
    team.editSong(song.id, { title: 'Theirs again' });

    await store.sync();

    expect(store.select(selectFailedEdit, song.id)?.theirs).toMatchObject({
      title: 'Theirs again',
    });
  });

  it('is not erased by restoring a revision', async () => {
    await expect(
      store.dispatch(restoreSongRevision(team.db.songRevisions[0])),
    ).rejects.toMatchObject({ code: 'unsent_edits' });

    expect(store.select(selectSong, song.id)?.title).toBe('Mine');
  });

  it('is resolved by keepMine', async () => {
    await store.dispatch(keepMine(song.id));
    await store.sync();

    expect(team.songs).toMatchObject([{ title: 'Mine', version: 3 }]);
    expect(store.select(selectUnsentCount)).toBe(0);
  });

  it('returns if the server changed again before keepMine arrived', async () => {
    team.editSong(song.id, { title: 'Unseen' });

    await store.dispatch(keepMine(song.id));
    await store.sync();

    expect(team.songs).toMatchObject([{ title: 'Unseen' }]);
    expect(store.select(selectFailedEdit, song.id)?.kind).toBe('conflict');
  });

  it('is resolved by discardMine, offline too', async () => {
    await store.setConnected(false);

    await store.dispatch(discardMine(song.id));

    expect(store.select(selectSong, song.id)?.title).toBe('Theirs');
    expect(store.select(selectFailedEdits)).toEqual([]);
  });

  it('keeps the discarded version in the history', async () => {
    await store.dispatch(discardMine(song.id));

    const { revisions } = await store.dispatch(fetchSongHistory(song.id));

    expect(revisions.map(({ title }) => title)).toEqual([
      'Mine',
      'Theirs',
      'Dawn',
    ]);
  });
});

it('restores a revision as the next version', async () => {
  team.editSong(song.id, { title: 'Dusk' });
  await store.sync();

  await store.dispatch(restoreSongRevision(team.db.songRevisions[0]));
  await store.sync();

  expect(team.songs).toMatchObject([{ title: 'Dawn', version: 3 }]);
});

it('saves an edit of a deleted song as a new song', async () => {
  team.deleteSong(song.id);
  await saveMine();
  await store.sync();
  expect(store.select(selectFailedEdit, song.id)?.kind).toBe('deleted');

  const id = await store.dispatch(saveAsNew(song.id));
  await store.sync();

  expect(team.songs).toMatchObject([{ id, title: 'Mine' }]);
  expect(store.select(selectSongs)).toMatchObject([{ id }]);
});

it('keeps an offline edit of a service that was deleted', async () => {
  const { id } = team.addService();
  await store.sync();
  await store.setConnected(false);
  await store.dispatch(updateService(id, () => ({ title: 'Mine' })));
  team.db.deleteRecord('services', team.id, id);

  await store.setConnected(true);

  expect(store.select(selectFailedEdit, id)).toMatchObject({
    kind: 'deleted',
    mine: { title: 'Mine' },
  });
});

describe('a refused edit', () => {
  beforeEach(async () => {
    store.connection.fault = limitFault(
      'PUT /songs',
      respondWithError(400, {
        code: 'validation_failed',
        message: 'Check the fields.',
        fields: { title: ['That title is too long.'] },
      }),
    );
    await saveMine();
    await store.sync();
    store.connection.fault = null;
  });

  it('has the server’s reason', () => {
    expect(store.select(selectFailedEdit, song.id)).toMatchObject({
      kind: 'refused',
      message: 'That title is too long.',
    });
  });

  it('is sent again by keepMine', async () => {
    await store.dispatch(keepMine(song.id));
    await store.sync();

    expect(team.songs).toMatchObject([{ title: 'Mine' }]);
  });
});

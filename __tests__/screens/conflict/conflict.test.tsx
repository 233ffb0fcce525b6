import { screen } from '@testing-library/react-native';
import { limitFault, respondWithError } from '../../../dev/fakeServer';
import { enterText, pressButton } from '../../support/controls';
import { getInstantInDays } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { renderSongDetail, renderSongEditor } from '../../support/songScreens';
import { TestTeam } from '../../support/TestTeam';

async function startEditingTempo() {
  const team = new TestTeam();
  const song = team.addSong({ title: 'Dawn', bpm: 60 });
  const app = await renderSongEditor(team, 'Dawn');
  await enterText('Tempo (BPM)', '72');
  return { team, song, app };
}

async function openSongConflict() {
  const { team, song, app } = await startEditingTempo();
  team.editSong(song.id, { bpm: 68 });
  await app.sync();
  await pressButton('Save');
  return team;
}

async function openRefusedEdit() {
  const { team, app } = await startEditingTempo();
  app.connection.fault = limitFault(
    'PUT /songs',
    respondWithError(400, { code: 'invalid', message: 'The library is full.' }),
  );
  await pressButton('Save');
  app.connection.fault = null;
  return team;
}

test('an update received during editing still gives the choice', async () => {
  await openSongConflict();

  expect(screen.getByLabelText('Yours: 72 BPM')).toBeOnTheScreen();
  expect(screen.getByLabelText("Daniel's: 68 BPM")).toBeOnTheScreen();
});

test('Keep mine saves my version', async () => {
  const team = await openSongConflict();

  await pressButton('Keep mine');

  expect(team.songs[0].bpm).toBe(72);
});

test('Use theirs shows their version', async () => {
  await openSongConflict();

  await pressButton('Use theirs');

  expect(screen.getByLabelText('Tempo: 68')).toBeOnTheScreen();
});

test('a conflict closed without a choice can be opened again', async () => {
  await openSongConflict();
  await pressButton('Close');

  await pressButton(/Tap to choose/);

  expect(screen.getByLabelText('Yours: 72 BPM')).toBeOnTheScreen();
});

test('a conflict found in the background waits for the user', async () => {
  const { team, song, app } = await startEditingTempo();
  await app.setConnected(false);
  await pressButton('Save');
  team.editSong(song.id, { bpm: 68 });

  await app.setConnected(true);

  expect(screen.getByText(/Tap to choose/)).toBeOnTheScreen();
  expect(screen.queryByText('Two versions')).toBeNull();
});

test('an edit of a deleted song can be saved as a new song', async () => {
  const { team, song, app } = await startEditingTempo();
  team.deleteSong(song.id);
  await app.sync();
  await pressButton('Save');

  await pressButton('Save as a new song');

  expect(team.songs).toMatchObject([{ title: 'Dawn', bpm: 72 }]);
  expect(screen.getByLabelText('Tempo: 72')).toBeOnTheScreen();
});

test('a refused edit shows the reason', async () => {
  await openRefusedEdit();

  expect(screen.getByText('The library is full.')).toBeOnTheScreen();
});

test('a refused edit can be sent again', async () => {
  const team = await openRefusedEdit();

  await pressButton('Try again');

  expect(team.songs[0].bpm).toBe(72);
});

test('a refused edit can be discarded', async () => {
  await openRefusedEdit();

  await pressButton('Discard my change');
  await pressButton('Discard');

  expect(screen.getByLabelText('Tempo: 60')).toBeOnTheScreen();
});

test('a stale service gives the choice', async () => {
  const team = new TestTeam();
  const service = team.addService({
    title: 'Vespers',
    startsAt: getInstantInDays(3),
  });
  await renderApp(team, team.leader);
  await pressButton(/Vespers/);
  await pressButton(/^Edit/);
  await enterText('Title', 'Evensong');
  team.editService(service.id, { title: 'Compline' });

  await pressButton('Save');

  expect(screen.getByLabelText('Yours: Evensong')).toBeOnTheScreen();
  expect(screen.getByLabelText(/: Compline$/)).toBeOnTheScreen();
});

test('no version can be restored over an unresolved conflict', async () => {
  await openSongConflict();
  await pressButton('Close');
  await pressButton('History');

  await pressButton(/Version 2/);

  expect(screen.queryByText('Restore this version')).toBeNull();
  expect(screen.getByText(/Tap to choose/)).toBeOnTheScreen();
});

test.each([
  ['Keep it', 1],
  ['Delete anyway', 0],
])(
  '%s resolves the deletion of a song edited since',
  async (label, songCount) => {
    const team = new TestTeam();
    const song = team.addSong({ title: 'Dawn' });
    const app = await renderSongDetail(team, 'Dawn');
    await app.setConnected(false);
    await pressButton('More');
    await pressButton('Delete song');
    await pressButton('Delete song');
    team.editSong(song.id, { bpm: 68 });
    await app.setConnected(true);
    await pressButton(/Tap to review/);
    await pressButton(/Dawn/);

    await pressButton(label);

    expect(team.songs).toHaveLength(songCount);
  },
);

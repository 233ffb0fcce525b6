import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../support/controls';
import { renderSongEditor } from '../../support/songScreens';
import { TestTeam } from '../../support/TestTeam';

async function saveTwoVersions() {
  const team = new TestTeam();
  team.addSong({ title: 'Dawn', bpm: 60 });
  const app = await renderSongEditor(team, 'Dawn');
  await enterText('Tempo (BPM)', '72');
  await pressButton('Save');
  await pressButton('Edit');
  await enterText('Tempo (BPM)', '80');
  await pressButton('Save');
  return { team, app };
}

test('a version names its editor and what changed', async () => {
  await saveTwoVersions();

  await pressButton('History');

  expect(screen.getByRole('button', { name: /Version 3/ })).toHaveTextContent(
    /Maya Okafor · Just now.*Changed: Tempo.*Current/,
  );
});

test('an earlier version is compared with the current one', async () => {
  await saveTwoVersions();
  await pressButton('History');

  await pressButton(/Version 2/);

  expect(screen.getByLabelText('This version: 72 BPM')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current: 80 BPM')).toBeOnTheScreen();
});

test('restoring a version saves it as the next one', async () => {
  const { team } = await saveTwoVersions();
  await pressButton('History');
  await pressButton(/Version 2/);

  await pressButton('Restore this version');
  await pressButton('Restore');

  expect(team.songs[0]).toMatchObject({ bpm: 72, version: 4 });
});

test('the current version cannot be restored', async () => {
  await saveTwoVersions();
  await pressButton('History');

  await pressButton(/Version 3/);

  expect(screen.queryByText('Restore this version')).toBeNull();
});

test('history opened offline loads on reconnect', async () => {
  const { app } = await saveTwoVersions();
  await app.setConnected(false);
  await pressButton('History');
  expect(screen.getByText('History needs a connection')).toBeOnTheScreen();

  await app.setConnected(true);

  expect(screen.getByText('Version 3')).toBeOnTheScreen();
});

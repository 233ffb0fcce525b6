import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../support/controls';
import { renderSongDetail, renderSongEditor } from '../../support/songScreens';
import { TestTeam } from '../../support/TestTeam';

function createTeamWithSong() {
  const team = new TestTeam();
  team.addSong({ title: 'Dawn' });
  return team;
}

async function saveOfflineEdit() {
  const app = await renderSongEditor(createTeamWithSong(), 'Dawn');
  await app.setConnected(false);
  await enterText('Title', 'Daybreak');
  await pressButton('Save');
  return app;
}

test('a song whose chart is not on the device cannot be edited offline', async () => {
  const app = await renderSongDetail(createTeamWithSong(), 'Dawn');
  await app.setConnected(false);

  await pressButton('Edit');

  expect(screen.getByText('Not available offline')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('an offline edit is marked on Song detail', async () => {
  await saveOfflineEdit();

  expect(screen.getByText(/Saved on this device/)).toBeOnTheScreen();
});

test('an offline edit is marked in the list until it is sent', async () => {
  const app = await saveOfflineEdit();
  await pressButton('Back');
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();

  await app.setConnected(true);

  expect(screen.queryByText('Waiting to send')).toBeNull();
});

test('only an opened song is marked as saved for offline', async () => {
  const team = createTeamWithSong();
  team.addSong({ title: 'Dusk' });
  await renderSongEditor(team, 'Dawn');

  await pressButton('Close');
  await pressButton('Back');

  expect(screen.getAllByLabelText('Saved for offline')).toHaveLength(1);
});

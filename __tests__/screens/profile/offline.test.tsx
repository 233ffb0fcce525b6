import { screen } from '@testing-library/react-native';
import {
  limitFault,
  neverRespond,
  respondWithError,
} from '../../../dev/fakeServer';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
} from '../../support/controls';
import { buildSetlistItem } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { renderSongEditor } from '../../support/songScreens';
import { TestTeam } from '../../support/TestTeam';

/** Renames the song "Dawn" to "Dusk" offline, and returns to Library. */
async function renameSongOffline() {
  const team = new TestTeam();
  const song = team.addSong({ title: 'Dawn' });
  const app = await renderSongEditor(team, 'Dawn');
  await app.setConnected(false);
  await enterText('Title', 'Dusk');
  await pressButton('Save');
  await pressButton('Back');
  return { team, song, app };
}

test('a refused edit is listed with the reason', async () => {
  const { app } = await renameSongOffline();
  app.connection.fault = limitFault(
    'PUT /songs',
    respondWithError(400, { code: 'invalid', message: 'Too many tags.' }),
  );

  await app.setConnected(true);
  await pressButton('1 change not sent. Tap to review.');

  expect(screen.getByRole('button', { name: /Dusk/ })).toHaveTextContent(
    /Too many tags/,
  );
});

test('a conflict found in the background leads to the choice', async () => {
  const { team, song, app } = await renameSongOffline();
  team.editSong(song.id, { title: 'Noon' });

  await app.setConnected(true);
  await pressButton(/Tap to review/);
  await pressButton(/Dusk/);

  expect(screen.getByRole('button', { name: 'Keep mine' })).toBeOnTheScreen();
});

test('leaving the team warns of an edit in conflict', async () => {
  const { team, song, app } = await renameSongOffline();
  team.editSong(song.id, { title: 'Noon' });
  team.addMember({ displayName: 'Anna Lind' }, 'leader');
  await app.setConnected(true);

  await openTab('Profile');
  await pressButton('Leave team');

  expect(screen.getByText(/and lose 1 unsent change/)).toBeOnTheScreen();
});

test('staying signed in keeps the unsent edit', async () => {
  const { team, app } = await renameSongOffline();
  await openTab('Profile');

  await pressButton('Sign out');
  await pressButton('Stay signed in');
  await app.setConnected(true);

  expect(team.songs[0].title).toBe('Dusk');
});

test('the library download shows its progress', async () => {
  const team = new TestTeam();
  team.addService({ items: [buildSetlistItem(team.addSong())] });
  team.addSong({ title: 'Unscheduled Song' });
  const app = await renderApp(team, team.member);
  app.connection.fault = limitFault('/charts', neverRespond);
  await openTab('Profile');

  await pressControl('switch', /Keep whole library offline/);

  expect(screen.getByText(/Downloading: 1 of 2 charts/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Library download')).toBeOnTheScreen();
});

test('a failed background write is reported until acknowledged', async () => {
  const team = new TestTeam();
  const app = await renderApp(team, team.member);
  await openTab('Profile');
  app.device.storage.writeError = new Error('disk full');

  await openTab('Light');
  await pressButton(/Couldn't save on this device/);
  await pressButton('OK');

  expect(screen.queryByText(/Couldn't save on this device/)).toBeNull();
});

test('a removed member is told of the unsent edit that was lost', async () => {
  const { team, app } = await renameSongOffline();

  team.db.removeMember(team.id, team.leader.id);
  await app.setConnected(true);

  expect(screen.getByText(/along with 1 unsent change/)).toBeOnTheScreen();
});

test('a removed member is told why the team is gone', async () => {
  const team = new TestTeam();
  const app = await renderApp(team, team.member);

  team.db.removeMember(team.id, team.member.id);
  await app.sync();

  expect(screen.getByText("You're no longer on Sunday Band")).toBeOnTheScreen();
});

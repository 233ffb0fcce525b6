import { screen } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
} from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function renderProfile() {
  const team = new TestTeam();
  const app = await renderApp(team, team.member);
  await openTab('Profile');
  const getSavedUser = () => team.db.users.get(team.member.id);
  return { app, getSavedUser };
}

test('a changed name is saved and shown', async () => {
  const { getSavedUser } = await renderProfile();

  await pressButton('Edit profile');
  await enterText('Your name', ' Dan Kim ');
  await pressButton('Save');

  expect(screen.getByText('Dan Kim')).toBeOnTheScreen();
  expect(getSavedUser()?.displayName).toBe('Dan Kim');
});

test('the chord spelling is saved on the server', async () => {
  const { getSavedUser } = await renderProfile();

  await openTab('Flats');

  expect(screen.getByRole('tab', { name: 'Flats' })).toBeSelected();
  expect(getSavedUser()?.accidentalPref).toBe('flat');
});

test('a chord spelling that fails to save reverts with a message', async () => {
  const { app } = await renderProfile();
  await app.setConnected(false);

  await openTab('Flats');

  expect(screen.getByRole('tab', { name: 'Auto' })).toBeSelected();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('the theme survives a restart', async () => {
  const { app } = await renderProfile();

  await openTab('Light');
  await app.restart();
  await openTab('Profile');

  expect(screen.getByRole('tab', { name: 'Light' })).toBeSelected();
});

test('chosen instruments are saved and shown', async () => {
  const { getSavedUser } = await renderProfile();

  await pressButton('Edit profile');
  await pressControl('checkbox', 'Bass');
  await pressControl('checkbox', 'Vocals');
  await pressButton('Save');

  expect(screen.getByText('Bass, Vocals')).toBeOnTheScreen();
  expect(getSavedUser()?.instruments).toEqual(['bass', 'vocals']);
});

test('email notifications can be turned off', async () => {
  const { getSavedUser } = await renderProfile();

  await pressButton('Notifications and calendar');
  await pressControl('switch', /Email me too/);

  expect(getSavedUser()?.emailNotifications).toBe(false);
});

test('denied notifications offer the system settings', async () => {
  const { app } = await renderProfile();
  app.device.notifications.isPermitted = false;

  await pressButton('Notifications and calendar');
  await pressButton('Open Settings');

  expect(app.device.links.hasOpenedSettings).toBe(true);
});

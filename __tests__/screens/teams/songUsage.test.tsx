import { screen } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
} from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function renderSongUsage() {
  const team = new TestTeam();
  const app = await renderApp(team, team.leader);
  await openTab('Profile');
  await pressButton('Team settings');
  await pressButton('Export song usage');
  return app;
}

test('a preset period sets the exported dates', async () => {
  const { device } = await renderSongUsage();

  await pressControl('radio', 'Last year');
  await pressButton('Export CSV');

  expect(device.documentPicker.savedFiles[0].name).toMatch(
    /^Song usage (\d{4})-01-01 to \1-12-31\.csv$/,
  );
});

test('a range that ends before it starts cannot be exported', async () => {
  await renderSongUsage();

  await pressButton(/^To, /);
  await enterText('To picker', '2001-01-01');

  expect(screen.getByRole('alert')).toHaveTextContent(/on or after From/);
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('exporting offline says that it needs a connection', async () => {
  const app = await renderSongUsage();
  await app.setConnected(false);

  await pressButton('Export CSV');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
});

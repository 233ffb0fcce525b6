import { screen } from '@testing-library/react-native';
import { SIGN_IN_CODE } from '../../../dev/fakeServer';
import { enterText, pressButton } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function requestCode(email: string) {
  await enterText('Email', email);
  await pressButton('Email me a code');
}

afterEach(() => jest.restoreAllMocks());

test('a malformed email is refused without a request', async () => {
  const app = await renderApp(new TestTeam(), null);

  await requestCode('maya@');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(app.connection.requestLog).toEqual([]);
});

test('requesting a code offline says that it needs a connection', async () => {
  const app = await renderApp(new TestTeam(), null);
  await app.setConnected(false);

  await requestCode('maya@example.org');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByDisplayValue('maya@example.org')).toBeOnTheScreen();
});

test('a pasted code with other characters signs in', async () => {
  const team = new TestTeam();
  await renderApp(team, null);
  await requestCode(team.leader.email);

  await enterText('6-digit code', `Code: ${SIGN_IN_CODE}.`);

  expect(screen.getByText('No services scheduled')).toBeOnTheScreen();
});

test('a wrong code shows an inline error', async () => {
  const team = new TestTeam();
  await renderApp(team, null);
  await requestCode(team.leader.email);

  await enterText('6-digit code', '999999');

  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

test('a new code can be sent after 30 seconds', async () => {
  await renderApp(new TestTeam(), null);
  await requestCode('maya@example.org');
  expect(screen.getByText(/Send a new code in 0:/)).toBeOnTheScreen();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
  await screen.findByText('Send a new code', {}, { timeout: 10_000 });
  await pressButton('Send a new code');

  expect(screen.getByText(/We sent a new 6-digit code/)).toBeOnTheScreen();
});

test('a new user must enter a name before choosing a team', async () => {
  await renderApp(new TestTeam(), null);
  await requestCode('new@example.org');
  await enterText('6-digit code', SIGN_IN_CODE);

  await pressButton('Continue');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter your name/);
  await enterText('Your name', 'Anna Lind');
  await pressButton('Continue');

  expect(screen.getByText("You're not on a team yet")).toBeOnTheScreen();
});

test('a revoked token returns to Sign in with the email filled in', async () => {
  const team = new TestTeam();
  const app = await renderApp(team, team.leader);

  team.db.userIdsByToken.clear();
  await app.sync();

  expect(screen.getByDisplayValue(team.leader.email)).toBeOnTheScreen();
  expect(screen.getByText(/You've been signed out/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

function renderWithoutTeam(team = new TestTeam()) {
  return renderApp(team, team.db.addUser({ displayName: 'Anna Lind' }));
}

test('a team name needs two characters', async () => {
  await renderWithoutTeam();

  await pressButton('Create team');
  await enterText('Team name', ' A ');
  await pressButton('Create');

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 2 characters/);
});

test('creating a team offline keeps the typed name', async () => {
  const app = await renderWithoutTeam();
  await app.setConnected(false);

  await pressButton('Create team');
  await enterText('Team name', 'Youth Band');
  await pressButton('Create');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByDisplayValue('Youth Band')).toBeOnTheScreen();
});

test('an invite code is accepted in lower case with spaces', async () => {
  await renderWithoutTeam(new TestTeam({ inviteCode: 'K7QM4XPD' }));

  await pressButton('Join with code');
  await enterText('Invite code', ' k7qm 4xpd');
  await pressButton('Join');

  expect(screen.getByText('No services scheduled')).toBeOnTheScreen();
});

test('a user without a team can reach Sign out', async () => {
  await renderWithoutTeam();

  await pressButton('Profile');

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('choosing the current team closes the picker', async () => {
  const team = new TestTeam();
  await renderApp(team, team.member);

  await pressButton('Sunday Band, switch team');
  await pressButton('Sunday Band');

  expect(screen.getByText('No services scheduled')).toBeOnTheScreen();
});

test('sharing the invite code closes its sheet', async () => {
  const team = new TestTeam();
  await renderApp(team, team.leader);
  await pressButton('Invite your team');

  await pressButton('Share');

  expect(screen.queryByText('Invite code')).toBeNull();
});

test('a member is not offered the invite code', async () => {
  const team = new TestTeam();

  await renderApp(team, team.member);

  expect(screen.queryByText('Invite your team')).toBeNull();
});

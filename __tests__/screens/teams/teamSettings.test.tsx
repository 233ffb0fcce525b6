import { screen } from '@testing-library/react-native';
import { enterText, openTab, pressButton } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function renderTeamSettings(team = new TestTeam()) {
  const app = await renderApp(team, team.leader);
  await openTab('Profile');
  await pressButton('Team settings');
  return app;
}

test('a member has no way into Team settings', async () => {
  const team = new TestTeam();
  await renderApp(team, team.member);

  await openTab('Profile');

  expect(screen.queryByText('Team settings')).toBeNull();
});

test('Share sends the team name and the invite code', async () => {
  const app = await renderTeamSettings(
    new TestTeam({ inviteCode: 'K7QM4XPD' }),
  );

  await pressButton('Share');

  expect(app.device.shareSheet.sharedTexts).toEqual([
    expect.stringMatching(/Sunday Band.*K7QM 4XPD/),
  ]);
});

test('a renamed team shows its new name', async () => {
  await renderTeamSettings();

  await pressButton('Rename team');
  await enterText('Team name', 'Evening Band');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Evening Band' })).toBeTruthy();
});

test('the last leader cannot be made a member', async () => {
  await renderTeamSettings();

  await pressButton('Options for Maya Okafor');

  expect(screen.getByRole('button', { name: /Make member/ })).toBeDisabled();
});

test('a leader who steps down loses the controls', async () => {
  const team = new TestTeam();
  team.addMember({ displayName: 'Anna Lind' }, 'leader');
  await renderTeamSettings(team);

  await pressButton('Options for Maya Okafor');
  await pressButton('Make member');
  await pressButton('Make member');

  expect(screen.queryByText('Invite code')).toBeNull();
  expect(screen.queryByLabelText(/^Options for/)).toBeNull();
});

test('removing a member offline says that it needs a connection', async () => {
  const app = await renderTeamSettings();
  await app.setConnected(false);

  await pressButton('Options for Daniel Kim');
  await pressButton('Remove from team');
  await pressButton('Remove');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
});

test('a time zone is found by its city and saved', async () => {
  const team = new TestTeam();
  await renderTeamSettings(team);

  await pressButton(/^Time zone/);
  await enterText('Search time zones', 'são paulo');
  await pressButton('Sao Paulo');
  await pressButton('Change time zone');

  expect(team.db.listTeams(team.leader.id)[0].timeZone).toBe(
    'America/Sao_Paulo',
  );
});

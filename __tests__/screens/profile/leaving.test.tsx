import { screen } from '@testing-library/react-native';
import type { User } from '../../../model/types';
import { enterText, openTab, pressButton } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function pressInProfile(team: TestTeam, user: User, buttonName: string) {
  await renderApp(team, user);
  await openTab('Profile');
  await pressButton(buttonName);
}

test('a member who leaves returns to the team picker', async () => {
  const team = new TestTeam();
  await pressInProfile(team, team.member, 'Leave team');

  await pressButton('Leave team');

  expect(screen.getByText("You're not on a team yet")).toBeOnTheScreen();
});

test.each(['Leave team', 'Delete account'])(
  '%s asks the last leader to promote someone first',
  async buttonName => {
    const team = new TestTeam();

    await pressInProfile(team, team.leader, buttonName);

    expect(screen.getByText(/only leader of Sunday Band/)).toBeOnTheScreen();
  },
);

test('the account stays unless the confirmation is typed', async () => {
  const team = new TestTeam();
  await pressInProfile(team, team.member, 'Delete account');

  await enterText('Type DELETE to confirm', 'del');
  await pressButton('Delete my account');

  expect(screen.getByRole('alert')).toHaveTextContent(/Type the word DELETE/);
  expect(team.db.users.has(team.member.id)).toBe(true);
});

test("a team's only member is told that the team is deleted too", async () => {
  const team = new TestTeam();
  const soloTeam = team.db.addTeam({ name: 'Youth Band' });
  team.db.putMember(soloTeam.id, team.member.id, 'leader');

  await pressInProfile(team, team.member, 'Delete account');

  expect(screen.getByText(/only member of Youth Band/)).toBeOnTheScreen();
});

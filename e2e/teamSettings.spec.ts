import { readFile } from 'node:fs/promises';
import {
  allowErrorStatus,
  createSong,
  createUser,
  expect,
  listTeams,
  sendRequest,
  test,
  type Page,
} from './support';
import { getButton, getVisibleText, openTab } from './support/controls';
import {
  buildItem,
  createService,
  getStartInDays,
  publishService,
} from './support/services';

async function openTeamSettings(page: Page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Team settings').click();
}

test('a promoted member gets the leader controls without a refresh', async ({
  openApp,
  leader,
  member,
}) => {
  const memberPage = await openApp(member);
  const page = await openApp(leader);
  await openTeamSettings(page);

  await getButton(page, 'Options for Daniel Kim').click();
  await getButton(page, 'Make leader').click();
  await page.getByText('Make Daniel Kim a leader?').waitFor();
  await getButton(page, 'Make leader').click();

  await expect(getButton(memberPage, '+ Service')).toBeVisible();
});

test('a removed member cannot rejoin with the old code', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const page = await openApp(leader);
  await openTeamSettings(page);

  await getButton(page, 'Options for Daniel Kim').click();
  await getButton(page, 'Remove from team').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByRole('heading', { name: '1 member' })).toBeVisible();
  const response = await sendRequest(member, 'POST', '/teams/join', {
    code: team.inviteCode,
  });
  expect(response.status).toBe(404);
});

test('a new invite code replaces the old one', async ({
  openApp,
  leader,
  team,
}) => {
  const page = await openApp(leader);
  await openTeamSettings(page);

  await getButton(page, 'New code').click();
  await getButton(page, 'Make a new code').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const [{ inviteCode }] = await listTeams(leader);
  expect(inviteCode).not.toBe(team.inviteCode);
  await expect(getVisibleText(page, inviteCode!.slice(0, 4))).toBeVisible();
});

test("service times follow the team's new time zone", async ({
  openApp,
  leader,
  team,
}) => {
  await createService(leader, team);
  const page = await openApp(leader);
  await openTeamSettings(page);

  await getButton(page, /^Time zone/).click();
  await page.getByLabel('Search time zones').fill('new york');
  await getButton(page, /^New York/).click();
  await getButton(page, 'Change time zone').click();
  await getButton(page, 'Time zone New York').waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Services');

  await expect(getVisibleText(page, '11:00 AM')).toBeVisible();
});

test('a member leaves the team', async ({ openApp, member }) => {
  const page = await openApp(member);
  allowErrorStatus(page, 403);
  await openTab(page, 'Profile');

  await getButton(page, 'Leave team').click();
  await getButton(page.getByRole('dialog'), 'Leave team').click();

  await expect(page.getByText("You're not on a team yet")).toBeVisible();
  expect(await listTeams(member)).toEqual([]);
});

test("a deleted account's song stays, from a former member", async ({
  openApp,
  leader,
  member,
  team,
}) => {
  await createSong(member, team, { title: 'Doxology' });
  const memberPage = await openApp(member);
  allowErrorStatus(memberPage, 401);

  await openTab(memberPage, 'Profile');
  await getButton(memberPage, 'Delete account').click();
  await memberPage.getByLabel('Type DELETE to confirm').fill('delete');
  await getButton(memberPage, 'Delete my account').click();
  await getVisibleText(memberPage, 'No password needed').waitFor();

  const page = await openApp(leader);
  await openTab(page, 'Library');
  await getButton(page, /^Doxology/).click();
  await expect(page.getByText('former member')).toBeVisible();
});

test('a user without a team deletes their account', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  allowErrorStatus(page, 401);

  await getButton(page, 'Profile').click();
  await getButton(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Email me a code')).toBeVisible();
  expect((await sendRequest(user, 'GET', '/me')).status).toBe(401);
});

test('the usage export counts past services, and keeps a formula as text', async ({
  openApp,
  leader,
  team,
}) => {
  const song = await createSong(leader, team, {
    title: '=Doxology',
    author: 'Thomas Ken',
    ccliNumber: '56204',
  });
  for (const dayCount of [-14, -7]) {
    const service = await createService(leader, team, {
      startsAt: getStartInDays(dayCount),
      items: [buildItem(song)],
    });
    await publishService(leader, service);
  }
  const page = await openApp(leader);
  await openTeamSettings(page);
  await getButton(page, 'Export song usage').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.replaceAll('"', '')).toContain("'=Doxology,Thomas Ken,56204,2");
});

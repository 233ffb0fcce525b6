import {
  allowErrorStatus,
  createSong,
  createTeam,
  createUser,
  expect,
  test,
  type Page,
} from './support';
import { getButton, getSharedTexts, openTab } from './support/controls';

async function joinTeam(page: Page, code: string) {
  await getButton(page, 'Join with code').click();
  await page.getByLabel('Invite code').fill(code);
  await getButton(page, 'Join').click();
}

test('a user joins with the code that the leader shares, in any case', async ({
  openApp,
  leader,
}) => {
  const leaderPage = await openApp(leader);
  await getButton(leaderPage, 'Invite your team').click();
  await getButton(leaderPage, 'Share').click();
  const [invitation] = await getSharedTexts(leaderPage);
  const [code] = invitation.match(/[A-Z2-9]{4} [A-Z2-9]{4}/)!;
  const page = await openApp(await createUser('Anna Lind'));

  await joinTeam(page, code.toLowerCase());

  await expect(getButton(page, 'Sunday Band, switch team')).toBeVisible();
});

test('an unknown invite code is not valid', async ({ openApp }) => {
  const page = await openApp(await createUser());
  allowErrorStatus(page, 404);

  await joinTeam(page, 'AAAA AAAA');

  await expect(page.getByRole('alert')).toContainText('Code not valid');
});

test('switching teams shows the other library', async ({
  openApp,
  leader,
  team,
}) => {
  const youthTeam = await createTeam(leader, 'Youth Band');
  await createSong(leader, team, { title: 'Doxology' });
  await createSong(leader, youthTeam, { title: 'This Little Light' });
  const page = await openApp(leader);

  await getButton(page, 'Sunday Band, switch team').click();
  await getButton(page, /^Youth Band/).click();
  await openTab(page, 'Library');

  await expect(page.getByText('This Little Light')).toBeVisible();
  await expect(page.getByText('Doxology')).toBeHidden();
});

test('dismissing the sheet asks before it discards a typed name', async ({
  openApp,
}) => {
  const page = await openApp(await createUser());
  await getButton(page, 'Create team').click();
  await page.getByLabel('Team name').fill('Youth Band');

  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Team name')).toHaveValue('Youth Band');
});

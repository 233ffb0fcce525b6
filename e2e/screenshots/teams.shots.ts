import {
  allowErrorStatus,
  captureScreen,
  createTeam,
  createUser,
  test,
} from '../support';
import { getButton } from '../support/controls';

test('no team', async ({ openApp }) => {
  const page = await openApp(await createUser());
  allowErrorStatus(page, 404);
  await getButton(page, 'Join with code').waitFor();
  await captureScreen(page, 'teams-empty');

  await getButton(page, 'Join with code').click();
  await page.getByLabel('Invite code').fill('K7QM 4XPD');
  await getButton(page, 'Join').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'teams-join-error');
});

test('several teams', async ({ openApp, member }) => {
  await createTeam(member, 'Youth Band');
  await createTeam(
    member,
    'Westside Community Church Combined Easter Choir and Ensemble',
  );
  const page = await openApp(member);
  await getButton(page, /switch team/).click();
  await captureScreen(page, 'teams-list');

  await getButton(page, 'Create team').click();
  await captureScreen(page, 'teams-create');
});

test('invite', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await getButton(page, 'Invite your team').click();
  await captureScreen(page, 'teams-invite');
});

import {
  allowErrorStatus,
  captureScreen,
  createTeam,
  createUser,
  expect,
  failRequests,
  holdRequests,
  signIn,
  test,
} from '../support';
import { dismissSheet } from '../support/chart';
import { getButton, openTab } from '../support/controls';

test('no team', async ({ openApp }) => {
  const page = await openApp(await createUser());
  allowErrorStatus(page, 404);
  await getButton(page, 'Join with code').waitFor();
  await captureScreen(page, 'teams-empty');

  await getButton(page, 'Join with code').click();
  await expect(page.getByLabel('Invite code')).toBeFocused();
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

test('team settings', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openTab(page, 'Profile');
  await getButton(page, 'Team settings').click();
  await getButton(page, 'Options for Anna Lind').waitFor();
  await captureScreen(page, 'teams-settings');

  await getButton(page, 'Options for Anna Lind').click();
  await captureScreen(page, 'teams-member-menu');

  await getButton(page, 'Remove from team').click();
  await captureScreen(page, 'teams-remove-member');

  await getButton(page, 'Cancel').click();
  await getButton(page, /^Time zone/).click();
  await captureScreen(page, 'teams-time-zone');

  await page.getByLabel('Search time zones').fill('Springfield');
  await captureScreen(page, 'teams-time-zone-empty');

  await getButton(page, 'Back').click();
  await getButton(page, 'Export song usage').click();
  await captureScreen(page, 'teams-song-usage');
});

test("a leader's changes to the team", async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openTab(page, 'Profile');
  await getButton(page, 'Team settings').click();
  await getButton(page, 'Rename team').click();
  await captureScreen(page, 'teams-rename');

  await dismissSheet(page);
  await getButton(page, 'New code').click();
  await captureScreen(page, 'teams-new-code');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Options for Anna Lind').click();
  await getButton(page, 'Make leader').click();
  await captureScreen(page, 'teams-make-leader');

  await getButton(page, 'Cancel').click();
  await getButton(page, /^Time zone/).click();
  await page.getByLabel('Search time zones').fill('London');
  await page.getByText('London', { exact: true }).click();
  await captureScreen(page, 'teams-time-zone-confirm');
});

test('roster before the first sync', async ({ page, leader }) => {
  await failRequests(page, '/teams/*/sync*');
  const releaseRequests = await holdRequests(page, '/teams/*/sync*');
  await signIn(page, leader.email);
  await openTab(page, 'Profile');
  await getButton(page, 'Team settings').click();
  await captureScreen(page, 'teams-settings-loading');

  releaseRequests();
  await page.getByText("Couldn't load the roster").waitFor();
  await captureScreen(page, 'teams-settings-error');
});

import {
  allowErrorStatus,
  createTeam,
  expect,
  generateEmail,
  getSignInCode,
  signIn,
  test,
} from './support';
import { getButton, getVisibleText, openTab } from './support/controls';

test('acceptance check 1: a new user creates a team and leads it', async ({
  page,
}) => {
  await signIn(page, generateEmail());
  await page.getByLabel('Your name').fill('Maya Okafor');
  await getButton(page, 'Continue').click();
  await expect(page.getByText("You're not on a team yet")).toBeVisible();

  await getButton(page, 'Create team').click();
  await page.getByLabel('Team name').fill('Sunday Band');
  await getButton(page, 'Create').click();

  await expect(page.getByText('No services scheduled')).toBeVisible();
  await openTab(page, 'Library');
  await expect(page.getByText("Your team's library is empty")).toBeVisible();
  await getButton(page, 'Sunday Band, switch team').click();
  await expect(getButton(page, /^Sunday Band Leader/)).toBeVisible();
});

test('a user with one team goes straight to Home', async ({ page, leader }) => {
  await signIn(page, leader.email);

  await expect(page.getByText('No services scheduled')).toBeVisible();
});

test('a user with two teams picks one', async ({ page, leader }) => {
  await createTeam(leader, 'Youth Band');

  await signIn(page, leader.email);
  await getButton(page, /^Youth Band/).click();

  await expect(getButton(page, 'Youth Band, switch team')).toBeVisible();
});

test('a wrong code is refused inline, and the right one still works', async ({
  page,
  leader,
}) => {
  allowErrorStatus(page, 401);
  await page.getByLabel('Email', { exact: true }).fill(leader.email);
  await getButton(page, 'Email me a code').click();
  const codeInput = page.getByLabel('6-digit code');
  await codeInput.waitFor();
  const code = await getSignInCode(leader.email);

  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await codeInput.pressSequentially(code);

  await expect(page.getByText('No services scheduled')).toBeVisible();
});

test('the session survives a restart', async ({ page, leader }) => {
  await signIn(page, leader.email);
  await page.getByText('No services scheduled').waitFor();

  await page.reload();

  await expect(page.getByText('No services scheduled')).toBeVisible();
});

test('signing out returns to Sign in, also after a restart', async ({
  openApp,
  leader,
}) => {
  const page = await openApp(leader);

  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Email me a code').waitFor();
  await page.reload();

  await expect(getVisibleText(page, 'No password needed')).toBeVisible();
});

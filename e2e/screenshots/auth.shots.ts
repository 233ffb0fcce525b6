import {
  allowErrorStatus,
  blockApi,
  callApi,
  captureScreen,
  generateEmail,
  signIn,
  test,
} from '../support';
import { getButton } from '../support/controls';

test('sign in', async ({ page }) => {
  allowErrorStatus(page, 401);
  await page.getByLabel('Email', { exact: true }).fill(generateEmail());
  await captureScreen(page, 'auth-email');

  await getButton(page, 'Email me a code').click();
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'auth-code');

  await page.getByLabel('6-digit code').fill('482913');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth-wrong-code');
});

test('sign in offline', async ({ page }) => {
  await blockApi(page);
  await page.getByLabel('Email', { exact: true }).fill('maya@example.org');
  await getButton(page, 'Email me a code').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth-offline');
});

test('display name', async ({ page }) => {
  await signIn(page, generateEmail());
  await page.getByLabel('Your name').waitFor();
  await captureScreen(page, 'auth-name');
});

test('expired session', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  allowErrorStatus(page, 401);
  await page.getByText('No services scheduled').waitFor();
  await callApi(leader, 'POST', '/auth/sign-out');
  await page.getByText("You've been signed out").waitFor();
  await captureScreen(page, 'auth-expired');
});

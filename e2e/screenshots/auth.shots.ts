import {
  allowErrorStatus,
  blockApi,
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

import type { Locator, Page } from '@playwright/test';
import { getButton, getVisibleText, openTab } from './controls';
import { getTextbox, openNewSong } from './library';
import { allowErrorStatus } from './network';
import { API_URL } from './servers';

export function getOfflineBanner(page: Page): Locator {
  return getVisibleText(page, 'Offline — showing saved charts');
}

/** Answers every API request with a Wi-Fi login page, and refuses the socket. */
export async function enterCaptivePortal(
  page: Page,
  status: number,
): Promise<void> {
  allowErrorStatus(page, status);
  await page.routeWebSocket(`${API_URL.replace('http', 'ws')}/**`, socket =>
    socket.close(),
  );
  await page.route(`${API_URL}/**`, route =>
    route.fulfill({
      status,
      contentType: 'text/html',
      body: '<html><body>Accept the Wi-Fi terms</body></html>',
    }),
  );
}

/** Saves a one-line song and returns to Library. */
export async function saveNewSong(page: Page, title: string): Promise<void> {
  await openNewSong(page);
  await getTextbox(page, 'Title').fill(title);
  await page.getByLabel('Original key').selectOption('G');
  await openTab(page, 'Chart');
  await getTextbox(page, 'Chart text').fill('[G]Praise');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
}

/** Returns every value in the preview's IndexedDB storage, as JSON. */
export async function readStoredText(page: Page): Promise<string> {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(origins);
}

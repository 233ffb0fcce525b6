import {
  allowErrorStatus,
  callApi,
  captureScreen,
  goOffline,
  goOnline,
  holdRequests,
  test,
} from '../support';
import { getButton, openTab } from '../support/controls';
import { saveNewSong } from '../support/offline';
import { API_URL } from '../support/servers';

test('library download', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await page.getByText('Ready offline').waitFor();
  await holdRequests(page, '/teams/*/charts*');
  await openTab(page, 'Profile');
  await page.getByRole('switch', { name: 'Keep whole library' }).click();
  await captureScreen(page, 'offline-library-download');
});

test('unsent changes', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  allowErrorStatus(page, 400);
  await page.route(`${API_URL}/songs/*`, route =>
    route.fulfill({
      status: 400,
      json: { code: 'invalid', message: 'Use a youtube.com or youtu.be link.' },
    }),
  );
  await page.getByText('No services scheduled').waitFor();
  await goOffline(page);
  await saveNewSong(page, 'Be Still, My Soul');
  await page.context().setOffline(false);
  await getButton(page, /Tap to review/).waitFor();
  await page.unroute(`${API_URL}/songs/*`);
  await page.context().setOffline(true);
  await saveNewSong(page, 'Doxology');
  await openTab(page, 'Profile');
  await captureScreen(page, 'offline-profile');

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'offline-sign-out');

  await getButton(page, 'Stay signed in').click();
  await getButton(page, /Tap to review/).click();
  await captureScreen(page, 'offline-unsent');
});

test('everything sent', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await page.getByText('No services scheduled').waitFor();
  await goOffline(page);
  await saveNewSong(page, 'Doxology');
  await openTab(page, 'Profile');
  await getButton(page, /^Unsent changes/).click();
  await goOnline(page);
  await page.getByText('Everything is sent').waitFor();
  await captureScreen(page, 'offline-unsent-empty');
});

test('storage failure', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await openTab(page, 'Profile');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await page.getByRole('switch', { name: 'Keep whole library' }).click();
  await getButton(page, /Couldn't save on this device/).click();
  await captureScreen(page, 'offline-storage-failure');
});

test('revocation', async ({ openApp, leader, member, team }) => {
  const page = await openApp(member);
  allowErrorStatus(page, 403);
  await page.getByText('No services scheduled').waitFor();
  await callApi(leader, 'DELETE', `/teams/${team.id}/members/${member.id}`);
  await getButton(page, 'OK').waitFor();
  await captureScreen(page, 'offline-revoked');
});

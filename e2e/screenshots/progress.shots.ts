import {
  captureScreen,
  generateEmail,
  goOffline,
  goOnline,
  holdRequests,
  test,
} from '../support';
import { getButton, getVisibleText, openTab } from '../support/controls';
import { holdFileReads, holdFileWrites } from '../support/device';
import {
  chooseLibraryOption,
  getTextbox,
  openPdfSongEditor,
  openSongEditor,
  pickSongFiles,
} from '../support/library';
import { suspendTimeouts } from '../support/timers';

const SONG_FILES = Object.fromEntries(
  [1, 2, 3, 4, 5].map(number => [
    `hymn-${number}.cho`,
    `{title: Hymn ${number}}\n[G]Praise`,
  ]),
);

test('sending a sign-in code', async ({ page }) => {
  await holdRequests(page, '/auth/*');
  await page.getByLabel('Email', { exact: true }).fill(generateEmail());
  await getButton(page, 'Email me a code').click();
  await captureScreen(page, 'progress-sign-in');
});

test('copying files', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await holdFileWrites(page, 2);
  await pickSongFiles(page, SONG_FILES);
  await getVisibleText(page, '2 of 5').waitFor();
  await captureScreen(page, 'progress-copying-files');
});

test('reading files', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await holdFileReads(page, 3);
  await pickSongFiles(page, SONG_FILES);
  await getVisibleText(page, '3 songs so far').waitFor();
  await captureScreen(page, 'progress-reading-files');
});

test('uploading a PDF', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await openPdfSongEditor(page);
  await goOffline(page);
  await getButton(page, 'Save').click();
  await getVisibleText(page, 'PDF waiting to upload').waitFor();
  await captureScreen(page, 'progress-pdf-waiting');

  await holdRequests(page, '/songs/*/pdf*');
  await goOnline(page);
  await getVisibleText(page, /^Uploading PDF/).waitFor();
  await captureScreen(page, 'progress-pdf-uploading');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'progress-pdf-uploading-list');
});

test('saving a song', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openSongEditor(page, 'Amazing Grace');
  await getTextbox(page, 'Tempo (BPM)').fill('80');
  await holdRequests(page, '/songs/*');
  await suspendTimeouts(page);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'progress-saving-song');
});

test('exporting the library', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await getVisibleText(page, 'Ready offline').waitFor();
  await holdRequests(page, '/teams/*/charts*');
  await chooseLibraryOption(page, 'Export library');
  await getButton(page, 'Export').click();
  await page.getByLabel('Downloading charts').waitFor();
  await captureScreen(page, 'progress-export');
});

test('loading the calendar link', async ({ openApp, member }) => {
  const page = await openApp(member);
  await holdRequests(page, '/me/calendar*');
  await openTab(page, 'Profile');
  await getButton(page, /^Notifications/).click();
  await page.getByLabel('Loading calendar link').waitFor();
  await captureScreen(page, 'progress-calendar');
});

import { captureScreen, expect, failRequests, test } from '../support';
import { openSongDetail } from '../support/chart';
import { getButton, getVisibleText, openTab } from '../support/controls';
import {
  chooseLibraryOption,
  getTextbox,
  openNewSong,
  openPdfSongEditor,
  pickSongFiles,
} from '../support/library';
import { suspendTimeouts } from '../support/timers';

const UNKEYED_SONG =
  '{title: Abide with Me}\n{artist: Henry Lyte}\n[D]Abide [A]with [G]me [D]';

test('file import', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openTab(page, 'Library');
  await getButton(page, '+ Song').click();
  await captureScreen(page, 'files-add-song');
  await page.reload();

  await pickSongFiles(page, {
    'abide.cho': UNKEYED_SONG,
    'rock.cho':
      '{title: Rock of My Salvation}\n{key: Bb}\n[Bb]Rock of [Eb]ages',
    'grace.txt': '{title: Amazing Grace}\n{key: G}\n[G]Amazing grace',
    'fast.cho': '{title: Joyful Noise}\n{tempo: 300}\n[G]Joyful',
    'empty.txt': '',
  });
  await expect(getButton(page, 'Import 2 songs')).toBeVisible();
  await captureScreen(page, 'files-review');

  await getButton(page, 'Close').click();
  await pickSongFiles(page, { 'abide.cho': UNKEYED_SONG });
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'files-single-song');
});

test('paste', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await openNewSong(page);
  await openTab(page, 'Chart');
  await getTextbox(page, 'Chart text').fill(
    'Verse 1\nG       C\nAmazing grace',
  );
  await captureScreen(page, 'files-paste');

  await suspendTimeouts(page);
  await getButton(page, 'Convert').click();
  await captureScreen(page, 'files-paste-converted');
});

test('export and usage', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await chooseLibraryOption(page, 'Export library');
  await captureScreen(page, 'files-export');
  await page.reload();

  await openSongDetail(page, 'Amazing Grace');
  await getButton(page, 'Share').click();
  await captureScreen(page, 'files-share');
});

test('PDF song', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await failRequests(page, '/songs/*/pdf*');
  await openPdfSongEditor(page);
  await getTextbox(page, 'Title').fill('Abide with Me');
  await openTab(page, 'Chart');
  await page
    .frameLocator('iframe[title="PDF chart"]')
    .locator('canvas')
    .first()
    .waitFor();
  await captureScreen(page, 'files-pdf-editor');

  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Upload failed')).toBeVisible();
  await captureScreen(page, 'files-upload-failed');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'files-upload-failed-list');
});

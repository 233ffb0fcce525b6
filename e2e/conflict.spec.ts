import type { Page } from '@playwright/test';
import {
  allowErrorStatus,
  callApi,
  createSong,
  expect,
  test,
  type Song,
} from './support';
import { getButton, getVisibleText } from './support/controls';
import { getTextbox, openSongEditor } from './support/library';

/** Opens "Test Song" on both devices, then saves tempo 68 on the first and 72 on the second. */
async function saveOnBothDevices(firstPage: Page, secondPage: Page) {
  allowErrorStatus(secondPage, 409);
  await openSongEditor(firstPage, 'Test Song');
  await openSongEditor(secondPage, 'Test Song');
  await getTextbox(firstPage, 'Tempo (BPM)').fill('68');
  await getTextbox(secondPage, 'Tempo (BPM)').fill('72');
  const firstSave = firstPage.waitForResponse(
    response =>
      response.request().method() === 'PUT' &&
      response.url().includes('/songs/'),
  );
  await getButton(firstPage, 'Save').click();
  await firstSave;
  await getButton(secondPage, 'Save').click();
}

test('acceptance check 12: the second save of a song gets the conflict choice', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const song = await createSong(leader, team);
  const page = await openApp(leader);

  await saveOnBothDevices(await openApp(member), page);

  await expect(page.getByLabel('Yours: 72 BPM')).toBeVisible();
  await expect(page.getByLabel("Daniel's: 68 BPM")).toBeVisible();
  await getButton(page, 'Keep mine').click();
  await expect
    .poll(() => callApi<Song>(member, 'GET', `/songs/${song.id}`))
    .toMatchObject({ bpm: 72, version: 3 });
});

test('the version not chosen in a conflict is restored from the history', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const song = await createSong(leader, team);
  const page = await openApp(leader);
  await saveOnBothDevices(await openApp(member), page);
  await getButton(page, 'Use theirs').click();
  await expect(page.getByLabel('Tempo: 68')).toBeVisible();

  await getButton(page, 'History').click();
  await expect(getVisibleText(page, /^Daniel Kim · /)).toBeVisible();
  await getButton(page, /Version not chosen/).click();
  await getButton(page, 'Restore this version').click();
  await getButton(page, 'Restore').click();

  await expect(page.getByLabel('Tempo: 72')).toBeVisible();
  await expect
    .poll(() => callApi<Song>(member, 'GET', `/songs/${song.id}`))
    .toMatchObject({ bpm: 72 });
});

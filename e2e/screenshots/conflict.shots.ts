import {
  allowErrorStatus,
  callApi,
  captureScreen,
  createSong,
  expect,
  goOffline,
  test,
} from '../support';
import { getButton, getVisibleText, openTab } from '../support/controls';
import { getTextbox, openSongEditor } from '../support/library';

function buildChart(firstChord: string, secondChord: string) {
  return [
    '{Verse 1}',
    'A[G]mazing grace, how [C]sweet the [G]sound',
    `That [${firstChord}]saved a wretch like [D]me`,
    '',
    '{Verse 2}',
    "'Twas [G]grace that taught my [C]heart to [G]fear",
    `And [Em]grace my fears re[${secondChord}]lieved`,
  ].join('\n');
}

const SONG_FIELDS = {
  title: 'Amazing Grace',
  author: 'John Newton',
  bpm: 72,
  chartText: buildChart('Em', 'D'),
};

test('song conflict and history', async ({ openApp, leader, member, team }) => {
  const song = await createSong(leader, team, SONG_FIELDS);
  const page = await openApp(leader);
  allowErrorStatus(page, 409);
  await openSongEditor(page, song.title);
  await openTab(page, 'Chart');
  await getTextbox(page, 'Chart text').fill(buildChart('Em', 'Dsus4'));
  await callApi(member, 'PUT', `/songs/${song.id}`, {
    ...song,
    bpm: 68,
    chartText: buildChart('G', 'D'),
  });
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Keep mine')).toBeVisible();
  await captureScreen(page, 'conflict-song');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'conflict-banner');

  await getButton(page, /Tap to choose/).click();
  await getButton(page, 'Use theirs').click();
  await getButton(page, 'History').click();
  await expect(getVisibleText(page, 'Version not chosen')).toBeVisible();
  await captureScreen(page, 'history-list');

  await getButton(page, /Version 1/).click();
  await expect(getButton(page, 'Restore this version')).toBeVisible();
  await captureScreen(page, 'history-differences');

  await openTab(page, 'Chart');
  await captureScreen(page, 'history-chart');
});

test('edit of a deleted song', async ({ openApp, leader, member, team }) => {
  const song = await createSong(leader, team, SONG_FIELDS);
  const page = await openApp(member);
  allowErrorStatus(page, 410);
  allowErrorStatus(page, 404);
  await openSongEditor(page, song.title);
  await getTextbox(page, 'Tempo (BPM)').fill('80');
  await callApi(leader, 'DELETE', `/songs/${song.id}`);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save as a new song')).toBeVisible();
  await captureScreen(page, 'conflict-deleted');
});

test('offline edit', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openSongEditor(page, 'Amazing Grace');
  await goOffline(page);
  await getTextbox(page, 'Tempo (BPM)').fill('80');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /Saved on this device/)).toBeVisible();
  await captureScreen(page, 'conflict-pending-song');

  await getButton(page, 'History').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'history-offline');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'conflict-pending-list');
});

import {
  allowErrorStatus,
  callApi,
  captureScreen,
  createSong,
  expect,
  failRequests,
  goOffline,
  goOnline,
  holdRequests,
  saveSongVersions,
  test,
} from '../support';
import { openSongDetail } from '../support/chart';
import { getButton, getVisibleText, openTab } from '../support/controls';
import { getTextbox, openSongEditor } from '../support/library';
import {
  buildItem,
  chooseRowAction,
  createService,
  openService,
  saveService,
} from '../support/services';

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

  await getButton(page, 'Restore this version').click();
  await captureScreen(page, 'history-restore');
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

test('service conflict', async ({ openApp, leader, member, team }) => {
  const songs = await Promise.all(
    ['Amazing Grace', 'It Is Well'].map(title =>
      createSong(leader, team, { title }),
    ),
  );
  const items = songs.map(song => buildItem(song));
  const service = await createService(leader, team, { items });
  const page = await openApp(leader);
  allowErrorStatus(page, 409);
  await openService(page);
  await goOffline(page);
  await chooseRowAction(page, 'It Is Well', 'Move up');
  const assignments = [{ userId: member.id, role: 'lead' as const }];
  await saveService(leader, {
    ...service,
    notes: 'Sound check at 8:45.',
    items: [{ ...items[0], key: 'Bb', assignments }, items[1]],
  });
  await goOnline(page);
  await getButton(page, /Tap to choose/).click();
  await captureScreen(page, 'conflict-service');
});

test('deletion of an edited song', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const song = await createSong(leader, team, SONG_FIELDS);
  const page = await openApp(leader);
  allowErrorStatus(page, 409);
  await openSongDetail(page, song.title);
  await goOffline(page);
  await getButton(page, 'More').click();
  await getButton(page, 'Delete song').click();
  await expect(getVisibleText(page, 'Delete this song?')).toBeVisible();
  await captureScreen(page, 'song-detail-delete');

  await getButton(page, 'Delete song').click();
  await callApi(member, 'PUT', `/songs/${song.id}`, { ...song, bpm: 68 });
  await goOnline(page);
  await getButton(page, /Tap to review/).click();
  await getButton(page, /Amazing Grace/).click();
  await captureScreen(page, 'conflict-deletion');
});

test('refused edit', async ({ openApp, leader, team }) => {
  const song = await createSong(leader, team, SONG_FIELDS);
  const page = await openApp(leader);
  allowErrorStatus(page, 400);
  await openSongEditor(page, song.title);
  await page.route(`**/songs/${song.id}`, route =>
    route.fulfill({
      status: 400,
      json: { code: 'invalid', message: 'Use a tempo from 30 to 250.' },
    }),
  );
  await getTextbox(page, 'Tempo (BPM)').fill('80');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit song')).toBeVisible();
  await captureScreen(page, 'conflict-refused');

  await getButton(page, 'Discard my change').click();
  await captureScreen(page, 'conflict-discard');
});

test('history that does not load', async ({ openApp, leader, team }) => {
  await createSong(leader, team);
  const page = await openApp(leader);
  await openSongDetail(page, 'Test Song');
  await failRequests(page, '/songs/*/revisions*');
  await getButton(page, 'History').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'history-error');

  await holdRequests(page, '/songs/*/revisions*');
  await getButton(page, 'Try again').click();
  await expect(page.getByLabel('Loading history')).toBeVisible();
  await captureScreen(page, 'history-loading');
});

test('older history that does not load', async ({ openApp, leader, team }) => {
  await saveSongVersions(leader, await createSong(leader, team), 51);
  const page = await openApp(leader);
  await openSongDetail(page, 'Test Song');
  await getButton(page, 'History').click();
  await getButton(page, 'Show older versions').waitFor();
  await failRequests(page, '/songs/*/revisions*');
  await getButton(page, 'Show older versions').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'history-older-error', {
    scrollTarget: getButton(page, 'Show older versions'),
  });
});

import {
  callApi,
  captureScreen,
  createSong,
  expect,
  goOffline,
  holdRequests,
  signIn,
  test,
} from '../support';
import { dismissSheet, openSongDetail } from '../support/chart';
import { getButton, getVisibleText, openTab } from '../support/controls';
import { getTextbox, openNewSong } from '../support/library';

const LONG_TITLE =
  'When Morning Gilds the Skies My Heart Awaking Cries May Jesus Christ Be Praised Alike at Work and Prayer to Jesus I Go';

test('library', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openTab(page, 'Library');
  await expect(getVisibleText(page, 'Amazing Grace')).toBeVisible();
  await captureScreen(page, 'library-full');

  await getButton(page, 'Library options').click();
  await captureScreen(page, 'library-menu');

  await dismissSheet(page);
  await page.getByLabel('Filter by key').selectOption('G');
  await captureScreen(page, 'library-filtered');

  await getTextbox(page, 'Search songs').fill('xylophone');
  await captureScreen(page, 'library-no-matches');
});

test('empty library and new song', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await openTab(page, 'Library');
  await captureScreen(page, 'library-empty');

  await openNewSong(page);
  await getTextbox(page, 'Tempo (BPM)').fill('12');
  await getTextbox(page, 'YouTube link').fill('https://vimeo.com/4821');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'song-editor-errors');

  await openTab(page, 'Chart');
  await captureScreen(page, 'song-editor-chart-empty');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'song-editor-discard');
});

test('song detail and editor', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openSongDetail(page, 'Amazing Grace');
  await captureScreen(page, 'song-detail');

  await getButton(page, 'Edit').click();
  await expect(getTextbox(page, 'Title')).toBeVisible();
  await captureScreen(page, 'song-editor-details');
  await captureScreen(page, 'song-editor-details-end', {
    scrollTarget: page.getByRole('textbox').last(),
  });

  await openTab(page, 'Chart');
  await getTextbox(page, 'Chart text').press('Control+Home');
  await getTextbox(page, 'Chart text').pressSequentially('[G\n');
  await captureScreen(page, 'song-editor-chart');

  await getButton(page, 'Section').click();
  await captureScreen(page, 'song-editor-sections');
});

test('song with a long title', async ({ openApp, leader, team }) => {
  await createSong(leader, team, {
    title: LONG_TITLE,
    author: 'Edward Caswall, from the Katholisches Gesangbuch of Würzburg',
    tags: ['Morning', 'Call to worship', 'Hymn', 'Adoration'],
    youtubeUrl: 'https://youtu.be/example',
    spotifyUrl: 'https://open.spotify.com/track/example',
  });
  const page = await openApp(leader);
  await openSongDetail(page, LONG_TITLE);
  await captureScreen(page, 'song-detail-long-title');

  await getButton(page, 'More').click();
  await captureScreen(page, 'song-detail-menu');
});

test('library before the first sync', async ({ page, demo }) => {
  const releaseRequests = await holdRequests(page, '/teams/*/sync*');
  await signIn(page, demo.maya.email);
  await openTab(page, 'Library');
  await expect(page.getByLabel('Loading songs')).toBeVisible();
  await captureScreen(page, 'library-loading');

  await goOffline(page);
  releaseRequests();
  await expect(getVisibleText(page, "Couldn't load your songs")).toBeVisible();
  await captureScreen(page, 'library-error');
});

test('editor of a chart that is not on the device', async ({
  openApp,
  leader,
  team,
}) => {
  await createSong(leader, team);
  const page = await openApp(leader);
  await openSongDetail(page, 'Test Song');
  const releaseRequests = await holdRequests(page, '/songs/*');
  await getButton(page, 'Edit').click();
  await expect(page.getByLabel('Loading chart')).toBeVisible();
  await captureScreen(page, 'song-editor-loading');

  await goOffline(page);
  releaseRequests();
  await expect(getVisibleText(page, 'Not available offline')).toBeVisible();
  await captureScreen(page, 'song-editor-offline');
});

test('song in upcoming services', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openSongDetail(page, 'Amazing Grace');
  await getButton(page, 'More').click();
  await getButton(page, 'Delete song').click();
  await expect(getVisibleText(page, /^Used in/)).toBeVisible();
  await captureScreen(page, 'song-detail-in-use');
});

test('song deleted while it is open', async ({ openApp, leader, team }) => {
  const song = await createSong(leader, team);
  const page = await openApp(leader);
  await openSongDetail(page, song.title);
  await callApi(leader, 'DELETE', `/songs/${song.id}`);
  await expect(getVisibleText(page, 'This song was deleted')).toBeVisible();
  await captureScreen(page, 'song-detail-deleted');
});

import {
  captureScreen,
  createSong,
  expect,
  failRequests,
  goOffline,
  holdRequests,
  test,
} from '../support';
import {
  addNote,
  buildVerses,
  chooseCapo,
  chooseKey,
  dismissSheet,
  getChart,
  openLibraryChart,
  playSet,
  refuseLeading,
  startFollowing,
  startLeading,
} from '../support/chart';
import { createChartPdf } from '../support/pdfFiles';
import { uploadPdf } from '../support/pdfUpload';
import {
  buildItem,
  createService,
  openService,
  saveService,
} from '../support/services';
import { suspendTimeouts } from '../support/timers';

test('chart and its sheets', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openLibraryChart(page, 'Amazing Grace');
  await chooseKey(page, 'Bb');
  await chooseCapo(page, 3);
  await captureScreen(page, 'chart-library');

  await page.getByRole('button', { name: 'Key Bb' }).click();
  await captureScreen(page, 'chart-key-sheet');
  await dismissSheet(page);

  await page.getByRole('button', { name: 'Display' }).click();
  await captureScreen(page, 'chart-display-sheet');
});

test('chart with a long title and no text', async ({
  openApp,
  leader,
  team,
}) => {
  const title = 'O for a Thousand Tongues to Sing '
    .repeat(4)
    .slice(0, 120)
    .trim();
  await createSong(leader, team, { title, chartText: '' });
  const page = await openApp(leader);
  await openLibraryChart(page, 'O for a Thousand');
  await expect(getChart(page)).toBeHidden();
  await captureScreen(page, 'chart-empty');
});

test('chart while it downloads', async ({ openApp, leader, team }) => {
  await createSong(leader, team, { title: 'Holy, Holy, Holy' });
  const page = await openApp(leader);
  await holdRequests(page, '/songs/*');
  await openLibraryChart(page, 'Holy');
  await captureScreen(page, 'chart-loading');
});

test('chart that failed to download', async ({ openApp, leader, team }) => {
  await createSong(leader, team, { title: 'Holy, Holy, Holy' });
  const page = await openApp(leader);
  await failRequests(page, '/songs/*');
  await openLibraryChart(page, 'Holy');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'chart-error');
});

test('chart that is not on the device', async ({ openApp, leader, team }) => {
  await createSong(leader, team, { title: 'Holy, Holy, Holy' });
  const page = await openApp(leader);
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByText('Holy, Holy, Holy')).toBeVisible();
  await goOffline(page);
  await openLibraryChart(page, 'Holy');
  await captureScreen(page, 'chart-not-cached');
});

test('play set', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await playSet(page);
  await captureScreen(page, 'chart-set-first');

  await page.getByRole('button', { name: /^Next:/ }).click();
  await chooseCapo(page, 3);
  await captureScreen(page, 'chart-set');
});

test('personal notes', async ({ openApp, demo }) => {
  const page = await openApp(demo.sam);
  await openLibraryChart(page, 'Amazing Grace');
  await expect(getChart(page)).toBeVisible();
  await goOffline(page);
  await addNote(page, 'Verse 1', 'Tacet until the last line, then walk up');
  await captureScreen(page, 'chart-note-offline');

  await page.getByRole('button', { name: /^Your note: Tacet/ }).click();
  await captureScreen(page, 'chart-note-editor');

  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'chart-note-delete');
});

test('stage mode', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await playSet(page);
  await page.getByRole('button', { name: /^Next:/ }).click();
  await page.getByRole('button', { name: 'Display' }).click();
  await page.getByRole('switch', { name: 'Show chord diagrams' }).click();
  await captureScreen(page, 'chart-stage-display');
  await dismissSheet(page);
  await captureScreen(page, 'chart-stage-diagrams');

  await page.getByRole('button', { name: 'Display' }).click();
  await page.getByRole('tab', { name: 'Numbers' }).click();
  await page.getByRole('switch', { name: 'Fit song to screen' }).click();
  await dismissSheet(page);
  await captureScreen(page, 'chart-stage-fit');
});

test('auto-scroll and metronome', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await playSet(page);
  await page.getByRole('switch', { name: 'Metronome' }).click();
  await page.getByRole('switch', { name: 'Auto-scroll' }).click();
  await page.getByRole('button', { name: 'Pause scrolling' }).click();
  await captureScreen(page, 'chart-stage-running');
});

test('PDF chart', async ({ openApp, page: blankPage, leader, team }) => {
  const song = await createSong(leader, team, {
    title: 'Blessed Assurance',
    originalKey: 'D',
    copyright: 'Public Domain',
    ccliNumber: '22324',
  });
  await uploadPdf(leader, song, await createChartPdf(blankPage));
  await createService(leader, team, {
    items: [buildItem(song, { key: 'E', notes: 'Start with the chorus' })],
  });
  const page = await openApp(leader);
  await page.getByRole('button', { name: 'Play set' }).click();
  await expect(
    page.frameLocator('iframe[title="PDF chart"]').locator('canvas').first(),
  ).toBeVisible();
  await captureScreen(page, 'chart-pdf');

  await page.getByRole('button', { name: 'Display' }).click();
  await captureScreen(page, 'chart-pdf-display');
});

test('PDF chart that another device is uploading', async ({
  openApp,
  leader,
  team,
}) => {
  await createSong(leader, team, {
    title: 'Blessed Assurance',
    chartType: 'pdf',
    chartText: '',
  });
  const page = await openApp(leader);
  await openLibraryChart(page, 'Blessed Assurance');
  await expect(page.getByText('This PDF is still uploading')).toBeVisible();
  await captureScreen(page, 'chart-pdf-pending');
});

test('follow the leader', async ({ openApp, demo }) => {
  const leaderPage = await openApp(demo.daniel);
  await playSet(leaderPage);
  await startLeading(leaderPage);
  await leaderPage.getByRole('button', { name: /^Next:/ }).click();
  const page = await openApp(demo.maya);
  await playSet(page);
  await page.getByRole('button', { name: 'Lead or follow' }).click();
  await captureScreen(page, 'chart-live-menu');
  await dismissSheet(page);

  await startFollowing(page);
  await chooseCapo(page, 3);
  await captureScreen(page, 'chart-live-following');
  await captureScreen(leaderPage, 'chart-live-leading');

  await goOffline(page);
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await captureScreen(page, 'chart-live-reconnecting');
});

test('chart in a section order, changed while it is open', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const song = await createSong(leader, team, {
    chartText: `${buildVerses(2)}\n{Chorus}\n[C]Sing the [G]chorus`,
    author: 'Ada Example',
    copyright: '2001 Example Music',
    ccliNumber: '22025',
  });
  const item = buildItem(song, {
    sectionOrder: ['Verse 1', 'Chorus', 'Chorus'],
  });
  const service = await createService(leader, team, { items: [item] });
  const page = await openApp(member);
  await playSet(page);
  await saveService(leader, { ...service, items: [{ ...item, key: 'A' }] });
  await expect(page.getByText('Chart updated')).toBeVisible();
  await captureScreen(page, 'chart-updated');

  await saveService(leader, {
    ...service,
    version: service.version + 1,
    items: [],
  });
  await expect(page.getByText('removed from the set')).toBeVisible();
  await captureScreen(page, 'chart-removed');
});

test('chart under a toast', async ({ openApp, leader, team }) => {
  const song = await createSong(leader, team, { chartText: buildVerses(3) });
  await createService(leader, team, { items: [buildItem(song)] });
  const page = await openApp(leader);
  await openService(page);
  await suspendTimeouts(page);
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Publish now' }).click();
  await playSet(page);
  await captureScreen(page, 'chart-toast');
});

test('chart at the largest text size', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openLibraryChart(page, 'Amazing Grace');
  await page.getByRole('button', { name: 'Display' }).click();
  const slider = page.getByRole('slider', { name: 'Text size' });
  await slider.click({
    position: { x: (await slider.boundingBox())!.width - 2, y: 22 },
  });
  await dismissSheet(page);
  await captureScreen(page, 'chart-large-text');
});

test('leading is refused', async ({ openApp, leader, member, team }) => {
  const song = await createSong(leader, team, { chartText: buildVerses(3) });
  const item = buildItem(song, {
    assignments: [{ userId: member.id, role: 'lead' }],
  });
  await createService(leader, team, { items: [item] });
  const page = await openApp(member);
  await refuseLeading(page);
  await playSet(page);
  await startLeading(page);
  await expect(page.getByText('Tap to dismiss')).toBeVisible();
  await captureScreen(page, 'chart-live-refused');
});

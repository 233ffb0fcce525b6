import { createSong, expect, test as base, type Page } from './support';
import {
  buildVerses,
  chooseKey,
  dismissSheet,
  expectAtChartTop,
  getChart,
  getScrollOffset,
  jumpToSection,
  playSet,
} from './support/chart';
import { buildItem, createService } from './support/services';

/** `stage` is Play set, open on a song of eight verses that "Dusk" follows. */
const test = base.extend<{ stage: Page }>({
  stage: async ({ openApp, leader, team }, provide) => {
    const songs = [
      await createSong(leader, team, {
        title: 'Dawn',
        chartText: buildVerses(8),
        bpm: 120,
        timeSig: '3/4',
      }),
      await createSong(leader, team, {
        title: 'Dusk',
        chartText: buildVerses(4),
      }),
    ];
    await createService(leader, team, {
      items: songs.map(song => buildItem(song)),
    });
    const page = await openApp(leader);
    await playSet(page);
    await provide(page);
  },
});

test('auto-scroll covers 15 px a second at speed 3 and 20 pt', async ({
  stage,
}) => {
  await stage.clock.install();
  await stage.clock.pauseAt(Date.now() + 60_000);

  await stage
    .getByRole('switch', { name: 'Auto-scroll' })
    .dispatchEvent('click');
  await expect(stage.getByText('Scrolling')).toBeVisible();
  await stage.clock.runFor(10_000);

  expect(await getScrollOffset(stage)).toBeCloseTo(150, -1);
});

test('auto-scroll pauses on a touch and resumes on a tap', async ({
  stage,
}) => {
  await stage.getByRole('switch', { name: 'Auto-scroll' }).click();
  await expect.poll(() => getScrollOffset(stage)).toBeGreaterThan(5);

  await stage.mouse.click(200, 400);
  await expect(stage.getByText('Tap to resume')).toBeVisible();
  const pausedOffset = await getScrollOffset(stage);

  await stage.mouse.click(200, 400);
  await expect
    .poll(() => getScrollOffset(stage))
    .toBeGreaterThan(pausedOffset + 5);
});

test('auto-scroll turns itself off at the end', async ({ stage }) => {
  const autoScrollSwitch = stage.getByRole('switch', { name: 'Auto-scroll' });
  await autoScrollSwitch.click();
  await expect(autoScrollSwitch).toBeChecked();

  await jumpToSection(stage, 'Verse 8');

  await expect(autoScrollSwitch).not.toBeChecked();
});

test('the metronome shows the beats of the time signature', async ({
  stage,
}) => {
  await stage.getByRole('switch', { name: 'Metronome' }).click();

  await stage
    .locator('[aria-label="Beat 3 of 3"]')
    .waitFor({ state: 'attached' });
  await expect(stage.getByText('120 BPM', { exact: true })).toBeVisible();
});

test('the section bar follows the scroll position', async ({ stage }) => {
  await getChart(stage).evaluate(
    chart => (chart.scrollTop = chart.scrollHeight),
  );

  await expect(stage.getByRole('radio', { name: 'Verse 8' })).toBeChecked();
});

test('changing key and text size keeps the reading position', async ({
  stage,
}) => {
  await jumpToSection(stage, 'Verse 4');
  await expectAtChartTop(stage, 'Verse 4 line 1');

  await chooseKey(stage, 'F#');
  await stage.getByRole('button', { name: 'Display' }).click();
  await stage
    .getByRole('slider', { name: 'Text size' })
    .click({ position: { x: 150, y: 22 } });
  await expect(stage.getByText('20 pt')).toBeHidden();
  await dismissSheet(stage);

  await expectAtChartTop(stage, 'Verse 4 line 1');
});

test('rotation keeps the song, key and position', async ({ stage }) => {
  await chooseKey(stage, 'A');
  await jumpToSection(stage, 'Verse 3');

  await stage.setViewportSize({ width: 844, height: 390 });

  await expectAtChartTop(stage, 'Verse 3 line 1');
  await expect(stage.getByText('Key of A')).toBeVisible();
});

test('a pedal scrolls a page, then moves to the next song', async ({
  stage,
}) => {
  await stage.keyboard.press('PageDown');
  await expect.poll(() => getScrollOffset(stage)).toBeGreaterThan(400);
  await jumpToSection(stage, 'Verse 8');

  await stage.keyboard.press('PageDown');

  await expect(stage.getByRole('heading', { name: 'Dusk' })).toBeVisible();
});

test('two quick pedal presses scroll two whole pages', async ({ stage }) => {
  const viewportHeight = await getChart(stage).evaluate(
    chart => chart.clientHeight,
  );

  await stage.keyboard.press('PageDown');
  await stage.keyboard.press('PageDown');

  await expect
    .poll(() => getScrollOffset(stage))
    .toBeCloseTo(2 * 0.75 * viewportHeight, -1);
});

test('a tablet shows a song that then fits in two columns', async ({
  stage,
}) => {
  await stage.getByRole('button', { name: /^Next:/ }).click();

  await stage.setViewportSize({ width: 1180, height: 820 });

  await expectAtChartTop(stage, 'Verse 1 line 1');
  await expectAtChartTop(stage, 'Verse 3 line 1');
});

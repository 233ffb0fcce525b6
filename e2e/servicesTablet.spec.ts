import type { Page } from '@playwright/test';
import { createSong, expect, test as base } from './support';
import { chooseKey, getChart } from './support/chart';
import { getButton, getVisibleText } from './support/controls';
import {
  buildItem,
  createService,
  getSetlistRows,
  openService,
  openSetlistRow,
} from './support/services';

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };

const LONG_CHART_TEXT = Array.from(
  { length: 40 },
  (_, index) =>
    `{Verse ${index + 1}}\n[G]Line ${index + 1} begins\n[D]and goes on`,
).join('\n\n');

const test = base.extend<{ tablet: Page }>({
  /** A member's landscape tablet, on a service with the songs Dawn and Noon. */
  tablet: async ({ openApp, leader, member, team }, provide) => {
    const dawn = await createSong(leader, team, { title: 'Dawn' });
    const noon = await createSong(leader, team, {
      title: 'Noon',
      chartText: LONG_CHART_TEXT,
    });
    await createService(leader, team, {
      items: [buildItem(dawn), buildItem(noon, { key: 'E' })],
    });
    const page = await openApp(member);
    await page.setViewportSize(LANDSCAPE);
    await openService(page);
    await provide(page);
  },
});

test('a row opens its chart beside the setlist', async ({ tablet }) => {
  await openSetlistRow(tablet, 'Noon');

  await expect(getVisibleText(tablet, 'Key of E')).toBeVisible();
  const row = (await getSetlistRows(tablet, 'Noon').boundingBox())!;
  const chart = (await getChart(tablet).boundingBox())!;
  expect(row.x + row.width).toBeLessThanOrEqual(chart.x);
});

test("full screen hides the setlist and keeps the player's key", async ({
  tablet,
}) => {
  await chooseKey(tablet, 'A');

  await getButton(tablet, 'Full screen').click();
  await expect(getSetlistRows(tablet)).toHaveCount(0);
  await getButton(tablet, 'Exit full screen').click();

  await expect(getSetlistRows(tablet)).toHaveCount(2);
  await expect(getVisibleText(tablet, 'Key of A')).toBeVisible();
});

test('rotation keeps the song, key and position', async ({ tablet }) => {
  await openSetlistRow(tablet, 'Noon');
  await chooseKey(tablet, 'A');
  const line = getChart(tablet).getByText('Line 20 begins');
  await getChart(tablet).hover();
  await expect(async () => {
    await tablet.mouse.wheel(0, 300);
    await expect(line).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  for (const viewport of [PORTRAIT, LANDSCAPE]) {
    await tablet.setViewportSize(viewport);
    await expect(getSetlistRows(tablet)).toHaveCount(
      viewport === PORTRAIT ? 0 : 2,
    );
    await expect(tablet.getByRole('heading', { name: 'Noon' })).toBeVisible();
    await expect(getVisibleText(tablet, 'Key of A')).toBeVisible();
    await expect(line).toBeInViewport();
  }
});

test('Back returns from a portrait chart to the setlist', async ({
  tablet,
}) => {
  await tablet.setViewportSize(PORTRAIT);
  await expect(getChart(tablet)).toHaveCount(0);
  await openSetlistRow(tablet, 'Noon');

  await getButton(tablet, 'Back').click();

  await expect(getSetlistRows(tablet)).toHaveCount(2);
});

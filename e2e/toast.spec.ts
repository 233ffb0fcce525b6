import type { Locator } from '@playwright/test';
import { createSong, expect, test } from './support';
import { playSet } from './support/chart';
import { getButton, getVisibleText } from './support/controls';
import {
  buildItem,
  chooseRowAction,
  createService,
  openService,
} from './support/services';

async function expectAbove(upper: Locator, lower: Locator): Promise<void> {
  await expect(async () => {
    const upperBox = (await upper.boundingBox())!;
    const lowerBox = (await lower.boundingBox())!;
    expect(upperBox.y + upperBox.height).toBeLessThan(lowerBox.y);
  }).toPass({ timeout: 3000 });
}

test.beforeEach(async ({ leader, team }) => {
  const songs = await Promise.all(
    ['Amazing Grace', 'It Is Well'].map(title =>
      createSong(leader, team, { title }),
    ),
  );
  await createService(leader, team, {
    items: songs.map(song => buildItem(song)),
  });
});

test("a toast sits above the chart's bars", async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await openService(page);
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();

  await playSet(page);

  await expectAbove(
    getVisibleText(page, 'Published to the team'),
    getButton(page, /^Next:/),
  );
});

test("a toast sits above a tablet's Publish button", async ({
  openApp,
  leader,
}) => {
  const page = await openApp(leader);
  await page.setViewportSize({ width: 1180, height: 820 });
  await openService(page);

  await chooseRowAction(page, 'It Is Well', 'Remove from set');

  await expectAbove(getButton(page, 'Undo'), getButton(page, 'Publish'));
});

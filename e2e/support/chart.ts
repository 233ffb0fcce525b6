import { expect, type Locator, type Page } from '@playwright/test';

export function getChart(page: Page): Locator {
  return page.getByRole('region', { name: 'Chart', exact: true });
}

export async function openSongDetail(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export async function openLibraryChart(
  page: Page,
  title: string,
): Promise<void> {
  await openSongDetail(page, title);
  await page.getByRole('button', { name: 'Open chart' }).click();
}

export async function chooseKey(page: Page, key: string): Promise<void> {
  await page.getByRole('button', { name: /^Key [A-G]/ }).click();
  await page.getByRole('radio', { name: new RegExp(`^${key}(,|$)`) }).click();
}

export async function chooseCapo(page: Page, capo: number): Promise<void> {
  await page.getByRole('button', { name: /^Capo \d/ }).click();
  await page.getByRole('radio', { name: `Capo ${capo},` }).click();
}

/** Closes the open sheet by pressing the backdrop above it. */
export async function dismissSheet(page: Page): Promise<void> {
  const backdrop = page.getByRole('button', { name: 'Dismiss' });
  await backdrop.click({ position: { x: 10, y: 10 } });
  await expect(backdrop).toBeHidden();
}

/** Returns the position on screen of the first occurrence of `text` in the chart. */
function locateText(
  page: Page,
  text: string,
): Promise<{ x: number; y: number }> {
  return getChart(page)
    .getByText(text)
    .first()
    .evaluate((element, searchText) => {
      const textNode = element.firstChild!;
      const range = document.createRange();
      const offset = textNode.textContent!.indexOf(searchText);
      range.setStart(textNode, offset);
      range.setEnd(textNode, offset + 1);
      const { x, y } = range.getBoundingClientRect();
      return { x, y };
    }, text);
}

export async function expectChordAbove(
  page: Page,
  chord: string,
  syllable: string,
): Promise<void> {
  const chordPosition = await locateText(page, chord);
  const syllablePosition = await locateText(page, syllable);
  expect(chordPosition.x).toBeCloseTo(syllablePosition.x, 0);
  expect(chordPosition.y).toBeLessThan(syllablePosition.y);
}

export async function playSet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Play set' }).click();
  await expect(getChart(page)).toBeVisible();
}

/** Drags across the chart with the pointer. */
export async function swipeChart(
  page: Page,
  direction: 'left' | 'right',
): Promise<void> {
  const [startX, endX] = direction === 'left' ? [320, 60] : [60, 320];
  await page.mouse.move(startX, 500);
  await page.mouse.down();
  await page.mouse.move(endX, 500, { steps: 12 });
  await page.mouse.up();
}

export async function addNote(
  page: Page,
  sectionLabel: string,
  text: string,
): Promise<void> {
  await page
    .getByRole('button', { name: `Add a note to ${sectionLabel}` })
    .click();
  await page.getByRole('textbox', { name: 'Your note' }).fill(text);
  await page.getByRole('button', { name: 'Save note' }).click();
}

export function getScrollOffset(page: Page): Promise<number> {
  return getChart(page).evaluate(chart => chart.scrollTop);
}

/** Returns chart text of `verseCount` verses, whose lines read "Verse 2 line 3 ...". */
export function buildVerses(verseCount: number): string {
  return Array.from({ length: verseCount }, (_, index) => {
    const lines = [1, 2, 3, 4].map(
      line => `[G]Verse ${index + 1} line ${line} of the [C]song`,
    );
    return [`{Verse ${index + 1}}`, ...lines].join('\n');
  }).join('\n');
}

/** Expects `text` within the first 100 points of the chart's viewport. */
export async function expectAtChartTop(
  page: Page,
  text: string,
): Promise<void> {
  await expect(async () => {
    const chartBox = await getChart(page).boundingBox();
    const textBox = await getChart(page)
      .getByText(text)
      .first()
      .boundingBox({ timeout: 1000 });
    expect(textBox!.y - chartBox!.y).toBeGreaterThanOrEqual(0);
    expect(textBox!.y - chartBox!.y).toBeLessThan(100);
  }).toPass({ timeout: 10_000 });
}

export async function startLeading(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Lead or follow' }).click();
  await page.getByRole('button', { name: 'Lead the band' }).click();
}

export function startFollowing(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'is leading · Follow' }).click();
}

export function jumpToSection(page: Page, label: string): Promise<void> {
  return page.getByRole('radio', { name: label }).click();
}

/** Makes each `lead` message name a row that the service lacks, which the server refuses from a member. */
export function refuseLeading(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (json) {
      const itemField = `"itemId":"${crypto.randomUUID()}"`;
      send.call(this, String(json).replace(/"itemId":"[^"]*"/, itemField));
    };
  });
}

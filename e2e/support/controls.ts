import { expect, type Locator, type Page } from '@playwright/test';

/** Finds a button by its whole accessible name, or by a pattern. */
export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Finds text on the top screen; the screens under it stay in the DOM. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Drags the row `label` by its handle, up to the position of the row `targetLabel`. */
export async function dragRowOnto(
  page: Page,
  label: string,
  targetLabel: string,
): Promise<void> {
  const handle = getButton(page, `Reorder ${label}`);
  const target = (await getButton(
    page,
    `Reorder ${targetLabel}`,
  ).boundingBox())!;
  await handle.hover();
  await page.mouse.down();
  // The list disables pointer events on its rows once the drag has begun.
  await expect(handle).toHaveCSS('pointer-events', 'none');
  await page.mouse.move(target.x + target.width / 2, target.y + 10, {
    steps: 30,
  });
  await page.mouse.up();
}

export function getSharedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    (window.standInEvents ?? []).flatMap(event =>
      event.type === 'shareText' ? [event.text] : [],
    ),
  );
}

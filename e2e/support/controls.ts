import type { Locator, Page } from '@playwright/test';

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

export function getSharedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    (window.standInEvents ?? []).flatMap(event =>
      event.type === 'shareText' ? [event.text] : [],
    ),
  );
}

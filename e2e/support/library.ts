import type { Locator, Page } from '@playwright/test';
import { getButton, openTab } from './controls';

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openNewSong(page: Page): Promise<void> {
  await openTab(page, 'Library');
  await getButton(page, '+ Song').click();
}

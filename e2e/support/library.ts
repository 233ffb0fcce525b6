import type { Locator, Page } from '@playwright/test';
import { openSongDetail } from './chart';
import { getButton, openTab } from './controls';

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openNewSong(page: Page): Promise<void> {
  await openTab(page, 'Library');
  await getButton(page, '+ Song').click();
  await getButton(page, /Type or paste/).click();
}

export async function openSongEditor(page: Page, title: string): Promise<void> {
  await openSongDetail(page, title);
  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Title').waitFor();
}

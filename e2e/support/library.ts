import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { openSongDetail } from './chart';
import { getButton, openTab } from './controls';
import { createChartPdf, startPdfImport } from './pdfFiles';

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

/** Picks one file per entry of `textsByFileName` through "+ Song". */
export async function pickSongFiles(
  page: Page,
  textsByFileName: Record<string, string>,
): Promise<void> {
  await openTab(page, 'Library');
  await getButton(page, '+ Song').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Import song files/).click();
  await (
    await fileChooser
  ).setFiles(
    Object.entries(textsByFileName).map(([name, text]) => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(text),
    })),
  );
}

export async function chooseLibraryOption(
  page: Page,
  label: string,
): Promise<void> {
  await openTab(page, 'Library');
  await getButton(page, 'Library options').click();
  await getButton(page, new RegExp(`^${label}`)).click();
}

/** Presses the button `name`, and returns the text of the file that it saves. */
export async function saveFileWith(page: Page, name: string): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, name).click();
  return readFile(await (await download).path(), 'utf8');
}

/** Keeps a new PDF as a chart in D, and stops in the editor. */
export async function openPdfSongEditor(page: Page): Promise<void> {
  await startPdfImport(page, await createChartPdf(page));
  await page.getByRole('radio', { name: /Keep as PDF chart/ }).click();
  await getButton(page, 'Continue').click();
  await page.getByLabel('Original key').selectOption('D');
}

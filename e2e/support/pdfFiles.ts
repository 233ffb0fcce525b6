import type { Page } from '@playwright/test';
import { getButton, openTab } from './controls';

const CHART_LINES = [
  'Key: D',
  '',
  'Verse 1',
  'D                  G        D',
  'Blessed assurance, Jesus is mine',
  '         Bm           E7    A',
  'O what a foretaste of glory divine',
];

const CHORUS_LINES = [
  'Chorus',
  '           D      G          D',
  'This is my story, this is my song',
];

/** Prints each item of `pageBodies`, an HTML fragment, on a page of its own. */
export async function printPdf(
  page: Page,
  pageBodies: string[],
): Promise<Buffer> {
  const sourcePage = await page.context().newPage();
  await sourcePage.setContent(
    pageBodies
      .map(body => `<div style="break-after: page; margin: 48px">${body}</div>`)
      .join(''),
  );
  const pdf = await sourcePage.pdf();
  await sourcePage.close();
  return pdf;
}

/** A chords-over-lyrics chart of two pages. */
export function createChartPdf(page: Page): Promise<Buffer> {
  const formatLines = (lines: string[]) =>
    `<pre style="font-size: 26px">${lines.join('\n')}</pre>`;
  return printPdf(page, [
    `<h1 style="font: bold 44px sans-serif">Blessed Assurance</h1>${formatLines(CHART_LINES)}`,
    formatLines(CHORUS_LINES),
  ]);
}

/** One page that holds only a picture of a letter page at 100 dpi. */
export async function createScannedPdf(page: Page): Promise<Buffer> {
  const imageUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 850,
      height: 1100,
    });
    canvas.getContext('2d')!.fillText('Blessed Assurance', 100, 100);
    return canvas.toDataURL();
  });
  return printPdf(page, [`<img width="680" src="${imageUrl}">`]);
}

/** Adds an encryption dictionary to `pdf` that the empty password does not match. */
export function addPassword(pdf: Buffer): Buffer {
  const hash = `<${'ab'.repeat(32)}>`;
  const encryption = `/Encrypt <</Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash}>> /ID [<01> <01>]`;
  return Buffer.from(
    pdf.toString('latin1').replace(/trailer\s*<</, `trailer\n<<${encryption}`),
    'latin1',
  );
}

export async function choosePdf(
  page: Page,
  buttonName: string,
  buffer: Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).first().click();
  await (
    await fileChooser
  ).setFiles({
    name: 'blessed-assurance.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
}

export async function startPdfImport(page: Page, pdf: Buffer): Promise<void> {
  await openTab(page, 'Library');
  await choosePdf(page, 'Import PDF', pdf);
}

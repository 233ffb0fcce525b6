import {
  allowErrorStatus,
  expect,
  goOffline,
  test,
  type Page,
} from './support';
import { expectChordAbove, openLibraryChart } from './support/chart';
import { getButton, getVisibleText } from './support/controls';
import { getTextbox } from './support/library';
import {
  addPassword,
  choosePdf,
  createChartPdf,
  createScannedPdf,
  printPdf,
  startPdfImport,
} from './support/pdfFiles';

function getPdfPage(page: Page, name: string) {
  return page
    .frameLocator('iframe[title="PDF chart"]:visible')
    .getByRole('img', { name });
}

async function expectPdfPageDrawn(page: Page, name: string) {
  await getPdfPage(page, name).scrollIntoViewIfNeeded();
  await expect(getPdfPage(page, name).locator('canvas')).toBeVisible();
}

async function keepAsPdfChart(page: Page) {
  await page.getByRole('radio', { name: 'Keep as PDF chart' }).click();
  await getButton(page, 'Continue').click();
  await getTextbox(page, 'Title').fill('Blessed Assurance');
  await page.getByLabel('Original key').selectOption('D');
  await getButton(page, 'Save').click();
}

function createBlankPdf(page: Page, pageCount: number) {
  return printPdf(page, Array(pageCount).fill('Hymnal'));
}

test('acceptance check 8: a PDF chart shows both pages and cannot be transposed', async ({
  openApp,
  leader,
}) => {
  const page = await openApp(leader);
  await startPdfImport(page, await createChartPdf(page));

  await keepAsPdfChart(page);
  await getButton(page, 'Open chart').click();

  await expectPdfPageDrawn(page, 'Page 1 of 2');
  await expectPdfPageDrawn(page, 'Page 2 of 2');
  await expect(getButton(page, /^Key D/)).toBeDisabled();
  await expect(getButton(page, /^Capo/)).toBeDisabled();
  await expect(
    getVisibleText(page, "PDF charts can't be transposed"),
  ).toBeVisible();
});

test("an imported PDF chart opens on a teammate's device", async ({
  openApp,
  leader,
  member,
}) => {
  const leaderPage = await openApp(leader);
  await startPdfImport(leaderPage, await createChartPdf(leaderPage));
  await keepAsPdfChart(leaderPage);

  const page = await openApp(member);
  await openLibraryChart(page, 'Blessed Assurance');

  await expectPdfPageDrawn(page, 'Page 1 of 2');
});

test('extracted text opens in the editor, with each chord on its word', async ({
  openApp,
  leader,
}) => {
  const page = await openApp(leader);
  await startPdfImport(page, await createChartPdf(page));

  await getButton(page, 'Continue').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Open chart').click();

  await expect(getVisibleText(page, 'Blessed Assurance').first()).toBeVisible();
  await expectChordAbove(page, 'Bm', 'foretaste');
});

test('the preview works offline', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  const pdf = await createChartPdf(page);
  await page.getByText('No services scheduled').waitFor();
  await goOffline(page);

  await startPdfImport(page, pdf);

  await expectPdfPageDrawn(page, 'Page 1 of 2');
  await expect(page.getByText('blessed-assurance.pdf · 2 pages')).toBeVisible();
});

test('a scan is offered as a PDF chart', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  allowErrorStatus(page, 422);
  await startPdfImport(page, await createScannedPdf(page));

  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('This PDF is a scan');
  await getButton(page, 'Keep as PDF chart').click();

  await expect(getTextbox(page, 'Title')).toBeVisible();
});

const REFUSED_FILES: Record<string, (page: Page) => Promise<Buffer>> = {
  'This PDF has 21 pages. The limit is 20.': page => createBlankPdf(page, 21),
  'This PDF is 15.1 MB. The limit is 15 MB.': async () =>
    Buffer.alloc(15 * 1024 * 1024 + 1),
  'This PDF needs a password.': page => createChartPdf(page).then(addPassword),
  'This PDF is damaged': async page =>
    (await createChartPdf(page)).subarray(0, 200),
  "This file isn't a PDF.": async () => Buffer.from('[G]Amazing grace'),
};

for (const [message, createFile] of Object.entries(REFUSED_FILES)) {
  test(`a refusal names its cause: ${message}`, async ({ openApp, leader }) => {
    const page = await openApp(leader);

    await startPdfImport(page, await createFile(page));

    await expect(page.getByText(message)).toBeVisible();
  });
}

test('after a refusal, a PDF of 20 pages with the same name is accepted', async ({
  openApp,
  leader,
}) => {
  const page = await openApp(leader);
  await startPdfImport(page, await createBlankPdf(page, 21));

  await choosePdf(page, 'Choose another file', await createBlankPdf(page, 20));

  await expect(page.getByText('20 pages')).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeEnabled();
});

import {
  allowErrorStatus,
  captureScreen,
  holdRequests,
  test,
} from '../support';
import { getButton } from '../support/controls';
import {
  addPassword,
  createChartPdf,
  printPdf,
  startPdfImport,
} from '../support/pdfFiles';

test('choice and extraction', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await startPdfImport(page, await createChartPdf(page));
  await page.getByText('2 pages').waitFor();
  await captureScreen(page, 'pdf-import-choice');

  await holdRequests(page, '/pdf/extract');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'pdf-import-extracting');
});

test('no chords', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  allowErrorStatus(page, 422);
  await startPdfImport(
    page,
    await printPdf(page, ['<h1>Order of service</h1>']),
  );
  await getButton(page, 'Continue').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'pdf-import-no-chords');
});

test('refusal', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await startPdfImport(page, addPassword(await createChartPdf(page)));
  await getButton(page, 'Choose another file').waitFor();
  await captureScreen(page, 'pdf-import-refused');
});

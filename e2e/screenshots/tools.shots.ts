import { captureScreen, test } from '../support';
import { getButton, openTab } from '../support/controls';
import { createToneOptions } from '../support/microphone';

test.use(createToneOptions(110));

test('tuner', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await page.context().grantPermissions(['microphone']);
  await openTab(page, 'Tools');
  await page.getByText('In tune').waitFor();
  await captureScreen(page, 'tools-tuner');

  const slider = page.getByRole('slider', { name: 'A4 reference' });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * 0.9, y: height / 2 } });
  await page.getByText('Tune up').waitFor();
  await captureScreen(page, 'tools-tuner-flat');
});

test('tuner denied', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await openTab(page, 'Tools');
  await getButton(page, 'Open Settings').waitFor();
  await captureScreen(page, 'tools-tuner-denied');
});

test('metronome', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await openTab(page, 'Tools');
  await openTab(page, 'Metronome');
  await getButton(page, 'Start').click();
  await captureScreen(page, 'tools-metronome');
});

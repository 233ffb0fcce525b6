import { captureScreen, test } from '../support';
import { openTab } from '../support/controls';
import { createToneOptions } from '../support/microphone';

// Launch options apply to a whole file, and 0 Hz is silence.
test.use(createToneOptions(0));

test('tuner listening', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await page.context().grantPermissions(['microphone']);
  await openTab(page, 'Tools');
  await page.getByText('Listening…').waitFor();
  await captureScreen(page, 'tools-tuner-listening');
});

import { allowConsoleError, captureScreen, test } from '../support';
import { getButton } from '../support/controls';
import { failTimeZoneReads } from '../support/device';

test('render error', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  allowConsoleError(page, /The time zone is unavailable/);
  await getButton(page, 'Plan a service').waitFor();
  await failTimeZoneReads(page);
  await getButton(page, 'Plan a service').click();
  await getButton(page, 'Reopen Psalmkey').waitFor();
  await captureScreen(page, 'error-boundary');
});

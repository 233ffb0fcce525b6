import { captureScreen, test } from '../support';
import { getButton, getVisibleText, openTab } from '../support/controls';
import { reloadWithPartialCache } from '../support/device';

test('screens before the whole cache is loaded', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await getVisibleText(page, 'Ready offline').waitFor();
  await reloadWithPartialCache(page);
  await getButton(page, 'Play set').waitFor();
  await captureScreen(page, 'start-home');

  await getButton(page, 'Play set').click();
  await captureScreen(page, 'start-chart');

  await getButton(page, 'Back').click();
  await openTab(page, 'Library');
  await captureScreen(page, 'start-library');
});

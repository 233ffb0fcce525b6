import { captureScreen, test } from '../support';
import { getButton, openTab } from '../support/controls';

test('profile', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');

  await getButton(page, /Edit profile/).click();
  await captureScreen(page, 'profile-edit');
});

import { captureScreen, createUser, goOffline, test } from '../support';
import { getButton, openTab } from '../support/controls';

test('profile', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');

  await getButton(page, /Edit profile/).click();
  await captureScreen(page, 'profile-edit');
});

test('notifications', async ({ openApp, member }) => {
  const page = await openApp(member);
  await openTab(page, 'Profile');
  await getButton(page, /^Notifications/).click();
  await getButton(page, 'Make my link').waitFor();
  await captureScreen(page, 'profile-notifications');

  await getButton(page, 'Make my link').click();
  await getButton(page, 'Share link').waitFor();
  await captureScreen(page, 'profile-calendar');
});

test('notifications offline', async ({ openApp, member }) => {
  const page = await openApp(member);
  await openTab(page, 'Profile');
  await goOffline(page);
  await getButton(page, /^Notifications/).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'profile-notifications-offline');
});

test('delete account', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await openTab(page, 'Profile');
  await getButton(page, 'Delete account').click();
  await page.getByText('only member').waitFor();
  await captureScreen(page, 'profile-delete');
});

test('leave team', async ({ openApp, member }) => {
  const page = await openApp(member);
  await openTab(page, 'Profile');
  await getButton(page, 'Leave team').click();
  await captureScreen(page, 'profile-leave-team');
});

test('without a team', async ({ openApp }) => {
  const name = 'Alexandrina Montgomery-Oyelaran van der Westhuizen';
  const page = await openApp(await createUser(name));
  await getButton(page, 'Profile').click();
  await captureScreen(page, 'profile-no-team');
});

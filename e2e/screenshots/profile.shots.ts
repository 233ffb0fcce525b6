import {
  captureScreen,
  createMember,
  createUser,
  goOffline,
  test,
} from '../support';
import { getButton, openTab } from '../support/controls';
import { denyNotifications } from '../support/device';
import { suspendTimeouts } from '../support/timers';

test('profile', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');
  await captureScreen(page, 'profile-end', {
    scrollTarget: getButton(page, 'Delete account'),
  });

  await getButton(page, /Edit profile/).click();
  await captureScreen(page, 'profile-edit');

  await page.getByLabel('Your name').fill('Maya O.');
  await page
    .getByRole('button', { name: 'Dismiss' })
    .click({ position: { x: 10, y: 10 } });
  await getButton(page, 'Discard').waitFor();
  await captureScreen(page, 'profile-edit-discard');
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

  await getButton(page, 'Turn off').click();
  await captureScreen(page, 'profile-calendar-turn-off');
});

test('notifications denied', async ({ openApp, member }) => {
  const page = await openApp(member);
  await denyNotifications(page);
  await openTab(page, 'Profile');
  await getButton(page, /^Notifications/).click();
  await getButton(page, 'Open Settings').waitFor();
  await captureScreen(page, 'profile-notifications-denied');
});

test('notifications offline', async ({ openApp, member }) => {
  const page = await openApp(member);
  await openTab(page, 'Profile');
  await goOffline(page);
  await getButton(page, /^Notifications/).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'profile-notifications-offline');

  await suspendTimeouts(page);
  await page.getByRole('switch', { name: 'Email me too' }).click();
  await captureScreen(page, 'profile-setting-error');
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

test('the only leader', async ({ openApp, leader, team }) => {
  await createMember(team);
  const page = await openApp(leader);
  await page.getByText('No services scheduled').waitFor();
  await openTab(page, 'Profile');
  await getButton(page, 'Delete account').click();
  await page.getByText('Choose another leader first').waitFor();
  await captureScreen(page, 'profile-delete-blocked');

  await getButton(page, 'OK').click();
  await getButton(page, 'Leave team').click();
  await captureScreen(page, 'profile-leave-blocked');

  await getButton(page, 'OK').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'profile-sign-out');
});

test('without a team', async ({ openApp }) => {
  const name = 'Alexandrina Montgomery-Oyelaran van der Westhuizen';
  const page = await openApp(await createUser(name));
  await getButton(page, 'Profile').click();
  await captureScreen(page, 'profile-no-team');
});

import {
  allowErrorStatus,
  callApi,
  captureScreen,
  createSong,
  expect,
  goOffline,
  goOnline,
  holdRequests,
  signIn,
  test,
} from '../support';
import { dismissSheet } from '../support/chart';
import { getButton, getVisibleText, openTab } from '../support/controls';

import {
  buildItem,
  saveService,
  chooseRowAction,
  createService,
  openService,
  publishService,
} from '../support/services';
import { suspendTimeouts } from '../support/timers';

const LONG_TITLE =
  'Christmas Eve Candlelight Service of Lessons and Carols with the Combined Choirs';

test('Home', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await expect(getButton(page, 'Play set')).toBeVisible();
  await captureScreen(page, 'schedule-home');
  await openTab(page, 'Past');
  await captureScreen(page, 'schedule-past');
});

test('a first service', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await expect(getButton(page, 'Plan a service')).toBeVisible();
  await captureScreen(page, 'schedule-home-empty');
  await openTab(page, 'Past');
  await captureScreen(page, 'schedule-past-empty');
  await openTab(page, 'Upcoming');
  await getButton(page, 'Plan a service').click();
  await page.getByLabel('Title').fill('');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'schedule-editor-error');
  await page.getByLabel('Title').fill('Sunday Morning');
  await captureScreen(page, 'schedule-editor');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Pick songs')).toBeVisible();
  await captureScreen(page, 'schedule-detail-empty');
  await getButton(page, 'Pick songs').click();
  await captureScreen(page, 'schedule-add-songs-empty');
});

test('Service detail as a leader', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openService(page);
  await captureScreen(page, 'schedule-detail-leader');
  await getButton(page, 'Options for Amazing Grace').click();
  await captureScreen(page, 'schedule-row-menu');
  await getButton(page, 'Change key').click();
  await captureScreen(page, 'schedule-row-key');
  await dismissSheet(page);
  await suspendTimeouts(page);
  await chooseRowAction(page, 'Amazing Grace', 'Remove from set');
  await captureScreen(page, 'schedule-row-removed');
});

test('the sheets of a row', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openService(page);
  await chooseRowAction(page, 'Amazing Grace', 'Assign people');
  await captureScreen(page, 'schedule-assign');
  await getButton(page, 'Done').click();
  await chooseRowAction(page, 'Amazing Grace', '(Add|Edit) note');
  await captureScreen(page, 'schedule-row-note');
});

test('adding songs', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openService(page);
  await getButton(page, 'Add song').click();
  await page.getByRole('checkbox', { name: 'All Creatures' }).click();
  await captureScreen(page, 'schedule-add-songs');
});

test('editing and deleting a draft', async ({ openApp, leader, team }) => {
  await createService(leader, team, { notes: 'Sound check at 8:45.' });
  const page = await openApp(leader);
  await openService(page);
  await getButton(page, 'Edit service').click();
  await captureScreen(page, 'schedule-editor-existing');
  await getButton(page, 'Close').click();
  await getButton(page, 'More').click();
  await getButton(page, 'Delete draft').click();
  await captureScreen(page, 'schedule-delete');
});

test('publishing offline', async ({ openApp, leader, team }) => {
  const song = await createSong(leader, team, { title: 'Amazing Grace' });
  await createService(leader, team, { items: [buildItem(song)] });
  const page = await openApp(leader);
  await openService(page);
  await goOffline(page);
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish now').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'schedule-publish-offline');
});

test('a notification of a service that is not on the device', async ({
  page,
  leader,
  team,
}) => {
  const service = await createService(leader, team);
  const releaseRequests = await holdRequests(page, '/teams/*/sync*');
  await signIn(page, leader.email);
  await expect(page.getByLabel('Loading services')).toBeVisible();
  await page.evaluate(target => window.tapNotification!(target), {
    teamId: team.id,
    serviceId: service.id,
  });
  await page.getByLabel('Loading service', { exact: true }).waitFor();
  await captureScreen(page, 'schedule-detail-loading');
  await goOffline(page);
  releaseRequests();
  await expect(getVisibleText(page, 'Not available offline')).toBeVisible();
  await captureScreen(page, 'schedule-detail-not-cached');
});

test('Service detail as a member', async ({ openApp, demo }) => {
  const page = await openApp(demo.ruth);
  await openService(page);
  await captureScreen(page, 'schedule-detail-member');
});

test('long titles, publishing and cancelling', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const song = await createSong(leader, team, {
    title:
      'O for a Thousand Tongues to Sing My Great Redeemer’s Praise, the Glories of My God and King, the Triumphs of His Grace',
  });
  const assignments = [
    { userId: leader.id, role: 'lead' as const },
    { userId: member.id, role: 'drums' as const },
  ];
  const items = () => [buildItem(song, { key: 'F#', assignments })];
  await createService(leader, team, { title: LONG_TITLE, items: items() });
  await publishService(
    leader,
    await createService(leader, team, {
      title: LONG_TITLE,
      startsAt: '2099-12-24T23:00:00Z',
      items: items(),
    }),
  );
  const page = await openApp(leader);
  await expect(getButton(page, 'Play set')).toBeVisible();
  await captureScreen(page, 'schedule-home-long-title');
  await openService(page, LONG_TITLE);
  await captureScreen(page, 'schedule-detail-long-title');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'schedule-publish');
  await getButton(page, 'Publish now').click();
  await expect(getVisibleText(page, 'Published to the team')).toBeVisible();
  await getButton(page, 'More').click();
  await getButton(page, 'Cancel service').click();
  await captureScreen(page, 'schedule-cancel');
  await suspendTimeouts(page);
  await getButton(page, 'Cancel service').click();
  await expect(getVisibleText(page, /^Cancelled$/)).toBeVisible();
  await captureScreen(page, 'schedule-detail-cancelled');
});

test('the first sync', async ({ page, demo }) => {
  const releaseRequests = await holdRequests(page, '/teams/*/sync*');
  await signIn(page, demo.maya.email);
  await expect(page.getByLabel('Loading services')).toBeVisible();
  await captureScreen(page, 'schedule-home-loading');
  await goOffline(page);
  releaseRequests();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'schedule-home-error');
});

test('downloading, offline and in conflict', async ({
  openApp,
  leader,
  team,
}) => {
  const songs = await Promise.all(
    ['Amazing Grace', 'It Is Well'].map(title =>
      createSong(leader, team, { title }),
    ),
  );
  const page = await openApp(leader);
  await expect(getButton(page, 'Plan a service')).toBeVisible();
  const firstItem = buildItem(songs[0]);
  const draft = await createService(leader, team, { items: [firstItem] });
  await expect(getVisibleText(page, 'Ready offline')).toBeVisible();
  const releaseRequests = await holdRequests(page, '/teams/*/charts*');
  const service = await saveService(leader, {
    ...draft,
    items: [firstItem, buildItem(songs[1])],
  });
  await expect(getVisibleText(page, '1 of 2 saved')).toBeVisible();
  await captureScreen(page, 'schedule-home-downloading');
  releaseRequests();

  await goOffline(page);
  await openService(page);
  await chooseRowAction(page, 'It Is Well', 'Move up');
  await captureScreen(page, 'schedule-detail-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'schedule-home-offline');

  await saveService(leader, { ...service, notes: 'Sound check at 8:45.' });
  allowErrorStatus(page, 409);
  await goOnline(page);
  await expect(getVisibleText(page, 'Needs your choice')).toBeVisible();
  await captureScreen(page, 'schedule-home-conflict');
  await openService(page);
  await captureScreen(page, 'schedule-detail-conflict');
});

test('a tablet in full screen', async ({ openApp, demo }) => {
  const page = await openApp(demo.ruth);
  await page.setViewportSize({ width: 1180, height: 820 });
  await openService(page);
  await getButton(page, 'Full screen').click();
  await captureScreen(page, 'schedule-full-screen', { sizes: ['tablet'] });
});

test('a member before the set is planned, and after it is deleted', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const page = await openApp(member);
  await expect(getVisibleText(page, 'No services scheduled')).toBeVisible();
  await captureScreen(page, 'schedule-home-empty-member');
  const service = await createService(leader, team);
  await openService(page);
  await captureScreen(page, 'schedule-detail-empty-member');
  await callApi(leader, 'DELETE', `/services/${service.id}`);
  await expect(getVisibleText(page, 'Service not found')).toBeVisible();
  await captureScreen(page, 'schedule-detail-deleted');
});

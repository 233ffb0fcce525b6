import {
  allowErrorStatus,
  callApi,
  captureScreen,
  createSong,
  expect,
  test,
} from '../support';
import { getButton, getVisibleText, openTab } from '../support/controls';
import {
  buildItem,
  createAwayPeriod,
  createService,
  getDateInDays,
  getStartInDays,
  openService,
  pickDateTime,
} from '../support/services';

test('replies', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openService(page);
  await page.getByRole('radio', { name: "Can't make it" }).click();
  await captureScreen(page, 'planning-declined');
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'planning-roster');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'planning-home-declined');
});

test('duplicating', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openService(page);
  await getButton(page, 'More').click();
  await captureScreen(page, 'planning-service-menu');
  await getButton(page, /^Duplicate/).click();
  await getButton(page, 'Increase weeks').click({ clickCount: 3 });
  await captureScreen(page, 'planning-duplicate');
});

test('away dates', async ({ openApp, demo }) => {
  const page = await openApp(demo.ruth);
  await openTab(page, 'Profile');
  await getButton(page, /^Dates I'm away/).click();
  await captureScreen(page, 'planning-away-empty');
  await getButton(page, 'Add away dates').click();
  await pickDateTime(page, 'Last day', getDateInDays(12));
  await captureScreen(page, 'planning-away-editor');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '13 days')).toBeVisible();
  await captureScreen(page, 'planning-away');
});

test('a band member who is away', async ({ openApp, leader, member, team }) => {
  await createAwayPeriod(member, team, getDateInDays(1), getDateInDays(4));
  await createService(leader, team, {
    bandAssignments: [{ userId: member.id, role: 'drums' }],
  });
  const page = await openApp(leader);
  await openService(page);
  await getButton(page, 'Assign band').click();
  await captureScreen(page, 'planning-band');
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'planning-publish-warning');
});

test('publishing with a deleted song', async ({ openApp, leader, team }) => {
  const song = await createSong(leader, team);
  await createService(leader, team, {
    items: [buildItem(song)],
    startsAt: getStartInDays(-3),
  });
  await callApi(leader, 'DELETE', `/songs/${song.id}`);
  const page = await openApp(leader);
  allowErrorStatus(page, 404);
  await openTab(page, 'Past');
  await openService(page);
  await getButton(page, 'Publish').click();
  await expect(page.getByText('A song was deleted')).toBeVisible();
  await captureScreen(page, 'planning-publish-deleted-song');
});

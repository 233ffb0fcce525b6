import { captureScreen, createSong, expect, test } from '../support';
import { dismissSheet } from '../support/chart';
import { getButton, getVisibleText, openTab } from '../support/controls';
import {
  buildItem,
  chooseRowAction,
  createService,
  openService,
  publishService,
} from '../support/services';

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
  await getButton(page, 'Plan a service').click();
  await page.getByLabel('Title').fill('');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'schedule-editor-error');
  await page.getByLabel('Title').fill('Sunday Morning');
  await captureScreen(page, 'schedule-editor');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Pick songs')).toBeVisible();
  await captureScreen(page, 'schedule-detail-empty');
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
  await chooseRowAction(page, 'Amazing Grace', 'Remove from set');
  await captureScreen(page, 'schedule-row-removed');
});

test('the sheets of a row', async ({ openApp, demo }) => {
  const page = await openApp(demo.maya);
  await openService(page);
  await chooseRowAction(page, 'Amazing Grace', 'Assign people');
  await page.getByRole('radio', { name: /^Keys/ }).click();
  await captureScreen(page, 'schedule-assign');
  await getButton(page, 'Done').click();
  await chooseRowAction(page, 'Amazing Grace', '(Add|Edit) note');
  await captureScreen(page, 'schedule-row-note');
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
  await getButton(page, 'Cancel service').click();
  await expect(getVisibleText(page, /^Cancelled$/)).toBeVisible();
  await captureScreen(page, 'schedule-detail-cancelled');
});

import type { Page } from '@playwright/test';
import { createSong, expect, getOutbox, sendRequest, test } from './support';
import { expectChordAbove } from './support/chart';
import {
  dragRowOnto,
  getButton,
  getSharedTexts,
  getVisibleText,
} from './support/controls';
import {
  assignRole,
  buildItem,
  chooseRowAction,
  createService,
  expectSetlistOrder,
  getDateInDays,
  getSetlistRows,
  getStartInDays,
  listServices,
  openService,
  openSetlistRow,
  pickDateTime,
} from './support/services';

const TITLES = ['Come Thou Fount', 'Amazing Grace', 'It Is Well'];

test('acceptance check 5: a member is notified and plays in the service key', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  await createSong(leader, team);
  const leaderPage = await openApp(leader);
  const memberPage = await openApp(member);

  await getButton(leaderPage, '+ Service').click();
  await leaderPage.getByLabel('Title').fill('Sunday Morning');
  await getButton(leaderPage, 'Save').click();
  await getButton(leaderPage, 'Add song').click();
  await leaderPage.getByRole('checkbox', { name: 'Test Song' }).click();
  await getButton(leaderPage, 'Add 1 song').click();
  await getButton(leaderPage, 'Change key of Test Song').click();
  await leaderPage.getByRole('radio', { name: 'E', exact: true }).click();
  await chooseRowAction(leaderPage, 'Test Song', 'Assign people');
  await assignRole(leaderPage, 'Keys', 'Daniel Kim');
  await getButton(leaderPage, 'Done').click();
  await getButton(leaderPage, 'Publish').click();
  await getButton(leaderPage, 'Publish now').click();

  await expect
    .poll(async () =>
      (await getOutbox()).pushes.filter(push => push.userId === member.id),
    )
    .toHaveLength(1);
  await expect
    .poll(() => memberPage.evaluate(() => window.standInEvents))
    .toContainEqual(expect.objectContaining({ type: 'notification' }));
  await openService(memberPage);
  await openSetlistRow(memberPage, 'Test Song');
  await expect(getVisibleText(memberPage, 'Key of E')).toBeVisible();
  await expect(getVisibleText(memberPage, 'You: Keys')).toBeVisible();
  await expectChordAbove(memberPage, 'B/D#', 'world');
});

test('acceptance check 6: a member has no controls and the server refuses their edit', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const song = await createSong(leader, team);
  const service = await createService(leader, team, {
    items: [buildItem(song)],
  });
  const leaderPage = await openApp(leader);
  const memberPage = await openApp(member);
  const controlNames = [
    'Reorder Test Song',
    'Options for Test Song',
    'Change key of Test Song',
    'Add song',
    'Edit service',
    'Publish',
  ];

  await openService(leaderPage);
  await openService(memberPage);
  const response = await sendRequest(member, 'PUT', `/services/${service.id}`, {
    ...service,
    title: 'Renamed',
  });

  await expect(getSetlistRows(memberPage)).toHaveCount(1);
  for (const name of controlNames) {
    await expect(getButton(leaderPage, name)).toBeVisible();
    await expect(getButton(memberPage, name)).toHaveCount(0);
  }
  expect(response.status).toBe(403);
  expect(await listServices(leader, team)).toEqual([service]);
});

test('acceptance check 10: a dragged row moves on another device', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const songs = await Promise.all(
    TITLES.map(title => createSong(leader, team, { title })),
  );
  await createService(leader, team, {
    items: songs.map(song => buildItem(song)),
  });
  const leaderPage = await openApp(leader);
  const memberPage = await openApp(member);
  await openService(leaderPage);
  await openService(memberPage);
  await expectSetlistOrder(memberPage, TITLES);

  await dragRowOnto(leaderPage, 'It Is Well', 'Come Thou Fount');

  const expectedTitles = ['It Is Well', 'Come Thou Fount', 'Amazing Grace'];
  await expectSetlistOrder(leaderPage, expectedTitles);
  await expectSetlistOrder(memberPage, expectedTitles);
});

test("the picked date and time are saved in the team's time zone", async ({
  openApp,
  leader,
  team,
}) => {
  const page = await openApp(leader);

  await getButton(page, 'Plan a service').click();
  await pickDateTime(page, 'Date', getDateInDays(10));
  await pickDateTime(page, 'Start time', '19:30');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '7:30 PM')).toBeVisible();
  await expect
    .poll(async () =>
      (await listServices(leader, team)).map(({ startsAt }) =>
        Date.parse(startsAt),
      ),
    )
    .toEqual([Date.parse(getStartInDays(10, '19:30'))]);
});

test('a member shares the setlist as text', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const song = await createSong(leader, team);
  await createService(leader, team, {
    items: [buildItem(song, { key: 'Bb' })],
  });
  const page = await openApp(member);
  await openService(page);

  await getButton(page, 'Share setlist').click();

  await expect
    .poll(() => getSharedTexts(page))
    .toEqual([expect.stringContaining('1. Test Song (Bb)')]);
});

test.describe('the drag handle', () => {
  let page: Page;

  test.beforeEach(async ({ openApp, leader, team }) => {
    const songs = await Promise.all(
      TITLES.map(title => createSong(leader, team, { title })),
    );
    await createService(leader, team, {
      items: songs.map(song => buildItem(song)),
    });
    page = await openApp(leader);
    await openService(page);
  });

  test('moves a second row after the first', async () => {
    await dragRowOnto(page, 'It Is Well', 'Come Thou Fount');
    await expectSetlistOrder(page, [
      'It Is Well',
      'Come Thou Fount',
      'Amazing Grace',
    ]);

    await dragRowOnto(page, 'Amazing Grace', 'Come Thou Fount');

    await expectSetlistOrder(page, [
      'It Is Well',
      'Amazing Grace',
      'Come Thou Fount',
    ]);
  });

  for (const delay of [0, 200]) {
    test(`leaves the rows usable after a press of ${delay} ms`, async () => {
      await getButton(page, 'Reorder It Is Well').click({ delay });

      await getButton(page, 'Options for Amazing Grace').click();

      await expect(getButton(page, 'Remove from set')).toBeVisible();
    });
  }

  test('leaves the rows usable after a swipe above it and a press', async () => {
    await page.mouse.move(30, 75);
    await page.mouse.down();
    await page.mouse.move(30, 140, { steps: 10 });
    await page.mouse.up();
    await getButton(page, 'Reorder Come Thou Fount').click({ delay: 200 });

    await getButton(page, 'Options for Amazing Grace').click();

    await expectSetlistOrder(page, TITLES);
  });
});

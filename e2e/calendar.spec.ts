import { createSong, expect, test, type Page } from './support';
import { getButton, getSharedTexts, openTab } from './support/controls';
import { buildItem, createService, publishService } from './support/services';

async function openNotificationSettings(page: Page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Notifications and calendar').click();
}

async function createFeedUrl(page: Page) {
  await openNotificationSettings(page);
  await getButton(page, 'Make my link').click();
  await getButton(page, 'Share link').click();
  const [url] = await getSharedTexts(page);
  return url;
}

function getReminderTitles(page: Page) {
  return page.evaluate(() =>
    window.scheduledReminders?.map(({ title }) => title),
  );
}

test.beforeEach(async ({ leader, member, team }) => {
  const item = buildItem(await createSong(leader, team), {
    key: 'E',
    assignments: [{ userId: member.id, role: 'keys' }],
  });
  const service = await createService(leader, team, { items: [item] });
  await publishService(leader, service);
});

test("the calendar link serves the member's service", async ({
  openApp,
  member,
}) => {
  const url = await createFeedUrl(await openApp(member));

  const feed = await (await fetch(url)).text();

  expect(feed).toMatch(/SUMMARY:.*Sunday Morning/);
  expect(feed).toContain('Keys');
});

test('a calendar link that is turned off stops working', async ({
  openApp,
  member,
}) => {
  const page = await openApp(member);
  const url = await createFeedUrl(page);

  await getButton(page, 'Turn off').click();
  await getButton(page, 'Turn off link').click();
  await getButton(page, 'Make my link').waitFor();

  expect((await fetch(url)).status).toBe(404);
});

test('a reminder is scheduled until reminders are turned off', async ({
  openApp,
  member,
}) => {
  const page = await openApp(member);
  await expect
    .poll(() => getReminderTitles(page))
    .toEqual(['Tomorrow: Sunday Morning']);

  await openNotificationSettings(page);
  await page.getByRole('switch', { name: 'Remind me' }).click();

  await expect.poll(() => getReminderTitles(page)).toEqual([]);
});

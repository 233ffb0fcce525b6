import {
  callApi,
  createSong,
  createUser,
  expect,
  getOutbox,
  goOffline,
  goOnline,
  test,
  type Team,
} from './support';
import { getButton, getVisibleText, openTab } from './support/controls';
import {
  assignRole,
  chooseRowAction,
  createAwayPeriod,
  createService,
  getDateInDays,
  getSetlistRows,
  getStartInDays,
  listServices,
  openService,
  pickDateTime,
  publishService,
} from './support/services';

test('the band fills songs that are added later, and a row can differ', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  await createSong(leader, team, { title: 'Dawn' });
  await createSong(leader, team, { title: 'Noon' });
  await createService(leader, team);
  const leaderPage = await openApp(leader);
  const memberPage = await openApp(member);
  await openService(leaderPage);

  await getButton(leaderPage, 'Assign band').click();
  await assignRole(leaderPage, 'Drums', 'Daniel Kim');
  await getButton(leaderPage, 'Done').click();
  await expect(getVisibleText(memberPage, 'You: Drums')).toBeVisible();
  await getButton(leaderPage, 'Pick songs').click();
  await leaderPage.getByRole('checkbox', { name: 'Dawn' }).click();
  await leaderPage.getByRole('checkbox', { name: 'Noon' }).click();
  await getButton(leaderPage, 'Add 2 songs').click();
  await chooseRowAction(leaderPage, 'Noon', 'Assign people');
  await assignRole(leaderPage, 'Drums', 'Daniel Kim');
  await getButton(leaderPage, 'Done').click();

  await openService(memberPage);
  await expect(getSetlistRows(memberPage, 'Dawn')).toContainText('You: Drums');
  await expect(getSetlistRows(memberPage, 'Noon')).toContainText(
    'No one assigned',
  );
});

test('weekly duplicates keep the local time across daylight saving', async ({
  openApp,
  leader,
  team,
}) => {
  // Chicago moves from UTC-6 to UTC-5 on Sunday, March 12, 2090.
  await createService(leader, team, { startsAt: '2090-02-26T16:00:00Z' });
  const page = await openApp(leader);
  await openService(page);

  await getButton(page, 'More').click();
  await getButton(page, /^Duplicate/).click();
  await getButton(page, 'Increase weeks').click();
  await getButton(page, 'Create 2 drafts').click();

  await expect(getVisibleText(page, /^10:00 AM/)).toHaveCount(2);
  await expect
    .poll(async () =>
      (await listServices(leader, team)).map(({ startsAt }) => startsAt).sort(),
    )
    .toEqual([
      '2090-02-26T16:00:00Z',
      '2090-03-05T16:00:00Z',
      '2090-03-12T15:00:00Z',
    ]);
});

test('a decline made offline reaches and notifies the leader', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const bandAssignments = [{ userId: member.id, role: 'drums' as const }];
  await publishService(
    leader,
    await createService(leader, team, { bandAssignments }),
  );
  const leaderPage = await openApp(leader);
  const memberPage = await openApp(member);
  await openService(leaderPage);
  await openService(memberPage);
  await expect(getVisibleText(leaderPage, 'No reply yet')).toBeVisible();

  await goOffline(memberPage);
  await memberPage.getByRole('radio', { name: "Can't make it" }).click();
  await expect(getVisibleText(memberPage, 'Waiting to send')).toBeVisible();
  await goOnline(memberPage);

  await expect(getVisibleText(leaderPage, /^Can't make it$/)).toBeVisible();
  await expect
    .poll(async () =>
      (await getOutbox()).pushes.filter(({ userId }) => userId === leader.id),
    )
    .toMatchObject([{ title: expect.stringContaining('Daniel Kim') }]);
});

test("a member's away dates and last service show in the Assign sheet", async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const bandAssignments = [{ userId: member.id, role: 'drums' as const }];
  await publishService(
    leader,
    await createService(leader, team, {
      startsAt: getStartInDays(-7),
      bandAssignments,
    }),
  );
  await createService(leader, team);
  const leaderPage = await openApp(leader);
  const memberPage = await openApp(member);

  await openTab(memberPage, 'Profile');
  await getButton(memberPage, /^Dates I'm away/).click();
  await getButton(memberPage, 'Add away dates').click();
  await pickDateTime(memberPage, 'First day', getDateInDays(2));
  await pickDateTime(memberPage, 'Last day', getDateInDays(5));
  await getButton(memberPage, 'Save').click();
  await openService(leaderPage);
  await getButton(leaderPage, 'Assign band').click();

  const candidate = leaderPage.getByRole('checkbox', { name: 'Daniel Kim' });
  await expect(candidate).toContainText('Away');
  await expect(candidate).toContainText('Last served');
});

test('Publish warns about an assigned member who is away', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  await createAwayPeriod(member, team, getDateInDays(3), getDateInDays(3));
  await createService(leader, team, {
    bandAssignments: [{ userId: member.id, role: 'drums' }],
  });
  const page = await openApp(leader);
  await openService(page);

  await getButton(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Assigned but away.*Daniel Kim/,
  );
  await getButton(page, 'Publish anyway').click();

  await expect(getVisibleText(page, 'Published to the team')).toBeVisible();
});

test('a device in Chicago plans and shows Sunday 09:00 in Auckland', async ({
  openApp,
}) => {
  const leader = await createUser();
  const team = await callApi<Team>(leader, 'POST', '/teams', {
    name: 'Auckland Band',
    timeZone: 'Pacific/Auckland',
  });
  const page = await openApp(leader);

  await getButton(page, 'Plan a service').click();
  await pickDateTime(page, 'Date', '2090-01-15');
  await pickDateTime(page, 'Start time', '09:00');
  await getButton(page, 'Save').click();

  await expect(
    getVisibleText(page, 'Sun, Jan 15, 2090 · 9:00 AM'),
  ).toBeVisible();
  await expect
    .poll(() => listServices(leader, team))
    .toMatchObject([{ startsAt: '2090-01-14T20:00:00Z' }]);
});

import {
  allowErrorStatus,
  createSong,
  expect,
  goOffline,
  goOnline,
  holdRequests,
  test,
} from './support';
import { getButton, getVisibleText } from './support/controls';
import { createChartPdf } from './support/pdfFiles';
import { uploadPdf } from './support/pdfUpload';
import {
  buildItem,
  chooseRowAction,
  createService,
  expectSetlistOrder,
  listServices,
  openService,
  openSetlistRow,
  saveService,
} from './support/services';

test('Home shows Ready offline only once the charts are stored', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const song = await createSong(leader, team);
  const page = await openApp(member);
  await expect(getVisibleText(page, 'No services scheduled')).toBeVisible();
  const releaseRequests = await holdRequests(page, '/teams/*/charts*');

  await createService(leader, team, { items: [buildItem(song)] });
  await expect(getVisibleText(page, '0 of 1 saved')).toBeVisible();
  releaseRequests();

  await expect(getVisibleText(page, 'Ready offline')).toBeVisible();
});

test('a service planned offline survives a restart and reaches the team', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  await createSong(leader, team);
  const page = await openApp(leader);
  await expect(getButton(page, 'Plan a service')).toBeVisible();
  await goOffline(page);

  await getButton(page, '+ Service').click();
  await page.getByLabel('Title').fill('Sunday Morning');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add song').click();
  await page.getByRole('checkbox', { name: 'Test Song' }).click();
  await getButton(page, 'Add 1 song').click();
  await expectSetlistOrder(page, ['Test Song']);
  await page.reload();
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await goOnline(page);

  await expect(getVisibleText(page, 'Waiting to send')).toBeHidden();
  const memberPage = await openApp(member);
  await openService(memberPage);
  await expectSetlistOrder(memberPage, ['Test Song']);
});

test("an offline reorder waits for a choice after another leader's edit", async ({
  openApp,
  leader,
  team,
}) => {
  const songs = await Promise.all(
    ['Dawn', 'Noon'].map(title => createSong(leader, team, { title })),
  );
  const service = await createService(leader, team, {
    items: songs.map(song => buildItem(song)),
  });
  const page = await openApp(leader);
  await openService(page);
  await goOffline(page);
  await chooseRowAction(page, 'Noon', 'Move up');
  await saveService(leader, { ...service, notes: 'Sound check at 8:45.' });
  allowErrorStatus(page, 409);
  await goOnline(page);

  await getButton(page, /Tap to choose/).click();
  await getButton(page, 'Keep mine').click();

  await expectSetlistOrder(page, ['Noon', 'Dawn']);
  await expect
    .poll(async () => (await listServices(leader, team))[0].items[0].songId)
    .toBe(songs[1].id);
});

test('a PDF chart in the next service plays offline and names both keys', async ({
  openApp,
  page: blankPage,
  leader,
  member,
  team,
}) => {
  const song = await createSong(leader, team, { originalKey: 'D' });
  await uploadPdf(leader, song, await createChartPdf(blankPage));
  await createService(leader, team, { items: [buildItem(song, { key: 'E' })] });
  const page = await openApp(member);
  await expect(getVisibleText(page, 'Ready offline')).toBeVisible();
  await goOffline(page);

  await openService(page);
  await expect(getVisibleText(page, 'PDF chart is in D')).toBeVisible();
  await openSetlistRow(page, 'Test Song');

  await expect(
    page.frameLocator('iframe[title="PDF chart"]').locator('canvas').first(),
  ).toBeVisible();
  await expect(
    getVisibleText(page, 'Chart is in D · Service key is E'),
  ).toBeVisible();
});

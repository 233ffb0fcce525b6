import {
  allowErrorStatus,
  blockApi,
  callApi,
  createSong,
  createTeam,
  createUser,
  expect,
  goOffline,
  goOnline,
  holdRequests,
  signIn,
  test,
  type Page,
  type Team,
  type TestUser,
} from './support';
import { getChart, openLibraryChart } from './support/chart';
import { getButton, getVisibleText, openTab } from './support/controls';
import {
  enterCaptivePortal,
  getOfflineBanner,
  readStoredText,
  saveNewSong,
} from './support/offline';
import {
  buildItem,
  createService,
  openService,
  openSetlistRow,
  publishService,
} from './support/services';

async function publishTestService(leader: TestUser, team: Team) {
  const song = await createSong(leader, team);
  await createSong(leader, team, { title: 'Unopened Song' });
  const items = [buildItem(song, { key: 'E' })];
  await publishService(leader, await createService(leader, team, { items }));
}

async function openServiceChart(page: Page) {
  await openService(page);
  await openSetlistRow(page, 'Test Song');
  await expect(getChart(page).getByText('B/D#')).toBeVisible();
}

async function returnHome(page: Page) {
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
}

async function restartWith(page: Page, fault: (page: Page) => Promise<void>) {
  await fault(page);
  await page.reload();
}

async function saveSongOffline(page: Page) {
  await page.getByText('No services scheduled').waitFor();
  await goOffline(page);
  await saveNewSong(page, 'Doxology');
}

const DISCONNECTIONS: Record<string, (page: Page) => Promise<void>> = {
  'in airplane mode': page => returnHome(page).then(() => goOffline(page)),
  'after a restart with the API unreachable': page =>
    restartWith(page, blockApi),
  'behind a captive portal that answers 200': page =>
    restartWith(page, () => enterCaptivePortal(page, 200)),
  'behind a captive portal that answers 401': page =>
    restartWith(page, () => enterCaptivePortal(page, 401)),
  'behind a captive portal that answers 403': page =>
    restartWith(page, () => enterCaptivePortal(page, 403)),
};

for (const [condition, disconnect] of Object.entries(DISCONNECTIONS)) {
  test(`acceptance check 7: only a loaded chart opens ${condition}`, async ({
    openApp,
    leader,
    member,
    team,
  }) => {
    await publishTestService(leader, team);
    const page = await openApp(member);
    await openServiceChart(page);

    await disconnect(page);

    await openServiceChart(page);
    await expect(getOfflineBanner(page)).toBeVisible();
    await returnHome(page);
    await openLibraryChart(page, 'Unopened Song');
    await expect(getVisibleText(page, 'Not available offline')).toBeVisible();
  });
}

test('the banner appears when the server does not answer in time', async ({
  openApp,
  member,
}) => {
  const page = await openApp(member);
  await page.getByText('No services scheduled').waitFor();

  await holdRequests(page, '/**');
  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible({ timeout: 30_000 });
});

test('the banner clears by itself when the server is reachable again', async ({
  openApp,
  member,
}) => {
  const page = await openApp(member);
  await restartWith(page, blockApi);
  await getOfflineBanner(page).waitFor();

  await goOnline(page);

  await expect(getOfflineBanner(page)).toBeHidden();
});

test('with the whole library kept offline, an unopened chart opens', async ({
  openApp,
  leader,
  team,
}) => {
  await createSong(leader, team);
  const page = await openApp(leader);
  await openTab(page, 'Profile');
  await page.getByText('0 of 1 chart on this device').waitFor();

  await page.getByRole('switch', { name: 'Keep whole library' }).click();
  await page.getByText('Every chart is on this device').waitFor();
  await restartWith(page, goOffline);
  await openLibraryChart(page, 'Test Song');

  await expect(getChart(page).getByText('Hello world')).toBeVisible();
});

test('an unsent song is listed after a restart, and sent on reconnect', async ({
  openApp,
  leader,
}) => {
  const page = await openApp(leader);
  await saveSongOffline(page);
  await page.reload();
  await openTab(page, 'Profile');
  await getButton(page, /^Unsent changes/).click();
  await expect(getVisibleText(page, 'Doxology')).toBeVisible();

  await goOnline(page);

  await expect(page.getByText('Everything is sent')).toBeVisible();
});

test('signing out with an unsent song asks first', async ({
  openApp,
  leader,
}) => {
  const page = await openApp(leader);
  await saveSongOffline(page);

  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();

  await expect(page.getByText('lose 1 unsent change?')).toBeVisible();
});

test('a removed member is told why, and keeps nothing of the team', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  await publishTestService(leader, team);
  const page = await openApp(member);
  allowErrorStatus(page, 403);
  await openServiceChart(page);
  expect(await readStoredText(page)).toContain('Test Song');

  await callApi(leader, 'DELETE', `/teams/${team.id}/members/${member.id}`);

  await expect(page.getByText("You're no longer on Sunday Band")).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain('Test Song');
});

test('a second user on the device finds nothing of the first', async ({
  openApp,
  leader,
  team,
}) => {
  const secondUser = await createUser('Anna Lind');
  await createTeam(secondUser, 'Youth Band');
  await publishTestService(leader, team);
  const page = await openApp(leader);
  await page.getByText('Ready offline').waitFor();

  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await signIn(page, secondUser.email);

  await expect(page.getByText('No services scheduled')).toBeVisible();
  expect(await readStoredText(page)).not.toMatch(/Test Song|Sunday|Maya/);
});

import {
  callApi,
  createMember,
  createSong,
  expect,
  goOffline,
  goOnline,
  test as base,
  type Page,
  type Song,
} from './support';
import {
  buildVerses,
  chooseCapo,
  chooseKey,
  expectAtChartTop,
  jumpToSection,
  playSet,
  startFollowing,
  startLeading,
} from './support/chart';
import { buildItem, createService, listServices } from './support/services';

/** `leaderPage` leads a set of "Dawn" and "Dusk", both in G, and `followerPage` follows. */
const test = base.extend<{ leaderPage: Page; followerPage: Page }>({
  leaderPage: async ({ openApp, leader, team }, provide) => {
    const songs = [
      await createSong(leader, team, {
        title: 'Dawn',
        chartText: buildVerses(6),
      }),
      await createSong(leader, team, {
        title: 'Dusk',
        chartText: buildVerses(6),
      }),
    ];
    await createService(leader, team, {
      items: songs.map(song => buildItem(song)),
    });
    const page = await openApp(leader);
    await playSet(page);
    await startLeading(page);
    await provide(page);
  },
  followerPage: async ({ openApp, member, leaderPage }, provide) => {
    await expect(leaderPage.getByText("You're leading")).toBeVisible();
    const page = await openApp(member);
    await playSet(page);
    await startFollowing(page);
    await provide(page);
  },
});

test('a follower and a late joiner reach the song, section and live key of the leader', async ({
  openApp,
  leader,
  team,
  leaderPage,
  followerPage,
}) => {
  await leaderPage.getByRole('button', { name: /^Next:/ }).click();
  await expect(
    followerPage.getByRole('heading', { name: 'Dusk' }),
  ).toBeVisible();
  await chooseCapo(followerPage, 2);

  await chooseKey(leaderPage, 'A');
  await jumpToSection(leaderPage, 'Verse 3');
  const latePage = await openApp(await createMember(team, 'Anna Lind'));
  await playSet(latePage);
  await startFollowing(latePage);

  await expect(followerPage.getByText('Capo 2 · Sounds in A')).toBeVisible();
  await expectAtChartTop(followerPage, 'Verse 3 line 1');
  await expect(latePage.getByRole('heading', { name: 'Dusk' })).toBeVisible();
  await expect(latePage.getByText('Key of A')).toBeVisible();
  await expectAtChartTop(latePage, 'Verse 3 line 1');
  const [service] = await listServices(leader, team);
  expect(service.items.map(item => item.key)).toEqual(['G', 'G']);
});

test('a follower who loses the connection can play on, and rejoins', async ({
  leaderPage,
  followerPage,
}) => {
  await goOffline(followerPage);
  await expect(followerPage.getByText('Reconnecting')).toBeVisible();
  await jumpToSection(followerPage, 'Verse 2');
  await expectAtChartTop(followerPage, 'Verse 2 line 1');
  await jumpToSection(leaderPage, 'Verse 4');

  await goOnline(followerPage);

  await expect(followerPage.getByText('Following Maya')).toBeVisible();
  await expectAtChartTop(followerPage, 'Verse 4 line 1');
});

test('a follower with an older chart reaches the same section', async ({
  leader,
  team,
  leaderPage,
  followerPage,
}) => {
  const [{ items }] = await listServices(leader, team);
  const route = `/songs/${items[0].songId}`;
  const song = await callApi<Song>(leader, 'GET', route);
  await callApi(leader, 'PUT', route, {
    ...song,
    chartText: `{Intro}\n[G]\n${song.chartText}`,
  });
  await leaderPage.getByRole('button', { name: 'Chart updated' }).click();

  await jumpToSection(leaderPage, 'Verse 3');

  await expectAtChartTop(followerPage, 'Verse 3 line 1');
});

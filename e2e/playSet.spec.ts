import { createSong, expect, test } from './support';
import { getChart, playSet, swipeChart } from './support/chart';
import { buildItem, createService } from './support/services';

test('one song twice in a set keeps the key of each row while swiping', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const song = await createSong(leader, team);
  await createService(leader, team, {
    items: ['G', 'A'].map(key => buildItem(song, { key })),
  });
  const page = await openApp(member);
  await playSet(page);

  await swipeChart(page, 'left');
  await expect(
    getChart(page).getByText('A E/G#', { exact: true }),
  ).toBeVisible();

  await swipeChart(page, 'right');
  await expect(
    getChart(page).getByText('G D/F#', { exact: true }),
  ).toBeVisible();
});

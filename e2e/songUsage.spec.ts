import { createSong, expect, test } from './support';
import { getVisibleText, openTab } from './support/controls';
import { chooseLibraryOption, saveFileWith } from './support/library';
import {
  buildItem,
  createService,
  getStartInDays,
  publishService,
} from './support/services';

test('a leader sees how often a song was sung and exports the count', async ({
  openApp,
  leader,
  team,
}) => {
  const song = await createSong(leader, team, {
    title: '=Dawn',
    author: 'Ruth Torres',
    ccliNumber: '22025',
  });
  for (const dayCount of [-35, -14]) {
    const fields = {
      startsAt: getStartInDays(dayCount),
      items: [buildItem(song)],
    };
    await publishService(leader, await createService(leader, team, fields));
  }
  const page = await openApp(leader);

  await openTab(page, 'Library');
  await expect(
    getVisibleText(page, 'Sung 2 times, last 2 weeks ago'),
  ).toBeVisible();
  await chooseLibraryOption(page, 'Export song usage');

  expect(await saveFileWith(page, 'Export CSV')).toContain(
    "'=Dawn,Ruth Torres,22025,2",
  );
});

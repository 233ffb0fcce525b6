import { createSong, expect, saveSongVersions, test } from './support';
import { openSongDetail } from './support/chart';
import { getButton } from './support/controls';

const REVISION_PAGE_SIZE = 50;

test('"Show older versions" loads the next page of the history', async ({
  openApp,
  leader,
  team,
}) => {
  const song = await createSong(leader, team);
  await saveSongVersions(leader, song, REVISION_PAGE_SIZE + 1);
  const page = await openApp(leader);
  await openSongDetail(page, song.title);
  await getButton(page, 'History').click();

  await getButton(page, 'Show older versions').click();

  await expect(getButton(page, /Version 1\b/)).toBeVisible();
  await expect(getButton(page, 'Show older versions')).toBeHidden();
});

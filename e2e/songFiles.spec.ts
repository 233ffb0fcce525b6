import { sortByText } from '../model/text';
import type { SongSummary } from '../model/types';
import {
  callApi,
  createSong,
  createTeam,
  createUser,
  expect,
  failRequests,
  test,
  type Team,
  type TestUser,
} from './support';
import { getButton, getVisibleText, openTab } from './support/controls';
import {
  chooseLibraryOption,
  getTextbox,
  openNewSong,
  openPdfSongEditor,
  pickSongFiles,
  saveFileWith,
} from './support/library';

async function listSongs(user: TestUser, team: Team) {
  const { songs } = await callApi<{ songs: SongSummary[] }>(
    user,
    'GET',
    `/teams/${team.id}/sync`,
  );
  return sortByText(songs, song => song.title);
}

test('500 files are reviewed and imported in one go', async ({
  openApp,
  leader,
}) => {
  test.slow();
  const page = await openApp(leader);
  const files = Array.from({ length: 500 }, (_, index) => [
    `song-${index}.cho`,
    `{title: Song ${index}}\n{key: G}\n[G]Line of [C]song ${index}`,
  ]);

  await pickSongFiles(page, { ...Object.fromEntries(files), 'empty.txt': '' });

  await expect(page.getByText('Found 500 new songs.')).toBeVisible({
    timeout: 60_000,
  });
  await expect(page.getByText(/no lyrics or chords/)).toBeVisible();
  await getButton(page, 'Import 500 songs').click();
  await getTextbox(page, 'Search songs').fill('song 499');
  await expect(getButton(page, /^Song 499/)).toBeVisible();
});

test('an exported library imports into another team as the same songs', async ({
  openApp,
  leader,
  team,
}) => {
  const firstSong = {
    title: 'Dawn',
    author: 'Ruth Torres',
    originalKey: 'Bb',
    bpm: 72,
    tags: ['Hymn'],
    copyright: 'Public domain',
    ccliNumber: '22025',
  };
  await createSong(leader, team, { ...firstSong, chartText: '[Bb]Morning' });
  await createSong(leader, team, { title: 'Dusk' });
  const page = await openApp(leader);
  await chooseLibraryOption(page, 'Export library');
  const exportedText = await saveFileWith(page, 'Export');
  const otherLeader = await createUser();
  const otherTeam = await createTeam(otherLeader);
  const otherPage = await openApp(otherLeader);

  await pickSongFiles(otherPage, { 'songs.cho': exportedText });
  await getButton(otherPage, 'Import 2 songs').click();

  await expect
    .poll(() => listSongs(otherLeader, otherTeam))
    .toMatchObject([firstSong, { title: 'Dusk' }]);
});

test('a pasted chart is converted to brackets', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await openNewSong(page);
  await openTab(page, 'Chart');
  await getTextbox(page, 'Chart text').focus();

  await page.keyboard.insertText('Verse 1\nG       C\nAmazing grace');
  await getButton(page, 'Convert').click();

  await expect(getTextbox(page, 'Chart text')).toHaveValue(
    '{Verse 1}\n[G]Amazing [C]grace',
  );
});

test('a failed PDF upload stays pending across a restart until Retry succeeds', async ({
  openApp,
  leader,
}) => {
  const page = await openApp(leader);
  const restoreUploads = await failRequests(page, '/songs/*/pdf*');
  await openPdfSongEditor(page);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Upload failed')).toBeVisible();

  await page.reload();
  await openTab(page, 'Library');
  await expect(getVisibleText(page, 'Upload failed')).toBeVisible();
  await restoreUploads();
  await getButton(page, /^Retry upload/).click();

  await expect(
    page.getByRole('img', { name: 'Saved for offline' }),
  ).toBeVisible();
});

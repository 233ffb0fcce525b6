import { callApi, createSong, expect, test, type Song } from './support';
import {
  chooseCapo,
  chooseKey,
  expectChordAbove,
  getChart,
  openLibraryChart,
} from './support/chart';

test('acceptance check 3: one tap changes the key and leaves the original key stored', async ({
  openApp,
  leader,
  team,
}) => {
  const song = await createSong(leader, team);
  const page = await openApp(leader);
  await openLibraryChart(page, 'Test Song');

  await chooseKey(page, 'A');

  await expect(
    getChart(page).getByText('A E/G#', { exact: true }),
  ).toBeVisible();
  await expectChordAbove(page, 'E/G#', 'world');
  const storedSong = await callApi<Song>(leader, 'GET', `/songs/${song.id}`);
  expect(storedSong).toMatchObject({ originalKey: 'G', version: song.version });
});

test('acceptance check 4: capo 3 in Bb shows G shapes', async ({
  openApp,
  leader,
  team,
}) => {
  await createSong(leader, team);
  const page = await openApp(leader);
  await openLibraryChart(page, 'Test Song');
  await chooseKey(page, 'Bb');
  await expect(
    getChart(page).getByText('Bb F/A', { exact: true }),
  ).toBeVisible();

  await chooseCapo(page, 3);

  await expect(
    getChart(page).getByText('G D/F#', { exact: true }),
  ).toBeVisible();
  await expect(page.getByText('Capo 3 · Sounds in Bb')).toBeVisible();
});

test('the key and capo are restored after a restart', async ({
  openApp,
  leader,
  team,
}) => {
  await createSong(leader, team);
  const page = await openApp(leader);
  await openLibraryChart(page, 'Test Song');
  await chooseKey(page, 'B');
  await chooseCapo(page, 4);
  await expect(page.getByText('Capo 4 · Sounds in B')).toBeVisible();

  await page.reload();
  await openLibraryChart(page, 'Test Song');

  await expect(page.getByText('Capo 4 · Sounds in B')).toBeVisible();
});

test('a 20,000-character chart scrolls to its last line', async ({
  openApp,
  leader,
  team,
}) => {
  const lines = Array.from(
    { length: 600 },
    (_, index) => `[G]Sing the [C]line numbered ${index}`,
  );
  await createSong(leader, team, { chartText: lines.join('\n') });
  const page = await openApp(leader);
  await openLibraryChart(page, 'Test Song');

  await getChart(page).evaluate(
    chart => (chart.scrollTop = chart.scrollHeight),
  );

  await expect(getChart(page).getByText('numbered 599')).toBeInViewport();
});

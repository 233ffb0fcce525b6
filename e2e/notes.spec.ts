import { createSong, expect, test } from './support';
import { addNote, getChart, openLibraryChart } from './support/chart';

test('acceptance check 9: a personal note is seen only by its author', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  await createSong(leader, team, { chartText: '{Verse 1}\n[G]Hello world' });
  const authorPage = await openApp(member);
  await openLibraryChart(authorPage, 'Test Song');

  await addNote(authorPage, 'Verse 1', 'Pads only');

  await expect(
    authorPage.getByRole('button', {
      name: 'Your note: Pads only',
      exact: true,
    }),
  ).toBeVisible();
  const authorSecondPage = await openApp(member);
  await openLibraryChart(authorSecondPage, 'Test Song');
  await expect(authorSecondPage.getByText('Pads only')).toBeVisible();
  const otherPage = await openApp(leader);
  await openLibraryChart(otherPage, 'Test Song');
  await expect(getChart(otherPage).getByText('Hello world')).toBeVisible();
  await expect(otherPage.getByText('Pads only')).toBeHidden();
});

test('a long note moves the lyrics down and covers none', async ({
  openApp,
  leader,
  team,
}) => {
  await createSong(leader, team, { chartText: '{Verse 1}\nHello world' });
  const page = await openApp(leader);
  await openLibraryChart(page, 'Test Song');

  await addNote(page, 'Verse 1', 'Hold the last chord. '.repeat(20));

  await expect(async () => {
    const note = await page
      .getByRole('button', { name: /^Your note/ })
      .boundingBox();
    const lyrics = await getChart(page).getByText('Hello world').boundingBox();
    expect(lyrics!.y).toBeGreaterThanOrEqual(note!.y + note!.height);
  }).toPass();
});

test('closing the editor asks before it drops typed text', async ({
  openApp,
  leader,
  team,
}) => {
  await createSong(leader, team, { chartText: '{Verse 1}\nHello world' });
  const page = await openApp(leader);
  await openLibraryChart(page, 'Test Song');
  await page.getByRole('button', { name: 'Add a note to Verse 1' }).click();
  const input = page.getByRole('textbox', { name: 'Your note' });
  await input.fill('Pads only');

  await page
    .getByRole('button', { name: 'Dismiss' })
    .click({ position: { x: 10, y: 10 } });
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(input).toHaveValue('Pads only');
});

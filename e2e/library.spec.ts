import { createSong, expect, test } from './support';
import { expectChordAbove, openSongDetail } from './support/chart';
import { getButton, getVisibleText, openTab } from './support/controls';
import { getTextbox, openNewSong } from './support/library';

test('acceptance check 2: a typed song shows its chords above its words', async ({
  openApp,
  leader,
}) => {
  const page = await openApp(leader);
  await openNewSong(page);

  await getTextbox(page, 'Title').fill('Test Song');
  await page.getByLabel('Original key').selectOption('G');
  await openTab(page, 'Chart');
  await getTextbox(page, 'Chart text').fill('[G]Hello [D/F#]world');
  await getButton(page, 'Save').click();
  await getButton(page, 'Open chart').click();

  await expectChordAbove(page, 'G', 'Hello');
  await expectChordAbove(page, 'D/F#', 'world');
});

test('a draft survives a restart', async ({ openApp, leader }) => {
  const page = await openApp(leader);
  await openNewSong(page);
  await getTextbox(page, 'Title').fill('Unfinished');
  await openTab(page, 'Chart');
  await getTextbox(page, 'Chart text').fill('[G]Half a line');
  await expect(getVisibleText(page, 'Looks like the key of G')).toBeVisible();

  await page.reload();
  await openNewSong(page);

  await expect(getTextbox(page, 'Title')).toHaveValue('Unfinished');
  await openTab(page, 'Chart');
  await expect(getTextbox(page, 'Chart text')).toHaveValue('[G]Half a line');
});

test('typing continues after a chord inserted at the cursor', async ({
  openApp,
  leader,
}) => {
  const page = await openApp(leader);
  await openNewSong(page);
  await openTab(page, 'Chart');
  const chartInput = getTextbox(page, 'Chart text');
  await chartInput.pressSequentially('grace');
  await chartInput.press('Home');

  await getButton(page, 'Insert Em').click();
  await page.keyboard.type('Amazing ');

  await expect(chartInput).toHaveValue('[Em]Amazing grace');
});

test('a song that a leader deletes leaves the library of a member', async ({
  openApp,
  leader,
  member,
  team,
}) => {
  await createSong(leader, team);
  const memberPage = await openApp(member);
  await openTab(memberPage, 'Library');
  await expect(getVisibleText(memberPage, 'Test Song')).toBeVisible();
  const page = await openApp(leader);
  await openSongDetail(page, 'Test Song');

  await getButton(page, 'More').click();
  await getButton(page, 'Delete song').click();
  const deletion = page.waitForResponse(
    response => response.request().method() === 'DELETE',
  );
  await page
    .getByRole('dialog', { name: 'Delete this song?' })
    .getByRole('button', { name: 'Delete song' })
    .click();
  await deletion;
  await memberPage.reload();
  await openTab(memberPage, 'Library');

  await expect(getVisibleText(memberPage, /library is empty/)).toBeVisible();
});

import { createSong, expect, test } from './support';
import { getChart } from './support/chart';
import { dragRowOnto, getButton } from './support/controls';
import {
  buildItem,
  chooseRowAction,
  createService,
  listServices,
  openService,
  openSetlistRow,
} from './support/services';

test("a member's chart follows the section order that a leader sets", async ({
  openApp,
  leader,
  member,
  team,
}) => {
  const song = await createSong(leader, team, {
    chartText: '{Verse 1}\n[G]one\n{Chorus}\n[C]two\n{Verse 2}\n[G]three',
  });
  await createService(leader, team, { items: [buildItem(song)] });
  const page = await openApp(leader);
  await openService(page);

  await chooseRowAction(page, song.title, 'Section order');
  await getButton(page, 'Add Chorus').click();
  await getButton(page, 'Add Chorus').click();
  await expect(page.getByText('V1 Ch V2 Ch ×2')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => listServices(member, team))
    .toMatchObject([{ version: 2 }]);

  const memberPage = await openApp(member);
  await openService(memberPage);
  await openSetlistRow(memberPage, song.title);
  await expect(getChart(memberPage).getByRole('heading')).toHaveText([
    /Verse 1/,
    /Chorus/,
    /Verse 2/,
    /Chorus.*×2/,
  ]);
});

test('dragging a section by its handle reorders it', async ({
  openApp,
  leader,
  team,
}) => {
  const song = await createSong(leader, team, {
    chartText: '{Verse 1}\n[G]one\n{Verse 2}\n[G]two\n{Chorus}\n[C]three',
  });
  await createService(leader, team, { items: [buildItem(song)] });
  const page = await openApp(leader);
  await openService(page);
  await chooseRowAction(page, song.title, 'Section order');

  await dragRowOnto(page, 'Chorus', 'Verse 1');

  await expect(page.getByText('Ch V1 V2')).toBeVisible();
});

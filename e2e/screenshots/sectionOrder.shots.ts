import { captureScreen, createSong, expect, test } from '../support';
import { getButton } from '../support/controls';
import {
  buildItem,
  chooseRowAction,
  createService,
  openService,
  saveService,
} from '../support/services';

test('section order', async ({ openApp, leader, team }) => {
  const song = await createSong(leader, team, {
    title: 'Blessed Assurance',
    chartText: ['Verse 1', 'Chorus', 'Verse 2', 'Verse 3']
      .map(label => `{${label}}\n[D]Words of ${label}`)
      .join('\n'),
  });
  const sectionOrder = ['Verse 1', 'Chorus', 'Verse 2', 'Chorus', 'Chorus'];
  await createService(leader, team, {
    items: [buildItem(song, { sectionOrder })],
  });
  const page = await openApp(leader);
  await openService(page);
  await chooseRowAction(page, song.title, 'Section order');
  await expect(getButton(page, 'Add Chorus')).toBeVisible();
  await captureScreen(page, 'section-order');

  await getButton(page, 'Clear').click();
  await captureScreen(page, 'section-order-cleared');
});

test('chart without sections', async ({ openApp, leader, team }) => {
  const song = await createSong(leader, team, { chartText: '[G]Hello' });
  await createService(leader, team, { items: [buildItem(song)] });
  const page = await openApp(leader);
  await openService(page);
  await chooseRowAction(page, song.title, 'Section order');
  await expect(getButton(page, 'Edit song')).toBeVisible();
  await captureScreen(page, 'section-order-no-sections');
});

test('song removed from the set meanwhile', async ({
  openApp,
  leader,
  team,
}) => {
  const song = await createSong(leader, team, {
    chartText: '{Verse 1}\n[G]Hello',
  });
  const service = await createService(leader, team, {
    items: [buildItem(song)],
  });
  const page = await openApp(leader);
  await openService(page);
  await chooseRowAction(page, song.title, 'Section order');
  await saveService(leader, { ...service, items: [] });
  await expect(page.getByText('no longer in the set')).toBeVisible();
  await captureScreen(page, 'section-order-removed');
});

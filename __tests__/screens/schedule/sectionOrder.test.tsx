import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/controls';
import { buildSetlistItem, getInstantInDays } from '../../support/factories';
import { actAndFlush, renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

const CHART_TEXT = '{Verse 1}\n[G]one\n{Chorus}\n[C]two\n{Verse 2}\n[G]three';

async function openSectionOrder({
  chartText = CHART_TEXT,
  sectionOrder = null,
} = {}) {
  const team = new TestTeam();
  const song = team.addSong({ title: 'Dawn', chartText });
  team.addService({
    title: 'Vespers',
    startsAt: getInstantInDays(3),
    items: [buildSetlistItem(song, { sectionOrder })],
  });
  await renderApp(team, team.leader);
  await pressButton(/Vespers/);
  await pressButton('Options for Dawn');
  await pressButton(/^Section order/);
  return () => team.services[0].items[0].sectionOrder;
}

test('an added and repeated section is saved on the row', async () => {
  const getSavedOrder = await openSectionOrder();

  await pressButton('Add Chorus');
  await pressButton('Repeat Chorus');
  await pressButton('Save');

  expect(getSavedOrder()).toEqual([
    'Verse 1',
    'Chorus',
    'Verse 2',
    'Chorus',
    'Chorus',
  ]);
});

test('a screen reader can move a section', async () => {
  await openSectionOrder();

  await actAndFlush(() =>
    fireEvent(screen.getByLabelText('Reorder Chorus'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    }),
  );

  expect(screen.getByText('Ch V1 V2')).toBeOnTheScreen();
});

test('a removed section is said to stay at the end of the chart', async () => {
  await openSectionOrder();

  await pressButton('Remove Verse 2');

  expect(screen.getByText(/end of the chart: Verse 2/)).toBeOnTheScreen();
});

test('Reset clears the order of the row', async () => {
  const getSavedOrder = await openSectionOrder({ sectionOrder: ['Chorus'] });

  await pressButton('Reset');
  await pressButton('Save');

  expect(getSavedOrder()).toBeNull();
});

test('no section can be added past the limit', async () => {
  await openSectionOrder({ sectionOrder: Array(100).fill('Chorus') });

  expect(screen.getByRole('button', { name: 'Add Verse 1' })).toBeDisabled();
});

test('a chart without sections offers to edit the song', async () => {
  await openSectionOrder({ chartText: '[G]one' });

  expect(screen.getByRole('button', { name: 'Edit song' })).toBeOnTheScreen();
});

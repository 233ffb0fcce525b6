import { screen } from '@testing-library/react-native';
import { openLibraryChart } from '../../support/chart';
import { enterText, pressButton, pressControl } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function renderChart(chartText = '{Verse 1}\n[G]Hello world') {
  const team = new TestTeam();
  const song = team.addSong({ chartText });
  const app = await renderApp(team, team.member);
  await openLibraryChart();
  return { team, song, app };
}

async function addNote(text: string, buttonName = 'Add a note to Verse 1') {
  await pressButton(buttonName);
  await enterText('Your note', text);
  await pressButton('Save note');
}

function listStoredNotes(team: TestTeam) {
  return [...team.db.records.notes.values()];
}

test('a note is saved on its section', async () => {
  const { team } = await renderChart();

  await addNote('Pads only');

  expect(screen.getByText('Pads only')).toBeOnTheScreen();
  expect(listStoredNotes(team)).toMatchObject([
    { sectionLabel: 'Verse 1', text: 'Pads only' },
  ]);
});

test('a note can be edited', async () => {
  const { team } = await renderChart();
  await addNote('Pads only');

  await addNote('Full band', 'Your note: Pads only');

  expect(listStoredNotes(team)).toMatchObject([{ text: 'Full band' }]);
});

test('a note is deleted after a confirmation', async () => {
  const { team } = await renderChart();
  await addNote('Pads only');
  await pressButton('Your note: Pads only');
  await pressButton('Delete');

  await pressButton('Delete note');

  expect(screen.queryByText('Pads only')).toBeNull();
  expect(listStoredNotes(team)).toEqual([]);
});

test('a note over 500 characters is refused', async () => {
  await renderChart();

  await addNote('a'.repeat(501));

  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
});

test('the layer toggle hides notes', async () => {
  await renderChart();
  await addNote('Pads only');

  await pressControl('switch', 'Notes');

  expect(screen.queryByText('Pads only')).toBeNull();
});

test('a note whose section is gone is shown with its label', async () => {
  const { team, song, app } = await renderChart();
  await addNote('Pads only');
  team.editSong(song.id, { chartText: '{Chorus}\n[G]Hello world' });
  await app.sync();

  await pressButton(/Chart updated/);

  expect(screen.getByText('Verse 1: Pads only')).toBeOnTheScreen();
});

test('a chart without sections takes a note on the whole song', async () => {
  await renderChart('[G]Hello world');

  await addNote('Count in two bars', 'Add a note');

  expect(screen.getByText('Count in two bars')).toBeOnTheScreen();
});

test('a note written offline is marked until it is sent', async () => {
  const { app } = await renderChart();
  await app.setConnected(false);

  await addNote('Pads only');

  expect(
    screen.getByLabelText('Your note: Pads only, not synced yet'),
  ).toBeOnTheScreen();
});

test('a failed storage write keeps the text in the editor', async () => {
  const { app } = await renderChart();
  app.device.storage.writeError = new Error('disk full');

  await addNote('Pads only');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Pads only');
});

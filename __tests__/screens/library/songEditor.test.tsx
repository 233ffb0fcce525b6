import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, openTab, pressButton } from '../../support/controls';
import { actAndFlush } from '../../support/renderApp';
import {
  renderNewSongEditor,
  renderSongEditor,
} from '../../support/songScreens';
import { TestTeam } from '../../support/TestTeam';

async function enterChart(chartText: string) {
  await openTab('Chart');
  await enterText('Chart text', chartText);
}

test('a new song is saved with the key of its chords', async () => {
  const team = new TestTeam();
  await renderNewSongEditor(team);
  await enterText('Title', ' Dawn ');
  await enterText('Tempo (BPM)', '72');
  await enterText('Tags', 'Hymn, Opener');
  await enterChart('[D]Morning [G]has [A]come [D]');

  await pressButton('Save');

  expect(team.songs).toMatchObject([
    { title: 'Dawn', bpm: 72, tags: ['Hymn', 'Opener'], originalKey: 'D' },
  ]);
});

test('saving a new song opens its detail', async () => {
  await renderNewSongEditor(new TestTeam());
  await enterText('Title', 'Dawn');
  await enterChart('[G]Morning');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Open chart' })).toBeOnTheScreen();
});

test('a song without a title is not saved, and its error is shown', async () => {
  const team = new TestTeam();
  await renderNewSongEditor(team);
  await enterChart('[G]Morning');

  await pressButton('Save');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  expect(screen.getByText('Fix the marked fields to save.')).toBeOnTheScreen();
  expect(team.songs).toEqual([]);
});

test('a link is not flagged while it is being typed', async () => {
  await renderNewSongEditor(new TestTeam());

  await enterText('YouTube link', 'https://you');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a link to another host is flagged on leaving the field', async () => {
  await renderNewSongEditor(new TestTeam());
  await enterText('YouTube link', 'https://youtube.com.example.org/watch');

  await actAndFlush(() =>
    fireEvent(screen.getByLabelText('YouTube link'), 'blur'),
  );

  expect(
    screen.getByText('Use a youtube.com or youtu.be link.'),
  ).toBeOnTheScreen();
});

test('an unmatched bracket is flagged while typing', async () => {
  await renderNewSongEditor(new TestTeam());

  await enterChart('[G]One\n[C Two');

  expect(screen.getByRole('alert')).toHaveTextContent(/Line 2 has a \[/);
});

test('the preview shows chords apart from lyrics', async () => {
  await renderNewSongEditor(new TestTeam());

  await enterChart('[G]Hello [D/F#]world');

  expect(screen.getByText('G D/F#')).toBeOnTheScreen();
  expect(screen.getByText('Hello world')).toBeOnTheScreen();
});

test('the section and chord buttons write into the chart', async () => {
  await renderNewSongEditor(new TestTeam());
  await openTab('Chart');

  await pressButton('Section');
  await pressButton('Insert Verse 1');
  await pressButton('Insert Em');

  expect(screen.getByLabelText('Chart text').props.value).toBe(
    '{Verse 1}\n[Em]',
  );
});

test('an edit shows on Song detail', async () => {
  const team = new TestTeam();
  team.addSong({ title: 'Dawn' });
  await renderSongEditor(team, 'Dawn');
  await enterText('Title', 'Daybreak');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Daybreak' })).toBeOnTheScreen();
});

test('saving an unchanged song creates no version', async () => {
  const team = new TestTeam();
  const song = team.addSong({ title: 'Dawn' });
  await renderSongEditor(team, 'Dawn');

  await pressButton('Save');

  expect(team.songs[0].version).toBe(song.version);
});

test('closing with changes asks first', async () => {
  await renderNewSongEditor(new TestTeam());
  await enterText('Title', 'Dawn');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Dawn')).toBeOnTheScreen();
});

test('a discarded draft does not come back after a restart', async () => {
  const team = new TestTeam();
  team.addSong({ title: 'Dawn' });
  const app = await renderSongEditor(team, 'Dawn');
  await enterText('Title', 'Daybreak');

  await pressButton('Close');
  await pressButton('Discard');
  await app.restart();
  await openTab('Library');
  await pressButton(/^Dawn/);
  await pressButton('Edit');

  expect(screen.getByDisplayValue('Dawn')).toBeOnTheScreen();
});

test('a failed storage write is shown and keeps the form', async () => {
  const team = new TestTeam();
  team.addSong({ title: 'Dawn' });
  const app = await renderSongEditor(team, 'Dawn');
  await enterText('Title', 'Daybreak');
  app.device.storage.writeError = new Error('ENOSPC');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Daybreak')).toBeOnTheScreen();
});

test('pasted chords above lyrics are converted on request', async () => {
  await renderNewSongEditor(new TestTeam());
  await enterChart('G       C\nAmazing grace');

  await pressButton('Convert');

  expect(screen.getByDisplayValue('[G]Amazing [C]grace')).toBeOnTheScreen();
});

test('a conversion can be undone', async () => {
  await renderNewSongEditor(new TestTeam());
  await enterChart('G       C\nAmazing grace');
  await pressButton('Convert');

  await pressButton('Undo');

  expect(screen.getByLabelText('Chart text').props.value).toBe(
    'G       C\nAmazing grace',
  );
});

test('a pasted bracket chart gets no offer to convert', async () => {
  await renderNewSongEditor(new TestTeam());

  await enterChart('{Verse 1}\n[G]Amazing [C]grace');

  expect(screen.queryByRole('button', { name: 'Convert' })).toBeNull();
});

test('a title that the library has is pointed out', async () => {
  const team = new TestTeam();
  team.addSong({ title: 'Dawn' });
  await renderNewSongEditor(team);

  await enterText('Title', 'dawn');

  expect(screen.getByText(/already in the library/)).toBeOnTheScreen();
});

test('editing the details of a PDF song keeps its file', async () => {
  const team = new TestTeam();
  const { pdfFileKey } = team.addPdfSong({ title: 'Dawn' });
  await renderSongEditor(team, 'Dawn');
  await enterText('CCLI song number', '22025');

  await pressButton('Save');

  expect(team.songs).toMatchObject([
    { chartType: 'pdf', pdfFileKey, ccliNumber: '22025' },
  ]);
});

test('a long chart is checked after a pause in typing', async () => {
  await renderNewSongEditor(new TestTeam());

  await enterChart(`${'[G]Amazing grace\n'.repeat(400)}[C`);

  expect(await screen.findByText(/Line 401 has a \[/)).toBeOnTheScreen();
});

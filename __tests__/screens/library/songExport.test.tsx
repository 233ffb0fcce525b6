import { screen } from '@testing-library/react-native';
import { importSongs } from '../../../music';
import { openTab, pressButton } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { renderSongDetail } from '../../support/songScreens';
import { TestTeam } from '../../support/TestTeam';

function createTeamWithSongs() {
  const team = new TestTeam();
  team.addSong({ title: 'Dawn', chartText: '[G]Morning [C]light' });
  team.addSong({ title: 'Dusk' });
  team.addPdfSong({ title: 'Noon' });
  return team;
}

async function openLibraryExport() {
  const team = createTeamWithSongs();
  const app = await renderApp(team, team.leader);
  await openTab('Library');
  await pressButton('Library options');
  await pressButton(/Export library/);
  return app;
}

test('a chart is shared as chords above lyrics', async () => {
  const app = await renderSongDetail(createTeamWithSongs(), 'Dawn');
  await pressButton('Share');

  await pressButton(/Share as text/);

  expect(app.device.shareSheet.sharedTexts[0]).toContain(
    'G       C\nMorning light',
  );
});

test('a song is exported as a ChordPro file', async () => {
  const app = await renderSongDetail(createTeamWithSongs(), 'Dawn');
  await pressButton('Share');

  await pressButton(/Export as ChordPro/);

  expect(app.device.documentPicker.savedFiles).toMatchObject([
    { name: 'Dawn.cho', text: expect.stringContaining('[G]Morning [C]light') },
  ]);
});

test('the library export holds every text chart and says what it leaves out', async () => {
  const app = await openLibraryExport();
  expect(screen.getByText(/leaves out 1 PDF chart/)).toBeOnTheScreen();

  await pressButton('Export');

  const [{ text, name }] = app.device.documentPicker.savedFiles;
  expect(importSongs(text, name).map(song => song.title)).toEqual([
    'Dawn',
    'Dusk',
  ]);
});

test('the export sheet is closed while the Save dialog is open', async () => {
  const app = await openLibraryExport();
  app.device.documentPicker.saveFile = () => new Promise(() => {});

  await pressButton('Export');

  expect(screen.queryByText('Export library')).toBeNull();
});

test('offline, no partial library is exported', async () => {
  const app = await openLibraryExport();
  await app.setConnected(false);

  await pressButton('Export');

  expect(screen.getByRole('alert')).toHaveTextContent(/connection/);
  expect(app.device.documentPicker.savedFiles).toEqual([]);
});

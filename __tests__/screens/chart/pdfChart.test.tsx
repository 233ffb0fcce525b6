import { fireEvent, screen } from '@testing-library/react-native';
import { openLibraryChart } from '../../support/chart';
import { enterText, pressButton, pressControl } from '../../support/controls';
import { buildSetlistItem } from '../../support/factories';
import { actAndFlush, renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

/** A PDF chart in D, in a set that plays it in E before "Dusk". */
async function renderSet() {
  const team = new TestTeam();
  const song = team.addPdfSong({ originalKey: 'D' });
  const nextSong = team.addSong({ title: 'Dusk', chartText: 'Evening song' });
  team.addService({
    items: [buildSetlistItem(song, { key: 'E' }), buildSetlistItem(nextSong)],
  });
  return renderApp(team, team.member);
}

async function renderPdfChart() {
  const app = await renderSet();
  await pressButton('Play set');
  return app;
}

test('the key and capo controls are disabled, with the reason', async () => {
  await renderPdfChart();

  expect(screen.getByText("PDF charts can't be transposed")).toBeOnTheScreen();
  for (const name of ['Lower key', 'Key D', 'Raise key', 'Capo 0']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

test('says when the service key differs from the chart', async () => {
  await renderPdfChart();

  expect(
    screen.getByText('Chart is in D · Service key is E'),
  ).toBeOnTheScreen();
});

test('takes a personal note', async () => {
  await renderPdfChart();

  await pressButton('Add a note');
  await enterText('Your note', 'Skip the second ending');
  await pressButton('Save note');

  expect(screen.getByText('Skip the second ending')).toBeOnTheScreen();
});

test('auto-scroll runs the pages at the saved speed', async () => {
  await renderPdfChart();

  await pressControl('switch', 'Auto-scroll');

  expect(screen.getByLabelText('PDF chart')).toHaveProp('autoScrollSpeed', 15);
});

test('a pedal scrolls the pages', async () => {
  const app = await renderPdfChart();

  await actAndFlush(() => app.device.pedal.press('forward'));

  expect(app.device.pdfViewer.pageScrolls).toEqual(['forward']);
});

test('a pedal on the last page opens the next song', async () => {
  await renderPdfChart();

  fireEvent(screen.getByLabelText('PDF chart'), 'edgeReached', 'forward');

  expect(screen.getByText('Evening song')).toBeOnTheScreen();
});

test('a pedal press while the pages load does not skip the song', async () => {
  const team = new TestTeam();
  const songs = [team.addPdfSong(), team.addSong({ title: 'Dusk' })];
  team.addService({ items: songs.map(song => buildSetlistItem(song)) });
  const app = await renderApp(team, team.member, {
    device: { PdfView: () => null },
  });
  await pressButton('Play set');

  await actAndFlush(() => app.device.pedal.press('forward'));

  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test('a PDF of an upcoming service opens offline', async () => {
  const app = await renderSet();
  await app.setConnected(false);

  await pressButton('Play set');

  expect(screen.getByLabelText('PDF chart')).toBeOnTheScreen();
});

test('a file that failed to open shows on retry', async () => {
  const app = await renderSet();
  app.device.pdfViewer.result = 'unavailable';
  await pressButton('Play set');
  app.device.pdfViewer.result = 2;

  await pressButton('Try again');

  expect(screen.getByLabelText('PDF chart')).toBeOnTheScreen();
});

test('says when the file has not been uploaded yet', async () => {
  const team = new TestTeam();
  team.addSong({ chartType: 'pdf', chartText: null, pdfFileKey: null });
  await renderApp(team, team.member);

  await openLibraryChart();

  expect(screen.getByText('This PDF is still uploading')).toBeOnTheScreen();
});

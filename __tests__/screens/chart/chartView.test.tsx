import { screen } from '@testing-library/react-native';
import {
  limitFault,
  neverRespond,
  respondWithError,
} from '../../../dev/fakeServer';
import type { Song } from '../../../model/types';
import {
  chooseCapo,
  chooseKey,
  openLibraryChart,
  setSlider,
} from '../../support/chart';
import { pressButton } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function renderChart(fields: Partial<Song> = {}) {
  const team = new TestTeam();
  team.addSong(fields);
  const app = await renderApp(team, team.member);
  await openLibraryChart();
  return { team, app };
}

describe('key and capo', () => {
  test('opens in the original key', async () => {
    await renderChart();

    expect(screen.getByText('Key of G')).toBeOnTheScreen();
    expect(screen.getByText('G D/F#')).toBeOnTheScreen();
  });

  test.each([
    ['Raise key', 'Ab Eb/G'],
    ['Lower key', 'F# C#/F'],
  ])('%s moves the chords by a semitone', async (button, expectedChords) => {
    await renderChart();

    await pressButton(button);

    expect(screen.getByText(expectedChords)).toBeOnTheScreen();
  });

  test('a key change sends nothing to the server', async () => {
    const { app } = await renderChart();
    const requestCount = app.connection.requestLog.length;

    await chooseKey('A');

    expect(app.connection.requestLog).toHaveLength(requestCount);
  });

  test('a minor song offers minor keys', async () => {
    await renderChart({ originalKey: 'Em', chartText: '[Em]Hello [B7]world' });

    await chooseKey('Am');

    expect(screen.getByText('Am E7')).toBeOnTheScreen();
  });

  test('spells chords by the preference of the player', async () => {
    const team = new TestTeam();
    team.addSong({ originalKey: 'Bb', chartText: '[Bb]Hello [Eb]world' });
    await renderApp(team, team.addMember({ accidentalPref: 'sharp' }));

    await openLibraryChart();

    expect(screen.getByText('A# D#')).toBeOnTheScreen();
  });

  test('changing key leaves the capo where it is', async () => {
    await renderChart();
    await chooseCapo(2);

    await chooseKey('A');

    expect(screen.getByText('Capo 2 · Sounds in A')).toBeOnTheScreen();
  });

  test('marks the capo positions with the easiest shapes', async () => {
    await renderChart({ originalKey: 'Bb' });

    await pressButton('Capo 0');

    expect(screen.getByText('Easiest shapes: capo 3 or 1')).toBeOnTheScreen();
  });

  test('reset returns to the original key', async () => {
    await renderChart();
    await chooseKey('D');

    await pressButton('Reset to original key');

    expect(screen.getByText('Key of G')).toBeOnTheScreen();
  });

  test('reopens in the last key and capo after a restart', async () => {
    const { app } = await renderChart();
    await chooseKey('Bb');
    await chooseCapo(3);

    await app.restart();
    await openLibraryChart();

    expect(screen.getByText('Capo 3 · Sounds in Bb')).toBeOnTheScreen();
  });
});

describe('text size', () => {
  test('the slider sets the size of the lyrics', async () => {
    await renderChart();
    await pressButton('Display');

    await setSlider('Text size', 48);

    expect(screen.getByText('Hello world')).toHaveStyle({ fontSize: 48 });
  });
});

describe('screen lock', () => {
  test('the screen stays awake while the chart is open', async () => {
    const { app } = await renderChart();

    expect(app.device.keepAwake.isActive).toBe(true);
  });

  test('the screen can sleep after leaving the chart', async () => {
    const { app } = await renderChart();

    await pressButton('Back');

    expect(app.device.keepAwake.isActive).toBe(false);
  });
});

describe('a chart that is not on the device', () => {
  async function renderLibrary() {
    const team = new TestTeam();
    team.addSong();
    return renderApp(team, team.member);
  }

  test('shows a skeleton while it downloads', async () => {
    const app = await renderLibrary();
    app.connection.fault = limitFault('GET /songs', neverRespond);

    await openLibraryChart();

    expect(
      screen.getByRole('progressbar', { name: 'Loading chart' }),
    ).toBeOnTheScreen();
  });

  test('is not available offline', async () => {
    const app = await renderLibrary();
    await app.setConnected(false);

    await openLibraryChart();

    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
  });

  test('appears when the connection returns', async () => {
    const app = await renderLibrary();
    await app.setConnected(false);
    await openLibraryChart();

    await app.setConnected(true);

    expect(screen.getByText('Hello world')).toBeOnTheScreen();
  });

  test('loads on retry after a server error', async () => {
    const app = await renderLibrary();
    app.connection.fault = limitFault(
      'GET /songs',
      respondWithError(500, { code: 'server_error', message: 'Failed.' }),
    );
    await openLibraryChart();
    app.connection.fault = null;

    await pressButton('Try again');

    expect(screen.getByText('Hello world')).toBeOnTheScreen();
  });
});

test('shows the credits under the chart', async () => {
  await renderChart({
    author: 'Ada Example',
    copyright: '2001 Example Music',
    ccliNumber: '22025',
  });

  expect(
    screen.getByText('Ada Example · © 2001 Example Music · CCLI Song 22025'),
  ).toBeOnTheScreen();
});

test('shares the chart as text in the key shown', async () => {
  const { app } = await renderChart();
  await chooseKey('A');
  await pressButton('Key A');

  await pressButton('Share in A');

  expect(app.device.shareSheet.sharedTexts).toEqual([
    expect.stringContaining('A     E/G#\nHello world'),
  ]);
});

test('a song without chart text says how to add one', async () => {
  await renderChart({ chartText: '' });

  expect(screen.getByText('No chart yet')).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { SetlistItem } from '../../../model/types';
import type { PedalDirection } from '../../../services/device/types';
import { chooseCapo } from '../../support/chart';
import { pressButton, pressControl } from '../../support/controls';
import {
  actAndFlush,
  renderApp,
  type RenderedApp,
} from '../../support/renderApp';
import { createSetlist } from '../../support/setlist';

const SHORT_CHART =
  '{Verse 1}\n[G]Hello [D/F#]world\n{Chorus}\n[C]Sing aloud\n{Bridge}\n[Em]Softly now';
const LONG_CHART = `{Verse 1}\n${'[G]Sing on\n'.repeat(200)}{Ending}\n[G]Amen`;

async function renderStage(
  chartText = SHORT_CHART,
  itemFields: Partial<SetlistItem> = {},
) {
  const { team } = createSetlist(
    { key: 'G', ...itemFields },
    { chartText, bpm: 72, timeSig: '3/4' },
  );
  const app = await renderApp(team, team.member);
  await pressButton('Play set');
  return app;
}

function pressPedal(app: RenderedApp, direction: PedalDirection) {
  return actAndFlush(() => app.device.pedal.press(direction));
}

describe('display', () => {
  async function chooseMode(name: string) {
    await pressButton('Display');
    await pressControl('tab', name);
  }

  test('Numbers shows Nashville numbers', async () => {
    await renderStage();

    await chooseMode('Numbers');

    expect(screen.getByText('1 5/7')).toBeOnTheScreen();
  });

  test('Lyrics only hides the chords', async () => {
    await renderStage();

    await chooseMode('Lyrics only');

    expect(screen.getByText('Hello world')).toBeOnTheScreen();
    expect(screen.queryByText('G D/F#')).toBeNull();
  });

  test('the mode is remembered after a restart', async () => {
    const app = await renderStage();
    await chooseMode('Numbers');

    await app.restart();
    await pressButton('Play set');

    expect(screen.getByText('1 5/7')).toBeOnTheScreen();
  });

  test('diagrams show the capo shapes', async () => {
    await renderStage('[G]Hello', { key: 'D' });
    await chooseCapo(2);
    await pressButton('Display');

    await pressControl('switch', 'Show chord diagrams');

    expect(
      screen.getAllByLabelText('C on guitar: muted, 3, 2, open, 1, open'),
    ).not.toHaveLength(0);
  });

  test('fit to screen enlarges a short song', async () => {
    await renderStage('[G]Hello');
    await pressButton('Display');

    await pressControl('switch', 'Fit song to screen');

    expect(screen.getByText('Hello')).toHaveStyle({ fontSize: 48 });
  });
});

describe('sections', () => {
  test('a tap on a section shows it', async () => {
    await renderStage(LONG_CHART);

    await pressControl('radio', 'Ending');

    expect(screen.getByText('Amen')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Ending' })).toBeChecked();
  });

  test('the chart follows the order of the row and hides no section', async () => {
    await renderStage(SHORT_CHART, {
      sectionOrder: ['Chorus', 'Verse 1', 'Chorus', 'Chorus'],
    });

    const headings = screen.getAllByRole('heading', {
      name: /Verse|Chorus|Bridge/,
    });

    expect(headings.map(heading => heading.props.children)).toEqual([
      'Chorus',
      'Verse 1',
      'Chorus ×2',
      'Bridge · Not in the order',
    ]);
  });
});

describe('metronome', () => {
  test('starts silent in the time signature of the song', async () => {
    const app = await renderStage();

    await pressControl('switch', 'Metronome');

    expect(
      screen.getByLabelText(/^Beat \d of 3$|^3 beats per bar$/),
    ).toBeOnTheScreen();
    expect(app.device.audioPlayer.isPlaying).toBe(false);
  });

  test('clicks once its sound is on', async () => {
    const app = await renderStage();
    await pressControl('switch', 'Metronome');

    await pressControl('switch', 'Metronome sound');

    await waitFor(() => expect(app.device.audioPlayer.isPlaying).toBe(true));
  });

  test('stays on at the tempo of the next song', async () => {
    await renderStage();
    await pressControl('switch', 'Metronome');

    await pressButton(/^Next:/);

    expect(screen.getByText('80 BPM')).toBeOnTheScreen();
  });
});

describe('auto-scroll', () => {
  function tapChart() {
    const lyrics = screen.getAllByText('Sing on')[0];
    fireEvent(lyrics, 'startShouldSetResponderCapture');
    fireEvent.press(lyrics);
  }

  test('pauses on a touch', async () => {
    await renderStage(LONG_CHART);
    await pressControl('switch', 'Auto-scroll');

    tapChart();

    expect(screen.getByText('Tap to resume')).toBeOnTheScreen();
  });

  test('resumes on the next tap', async () => {
    await renderStage(LONG_CHART);
    await pressControl('switch', 'Auto-scroll');
    tapChart();

    tapChart();

    expect(screen.getByText('Scrolling')).toBeOnTheScreen();
  });
});

describe('pedal', () => {
  test('stays on the song while there is more to scroll', async () => {
    const app = await renderStage(LONG_CHART);

    await pressPedal(app, 'forward');

    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test('moves to the next song at the end of the chart', async () => {
    const app = await renderStage(LONG_CHART);
    await pressControl('radio', 'Ending');

    await pressPedal(app, 'forward');

    expect(screen.getByText('Evening song')).toBeOnTheScreen();
  });

  test('moves to the previous song at the top of the chart', async () => {
    const app = await renderStage();
    await pressButton(/^Next:/);

    await pressPedal(app, 'back');

    expect(screen.getByText('Hello world')).toBeOnTheScreen();
  });

  test('does nothing while a sheet is open', async () => {
    const app = await renderStage();
    await pressButton('Display');

    await pressPedal(app, 'forward');

    expect(screen.queryByText('Evening song')).toBeNull();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../../support/controls';
import { renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function renderMetronome() {
  const team = new TestTeam();
  const app = await renderApp(team, team.member);
  await openTab('Tools');
  await openTab('Metronome');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('taps half a second apart set 120 BPM', async () => {
  await renderMetronome();
  const startTime = Date.now();

  for (const offsetMs of [0, 500, 1000]) {
    jest.spyOn(Date, 'now').mockReturnValue(startTime + offsetMs);
    await pressButton('Tap tempo');
  }

  expect(screen.getByText('120')).toBeOnTheScreen();
});

test('the tempo and the bar survive a restart', async () => {
  const app = await renderMetronome();

  await pressButton('Increase tempo');
  await pressButton('Decrease beats per bar');
  await app.restart();
  await openTab('Tools');

  expect(screen.getByText('73')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 beats per bar')).toBeOnTheScreen();
});

test('without sound it flashes and plays nothing', async () => {
  const { device } = await renderMetronome();

  await pressControl('switch', 'Sound');
  await pressButton('Start');

  expect(screen.getByLabelText(/^Beat \d of 4/)).toBeOnTheScreen();
  expect(device.audioPlayer.playbacks).toEqual([]);
});

test('sound and flash cannot both be off', async () => {
  await renderMetronome();

  await pressControl('switch', 'Sound');
  await pressControl('switch', 'Flash');

  expect(screen.getByRole('switch', { name: 'Sound' })).toBeChecked();
});

test('leaving the tab stops the click', async () => {
  const { device } = await renderMetronome();
  await pressButton('Start');
  await waitFor(() => expect(device.audioPlayer.isPlaying).toBe(true), {
    timeout: 10_000,
  });

  await openTab('Library');

  expect(device.audioPlayer.isPlaying).toBe(false);
});

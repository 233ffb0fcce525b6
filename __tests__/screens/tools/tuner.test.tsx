import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../support/controls';
import { actAndFlush, renderApp } from '../../support/renderApp';
import { TestTeam } from '../../support/TestTeam';

async function renderTuner({ isPermitted = true } = {}) {
  const team = new TestTeam();
  const app = await renderApp(team, team.member);
  const { microphone } = app.device;
  microphone.isPermitted = isPermitted;
  await openTab('Tools');
  const playTone = (frequencyHz: number) =>
    actAndFlush(() => microphone.emitTone(frequencyHz, 20));
  return { app, microphone, playTone };
}

test.each([
  [440, 'A4', 'In tune', '0 cents · 440.0 Hz'],
  [108.7, 'A2', 'Tune up', '−21 cents · 108.7 Hz'],
  [280, 'C#4', 'Tune down', '+18 cents · 280.0 Hz'],
])('%d Hz reads %s, %s', async (frequencyHz, note, advice, details) => {
  const { playTone } = await renderTuner();

  await playTone(frequencyHz);

  expect(screen.getByText(note)).toBeOnTheScreen();
  expect(screen.getByText(advice)).toBeOnTheScreen();
  expect(screen.getByText(details)).toBeOnTheScreen();
});

test('silence returns to the listening state', async () => {
  const { playTone } = await renderTuner();
  await playTone(440);

  await playTone(0);

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

test('cents are measured from the A4 reference', async () => {
  const { playTone } = await renderTuner();

  await actAndFlush(() =>
    fireEvent(screen.getByLabelText('A4 reference'), 'valueChange', 432),
  );
  await playTone(432);

  expect(screen.getByText('0 cents · 432.0 Hz')).toBeOnTheScreen();
});

test('the microphone stops in the background', async () => {
  const { app, microphone } = await renderTuner();
  expect(microphone.isRecording).toBe(true);

  await actAndFlush(() => app.device.appLifecycle.setForeground(false));

  expect(microphone.isRecording).toBe(false);
});

test('the microphone stops under another screen', async () => {
  const { microphone } = await renderTuner();

  await pressButton(/switch team/);

  expect(microphone.isRecording).toBe(false);
});

test('the microphone stops for the metronome', async () => {
  const { microphone } = await renderTuner();

  await openTab('Metronome');

  expect(microphone.isRecording).toBe(false);
});

test('a permission granted in Settings applies on return', async () => {
  const { app, microphone } = await renderTuner({ isPermitted: false });
  await pressButton('Open Settings');

  microphone.isPermitted = true;
  await app.sync();

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

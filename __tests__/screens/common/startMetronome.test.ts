import { FakeAudioPlayer } from '../../../dev/fakes/FakeAudioPlayer';
import { startMetronome } from '../../../screens/common/startMetronome';
import type { AudioPlayer } from '../../../services/device/types';

const METER = { bpm: 137, beatsPerBar: 4 };
const BEAT_DURATION_MS = 60_000 / METER.bpm;

function startRecordedMetronome(audioPlayer: AudioPlayer | null) {
  const beats: { beatIndex: number; time: number }[] = [];
  const onSoundError = jest.fn();
  const stop = startMetronome({
    meter: METER,
    audioPlayer,
    onBeat: beatIndex => beats.push({ beatIndex, time: Date.now() }),
    onSoundError,
  });
  return { beats, onSoundError, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('beats count through the bar and start over', async () => {
  const { beats } = startRecordedMetronome(null);

  await jest.advanceTimersByTimeAsync(5.5 * BEAT_DURATION_MS);

  expect(beats.map(beat => beat.beatIndex)).toEqual([0, 1, 2, 3, 0, 1]);
});

test('a 300 ms JavaScript stall at 137 BPM moves no later beat', async () => {
  const audioPlayer = new FakeAudioPlayer();
  const { beats } = startRecordedMetronome(audioPlayer);
  await jest.advanceTimersByTimeAsync(2000);

  // The clock advances while every pending timer waits.
  jest.setSystemTime(Date.now() + 300);
  await jest.advanceTimersByTimeAsync(60_000);

  const beatNumber = 100;
  const elapsedMs = beats[beatNumber].time - beats[0].time;
  expect(Math.abs(elapsedMs - beatNumber * BEAT_DURATION_MS)).toBeLessThan(2);
  expect(audioPlayer.playbacks).toHaveLength(1);
});

test('the beat follows the playback position', async () => {
  const startTime = Date.now();
  const latencyMs = 200;
  const getPosition = async () => (Date.now() - startTime - latencyMs) / 1000;
  const { beats } = startRecordedMetronome({
    play: async () => ({ getPosition, stop: () => {} }),
  });

  await jest.advanceTimersByTimeAsync(latencyMs + 8.5 * BEAT_DURATION_MS);

  expect(beats.at(-1)).toEqual({
    beatIndex: 0,
    time: startTime + latencyMs + Math.ceil(8 * BEAT_DURATION_MS),
  });
});

test('playback that starts after a stop is stopped', async () => {
  const playback = { getPosition: async () => 0, stop: jest.fn() };
  const { beats, stop } = startRecordedMetronome({
    play: () => new Promise(resolve => setTimeout(resolve, 1000, playback)),
  });
  await jest.advanceTimersByTimeAsync(500);

  stop();
  await jest.advanceTimersByTimeAsync(2000);

  expect(playback.stop).toHaveBeenCalled();
  expect(beats).toEqual([]);
});

test('a playback failure is reported, and the beat goes on', async () => {
  const { beats, onSoundError } = startRecordedMetronome({
    play: () => Promise.reject(new Error('no audio session')),
  });

  await jest.advanceTimersByTimeAsync(2000);

  expect(onSoundError).toHaveBeenCalledTimes(1);
  expect(beats.length).toBeGreaterThan(1);
});

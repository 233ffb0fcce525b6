import { createClickTrack } from '../../../music';

const SILENCE = 128;

/** The start and peak amplitude of each click, read from the WAV file. */
function findClicks(wavBytes) {
  const sampleRate = Buffer.from(wavBytes).readUInt32LE(24);
  const samples = wavBytes.subarray(44);
  const clickLength = sampleRate / 10;
  const clicks = [];
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] !== SILENCE) {
      const peak = Math.max(...samples.subarray(index, index + clickLength));
      clicks.push({ seconds: index / sampleRate, peak });
      index += clickLength;
    }
  }
  return clicks;
}

test.each([30, 137, 250])(
  'every click of 10 minutes at %d BPM is within 1 ms of its beat',
  bpm => {
    const clicks = findClicks(
      createClickTrack({ bpm, beatsPerBar: 2 }, 600).wavBytes,
    );

    const errors = clicks.map(({ seconds }, index) =>
      Math.abs(seconds - (index * 60) / bpm),
    );
    expect(clicks).toHaveLength(bpm * 10);
    expect(Math.max(...errors)).toBeLessThan(0.001);
  },
);

test('accents beat one', () => {
  const clicks = findClicks(
    createClickTrack({ bpm: 120, beatsPerBar: 3 }, 3).wavBytes,
  );

  const isAccented = clicks.map(({ peak }) => peak > clicks[1].peak);
  expect(isAccented).toEqual([true, false, false, true, false, false]);
});

test('ends on a bar line', () => {
  const { durationSeconds } = createClickTrack(
    { bpm: 137, beatsPerBar: 7 },
    10,
  );

  expect(durationSeconds).toBeCloseTo((4 * 7 * 60) / 137, 3);
});

test('declares the length of its samples in the WAV header', () => {
  const { wavBytes } = createClickTrack({ bpm: 72, beatsPerBar: 4 }, 5);

  expect(Buffer.from(wavBytes).readUInt32LE(40)).toBe(wavBytes.length - 44);
});

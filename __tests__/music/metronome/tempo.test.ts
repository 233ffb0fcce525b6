import {
  appendTap,
  getBeatIndex,
  getBeatsPerBar,
  getTappedBpm,
} from '../../../music';

function getBpmAfterTaps(timesMs) {
  return getTappedBpm(timesMs.reduce(appendTap, []));
}

test('one tap gives no tempo', () => {
  expect(getBpmAfterTaps([1000])).toBeNull();
});

test('uneven taps give their mean tempo', () => {
  expect(getBpmAfterTaps([0, 480, 1020, 1500])).toBe(120);
});

test('a pause starts a new series of taps', () => {
  expect(getBpmAfterTaps([0, 500, 9000, 10_000])).toBe(60);
});

test('a tapped tempo is limited to 250 BPM', () => {
  expect(getBpmAfterTaps([0, 50])).toBe(250);
});

test.each([
  ['6/8', 6],
  ['12/8', 12],
  ['1/4', 2],
  [null, 4],
])('time signature %s has %d beats per bar', (timeSignature, expected) => {
  expect(getBeatsPerBar(timeSignature)).toBe(expected);
});

test('the beat index wraps at the bar line', () => {
  const meter = { bpm: 60, beatsPerBar: 3 };

  expect([0, 1.5, 2.9, 3].map(seconds => getBeatIndex(seconds, meter))).toEqual(
    [0, 1, 2, 0],
  );
});

import fc from 'fast-check';
import { diffChart, diffList, diffText } from '../../model/differences';

function joinSpans(spans) {
  return spans.map(span => span.text).join('');
}

function getChangedTexts(spans) {
  return spans.filter(span => span.isChanged).map(span => span.text);
}

test('equal texts have no difference', () => {
  expect(diffText('Title', 'Dawn', 'Dawn')).toEqual([]);
});

test('a changed chord is marked without its word', () => {
  const [{ left, right }] = diffChart('re[Dsus4]lieved', 're[D]lieved');

  expect(getChangedTexts(left)).toEqual(['[Dsus4]']);
  expect(getChangedTexts(right)).toEqual(['[D]']);
});

test('each run of changed lines is labelled with its section', () => {
  const differences = diffChart(
    '{Verse 1}\none\ntwo\n{Chorus}\nthree',
    '{Verse 1}\nONE\ntwo\n{Chorus}\nTHREE',
  );

  expect(differences.map(({ label }) => label)).toEqual([
    'Chart · Verse 1',
    'Chart · Chorus',
  ]);
});

test('a line added at the end of a section belongs to that section', () => {
  const differences = diffChart(
    '{Verse 1}\none\n{Chorus}\nthree',
    '{Verse 1}\none\ntwo\n{Chorus}\nthree',
  );

  expect(differences).toEqual([
    {
      label: 'Chart · Verse 1',
      left: [],
      right: [{ text: 'two', isChanged: true }],
    },
  ]);
});

test('two unrelated long charts give one whole difference', () => {
  const [leftText, rightText] = ['left', 'right'].map(word =>
    Array.from({ length: 1000 }, (_, index) => `${word}${index}`).join('\n'),
  );

  const differences = diffChart(leftText, rightText);

  expect(differences).toMatchObject([
    { left: [{ text: leftText }], right: [{ text: rightText }] },
  ]);
});

test('a list marks only the added line', () => {
  const [{ left, right }] = diffList('Setlist', ['Dawn'], ['Dawn', 'Dusk']);

  expect(getChangedTexts(left)).toEqual([]);
  expect(getChangedTexts(right)).toEqual(['Dusk']);
});

test('the spans of each side add up to its text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab []\n') });
  fc.assert(
    fc.property(text, text, (leftText, rightText) => {
      fc.pre(leftText !== rightText);
      const [{ left, right }] = diffText('Notes', leftText, rightText);

      expect([joinSpans(left), joinSpans(right)]).toEqual([
        leftText,
        rightText,
      ]);
    }),
    { seed: 1 },
  );
});

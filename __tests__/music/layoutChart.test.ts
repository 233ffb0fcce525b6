import {
  getCapoShapeKey,
  layoutChart,
  parseChart,
  transposeChart,
} from '../../music';
import type { Chart } from '../../music';

function renderChart(chart: Chart, maxLineLength = 40) {
  return layoutChart(chart, { maxLineLength })
    .sections.flatMap(section => section.rows)
    .flatMap(row => [row.chords, row.lyrics])
    .filter(text => text !== '');
}

function renderText(chartText: string, maxLineLength?: number) {
  return renderChart(parseChart(chartText), maxLineLength);
}

function renderInKey(chartText: string, sourceKey: string, targetKey: string) {
  const keyChange = { sourceKey, targetKey, accidentalPref: 'auto' } as const;
  return renderChart(transposeChart(parseChart(chartText), keyChange));
}

describe('layoutChart', () => {
  it('puts each chord above its syllable', () => {
    expect(renderText('A[G]mazing [D/F#]grace')).toEqual([
      ' G      D/F#',
      'Amazing grace',
    ]);
  });

  it('wraps a word whole, with its chord and a hanging indent', () => {
    expect(renderText('we sing ever[G]more', 12)).toEqual([
      'we sing',
      '      G',
      '  evermore',
    ]);
  });

  it('balances two rows so that no word is left alone', () => {
    expect(renderText('That saved a wretch like me', 25)).toEqual([
      'That saved a',
      '  wretch like me',
    ]);
  });

  it('prefers a break after punctuation', () => {
    expect(renderText('Was blind, but now I can see', 25)).toEqual([
      'Was blind,',
      '  but now I can see',
    ]);
  });

  it('keeps the word intact and trailing chords apart', () => {
    expect(renderText('re[D]joice [G][A]')).toEqual(['  D     G A', 'rejoice']);
  });

  it('pads with spaces between words whose chords would touch', () => {
    expect(renderText('[Gmaj7]I [D]am')).toEqual(['Gmaj7 D', 'I     am']);
  });

  it('pads with hyphens inside a word whose chords would touch', () => {
    expect(renderText('[Em7]A[D]men')).toEqual(['Em7 D', 'A---men']);
  });

  it('wraps a word whose chord would cross the edge', () => {
    expect(renderText('glory to [Gmaj7]me', 12)).toEqual([
      'glory to',
      '  Gmaj7',
      '  me',
    ]);
  });

  it('drops the indent before it cuts a word', () => {
    expect(renderText('O everlasting', 12)).toEqual(['O', 'everlasting']);
  });

  it('cuts a word that is wider than a row', () => {
    expect(renderText('Halle[G]lujah', 8)).toEqual([
      '     G',
      'Halleluj',
      '  ah',
    ]);
  });

  it('wraps an annotation that is wider than a row', () => {
    expect(renderText('[Repeat until the end]', 12)).toEqual([
      'Repeat until',
      '  the end',
    ]);
  });

  it('gives a combining mark no column', () => {
    expect(renderText('Sen\u0303or [G]mío')).toEqual([
      '      G',
      'Sen\u0303or mío',
    ]);
  });

  it('gives a wide character two columns, and never cuts it', () => {
    expect(renderText('主は[G]わが[C]光', 7)).toEqual([
      '    G',
      '主はわ',
      '    C',
      '  が光',
    ]);
  });

  it('marks the rows of a wrapped line with its source line', () => {
    const { sections } = layoutChart(parseChart('{Verse}\nwe sing evermore'), {
      maxLineLength: 12,
    });

    expect(sections[0].rows).toMatchObject([
      { lineIndex: 1, isContinuation: false },
      { lineIndex: 1, isContinuation: true },
    ]);
  });

  it.each([0, -5, NaN, Infinity])(
    'keeps the lyrics when maxLineLength is %d',
    maxLineLength => {
      expect(renderText('Amen', maxLineLength).join('')).toBe('Amen');
    },
  );
});

describe('transposeChart', () => {
  it('spells the flat seventh of C as Bb', () => {
    expect(renderInKey('[D][C]', 'D', 'C')).toEqual(['C Bb']);
  });

  it('keeps suffixes in adjacent brackets', () => {
    expect(renderInKey('[Dm(add9)][F+]', 'C', 'D')).toEqual(['Em(add9) G+']);
  });

  it('shows annotations unchanged', () => {
    expect(renderInKey('[Chorus]\n[Bridge]', 'C', 'D')).toEqual([
      'Chorus',
      'Bridge',
    ]);
  });

  it('spells capo shapes in the key of the shapes', () => {
    expect(renderInKey('[C/G]', 'G', getCapoShapeKey('G', 2))).toEqual([
      'Bb/F',
    ]);
  });

  it('moves both occurrences of a repeated chorus once', () => {
    const chorus = '{Chorus}\n[G]Sing\n';

    expect(renderInKey(chorus + chorus, 'G', 'A')).toEqual([
      'A',
      'Sing',
      'A',
      'Sing',
    ]);
  });

  it('leaves its input unchanged', () => {
    const chart = parseChart('[G]Sing');

    transposeChart(chart, {
      sourceKey: 'G',
      targetKey: 'A',
      accidentalPref: 'auto',
    });

    expect(chart).toEqual(parseChart('[G]Sing'));
  });
});

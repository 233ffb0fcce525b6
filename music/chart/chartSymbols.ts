import type { Chart, ChartChord } from './types';

/** The text of every bracket in `chart`, in order. */
export function listSymbols(chart: Chart): string[] {
  return chart.sections
    .flatMap(section => section.lines)
    .flatMap(line => line.chords)
    .map(chord => chord.symbol);
}

/** Copies `chart` with new symbols. `convertSymbol` runs once per distinct symbol. */
export function mapSymbols(
  chart: Chart,
  convertSymbol: (symbol: string) => string,
): Chart {
  const cache = new Map<string, string>();

  function convertChord({ symbol, offset }: ChartChord): ChartChord {
    let converted = cache.get(symbol);
    if (converted === undefined) {
      converted = convertSymbol(symbol);
      cache.set(symbol, converted);
    }
    return { symbol: converted, offset };
  }

  return {
    sections: chart.sections.map(section => ({
      ...section,
      lines: section.lines.map(({ lineIndex, lyrics, chords }) => ({
        lineIndex,
        lyrics,
        chords: chords.map(convertChord),
      })),
    })),
  };
}

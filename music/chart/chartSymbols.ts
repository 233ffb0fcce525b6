import { formatChord, parseChords } from '../theory/symbols';
import type { Chart, ChartChord } from './types';

/** The text of every bracket in `chart`, in order. */
export function listSymbols(chart: Chart): string[] {
  return chart.sections
    .flatMap(section => section.lines)
    .flatMap(line => line.chords)
    .map(chord => chord.symbol);
}

/** The distinct chords of `chart` in order of first use, without annotations. */
export function listChords(chart: Chart): string[] {
  const symbols = [...new Set(listSymbols(chart))];
  return [...new Set(symbols.flatMap(parseChords).map(formatChord))];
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

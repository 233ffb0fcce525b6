import type { Chart, ChartLine } from './types';

const LETTER = /\p{L}/u;

/** The lyrics-only form of `chart`. Sections keep their indexes, and chord-only lines go. */
export function removeChords(chart: Chart): Chart {
  return {
    sections: chart.sections.map(section => ({
      ...section,
      lines: extractLyrics(section.lines),
    })),
  };
}

function extractLyrics(lines: ChartLine[]): ChartLine[] {
  const lyricLines = lines
    .filter(line => line.chords.length === 0 || LETTER.test(line.lyrics))
    .map(({ lineIndex, lyrics }) => ({
      lineIndex,
      lyrics: lyrics.replace(/ +/g, ' ').trim(),
      chords: [],
    }))
    // A stanza gap stays only below a line of lyrics.
    .filter((line, index, all) => line.lyrics !== '' || all[index - 1]?.lyrics);
  return lyricLines.at(-1)?.lyrics === ''
    ? lyricLines.slice(0, -1)
    : lyricLines;
}

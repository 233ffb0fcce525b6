import { layoutChart } from '../chart/layoutChart';
import { parseChart } from '../chart/parseChart';
import { transposeChart } from '../chart/transposeChart';
import type { LayoutRow, LayoutSection } from '../chart/types';
import type { SongFields } from '../import/types';
import { getCapoShapeKey } from '../theory/capo';
import { spellKey } from '../theory/keys';
import type { AccidentalPref } from '../theory/keys';

type SharedSong = Pick<
  SongFields,
  'title' | 'author' | 'originalKey' | 'chartText' | 'copyright' | 'ccliNumber'
>;

export type ChartTextOptions = {
  /** The sounding key. */
  key: string;
  capo: number;
  accidentalPref: AccidentalPref;
};

function joinPresent(parts: (string | null)[], separator: string): string {
  return parts.filter(part => part).join(separator);
}

function formatRow({ chords, lyrics }: LayoutRow): string {
  return joinPresent([chords, lyrics], '\n');
}

function formatSection({ label, rows }: LayoutSection): string {
  return joinPresent(
    [label && `[${label}]`, rows.map(formatRow).join('\n')],
    '\n',
  );
}

/** `song` as plain text with the chords above the lyrics, in the shapes shown. */
export function formatChartAsText(
  song: SharedSong,
  { key, capo, accidentalPref }: ChartTextOptions,
): string {
  const chart = transposeChart(parseChart(song.chartText), {
    sourceKey: song.originalKey,
    targetKey: getCapoShapeKey(key, capo, accidentalPref),
    accidentalPref,
  });
  const { sections } = layoutChart(chart, { maxLineLength: Infinity });
  const header = [
    song.title,
    song.author,
    `Key: ${spellKey(key, accidentalPref)}`,
    capo > 0 ? `Capo: ${capo}` : null,
  ];
  const footer = [
    song.copyright && `Copyright: ${song.copyright}`,
    song.ccliNumber && `CCLI Song # ${song.ccliNumber}`,
  ];
  return joinPresent(
    [
      joinPresent(header, '\n'),
      ...sections.map(formatSection),
      joinPresent(footer, '\n'),
    ],
    '\n\n',
  );
}

import { splitLines } from '../chart/syntax';
import { EXPORT_MARKER } from '../export/exportChordPro';
import { buildSong } from './buildSong';
import { classifyDirective, parseDirective } from './directives';
import { getValues } from './songFields';
import type { ImportedSong } from './types';

const EXPORTED_HEADING = /^\{comment: ([^{}]+)\}$/;

/**
 * Reads one song that `exportChordPro` wrote, or returns null for any other.
 * Its chart is taken literally: a lyric that resembles a heading stays a lyric.
 */
export function readExportedSong(songText: string): ImportedSong | null {
  const lines = splitLines(songText);
  const markerIndex = lines.indexOf(EXPORT_MARKER);
  if (markerIndex === -1) {
    return null;
  }
  const metadata = lines
    .slice(0, markerIndex)
    .flatMap(line => parseDirective(line) ?? [])
    .flatMap(classifyDirective)
    .filter(line => line.kind === 'metadata');
  const chartText = lines
    .slice(markerIndex + 1)
    .map(line => line.replace(EXPORTED_HEADING, '{$1}'))
    .join('\n')
    .replace(/^\n+/, '')
    .trimEnd();
  return {
    ...buildSong({ metadata, chartLines: [], warnings: [] }),
    tags: getValues(metadata, 'tag'),
    chartText,
    warnings: [],
  };
}

import { inferKey } from '../chart/inferKey';
import { parseChart } from '../chart/parseChart';
import { parseHeading } from '../chart/syntax';
import { getCapoShapeKey } from '../theory/capo';
import { isSameKey } from '../theory/keys';
import { hasBracketChord } from './chordLines';
import { listUnreadValues, readCapo, readFields, readKey } from './songFields';
import type { ImportedSong, MetadataEntry, ParsedSong } from './types';

const DEFAULT_KEY = 'C';
const UNMATCHED_BRACKET = /\[(?![^[\]\n]*\])/g;

/**
 * The key of the chords as written. With a capo, some files state the sounding
 * key and others the key of the shapes, so the chords decide.
 */
function resolveKey(
  metadata: MetadataEntry[],
  chartText: string,
): Pick<ImportedSong, 'originalKey' | 'isKeyGuessed'> {
  const statedKey = readKey(metadata);
  const capo = readCapo(metadata);
  if (statedKey === null) {
    return {
      originalKey: inferKey(parseChart(chartText)) ?? DEFAULT_KEY,
      isKeyGuessed: true,
    };
  }
  const inferredKey =
    capo > 0
      ? inferKey(parseChart(chartText), [
          statedKey,
          getCapoShapeKey(statedKey, capo),
        ])
      : null;
  return inferredKey === null || isSameKey(inferredKey, statedKey)
    ? { originalKey: statedKey, isKeyGuessed: false }
    : { originalKey: inferredKey, isKeyGuessed: true };
}

/** Joins the lines, with at most one blank line in a row and none below a heading. */
function joinChartLines(chartLines: string[]): string {
  const keptLines: string[] = [];
  let hasPendingBlank = false;
  for (const line of chartLines) {
    if (line !== '') {
      const isBelowHeading =
        parseHeading(keptLines.at(-1) ?? '') !== null &&
        parseHeading(line) === null;
      if (hasPendingBlank && keptLines.length > 0 && !isBelowHeading) {
        keptLines.push('');
      }
      keptLines.push(line);
    }
    hasPendingBlank = line === '';
  }
  return keptLines.join('\n');
}

/** Completes a parsed song. Its `title` is empty when the file states none. */
export function buildSong({
  metadata,
  chartLines,
  warnings,
}: ParsedSong): ImportedSong {
  const joinedText = joinChartLines(chartLines);
  const chartText = joinedText.replace(UNMATCHED_BRACKET, '(');
  const fields = readFields(metadata);
  const allWarnings = new Set(
    warnings.concat(listUnreadValues(metadata, fields)),
  );
  if (chartText !== joinedText) {
    allWarnings.add('A [ without a closing ] was changed to (.');
  }
  if (!hasBracketChord(chartText)) {
    allWarnings.add('No chords were found.');
  }
  return {
    ...fields,
    ...resolveKey(metadata, chartText),
    chartText,
    warnings: [...allWarnings],
  };
}

import { buildChartLines } from './buildChartLines';
import { classifyLines } from './classifyLines';
import type { MetadataName, ParsedSong, SourceLine } from './types';

function isMetadata(line: SourceLine | undefined, name: MetadataName): boolean {
  return line?.kind === 'metadata' && line.name === name;
}

function isTitle(line: SourceLine): boolean {
  return isMetadata(line, 'title');
}

/** Splits at a second title that follows a chart, as in concatenated files. */
export function* splitSongs(
  sourceLines: Iterable<SourceLine>,
): Generator<SourceLine[]> {
  let songLines: SourceLine[] = [];
  let hasTitle = false;
  let hasChart = false;
  for (const line of sourceLines) {
    if (isTitle(line) && hasTitle && hasChart) {
      yield songLines;
      songLines = [];
      hasTitle = hasChart = false;
    }
    songLines.push(line);
    hasTitle ||= isTitle(line);
    hasChart ||= 'text' in line;
  }
  yield songLines;
}

/**
 * Reads the first line as the title and the second as the author, as OnSong
 * does, unless the song states a title or they are the start of a stanza.
 */
function markTitleLines(lines: SourceLine[]): SourceLine[] {
  if (lines.some(isTitle)) {
    return lines;
  }
  const start = lines.findIndex(line => line.kind !== 'blank');
  const end = lines.findIndex(
    (line, index) => index >= start && line.kind !== 'lyrics',
  );
  const hasOnlyLyrics = lines.every(
    line => line.kind === 'lyrics' || line.kind === 'blank',
  );
  const isTitleBlock =
    end > start &&
    end - start <= (hasOnlyLyrics ? 1 : 2) &&
    lines[end].kind !== 'chart' &&
    lines.slice(end).some(line => 'text' in line);
  if (!isTitleBlock) {
    return lines;
  }
  return lines.map((line, index) => {
    if (index < start || index >= end || line.kind !== 'lyrics') {
      return line;
    }
    const text = line.text.trim();
    return index === start
      ? { kind: 'metadata', name: 'title', value: text }
      : {
          kind: 'metadata',
          name: 'subtitle',
          value: text.replace(/^by /i, ''),
        };
  });
}

/** SongSelect's footer has the authors between the CCLI number and the copyright. */
function markFooterAuthor(lines: SourceLine[]): SourceLine[] {
  return lines.map((line, index) =>
    line.kind === 'lyrics' &&
    isMetadata(lines[index - 1], 'ccli') &&
    isMetadata(lines[index + 1], 'copyright')
      ? { kind: 'metadata', name: 'author', value: line.text.trim() }
      : line,
  );
}

export function buildParsedSong(sourceLines: SourceLine[]): ParsedSong {
  const lines = markFooterAuthor(sourceLines);
  return {
    metadata: lines.filter(line => line.kind === 'metadata'),
    chartLines: buildChartLines(lines),
    warnings: lines.flatMap(line =>
      line.kind === 'warning' ? line.message : [],
    ),
  };
}

/** Reads ChordPro, OnSong, chords-over-lyrics and the app's own bracket text. */
export function* readTextSongs(text: string): Generator<ParsedSong> {
  for (const lines of splitSongs(classifyLines(text))) {
    yield buildParsedSong(markTitleLines(lines));
  }
}

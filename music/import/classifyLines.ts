import { classifyText } from './classifyText';
import { classifyDirective, parseDirective } from './directives';
import { parseSectionLabel } from './headings';
import { parseHeaderField } from './metadata';
import type { SourceLine } from './types';
import { splitSourceLines } from './whitespace';

const NOTATION_START = /^start_of_(abc|ly|svg)$/;
const COMMENT_LINE = /^#(?!\d)/;

/** A short line that ends in a colon, which OnSong reads as a section label. */
const CUSTOM_LABEL = /^((?:[^ :[\]]+ ){0,2}[^ :[\]]+):$/;

/** The lyrics that ABC notation holds in a `w:` line, without its note alignment marks. */
function extractNotationLyrics(line: string): SourceLine[] {
  const lyrics = /^ *w:(.*)$/i.exec(line)?.[1];
  return lyrics
    ? [
        {
          kind: 'lyrics',
          text: lyrics.replace(/[-_*|]/g, '').replace(/~/g, ' '),
        },
      ]
    : [];
}

function classifyPlainLine(
  line: string,
  isInHeader: boolean,
  startsParagraph: boolean,
): SourceLine[] {
  const text = line.trim();
  if (COMMENT_LINE.test(text) && parseSectionLabel(text) === null) {
    return [];
  }
  const lines = classifyText(line);
  if (lines[0].kind !== 'lyrics' && lines[0].kind !== 'chords') {
    return lines;
  }
  const field = isInHeader ? parseHeaderField(text) : null;
  if (field !== null) {
    return [{ kind: 'metadata', ...field }];
  }
  const label = startsParagraph ? CUSTOM_LABEL.exec(text)?.[1] : undefined;
  return label === undefined ? lines : [{ kind: 'heading', label }];
}

/**
 * Classifies each line of ChordPro, OnSong or chords-over-lyrics text. Real files
 * mix these formats, so every line is recognized by its own content.
 */
export function* classifyLines(text: string): Generator<SourceLine> {
  let notationType: string | undefined;
  let isInHeader = true;
  let previousKind: SourceLine['kind'] = 'blank';

  for (const line of splitSourceLines(text)) {
    const directive = parseDirective(line);
    let sourceLines: SourceLine[];

    if (notationType !== undefined) {
      sourceLines = extractNotationLyrics(line);
      if (directive?.name === `end_of_${notationType}`) {
        notationType = undefined;
      }
    } else if (directive === null) {
      sourceLines = classifyPlainLine(
        line,
        isInHeader,
        previousKind === 'blank',
      );
    } else {
      notationType = NOTATION_START.exec(directive.name)?.[1];
      sourceLines = notationType
        ? [
            {
              kind: 'warning',
              message: 'Sheet music in this file was left out.',
            },
          ]
        : classifyDirective(directive);
    }

    for (const sourceLine of sourceLines) {
      previousKind = sourceLine.kind;
      if (
        ['heading', 'sectionStart', 'chords', 'chart'].includes(previousKind)
      ) {
        isInHeader = false;
      }
      yield sourceLine;
    }
  }
}

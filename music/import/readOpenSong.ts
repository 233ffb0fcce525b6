import { XMLParser } from 'fast-xml-parser';
import { convertChordLine, escapeBrackets, mergeChordLine } from './chordLines';
import { expandSectionCode, formatHeading } from './headings';
import { ImportError } from './ImportError';
import { getMetadataName } from './metadata';
import type { MetadataEntry, ParsedSong } from './types';
import {
  collapseSpaces,
  normalizeWhitespace,
  splitSourceLines,
} from './whitespace';

/** Chart lines by verse number; unnumbered lines are under the empty string. */
type Verses = Map<string, string[]>;

const SECTION_MARKER = /^ *\[([^[\]]+)\]$/;
const PAGE_BREAK = /^(?:---|-!!)$/;

export function isXml(text: string): boolean {
  return /^\s*<(?:\?xml|!doctype|!--|song[ >]|html)/i.test(text);
}

/** The children of the root `<song>` element. */
function parseSongElement(xml: string): Record<string, unknown> {
  if (!/<song[ >]/.test(xml)) {
    throw new ImportError('unsupported_format');
  }
  const parser = new XMLParser({
    parseTagValue: false,
    trimValues: false,
    htmlEntities: true,
  });
  try {
    return { ...parser.parse(xml.trim(), true).song };
  } catch {
    throw new ImportError('damaged');
  }
}

/** Removes `_` padding, and breaks the line at each `|` in the lyrics. */
function cleanLyrics(chartLine: string): string[] {
  return chartLine
    .replace(
      /(\[[^[\]]*\])|_|(\|+)/g,
      (_match, bracket?: string, bars?: string) =>
        bracket ?? (bars ? '\n' : ''),
    )
    .split('\n')
    .map(collapseSpaces)
    .filter(line => line !== '');
}

/**
 * Converts one section. The first character of a line gives its type: `.` for
 * chords, `;` for a comment, a space for lyrics, and a digit for the lyrics of a
 * numbered verse. Numbered verses share the chord line above them.
 */
function convertSection(lines: string[]): Verses {
  const verses: Verses = new Map();
  let chordLine = '';
  let isChordLineUsed = true;
  // A comment joins the verse above it, or else the first verse.
  let commentVerseNumber = lines.find(line => /^\d/.test(line))?.[0] ?? '';

  function addLines(verseNumber: string, chartLines: string[]): void {
    const verseLines = verses.get(verseNumber) ?? [];
    chartLines.forEach(line => verseLines.push(line));
    verses.set(verseNumber, verseLines);
  }

  function flushChordLine(): void {
    if (!isChordLineUsed) {
      addLines('', [convertChordLine(chordLine)]);
    }
    chordLine = '';
    isChordLineUsed = true;
  }

  for (const line of lines.filter(
    text => text !== '' && !PAGE_BREAK.test(text),
  )) {
    const text = /^[.; \d]/.test(line) ? line.slice(1) : line;
    if (line.startsWith('.')) {
      flushChordLine();
      chordLine = escapeBrackets(text);
      isChordLineUsed = false;
    } else if (line.startsWith(';')) {
      addLines(
        commentVerseNumber,
        text === '' ? [] : [`[${escapeBrackets(text.trim())}]`],
      );
    } else {
      const verseNumber = /^\d/.exec(line)?.[0] ?? '';
      addLines(verseNumber, cleanLyrics(mergeChordLine(chordLine, text)));
      commentVerseNumber = verseNumber;
      isChordLineUsed = true;
      chordLine = verseNumber === '' ? '' : chordLine;
    }
  }
  flushChordLine();
  return verses;
}

function convertLyrics(lyrics: string): string[] {
  const sections: { label: string | null; lines: string[] }[] = [
    { label: null, lines: [] },
  ];
  for (const line of splitSourceLines(normalizeWhitespace(lyrics))) {
    const code = SECTION_MARKER.exec(line)?.[1].trim();
    if (code) {
      sections.push({ label: expandSectionCode(code), lines: [] });
    } else {
      sections[sections.length - 1].lines.push(line);
    }
  }
  return sections.flatMap(({ label, lines }) => {
    const verses = convertSection(lines);
    if (verses.size === 0) {
      verses.set('', []);
    }
    return [...verses].flatMap(([verseNumber, chartLines]) => {
      const heading = verseNumber
        ? `${label ?? 'Verse'} ${verseNumber}`
        : label;
      return heading === null
        ? chartLines
        : ['', formatHeading(heading)].concat(chartLines);
    });
  });
}

/** Reads an OpenSong XML file. Throws an `ImportError` for any other XML. */
export function readOpenSong(xml: string): ParsedSong {
  const { lyrics, ...elements } = parseSongElement(xml);
  if (typeof lyrics !== 'string') {
    throw new ImportError('unsupported_format');
  }
  const metadata = Object.entries(elements).flatMap(
    ([alias, value]): MetadataEntry[] => {
      const name = getMetadataName(alias);
      return name && typeof value === 'string'
        ? [{ name, value: collapseSpaces(value) }]
        : [];
    },
  );
  return { metadata, chartLines: convertLyrics(lyrics), warnings: [] };
}

import { escapeBrackets } from './chordLines';
import { classifyText } from './classifyText';
import { capitalizeWords, parseSectionLabel } from './headings';
import { getMetadataName } from './metadata';
import type { SourceLine } from './types';
import { formatOmission } from './warnings';

/** `name` is lowercase and unabbreviated; `text` is all that the braces hold. */
export type Directive = { name: string; value: string; text: string };

const ABBREVIATIONS = new Map([
  ['soc', 'start_of_chorus'],
  ['sov', 'start_of_verse'],
  ['sob', 'start_of_bridge'],
  ['sop', 'start_of_part'],
  ['sot', 'start_of_tab'],
  ['sog', 'start_of_grid'],
  ['eoc', 'end_of_chorus'],
  ['eov', 'end_of_verse'],
  ['eob', 'end_of_bridge'],
  ['eop', 'end_of_part'],
  ['eot', 'end_of_tab'],
  ['eog', 'end_of_grid'],
]);

const COMMENT_NAME =
  /^(?:c|ci|cb|gc|comment(?:_\w+)?|guitar_comment|highlight)$/;

/** Directives for printing and for other apps. They hold nothing that is sung. */
const SETTING_NAME =
  /^(?:[!+].*|x_.*|\w*(?:font|size|colou?r|_style)|define|chord|diagrams|grid|no_grid|n?g|col|colb|columns?|column_break|new_(?:physical_)?page|npp?|pagetype|titles|image|new_song|ns|[se]oh)$/;

/** Environments that format their lines and are not a part of the song's form. */
const FORMATTING_ENVIRONMENT = /_of_(?:tab|grid|textblock|highlight)$/;

/** Parses a `{name: value}`, `{name value}` or `{name}` line; null for any other. */
export function parseDirective(line: string): Directive | null {
  const trimmed = line.trim();
  if (!trimmed.startsWith('{') || !trimmed.endsWith('}')) {
    return null;
  }
  const text = trimmed.slice(1, -1).trim();
  // Without a colon only a lowercase word is a name, since `{Key Change}` is a label.
  const [, writtenName = '', value = ''] =
    /^([!+]?[\w.-]+) *(?::(.*))?$/s.exec(text) ??
    /^([a-z_]+) (.*)$/.exec(text) ??
    [];
  const name = writtenName.toLowerCase().replace(/^!(?=(?:start|end)_of_)/, '');
  return { name: ABBREVIATIONS.get(name) ?? name, value: value.trim(), text };
}

/** Classifies a ChordPro directive, or a `{Label}` heading of the app's own syntax. */
export function classifyDirective(directive: Directive): SourceLine[] {
  const { name, value, text } = directive;
  if (name.startsWith('start_of_')) {
    return classifySectionStart(directive);
  }
  if (name.startsWith('end_of_')) {
    return FORMATTING_ENVIRONMENT.test(name) ? [] : [{ kind: 'sectionEnd' }];
  }
  if (name === 'chorus' && text.startsWith('chorus')) {
    const label = parseSectionLabel(text) ?? (getLabel(value) || 'Chorus');
    return [{ kind: 'heading', label }, { kind: 'sectionEnd' }];
  }
  if (COMMENT_NAME.test(name) && text !== 'C') {
    return classifyComment(value);
  }
  if (SETTING_NAME.test(name) || text === '') {
    return [];
  }
  if (name === 'meta') {
    const [alias] = value.split(/[ :]/, 1);
    const metaValue = value.slice(alias.length + 1).trim();
    return [
      {
        kind: 'metadata',
        name: getMetadataName(alias) ?? 'unused',
        value: metaValue,
      },
    ];
  }
  const metadataName = getMetadataName(name);
  if (metadataName && (value !== '' || text.endsWith(':'))) {
    return [{ kind: 'metadata', name: metadataName, value }];
  }
  if (name !== '' && text.includes(':') && parseSectionLabel(name) === null) {
    return [{ kind: 'warning', message: formatOmission(text) }];
  }
  const lines = classifyText(text);
  return lines[0].kind === 'heading'
    ? lines
    : [{ kind: 'heading', label: text }];
}

/** The label in `Verse 1` or in the attribute form `label="Verse 1"`. */
function getLabel(value: string): string {
  return value.includes('=')
    ? (/label="([^"]*)"/.exec(value)?.[1] ?? '')
    : value;
}

function classifySectionStart({ name, value }: Directive): SourceLine[] {
  const label = getLabel(value);
  if (FORMATTING_ENVIRONMENT.test(name)) {
    const sectionLabel = parseSectionLabel(label);
    return sectionLabel === null
      ? []
      : [{ kind: 'heading', label: sectionLabel }];
  }
  if (label !== '') {
    return [{ kind: 'heading', label: parseSectionLabel(label) ?? label }];
  }
  const type = name.slice('start_of_'.length).replace(/_/g, ' ');
  return [{ kind: 'sectionStart', label: capitalizeWords(type) || 'Part' }];
}

/** A comment is a heading, chords or metadata if it reads as one; else an annotation. */
function classifyComment(comment: string): SourceLine[] {
  return classifyText(comment).map(line =>
    line.kind === 'lyrics'
      ? { kind: 'chart', text: `[${escapeBrackets(line.text.trim())}]` }
      : line,
  );
}

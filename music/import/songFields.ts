import { parseKey } from './metadata';
import { formatOmission } from './warnings';
import type { MetadataEntry, MetadataName, SongFields } from './types';

type MetadataFields = Omit<SongFields, 'originalKey' | 'chartText'>;

const ROMAN_NUMERALS = ['', ...'I II III IV V VI VII VIII IX X XI'.split(' ')];

/** The distinct, non-empty values of `name`, in file order. */
export function getValues(
  metadata: MetadataEntry[],
  name: MetadataName,
): string[] {
  const entries = metadata.filter(
    entry => entry.name === name && entry.value !== '',
  );
  return [...new Set(entries.map(entry => entry.value))];
}

/** The first match of `pattern` in the first value of `name`. */
function findValue(
  metadata: MetadataEntry[],
  name: MetadataName,
  pattern = /.+/,
): string | null {
  return getValues(metadata, name).at(0)?.match(pattern)?.[0] ?? null;
}

/** Every field that comes from metadata alone. `title` is empty when not stated. */
export function readFields(metadata: MetadataEntry[]): MetadataFields {
  const tempo = findValue(metadata, 'tempo', /\d{2,3}(?:\.\d+)?/);
  const tags = getValues(metadata, 'tag').flatMap(value => value.split(/[,;]/));
  return {
    title: findValue(metadata, 'title') ?? '',
    author:
      getValues(metadata, 'author').join('; ') ||
      findValue(metadata, 'subtitle'),
    bpm: tempo === null ? null : Math.round(Number(tempo)),
    timeSig:
      findValue(metadata, 'time', /\d{1,2} ?\/ ?\d{1,2}/)?.replace(/ /g, '') ??
      null,
    tags: [...new Set(tags.map(tag => tag.trim()).filter(tag => tag !== ''))],
    youtubeUrl: findValue(metadata, 'youtube'),
    spotifyUrl: findValue(metadata, 'spotify'),
    copyright: getValues(metadata, 'copyright').join(' ') || null,
    ccliNumber: findValue(metadata, 'ccli', /\d+/),
  };
}

/** The capo's fret from `{capo: 2}`, `Capo II` or `Key: A (capo 2)`; 0 for none. */
export function readCapo(metadata: MetadataEntry[]): number {
  const value =
    findValue(metadata, 'capo') ?? findValue(metadata, 'key', /capo.*/i) ?? '';
  const digits = /\d{1,2}/.exec(value)?.[0];
  return digits
    ? Number(digits)
    : Math.max(ROMAN_NUMERALS.indexOf(value.toUpperCase()), 0);
}

export function readKey(metadata: MetadataEntry[]): string | null {
  return parseKey(findValue(metadata, 'key') ?? '');
}

/** A warning for each stated value that affects playing and that the song does not keep. */
export function listUnreadValues(
  metadata: MetadataEntry[],
  fields: MetadataFields,
): string[] {
  const results: [MetadataName, unknown][] = [
    ['key', readKey(metadata)],
    ['tempo', fields.bpm],
    ['time', fields.timeSig],
    ['order', null],
    ['transpose', null],
  ];
  return results.flatMap(([name, result]) =>
    getValues(metadata, name)
      .slice(result === null ? 0 : 1)
      .filter(value => value !== '0')
      .map(value => formatOmission(`${name}: ${value}`)),
  );
}

import type { Edit } from './mutations';

/** Consecutive versions of a record between which only this device wrote. */
export interface VersionRange {
  first: number;
  last: number;
}

/** Returns `range` after this device's write from `baseVersion` to `version`. */
export function extendVersionRange(
  range: VersionRange | undefined,
  baseVersion: number,
  version: number,
): VersionRange {
  const first = range?.last === baseVersion ? range.first : baseVersion;
  return { first, last: version };
}

/**
 * Moves `record` past this device's own writes, so that an edit conflicts only
 * with the writes of other devices.
 */
export function rebaseRecord<Versioned extends { version: number }>(
  record: Versioned,
  range: VersionRange | undefined,
): Versioned {
  if (range && record.version >= range.first && record.version < range.last) {
    return { ...record, version: range.last };
  }
  return record;
}

export function rebaseEdit<Kind extends Edit>(
  edit: Kind,
  range: VersionRange | undefined,
): Kind {
  const { record }: Edit = edit;
  return 'version' in record
    ? { ...edit, record: rebaseRecord(record, range) }
    : edit;
}

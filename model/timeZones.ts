import { normalizeText } from './text';
// The zones of the tz database's zone.tab, because Hermes has no Intl.supportedValuesOf.
import timeZoneNames from './timeZoneNames.json';

/** Splits "America/Indiana/Tell_City" into city "Tell City" and region "America, Indiana". */
export function parseTimeZone(timeZone: string): {
  city: string;
  region: string;
} {
  const segments = timeZone.replace(/_/g, ' ').split('/');
  return {
    city: segments[segments.length - 1],
    region: segments.slice(0, -1).join(', '),
  };
}

/** Returns the zones whose name contains `query`, with `pinnedTimeZones` first. */
export function searchTimeZones(
  query: string,
  pinnedTimeZones: readonly string[],
): string[] {
  const normalizedQuery = normalizeText(query.trim()).replace(/\s+/g, '_');
  return [...new Set([...pinnedTimeZones, ...timeZoneNames])].filter(timeZone =>
    timeZone.toLowerCase().includes(normalizedQuery),
  );
}

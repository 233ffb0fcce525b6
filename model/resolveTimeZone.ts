import { tzOffset } from '@date-fns/tz';

/** Renamed zones. A phone's time zone database may know only one of each pair. */
const ALIASES = [
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['UTC', 'GMT'],
];

const resolvedNames = new Map<string, string>();

function getEquivalentNames(timeZone: string): string[] {
  return [timeZone, ...(ALIASES.find(pair => pair.includes(timeZone)) ?? [])];
}

function findSupportedName(timeZone: string): string | undefined {
  return getEquivalentNames(timeZone).find(
    name => !Number.isNaN(tzOffset(name, new Date())),
  );
}

/** Returns a name for `timeZone` that this phone knows, or else its own zone. */
export function resolveTimeZone(timeZone: string): string {
  let name = resolvedNames.get(timeZone);
  if (name === undefined) {
    name =
      findSupportedName(timeZone) ??
      findSupportedName(Intl.DateTimeFormat().resolvedOptions().timeZone) ??
      '+00:00';
    resolvedNames.set(timeZone, name);
  }
  return name;
}

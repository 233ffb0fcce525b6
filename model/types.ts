// eslint-disable-next-line no-restricted-imports -- the generated wire types have no runtime code
import type { components } from '../services/api/schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type AccidentalPref = Schemas['AccidentalPref'];
export type Role = Schemas['Role'];

export type Team = Schemas['Team'];
export type TeamRole = Schemas['TeamRole'];
export type Member = Schemas['Member'];

/** A song without its chart text, as sync delivers it. */
export type SongSummary = Schemas['SongSummary'];
export type Song = Schemas['Song'];
export type SongFields = Omit<
  Song,
  'id' | 'teamId' | 'version' | 'updatedAt' | 'updatedBy'
>;

export type Service = Schemas['Service'];
export type SetlistItem = Schemas['SetlistItem'];
export type Assignment = Schemas['Assignment'];
export type ServiceFields = Omit<
  Service,
  'id' | 'teamId' | 'status' | 'rsvps' | 'version' | 'updatedAt' | 'updatedBy'
>;

export type RsvpStatus = Schemas['RsvpStatus'];
export type AwayPeriod = Schemas['AwayPeriod'];

/** Both "yyyy-MM-dd" dates are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** A point in a set, with the key in which it is played. */
export interface SetPosition {
  itemId: string;
  sectionIndex: number;
  /** Finds the section in another version of the chart. */
  sectionLabel?: string | null;
  /** Counts the earlier sections with the same label. */
  sectionOccurrence?: number;
  key: string;
}

export type LivePosition = SetPosition & { leaderId: string };

export type PersonalNote = Schemas['PersonalNote'];
export type SongRevision = Schemas['SongRevision'];
export type Notification = Schemas['Notification'];

/** The versioned records that sync delivers, by collection. */
export interface SyncedRecords {
  songs: SongSummary;
  services: Service;
  notes: PersonalNote;
  awayPeriods: AwayPeriod;
}

/** The same records in the form that a save sends and returns. */
export interface FullRecords extends Omit<SyncedRecords, 'songs'> {
  songs: Song;
}

export type Collection = keyof SyncedRecords;

export type ById<Value> = Readonly<Record<string, Value | undefined>>;

export interface ChartPrefs {
  fontSize: number;
  capo: number;
  scrollSpeed: number;
  lastKey: string | null;
}

export type ThemeName = 'dark' | 'light' | 'system';

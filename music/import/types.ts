/** The fields of a song that files carry. Absent values are null. */
export type SongFields = {
  title: string;
  author: string | null;
  /** The key of the chords as written. */
  originalKey: string;
  bpm: number | null;
  timeSig: string | null;
  tags: string[];
  youtubeUrl: string | null;
  spotifyUrl: string | null;
  copyright: string | null;
  ccliNumber: string | null;
  /** In the app's bracket syntax. */
  chartText: string;
};

export type ImportedSong = SongFields & {
  /** True when the file does not state `originalKey`. The user should confirm it. */
  isKeyGuessed: boolean;
  /** What was left out or changed, fit to show to the user. */
  warnings: string[];
};

export type MetadataName =
  | 'title'
  | 'subtitle'
  | 'author'
  | 'key'
  | 'capo'
  | 'tempo'
  | 'time'
  | 'tag'
  | 'copyright'
  | 'ccli'
  | 'youtube'
  | 'spotify'
  | 'order'
  | 'transpose'
  | 'unused';

export type MetadataEntry = { name: MetadataName; value: string };

/** What a format's reader finds, before defaults and key inference. */
export type ParsedSong = {
  metadata: MetadataEntry[];
  chartLines: string[];
  warnings: string[];
};

/** One classified line of a text file. */
export type SourceLine =
  | ({ kind: 'metadata' } & MetadataEntry)
  | { kind: 'heading'; label: string }
  /** `{start_of_chorus}`, whose label is the default for its type. */
  | { kind: 'sectionStart'; label: string }
  | { kind: 'sectionEnd' }
  /** Chords positioned by column, for the lyrics below. */
  | { kind: 'chords'; text: string }
  /** Lyrics without chords. */
  | { kind: 'lyrics'; text: string }
  /** A line that is already in bracket syntax. */
  | { kind: 'chart'; text: string }
  | { kind: 'warning'; message: string }
  | { kind: 'blank' };

export const MAX_SONG_FILE_BYTES = 10_000_000;

const REASONS = {
  empty: 'This file has no lyrics or chords in it.',
  too_large: `This file is larger than ${MAX_SONG_FILE_BYTES / 1_000_000} MB. Split it into smaller files.`,
  encoding:
    "This file's text encoding isn't UTF-8, so some letters would come out wrong. Save it as UTF-8 and import it again.",
  pdf: 'This file is a PDF. Use Import PDF for it.',
  unsupported_format:
    "This isn't a ChordPro, OnSong, OpenSong or plain text file. Save the song as plain text and import it again.",
  damaged: 'This OpenSong file is damaged. Export it from OpenSong again.',
};

export type ImportErrorCode = keyof typeof REASONS;

/** A file that cannot be imported. `message` is fit to show to the user. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode) {
    super(REASONS[code]);
    this.name = 'ImportError';
    this.code = code;
  }
}

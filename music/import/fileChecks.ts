import { ImportError, MAX_SONG_FILE_BYTES } from './ImportError';

// React Native's types omit this global, which the app's entry point installs.
declare const TextDecoder: new (
  encoding: string,
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

const SIGNATURE_LENGTH = 16;

/** ZIP (Word, OnSong backups), legacy Word, RTF, PNG, JPEG and SQLite. */
const UNSUPPORTED_SIGNATURES = [
  'PK\x03\x04',
  '\xd0\xcf\x11',
  '{\\rtf',
  '\x89PNG',
  '\xff\xd8\xff',
  'SQLite format',
];

/** Throws an `ImportError` when the size or first characters rule out a song file. */
export function checkFileType(signature: string, size: number): void {
  if (signature.startsWith('%PDF-')) {
    throw new ImportError('pdf');
  }
  if (UNSUPPORTED_SIGNATURES.some(prefix => signature.startsWith(prefix))) {
    throw new ImportError('unsupported_format');
  }
  if (size > MAX_SONG_FILE_BYTES) {
    throw new ImportError('too_large');
  }
}

/** Decodes UTF-8. Throws an `ImportError` for any other encoding or file type. */
export function decodeSongFile(bytes: Uint8Array): string {
  checkFileType(
    String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH)),
    bytes.length,
  );
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new ImportError('encoding');
  }
}

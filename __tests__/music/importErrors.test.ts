import { decodeSongFile, importSongs, MAX_SONG_FILE_BYTES } from '../../music';

function importBytes(bytes: Uint8Array) {
  return importSongs(decodeSongFile(bytes), 'song.txt');
}

describe('song files', () => {
  it('decodes UTF-8 with a BOM', () => {
    expect(importBytes(Buffer.from('\ufeff[G]Señor'))[0].chartText).toBe(
      '[G]Señor',
    );
  });

  it.each(['latin1', 'utf16le'] as const)(
    'names the encoding of a file saved as %s',
    encoding => {
      expect(() => importBytes(Buffer.from('[G]Señor', encoding))).toThrow(
        /encoding isn't UTF-8/,
      );
    },
  );

  it('refuses text that a lenient decoder garbled', () => {
    expect(() => importSongs('[G]Se\ufffdor', 'song.txt')).toThrow(
      /encoding isn't UTF-8/,
    );
  });

  it.each([
    ['empty', ' \n# Only a comment\n'],
    ['pdf', '%PDF-1.7\n\xe2\xe3'],
    ['unsupported_format', 'PK\x03\x04\xff'],
    ['unsupported_format', '{\\rtf1 Light}'],
    ['unsupported_format', '<!DOCTYPE html><html></html>'],
    [
      'unsupported_format',
      '<song><lyrics><verse>Light</verse></lyrics></song>',
    ],
    ['damaged', '<song><lyrics>Light'],
  ])('throws the code %s for %j', (code, content) => {
    expect(() => importBytes(Buffer.from(content, 'latin1'))).toThrow(
      expect.objectContaining({ name: 'ImportError', code }),
    );
  });

  it('refuses a file over the size limit', () => {
    expect(() =>
      decodeSongFile(new Uint8Array(MAX_SONG_FILE_BYTES + 1)),
    ).toThrow('larger than 10 MB');
  });
});

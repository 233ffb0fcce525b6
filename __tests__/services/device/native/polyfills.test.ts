beforeAll(() => {
  delete globalThis.TextDecoder;
  require('../../../../services/device/native/polyfills');
});

test('TextDecoder decodes UTF-8 and removes the byte order mark', () => {
  const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, 0xc3, 0xb1);

  expect(new TextDecoder('utf-8', { fatal: true }).decode(bytes)).toBe('ñ');
});

test('TextDecoder with fatal throws on Latin-1', () => {
  const decoder = new TextDecoder('utf-8', { fatal: true });

  expect(() => decoder.decode(Uint8Array.of(0x53, 0x65, 0xf1, 0x6f))).toThrow();
});

test('URL does not take the host from an @ in the path', () => {
  expect(new URL('https://example.org/@youtube.com').hostname).toBe(
    'example.org',
  );
});

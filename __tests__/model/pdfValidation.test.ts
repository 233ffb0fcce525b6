import {
  getPdfPageCountError,
  getPdfSizeError,
  hasPdfHeader,
} from '../../model/pdfValidation';

const LIMIT_BYTES = 15 * 1024 * 1024;

test('15 MB is accepted and one more byte is not', () => {
  expect(getPdfSizeError(LIMIT_BYTES)).toBeNull();
  expect(getPdfSizeError(LIMIT_BYTES + 1)).toBe(
    'This PDF is 15.1 MB. The limit is 15 MB.',
  );
});

test('20 pages are accepted and 21 are not', () => {
  expect(getPdfPageCountError(20)).toBeNull();
  expect(getPdfPageCountError(21)).toBe(
    'This PDF has 21 pages. The limit is 20.',
  );
});

test.each([
  ['%PDF-1.7', true],
  ['\r\n\r\n%PDF-1.4', true],
  ['[G]Amazing grace', false],
  ['', false],
])('hasPdfHeader of %j is %s', (text, expected) => {
  expect(hasPdfHeader(Buffer.from(text))).toBe(expected);
});

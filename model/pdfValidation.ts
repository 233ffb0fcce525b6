const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MAX_PDF_MEGABYTES = 15;
const MAX_PDF_PAGE_COUNT = 20;
/** PDF readers accept the header anywhere in this many leading bytes. */
const HEADER_SEARCH_LENGTH = 1024;

/** Rounds up, so a size over a limit never reads as the limit. */
export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB`
    : `${Math.ceil((10 * byteCount) / MEGABYTE) / 10} MB`;
}

export function getPdfSizeError(byteCount: number): string | null {
  return byteCount > MAX_PDF_MEGABYTES * MEGABYTE
    ? `This PDF is ${formatFileSize(byteCount)}. The limit is ${MAX_PDF_MEGABYTES} MB.`
    : null;
}

export function getPdfPageCountError(pageCount: number): string | null {
  return pageCount > MAX_PDF_PAGE_COUNT
    ? `This PDF has ${pageCount} pages. The limit is ${MAX_PDF_PAGE_COUNT}.`
    : null;
}

export function hasPdfHeader(bytes: Uint8Array): boolean {
  const leadingBytes = bytes.subarray(0, HEADER_SEARCH_LENGTH);
  return String.fromCharCode(...leadingBytes).includes('%PDF-');
}

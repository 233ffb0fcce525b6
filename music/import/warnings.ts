const MAX_QUOTE_LENGTH = 60;

/** The warning for `text` of a file that the imported song does not keep. */
export function formatOmission(text: string): string {
  const quote =
    text.length > MAX_QUOTE_LENGTH
      ? `${text.slice(0, MAX_QUOTE_LENGTH)}…`
      : text;
  return `Left out “${quote}”.`;
}

const HEADING = /^ *\{([^{}]*)\} *$/;

export function splitLines(text: string): string[] {
  return text.split(/\r\n|\r|\n/);
}

/** The label of a `{Verse 1}` line, or null for any other line. */
export function parseHeading(line: string): string | null {
  return HEADING.exec(line)?.[1].trim() || null;
}

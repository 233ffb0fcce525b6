import type { ReactTestInstance } from 'react-test-renderer';

/** Throws for a string outside `Text`, which is an error on a phone but not in the test renderer. */
export function assertNoRawText({ type, children }: ReactTestInstance): void {
  if (String(type) === 'Text') {
    return;
  }
  for (const child of children) {
    if (typeof child === 'string') {
      throw new Error(`String "${child}" is rendered outside a Text component`);
    }
    assertNoRawText(child);
  }
}

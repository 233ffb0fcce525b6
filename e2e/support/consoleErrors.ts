import type { BrowserContext, Page } from '@playwright/test';

type ConsoleLog = { errors: string[]; allowedPatterns: RegExp[] };

const logsByContext = new WeakMap<BrowserContext, ConsoleLog>();

/** Starts recording, and returns a function that lists the errors that were not allowed. */
export function recordConsoleErrors(context: BrowserContext): () => string[] {
  const log: ConsoleLog = { errors: [], allowedPatterns: [] };
  logsByContext.set(context, log);
  context.on('console', message => {
    if (message.type() === 'error') {
      log.errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', webError => {
    const error = webError.error();
    log.errors.push(error.stack || error.message);
  });
  return () =>
    log.errors.filter(
      error => !log.allowedPatterns.some(pattern => pattern.test(error)),
    );
}

export function allowConsoleError(page: Page, pattern: RegExp): void {
  logsByContext.get(page.context())?.allowedPatterns.push(pattern);
}

import type { Page } from '@playwright/test';

const MIN_SUSPENDED_DELAY_MS = 2000;

/** Drops later timeouts of MIN_SUSPENDED_DELAY_MS or more, so that a toast or a pending request outlasts its screenshots. */
export function suspendTimeouts(page: Page): Promise<void> {
  return page.evaluate(minDelay => {
    const startTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (callback: () => void, delay = 0, ...args: unknown[]) =>
        delay < minDelay ? startTimeout(callback, delay, ...args) : 0,
    });
  }, MIN_SUSPENDED_DELAY_MS);
}

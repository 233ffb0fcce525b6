/** Puts the preview's stand-ins into states that a phone reaches by itself. */
import type { Page } from '@playwright/test';

/** Lets the file store write `fileCount` more files, and leaves later writes pending. */
export function holdFileWrites(page: Page, fileCount: number): Promise<void> {
  return page.evaluate(allowedCount => {
    const { put } = Cache.prototype;
    let callCount = 0;
    Cache.prototype.put = function (...args) {
      callCount += 1;
      return callCount > allowedCount
        ? new Promise(() => {})
        : put.apply(this, args);
    };
  }, fileCount);
}

/** Lets the file store read `fileCount` more files, slowly enough to report progress, and leaves later reads pending. */
export function holdFileReads(page: Page, fileCount: number): Promise<void> {
  return page.evaluate(allowedCount => {
    const READ_DELAY_MS = 100;
    const { match } = Cache.prototype;
    let callCount = 0;
    Cache.prototype.match = async function (...args) {
      callCount += 1;
      await new Promise(resolve => {
        if (callCount <= allowedCount) {
          setTimeout(resolve, READ_DELAY_MS);
        }
      });
      return match.apply(this, args);
    };
  }, fileCount);
}

export function denyNotifications(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.areNotificationsDenied = true;
  });
}

/** Makes `Device.getTimeZone` throw. */
export function failTimeZoneReads(page: Page): Promise<void> {
  return page.evaluate(() => {
    Intl.DateTimeFormat.prototype.resolvedOptions = () => {
      throw new Error('The time zone is unavailable');
    };
  });
}

/** Reloads the app, and leaves its read of the whole cache pending. */
export async function reloadWithPartialCache(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Object.defineProperty(window, 'deviceSeed', { value: undefined });
    IDBObjectStore.prototype.getAllKeys = () => ({}) as IDBRequest;
  });
  await page.reload();
}

import type { Page } from '@playwright/test';
import { allowConsoleError } from './consoleErrors';
import { API_URL, PREVIEW_URL } from './servers';

const API_PATTERN = `${API_URL}/**`;
const PREVIEW_PATTERN = `${PREVIEW_URL}/**`;
const NETWORK_ERROR_PATTERN = /net::ERR_|WebSocket connection/;

/** Airplane mode. The page can still be reloaded, as an installed app can be restarted. */
export async function goOffline(page: Page): Promise<void> {
  const context = page.context();
  allowConsoleError(page, NETWORK_ERROR_PATTERN);
  // A fulfilled page has no IP address, so Chromium treats its API requests as public-to-loopback.
  await context.grantPermissions(['local-network-access'], {
    origin: PREVIEW_URL,
  });
  await context.route(PREVIEW_PATTERN, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
}

/** The device reports a connection, but every API request fails. */
export async function blockApi(page: Page): Promise<void> {
  allowConsoleError(page, NETWORK_ERROR_PATTERN);
  await page.context().route(API_PATTERN, route => route.abort());
}

/** Undoes goOffline and blockApi. */
export async function goOnline(page: Page): Promise<void> {
  const context = page.context();
  await context.unroute(API_PATTERN);
  await context.setOffline(false);
}

/** Leaves requests to `route` (a glob such as `/songs/*`) pending until the returned function is called. */
export async function holdRequests(
  page: Page,
  route: string,
): Promise<() => void> {
  let releaseRequests!: () => void;
  const released = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await page.route(API_URL + route, async request => {
    await released;
    await request.fallback();
  });
  return releaseRequests;
}

/** Answers requests to `route` with a 500 until the returned function is called. */
export async function failRequests(
  page: Page,
  route: string,
): Promise<() => Promise<void>> {
  allowErrorStatus(page, 500);
  await page.route(API_URL + route, request =>
    request.fulfill({
      status: 500,
      json: { code: 'server_error', message: 'Something went wrong.' },
    }),
  );
  return () => page.unroute(API_URL + route);
}

/** Declares that the test provokes a response with `status`, which Chromium logs as an error. */
export function allowErrorStatus(page: Page, status: number): void {
  allowConsoleError(page, new RegExp(`responded with a status of ${status}`));
}

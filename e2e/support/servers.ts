import type { PlaywrightTestConfig } from '@playwright/test';
import { databaseUrl } from '../../dev/scripts/environment';
import { ROOT_DIRECTORY } from '../../dev/scripts/paths';

// These differ from the ports of `npm run dev`, so that both can run at once.
const API_PORT = '8010';
const PREVIEW_PORT = '8092';

export const API_URL = process.env.API_URL ?? `http://localhost:${API_PORT}`;
export const PREVIEW_URL =
  process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;

/** Returns DATABASE_URL with `_e2e` appended to the database name. */
function getTestDatabaseUrl(): string {
  const url = new URL(databaseUrl);
  url.pathname += '_e2e';
  return url.href;
}

const commonOptions = {
  cwd: ROOT_DIRECTORY,
  env: { API_PORT, PREVIEW_PORT, DATABASE_URL: getTestDatabaseUrl() },
  timeout: 600_000,
};

/** The servers to start: none when PREVIEW_URL and API_URL name running ones. */
export const webServers: PlaywrightTestConfig['webServer'] =
  process.env.PREVIEW_URL && process.env.API_URL
    ? []
    : [
        {
          ...commonOptions,
          command: 'npm run dev:api',
          url: `${API_URL}/health`,
        },
        {
          ...commonOptions,
          command: 'npx tsx dev/scripts/preview.ts --release',
          url: PREVIEW_URL,
        },
      ];

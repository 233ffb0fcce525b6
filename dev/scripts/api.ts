import { spawnSync } from 'node:child_process';
import type { ConcurrentlyCommandInput } from 'concurrently';
import { apiHost, apiPort } from './environment';
import { SERVER_DIRECTORY } from './paths';
import { requireFreePort, requireServerPackages } from './prerequisites';

const MANAGE_COMMAND = 'poetry run python manage.py';
const DJANGO_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PYTHONUNBUFFERED: '1',
};

export function createApiCommand(
  extraArguments: string[] = [],
): ConcurrentlyCommandInput {
  return {
    name: 'api',
    command: [
      `${MANAGE_COMMAND} serve_dev --host ${apiHost} --port ${apiPort}`,
      ...extraArguments,
    ].join(' '),
    cwd: SERVER_DIRECTORY,
    env: DJANGO_ENVIRONMENT,
  };
}

/**
 * Checks the API's prerequisites, then creates, migrates and seeds its database.
 * Returns the list of test logins, or exits on failure.
 */
export async function prepareApi(): Promise<string> {
  await requireFreePort(apiPort, 'API_PORT');
  requireServerPackages();
  const { status, stdout } = spawnSync(
    `${MANAGE_COMMAND} prepare_dev_database`,
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...DJANGO_ENVIRONMENT },
      shell: true,
      stdio: ['ignore', 'pipe', 'inherit'],
      encoding: 'utf8',
    },
  );
  if (status !== 0) {
    process.exit(1);
  }
  return stdout;
}

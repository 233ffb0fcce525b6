import { spawnSync } from 'node:child_process';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SERVER_DIRECTORY } from './paths';

const PORT_POLL_INTERVAL_MS = 500;

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export function requireServerPackages(): void {
  const { error, status } = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import rest_framework, psycopg'],
    { cwd: SERVER_DIRECTORY },
  );
  if (error) {
    exitWithMessage(
      'Poetry is not on PATH. Install it (https://python-poetry.org), then run: poetry -C server install',
    );
  }
  if (status !== 0) {
    exitWithMessage(
      "The server's packages are not installed. Run: poetry -C server install",
    );
  }
}

function isPortInUse(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = net.connect({ host: 'localhost', port }, () => {
      socket.destroy();
      resolve(true);
    });
    socket.once('error', () => resolve(false));
  });
}

export async function requireFreePort(
  port: number,
  variableName: string,
): Promise<void> {
  if (await isPortInUse(port)) {
    exitWithMessage(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
}

export async function waitForPort(port: number): Promise<void> {
  while (!(await isPortInUse(port))) {
    // An unreferenced timer lets the process exit when a server fails to start.
    await sleep(PORT_POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

/** `npm run test:server`: pytest, with the defaults of dev/.env. */
import { spawnSync } from 'node:child_process';
import './environment';
import { SERVER_DIRECTORY } from './paths';
import { requireServerPackages } from './prerequisites';

requireServerPackages();
const { status } = spawnSync(
  'poetry',
  ['run', 'pytest', ...process.argv.slice(2)],
  { cwd: SERVER_DIRECTORY, stdio: 'inherit' },
);
process.exit(status ?? 1);

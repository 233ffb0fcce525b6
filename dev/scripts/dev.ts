/** `npm run dev`: the dev server, Metro for phones, and the browser preview. */
import { createApiCommand, prepareApi } from './api';
import { apiPort, apiUrl, metroPort, previewPort } from './environment';
import { requireFreePort, waitForPort } from './prerequisites';
import { runCommands } from './runCommands';

/** Prints after the servers' start-up output, so that it stays on screen. */
async function printSummary(testLogins: string): Promise<void> {
  await Promise.all([apiPort, metroPort, previewPort].map(waitForPort));
  console.log(`
Browser preview   http://localhost:${previewPort}
API               ${apiUrl}
Metro for phones  http://localhost:${metroPort}

${testLogins}
The first page load builds the app, which takes about a minute. Ctrl-C stops everything.
`);
}

async function startDevelopment(): Promise<void> {
  await requireFreePort(metroPort, 'METRO_PORT');
  await requireFreePort(previewPort, 'PREVIEW_PORT');
  const testLogins = await prepareApi();

  printSummary(testLogins);
  await runCommands([
    createApiCommand(['--reload']),
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${metroPort}`,
    },
    { name: 'preview', command: 'tsx dev/scripts/preview.ts' },
  ]);
}

startDevelopment();

/** `npm run dev:api`: the dev server alone. */
import { createApiCommand, prepareApi } from './api';
import { apiUrl } from './environment';
import { runCommands } from './runCommands';

async function startApi(): Promise<void> {
  const testLogins = await prepareApi();
  console.log(`API  ${apiUrl}\n\n${testLogins}`);
  await runCommands([createApiCommand()]);
}

startApi();

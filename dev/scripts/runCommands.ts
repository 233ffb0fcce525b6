import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

/** Runs `commands` side by side. Ctrl-C, or the exit of any one, stops them all. */
export async function runCommands(
  commands: ConcurrentlyCommandInput[],
): Promise<void> {
  try {
    await concurrently(commands, {
      killOthersOn: ['failure', 'success'],
      prefixColors: ['auto'],
    }).result;
  } catch {
    // concurrently has already printed the exit code of each command.
    process.exitCode = 1;
  }
}

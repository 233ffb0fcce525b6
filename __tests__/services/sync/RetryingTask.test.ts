import { MAX_RETRY_DELAY_MS } from '../../../services/sync/backoff';
import { RetryingTask } from '../../../services/sync/RetryingTask';
import { flushPromises } from '../../support/TestDevice';

function startTask(work: () => Promise<void>) {
  const task = new RetryingTask(work);
  task.start();
  return task;
}

beforeEach(() => jest.useFakeTimers());

it('merges the calls made during a run into one more run', async () => {
  let finishFirstRun = () => {};
  const work = jest
    .fn()
    .mockReturnValueOnce(
      new Promise<void>(resolve => (finishFirstRun = resolve)),
    );
  const task = startTask(work);
  task.run();
  await flushPromises();

  const laterRuns = [task.run(), task.run()];
  finishFirstRun();
  await Promise.all(laterRuns);

  expect(work).toHaveBeenCalledTimes(2);
});

it('doubles the delay between retries up to the maximum', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const startTime = Date.now();
  const runSeconds: number[] = [];
  const task = startTask(async () => {
    runSeconds.push((Date.now() - startTime) / 1000);
    throw new Error('offline');
  });

  await task.run();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(runSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('does not retry once stopped', async () => {
  const work = jest.fn().mockRejectedValue(new Error('offline'));
  const task = startTask(work);
  await task.run();

  task.stop();
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(work).toHaveBeenCalledTimes(1);
});

const INITIAL_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff, with jitter so that devices do not retry in step. */
export function getRetryDelayMs(retryCount: number): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** retryCount,
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

import { getRetryDelayMs } from './backoff';
import { Mutex } from './Mutex';

/** Runs `task` one call at a time, and again with backoff when it rejects. */
export class RetryingTask {
  private readonly mutex = new Mutex();
  private nextRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;
  private retryCount = 0;
  private isStarted = false;

  constructor(private readonly task: () => Promise<void>) {}

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    this.cancelRetry();
  }

  /**
   * Resolves, and never rejects, once a run that began after this call has
   * ended. Calls made during a run share the next one.
   */
  run(): Promise<void> {
    this.nextRun ??= this.mutex.runExclusive(() => this.runOnce());
    return this.nextRun;
  }

  /** Like `run`, except that a scheduled retry keeps its delay. */
  runUnlessBackingOff(): void {
    if (this.retryTimer === null) {
      this.run();
    }
  }

  /** Runs `otherTask` between two runs of this task. */
  runExclusive(otherTask: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(otherTask);
  }

  scheduleRetry(): void {
    if (this.isStarted && this.retryTimer === null) {
      const delayMs = getRetryDelayMs(this.retryCount++);
      this.retryTimer = setTimeout(() => this.run(), delayMs);
    }
  }

  private async runOnce(): Promise<void> {
    this.nextRun = null;
    this.cancelRetry();
    if (!this.isStarted) {
      return;
    }
    try {
      await this.task();
      this.retryCount = 0;
    } catch {
      this.scheduleRetry();
    }
  }

  private cancelRetry(): void {
    if (this.retryTimer !== null) {
      clearTimeout(this.retryTimer);
      this.retryTimer = null;
    }
  }
}

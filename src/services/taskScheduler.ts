import type {CancelTimer, Clock} from './clock';

/** Coalesces a burst of requests, and lets the save that caused it finish first. */
const START_DELAY_MS = 100;
const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface TaskScheduler {
  requestRun(): void;
  stopRuns(): void;
}

/**
 * Never overlaps two runs. `runTask` must not reject; if it resolves to false,
 * it is retried with exponential back-off.
 */
export function createTaskScheduler(
  clock: Clock,
  runTask: () => Promise<boolean>,
): TaskScheduler {
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let cancelTimer: CancelTimer | null = null;

  function scheduleRun(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = isStopped ? null : clock.setTimer(startRun, delayMs);
  }

  async function startRun(): Promise<void> {
    isRequested = false;
    isRunning = true;
    const isComplete = await runTask();
    isRunning = false;
    if (isComplete) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    }
    if (isRequested) {
      scheduleRun(START_DELAY_MS);
    } else if (!isComplete) {
      scheduleRun(retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  return {
    requestRun() {
      if (!isRequested && !isRunning) {
        scheduleRun(START_DELAY_MS);
      }
      isRequested = true;
    },
    stopRuns() {
      isStopped = true;
      cancelTimer?.();
    },
  };
}

import type {CancelTimer, Clock} from '../clock';

/** Coalesces a burst of requests, and keeps a pass off the path of a save. */
const START_DELAY_MS = 100;
const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface PassScheduler {
  requestPass(): void;
  stopPasses(): void;
}

/**
 * Runs one pass at a time. `runPass` must not reject; if it resolves to false,
 * it is retried with exponential back-off.
 */
export function createPassScheduler(
  clock: Clock,
  runPass: () => Promise<boolean>,
): PassScheduler {
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let cancelTimer: CancelTimer | null = null;

  function schedulePass(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = isStopped ? null : clock.setTimer(startPass, delayMs);
  }

  async function startPass(): Promise<void> {
    isRequested = false;
    isRunning = true;
    const isComplete = await runPass();
    isRunning = false;
    if (isComplete) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    }
    if (isRequested) {
      schedulePass(START_DELAY_MS);
    } else if (!isComplete) {
      schedulePass(retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  return {
    requestPass() {
      if (!isRequested && !isRunning) {
        schedulePass(START_DELAY_MS);
      }
      isRequested = true;
    },
    stopPasses() {
      isStopped = true;
      cancelTimer?.();
    },
  };
}

export type CancelTimer = () => void;

/** Wall-clock time and timers; tests substitute simulated time. */
export interface Clock {
  /** Milliseconds since the epoch. The device's clock may be wrong. */
  getTimeMs(): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise(resolve => clock.setTimer(resolve, delayMs));
}

/** Returns the current time in ISO format. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}

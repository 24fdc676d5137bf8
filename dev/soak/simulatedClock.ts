import {setImmediate as flushMicrotasks} from 'node:timers/promises';
import type {CancelTimer, Clock} from '../../src/services/clock';

const START_TIME_MS = Date.parse('2027-01-01T00:00:00Z');

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

/** Time that passes only when it is advanced. */
export class SimulatedClock implements Clock {
  private timeMs = START_TIME_MS;
  /** In order of due time, then of creation. */
  private timers: Timer[] = [];

  getTimeMs(): number {
    return this.timeMs;
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = {dueTimeMs: this.timeMs + delayMs, callback};
    const index = this.timers.findLastIndex(
      other => other.dueTimeMs <= timer.dueTimeMs,
    );
    this.timers.splice(index + 1, 0, timer);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }

  hasTimers(): boolean {
    return this.timers.length > 0;
  }

  /** Runs each timer that falls due, and the promise callbacks that follow from it. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTimeMs = this.timeMs + durationMs;
    await flushMicrotasks();
    while (this.hasTimers() && this.timers[0].dueTimeMs <= endTimeMs) {
      await this.runNextTimer();
    }
    this.timeMs = endTimeMs;
  }

  /** Advances time until `promise` settles. */
  async runUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => {
      isSettled = true;
    });
    await flushMicrotasks();
    while (!isSettled) {
      await this.runNextTimer();
    }
    return promise;
  }

  private async runNextTimer(): Promise<void> {
    const timer = this.timers.shift();
    if (!timer) {
      throw new Error('The promise is still pending and no timer is scheduled');
    }
    this.timeMs = timer.dueTimeMs;
    timer.callback();
    await flushMicrotasks();
  }
}

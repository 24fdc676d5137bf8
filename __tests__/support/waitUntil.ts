import {setTimeout as sleep} from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 5;

/** Repeats `assertion` until it does not throw. After the timeout its error propagates. */
export async function waitUntil(assertion) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      return await assertion();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return assertion();
}

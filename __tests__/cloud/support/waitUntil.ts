import {setTimeout as sleep} from 'node:timers/promises';

const TIMEOUT_MS = 60_000;

export async function waitUntil(isConditionMet) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!isConditionMet()) {
    if (Date.now() > deadline) {
      throw new Error(`Not met within ${TIMEOUT_MS} ms: ${isConditionMet}`);
    }
    await sleep(2);
  }
}

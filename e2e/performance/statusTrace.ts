import type {Page} from '@playwright/test';
import type {EngineStatus} from '../../src/types/engineStatus';

/** Samples the engine's status until the returned function is called, which returns the samples. */
export async function startStatusTrace(
  page: Page,
): Promise<() => Promise<EngineStatus[]>> {
  const trace = await page.evaluateHandle(() => {
    const {readStatus} = window.gatefold.getEngine(0);
    const samples = [readStatus()];
    const timer = setInterval(() => samples.push(readStatus()), 10);
    return {readStatus, samples, timer};
  });
  return () =>
    trace.evaluate(({readStatus, samples, timer}) => {
      clearInterval(timer);
      return [...samples, readStatus()];
    });
}

import {findWorstCase} from '../../../dev/quality/worstCase';

/** Asserts `measure(seed) <= limit` for seeds 1 to `seedCount`; a failure shows the worst seed. */
export function expectLimitForAllSeeds(seedCount, limit, measure) {
  const worstCase = findWorstCase(seedCount, measure);
  const violation = worstCase.value <= limit ? null : {...worstCase, limit};
  expect(violation).toBeNull();
}

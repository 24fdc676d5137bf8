export interface WorstCase {
  value: number;
  seed: number;
}

/** Returns the largest result of `measure` over seeds 1 to `seedCount`; NaN counts as largest. */
export function findWorstCase(
  seedCount: number,
  measure: (seed: number) => number,
): WorstCase {
  let worstCase = {value: -Infinity, seed: 0};
  for (let seed = 1; seed <= seedCount; seed++) {
    const value = measure(seed);
    if (value > worstCase.value || Number.isNaN(value)) {
      worstCase = {value, seed};
    }
  }
  return worstCase;
}

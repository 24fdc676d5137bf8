/**
 * The three engine formulas that the pad repeats so that it can draw while no
 * audio runs. A test holds them equal to the engine's.
 */

/** Indexed by zone. */
export const DIVISION_LABELS = [
  '1',
  '1/2',
  '1/4',
  '1/4T',
  '1/8',
  '1/8T',
  '1/16',
  '1/16T',
  '1/32',
  '1/64',
] as const;

export const ZONE_COUNT = DIVISION_LABELS.length;

/** A roll reverses above this y. */
export const REVERSE_THRESHOLD = 0.85;

export function getZoneIndex(x: number): number {
  'worklet';
  return Math.min(ZONE_COUNT - 1, Math.floor(x * ZONE_COUNT));
}

export function getFreeHz(x: number, minHz: number, maxHz: number): number {
  'worklet';
  return minHz * (maxHz / minHz) ** x;
}

export function getEnvelopeLevel(
  phase: number,
  riseFall: number,
  curve: number,
): number {
  'worklet';
  const rise = Math.min(0.99, Math.max(0.01, riseFall));
  const ramp = phase < rise ? phase / rise : (1 - phase) / (1 - rise);
  return ramp ** (2 ** (curve * 3));
}

/**
 * The sound rules' formulas in double precision. They repeat the engine's and
 * the display's on purpose: a reference must share no code with what it checks.
 */

/** Each zone's label and its length in whole notes, left to right. */
export const DIVISIONS = [
  ['1', 1],
  ['1/2', 1 / 2],
  ['1/4', 1 / 4],
  ['1/4T', 1 / 6],
  ['1/8', 1 / 8],
  ['1/8T', 1 / 12],
  ['1/16', 1 / 16],
  ['1/16T', 1 / 24],
  ['1/32', 1 / 32],
  ['1/64', 1 / 64],
] as const;

export type Division = (typeof DIVISIONS)[number][0];

export interface EnvelopeShape {
  riseFall: number;
  curve: number;
  depth: number;
}

export function getDivisionIndex(division: Division): number {
  return DIVISIONS.findIndex(([label]) => label === division);
}

/** Returns the x of the centre of the zone of `division`. */
export function getDivisionX(division: Division): number {
  return (getDivisionIndex(division) + 0.5) / DIVISIONS.length;
}

export function getCycleSeconds(division: Division, bpm: number): number {
  const [, wholeNotes] = DIVISIONS[getDivisionIndex(division)];
  return (60 / bpm) * 4 * wholeNotes;
}

export function getReferenceGain(phase: number, shape: EnvelopeShape): number {
  const ratio = Math.min(Math.max(shape.riseFall, 0.01), 0.99);
  const exponent = Math.pow(2, shape.curve * 3);
  const envelope =
    phase < ratio
      ? Math.pow(phase / ratio, exponent)
      : Math.pow((1 - phase) / (1 - ratio), exponent);
  return 1 - shape.depth * (1 - envelope);
}

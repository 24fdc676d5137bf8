import {SETTING_RANGES} from '../../types/settings';

const {min: MIN_BPM, max: MAX_BPM} = SETTING_RANGES.standaloneBpm;

/** A decimal number with a point or a comma, optionally followed by its unit. */
const BPM_PATTERN = /^(\d+(?:[.,]\d*)?)\s*(?:bpm)?$/i;

export const BPM_RANGE_MESSAGE = `Enter a tempo from ${MIN_BPM} to ${MAX_BPM} BPM.`;

/** Returns null unless `text` is a tempo within the allowed range. */
export function parseBpm(text: string): number | null {
  // NFKC converts the full-width digits of East Asian keyboards.
  const match = BPM_PATTERN.exec(text.normalize('NFKC').trim());
  if (match === null) {
    return null;
  }
  const bpm = Number(match[1].replace(',', '.'));
  return bpm >= MIN_BPM && bpm <= MAX_BPM ? bpm : null;
}

export function formatBpm(bpm: number): string {
  return String(Number(bpm.toFixed(2)));
}

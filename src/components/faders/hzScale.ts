import {getFreeHz} from '../../services/engine/displayFormulas';
import {SETTING_RANGES} from '../../types/settings';

// Both faders share one logarithmic scale, so their heights are comparable.
const SCALE_MIN_HZ = SETTING_RANGES.minHz.min;
const SCALE_MAX_HZ = SETTING_RANGES.maxHz.max;

/** Returns 0 at the bottom of the fader and 1 at the top. */
export function getFaderPosition(hz: number): number {
  return Math.log(hz / SCALE_MIN_HZ) / Math.log(SCALE_MAX_HZ / SCALE_MIN_HZ);
}

/** Rounds to two significant digits, so that a finger can reach values such as 1 and 16. */
export function getFaderHz(position: number): number {
  const clampedPosition = Math.min(1, Math.max(0, position));
  return Number(
    getFreeHz(clampedPosition, SCALE_MIN_HZ, SCALE_MAX_HZ).toPrecision(2),
  );
}

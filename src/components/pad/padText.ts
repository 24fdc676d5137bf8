import {
  DIVISION_LABELS,
  ZONE_COUNT,
  getFreeHz,
  getZoneIndex,
} from '../../services/engine/displayFormulas';
import type {EffectSettings} from '../../types/settings';
import type {PadState} from './padState';

/** The settings that map x to a rate. */
export type RateSettings = Pick<EffectSettings, 'beatMode' | 'minHz' | 'maxHz'>;

export function selectRateSettings({
  effect,
}: {
  effect: EffectSettings;
}): RateSettings {
  return {beatMode: effect.beatMode, minHz: effect.minHz, maxHz: effect.maxHz};
}

export function getZoneCenter(zoneIndex: number): number {
  return (zoneIndex + 0.5) / ZONE_COUNT;
}

export function formatHz(hz: number): string {
  'worklet';
  return `${Number(hz.toFixed(hz < 1 ? 2 : 1))} Hz`;
}

export function formatRateAt(x: number, settings: RateSettings): string {
  'worklet';
  return settings.beatMode === 'beat'
    ? DIVISION_LABELS[getZoneIndex(x)]
    : formatHz(getFreeHz(x, settings.minHz, settings.maxHz));
}

/** Returns one label per zone; in Free Hz, the frequency at the zone's centre. */
export function getZoneLabels({
  beatMode,
  minHz,
  maxHz,
}: RateSettings): readonly string[] {
  return beatMode === 'beat'
    ? DIVISION_LABELS
    : DIVISION_LABELS.map((_, zoneIndex) =>
        getFreeHz(getZoneCenter(zoneIndex), minHz, maxHz).toPrecision(2),
      );
}

export const IDLE_READOUT_TITLE = 'Ready';

/** Returns the sounding rate or, while nothing sounds, the rate under the cursor. */
export function formatReadoutTitle(
  state: PadState,
  settings: RateSettings,
): string {
  'worklet';
  if (state.isEngaged) {
    return state.divisionIndex < 0
      ? formatHz(state.hz)
      : DIVISION_LABELS[state.divisionIndex];
  }
  return state.isHeld ? formatRateAt(state.x, settings) : IDLE_READOUT_TITLE;
}

export function formatReadoutDetail(state: PadState): string {
  'worklet';
  if (state.isWaiting) {
    return 'Waiting for the beat';
  }
  if (state.isEngaged) {
    const cycleMs = Math.round(1000 / state.hz);
    return `${cycleMs} ms · depth ${Math.round(state.depth * 100)}%`;
  }
  return state.isHeld && !state.isAudioRunning ? 'Audio is not running' : '';
}

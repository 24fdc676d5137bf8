import type {EngineStatus} from '../../types/engineStatus';
import {BEATS_PER_RECORDING_BAR} from '../../types/recording';

/** Counts down to 1, which lasts for the final beat of the bar. */
export function getBeatsUntilBar({
  beatInBar,
  beatsPerBar,
}: Pick<EngineStatus, 'beatInBar' | 'beatsPerBar'>): number {
  'worklet';
  return Math.max(1, Math.ceil(beatsPerBar - beatInBar));
}

export function formatBarProgress(
  elapsedBeats: number,
  lengthBeats: number,
): string {
  'worklet';
  const barCount = lengthBeats / BEATS_PER_RECORDING_BAR;
  const barNumber = Math.floor(elapsedBeats / BEATS_PER_RECORDING_BAR) + 1;
  return `Bar ${Math.min(barNumber, barCount)} of ${barCount}`;
}

import {BEATS_PER_RECORDING_BAR} from '../types/recording';

export function formatBarCount(lengthBeats: number): string {
  const barCount = lengthBeats / BEATS_PER_RECORDING_BAR;
  return barCount === 1 ? '1 bar' : `${barCount} bars`;
}

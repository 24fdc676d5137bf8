import {format} from 'date-fns/format';
import type {ListedRecording} from '../../stores/recordingList';
import {BEATS_PER_RECORDING_BAR} from '../../types/recording';

export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatCurve(curve: number): string {
  const magnitude = Math.abs(curve).toFixed(2);
  if (Number(magnitude) === 0) {
    return '0';
  }
  return `${curve < 0 ? '−' : '+'}${magnitude}`;
}

/** Returns, for example, "2 bars · 8 Jan 2027". A project's copy has no date. */
export function formatLengthAndDate({
  lengthBeats,
  createdAt,
}: ListedRecording): string {
  const barCount = lengthBeats / BEATS_PER_RECORDING_BAR;
  const length = barCount === 1 ? '1 bar' : `${barCount} bars`;
  return createdAt === null
    ? length
    : `${length} · ${format(createdAt, 'd MMM y')}`;
}

export function formatAssignment({
  midiNote,
  midiChannel,
}: ListedRecording): string {
  return midiNote === null || midiChannel === null
    ? 'no MIDI'
    : `note ${midiNote}, ch ${midiChannel}`;
}

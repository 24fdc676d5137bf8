import {format} from 'date-fns/format';
import {formatBarCount} from '../../components/recordingText';
import type {ListedRecording} from '../../stores/recordingList';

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
  const length = formatBarCount(lengthBeats);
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

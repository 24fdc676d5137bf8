import {findAssignmentHolder} from '../../stores/recordingList';
import type {ListedRecording} from '../../stores/recordingList';
import type {MidiAssignment} from '../../types/recording';
import {CHANNEL_FORMAT, NOTE_FORMAT} from './midiFormats';

/** The first pad of most pad controllers. */
const FIRST_SUGGESTED_NOTE = 36;

/** Returns the recording's own pair, or else the first free note on a channel that is already in use. */
export function suggestAssignment(
  {midiNote, midiChannel}: ListedRecording,
  recordings: readonly ListedRecording[],
): MidiAssignment {
  if (midiNote !== null && midiChannel !== null) {
    return {note: midiNote, channel: midiChannel};
  }
  const channel =
    recordings.find(other => other.midiChannel !== null)?.midiChannel ??
    CHANNEL_FORMAT.range.min;
  let note = FIRST_SUGGESTED_NOTE;
  while (
    note < NOTE_FORMAT.range.max &&
    findAssignmentHolder(recordings, {note, channel})
  ) {
    note += 1;
  }
  return {note, channel};
}

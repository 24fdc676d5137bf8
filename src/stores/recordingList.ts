import type {
  EngineRecording,
  MidiAssignment,
  RecordingSummary,
  SyncState,
} from '../types/recording';

/** A library summary, or a copy that exists only in the host's project ("project"). */
export interface ListedRecording
  extends Omit<RecordingSummary, 'createdAt' | 'updatedAt' | 'syncState'> {
  createdAt: string | null;
  syncState: SyncState | 'project';
}

type AssignmentFields = Pick<EngineRecording, 'midiNote' | 'midiChannel'>;

export function findAssignmentHolder<Entry extends AssignmentFields>(
  recordings: readonly Entry[],
  {note, channel}: MidiAssignment,
): Entry | undefined {
  return recordings.find(
    ({midiNote, midiChannel}) => midiNote === note && midiChannel === channel,
  );
}

export function findRecording<Entry extends {id: string}>(
  recordings: readonly Entry[],
  id: string | null,
): Entry | undefined {
  return recordings.find(recording => recording.id === id);
}

function toProjectEntry({points, ...fields}: EngineRecording): ListedRecording {
  return {
    ...fields,
    previewPoints: points,
    createdAt: null,
    syncState: 'project',
    syncError: null,
  };
}

/** A restored copy keeps its pair in this instance, and takes it from any other recording. */
function applyInstanceAssignment(
  summary: RecordingSummary,
  instanceCopies: readonly EngineRecording[],
): RecordingSummary {
  const copy = findRecording(instanceCopies, summary.id);
  if (copy !== undefined) {
    return {...summary, midiNote: copy.midiNote, midiChannel: copy.midiChannel};
  }
  const {midiNote: note, midiChannel: channel} = summary;
  const isPairTaken =
    note !== null &&
    channel !== null &&
    findAssignmentHolder(instanceCopies, {note, channel}) !== undefined;
  return isPairTaken
    ? {...summary, midiNote: null, midiChannel: null}
    : summary;
}

/** Returns project-only copies, then the library, with this instance's MIDI assignments. */
export function mergeRecordingLists(
  summaries: readonly RecordingSummary[],
  instanceCopies: readonly EngineRecording[],
): readonly ListedRecording[] {
  return [
    ...instanceCopies
      .filter(copy => findRecording(summaries, copy.id) === undefined)
      .map(toProjectEntry),
    ...summaries.map(summary =>
      applyInstanceAssignment(summary, instanceCopies),
    ),
  ];
}

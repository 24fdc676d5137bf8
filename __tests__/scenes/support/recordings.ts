import {getDivisionX} from '../../../dev/quality/referenceFormulas';

export const createPoint = (tBeats, x, y, touching = true) => ({
  tBeats,
  x,
  y,
  touching,
});

/** Returns a recording in the file's shape: by default, 1/8 held for two bars. */
export function createRecording(index, fields = {}) {
  return {
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    name: `Recording ${index}`,
    lengthBeats: 8,
    points: [createPoint(0, getDivisionX('1/8'), 0.5)],
    midiNote: null,
    midiChannel: null,
    beatMode: 'beat',
    createdAt: '2025-01-01T00:00:00.000Z',
    updatedAt: '2025-01-01T00:00:00.000Z',
    deleted: false,
    syncState: 'local',
    ...fields,
  };
}

/** Returns a recording that holds `division` and is recalled by `note` on channel 1. */
export const createAssignedRecording = (note, division, fields = {}) =>
  createRecording(note, {
    points: [createPoint(0, getDivisionX(division), 0.5)],
    midiNote: note,
    midiChannel: 1,
    ...fields,
  });

/** Returns the scene keys that supply and select `recording`. */
export const selectRecording = (recording, settings = {}) => ({
  recordings: [recording],
  settings: {...settings, selectedRecordingId: recording.id},
});

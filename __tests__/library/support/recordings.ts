export const SWEEP_ID = '00000000-0000-4000-8000-000000000001';
export const OTHER_ID = '00000000-0000-4000-8000-000000000002';
export const SWEEP_FILE = `${SWEEP_ID}.json`;
export const KICK = {note: 36, channel: 10};
export const KICK_FIELDS = {midiNote: 36, midiChannel: 10};

export function createGesture(pointCount = 2) {
  const points = Array.from({length: pointCount}, (_, index) => ({
    tBeats: (8 * index) / pointCount,
    x: index / pointCount,
    y: 0.5,
    touching: true,
  }));
  return {lengthBeats: 8, beatMode: 'beat', points};
}

export function createRecording(fields = {}) {
  return {
    id: SWEEP_ID,
    name: 'Sweep',
    ...createGesture(),
    midiNote: null,
    midiChannel: null,
    createdAt: '2026-05-01T12:00:00.000Z',
    updatedAt: '2026-05-01T12:00:00.000Z',
    deleted: false,
    syncState: 'local',
    ...fields,
  };
}

/** The ids differ from SWEEP_ID and OTHER_ID. */
export function createRecordings(count, createFields = _index => ({})) {
  return Array.from({length: count}, (_, index) =>
    createRecording({
      id: `11111111-0000-4000-8000-${String(index).padStart(12, '0')}`,
      name: `Take ${index}`,
      ...createFields(index),
    }),
  );
}

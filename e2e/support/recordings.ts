import {randomUUID} from 'node:crypto';
import type {Recording} from '../../src/types/recording';

/** Returns a two-bar sweep from left to right, with `fields` applied. */
export function createRecording(fields: Partial<Recording> = {}): Recording {
  const lengthBeats = fields.lengthBeats ?? 8;
  return {
    id: randomUUID(),
    name: 'Sweep',
    lengthBeats,
    points: [
      {tBeats: 0, x: 0.05, y: 0.2, touching: true},
      {tBeats: lengthBeats, x: 0.95, y: 0.8, touching: true},
    ],
    midiNote: null,
    midiChannel: null,
    beatMode: 'beat',
    createdAt: '2025-03-01T12:00:00.000Z',
    updatedAt: '2025-03-01T12:00:00.000Z',
    deleted: false,
    syncState: 'local',
    ...fields,
  };
}

import type {
  Recording,
  RecordingPoint,
  RecordingSummary,
} from '../../types/recording';
import {
  computePointsChecksum,
  computeVersionId,
  type VersionKey,
} from './recordingVersion';

const MAX_PREVIEW_POINTS = 48;

/** What stays in memory of a recording file. */
export interface IndexEntry extends VersionKey {
  id: string;
  isDeleted: boolean;
  hasConflictBadge: boolean;
  pointCount: number;
  pointsChecksum: number;
  summary: Omit<RecordingSummary, 'syncState' | 'syncError'>;
}

/** Takes one point from each run, preferring a touch so that short taps show. */
function samplePoints(points: RecordingPoint[]): RecordingPoint[] {
  const runLength = Math.ceil(points.length / MAX_PREVIEW_POINTS);
  const samples: RecordingPoint[] = [];
  for (let index = 0; index < points.length; index += runLength) {
    const run = points.slice(index, index + runLength);
    samples.push(run.find(point => point.touching) ?? run[0]);
  }
  return samples;
}

export function createIndexEntry(recording: Recording): IndexEntry {
  const {id, points, updatedAt} = recording;
  const pointsChecksum = computePointsChecksum(points);
  return {
    id,
    updatedAt,
    versionId: computeVersionId(recording, pointsChecksum),
    isDeleted: recording.deleted,
    hasConflictBadge: recording.syncState === 'conflict',
    pointCount: points.length,
    pointsChecksum,
    summary: {
      id,
      name: recording.name,
      lengthBeats: recording.lengthBeats,
      beatMode: recording.beatMode,
      midiNote: recording.midiNote,
      midiChannel: recording.midiChannel,
      createdAt: recording.createdAt,
      updatedAt,
      previewPoints: samplePoints(points),
    },
  };
}

export function isAssigned(entry: IndexEntry): boolean {
  return !entry.isDeleted && entry.summary.midiNote !== null;
}

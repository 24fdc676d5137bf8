import {v5 as createNameBasedUuid} from 'uuid';
import type {Recording, RecordingPoint} from '../../types/recording';

// Version ids are stored, and devices must derive the same ones: the namespace,
// the checksum and the canonical form cannot change between releases.
const VERSION_NAMESPACE = '6f1d5c0e-8a43-4b7e-9d27-3c5a91e0b846';
const CHECKSUM_MULTIPLIER = 1_021;
/** 2^42 - 11, a prime that keeps every intermediate value below 2^53. */
const CHECKSUM_MODULUS = 4_398_046_511_093;
const CHECKSUM_SCALE = 1e9;

// A user's edit of a version therefore wins over the automatic edit of it.
const AUTOMATIC_EDIT_INCREMENT_MS = 1;
const MIN_USER_EDIT_INCREMENT_MS = 2;

export interface VersionKey {
  updatedAt: string;
  /** A UUID derived from every field except `syncState`. */
  versionId: string;
}

export interface RecordingVersion extends VersionKey {
  recording: Recording;
}

function addToChecksum(checksum: number, value: number): number {
  return (
    (checksum * CHECKSUM_MULTIPLIER + Math.round(value * CHECKSUM_SCALE)) %
    CHECKSUM_MODULUS
  );
}

/** Much cheaper than hashing the points' JSON, which would dominate the load. */
export function computePointsChecksum(points: RecordingPoint[]): number {
  let checksum = points.length;
  for (const {tBeats, x, y, touching} of points) {
    checksum = addToChecksum(checksum, tBeats);
    checksum = addToChecksum(checksum, x);
    checksum = addToChecksum(checksum, y);
    checksum = addToChecksum(checksum, Number(touching));
  }
  return checksum;
}

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) =>
      compareStrings(first, second),
    ),
  );
}

export function computeVersionId(
  recording: Recording,
  pointsChecksum: number = computePointsChecksum(recording.points),
): string {
  const content = {
    ...recording,
    points: pointsChecksum,
    syncState: undefined,
  };
  return createNameBasedUuid(
    JSON.stringify(content, sortObjectKeys),
    VERSION_NAMESPACE,
  );
}

export function toVersion(recording: Recording): RecordingVersion {
  const {updatedAt} = recording;
  return {recording, updatedAt, versionId: computeVersionId(recording)};
}

/** Sorts newest first. Equal times are ordered identically on every device. */
export function compareVersionKeys(
  first: VersionKey,
  second: VersionKey,
): number {
  return (
    Date.parse(second.updatedAt) - Date.parse(first.updatedAt) ||
    compareStrings(first.versionId, second.versionId)
  );
}

/** Applies a user's edit. `updatedAt` advances even if `timeMs` is in the past. */
export function editRecording(
  recording: Recording,
  changes: Partial<Recording>,
  timeMs: number,
): Recording {
  const earliestMs =
    Date.parse(recording.updatedAt) + MIN_USER_EDIT_INCREMENT_MS;
  return {
    ...recording,
    ...changes,
    updatedAt: new Date(Math.max(timeMs, earliestMs)).toISOString(),
  };
}

/** Returns `recording` without its MIDI pair, identically on every device. */
export function createRevokedVersion(recording: Recording): Recording {
  const updatedAtMs =
    Date.parse(recording.updatedAt) + AUTOMATIC_EDIT_INCREMENT_MS;
  return {
    ...recording,
    midiNote: null,
    midiChannel: null,
    updatedAt: new Date(updatedAtMs).toISOString(),
  };
}

import type {SyncRecord} from '../../storage/syncRecordFile';
import type {Recording} from '../../types/recording';
import {createCopyName} from '../library/recordingName';
import {
  compareVersionKeys,
  computeVersionId,
  createRevokedVersion,
  type RecordingVersion,
} from '../library/recordingVersion';
import type {CloudEntry} from './cloudStore';

/** Two years, one of them a leap year. */
export const TOMBSTONE_LIFETIME_MS = 731 * 24 * 60 * 60 * 1000;

export type SyncAction =
  | 'none'
  /** The provider is still uploading or downloading the file. */
  | 'wait'
  /** The content is unchanged, and only `isUploaded` needs to be stored. */
  | 'storeUploadStatus'
  | 'removeTombstone'
  /** Read the cloud file by id and apply `mergeVersions`. */
  | 'merge';

export interface ActionInput {
  /** Null if there is no local file. */
  localVersionId: string | null;
  record: SyncRecord;
  /** Null if the listing, which may be incomplete, does not have the file. */
  cloudEntry: CloudEntry | null;
  accountKey: string;
  timeMs: number;
}

/** Decides from metadata alone what one recording needs. */
export function chooseSyncAction({
  localVersionId,
  record: {baseVersionId, cloud, tombstone},
  cloudEntry,
  accountKey,
  timeMs,
}: ActionInput): SyncAction {
  const isPurged = localVersionId === null && tombstone !== null;
  const isLocalUnchanged = isPurged || localVersionId === baseVersionId;
  const isCloudUnchanged =
    cloudEntry !== null &&
    cloud?.accountKey === accountKey &&
    cloud.revision === cloudEntry.revision;
  if (!isLocalUnchanged || !isCloudUnchanged) {
    return cloudEntry?.isDownloaded === false ? 'wait' : 'merge';
  }
  if (cloudEntry.isUploaded !== cloud.isUploaded) {
    return 'storeUploadStatus';
  }
  if (!cloudEntry.isUploaded) {
    return 'wait';
  }
  // Measured on this device's clock alone, since the deleting device's may be wrong.
  const ageMs = timeMs - Date.parse(cloud.syncedAt);
  return isPurged && ageMs > TOMBSTONE_LIFETIME_MS ? 'removeTombstone' : 'none';
}

export interface MergeInput {
  /** The local file, or the purged tombstone. */
  local: RecordingVersion | null;
  /** The current version and its conflict versions; empty after a definite not-found. */
  cloudVersions: RecordingVersion[];
  record: SyncRecord;
}

export interface MergeResult {
  winner: RecordingVersion;
  /** To be stored before the winner replaces either side. */
  conflictCopies: Recording[];
  isUploadNeeded: boolean;
}

/** Derives every field from `loser`, so that all devices create the same copy. */
function createConflictCopy({
  recording,
  versionId,
}: RecordingVersion): Recording {
  return {
    ...recording,
    id: versionId,
    name: createCopyName(recording.name),
    midiNote: null,
    midiChannel: null,
    syncState: 'conflict',
  };
}

function differsOnlyInTimes(
  loser: RecordingVersion,
  winner: RecordingVersion,
): boolean {
  const {createdAt, updatedAt} = winner.recording;
  return (
    computeVersionId({...loser.recording, createdAt, updatedAt}) ===
    winner.versionId
  );
}

/** True if `version` is `original`, or `original` with its MIDI pair revoked. */
function hasSameEdits(
  version: RecordingVersion,
  original: RecordingVersion,
): boolean {
  const revokedId = computeVersionId(createRevokedVersion(original.recording));
  return [original.versionId, revokedId].includes(version.versionId);
}

/** True if `loser` preceded another version, as opposed to being concurrent. */
function isSuperseded(
  loser: RecordingVersion,
  winner: RecordingVersion,
  {local, cloudVersions, record}: MergeInput,
): boolean {
  if (record.supersededVersionIds.includes(loser.versionId)) {
    return true;
  }
  if (loser.versionId !== record.baseVersionId) {
    return false;
  }
  if (loser.versionId !== local?.versionId) {
    return true;
  }
  // The local file is unchanged. The winner is still concurrent with it if the
  // provider kept both, or if an edit of it could not have had the winner's time.
  return (
    !cloudVersions.some(version => hasSameEdits(loser, version)) &&
    Date.parse(winner.updatedAt) > Date.parse(loser.updatedAt)
  );
}

/** Selects the version that both sides keep. There must be at least one version. */
export function mergeVersions(input: MergeInput): MergeResult {
  const {local, cloudVersions} = input;
  const versions = local ? [...cloudVersions, local] : cloudVersions;
  const versionsById = new Map(
    versions.map(version => [version.versionId, version]),
  );
  const [winner, ...losers] = Array.from(versionsById.values()).sort(
    compareVersionKeys,
  );
  const conflictCopies = losers
    .filter(
      loser =>
        !loser.recording.deleted &&
        !isSuperseded(loser, winner, input) &&
        !differsOnlyInTimes(loser, winner),
    )
    .map(createConflictCopy);
  const isUploadNeeded =
    cloudVersions.length !== 1 ||
    cloudVersions[0].versionId !== winner.versionId;
  return {winner, conflictCopies, isUploadNeeded};
}

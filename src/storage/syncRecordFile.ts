import * as v from 'valibot';
import type {Recording} from '../types/recording';
import {parseJson} from './jsonText';
import {recordingSchema, timestampSchema} from './recordingSchema';

export const SYNC_RECORD_EXTENSION = '.sync';
const SYNC_RECORD_VERSION = 1;

/** The cloud file that held a recording's base version. */
export interface CloudReference {
  accountKey: string;
  revision: string;
  isUploaded: boolean;
  /** ISO time, by this device's clock. */
  syncedAt: string;
}

/** What this device knows about one recording's last sync. */
export interface SyncRecord {
  /** The last version that this device shared with the others. */
  baseVersionId: string | null;
  /** Versions that this device replaced, oldest first. They need no conflict copy. */
  supersededVersionIds: string[];
  /** Null unless the base version is known to be in the cloud. */
  cloud: CloudReference | null;
  /** The base version if it is a tombstone, whose own file is purged. */
  tombstone: Recording | null;
}

export const EMPTY_SYNC_RECORD: SyncRecord = {
  baseVersionId: null,
  supersededVersionIds: [],
  cloud: null,
  tombstone: null,
};

const syncRecordSchema = v.object({
  version: v.literal(SYNC_RECORD_VERSION),
  baseVersionId: v.nullable(v.string()),
  supersededVersionIds: v.array(v.string()),
  cloud: v.nullable(
    v.object({
      accountKey: v.string(),
      revision: v.string(),
      isUploaded: v.boolean(),
      syncedAt: timestampSchema,
    }),
  ),
  tombstone: v.nullable(recordingSchema),
});

export function getSyncRecordFileName(id: string): string {
  return id + SYNC_RECORD_EXTENSION;
}

/** A damaged record counts as empty, so sync keeps both sides if they differ. */
export function parseSyncRecord(text: string): SyncRecord {
  const result = v.safeParse(syncRecordSchema, parseJson(text));
  return result.success ? result.output : EMPTY_SYNC_RECORD;
}

export function serializeSyncRecord(record: SyncRecord): string {
  return JSON.stringify({version: SYNC_RECORD_VERSION, ...record});
}

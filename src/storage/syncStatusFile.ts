import * as v from 'valibot';
import {parseJson} from './jsonText';
import {timestampSchema} from './recordingSchema';
import type {StorageContext} from './storageContext';

/** Increment it when the recording schema accepts more, to read skipped files again. */
const SYNC_STATUS_VERSION = 1;

const skippedFileSchema = v.object({
  fileName: v.string(),
  reason: v.string(),
  accountKey: v.string(),
  revision: v.string(),
});

const syncStatusSchema = v.object({
  version: v.literal(SYNC_STATUS_VERSION),
  lastSyncedAt: v.nullable(timestampSchema),
  skippedFiles: v.array(skippedFileSchema),
});

export type SkippedFile = v.InferOutput<typeof skippedFileSchema>;

/** A cache that the next pass rebuilds, so it needs no transaction. */
export interface StoredSyncStatus {
  lastSyncedAt: string | null;
  skippedFiles: SkippedFile[];
}

function getStatusPath({rootDirectory}: StorageContext): string {
  return `${rootDirectory}/sync-status.json`;
}

/** Never rejects: a missing or damaged file counts as empty. */
export async function readSyncStatus(
  context: StorageContext,
): Promise<StoredSyncStatus> {
  const text = await context.fileSystem
    .readText(getStatusPath(context))
    .catch(() => '');
  const result = v.safeParse(syncStatusSchema, parseJson(text));
  return result.success
    ? result.output
    : {lastSyncedAt: null, skippedFiles: []};
}

/** Never rejects. */
export async function writeSyncStatus(
  context: StorageContext,
  status: StoredSyncStatus,
): Promise<void> {
  const text = JSON.stringify({version: SYNC_STATUS_VERSION, ...status});
  await context.fileSystem
    .writeText(getStatusPath(context), text)
    .catch(() => {});
}

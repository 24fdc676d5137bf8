import {Buffer} from 'buffer';
import * as v from 'valibot';
import {MAX_RECORDING_FILE_BYTES, type Recording} from '../types/recording';
import {parseJson} from './jsonText';
import {recordingIdSchema, recordingSchema} from './recordingSchema';
import {getRecordingsDirectory, type StorageContext} from './storageContext';

export const RECORDING_EXTENSION = '.json';

export const OVERSIZED_REASON = 'The file is larger than 2 MB.';
export const FOREIGN_NAME_REASON = 'The file isn’t named like a recording.';

/** The content is not a valid recording. `message` is user-facing. */
export class RecordingFormatError extends Error {
  name = 'RecordingFormatError';
}

export function getRecordingFileName(id: string): string {
  return id + RECORDING_EXTENSION;
}

/** Returns the id in "<id><extension>", or null for any other `fileName`. */
export function parseFileId(
  fileName: string,
  extension: string,
): string | null {
  const id = fileName.slice(0, -extension.length);
  return fileName.endsWith(extension) && v.is(recordingIdSchema, id)
    ? id
    : null;
}

/** Throws `RecordingFormatError` if `sizeBytes` exceeds the file size limit. */
export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_RECORDING_FILE_BYTES) {
    throw new RecordingFormatError(OVERSIZED_REASON);
  }
}

/** Throws `RecordingFormatError`, naming the first invalid field. */
export function validateRecording(value: unknown): Recording {
  const result = v.safeParse(recordingSchema, value, {abortEarly: true});
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const fieldPath = v.getDotPath(issue);
  throw new RecordingFormatError(
    fieldPath
      ? `The recording’s “${fieldPath}” ${issue.message}.`
      : 'The file isn’t a recording.',
  );
}

/** Throws `RecordingFormatError` unless `text` is the recording `expectedId`. */
export function parseRecordingFile(
  text: string,
  expectedId: string,
): Recording {
  // A lower bound of the size, for content whose size in bytes was not listed.
  checkFileSize(text.length);
  const value = parseJson(text);
  if (value === undefined) {
    throw new RecordingFormatError(
      text.trim()
        ? 'The file is cut off or damaged: it isn’t valid JSON.'
        : 'The file is empty.',
    );
  }
  const recording = validateRecording(value);
  if (recording.id !== expectedId) {
    throw new RecordingFormatError(
      'The file’s name doesn’t match the recording’s id.',
    );
  }
  return recording;
}

/** Throws `RecordingFormatError` if the result would be too large to read back. */
export function serializeRecording(recording: Recording): string {
  const text = JSON.stringify(recording);
  checkFileSize(Buffer.byteLength(text));
  return text;
}

/** Resolves to null if the file does not exist. `id` may be untrusted. */
export async function readRecordingFile(
  context: StorageContext,
  id: string,
): Promise<Recording | null> {
  if (!v.is(recordingIdSchema, id)) {
    throw new RecordingFormatError('The recording’s id isn’t valid.');
  }
  const {fileSystem} = context;
  const path = `${getRecordingsDirectory(context)}/${getRecordingFileName(id)}`;
  return (await fileSystem.exists(path))
    ? parseRecordingFile(await fileSystem.readText(path), id)
    : null;
}

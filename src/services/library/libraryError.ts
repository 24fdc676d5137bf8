import {RecordingFormatError} from '../../storage/recordingFile';
import {MAX_BANK_POINTS, MAX_RECORDING_COUNT} from '../../types/recording';

const formatCount = (count: number): string => count.toLocaleString('en-US');

export const LIBRARY_MESSAGES = {
  notFound: 'This recording is no longer in the library.',
  readFailed: 'Gatefold couldn’t read this device’s storage. Try again.',
  writeFailed:
    'Gatefold couldn’t write to this device’s storage. Free up some space and try again.',
  libraryFull: `The library is full at ${formatCount(
    MAX_RECORDING_COUNT,
  )} recordings. Delete one to make room.`,
  bankFull: `Recordings with a MIDI note can hold ${formatCount(
    MAX_BANK_POINTS,
  )} points together. Clear another recording’s note to make room.`,
};

/** `message` is user-facing. */
export class LibraryError extends Error {
  readonly cause: unknown;

  constructor(message: string, cause?: unknown) {
    super(message);
    this.name = 'LibraryError';
    this.cause = cause;
  }
}

/** Keeps a user-facing message, and substitutes `fallbackMessage` for any other. */
export function toLibraryError(
  error: unknown,
  fallbackMessage: string,
): LibraryError {
  const isUserFacing =
    error instanceof LibraryError || error instanceof RecordingFormatError;
  return new LibraryError(
    isUserFacing ? error.message : fallbackMessage,
    error,
  );
}

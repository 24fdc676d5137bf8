import * as v from 'valibot';
import {recordingNameSchema} from '../../storage/recordingSchema';
import {MAX_NAME_CODE_POINTS} from '../../types/recording';

const COPY_SUFFIX = ' (copy)';

/** `name` is trimmed; `error` is user-facing. */
export type NameValidation =
  | {isValid: true; name: string}
  | {isValid: false; error: string};

export function validateRecordingName(text: string): NameValidation {
  const result = v.safeParse(recordingNameSchema, text);
  return result.success
    ? {isValid: true, name: result.output}
    : {isValid: false, error: `A name ${result.issues[0].message}.`};
}

/** Returns "Recording N" with the lowest N that is not in use. */
export function createDefaultName(
  isNameInUse: (name: string) => boolean,
): string {
  let ordinal = 1;
  while (isNameInUse(`Recording ${ordinal}`)) {
    ordinal += 1;
  }
  return `Recording ${ordinal}`;
}

/** Appends " (copy)", truncating `name` to stay within the length limit. */
export function createCopyName(name: string): string {
  const truncatedName = Array.from(name)
    .slice(0, MAX_NAME_CODE_POINTS - COPY_SUFFIX.length)
    .join('');
  return truncatedName.trimEnd() + COPY_SUFFIX;
}

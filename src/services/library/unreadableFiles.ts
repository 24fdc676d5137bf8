import type {UnreadableFile} from './recordingLibrary';

/** Converts reasons by file name to a list. Returns `previous` if that is equal. */
export function toUnreadableFiles(
  reasons: ReadonlyMap<string, string>,
  previous: readonly UnreadableFile[],
): readonly UnreadableFile[] {
  const isUnchanged =
    previous.length === reasons.size &&
    previous.every(({fileName, reason}) => reasons.get(fileName) === reason);
  return isUnchanged
    ? previous
    : Array.from(reasons, ([fileName, reason]) => ({fileName, reason}));
}

import type {Clock} from '../services/clock';
import type {ChangeNotifier} from './changeNotifier';
import type {FileSystem} from './fileSystem';

export const RECORDINGS_DIRECTORY_NAME = 'recordings';

/** One process's access to the library's directory. */
export interface StorageContext {
  fileSystem: FileSystem;
  /** Absolute, without a trailing slash. */
  rootDirectory: string;
  /** Null on a platform where only one process uses the directory. */
  changeNotifier: ChangeNotifier | null;
  clock: Clock;
  createUuid(): string;
}

export function getRecordingsDirectory({
  rootDirectory,
}: StorageContext): string {
  return `${rootDirectory}/${RECORDINGS_DIRECTORY_NAME}`;
}

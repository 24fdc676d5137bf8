import {getFingerprint, type DirectoryEntry} from '../../storage/fileSystem';
import {
  checkFileSize,
  FOREIGN_NAME_REASON,
  parseFileId,
  parseRecordingFile,
  RECORDING_EXTENSION,
  RecordingFormatError,
} from '../../storage/recordingFile';
import {
  getRecordingsDirectory,
  type StorageContext,
} from '../../storage/storageContext';
import {
  parseSyncRecord,
  SYNC_RECORD_EXTENSION,
} from '../../storage/syncRecordFile';
import {waitForDelay} from '../clock';
import {createIndexEntry} from './indexEntry';
import type {RecordingIndex} from './recordingIndex';

const CONCURRENT_READ_COUNT = 4;
/** The scan yields to the event loop this often, so that frames are not dropped. */
const TIME_SLICE_MS = 6;

/** Updates a `RecordingIndex` from disk, reading only the files that changed. */
export class DirectoryScanner {
  private readonly context: StorageContext;
  private readonly index: RecordingIndex;
  private readonly onChange: (id: string) => void;
  /** By file name. Null after an I/O error, so that the next scan retries. */
  private readonly fingerprints = new Map<string, string | null>();
  private ioErrorCount = 0;

  constructor(
    context: StorageContext,
    index: RecordingIndex,
    onChange: (id: string) => void,
  ) {
    this.context = context;
    this.index = index;
    this.onChange = onChange;
  }

  hasIoErrors(): boolean {
    return this.ioErrorCount > 0;
  }

  /** Records this process's own write, or its removal if `file` is undefined. */
  markAsScanned(fileName: string, file: DirectoryEntry | undefined): void {
    this.index.unreadableFiles.delete(fileName);
    if (file) {
      this.fingerprints.set(fileName, getFingerprint(file));
    } else {
      this.fingerprints.delete(fileName);
    }
  }

  async scanDirectory(): Promise<void> {
    const entries = await this.context.fileSystem.listDirectory(
      getRecordingsDirectory(this.context),
    );
    const files = entries.filter(
      entry => !entry.isDirectory && !entry.name.startsWith('.'),
    );
    const fileNames = new Set(files.map(file => file.name));
    for (const fileName of this.fingerprints.keys()) {
      if (!fileNames.has(fileName)) {
        this.removeFromIndex(fileName);
        this.markAsScanned(fileName, undefined);
      }
    }
    this.ioErrorCount = 0;
    await this.scanFiles(
      files.filter(
        file => this.fingerprints.get(file.name) !== getFingerprint(file),
      ),
    );
  }

  private async scanFiles(files: DirectoryEntry[]): Promise<void> {
    const {clock} = this.context;
    let sliceStartMs = clock.getTimeMs();
    for (let index = 0; index < files.length; index += CONCURRENT_READ_COUNT) {
      const batch = files.slice(index, index + CONCURRENT_READ_COUNT);
      await Promise.all(batch.map(file => this.scanFile(file)));
      if (clock.getTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
        await waitForDelay(clock, 0);
        sliceStartMs = clock.getTimeMs();
      }
    }
  }

  private async scanFile(file: DirectoryEntry): Promise<void> {
    this.markAsScanned(file.name, file);
    try {
      await this.addToIndex(file);
    } catch (error) {
      this.removeFromIndex(file.name);
      if (error instanceof RecordingFormatError) {
        this.index.unreadableFiles.set(file.name, error.message);
      } else {
        this.index.unreadableFiles.set(file.name, 'The file couldn’t be read.');
        this.fingerprints.set(file.name, null);
        this.ioErrorCount += 1;
      }
    }
  }

  private async addToIndex(file: DirectoryEntry): Promise<void> {
    const recordingId = parseFileId(file.name, RECORDING_EXTENSION);
    const syncRecordId = parseFileId(file.name, SYNC_RECORD_EXTENSION);
    if (recordingId) {
      const recording = parseRecordingFile(
        await this.readFile(file),
        recordingId,
      );
      this.index.setEntry(recordingId, createIndexEntry(recording));
      this.onChange(recordingId);
    } else if (syncRecordId) {
      const record = parseSyncRecord(await this.readFile(file));
      this.index.setSyncRecord(syncRecordId, record);
      this.onChange(syncRecordId);
    } else {
      throw new RecordingFormatError(FOREIGN_NAME_REASON);
    }
  }

  private removeFromIndex(fileName: string): void {
    const recordingId = parseFileId(fileName, RECORDING_EXTENSION);
    const syncRecordId = parseFileId(fileName, SYNC_RECORD_EXTENSION);
    if (recordingId && this.index.entries.has(recordingId)) {
      this.index.setEntry(recordingId, null);
      this.onChange(recordingId);
    } else if (syncRecordId && this.index.syncRecords.has(syncRecordId)) {
      this.index.setSyncRecord(syncRecordId, null);
      this.onChange(syncRecordId);
    }
  }

  private readFile(file: DirectoryEntry): Promise<string> {
    checkFileSize(file.sizeBytes);
    return this.context.fileSystem.readText(
      `${getRecordingsDirectory(this.context)}/${file.name}`,
    );
  }
}

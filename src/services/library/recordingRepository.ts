import type {FileChanges, WrittenFiles} from '../../storage/journal';
import {readRecordingFile} from '../../storage/recordingFile';
import {
  SharedDirectory,
  type FileTransaction,
} from '../../storage/sharedDirectory';
import {
  getRecordingsDirectory,
  RECORDINGS_DIRECTORY_NAME,
  type StorageContext,
} from '../../storage/storageContext';
import type {Unsubscribe} from '../../types/observable';
import type {Recording} from '../../types/recording';
import {BANK_FILE_NAME, BankFile, type BankUpdate} from './bankFile';
import {DirectoryScanner} from './directoryScanner';
import {LibraryTransaction} from './libraryTransaction';
import {groupAssignments} from './midiAssignments';
import {RecordingIndex} from './recordingIndex';

export type LoadStatus = 'loading' | 'loaded' | 'failed';

/** `changedIds` names the recordings whose file, sync record or draft status changed. */
type ChangeListener = (changedIds: ReadonlySet<string>) => void;

type TransactionBody<Result> = (
  transaction: LibraryTransaction,
) => Result | Promise<Result>;

interface TransactionOptions {
  /** For a series of transactions that ends with `reconcileAssignments`. */
  defersBankUpdate?: boolean;
}

function toRelativePath(fileName: string): string {
  return `${RECORDINGS_DIRECTORY_NAME}/${fileName}`;
}

async function revokeDuplicateAssignments(
  transaction: LibraryTransaction,
): Promise<void> {
  const {duplicate} = groupAssignments(transaction.getAssignedEntries());
  for (const {id} of duplicate) {
    await transaction.revokeAssignment(id);
  }
}

/** The library's files and their index, shared by the library and the sync service. */
export class RecordingRepository {
  readonly context: StorageContext;
  readonly index = new RecordingIndex();
  readonly bank: BankFile;
  loadStatus: LoadStatus = 'loading';
  private readonly directory: SharedDirectory;
  private readonly scanner: DirectoryScanner;
  private readonly listeners = new Set<ChangeListener>();
  private changedIds = new Set<string>();
  private loadPromise: Promise<void> | null = null;
  /** The directory's generation that `index` reflects. */
  private indexedGeneration: string | null = null;

  constructor(context: StorageContext) {
    this.context = context;
    this.bank = new BankFile(context);
    this.directory = new SharedDirectory(context);
    this.scanner = new DirectoryScanner(context, this.index, id =>
      this.changedIds.add(id),
    );
  }

  subscribe(listener: ChangeListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Builds the index once; after a failure the next call tries again. */
  ensureLoaded(): Promise<void> {
    this.loadPromise ??= this.loadIndex().then(
      () => this.setLoadStatus('loaded'),
      error => {
        this.loadPromise = null;
        this.setLoadStatus('failed');
        throw error;
      },
    );
    return this.loadPromise;
  }

  /** Picks up other processes' commits, and retries files that had an I/O error. */
  async refreshIndex(): Promise<void> {
    await this.ensureLoaded();
    await this.runLocked(async () => {}, this.scanner.hasIoErrors());
  }

  /** Also picks up files that were changed without a transaction. */
  async rescanDirectory(): Promise<void> {
    await this.runLocked(async () => {}, true);
    await this.reconcileAssignments();
  }

  /** Leaves each MIDI pair to its newest recording, and brings the bank up to date. */
  reconcileAssignments(): Promise<void> {
    return this.runTransaction(revokeDuplicateAssignments);
  }

  /** `body` sees a current index. It may run more than once. */
  async runTransaction<Result>(
    body: TransactionBody<Result>,
    options: TransactionOptions = {},
  ): Promise<Result> {
    await this.ensureLoaded();
    return this.executeTransaction(body, options);
  }

  /** Does not wait for the index. */
  async readLiveRecording(id: string): Promise<Recording> {
    const recording = await readRecordingFile(this.context, id).catch(
      () => null,
    );
    if (recording && !recording.deleted) {
      return recording;
    }
    // The file can be absent during a commit, so only a read under the lock is definite.
    await this.ensureLoaded();
    return this.runLocked(() =>
      new LibraryTransaction(this.context, this.index).readLiveRecording(id),
    );
  }

  setDraft(id: string, isDraft: boolean): void {
    if (isDraft) {
      this.index.draftIds.add(id);
    } else if (this.index.draftIds.delete(id)) {
      this.listeners.forEach(listener => listener(new Set([id])));
    }
  }

  private async loadIndex(): Promise<void> {
    await this.context.fileSystem.makeDirectory(
      getRecordingsDirectory(this.context),
    );
    await this.bank.reloadFile();
    this.setLoadStatus('loading');
    await this.directory.initializeDirectory();
    // The long scan runs without the lock; the locked one reads only what changed.
    await this.scanner.scanDirectory();
    try {
      await this.executeTransaction(revokeDuplicateAssignments, {});
    } catch {
      // A full disk must not hide the recordings. The next transaction repeats this.
    }
  }

  private setLoadStatus(loadStatus: LoadStatus): void {
    this.loadStatus = loadStatus;
    this.notifyListeners();
  }

  private notifyListeners(): void {
    const {changedIds} = this;
    this.changedIds = new Set();
    this.listeners.forEach(listener => listener(changedIds));
  }

  private async runLocked<Result>(
    body: (files: FileTransaction) => Promise<Result>,
    isScanForced = false,
  ): Promise<Result> {
    try {
      return await this.directory.runTransaction(async files => {
        if (isScanForced || files.getGeneration() !== this.indexedGeneration) {
          await this.readChangedFiles();
          this.indexedGeneration = files.getGeneration();
        }
        return body(files);
      });
    } finally {
      this.notifyListeners();
    }
  }

  private async readChangedFiles(): Promise<void> {
    const {assignmentRevision} = this.index;
    await this.scanner.scanDirectory();
    if (this.index.assignmentRevision !== assignmentRevision) {
      this.bank.markAsStale();
    }
    await this.bank.reloadFile();
  }

  private executeTransaction<Result>(
    body: TransactionBody<Result>,
    {defersBankUpdate}: TransactionOptions,
  ): Promise<Result> {
    return this.runLocked(async files => {
      const transaction = new LibraryTransaction(this.context, this.index);
      const result = await body(transaction);
      let bankUpdate: BankUpdate | null = null;
      if (defersBankUpdate) {
        this.bank.deferUpdate(transaction);
      } else {
        bankUpdate = await this.bank.prepareUpdate(transaction);
      }
      await this.commitTransaction(files, transaction, bankUpdate);
      return result;
    });
  }

  private async commitTransaction(
    files: FileTransaction,
    transaction: LibraryTransaction,
    bankUpdate: BankUpdate | null,
  ): Promise<void> {
    const changes: FileChanges = new Map();
    transaction.changedFiles.forEach((content, fileName) =>
      changes.set(toRelativePath(fileName), content),
    );
    if (bankUpdate?.bytes) {
      changes.set(BANK_FILE_NAME, bankUpdate.bytes);
    }
    const writtenFiles: WrittenFiles =
      changes.size > 0 ? await files.commitChanges(changes) : new Map();

    this.indexedGeneration = files.getGeneration();
    this.updateIndex(transaction, writtenFiles);
    if (bankUpdate) {
      this.bank.acceptUpdate(bankUpdate, writtenFiles.get(BANK_FILE_NAME));
    }
  }

  private updateIndex(
    transaction: LibraryTransaction,
    writtenFiles: WrittenFiles,
  ): void {
    for (const fileName of transaction.changedFiles.keys()) {
      this.scanner.markAsScanned(
        fileName,
        writtenFiles.get(toRelativePath(fileName)),
      );
    }
    for (const [id, entry] of transaction.changedEntries) {
      this.index.setEntry(id, entry);
      this.changedIds.add(id);
    }
    for (const [id, record] of transaction.changedSyncRecords) {
      this.index.setSyncRecord(id, record);
      this.changedIds.add(id);
    }
  }
}

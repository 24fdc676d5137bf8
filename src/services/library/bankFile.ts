import {Buffer} from 'buffer';
import {getFingerprint, type DirectoryEntry} from '../../storage/fileSystem';
import type {StorageContext} from '../../storage/storageContext';
import type {EngineRecording} from '../../types/recording';
import {decodeBank, encodeBank, type Bank} from '../engine/engineCodec';
import type {IndexEntry} from './indexEntry';
import type {LibraryTransaction} from './libraryTransaction';
import {groupAssignments} from './midiAssignments';
import {computePointsChecksum} from './recordingVersion';

/** The native shells read this file from the root directory. */
export const BANK_FILE_NAME = 'bank.bin';
const MAX_DELETED_ID_COUNT = 64;
const EMPTY_BANK: Bank = {recordings: [], deletedIds: []};

export interface BankUpdate {
  /** Null if the file already has the right content. */
  bytes: Uint8Array | null;
  deletedIds: readonly string[];
  overLimitIds: readonly string[];
}

function decodeBankOrEmpty(bytes: Uint8Array | null): Bank {
  try {
    return bytes ? decodeBank(bytes) : EMPTY_BANK;
  } catch {
    return EMPTY_BANK;
  }
}

/** Reuses the points in `previousBank` where they match, to avoid file reads. */
async function collectRecordings(
  entries: IndexEntry[],
  previousBank: Bank,
  transaction: LibraryTransaction,
): Promise<EngineRecording[]> {
  const pointsById = new Map(
    previousBank.recordings.map(({id, points}) => [id, points]),
  );
  const recordings: EngineRecording[] = [];
  for (const {id, summary, pointsChecksum} of entries) {
    const points = pointsById.get(id);
    recordings.push(
      points && computePointsChecksum(points) === pointsChecksum
        ? {...summary, points}
        : await transaction.readLiveRecording(id),
    );
  }
  return recordings;
}

/** The bank file, which is derived from the recordings and can be rebuilt. */
export class BankFile {
  bytes: Uint8Array | null = null;
  /** Assigned recordings that the bank has no room for. */
  overLimitIds: readonly string[] = [];
  private readonly context: StorageContext;
  private fingerprint: string | null = null;
  private isStale = true;
  private deletedIds: readonly string[] = [];
  private deferredDeletedIds: readonly string[] = [];

  constructor(context: StorageContext) {
    this.context = context;
  }

  /** Reads the file if it changed. One that cannot be read is rebuilt later. */
  async reloadFile(): Promise<void> {
    const {fileSystem, rootDirectory} = this.context;
    const entries = await fileSystem.listDirectory(rootDirectory);
    const file = entries.find(entry => entry.name === BANK_FILE_NAME);
    if (file && getFingerprint(file) === this.fingerprint) {
      return;
    }
    this.markAsStale();
    this.bytes = await fileSystem
      .readBytes(`${rootDirectory}/${BANK_FILE_NAME}`)
      .catch(() => null);
    this.fingerprint = file && this.bytes ? getFingerprint(file) : null;
  }

  /** Makes the next update compare the file with the recordings. */
  markAsStale(): void {
    this.isStale = true;
  }

  /** Returns null if neither `transaction` nor an earlier change affects the bank. */
  async prepareUpdate(
    transaction: LibraryTransaction,
  ): Promise<BankUpdate | null> {
    if (!this.isUpdateNeeded(transaction)) {
      return null;
    }
    const previousBank = decodeBankOrEmpty(this.bytes);
    const {active, overLimit} = groupAssignments(
      transaction.getAssignedEntries(),
    );
    const candidateIds = new Set([
      ...previousBank.deletedIds,
      ...this.deferredDeletedIds,
      ...transaction.getDeletedIds(),
    ]);
    const deletedIds = Array.from(candidateIds)
      .filter(id => !transaction.isLive(id))
      .slice(-MAX_DELETED_ID_COUNT);
    const recordings = await collectRecordings(
      active,
      previousBank,
      transaction,
    );
    const bytes = encodeBank({recordings, deletedIds});
    const isUnchanged = this.bytes && Buffer.compare(bytes, this.bytes) === 0;
    return {
      bytes: isUnchanged ? null : bytes,
      deletedIds,
      overLimitIds: overLimit.map(entry => entry.id),
    };
  }

  /** `file` is the written file, if `update` had bytes to write. */
  acceptUpdate(update: BankUpdate, file: DirectoryEntry | undefined): void {
    if (file) {
      this.bytes = update.bytes;
      this.fingerprint = getFingerprint(file);
    }
    this.overLimitIds = update.overLimitIds;
    this.deletedIds = update.deletedIds;
    this.deferredDeletedIds = [];
    this.isStale = false;
  }

  /** Leaves the changes of `transaction` to the next update. */
  deferUpdate(transaction: LibraryTransaction): void {
    this.isStale = this.isUpdateNeeded(transaction);
    this.deferredDeletedIds = [
      ...this.deferredDeletedIds,
      ...transaction.getDeletedIds(),
    ];
  }

  private isUpdateNeeded(transaction: LibraryTransaction): boolean {
    return (
      this.isStale ||
      transaction.affectsAssignments() ||
      transaction.getDeletedIds().length > 0 ||
      this.deletedIds.some(id => transaction.isLive(id))
    );
  }
}

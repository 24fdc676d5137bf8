import {Buffer} from 'buffer';
import {systemClock, waitForDelay, type Clock} from '../../src/services/clock';
import {
  CloudError,
  type CloudEntry,
  type CloudErrorCode,
  type CloudFile,
  type CloudListing,
  type CloudStore,
} from '../../src/services/sync/cloudStore';
import type {Unsubscribe} from '../../src/types/observable';

export interface CloudConditions {
  /** Every request rejects with this code; "quotaExceeded" affects only writes. */
  failure: CloudErrorCode | null;
  /** Half elapses before a request takes effect and half before its response. */
  latencyMs: number;
  /** `list` omits every second entry, starting with the first. */
  isListingPartial: boolean;
  /** Writes stay on the device until this is cleared, as with iCloud Drive. */
  isUploadDelayed: boolean;
  /** Other devices' later writes are listed, but not readable until this is cleared. */
  isDownloadDelayed: boolean;
}

export const NORMAL_CONDITIONS: CloudConditions = {
  failure: null,
  latencyMs: 0,
  isListingPartial: false,
  isUploadDelayed: false,
  isDownloadDelayed: false,
};

export interface MemoryCloudDevice extends CloudStore {
  getConditions(): CloudConditions;
  /** Changes the given fields and fires `onChange`. */
  setConditions(changes: Partial<CloudConditions>): void;
}

export interface MemoryCloud {
  connectDevice(): MemoryCloudDevice;
  /** Returns the current content of each file by name. */
  getFiles(): Map<string, string>;
  putFile(fileName: string, content: string): void;
  /** Adds a concurrent version to an existing file. */
  addConflictVersion(fileName: string, content: string): void;
  wipeFiles(): void;
  /** Signs every device in to `accountKey`. Each account keeps its own files. */
  switchAccount(accountKey: string): void;
  subscribe(listener: () => void): Unsubscribe;
}

interface StoredFile {
  content: string;
  conflictContents: string[];
  revision: string;
}

interface PendingUpload {
  file: StoredFile;
  /** The server's file when the device wrote; a different one is a conflict. */
  replacedFile: StoredFile | undefined;
}

interface Server {
  accountKey: string;
  files: Map<string, StoredFile>;
  createFile(content: string, conflictContents: string[]): StoredFile;
  notifyListeners(): void;
  subscribe(listener: () => void): Unsubscribe;
}

function createServer(clock: Clock): Server {
  const listeners = new Set<() => void>();
  // A library can outlive the cloud (page reload), so revisions must not restart.
  const revisionPrefix = clock.getTimeMs();
  let revisionCount = 0;
  return {
    accountKey: 'default',
    files: new Map(),
    createFile(content, conflictContents) {
      revisionCount += 1;
      const revision = `${revisionPrefix}-${revisionCount}`;
      return {content, conflictContents, revision};
    },
    notifyListeners: () => listeners.forEach(listener => listener()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createDevice(server: Server, clock: Clock): MemoryCloudDevice {
  const listeners = new Set<() => void>();
  const pendingUploads = new Map<string, PendingUpload>();
  const readConflicts = new Map<string, string[]>();
  let downloadedFiles = new Set<StoredFile>();
  let conditions = NORMAL_CONDITIONS;

  async function waitForHalfLatency(): Promise<void> {
    if (conditions.latencyMs > 0) {
      await waitForDelay(clock, conditions.latencyMs / 2);
    }
  }

  async function runRequest<Result>(
    method: keyof CloudStore,
    execute: () => Result,
  ): Promise<Result> {
    await waitForHalfLatency();
    const {failure} = conditions;
    if (failure && (failure !== 'quotaExceeded' || method === 'write')) {
      throw new CloudError(failure, `${method} failed with code ${failure}`);
    }
    const result = execute();
    await waitForHalfLatency();
    return result;
  }

  function findFile(fileName: string): StoredFile | undefined {
    return pendingUploads.get(fileName)?.file ?? server.files.get(fileName);
  }

  function toEntry(fileName: string, file: StoredFile): CloudEntry {
    return {
      fileName,
      revision: file.revision,
      sizeBytes: Buffer.byteLength(file.content),
      isUploaded: !pendingUploads.has(fileName),
      isDownloaded: !conditions.isDownloadDelayed || downloadedFiles.has(file),
    };
  }

  function listFiles(): CloudListing {
    const files = new Map(server.files);
    pendingUploads.forEach(({file}, fileName) => files.set(fileName, file));
    const entries = Array.from(files, ([name, file]) => toEntry(name, file));
    return {
      accountKey: server.accountKey,
      entries: conditions.isListingPartial
        ? entries.filter((_, index) => index % 2 === 1)
        : entries,
    };
  }

  function readFile(fileName: string): CloudFile | null {
    const file = findFile(fileName);
    if (!file) {
      return null;
    }
    const entry = toEntry(fileName, file);
    if (!entry.isDownloaded) {
      throw new CloudError('timeout', `${fileName} is not downloaded`);
    }
    const {content, conflictContents} = file;
    readConflicts.set(fileName, conflictContents);
    return {entry, content, conflictContents};
  }

  function writeFile(fileName: string, content: string): CloudEntry {
    const unreadConflicts = (findFile(fileName)?.conflictContents ?? []).filter(
      conflict => !readConflicts.get(fileName)?.includes(conflict),
    );
    readConflicts.delete(fileName);
    const file = server.createFile(content, unreadConflicts);
    downloadedFiles.add(file);
    if (conditions.isUploadDelayed) {
      pendingUploads.set(fileName, {
        replacedFile: server.files.get(fileName),
        ...pendingUploads.get(fileName),
        file,
      });
    } else {
      server.files.set(fileName, file);
      server.notifyListeners();
    }
    return toEntry(fileName, file);
  }

  function removeFile(fileName: string): void {
    pendingUploads.delete(fileName);
    server.files.delete(fileName);
    server.notifyListeners();
  }

  function finishUpload(upload: PendingUpload, fileName: string): void {
    const current = server.files.get(fileName);
    const file =
      current && current !== upload.replacedFile
        ? server.createFile(upload.file.content, [
            current.content,
            ...current.conflictContents,
          ])
        : upload.file;
    pendingUploads.delete(fileName);
    server.files.set(fileName, file);
    server.notifyListeners();
  }

  return {
    list: () => runRequest('list', listFiles),
    read: fileName => runRequest('read', () => readFile(fileName)),
    write: (fileName, content) =>
      runRequest('write', () => writeFile(fileName, content)),
    remove: fileName => runRequest('remove', () => removeFile(fileName)),
    onChange(listener) {
      listeners.add(listener);
      const unsubscribeServer = server.subscribe(() => {
        const {failure} = conditions;
        if (failure !== 'offline' && failure !== 'signedOut') {
          listener();
        }
      });
      return () => {
        listeners.delete(listener);
        unsubscribeServer();
      };
    },
    getConditions: () => conditions,
    setConditions(changes) {
      if (!conditions.isDownloadDelayed) {
        downloadedFiles = new Set(server.files.values());
        pendingUploads.forEach(({file}) => downloadedFiles.add(file));
      }
      conditions = {...conditions, ...changes};
      if (!conditions.isUploadDelayed) {
        pendingUploads.forEach(finishUpload);
      }
      listeners.forEach(listener => listener());
    },
  };
}

/** One cloud directory, which any number of devices share. */
export function createMemoryCloud(clock: Clock = systemClock): MemoryCloud {
  const server = createServer(clock);
  const filesByAccount = new Map<string, Map<string, StoredFile>>();

  return {
    connectDevice: () => createDevice(server, clock),
    subscribe: server.subscribe,
    getFiles: () =>
      new Map(Array.from(server.files, ([name, file]) => [name, file.content])),
    putFile(fileName, content) {
      server.files.set(fileName, server.createFile(content, []));
      server.notifyListeners();
    },
    addConflictVersion(fileName, content) {
      const file = server.files.get(fileName);
      if (!file) {
        throw new Error(`${fileName} does not exist in the cloud`);
      }
      const conflicts = [...file.conflictContents, content];
      server.files.set(fileName, server.createFile(file.content, conflicts));
      server.notifyListeners();
    },
    wipeFiles() {
      server.files.clear();
      server.notifyListeners();
    },
    switchAccount(accountKey) {
      filesByAccount.set(server.accountKey, server.files);
      server.accountKey = accountKey;
      server.files = filesByAccount.get(accountKey) ?? new Map();
      server.notifyListeners();
    },
  };
}

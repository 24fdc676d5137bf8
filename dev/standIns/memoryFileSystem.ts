import {Buffer} from 'buffer';
import type {DirectoryEntry, FileSystem} from '../../src/storage/fileSystem';

interface MemoryFile {
  bytes: Buffer;
  modifiedAtMs: number;
}

type MemoryDirectory = Map<string, MemoryFile | MemoryDirectory>;

/** The stored data. File systems that share a disk act as separate processes. */
export interface MemoryDisk {
  root: MemoryDirectory;
  writeCount: number;
}

export interface FileOperation {
  name: keyof FileSystem;
  path: string;
}

/**
 * "fail" rejects. "crash" leaves this operation and all later ones pending
 * forever. In both cases a write stores only the first half of its data.
 */
export type OperationOutcome = 'proceed' | 'fail' | 'crash';

/** Runs before each operation; a pending promise suspends the operation. */
export type FileInterceptor = (
  operation: FileOperation,
) => OperationOutcome | Promise<OperationOutcome>;

export interface MemoryFileSystem extends FileSystem {
  readonly disk: MemoryDisk;
  setInterceptor(interceptor: FileInterceptor | null): void;
}

export interface MemoryFileSystemOptions {
  disk?: MemoryDisk;
  /** Selects what `moveEntry` does if the destination is a file. */
  platform?: 'ios' | 'android';
}

export function createMemoryDisk(): MemoryDisk {
  return {root: new Map(), writeCount: 0};
}

function splitPath(path: string): string[] {
  return path.split('/').filter(segment => segment !== '');
}

function findNode(
  disk: MemoryDisk,
  path: string,
): MemoryFile | MemoryDirectory | undefined {
  let node: MemoryFile | MemoryDirectory | undefined = disk.root;
  for (const segment of splitPath(path)) {
    node = node instanceof Map ? node.get(segment) : undefined;
  }
  return node;
}

function getDirectory(disk: MemoryDisk, path: string): MemoryDirectory {
  const node = findNode(disk, path);
  if (!(node instanceof Map)) {
    throw new Error(`ENOENT: no such directory: ${path}`);
  }
  return node;
}

function getFile(disk: MemoryDisk, path: string): MemoryFile {
  const node = findNode(disk, path);
  if (!node || node instanceof Map) {
    throw new Error(`ENOENT: no such file: ${path}`);
  }
  return node;
}

function resolveParent(
  disk: MemoryDisk,
  path: string,
): {parent: MemoryDirectory; name: string} {
  const separatorIndex = path.lastIndexOf('/');
  return {
    parent: getDirectory(disk, path.slice(0, separatorIndex)),
    name: path.slice(separatorIndex + 1),
  };
}

function makeDirectory(disk: MemoryDisk, path: string): void {
  let directory = disk.root;
  for (const segment of splitPath(path)) {
    const child = directory.get(segment) ?? new Map();
    if (!(child instanceof Map)) {
      throw new Error(`ENOTDIR: ${segment} in ${path} is a file`);
    }
    directory.set(segment, child);
    directory = child;
  }
}

function listDirectory(disk: MemoryDisk, path: string): DirectoryEntry[] {
  return Array.from(getDirectory(disk, path), ([name, node]) => ({
    name,
    isDirectory: node instanceof Map,
    sizeBytes: node instanceof Map ? 0 : node.bytes.length,
    modifiedAtMs: node instanceof Map ? 0 : node.modifiedAtMs,
  }));
}

function storeFile(disk: MemoryDisk, path: string, bytes: Buffer): void {
  const {parent, name} = resolveParent(disk, path);
  disk.writeCount += 1;
  parent.set(name, {bytes, modifiedAtMs: disk.writeCount});
}

function removeEntry(disk: MemoryDisk, path: string): void {
  const {parent, name} = resolveParent(disk, path);
  if (!parent.delete(name)) {
    throw new Error(`ENOENT: no such entry: ${path}`);
  }
}

export function createMemoryFileSystem({
  disk = createMemoryDisk(),
  platform = 'ios',
}: MemoryFileSystemOptions = {}): MemoryFileSystem {
  let interceptor: FileInterceptor | null = null;
  let hasCrashed = false;

  async function runOperation<Result>(
    name: keyof FileSystem,
    path: string,
    execute: () => Result,
    executePartially?: () => void,
  ): Promise<Result> {
    const outcome = await interceptor?.({name, path});
    if (hasCrashed) {
      return new Promise(() => {});
    }
    if (outcome === undefined || outcome === 'proceed') {
      return execute();
    }
    hasCrashed = outcome === 'crash';
    executePartially?.();
    if (hasCrashed) {
      return new Promise(() => {});
    }
    throw new Error(`EIO: ${name} failed: ${path}`);
  }

  function writeFile(
    name: keyof FileSystem,
    path: string,
    bytes: Buffer,
  ): Promise<void> {
    return runOperation(
      name,
      path,
      () => storeFile(disk, path, bytes),
      () => storeFile(disk, path, bytes.slice(0, Math.floor(bytes.length / 2))),
    );
  }

  function moveEntry(sourcePath: string, destinationPath: string): void {
    const node = findNode(disk, sourcePath);
    if (!node) {
      throw new Error(`ENOENT: no such entry: ${sourcePath}`);
    }
    const {parent, name} = resolveParent(disk, destinationPath);
    const existing = parent.get(name);
    if (existing && (platform === 'ios' || existing instanceof Map)) {
      throw new Error(`EEXIST: entry exists: ${destinationPath}`);
    }
    removeEntry(disk, sourcePath);
    parent.set(name, node);
  }

  return {
    disk,
    setInterceptor(nextInterceptor) {
      interceptor = nextInterceptor;
    },
    makeDirectory: path =>
      runOperation('makeDirectory', path, () => makeDirectory(disk, path)),
    listDirectory: path =>
      runOperation('listDirectory', path, () => listDirectory(disk, path)),
    exists: path =>
      runOperation('exists', path, () => findNode(disk, path) !== undefined),
    readText: path =>
      runOperation('readText', path, () =>
        getFile(disk, path).bytes.toString(),
      ),
    readBytes: path =>
      runOperation(
        'readBytes',
        path,
        () => new Uint8Array(getFile(disk, path).bytes),
      ),
    writeText: (path, text) => writeFile('writeText', path, Buffer.from(text)),
    writeBytes: (path, bytes) =>
      writeFile('writeBytes', path, Buffer.from(bytes)),
    moveEntry: (sourcePath, destinationPath) =>
      runOperation('moveEntry', sourcePath, () =>
        moveEntry(sourcePath, destinationPath),
      ),
    removeEntry: path =>
      runOperation('removeEntry', path, () => removeEntry(disk, path)),
  };
}

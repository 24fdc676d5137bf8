import {createStore, promisifyRequest} from 'idb-keyval';
import type {DirectoryEntry, FileSystem} from '../../src/storage/fileSystem';

/**
 * An entry's key is [parent path + "/", name]. A file's bytes are stored under
 * its `contentKey`, so listing and moving read no content.
 */
interface StoredEntry extends Omit<DirectoryEntry, 'name'> {
  path: string;
  contentKey: string;
}

export interface IndexedDbFileSystem extends FileSystem {
  /** While the disk is full, `writeText` and `writeBytes` reject. */
  setDiskFull(isFull: boolean): void;
}

function getEntryKey(path: string): [parentPrefix: string, name: string] {
  const nameIndex = path.lastIndexOf('/') + 1;
  return [path.slice(0, nameIndex), path.slice(nameIndex)];
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function findEntry(
  store: IDBObjectStore,
  path: string,
): Promise<StoredEntry | undefined> {
  return promisifyRequest(store.get(getEntryKey(path)));
}

async function requireEntry(
  store: IDBObjectStore,
  path: string,
): Promise<StoredEntry> {
  const entry = await findEntry(store, path);
  if (entry === undefined) {
    throw new Error(`ENOENT: no such file or directory, "${path}"`);
  }
  return entry;
}

function putEntry(store: IDBObjectStore, entry: StoredEntry): void {
  store.put(entry, getEntryKey(entry.path));
}

function listChildren(
  store: IDBObjectStore,
  path: string,
): Promise<StoredEntry[]> {
  const range = IDBKeyRange.bound([`${path}/`], [`${path}/`, '\uffff']);
  return promisifyRequest(store.getAll(range));
}

function listDescendants(
  store: IDBObjectStore,
  path: string,
): Promise<StoredEntry[]> {
  const range = IDBKeyRange.bound([`${path}/`], [`${path}/\uffff`]);
  return promisifyRequest(store.getAll(range));
}

async function listSubtree(
  store: IDBObjectStore,
  path: string,
): Promise<StoredEntry[]> {
  const root = await requireEntry(store, path);
  return root.isDirectory
    ? [root, ...(await listDescendants(store, path))]
    : [root];
}

async function makeDirectory(
  store: IDBObjectStore,
  path: string,
): Promise<void> {
  if (path === '' || (await findEntry(store, path))) {
    return;
  }
  await makeDirectory(store, getParentPath(path));
  putEntry(store, {
    path,
    contentKey: '',
    isDirectory: true,
    sizeBytes: 0,
    modifiedAtMs: Date.now(),
  });
}

async function listDirectory(
  store: IDBObjectStore,
  path: string,
): Promise<DirectoryEntry[]> {
  await requireEntry(store, path);
  const children = await listChildren(store, path);
  return children.map(child => ({...child, name: getEntryKey(child.path)[1]}));
}

async function readFile(
  store: IDBObjectStore,
  path: string,
): Promise<Uint8Array> {
  const {isDirectory, contentKey} = await requireEntry(store, path);
  if (isDirectory) {
    throw new Error(`EISDIR: cannot read a directory, "${path}"`);
  }
  return promisifyRequest(store.get(contentKey));
}

async function writeFile(
  store: IDBObjectStore,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await requireEntry(store, getParentPath(path));
  const previous = await findEntry(store, path);
  const contentKey = previous?.contentKey ?? crypto.randomUUID();
  store.put(bytes, contentKey);
  putEntry(store, {
    path,
    contentKey,
    isDirectory: false,
    sizeBytes: bytes.length,
    modifiedAtMs: Math.max(Date.now(), (previous?.modifiedAtMs ?? 0) + 1),
  });
}

/** Rejects if the destination is a file, as iOS does. */
async function moveEntry(
  store: IDBObjectStore,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  const [entries, destination, destinationChildren] = await Promise.all([
    listSubtree(store, sourcePath),
    findEntry(store, destinationPath),
    listChildren(store, destinationPath),
    requireEntry(store, getParentPath(destinationPath)),
  ]);
  if (destination?.isDirectory === false || destinationChildren.length > 0) {
    throw new Error(`EEXIST: the destination exists, "${destinationPath}"`);
  }
  for (const entry of entries) {
    store.delete(getEntryKey(entry.path));
    const path = destinationPath + entry.path.slice(sourcePath.length);
    putEntry(store, {...entry, path});
  }
}

async function removeEntry(store: IDBObjectStore, path: string): Promise<void> {
  for (const entry of await listSubtree(store, path)) {
    store.delete(getEntryKey(entry.path));
    store.delete(entry.contentKey);
  }
}

/** Files that survive a reload. Each operation is one transaction. */
export function createIndexedDbFileSystem(
  databaseName: string,
): IndexedDbFileSystem {
  const runTransaction = createStore(databaseName, 'files');
  let isDiskFull = false;

  /** The returned function resolves once its transaction has committed. */
  function bindOperation<Args extends unknown[], Result>(
    mode: IDBTransactionMode,
    operation: (store: IDBObjectStore, ...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      runTransaction(mode, async store => {
        const result = await operation(store, ...args);
        await promisifyRequest(store.transaction);
        return result;
      });
  }

  const readBytes = bindOperation('readonly', readFile);

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (isDiskFull) {
      throw new Error(`ENOSPC: no space left on device, "${path}"`);
    }
    await bindOperation('readwrite', writeFile)(path, bytes);
  }

  return {
    makeDirectory: bindOperation('readwrite', makeDirectory),
    listDirectory: bindOperation('readonly', listDirectory),
    exists: path => bindOperation('readonly', findEntry)(path).then(Boolean),
    readBytes,
    // Like the native modules, this keeps a byte-order mark.
    readText: async path =>
      new TextDecoder('utf-8', {ignoreBOM: true}).decode(await readBytes(path)),
    writeBytes,
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    moveEntry: bindOperation('readwrite', moveEntry),
    removeEntry: bindOperation('readwrite', removeEntry),
    setDiskFull(isFull: boolean): void {
      isDiskFull = isFull;
    },
  };
}

import {createStore, delMany, entries, setMany} from 'idb-keyval';
import {createMemoryCloud, type MemoryCloud} from './memoryCloud';

/** Returns the in-memory cloud, mirrored to IndexedDB so that it survives a reload. */
export async function loadPersistentCloud(): Promise<MemoryCloud> {
  const store = createStore('gatefold-cloud', 'files');
  const cloud = createMemoryCloud();
  let savedFiles = new Map(await entries<string, string>(store));
  savedFiles.forEach((content, fileName) => cloud.putFile(fileName, content));

  cloud.subscribe(() => {
    const files = cloud.getFiles();
    setMany(
      [...files].filter(([name, content]) => savedFiles.get(name) !== content),
      store,
    );
    delMany(
      [...savedFiles.keys()].filter(name => !files.has(name)),
      store,
    );
    savedFiles = files;
  });
  return cloud;
}

/**
 * Each tab has its own copy of the cloud, with its own revisions, so only the
 * newest tab may sync the shared library. `onSuperseded` runs when another opens.
 */
export function acquireCloudLock(onSuperseded: () => void): void {
  navigator.locks
    .request('gatefold-cloud', {steal: true}, () => new Promise(() => {}))
    .catch(onSuperseded);
}

import {
  CloudError,
  type CloudEntry,
  type CloudFile,
  type CloudListing,
  type CloudStore,
} from '../services/sync/cloudStore';
import type {DriveClient} from './core/request';
import type {DriveChangePoller} from './driveChangePoller';
import {
  classifyVersions,
  formatSupersededIds,
  groupVersionsByName,
  mapCloudEntry,
  mapCloudFile,
  type FileVersions,
} from './mappers/versions';
import {
  createFile,
  deleteFile,
  downloadFile,
  findFilesByName,
  getAppDataDirectoryId,
  getFile,
  listFiles,
  type DriveFile,
} from './requests/files';

const MAX_READ_ATTEMPTS = 3;
/** Bounds the duration of `list`. Each deletion is a change, which causes another listing. */
const MAX_DELETIONS_PER_LISTING = 10;

/**
 * The `CloudStore` on Drive's app-data space.
 *
 * Drive has no conditional writes, so an update in place could overwrite another
 * device's edit. Instead, `write` creates a new Drive file that names the files it
 * supersedes, which are only those that the caller has seen; a concurrent write
 * remains as a conflict version. `list` deletes superseded files.
 */
export function createDriveStore(
  client: DriveClient,
  changePoller: DriveChangePoller,
): CloudStore {
  /** By file name: the ids from the latest `read` or `write`, which the next `write` supersedes. */
  const seenIdsByName = new Map<string, string[]>();

  /** Search can lag behind a write, so seen files that it omits are requested by id. */
  async function findVersions(fileName: string): Promise<FileVersions> {
    const foundFiles = await findFilesByName(client, fileName);
    const omittedIds = (seenIdsByName.get(fileName) ?? []).filter(
      id => !foundFiles.some(file => file.id === id),
    );
    const omittedFiles = await Promise.all(
      omittedIds.map(id => getFile(client, id)),
    );
    return classifyVersions([
      ...foundFiles,
      ...omittedFiles.filter(file => file !== null),
    ]);
  }

  async function deleteFiles(files: readonly DriveFile[]): Promise<void> {
    for (const file of files) {
      await deleteFile(client, file.id);
    }
  }

  async function deleteSupersededFiles(
    groups: readonly FileVersions[],
  ): Promise<void> {
    const files = groups.flatMap(versions => versions.superseded);
    try {
      await deleteFiles(files.slice(0, MAX_DELETIONS_PER_LISTING));
    } catch {
      // Callers never see superseded files, and the next listing retries.
    }
  }

  /** A write with no preceding read or write replaces the newest version. */
  async function findIdsToSupersede(fileName: string): Promise<string[]> {
    const seenIds = seenIdsByName.get(fileName);
    if (seenIds) {
      return seenIds;
    }
    const {current} = await findVersions(fileName);
    return current.slice(0, 1).map(file => file.id);
  }

  return {
    async list(): Promise<CloudListing> {
      const accountKey = await getAppDataDirectoryId(client);
      const groups = groupVersionsByName(await listFiles(client));
      await deleteSupersededFiles(groups);
      return {
        accountKey,
        entries: groups.map(({current}) => mapCloudEntry(current)),
      };
    },

    async read(fileName: string): Promise<CloudFile | null> {
      for (let attempt = 0; attempt < MAX_READ_ATTEMPTS; attempt++) {
        const {current} = await findVersions(fileName);
        const fileIds = current.map(file => file.id);
        const contents = await Promise.all(
          fileIds.map(id => downloadFile(client, id)),
        );
        // A null content means that the version was deleted after the search.
        if (contents.every(content => content !== null)) {
          seenIdsByName.set(fileName, fileIds);
          return current.length > 0 ? mapCloudFile(current, contents) : null;
        }
      }
      throw new CloudError(
        'refused',
        `${fileName} changed during each of ${MAX_READ_ATTEMPTS} read attempts`,
      );
    },

    async write(fileName: string, content: string): Promise<CloudEntry> {
      const supersededIds = await findIdsToSupersede(fileName);
      const file = await createFile(
        client,
        {name: fileName, description: formatSupersededIds(supersededIds)},
        content,
      );
      seenIdsByName.set(fileName, [file.id]);
      return mapCloudEntry([file]);
    },

    async remove(fileName: string): Promise<void> {
      const {current, superseded} = await findVersions(fileName);
      await deleteFiles([...superseded, ...[...current].reverse()]);
      seenIdsByName.delete(fileName);
    },

    onChange: changePoller.addListener,
  };
}

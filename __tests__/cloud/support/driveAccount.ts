import {createHash, randomUUID} from 'node:crypto';

import {DriveApiError} from './driveProtocol';

const START_TIME_MS = Date.UTC(2026, 0, 1);

/** The app-data space of one Google account. */
export class DriveAccount {
  directoryId = randomUUID();
  files = new Map();
  changes = [];
  isQuotaExceeded = false;
  /** While not null, searches return these resources, as a lagging index does. */
  staleIndex = null;

  /** Like Drive, it allows several files of one name. */
  createFile({name, description}, content) {
    const resource = {
      id: randomUUID(),
      name,
      description: description || undefined,
      createdTime: new Date(START_TIME_MS + this.changes.length).toISOString(),
      md5Checksum: createHash('md5').update(content).digest('hex'),
      size: String(Buffer.byteLength(content)),
    };
    this.files.set(resource.id, {resource, content});
    this.changes.push({fileId: resource.id, removed: false});
    return resource;
  }

  getFile(fileId) {
    if (!this.files.has(fileId)) {
      throw new DriveApiError(404, 'notFound');
    }
    return this.files.get(fileId);
  }

  deleteFile(fileId) {
    this.files.delete(this.getFile(fileId).resource.id);
    this.changes.push({fileId, removed: true});
  }

  deleteAllFiles() {
    [...this.files.keys()].forEach(fileId => this.deleteFile(fileId));
  }

  searchFiles() {
    return (
      this.staleIndex ?? [...this.files.values()].map(file => file.resource)
    );
  }

  freezeIndex() {
    this.staleIndex = this.searchFiles();
  }

  /** In order of creation. */
  getContents() {
    return [...this.files.values()].map(file => file.content);
  }
}

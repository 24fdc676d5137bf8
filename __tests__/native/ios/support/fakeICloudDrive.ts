export function createNativeError(code) {
  return Object.assign(new Error(`Native failure: ${code}`), {code});
}

/**
 * Stands in for NativeICloudDrive. As on a device, a write changes only the
 * local file; the metadata query reports it after `reportMetadata`.
 */
export class FakeICloudDrive {
  accountKey = 'first';
  /** Keyed by file name: `{localFile, content, conflictVersions}`. */
  files = new Map();
  metadataItems = new Map();
  startDownload = jest.fn(async _fileName => {});

  private listeners = new Set<() => void>();
  private writeCount = 0;

  async listFiles() {
    return {
      accountKey: this.accountKey,
      metadataItems: [...this.metadataItems.values()],
      localFiles: [...this.files.values()].map(file => file.localFile),
    };
  }

  async readFile(fileName) {
    return {...this.getFile(fileName)};
  }

  async writeFile(fileName, content) {
    return this.putLocalFile(fileName, content);
  }

  async removeConflictVersions(fileName, versionIds) {
    const file = this.getFile(fileName);
    file.conflictVersions = file.conflictVersions.filter(
      version => !versionIds.includes(version.id),
    );
  }

  async removeFile(fileName) {
    if (!this.files.delete(fileName)) {
      throw createNativeError('notFound');
    }
    this.metadataItems.delete(fileName);
  }

  onChange = listener => {
    this.listeners.add(listener);
    return {remove: () => this.listeners.delete(listener)};
  };

  putLocalFile(fileName, content) {
    this.writeCount += 1;
    const localFile = {
      fileName,
      sizeBytes: Buffer.byteLength(content),
      modifiedAtMs: this.writeCount * 1000 + 500,
      generation: `generation${this.writeCount}`,
    };
    const conflictVersions = this.files.get(fileName)?.conflictVersions ?? [];
    this.files.set(fileName, {localFile, content, conflictVersions});
    return localFile;
  }

  /** Reports the local file as uploaded and current, unless `overrides` differs. */
  reportMetadata(fileName, overrides = {}) {
    const {localFile, conflictVersions} = this.getFile(fileName);
    this.metadataItems.set(fileName, {
      fileName,
      sizeBytes: localFile.sizeBytes,
      modifiedAtMs: Math.floor(localFile.modifiedAtMs / 1000) * 1000,
      isUploaded: true,
      isCurrent: true,
      conflictVersionIds: conflictVersions.map(version => version.id),
      uploadErrorCode: '',
      ...overrides,
    });
    this.listeners.forEach(listener => listener());
  }

  putSyncedFile(fileName, content) {
    this.putLocalFile(fileName, content);
    this.reportMetadata(fileName);
  }

  addConflictVersion(fileName, content) {
    const file = this.getFile(fileName);
    const version = {id: `version${++this.writeCount}`, content};
    file.conflictVersions = [...file.conflictVersions, version];
    this.reportMetadata(fileName);
  }

  /** Signs in to an account whose container is empty. */
  switchAccount(accountKey) {
    this.accountKey = accountKey;
    this.files.clear();
    this.metadataItems.clear();
    this.listeners.forEach(listener => listener());
  }

  private getFile(fileName) {
    if (!this.files.has(fileName)) {
      throw createNativeError('notFound');
    }
    return this.files.get(fileName);
  }
}

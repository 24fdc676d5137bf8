import {ICloudStore} from '../../../src/native/ios/iCloudStore';
import {createNativeError, FakeICloudDrive} from './support/fakeICloudDrive';

let drive;
let store;

beforeEach(() => {
  drive = new FakeICloudDrive();
  drive.putSyncedFile('a.json', 'one');
  store = new ICloudStore(drive, async () => true);
});

async function listEntries() {
  return (await store.list()).entries;
}

async function findEntry(fileName = 'a.json') {
  return (await listEntries()).find(entry => entry.fileName === fileName);
}

describe('upload status', () => {
  test('a synced file is uploaded and downloaded', async () => {
    expect(await findEntry()).toMatchObject({
      isUploaded: true,
      isDownloaded: true,
    });
  });

  test('a file that the query has not reported is not uploaded', async () => {
    await store.write('b.json', 'new');

    expect((await findEntry('b.json')).isUploaded).toBe(false);
  });

  test('metadata of the previous content does not mark a write as uploaded', async () => {
    await store.write('a.json', 'two');

    expect((await findEntry()).isUploaded).toBe(false);
  });

  test.each([
    ['quotaExceeded', 'quotaExceeded'],
    ['unknown', 'refused'],
    ['serverUnavailable', undefined],
  ])(
    'the upload error %s is listed as %s',
    async (uploadErrorCode, expected) => {
      drive.reportMetadata('a.json', {isUploaded: false, uploadErrorCode});

      expect((await findEntry()).uploadErrorCode).toBe(expected);
    },
  );

  test('an uploaded file has no upload error', async () => {
    drive.reportMetadata('a.json', {uploadErrorCode: 'quotaExceeded'});

    expect((await findEntry()).uploadErrorCode).toBeUndefined();
  });
});

describe('revision', () => {
  test('an upload keeps the revision that write returned', async () => {
    const {revision} = await store.write('a.json', 'two');
    drive.reportMetadata('a.json');

    expect((await findEntry()).revision).toBe(revision);
  });

  test.each([
    ['content of the same size', () => drive.putSyncedFile('a.json', 'two')],
    ['a conflict version', () => drive.addConflictVersion('a.json', 'two')],
    ['a duplicate', () => drive.putSyncedFile('a 2.json', 'two')],
  ])('%s changes the revision', async (_change, applyChange) => {
    const {revision} = await findEntry();
    applyChange();

    expect((await findEntry()).revision).not.toBe(revision);
  });

  test('read returns the listed entry', async () => {
    drive.addConflictVersion('a.json', 'two');
    drive.putSyncedFile('a 2.json', 'three');
    const listedEntry = await findEntry();

    expect((await store.read('a.json')).entry).toEqual(listedEntry);
  });
});

describe('downloads', () => {
  test('a file with a newer remote version is not downloaded', async () => {
    drive.reportMetadata('a.json', {isCurrent: false});

    expect((await findEntry()).isDownloaded).toBe(false);
  });

  test('a file that only the query reports is not downloaded', async () => {
    drive.files.clear();

    expect((await findEntry()).isDownloaded).toBe(false);
  });

  test('a placeholder is listed under the name of its file', async () => {
    drive.putLocalFile('.b.json.icloud', 'placeholder');

    expect((await findEntry('b.json')).isDownloaded).toBe(false);
  });

  test('list starts only the missing downloads, under their stored names', async () => {
    drive.putLocalFile('.a 2.json.icloud', 'placeholder');
    await store.list();

    expect(drive.startDownload.mock.calls).toEqual([['a 2.json']]);
  });

  test('a download that fails to start does not fail the listing', async () => {
    drive.files.clear();
    drive.startDownload.mockRejectedValue(createNativeError('unknown'));

    expect(await listEntries()).toHaveLength(1);
  });
});

test.each(['.DS_Store', 'a 2.json'])(
  '%s has no entry of its own',
  async fileName => {
    drive.putSyncedFile(fileName, 'content');

    expect(await listEntries()).toMatchObject([{fileName: 'a.json'}]);
  },
);

test('onChange fires until it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = store.onChange(listener);
  drive.reportMetadata('a.json');
  unsubscribe();
  drive.reportMetadata('a.json');

  expect(listener).toHaveBeenCalledTimes(1);
});

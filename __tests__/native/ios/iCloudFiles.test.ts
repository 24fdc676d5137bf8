import {ICloudStore} from '../../../src/native/ios/iCloudStore';
import {createNativeError, FakeICloudDrive} from './support/fakeICloudDrive';

let isOnline;
let drive;
let store;

beforeEach(() => {
  isOnline = true;
  drive = new FakeICloudDrive();
  store = new ICloudStore(drive, async () => isOnline);
  drive.putSyncedFile('a.json', 'original');
});

async function listAndRead(fileName) {
  await store.list();
  return store.read(fileName);
}

describe('not found', () => {
  test('a file that is neither listed nor on disk is null', async () => {
    expect(await store.read('b.json')).toBeNull();
  });

  test('a listed file that is not on disk is a timeout', async () => {
    drive.files.clear();

    await expect(store.read('a.json')).rejects.toMatchObject({code: 'timeout'});
  });

  test('a file that arrived after the listing is read', async () => {
    await store.list();
    drive.putSyncedFile('b.json', 'late');

    expect((await store.read('b.json')).content).toBe('late');
  });

  test('a duplicate is read when its original is missing', async () => {
    drive.putSyncedFile('b 2.json', 'duplicate');

    expect((await store.read('b.json')).content).toBe('duplicate');
  });

  test('removing a missing file succeeds', async () => {
    await expect(store.remove('b.json')).resolves.toBeUndefined();
  });
});

describe.each([
  ['conflict versions', content => drive.addConflictVersion('a.json', content)],
  [
    'duplicates',
    content => drive.putSyncedFile(`a ${drive.files.size + 1}.json`, content),
  ],
])('%s', (_kind, addVersion) => {
  beforeEach(() => addVersion('concurrent'));

  test('read returns them as conflict contents', async () => {
    expect(await store.read('a.json')).toMatchObject({
      content: 'original',
      conflictContents: ['concurrent'],
    });
  });

  test('write removes only those that read returned', async () => {
    await store.read('a.json');
    addVersion('late');
    await store.list();
    await store.write('a.json', 'merged');

    expect((await listAndRead('a.json')).conflictContents).toEqual(['late']);
  });

  test('a failed write keeps them', async () => {
    await store.read('a.json');
    jest
      .spyOn(drive, 'writeFile')
      .mockRejectedValue(createNativeError('unknown'));
    await expect(store.write('a.json', 'merged')).rejects.toThrow();

    expect((await listAndRead('a.json')).conflictContents).toHaveLength(1);
  });

  test('write keeps them if the read was in another account', async () => {
    await store.read('a.json');
    drive.accountKey = 'second';
    await store.list();
    await store.write('a.json', 'replacement');

    expect((await listAndRead('a.json')).conflictContents).toHaveLength(1);
  });

  test('remove deletes them with the file', async () => {
    await store.remove('a.json');

    expect(await listAndRead('a.json')).toBeNull();
  });
});

describe.each([
  ['list', 'listFiles'],
  ['read', 'readFile'],
  ['write', 'writeFile'],
  ['remove', 'removeFile'],
])('%s failures', (method, nativeMethod) => {
  const callMethod = () => store[method]('b.json', 'content');

  beforeEach(() => store.list());

  test('no network connection is "offline"', async () => {
    isOnline = false;

    await expect(callMethod()).rejects.toMatchObject({code: 'offline'});
  });

  test.each([
    ['noAccount', 'signedOut'],
    ['noContainer', 'signedOut'],
    ['serverUnavailable', 'offline'],
    ['fileUnavailable', 'timeout'],
    ['timeout', 'timeout'],
    ['unknown', 'refused'],
  ])('the native error %s is "%s"', async (nativeCode, code) => {
    jest
      .spyOn(drive, nativeMethod)
      .mockRejectedValue(createNativeError(nativeCode));

    await expect(callMethod()).rejects.toMatchObject({
      name: 'CloudError',
      code,
    });
  });
});

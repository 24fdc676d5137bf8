import {createMemoryCloud} from '../../dev/standIns/memoryCloud';
import {DriveAccount} from './support/driveAccount';
import {connectDevice} from './support/driveDevice';
import {
  CLOSE_CONNECTION,
  createErrorResponse,
  DriveServer,
} from './support/driveServer';
import {waitUntil} from '../support/waitUntil';

async function createMemoryBackend() {
  const cloud = createMemoryCloud();
  const store = cloud.connectDevice();
  return {
    store,
    otherStore: cloud.connectDevice(),
    addConflictVersion: cloud.addConflictVersion,
    switchAccount: () => cloud.switchAccount('second'),
    injectFailure: failure => store.setConditions({failure}),
    waitUntilSubscribed: () => {},
    stop: () => {},
  };
}

const DRIVE_FAILURES = {
  offline: CLOSE_CONNECTION,
  signedOut: createErrorResponse(401, 'authError'),
  refused: createErrorResponse(403, 'domainPolicy'),
  rateLimited: createErrorResponse(429, 'rateLimitExceeded'),
  timeout: createErrorResponse(504, 'gatewayTimeout'),
};

async function createDriveBackend() {
  const server = new DriveServer();
  await server.start();
  const {store, consent} = await connectDevice(server);
  return {
    store,
    otherStore: (await connectDevice(server)).store,
    addConflictVersion: (name, content) =>
      server.account.createFile({name}, content),
    switchAccount() {
      server.account = new DriveAccount();
      return consent.connectAccount();
    },
    injectFailure(code) {
      server.account.isQuotaExceeded = code === 'quotaExceeded';
      server.interceptor = (request, execute) =>
        DRIVE_FAILURES[code] ?? execute();
    },
    waitUntilSubscribed: () =>
      waitUntil(() =>
        expect(server.countRequests('changes.list')).toBeGreaterThan(0),
      ),
    stop: () => server.stop(),
  };
}

describe.each([
  ['the in-memory cloud', createMemoryBackend],
  ['the Drive client', createDriveBackend],
])('CloudStore contract: %s', (_name, createBackend) => {
  let backend;
  let store;
  let otherStore;

  beforeEach(async () => {
    backend = await createBackend();
    ({store, otherStore} = backend);
  });

  afterEach(() => backend.stop());

  async function listEntries() {
    return (await store.list()).entries;
  }

  async function readAllVersions(fileName) {
    const {content, conflictContents} = await store.read(fileName);
    return [content, ...conflictContents].sort();
  }

  test('a new account has no entries', async () => {
    expect(await listEntries()).toEqual([]);
  });

  test('reading a missing file resolves to null', async () => {
    expect(await store.read('a.json')).toBeNull();
  });

  test('write returns an uploaded entry with the size in UTF-8 bytes', async () => {
    expect(await store.write('a.json', '"é🎛"')).toEqual({
      fileName: 'a.json',
      revision: expect.any(String),
      sizeBytes: 8,
      isUploaded: true,
      isDownloaded: true,
    });
  });

  test('list and read return the entry that the last write returned', async () => {
    await store.write('a.json', 'first');
    const entry = await store.write('a.json', 'second');

    expect(await listEntries()).toEqual([entry]);
    expect((await otherStore.read('a.json')).entry).toEqual(entry);
  });

  test.each([
    ['empty', ''],
    ['non-ASCII', '{"name":"Größe 🎛 \\"/\\\\"}'],
    ['CRLF', '\r\n{\r\n\r\n}\r\n'],
    ['2 MB', 'x'.repeat(2 * 1024 * 1024)],
  ])('another device reads %s content unchanged', async (_kind, content) => {
    await store.write('a.json', content);

    expect((await otherStore.read('a.json')).content).toBe(content);
  });

  test.each([
    "it's.json",
    'back\\slash.json',
    'a b&c=d#e+f%20.json',
    'größe.json',
  ])('the file name %s is treated as text', async fileName => {
    await store.write(fileName, 'content');

    expect((await otherStore.read(fileName)).entry.fileName).toBe(fileName);
  });

  test("write replaces another device's content", async () => {
    await otherStore.write('a.json', 'first');
    await store.write('a.json', 'second');

    expect(await readAllVersions('a.json')).toEqual(['second']);
  });

  test('new content of the same size changes the revision', async () => {
    const firstEntry = await store.write('a.json', 'one');
    const secondEntry = await store.write('a.json', 'two');

    expect(secondEntry.revision).not.toBe(firstEntry.revision);
  });

  test('remove deletes only the named file', async () => {
    await store.write('a.json', 'first');
    const remainingEntry = await store.write('b.json', 'second');
    await otherStore.remove('a.json');

    expect(await listEntries()).toEqual([remainingEntry]);
    expect(await store.read('a.json')).toBeNull();
  });

  test('removing a missing file succeeds', async () => {
    await expect(store.remove('a.json')).resolves.toBeUndefined();
  });

  test('write recreates a file that another device removed', async () => {
    await store.write('a.json', 'first');
    await otherStore.remove('a.json');
    await store.write('a.json', 'second');

    expect(await readAllVersions('a.json')).toEqual(['second']);
  });

  describe('with a conflict version', () => {
    let originalEntry;

    beforeEach(async () => {
      originalEntry = await store.write('a.json', 'original');
      backend.addConflictVersion('a.json', 'concurrent');
    });

    test('list returns one entry with a new revision', async () => {
      const entries = await listEntries();

      expect(entries).toHaveLength(1);
      expect(entries[0].revision).not.toBe(originalEntry.revision);
    });

    test('read returns every version', async () => {
      expect(await readAllVersions('a.json')).toEqual([
        'concurrent',
        'original',
      ]);
    });

    test('write removes the versions that read returned', async () => {
      await store.read('a.json');
      await store.write('a.json', 'merged');

      expect(await readAllVersions('a.json')).toEqual(['merged']);
    });

    test('write keeps a version that arrived after the read', async () => {
      await store.read('a.json');
      backend.addConflictVersion('a.json', 'late');
      await store.write('a.json', 'merged');

      expect(await readAllVersions('a.json')).toEqual(['late', 'merged']);
    });

    test('remove deletes every version', async () => {
      await store.remove('a.json');

      expect(await otherStore.read('a.json')).toBeNull();
    });
  });

  test('devices of one account report the same accountKey', async () => {
    const listings = [await store.list(), await otherStore.list()];

    expect(listings[0].accountKey).toBe(listings[1].accountKey);
  });

  test('another account has another accountKey and its own files', async () => {
    await store.write('a.json', 'content');
    const firstListing = await store.list();
    await backend.switchAccount();
    const secondListing = await store.list();

    expect(secondListing.accountKey).not.toBe(firstListing.accountKey);
    expect(secondListing.entries).toEqual([]);
  });

  test.each([
    ['write', () => otherStore.write('a.json', 'second')],
    ['remove', () => otherStore.remove('a.json')],
  ])(
    "onChange fires after another device's %s",
    async (_method, changeFile) => {
      await otherStore.write('a.json', 'first');
      const listener = jest.fn();
      const unsubscribe = store.onChange(listener);
      await backend.waitUntilSubscribed();
      listener.mockClear();

      await changeFile();
      await waitUntil(() => expect(listener).toHaveBeenCalled()).finally(
        unsubscribe,
      );
    },
  );

  test.each(Object.keys(DRIVE_FAILURES))(
    'every method reports the failure "%s"',
    async code => {
      await store.write('a.json', 'content');
      backend.injectFailure(code);
      const expectedError = {name: 'CloudError', code};

      await expect(store.list()).rejects.toMatchObject(expectedError);
      await expect(store.read('a.json')).rejects.toMatchObject(expectedError);
      await expect(store.write('a.json', '')).rejects.toMatchObject(
        expectedError,
      );
      await expect(store.remove('a.json')).rejects.toMatchObject(expectedError);
    },
  );

  test('a write that exceeds the quota leaves the previous content readable', async () => {
    await store.write('a.json', 'first');
    backend.injectFailure('quotaExceeded');

    await expect(store.write('a.json', 'second')).rejects.toMatchObject({
      code: 'quotaExceeded',
    });
    expect(await readAllVersions('a.json')).toEqual(['first']);
  });
});

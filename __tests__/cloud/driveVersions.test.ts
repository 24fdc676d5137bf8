import {connectDevice, setUpDriveServer} from './support/driveDevice';
import {CLOSE_CONNECTION, createErrorResponse} from './support/driveServer';

let server;
let store;
let otherStore;

setUpDriveServer(async startedServer => {
  server = startedServer;
  ({store} = await connectDevice(server));
  ({store: otherStore} = await connectDevice(server));
});

describe('concurrent writes', () => {
  test('two edits of one version both remain, newest first', async () => {
    await store.write('a.json', 'base');
    await otherStore.read('a.json');

    await store.write('a.json', 'first edit');
    await otherStore.write('a.json', 'second edit');

    expect(await store.read('a.json')).toMatchObject({
      content: 'second edit',
      conflictContents: ['first edit'],
    });
  });

  test('a file that was created after a not-found is not overwritten', async () => {
    await store.read('a.json');

    await otherStore.write('a.json', 'first');
    await store.write('a.json', 'second');

    expect((await store.read('a.json')).conflictContents).toEqual(['first']);
  });

  test('the order of a listing does not affect the entry', async () => {
    const files = ['first', 'second'].map(content => ({
      ...server.account.createFile({name: 'a.json'}, content),
      createdTime: '2026-01-01T00:00:00.000Z',
    }));
    server.account.staleIndex = files;
    const listing = await store.list();

    server.account.staleIndex = [...files].reverse();

    expect(await otherStore.list()).toEqual(listing);
  });

  test('a duplicate from a retried upload is not a conflict', async () => {
    const failAfterExecuting = execute => {
      execute();
      return createErrorResponse(503, 'backendError');
    };
    server.interceptMethod('files.create', failAfterExecuting, 1);

    await store.write('a.json', 'content');

    expect(server.account.getContents()).toEqual(['content', 'content']);
    expect((await otherStore.read('a.json')).conflictContents).toEqual([]);
  });

  test('read repeats its search if the version is deleted before the download', async () => {
    await otherStore.write('a.json', 'first');
    const replaceAfterExecuting = async execute => {
      const response = execute();
      await otherStore.write('a.json', 'second');
      await otherStore.list();
      return response;
    };
    server.interceptMethod('files.list', replaceAfterExecuting, 1);

    expect((await store.read('a.json')).content).toBe('second');
  });
});

describe('superseded files', () => {
  beforeEach(async () => {
    for (const content of ['first', 'second', 'third']) {
      await store.write('a.json', content);
    }
  });

  test('are not conflict versions', async () => {
    expect(await otherStore.read('a.json')).toMatchObject({
      content: 'third',
      conflictContents: [],
    });
  });

  test("are deleted by any device's listing", async () => {
    await otherStore.list();

    expect(server.account.getContents()).toEqual(['third']);
  });

  test('are deleted by remove', async () => {
    await otherStore.remove('a.json');

    expect(server.account.getContents()).toEqual([]);
  });

  test('do not fail a listing that cannot delete them', async () => {
    server.interceptMethod('files.delete', () => CLOSE_CONNECTION);

    expect((await store.list()).entries).toHaveLength(1);
  });

  test.each([1, 2])(
    'stay hidden if remove is interrupted after %i deletions',
    async deletionCount => {
      server.interceptMethod('files.delete', execute =>
        server.countRequests('files.delete') > deletionCount
          ? CLOSE_CONNECTION
          : execute(),
      );

      await expect(store.remove('a.json')).rejects.toMatchObject({
        code: 'offline',
      });

      expect(await otherStore.read('a.json')).toMatchObject({
        content: 'third',
        conflictContents: [],
      });
    },
  );
});

describe('with a lagging search index', () => {
  test('a device reads its own new file', async () => {
    server.account.freezeIndex();
    await store.write('a.json', 'content');

    expect((await store.read('a.json')).content).toBe('content');
  });

  test('another device reads the previous version instead of a not-found', async () => {
    await store.write('a.json', 'first');
    server.account.freezeIndex();
    await store.write('a.json', 'second');
    await store.list();

    expect((await otherStore.read('a.json')).content).toBe('first');
  });

  test('a listed file that cannot be downloaded is an error, not a not-found', async () => {
    await store.write('a.json', 'content');
    server.account.freezeIndex();
    server.account.deleteAllFiles();

    await expect(otherStore.read('a.json')).rejects.toMatchObject({
      code: 'refused',
    });
  });
});

import {buildMultipartBody} from '../../src/apis/core/multipart';
import {connectDevice, setUpDriveServer} from './support/driveDevice';
import {createErrorResponse, NO_RESPONSE} from './support/driveServer';

let server;
let store;

setUpDriveServer(async startedServer => {
  server = startedServer;
  ({store} = await connectDevice(server));
});

afterEach(() => jest.restoreAllMocks());

function respondToListWith(body) {
  server.interceptMethod('files.list', () => ({status: 200, body}));
}

describe('paging', () => {
  test('list returns 2,000 files in two requests', async () => {
    for (let index = 0; index < 2000; index++) {
      server.account.createFile({name: `${index}.json`}, '{}');
    }

    expect((await store.list()).entries).toHaveLength(2000);
    expect(server.countRequests('files.list')).toBe(2);
  });

  test('an empty page with a nextPageToken is not a not-found', async () => {
    server.account.createFile({name: 'a.json'}, 'content');
    const body = JSON.stringify({files: [], nextPageToken: '0'});
    server.interceptMethod('files.list', () => ({status: 200, body}), 1);

    expect((await store.read('a.json')).content).toBe('content');
  });

  test('a file that appears on two pages is one version', async () => {
    const entry = await store.write('a.json', 'content');
    const body = JSON.stringify({
      files: server.account.searchFiles(),
      nextPageToken: '0',
    });
    server.interceptMethod('files.list', () => ({status: 200, body}), 1);

    expect((await store.list()).entries).toEqual([entry]);
  });
});

describe('retries', () => {
  test.each([
    [429, 'rateLimitExceeded'],
    [403, 'rateLimitExceeded'],
    [403, 'userRateLimitExceeded'],
    [500, 'backendError'],
    [503, 'backendError'],
  ])('status %i with reason %s is retried', async (status, reason) => {
    server.interceptMethod(
      'files.create',
      () => createErrorResponse(status, reason),
      3,
    );

    await store.write('a.json', 'content');

    expect(server.account.getContents()).toEqual(['content']);
  });

  test('each retry waits for its delay plus jitter', async () => {
    const device = await connectDevice(server, {
      timing: {retryDelaysMs: [3, 6, 11]},
    });
    server.interceptMethod(
      'files.list',
      () => createErrorResponse(429, 'rateLimitExceeded'),
      3,
    );
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const setTimeoutSpy = jest.spyOn(global, 'setTimeout');

    await device.store.list();

    const delays = setTimeoutSpy.mock.calls.map(([, delayMs]) => delayMs);
    expect(delays.filter(delayMs => delayMs < 100)).toEqual([3.75, 7.5, 13.75]);
  });

  test('a persistent rate limit is reported after the last retry', async () => {
    server.interceptMethod('files.list', () =>
      createErrorResponse(403, 'userRateLimitExceeded'),
    );

    await expect(store.list()).rejects.toMatchObject({code: 'rateLimited'});
    expect(server.countRequests('files.list')).toBe(4);
  });

  test.each([
    ['storageQuotaExceeded', 'quotaExceeded'],
    ['insufficientPermissions', 'signedOut'],
    ['accessNotConfigured', 'refused'],
  ])(
    'the reason %s is reported as "%s" with no retry',
    async (reason, code) => {
      server.interceptMethod('files.create', () =>
        createErrorResponse(403, reason),
      );

      await expect(store.write('a.json', '{}')).rejects.toMatchObject({code});
      expect(server.countRequests('files.create')).toBe(1);
    },
  );
});

test('a request with no response times out', async () => {
  const device = await connectDevice(server, {timing: {requestTimeoutMs: 20}});
  server.interceptor = () => NO_RESPONSE;

  await expect(device.store.list()).rejects.toMatchObject({code: 'timeout'});
});

describe('response validation', () => {
  test.each([
    ['HTML', '<html>Sign in to this network</html>'],
    ['truncated JSON', '{"files":['],
    ['JSON with no file list', '{}'],
    ['a file with no id', '{"files":[{"name":"a.json","createdTime":""}]}'],
    [
      'an id with a slash',
      '{"files":[{"id":"a/b","name":"a.json","createdTime":""}]}',
    ],
    ['an incomplete search', '{"files":[],"incompleteSearch":true}'],
  ])(
    'read rejects %s instead of reporting a not-found',
    async (_kind, body) => {
      respondToListWith(body);

      await expect(store.read('a.json')).rejects.toMatchObject({
        code: 'refused',
      });
    },
  );

  test('list accepts an incomplete search', async () => {
    respondToListWith('{"files":[],"incompleteSearch":true}');

    expect((await store.list()).entries).toEqual([]);
  });

  test('list accepts an item with no content, such as a directory', async () => {
    respondToListWith('{"files":[{"id":"1","name":"other","createdTime":""}]}');

    expect((await store.list()).entries).toMatchObject([
      {fileName: 'other', sizeBytes: 0},
    ]);
  });

  test("a 404 without Drive's error body does not count as a deletion", async () => {
    await store.write('a.json', 'content');
    server.interceptMethod('files.delete', () => ({
      status: 404,
      body: 'Not Found',
    }));

    await expect(store.remove('a.json')).rejects.toMatchObject({
      code: 'refused',
    });
  });
});

test('read ignores a file whose name differs only in case', async () => {
  await store.write('A.json', 'content');

  expect(await store.read('a.json')).toBeNull();
});

test('content that contains multipart delimiters is uploaded unchanged', async () => {
  const content = buildMultipartBody([buildMultipartBody(['{}']).text]).text;

  await store.write('a.json', content);

  expect(server.account.getContents()).toEqual([content]);
});

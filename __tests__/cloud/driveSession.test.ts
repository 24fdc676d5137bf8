import {setImmediate} from 'node:timers/promises';

import {DriveAccount} from './support/driveAccount';
import {
  connectDevice,
  createDevice,
  createNativeError,
  setUpDriveServer,
} from './support/driveDevice';
import {createErrorResponse} from './support/driveServer';

const SIGNED_OUT = {name: 'CloudError', code: 'signedOut'};

let server;

setUpDriveServer(startedServer => {
  server = startedServer;
});

describe('consent', () => {
  test('neither Google Play services nor Drive is contacted before Connect', async () => {
    const {store, authorization} = createDevice(server);

    await expect(store.list()).rejects.toMatchObject(SIGNED_OUT);

    expect(authorization.requestConsent).not.toHaveBeenCalled();
    expect(authorization.getAccessToken).not.toHaveBeenCalled();
    expect(server.requests).toEqual([]);
  });

  test('Connect persists across a restart', async () => {
    const {storedItems} = await connectDevice(server);
    const {store} = createDevice(server, {storedItems});

    expect((await store.list()).entries).toEqual([]);
  });

  test('a cancelled Connect leaves the device disconnected', async () => {
    const {store, consent, authorization} = createDevice(server);
    authorization.requestConsent.mockRejectedValue(
      createNativeError('CANCELED'),
    );

    await expect(consent.connectAccount()).rejects.toMatchObject(SIGNED_OUT);
    await expect(store.list()).rejects.toMatchObject(SIGNED_OUT);
  });

  test('Disconnect stops the use of a token that is still valid', async () => {
    const {store, consent} = await connectDevice(server);
    await store.list();

    await consent.disconnectAccount();

    await expect(store.list()).rejects.toMatchObject(SIGNED_OUT);
  });

  test('Disconnect persists across a restart', async () => {
    const {consent, storedItems} = await connectDevice(server);
    await consent.disconnectAccount();
    const {store} = createDevice(server, {storedItems});

    await expect(store.list()).rejects.toMatchObject(SIGNED_OUT);
  });

  test('only the connection flag is stored', async () => {
    const {store, storedItems} = await connectDevice(server);
    await store.list();

    expect([...storedItems]).toEqual([['googleDrive.isConnected', 'true']]);
  });
});

describe('tokens', () => {
  let store;
  let consent;
  let authorization;

  beforeEach(async () => {
    ({store, consent, authorization} = await connectDevice(server));
  });

  test('one token serves consecutive requests', async () => {
    await store.list();
    await store.write('a.json', 'content');

    expect(authorization.getAccessToken).toHaveBeenCalledTimes(1);
  });

  test('an expired token is replaced and the request is repeated', async () => {
    await store.read('a.json');
    server.expireTokens();

    await store.write('a.json', 'content');

    expect(server.countRequests('files.create')).toBe(2);
    expect(server.account.getContents()).toEqual(['content']);
  });

  test('a request made while a rejected token is being cleared does not restore it', async () => {
    await store.read('a.json');
    server.expireTokens();
    const clearToken = authorization.clearAccessToken.getMockImplementation();
    let concurrentRead;
    authorization.clearAccessToken.mockImplementationOnce(async token => {
      concurrentRead = store.read('b.json');
      await setImmediate();
      await clearToken(token);
    });

    await expect(store.read('a.json')).resolves.toBeNull();
    await expect(concurrentRead).resolves.toBeNull();
  });

  test('a rejected replacement token is not replaced again', async () => {
    server.interceptor = () => createErrorResponse(401, 'authError');

    await expect(store.list()).rejects.toMatchObject(SIGNED_OUT);
    expect(server.requests).toHaveLength(2);
  });

  test('a token that was requested before an account change is not reused', async () => {
    authorization.getAccessToken.mockImplementationOnce(async () => {
      const previousToken = server.issueToken();
      server.account = new DriveAccount();
      await consent.connectAccount();
      return previousToken;
    });
    await store.read('a.json');

    expect((await store.list()).accountKey).toBe(server.account.directoryId);
  });

  test.each([
    ['SIGN_IN_REQUIRED', 'signedOut'],
    ['NETWORK_ERROR', 'offline'],
    ['TIMEOUT', 'timeout'],
    ['DEVELOPER_ERROR', 'refused'],
  ])(
    'the Google Play services status %s is reported as "%s"',
    async (status, code) => {
      authorization.getAccessToken.mockRejectedValue(createNativeError(status));

      await expect(store.list()).rejects.toMatchObject({
        name: 'CloudError',
        code,
      });
    },
  );
});

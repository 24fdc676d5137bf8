import {createDriveProvider} from '../../../src/apis/driveProvider';
import {DriveServer} from './driveServer';

const TEST_TIMING = {
  requestTimeoutMs: 60_000,
  retryDelaysMs: [1, 2, 4],
  changePollIntervalMs: 5,
};

/** Like Google Play services, it returns a cached token until that token is cleared. */
function createAuthorization(server) {
  let cachedToken = null;
  return {
    requestConsent: jest.fn(async () => {
      cachedToken = null;
    }),
    getAccessToken: jest.fn(async () => (cachedToken ??= server.issueToken())),
    clearAccessToken: jest.fn(async token => {
      if (token === cachedToken) {
        cachedToken = null;
      }
    }),
  };
}

export function createNativeError(code) {
  return Object.assign(new Error(code), {code});
}

/** A device that has not connected. Pass another's `storedItems` to simulate its restart. */
export function createDevice(server, {timing, storedItems = new Map()} = {}) {
  const authorization = createAuthorization(server);
  const provider = createDriveProvider({
    baseUrl: server.baseUrl,
    authorization,
    storage: {
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, value) => {
        storedItems.set(key, value);
      },
    },
    timing: {...TEST_TIMING, ...timing},
  });
  return {...provider, authorization, storedItems};
}

export async function connectDevice(server, options) {
  const device = createDevice(server, options);
  await device.consent.connectAccount();
  return device;
}

/** Starts a server before each test, passes it to `onStarted`, and stops it afterwards. */
export function setUpDriveServer(onStarted) {
  let server;
  beforeEach(async () => {
    server = new DriveServer();
    await server.start();
    await onStarted(server);
  });
  afterEach(() => server.stop());
}

import {connectDevice, setUpDriveServer} from './support/driveDevice';
import {CLOSE_CONNECTION, createErrorResponse} from './support/driveServer';
import {waitUntil} from '../support/waitUntil';

let server;

setUpDriveServer(startedServer => {
  server = startedServer;
});

/** Polls are sequential, so all but the last of these requests have been processed. */
function waitForChangeRequests(count) {
  const expectedCount = server.countRequests('changes.list') + count;
  return waitUntil(() =>
    expect(server.countRequests('changes.list')).toBeGreaterThanOrEqual(
      expectedCount,
    ),
  );
}

describe('change polling', () => {
  let device;
  let listener;
  let unsubscribe;

  beforeEach(async () => {
    device = await connectDevice(server);
    listener = jest.fn();
    unsubscribe = device.store.onChange(listener);
    await waitForChangeRequests(1);
    listener.mockClear();
  });

  afterEach(() => unsubscribe());

  test('does not fire while nothing changes', async () => {
    await waitForChangeRequests(3);

    expect(listener).not.toHaveBeenCalled();
  });

  test('fires once for changes that span several pages', async () => {
    server.maxPageSize = 2;
    for (let index = 0; index < 5; index++) {
      server.account.createFile({name: `${index}.json`}, '{}');
    }
    await waitForChangeRequests(6);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not fire while offline', async () => {
    server.interceptor = () => CLOSE_CONNECTION;
    await waitForChangeRequests(3);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a change that was made while offline', async () => {
    server.interceptMethod('changes.list', () => CLOSE_CONNECTION, 2);
    server.account.createFile({name: 'a.json'}, '{}');
    await waitForChangeRequests(4);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('replaces a page token that Drive rejects', async () => {
    server.interceptMethod(
      'changes.list',
      () => createErrorResponse(400, 'invalid'),
      1,
    );
    await waitForChangeRequests(2);

    expect(server.countRequests('changes.getStartPageToken')).toBe(2);
    expect(listener).toHaveBeenCalled();
  });

  test.each(['connectAccount', 'disconnectAccount'])(
    'fires on %s',
    async methodName => {
      await device.consent[methodName]();

      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  test('stops when the last listener unsubscribes', async () => {
    const {authorization: ownHeader} = server.requests[0].headers;
    const countOwnRequests = () =>
      server.requests.filter(
        request => request.headers.authorization === ownHeader,
      ).length;
    unsubscribe();
    // One request may be in flight.
    const maxRequestCount = countOwnRequests() + 1;

    const otherDevice = await connectDevice(server);
    unsubscribe = otherDevice.store.onChange(() => {});
    await waitForChangeRequests(10);

    expect(countOwnRequests()).toBeLessThanOrEqual(maxRequestCount);
  });
});

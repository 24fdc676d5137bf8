import {CloudError} from '../../src/services/sync/cloudStore';
import {REQUEST_TIMEOUT_MS} from '../../src/services/sync/requestTimeout';
import {createRecording, SWEEP_ID} from '../library/support/recordings';
import {TestWorld} from '../library/support/testWorld';

let world;
beforeEach(() => {
  world = new TestWorld();
});

const startWithSweep = failure =>
  world.startDevice({recordings: [createRecording()], failure});
const getBadge = device => device.getState().recordings[0].syncState;

test('goes from local through syncing to synced on reconnecting', async () => {
  const device = await startWithSweep('offline');
  const badges = [getBadge(device)];
  device.library.state.subscribe(() => badges.push(getBadge(device)));
  await device.setFailure(null);
  expect(badges).toEqual(['local', 'syncing', 'synced']);
});

test('stays synced while offline', async () => {
  const device = await startWithSweep();
  await device.setFailure('offline');
  expect(getBadge(await device.restartProcess())).toBe('synced');
});

test('is local after an offline edit', async () => {
  const device = await startWithSweep();
  await device.setFailure('offline');
  await device.library.renameRecording(SWEEP_ID, 'Build');
  expect(getBadge(device)).toBe('local');
});

test('is local after signing out', async () => {
  const device = await startWithSweep();
  await device.setFailure('signedOut');
  expect(getBadge(device)).toBe('local');
});

test.each([
  ['refused', 'Test Cloud refused'],
  ['quotaExceeded', 'Test Cloud is full'],
  ['rateLimited', 'Test Cloud is busy'],
])('is error, with the reason, after %s', async (code, reason) => {
  const device = await startWithSweep(code);
  const message = expect.stringContaining(reason);
  expect(device.findSummary('Sweep')).toMatchObject({
    syncState: 'error',
    syncError: message,
  });
  expect(device.getStatus().failure).toEqual({code, message});
});

test('is error after a request times out', async () => {
  const device = await startWithSweep('offline');
  await device.setConditions({
    failure: null,
    latencyMs: 10 * REQUEST_TIMEOUT_MS,
  });
  await world.clock.advanceTime(REQUEST_TIMEOUT_MS);
  expect(device.findSummary('Sweep').syncError).toContain('took too long');
});

test('is error if the cloud lost the file and refuses it', async () => {
  const device = await startWithSweep();
  world.cloud.wipeFiles();
  await device.setFailure('quotaExceeded');
  expect(getBadge(device)).toBe('error');
});

test('ignores the syncState of the cloud file', async () => {
  world.putCloudRecording(createRecording({syncState: 'conflict'}));
  expect(getBadge(await world.startDevice())).toBe('synced');
});

describe('when the provider uploads in the background', () => {
  async function startWithPendingUpload() {
    const device = await startWithSweep('offline');
    await device.setConditions({failure: null, isUploadDelayed: true});
    return device;
  }

  test('is syncing until the upload ends', async () => {
    const device = await startWithPendingUpload();
    expect(getBadge(device)).toBe('syncing');
    await device.setConditions({isUploadDelayed: false});
    expect(getBadge(device)).toBe('synced');
  });

  test('is error if the listing reports a failed upload', async () => {
    const device = await startWithPendingUpload();
    const listing = await device.connection.list();
    listing.entries[0].uploadErrorCode = 'quotaExceeded';
    jest.spyOn(device.connection, 'list').mockResolvedValue(listing);
    device.sync.requestSync();
    await world.settleSync();
    expect(device.findSummary('Sweep').syncError).toContain('is full');
  });
});

describe('the status', () => {
  test('keeps lastSyncedAt across a restart', async () => {
    const device = await startWithSweep();
    const {lastSyncedAt} = device.getStatus();
    await device.setFailure('offline');
    expect(lastSyncedAt).not.toBeNull();
    expect((await device.restartProcess()).getStatus()).toMatchObject({
      lastSyncedAt,
    });
  });

  test('reports a failed connection attempt instead of rejecting', async () => {
    const connectAccount = () =>
      Promise.reject(new CloudError('refused', 'Denied'));
    const device = await world.startDevice({
      failure: 'signedOut',
      consent: {connectAccount},
    });
    await device.sync.consent.connectAccount();
    expect(device.getStatus()).toMatchObject({
      failure: {code: 'refused'},
      isConnected: false,
    });
  });

  test.each([null, 'offline'])(
    'is connected once the failure changes from signedOut to %s',
    async failure => {
      const device = await world.startDevice({failure: 'signedOut'});
      await device.setFailure(failure);
      expect(device.getStatus().isConnected).toBe(true);
    },
  );
});

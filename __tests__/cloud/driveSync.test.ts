import {createMemoryFileSystem} from '../../dev/standIns/memoryFileSystem';
import {startLibraryServices} from '../../src/services/libraryServices';
import {DriveAccount} from './support/driveAccount';
import {createDevice, setUpDriveServer} from './support/driveDevice';
import {CLOSE_CONNECTION} from './support/driveServer';
import {waitUntil} from '../support/waitUntil';

const GESTURE = {
  lengthBeats: 4,
  beatMode: 'beat',
  points: [{tBeats: 0, x: 0.25, y: 0.5, touching: true}],
};

let server;

setUpDriveServer(startedServer => {
  server = startedServer;
});

function listRecordings(app) {
  const {recordings} = app.library.state.getState();
  return recordings.map(({name, syncState}) => `${name}: ${syncState}`).sort();
}

function waitForRecordings(app, expectedRecordings) {
  return waitUntil(() =>
    expect(listRecordings(app)).toEqual(expectedRecordings),
  );
}

function readCloudRecordings() {
  return server.account.getContents().map(content => JSON.parse(content));
}

async function saveRecording({library}, name) {
  const {id} = await library.saveDraft(GESTURE);
  await library.publishDraft(id, name);
  return id;
}

describe('the sync service over the Drive client', () => {
  let phone;
  let tablet;
  let recordingId;

  beforeEach(async () => {
    [phone, tablet] = [createDevice(server), createDevice(server)].map(
      cloudProvider =>
        startLibraryServices({
          fileSystem: createMemoryFileSystem(),
          rootDirectory: '/documents',
          changeNotifier: null,
          cloudProvider,
        }),
    );
    await phone.sync.consent.connectAccount();
    await tablet.sync.consent.connectAccount();
    recordingId = await saveRecording(phone, 'Sweep');
    await waitForRecordings(phone, ['Sweep: synced']);
    await waitForRecordings(tablet, ['Sweep: synced']);
  });

  afterEach(() => [phone, tablet].forEach(app => app.stopServices()));

  test('a gesture reaches the other device unchanged', async () => {
    expect(await tablet.library.readRecording(recordingId)).toMatchObject(
      GESTURE,
    );
  });

  test('a recording saved offline is local, then synced after reconnecting', async () => {
    server.interceptor = () => CLOSE_CONNECTION;
    await saveRecording(phone, 'Build');
    await waitUntil(() =>
      expect(phone.sync.state.getState().failure?.code).toBe('offline'),
    );
    await waitUntil(() =>
      expect(listRecordings(phone)).toContain('Build: local'),
    );

    server.interceptor = null;
    phone.sync.requestSync();

    await waitForRecordings(phone, ['Build: synced', 'Sweep: synced']);
  });

  test('two simultaneous uploads end in the winner and one copy', async () => {
    // Both devices read the cloud file before either upload is executed.
    const expectedUploadCount = server.countRequests('files.create') + 2;
    server.interceptMethod('files.create', async execute => {
      await waitUntil(() =>
        expect(server.countRequests('files.create')).toBeGreaterThanOrEqual(
          expectedUploadCount,
        ),
      );
      return execute();
    });

    await phone.library.renameRecording(recordingId, 'Earlier');
    const {updatedAt} = await phone.library.readRecording(recordingId);
    await waitUntil(() =>
      expect(Date.now()).toBeGreaterThan(Date.parse(updatedAt)),
    );
    await tablet.library.renameRecording(recordingId, 'Later');

    // A device that downloads the copy, instead of creating it, shows it as synced.
    for (const app of [phone, tablet]) {
      await waitForRecordings(app, [
        expect.stringMatching(/^Earlier \(copy\): (conflict|synced)$/),
        'Later: synced',
      ]);
    }
  });

  test('a deletion leaves only a tombstone in Drive', async () => {
    await phone.library.deleteRecording(recordingId);

    await waitForRecordings(tablet, []);
    await waitUntil(() =>
      expect(readCloudRecordings()).toMatchObject([
        {deleted: true, points: []},
      ]),
    );
  });

  test('wiped app data is uploaded again', async () => {
    tablet.stopServices();
    server.account.deleteAllFiles();

    await waitUntil(() =>
      expect(readCloudRecordings()[0]).toMatchObject({
        name: 'Sweep',
        ...GESTURE,
      }),
    );
  });

  test('a newly connected account receives the library', async () => {
    server.account = new DriveAccount();

    await phone.sync.consent.connectAccount();

    await waitUntil(() =>
      expect(readCloudRecordings()).toMatchObject([{name: 'Sweep'}]),
    );
  });

  test('a full Drive shows the error badge', async () => {
    server.account.isQuotaExceeded = true;

    await saveRecording(phone, 'Build');

    await waitForRecordings(phone, ['Build: error', 'Sweep: synced']);
  });

  test('a pass with nothing changed downloads no content', async () => {
    const waitUntilIdle = () =>
      waitUntil(() =>
        expect(phone.sync.state.getState().isSyncing).toBe(false),
      );
    await waitUntilIdle();
    server.requests = [];

    phone.sync.requestSync();
    await waitUntil(() =>
      expect(server.countRequests('files.list')).toBeGreaterThan(0),
    );
    await waitUntilIdle();

    expect(server.requests.filter(({query}) => query.has('alt'))).toEqual([]);
  });
});

import {createMemoryFileSystem} from '../../../dev/standIns/memoryFileSystem';
import {ICloudStore} from '../../../src/native/ios/iCloudStore';
import {startLibraryServices} from '../../../src/services/libraryServices';
import {waitUntil} from '../../support/waitUntil';
import {FakeICloudDrive} from './support/fakeICloudDrive';

describe('the sync service over the iCloud store', () => {
  let drive;
  let fileSystem;
  let services;
  let fileName;

  function startServices() {
    const store = new ICloudStore(drive, async () => true);
    return startLibraryServices({
      cloudProvider: {name: 'iCloud Drive', store, consent: null},
      changeNotifier: null,
      fileSystem,
      rootDirectory: '/appGroup',
    });
  }

  function waitForBadges(expectedBadgesByName) {
    return waitUntil(() => {
      const {recordings} = services.library.state.getState();
      const badges = recordings.map(({name, syncState}) => [name, syncState]);
      expect(Object.fromEntries(badges)).toEqual(expectedBadgesByName);
    });
  }

  beforeEach(async () => {
    drive = new FakeICloudDrive();
    fileSystem = createMemoryFileSystem();
    services = startServices();
    const points = [{tBeats: 0, x: 0.5, y: 1, touching: true}];
    const draft = await services.library.saveDraft({
      points,
      lengthBeats: 4,
      beatMode: 'beat',
    });
    await services.library.publishDraft(draft.id, 'Sweep');
    fileName = `${draft.id}.json`;
    await waitUntil(() =>
      expect(drive.files.get(fileName).content).toContain('Sweep'),
    );
  });

  afterEach(() => services.stopServices());

  test('a recording is syncing until iCloud reports the upload', async () => {
    await waitForBadges({Sweep: 'syncing'});
    drive.reportMetadata(fileName);

    await waitForBadges({Sweep: 'synced'});
  });

  test('a reported upload reads no file content', async () => {
    await waitForBadges({Sweep: 'syncing'});
    const readFile = jest.spyOn(drive, 'readFile');
    drive.reportMetadata(fileName);
    await waitForBadges({Sweep: 'synced'});

    expect(readFile).not.toHaveBeenCalled();
  });

  test('a process with a different identity token reads no synced file', async () => {
    drive.reportMetadata(fileName);
    await waitForBadges({Sweep: 'synced'});
    services.stopServices();

    drive.accountKey = 'extension';
    const readFile = jest.spyOn(drive, 'readFile');
    const listFiles = jest.spyOn(drive, 'listFiles');
    services = startServices();
    await waitUntil(() => {
      expect(listFiles).toHaveBeenCalled();
      expect(services.sync.state.getState().isSyncing).toBe(false);
    });

    expect(readFile).not.toHaveBeenCalled();
  });

  test('a synced recording is uploaded to a new account', async () => {
    drive.reportMetadata(fileName);
    await waitForBadges({Sweep: 'synced'});

    drive.switchAccount('second');

    await waitUntil(() =>
      expect(drive.files.get(fileName).content).toContain('Sweep'),
    );
  });

  test('a newer file of the same name in a new account is downloaded', async () => {
    drive.reportMetadata(fileName);
    await waitForBadges({Sweep: 'synced'});
    const newerVersion = {
      ...JSON.parse(drive.files.get(fileName).content),
      name: 'Build',
      updatedAt: '2100-01-01T00:00:00.000Z',
    };

    drive.switchAccount('second');
    drive.putSyncedFile(fileName, JSON.stringify(newerVersion));

    await waitForBadges({Build: 'synced'});
  });

  test('a full quota shows the error badge', async () => {
    drive.reportMetadata(fileName, {
      isUploaded: false,
      uploadErrorCode: 'quotaExceeded',
    });

    await waitForBadges({Sweep: 'error'});
  });

  test('an older conflict version is kept as a copy', async () => {
    const olderVersion = {
      ...JSON.parse(drive.files.get(fileName).content),
      name: 'Build',
      updatedAt: '2020-01-01T00:00:00.000Z',
    };
    drive.addConflictVersion(fileName, JSON.stringify(olderVersion));

    await waitForBadges({
      Sweep: expect.any(String),
      'Build (copy)': 'conflict',
    });
  });
});

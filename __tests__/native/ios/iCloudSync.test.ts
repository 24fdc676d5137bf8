import {createMemoryFileSystem} from '../../../dev/standIns/memoryFileSystem';
import {ICloudStore} from '../../../src/native/ios/iCloudStore';
import {startLibraryServices} from '../../../src/services/libraryServices';
import {waitUntil} from '../../support/waitUntil';
import {FakeICloudDrive} from './support/fakeICloudDrive';

describe('the sync service over the iCloud store', () => {
  let drive;
  let services;
  let fileName;

  function waitForBadges(expectedBadgesByName) {
    return waitUntil(() => {
      const {recordings} = services.library.state.getState();
      const badges = recordings.map(({name, syncState}) => [name, syncState]);
      expect(Object.fromEntries(badges)).toEqual(expectedBadgesByName);
    });
  }

  beforeEach(async () => {
    drive = new FakeICloudDrive();
    const store = new ICloudStore(drive, async () => true);
    services = startLibraryServices({
      cloudProvider: {name: 'iCloud Drive', store, consent: null},
      changeNotifier: null,
      fileSystem: createMemoryFileSystem(),
      rootDirectory: '/appGroup',
    });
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

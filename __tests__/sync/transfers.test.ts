import {CloudError} from '../../src/services/sync/cloudStore';
import {
  createGesture,
  createRecording,
  createRecordings,
  KICK_FIELDS,
  OTHER_ID,
  SWEEP_FILE,
  SWEEP_ID,
} from '../library/support/recordings';
import {TestWorld} from '../library/support/testWorld';

let world;
beforeEach(() => {
  world = new TestWorld();
});

const startWithSweep = () =>
  world.startDevice({recordings: [createRecording()]});

test('a recording reaches another device and its bank', async () => {
  await world.startDevice({
    recordings: [createRecording({...KICK_FIELDS, color: 'red'})],
  });
  const tablet = await world.startDevice();
  expect(await tablet.library.readRecording(SWEEP_ID)).toEqual(
    createRecording({...KICK_FIELDS, color: 'red'}),
  );
  expect(tablet.getBank().recordings).toMatchObject([{id: SWEEP_ID}]);
});

test('a draft is uploaded only once it is published', async () => {
  const {library, sync} = await world.startDevice();
  const {id, name} = await library.saveDraft(createGesture());
  sync.requestSync();
  await world.settleSync();
  expect(world.readCloudRecording(id)).toBeNull();
  await library.publishDraft(id, name);
  await world.settleSync();
  expect(world.readCloudRecording(id)).toMatchObject({name});
});

test('an edit made during an upload is uploaded next, with no copy', async () => {
  const device = await startWithSweep();
  const {write} = device.connection;
  jest
    .spyOn(device.connection, 'write')
    .mockImplementationOnce(async (fileName, content) => {
      await device.library.renameRecording(SWEEP_ID, 'Second');
      return write(fileName, content);
    });
  await device.library.renameRecording(SWEEP_ID, 'First');
  await world.settleSync();
  expect(device.getNames()).toEqual(['Second']);
  expect(world.readCloudRecording(SWEEP_ID).name).toBe('Second');
});

test('an upload whose response was lost is no conflict with the next edit', async () => {
  const device = await startWithSweep();
  jest
    .spyOn(device.connection, 'write')
    .mockImplementationOnce(async (fileName, content) => {
      device.connection.setConditions({failure: 'offline'});
      world.cloud.putFile(fileName, content);
      throw new CloudError('offline', 'The response was lost');
    });
  await device.library.renameRecording(SWEEP_ID, 'First');
  await world.settleSync();
  await device.library.renameRecording(SWEEP_ID, 'Second');
  await device.setFailure(null);
  expect(device.getNames()).toEqual(['Second']);
});

test('a file that is not yet downloaded is not overwritten', async () => {
  const device = await startWithSweep();
  await device.setConditions({isDownloadDelayed: true});
  world.putCloudRecording(
    createRecording({name: 'Remote', updatedAt: '2026-06-01T00:00:00Z'}),
  );
  await device.library.renameRecording(SWEEP_ID, 'Local');
  await world.settleSync();
  await device.setConditions({isDownloadDelayed: false});
  expect(device.getNames()).toEqual(['Local', 'Remote (copy)']);
});

test('a full cloud does not block downloads', async () => {
  world.putCloudRecording(createRecording());
  const device = await world.startDevice({
    recordings: createRecordings(30),
    failure: 'quotaExceeded',
  });
  expect(device.getNames()).toContain('Sweep');
});

describe('a file that is missing from the cloud', () => {
  test.each([
    ['a wipe', () => world.cloud.wipeFiles()],
    ['an account change', () => world.cloud.switchAccount('other')],
  ])('is uploaded again after %s', async (_description, removeFiles) => {
    const device = await startWithSweep();
    removeFiles();
    await world.settleSync();
    expect(device.getNames()).toEqual(['Sweep']);
    expect(world.readCloudRecording(SWEEP_ID).name).toBe('Sweep');
  });

  test('is read once by id, and not uploaded, if only the listing lacks it', async () => {
    const device = await startWithSweep();
    const read = jest.spyOn(device.connection, 'read');
    const write = jest.spyOn(device.connection, 'write');
    await device.setConditions({isListingPartial: true});
    expect(read.mock.calls).toEqual([[SWEEP_FILE]]);
    expect(write).not.toHaveBeenCalled();
  });
});

describe('a pass with nothing changed', () => {
  test('reads no file at 2,000 recordings', async () => {
    const device = await world.startDevice({
      recordings: createRecordings(2_000),
    });
    const readCloud = jest.spyOn(device.connection, 'read');
    const readLocal = jest.spyOn(device.fileSystem, 'readText');
    device.sync.requestSync();
    await world.settleSync();
    expect(world.cloud.getFiles().size).toBe(2_000);
    expect(readCloud).not.toHaveBeenCalled();
    expect(readLocal).not.toHaveBeenCalled();
  });

  test('reads no recording, tombstone or damaged file after a restart', async () => {
    world.cloud.putFile(`${OTHER_ID}.json`, '{');
    world.putCloudRecording(createRecording({deleted: true, points: []}));
    const device = await world.startDevice({recordings: createRecordings(1)});
    const read = jest.spyOn(device.connection, 'read');
    await device.restartProcess();
    expect(read).not.toHaveBeenCalled();
  });
});

describe('scheduling', () => {
  test('retries with a delay that doubles up to five minutes', async () => {
    const device = await world.createProcess();
    const timesMs = [];
    jest.spyOn(device.connection, 'list').mockImplementation(async () => {
      timesMs.push(world.clock.getTimeMs());
      throw new CloudError('refused', 'Denied');
    });
    device.startServices();
    await world.clock.advanceTime(1_200_000);
    const delaysSeconds = timesMs
      .slice(1)
      .map((timeMs, index) => (timeMs - timesMs[index]) / 1000);
    expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('coalesces a burst of requests', async () => {
    const {sync, connection} = await startWithSweep();
    const list = jest.spyOn(connection, 'list');
    sync.requestSync();
    sync.requestSync();
    await world.settleSync();
    expect(list).toHaveBeenCalledTimes(1);
  });

  test('leaves no timer after stopServices', async () => {
    const device = await world.startDevice({failure: 'offline'});
    device.stopServices();
    expect(world.clock.hasTimers()).toBe(false);
  });

  test('a hung upload does not delay an edit', async () => {
    const device = await startWithSweep();
    jest
      .spyOn(device.connection, 'write')
      .mockReturnValue(new Promise(() => {}));
    await device.library.renameRecording(SWEEP_ID, 'First');
    await world.settleSync();
    await device.library.renameRecording(SWEEP_ID, 'Second');
    expect(device.getNames()).toEqual(['Second']);
  });
});

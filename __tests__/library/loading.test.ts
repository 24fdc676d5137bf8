import {
  createGesture,
  createRecording,
  createRecordings,
  OTHER_ID,
  SWEEP_FILE,
  SWEEP_ID,
} from './support/recordings';
import {startOfflineDevice, TestWorld} from './support/testWorld';

const toJson = fields => JSON.stringify(createRecording(fields));

describe.each([
  ['empty', SWEEP_FILE, '', 'empty'],
  ['truncated', SWEEP_FILE, toJson().slice(0, 80), 'cut off'],
  ['oversized', SWEEP_FILE, toJson({notes: 'x'.repeat(2 ** 21)}), '2 MB'],
  ['wrongly typed', SWEEP_FILE, toJson({lengthBeats: '8'}), 'lengthBeats'],
  ['mismatched', SWEEP_FILE, toJson({id: OTHER_ID}), 'doesn’t match'],
  ['foreign', 'notes.txt', 'Set list', 'isn’t named like a recording'],
])('a file that is %s', (_description, fileName, text, reason) => {
  const startDevice = () =>
    startOfflineDevice({
      recordings: createRecordings(1),
      files: {[fileName]: text},
    });

  test('is reported by name while the rest load', async () => {
    const device = await startDevice();
    expect(device.getNames()).toEqual(['Take 0']);
    expect(device.getState().unreadableFiles).toEqual([
      {fileName, reason: expect.stringContaining(reason)},
    ]);
  });

  test('is left unchanged', async () => {
    const device = await startDevice();
    expect(await device.readFile(fileName)).toBe(text);
  });
});

test('an import does not overwrite an unreadable file', async () => {
  const device = await startOfflineDevice({files: {[SWEEP_FILE]: '{'}});
  await expect(
    device.library.importRecording(createRecording()),
  ).rejects.toThrow('damaged');
  expect(await device.readFile(SWEEP_FILE)).toBe('{');
});

test('loading again picks up a repaired file', async () => {
  const device = await startOfflineDevice({files: {[SWEEP_FILE]: '{'}});
  await device.writeFile(SWEEP_FILE, toJson());
  await device.library.loadRecordings();
  expect(device.getNames()).toEqual(['Sweep']);
  expect(device.getState().unreadableFiles).toEqual([]);
});

describe('with an intercepted file system', () => {
  async function startDevice(interceptor, recordings = [createRecording()]) {
    const world = new TestWorld();
    const device = await world.createProcess({recordings, failure: 'offline'});
    device.fileSystem.setInterceptor(operation =>
      interceptor(operation, device),
    );
    device.startServices();
    await world.settleSync();
    return device;
  }

  const failOperation =
    failingName =>
    ({name}) =>
      name === failingName ? 'fail' : 'proceed';

  test('a directory that cannot be listed sets loadError', async () => {
    const device = await startDevice(failOperation('listDirectory'));
    expect(device.getState()).toMatchObject({
      isLoaded: false,
      loadError: expect.stringContaining('couldn’t read'),
    });
  });

  test('a retry clears loadError', async () => {
    const device = await startDevice(failOperation('listDirectory'));
    device.fileSystem.setInterceptor(null);
    await device.library.loadRecordings();
    expect(device.getState()).toMatchObject({isLoaded: true, loadError: null});
  });

  test('a file with an I/O error is read again by the next sync pass', async () => {
    const device = await startDevice(failOperation('readText'));
    device.fileSystem.setInterceptor(null);
    await device.setFailure(null);
    expect(device.getNames()).toEqual(['Sweep']);
  });

  test('recordings load from a full disk', async () => {
    const device = await startDevice(failOperation('writeText'));
    expect(device.getNames()).toEqual(['Sweep']);
  });

  test('a save to a full disk is refused with a reason', async () => {
    const {library} = await startDevice(failOperation('writeText'));
    await expect(library.saveDraft(createGesture())).rejects.toThrow(
      'Free up some space',
    );
  });

  test('readRecording does not wait for the scan', async () => {
    const device = await startDevice(({name}) =>
      name === 'listDirectory' ? new Promise(() => {}) : 'proceed',
    );
    expect(await device.library.readRecording(SWEEP_ID)).toEqual(
      createRecording(),
    );
  });

  test('timers run between every few reads of a slow scan', async () => {
    const readCountsPerSlice = [];
    let readCount = 0;
    await startDevice(({name, path}, {device, world}) => {
      if (name === 'readText' && path.includes('/recordings/')) {
        device.clockOffsetMs += 1;
        readCount += 1;
        world.clock.setTimer(() => {
          readCountsPerSlice.push(readCount);
          readCount = 0;
        }, 0);
      }
      return 'proceed';
    }, createRecordings(200));
    expect(Math.max(...readCountsPerSlice)).toBe(8);
  });
});

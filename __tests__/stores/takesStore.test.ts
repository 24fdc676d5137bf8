import {createMemoryFileSystem} from '../../dev/standIns/memoryFileSystem';
import {waitUntil} from '../support/waitUntil';
import {createDevice, createInstance, openWindow} from './support/harness';
import {createStandaloneServices} from './support/scriptedAudioInput';

let device;
let instance;
let window;

beforeEach(async () => {
  device = createDevice();
  instance = createInstance();
  window = await openWindow(device, instance);
});

function getTakes() {
  return window.takes.getState();
}

/** Records a take and returns its id once the store lists it. */
async function recordPendingTake(beatCount = 8) {
  const index = getTakes().pendingTakes.length;
  instance.recordTake(beatCount);
  await waitUntil(() =>
    expect(getTakes().pendingTakes).toHaveLength(index + 1),
  );
  return getTakes().pendingTakes[index].take.takeId;
}

async function readNamesAfterRestart() {
  const restartedDevice = createDevice(
    createMemoryFileSystem({disk: device.fileSystem.disk}),
  );
  await restartedDevice.library.loadRecordings();
  return restartedDevice.getNames();
}

test('a finished take survives a crash before it is named', async () => {
  await recordPendingTake();
  expect(await readNamesAfterRestart()).toEqual(['Recording 1']);
});

test('the engine releases a take once it is on disk', async () => {
  await recordPendingTake();
  expect(await instance.engine.readTakes()).toEqual([]);
});

test('saving a take names and selects it', async () => {
  await getTakes().saveTake(await recordPendingTake(), 'Sweep');
  const {selectedRecordingId} = (await instance.engine.readSettings()).effect;
  expect(window.recordings.getState().recordings).toMatchObject([
    {id: selectedRecordingId, name: 'Sweep', lengthBeats: 8},
  ]);
});

test('discarding a take deletes its file', async () => {
  await getTakes().discardTake(await recordPendingTake());
  expect(await readNamesAfterRestart()).toEqual([]);
});

test('dismissing a take keeps it under its default name', async () => {
  await getTakes().dismissTake(await recordPendingTake());
  expect(device.getNames()).toEqual(['Recording 1']);
});

test('closing the window during the draft write keeps the take', async () => {
  instance.recordTake(4);
  window.status.getState().pollStatus();
  window.closeWindow();
  await waitUntil(() => expect(device.getNames()).toEqual(['Recording 1']));
});

test('closing the standalone app during a take keeps the take', async () => {
  window.closeWindow();
  window = await openWindow(device, instance, {
    standalone: createStandaloneServices(),
  });
  instance.engine.setRecording(true);
  instance.renderBeats(4);

  window.closeWindow();

  await waitUntil(() => expect(device.getNames()).toEqual(['Recording 1']));
});

test('a take that finished with no window is offered by the next window', async () => {
  window.closeWindow();
  instance.recordTake(4);
  window = await openWindow(device, instance);
  await waitUntil(() => expect(getTakes().pendingTakes).toHaveLength(1));
});

test('a repeated action does not apply to the next waiting take', async () => {
  const firstTakeId = await recordPendingTake();
  await recordPendingTake();

  await Promise.all([
    getTakes().saveTake(firstTakeId, 'Sweep'),
    getTakes().discardTake(firstTakeId),
  ]);

  expect(device.getNames()).toEqual(['Sweep']);
  expect(getTakes().pendingTakes).toMatchObject([
    {draft: {name: 'Recording 2'}},
  ]);
});

test('a take under one beat is reported', async () => {
  instance.recordTake(0.5);
  await waitUntil(() =>
    expect(window.messages).toEqual([expect.stringContaining('Too short')]),
  );
});

describe('while files cannot be written', () => {
  let takeId;

  beforeEach(async () => {
    device.setWritesFailing(true);
    takeId = await recordPendingTake();
  });

  test('the take stays in the engine, and the store has the reason', async () => {
    expect(await instance.engine.readTakes()).toHaveLength(1);
    expect(getTakes().pendingTakes[0].errorMessage).toMatch(/couldn’t write/);
  });

  test('saving again succeeds once writes do', async () => {
    await getTakes().saveTake(takeId, 'Sweep');
    device.setWritesFailing(false);
    await getTakes().saveTake(takeId, 'Sweep');
    expect(device.getNames()).toEqual(['Sweep']);
  });

  test('dismissing postpones the take', async () => {
    await getTakes().dismissTake(takeId);
    expect(getTakes()).toMatchObject({
      isPostponed: true,
      pendingTakes: [{take: {takeId}}],
    });
  });

  test('discarding removes the take from the engine', async () => {
    await getTakes().discardTake(takeId);
    expect(await instance.engine.readTakes()).toEqual([]);
  });
});

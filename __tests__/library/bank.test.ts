import {createNodeEngine} from '../../dev/engine/nodeEngine';
import {createEffectEngine} from '../../src/services/engine/createEffectEngine';
import {encodeBank} from '../../src/services/engine/engineCodec';
import {
  createGesture,
  createRecording,
  createRecordings,
  KICK,
  KICK_FIELDS,
  SWEEP_FILE,
  SWEEP_ID,
} from './support/recordings';
import {
  ROOT_DIRECTORY,
  startOfflineDevice,
  TestWorld,
} from './support/testWorld';

const BANK_PATH = `${ROOT_DIRECTORY}/bank.bin`;
const ASSIGNED_SWEEP = {
  id: SWEEP_ID,
  name: 'Sweep',
  ...createGesture(),
  ...KICK_FIELDS,
};

const startWithAssignedSweep = () =>
  startOfflineDevice({recordings: [createRecording(KICK_FIELDS)]});

test('holds only the assigned recordings when assignMidi resolves', async () => {
  const device = await startOfflineDevice({
    recordings: [createRecording(), ...createRecordings(2)],
  });
  await device.library.assignMidi(SWEEP_ID, KICK);
  expect(device.getBank().recordings).toEqual([ASSIGNED_SWEEP]);
});

test('bank.bin follows a rename', async () => {
  const device = await startWithAssignedSweep();
  await device.library.renameRecording(SWEEP_ID, 'Build');
  expect(await device.fileSystem.readBytes(BANK_PATH)).toEqual(
    encodeBank({
      recordings: [{...ASSIGNED_SWEEP, name: 'Build'}],
      deletedIds: [],
    }),
  );
});

test('the engine accepts it, even with an unpaired surrogate in a name', async () => {
  const device = await startWithAssignedSweep();
  await device.library.renameRecording(SWEEP_ID, `${'🎹'.repeat(39)}\ud83c`);
  const engine = createEffectEngine(createNodeEngine());
  expect(await engine.setBank(device.getState().bank)).toBe(true);
});

test('a save that does not affect it keeps its identity', async () => {
  const device = await startWithAssignedSweep();
  const {bank} = device.getState();
  await device.library.saveDraft(createGesture());
  expect(device.getState().bank).toBe(bank);
});

test('carries the last 64 deletions across a restart', async () => {
  const recordings = createRecordings(70);
  const ids = recordings.map(({id}) => id);
  const device = await startOfflineDevice({recordings});
  for (const id of ids.slice(0, -1)) {
    await device.library.deleteRecording(id);
  }
  const restarted = await device.restartProcess();
  await restarted.library.deleteRecording(ids.at(-1));
  expect(restarted.getBank().deletedIds).toEqual(ids.slice(-64));
});

test('a recording that is imported again is no longer listed as deleted', async () => {
  const device = await startOfflineDevice({recordings: [createRecording()]});
  await device.library.deleteRecording(SWEEP_ID);
  await device.library.importRecording(createRecording());
  expect(device.getBank().deletedIds).toEqual([]);
});

test('is published before the directory scan', async () => {
  const world = new TestWorld();
  const device = await world.createProcess({recordings: [createRecording()]});
  const bank = encodeBank({recordings: [ASSIGNED_SWEEP], deletedIds: []});
  await device.fileSystem.writeBytes(BANK_PATH, bank);
  device.fileSystem.setInterceptor(({path}) =>
    path.endsWith(SWEEP_FILE) ? new Promise(() => {}) : 'proceed',
  );
  device.startServices();
  await world.settleSync();
  expect(device.getState()).toMatchObject({isLoaded: false, bank});
});

test('is rebuilt at launch if it is damaged', async () => {
  const device = await startWithAssignedSweep();
  await device.fileSystem.writeText(BANK_PATH, 'damaged');
  expect((await device.restartProcess()).getBank().recordings).toEqual([
    ASSIGNED_SWEEP,
  ]);
});

test('is rebuilt at launch if its points are stale', async () => {
  const device = await startWithAssignedSweep();
  const points = createGesture().points.map(point => ({...point, y: 0.9}));
  await device.writeFile(
    SWEEP_FILE,
    JSON.stringify(createRecording({...KICK_FIELDS, points})),
  );
  expect((await device.restartProcess()).getBank().recordings).toEqual([
    {...ASSIGNED_SWEEP, points},
  ]);
});

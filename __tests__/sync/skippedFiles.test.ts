import {
  createRecording,
  createRecordings,
  SWEEP_FILE,
  SWEEP_ID,
} from '../library/support/recordings';
import {TestWorld} from '../library/support/testWorld';

let world;
beforeEach(() => {
  world = new TestWorld();
});

const getSkippedNames = device =>
  device.getStatus().skippedFiles.map(({fileName}) => fileName);

test.each([
  ['a foreign name', 'notes.txt', 'Set list'],
  ['a path as its name', `../${SWEEP_FILE}`, JSON.stringify(createRecording())],
  ['over 2 MB', SWEEP_FILE, 'x'.repeat(2 ** 21 + 1)],
])(
  'a cloud file with %s is reported without being read',
  async (_description, fileName, content) => {
    world.cloud.putFile(fileName, content);
    const device = await world.createProcess();
    const read = jest.spyOn(device.connection, 'read');
    device.startServices();
    await world.settleSync();
    expect(getSkippedNames(device)).toEqual([fileName]);
    expect(read).not.toHaveBeenCalled();
  },
);

test('a cloud file with a path as its id is reported and not stored', async () => {
  world.cloud.putFile(
    SWEEP_FILE,
    JSON.stringify(createRecording({id: '../bank'})),
  );
  const device = await world.startDevice();
  expect(getSkippedNames(device)).toEqual([SWEEP_FILE]);
  expect(await device.listFileNames()).toEqual([]);
});

describe('a damaged cloud file', () => {
  let device;
  beforeEach(async () => {
    world.cloud.putFile(SWEEP_FILE, '{');
    device = await world.startDevice({
      recordings: [createRecording(), ...createRecordings(1)],
    });
  });

  test('is left unchanged', () => {
    expect(world.cloud.getFiles().get(SWEEP_FILE)).toBe('{');
  });

  test('gives only its own recording the error badge', () => {
    expect(device.findSummary('Sweep').syncError).toContain('damaged');
    expect(device.findSummary('Take 0').syncState).toBe('synced');
  });

  test('syncs once it is repaired', async () => {
    world.putCloudRecording(createRecording());
    await world.settleSync();
    expect(device.findSummary('Sweep').syncState).toBe('synced');
    expect(getSkippedNames(device)).toEqual([]);
  });
});

test('a damaged conflict version is not discarded', async () => {
  const device = await world.startDevice({recordings: [createRecording()]});
  world.cloud.addConflictVersion(SWEEP_FILE, '{');
  await device.library.renameRecording(SWEEP_ID, 'Build');
  await world.settleSync();
  expect((await device.connection.read(SWEEP_FILE)).conflictContents).toEqual([
    '{',
  ]);
});

test('a damaged local file is not replaced by a download', async () => {
  world.putCloudRecording(createRecording());
  const device = await world.startDevice({files: {[SWEEP_FILE]: '{'}});
  expect(await device.readFile(SWEEP_FILE)).toBe('{');
  expect(device.getStatus().failure).toBeNull();
});

test('a damaged sync record keeps both versions', async () => {
  world.putCloudRecording(
    createRecording({name: 'Remote', updatedAt: '2026-06-01T00:00:00Z'}),
  );
  const device = await world.startDevice({
    recordings: [createRecording()],
    files: {[`${SWEEP_ID}.sync`]: '{'},
  });
  expect(device.getNames()).toEqual(['Remote', 'Sweep (copy)']);
});

test('a download into a full library waits until there is room', async () => {
  world.putCloudRecording(createRecording());
  const recordings = createRecordings(2_000);
  const device = await world.startDevice({recordings});
  expect(getSkippedNames(device)).toEqual([SWEEP_FILE]);
  await device.library.deleteRecording(recordings[0].id);
  await world.settleSync();
  expect(device.getNames()).toContain('Sweep');
});

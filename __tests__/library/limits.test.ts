import {
  createGesture,
  createRecording,
  createRecordings,
  KICK,
  SWEEP_ID,
} from './support/recordings';
import {startOfflineDevice} from './support/testWorld';

const createLargeAssigned = count =>
  createRecordings(count, index => ({
    ...createGesture(12_000),
    midiNote: index,
    midiChannel: 1,
  }));

test('a take of 12,000 points is saved', async () => {
  const {library} = await startOfflineDevice();
  const {id} = await library.saveDraft(createGesture(12_000));
  expect((await library.readRecording(id)).points).toHaveLength(12_000);
});

test('a take of 12,001 points is refused', async () => {
  const {library} = await startOfflineDevice();
  await expect(library.saveDraft(createGesture(12_001))).rejects.toThrow(
    'up to 12,000',
  );
});

describe('with 2,000 recordings', () => {
  const recordings = createRecordings(2_000);

  test('another take is refused', async () => {
    const {library} = await startOfflineDevice({recordings});
    await expect(library.saveDraft(createGesture())).rejects.toThrow(
      'The library is full at 2,000 recordings',
    );
  });

  test('a deletion makes room', async () => {
    const {library} = await startOfflineDevice({recordings});
    await library.deleteRecording(recordings[0].id);
    await expect(library.saveDraft(createGesture())).resolves.toBeDefined();
  });

  test('a save makes the same file operations as with 20', async () => {
    async function traceSave(count) {
      const device = await startOfflineDevice({
        recordings: recordings.slice(0, count),
      });
      const operations = [];
      device.fileSystem.setInterceptor(({name, path}) => {
        operations.push(path.endsWith('/recordings') ? 'scan' : name);
        return 'proceed';
      });
      const {id} = await device.library.saveDraft(createGesture());
      await device.library.publishDraft(id, 'Sweep');
      return operations;
    }

    const operations = await traceSave(1_999);
    expect(operations).toEqual(await traceSave(20));
    expect(operations).not.toContain('scan');
  });
});

describe('with 240,000 assigned points', () => {
  const startDevice = pointCount =>
    startOfflineDevice({
      recordings: [
        ...createLargeAssigned(20),
        createRecording(createGesture(pointCount)),
      ],
    });

  test('10,000 more can be assigned', async () => {
    const device = await startDevice(10_000);
    await device.library.assignMidi(SWEEP_ID, KICK);
    expect(device.getBank().recordings).toHaveLength(21);
  });

  test('10,001 more are refused', async () => {
    const {library} = await startDevice(10_001);
    await expect(library.assignMidi(SWEEP_ID, KICK)).rejects.toThrow(
      '250,000 points',
    );
  });

  test('taking a pair frees the points of its holder', async () => {
    const device = await startDevice(12_000);
    await device.library.assignMidi(SWEEP_ID, {note: 0, channel: 1});
    expect(device.findSummary('Sweep').midiNote).toBe(0);
  });
});

test('an assignment that the bank has no room for is kept and shows an error', async () => {
  const device = await startOfflineDevice({
    recordings: createLargeAssigned(21),
  });
  const failed = device
    .getState()
    .recordings.filter(({syncState}) => syncState === 'error');
  expect(device.getBank().recordings).toHaveLength(20);
  expect(failed).toMatchObject([
    {midiChannel: 1, syncError: expect.stringContaining('250,000 points')},
  ]);
});

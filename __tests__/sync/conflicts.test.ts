import {waitForDelay} from '../../src/services/clock';
import {TOMBSTONE_LIFETIME_MS} from '../../src/services/sync/syncDecision';
import {
  createRecording,
  KICK,
  KICK_FIELDS,
  OTHER_ID,
  SWEEP_FILE,
  SWEEP_ID,
} from '../library/support/recordings';
import {TestWorld} from '../library/support/testWorld';

let world;
let phone;
let tablet;
beforeEach(async () => {
  world = new TestWorld();
  phone = await world.startDevice({recordings: [createRecording()]});
  tablet = await world.startDevice();
});

const renameTo = name => library => library.renameRecording(SWEEP_ID, name);
const deleteSweep = library => library.deleteRecording(SWEEP_ID);

/** The tablet edits offline, then the phone edits and syncs, then the tablet syncs. */
async function editConcurrently(olderEdit, newerEdit) {
  await tablet.setFailure('offline');
  await olderEdit(tablet.library);
  await world.settleSync();
  await newerEdit(phone.library);
  await world.settleSync();
  await tablet.setFailure(null);
}

function expectNamesOnBoth(names) {
  expect(phone.getNames()).toEqual(names);
  expect(tablet.getNames()).toEqual(names);
}

describe('edits', () => {
  test('an edit on one side makes no copy', async () => {
    await editConcurrently(() => {}, renameTo('Build'));
    expectNamesOnBoth(['Build']);
  });

  test('an edit made with a slow clock makes no copy', async () => {
    phone.device.clockOffsetMs = -TOMBSTONE_LIFETIME_MS;
    await editConcurrently(() => {}, renameTo('Build'));
    expectNamesOnBoth(['Build']);
  });

  test('the same edit on both sides makes no copy', async () => {
    await editConcurrently(renameTo('Build'), renameTo('Build'));
    expectNamesOnBoth(['Build']);
  });

  test('the newer of two edits wins and the older is kept as a copy', async () => {
    await editConcurrently(renameTo('Older'), renameTo('Newer'));
    expectNamesOnBoth(['Newer', 'Older (copy)']);
  });

  test('an older version that overwrites a newer one is kept as a copy', async () => {
    await editConcurrently(() => {}, renameTo('Newer'));
    world.putCloudRecording(
      createRecording({name: 'Older', updatedAt: '2026-06-01T00:00:00Z'}),
    );
    await world.settleSync();
    expectNamesOnBoth(['Newer', 'Older (copy)']);
  });

  test('a version read before another process’s upload is not taken for its successor', async () => {
    const plugin = await phone.startSibling();
    const {read} = phone.connection;
    jest
      .spyOn(phone.connection, 'read')
      .mockImplementationOnce(async fileName => {
        const file = await read(fileName);
        await waitForDelay(world.clock, 1_000);
        const concurrent = createRecording({
          name: 'Newer',
          updatedAt: '2030-01-01T00:00:00Z',
        });
        return {...file, content: JSON.stringify(concurrent)};
      });
    await plugin.library.renameRecording(SWEEP_ID, 'Older');
    await world.settleSync();
    expect(phone.getNames()).toEqual(['Older']);
  });

  test('two devices make one copy of a provider’s conflict version', async () => {
    const concurrent = createRecording({
      name: 'Newer',
      updatedAt: '2026-06-01T00:00:00Z',
    });
    world.cloud.addConflictVersion(SWEEP_FILE, JSON.stringify(concurrent));
    await world.settleSync();
    expectNamesOnBoth(['Newer', 'Sweep (copy)']);
    expect((await phone.connection.read(SWEEP_FILE)).conflictContents).toEqual(
      [],
    );
  });
});

describe('the conflict badge', () => {
  beforeEach(() => editConcurrently(renameTo('Older'), renameTo('Newer')));

  test('survives a restart', async () => {
    const restarted = await tablet.restartProcess();
    expect(restarted.findSummary('Older (copy)').syncState).toBe('conflict');
  });

  test('is cleared by selecting the copy', async () => {
    await tablet.library.acknowledgeConflict(
      tablet.findSummary('Older (copy)').id,
    );
    expect(tablet.findSummary('Older (copy)').syncState).toBe('synced');
  });

  test('is cleared by renaming the copy', async () => {
    await tablet.library.renameRecording(
      tablet.findSummary('Older (copy)').id,
      'Kept',
    );
    await world.settleSync();
    expect(tablet.findSummary('Kept').syncState).toBe('synced');
  });
});

describe('MIDI pairs', () => {
  beforeEach(async () => {
    world.putCloudRecording(createRecording({id: OTHER_ID, name: 'Other'}));
    await world.settleSync();
  });

  const assignKick = id => library => library.assignMidi(id, KICK);

  test('the newer of two assignments keeps the pair', async () => {
    await editConcurrently(assignKick(SWEEP_ID), assignKick(OTHER_ID));
    for (const device of [phone, tablet]) {
      expect(device.findSummary('Other')).toMatchObject(KICK_FIELDS);
      expect(device.findSummary('Sweep').midiNote).toBeNull();
    }
  });

  test('losing a pair is no edit that would outlive a deletion', async () => {
    await editConcurrently(() => {}, assignKick(SWEEP_ID));
    await editConcurrently(assignKick(OTHER_ID), deleteSweep);
    expectNamesOnBoth(['Other']);
  });

  test('losing a pair does not hide an unsynced rename', async () => {
    await editConcurrently(() => {}, assignKick(SWEEP_ID));
    await editConcurrently(async library => {
      await library.renameRecording(SWEEP_ID, 'Older');
      await library.assignMidi(OTHER_ID, KICK);
    }, renameTo('Newer'));
    expectNamesOnBoth(['Newer', 'Older (copy)', 'Other']);
  });
});

describe('deletions', () => {
  test('reach the other device and its bank', async () => {
    await editConcurrently(() => {}, deleteSweep);
    expectNamesOnBoth([]);
    expect(tablet.getBank().deletedIds).toEqual([SWEEP_ID]);
  });

  test('purge the local tombstone only once it is uploaded', async () => {
    await phone.setConditions({isUploadDelayed: true});
    await editConcurrently(() => {}, deleteSweep);
    expect(await phone.listFileNames()).toContain(SWEEP_FILE);
    await phone.setConditions({isUploadDelayed: false});
    expect(await phone.listFileNames()).not.toContain(SWEEP_FILE);
  });

  test('keep an older edit as a copy', async () => {
    await editConcurrently(renameTo('Older'), deleteSweep);
    expectNamesOnBoth(['Older (copy)']);
  });

  test('lose to a newer edit', async () => {
    await editConcurrently(deleteSweep, renameTo('Newer'));
    expectNamesOnBoth(['Newer']);
  });

  test('are not undone by a delayed upload of the deleted version', async () => {
    await editConcurrently(() => {}, deleteSweep);
    world.putCloudRecording(createRecording());
    await world.settleSync();
    expectNamesOnBoth([]);
    expect(world.readCloudRecording(SWEEP_ID).deleted).toBe(true);
  });

  test('are undone by an import, even with a slow clock', async () => {
    await editConcurrently(() => {}, deleteSweep);
    tablet.device.clockOffsetMs = -TOMBSTONE_LIFETIME_MS;
    await tablet.library.importRecording(createRecording());
    await world.settleSync();
    expectNamesOnBoth(['Sweep']);
  });

  test.each([
    ['stays in the cloud for two years', -60_000, 1],
    ['is removed after two years', 60_000, 0],
  ])('the tombstone %s', async (_description, offsetMs, expectedFileCount) => {
    await editConcurrently(() => {}, deleteSweep);
    await world.clock.advanceTime(TOMBSTONE_LIFETIME_MS + offsetMs);
    phone.sync.requestSync();
    await world.settleSync();
    expect(world.cloud.getFiles().size).toBe(expectedFileCount);
    expect(await tablet.listFileNames()).toHaveLength(expectedFileCount);
  });
});

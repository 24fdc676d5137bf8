import {readdirSync, readFileSync} from 'node:fs';
import {createSettingsStorage} from '../../src/storage/createSettingsStorage';
import {createRecording} from '../library/support/recordings';
import {ROOT_DIRECTORY, TestWorld} from '../library/support/testWorld';

// Every release must open these files. Add a directory for a new format; never edit one.
const FIXTURE_DIRECTORY = `${__dirname}/fixtures/v1`;
const DELETED_ID = '9a7e4d20-1b6c-4f83-a5d9-e08c3b716f42';

const readFixture = path => readFileSync(`${FIXTURE_DIRECTORY}/${path}`);

describe('a version 1 library', () => {
  let device;
  beforeEach(async () => {
    const world = new TestWorld();
    device = await world.createProcess({failure: 'offline'});
    for (const fileName of readdirSync(`${FIXTURE_DIRECTORY}/recordings`)) {
      await device.writeFile(
        fileName,
        readFixture(`recordings/${fileName}`).toString(),
      );
    }
    for (const fileName of ['bank.bin', 'sync-status.json']) {
      await device.fileSystem.writeBytes(
        `${ROOT_DIRECTORY}/${fileName}`,
        readFixture(fileName),
      );
    }
    device.startServices();
    await world.settleSync();
  });

  test('has its recording', () => {
    expect(device.getState()).toMatchObject({
      recordings: [
        {name: 'Sweep', lengthBeats: 8, midiNote: 36, midiChannel: 10},
      ],
      unreadableFiles: [],
    });
  });

  test('is still synced, which requires the same version ids', () => {
    expect(device.findSummary('Sweep').syncState).toBe('synced');
  });

  test('keeps the bank’s deletions', () => {
    expect(device.getBank().deletedIds).toEqual([DELETED_ID]);
  });

  test('keeps the time of the last sync', () => {
    expect(device.getStatus().lastSyncedAt).toMatch(/^2027-01-01T/);
  });
});

test('a version 1 tombstone deletes its recording', async () => {
  const world = new TestWorld();
  const device = await world.startDevice({
    recordings: [createRecording({id: DELETED_ID})],
  });
  world.cloud.putFile(
    `${DELETED_ID}.json`,
    readFixture('tombstone.json').toString(),
  );
  await world.settleSync();
  expect(device.getNames()).toEqual([]);
});

test('version 1 settings load unchanged', async () => {
  const text = readFixture('settings.json').toString();
  const storage = createSettingsStorage({
    getItem: async key => (key === 'gatefold.settings' ? text : null),
  });
  const {effect, midi} = JSON.parse(text);
  expect(await storage.loadSettings()).toMatchObject({effect, midi});
});

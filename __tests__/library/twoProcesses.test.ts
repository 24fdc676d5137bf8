import {
  createGesture,
  createRecording,
  createRecordings,
  KICK,
  KICK_FIELDS,
  OTHER_ID,
  SWEEP_FILE,
  SWEEP_ID,
} from './support/recordings';
import {startOfflineDevice} from './support/testWorld';

async function startAppAndPlugin(options) {
  const app = await startOfflineDevice({
    recordings: [
      createRecording(),
      createRecording({id: OTHER_ID, name: 'Other'}),
      ...createRecordings(10),
    ],
    ...options,
  });
  return {app, plugin: await app.startSibling(), world: app.world};
}

describe('a change notification', () => {
  test('updates the other process’s list and bank', async () => {
    const {app, plugin, world} = await startAppAndPlugin();
    await app.library.assignMidi(SWEEP_ID, KICK);
    await world.settleSync();
    expect(plugin.findSummary('Sweep')).toMatchObject(KICK_FIELDS);
    expect(plugin.getBank()).toEqual(app.getBank());
  });

  test('makes the other process read only the changed file', async () => {
    const {app, plugin, world} = await startAppAndPlugin();
    const readText = jest.spyOn(plugin.fileSystem, 'readText');
    const readBytes = jest.spyOn(plugin.fileSystem, 'readBytes');
    await app.library.renameRecording(SWEEP_ID, 'Build');
    await world.settleSync();
    expect(readText.mock.calls).toEqual([
      [expect.stringContaining(SWEEP_FILE)],
    ]);
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('is not answered by another notification', async () => {
    const {app, world} = await startAppAndPlugin();
    const postChange = jest.spyOn(app.device.changeNotifier, 'postChange');
    await app.library.renameRecording(SWEEP_ID, 'Build');
    await world.settleSync();
    expect(postChange).toHaveBeenCalledTimes(1);
  });
});

describe('simultaneous edits, with no notification delivered', () => {
  async function runTogether(editInApp, editInPlugin) {
    const {app, plugin, world} = await startAppAndPlugin({
      changeNotifier: null,
    });
    await world.clock.runUntilSettled(
      Promise.all([editInApp(app.library), editInPlugin(plugin.library)]),
    );
    return app.restartProcess();
  }

  test('to one recording are both kept', async () => {
    const device = await runTogether(
      library => library.renameRecording(SWEEP_ID, 'Build'),
      library => library.assignMidi(SWEEP_ID, KICK),
    );
    expect(device.findSummary('Build')).toMatchObject(KICK_FIELDS);
  });

  test('give two takes different default names', async () => {
    const saveDraft = library => library.saveDraft(createGesture());
    const device = await runTogether(saveDraft, saveDraft);
    expect(device.getNames()).toEqual(
      expect.arrayContaining(['Recording 1', 'Recording 2']),
    );
  });

  test('both reach the bank', async () => {
    const device = await runTogether(
      library => library.deleteRecording(SWEEP_ID),
      library => library.deleteRecording(OTHER_ID),
    );
    expect(device.getBank().deletedIds.sort()).toEqual([SWEEP_ID, OTHER_ID]);
  });
});

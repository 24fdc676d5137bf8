import {
  createRecording,
  KICK,
  KICK_FIELDS,
  OTHER_ID,
  SWEEP_ID,
} from './support/recordings';
import {startOfflineDevice} from './support/testWorld';

/** More than the file operations of one edit. */
const STEP_INDICES = Array.from({length: 40}, (_, index) => index);

/** Returns the names of the assigned recordings in the list and in the bank. */
function getHolderNames(device) {
  const assigned = device
    .getState()
    .recordings.filter(({midiNote}) => midiNote !== null);
  return [...assigned, ...device.getBank().recordings].map(({name}) => name);
}

describe.each(['ios', 'android'])('moving a MIDI pair on %s', platform => {
  async function startEdit(stepIndex, outcome) {
    const device = await startOfflineDevice({
      platform,
      recordings: [
        createRecording({name: 'New'}),
        createRecording({id: OTHER_ID, name: 'Old', ...KICK_FIELDS}),
      ],
    });
    let index = -1;
    device.fileSystem.setInterceptor(() => {
      index += 1;
      return index === stepIndex ? outcome : 'proceed';
    });
    return {device, edit: device.library.assignMidi(SWEEP_ID, KICK)};
  }

  test('changes nothing if it rejects, and everything if it resolves', async () => {
    for (const stepIndex of STEP_INDICES) {
      const {device, edit} = await startEdit(stepIndex, 'fail');
      const expectedName = await device.world.clock.runUntilSettled(
        edit.then(
          () => 'New',
          () => 'Old',
        ),
      );
      expect(getHolderNames(device)).toEqual([expectedName, expectedName]);
      expect(getHolderNames(await device.restartProcess())).toEqual([
        expectedName,
        expectedName,
      ]);
    }
  });

  test('leaves exactly one holder after a crash at any step', async () => {
    const results = new Set();
    for (const stepIndex of STEP_INDICES) {
      const {device} = await startEdit(stepIndex, 'crash');
      await device.world.clock.advanceTime(0);
      results.add(getHolderNames(await device.restartProcess()).join());
    }
    expect(results).toEqual(new Set(['Old,Old', 'New,New']));
  });
});

import {randomUUID} from 'node:crypto';
import {createMemoryFileSystem} from '../../dev/standIns/memoryFileSystem';
import {waitUntil} from '../support/waitUntil';
import {createDevice, createInstance, openWindow} from './support/harness';

const KICK_PAD = {note: 36, channel: 10};
const SNARE_PAD = {note: 38, channel: 10};

let device;
let instance;

beforeEach(() => {
  device = createDevice();
  instance = createInstance();
});

async function readSelectedId() {
  return (await instance.engine.readSettings()).effect.selectedRecordingId;
}

/** Renders past the next bar line and returns the id of the recording that then plays. */
function renderToPlayingId() {
  instance.renderBeats(5);
  return instance.engine.readPlayingRecordingId();
}

function triggerNote(assignment) {
  instance.sendNoteOn(assignment);
  return renderToPlayingId();
}

function listAssignments({recordings}) {
  return recordings
    .getState()
    .recordings.map(({name, midiNote}) => [name, midiNote]);
}

describe('library recordings', () => {
  test('a selected recording plays', async () => {
    const id = await device.addRecording('Sweep');
    const {recordings} = await openWindow(device, instance);
    await recordings.getState().selectRecording(id);
    instance.engine.setPlaying(true);
    expect(await renderToPlayingId()).toBe(id);
  });

  test('a recalled recording is reported as playing', async () => {
    const id = await device.addRecording('Sweep');
    const {recordings} = await openWindow(device, instance);
    await recordings.getState().recallRecording(id);
    instance.renderBeats(5);
    await waitUntil(() =>
      expect(recordings.getState().playingRecordingId).toBe(id),
    );
  });

  test('the later of two selections wins when the earlier file is slower', async () => {
    const slowId = await device.addRecording('Slow');
    const fastId = await device.addRecording('Fast');
    const {selectRecording} = (
      await openWindow(device, instance)
    ).recordings.getState();
    let resumeRead;
    const suspendedRead = new Promise(resolve => (resumeRead = resolve));
    device.fileSystem.setInterceptor(({path}) =>
      path.includes(slowId) ? suspendedRead : 'proceed',
    );

    const slowSelection = selectRecording(slowId);
    await selectRecording(fastId);
    resumeRead('proceed');
    await slowSelection;

    expect(await readSelectedId()).toBe(fastId);
  });

  test('an assignment made while the window is open reaches the engine', async () => {
    await openWindow(device, instance);
    const id = await device.addRecording('Build', KICK_PAD);
    expect(await triggerNote(KICK_PAD)).toBe(id);
  });

  test('a recording that is deleted elsewhere is stopped and deselected', async () => {
    const id = await device.addRecording('Sweep');
    const {recordings} = await openWindow(device, instance);
    await recordings.getState().recallRecording(id);
    instance.renderBeats(5);
    await waitUntil(() =>
      expect(recordings.getState().playingRecordingId).toBe(id),
    );

    await device.library.deleteRecording(id);

    expect(await renderToPlayingId()).toBeNull();
    expect(await readSelectedId()).toBeNull();
  });
});

describe('a stored selection', () => {
  function restartDevice(listingOutcome) {
    const fileSystem = createMemoryFileSystem({disk: device.fileSystem.disk});
    fileSystem.setInterceptor(({name}) =>
      name === 'listDirectory' ? listingOutcome : 'proceed',
    );
    return createDevice(fileSystem);
  }

  test('plays before the library has loaded', async () => {
    const id = await device.addRecording('Sweep');
    instance.engine.updateEffectSettings({selectedRecordingId: id});
    await openWindow(restartDevice(new Promise(() => {})), instance);
    await waitUntil(async () => {
      instance.engine.setPlaying(true);
      expect(await renderToPlayingId()).toBe(id);
    });
  });

  test('is cleared if neither the library nor the engine has it', async () => {
    instance.engine.updateEffectSettings({selectedRecordingId: randomUUID()});
    await openWindow(device, instance);
    await waitUntil(async () => expect(await readSelectedId()).toBeNull());
  });

  test('is kept if the library cannot be read', async () => {
    const id = randomUUID();
    instance.engine.updateEffectSettings({selectedRecordingId: id});
    const brokenDevice = restartDevice('fail');
    await brokenDevice.library.loadRecordings();
    await openWindow(brokenDevice, instance);
    expect(await readSelectedId()).toBe(id);
  });
});

describe('a copy restored from host state', () => {
  let id;

  beforeEach(async () => {
    id = await device.addRecording('Build', KICK_PAD);
    const savedInstance = createInstance();
    await savedInstance.engine.setBank(device.library.state.getState().bank);
    instance.wasmEngine.restoreState(savedInstance.wasmEngine.saveState());
  });

  test('is listed with the assignment that it has in this instance', async () => {
    await device.library.assignMidi(id, SNARE_PAD);
    expect(listAssignments(await openWindow(device, instance))).toEqual([
      ['Build', 36],
    ]);
  });

  test('hides the assignment of a library recording on the same note', async () => {
    await device.addRecording('Drop', KICK_PAD);
    expect(listAssignments(await openWindow(device, instance))).toContainEqual([
      'Drop',
      null,
    ]);
  });

  test('takes an assignment that the library version already has', async () => {
    await device.library.assignMidi(id, SNARE_PAD);
    const {recordings} = await openWindow(device, instance);
    await recordings.getState().assignMidi(id, SNARE_PAD);
    expect(await triggerNote(SNARE_PAD)).toBe(id);
  });

  test('gives its note to the recording that the user assigns to it', async () => {
    const otherId = await device.addRecording('Drop', KICK_PAD);
    const {recordings} = await openWindow(device, instance);
    await recordings.getState().assignMidi(otherId, KICK_PAD);
    expect(await triggerNote(KICK_PAD)).toBe(otherId);
  });

  describe('that the library lacks', () => {
    beforeEach(() => {
      device = createDevice();
    });

    test('is listed as part of the project', async () => {
      const {recordings} = await openWindow(device, instance);
      expect(recordings.getState().recordings).toMatchObject([
        {id, syncState: 'project'},
      ]);
    });

    test('stays selected', async () => {
      instance.engine.updateEffectSettings({selectedRecordingId: id});
      await device.library.loadRecordings();
      await openWindow(device, instance);
      expect(await readSelectedId()).toBe(id);
    });

    test('can be added to the library', async () => {
      const {recordings} = await openWindow(device, instance);
      await recordings.getState().addToLibrary(id);
      expect(recordings.getState().recordings).toMatchObject([
        {id, midiNote: 36, syncState: 'local'},
      ]);
    });

    test('can be deleted', async () => {
      const {recordings} = await openWindow(device, instance);
      await recordings.getState().deleteRecording(id);
      expect(recordings.getState().recordings).toEqual([]);
    });

    test('is kept when the user gives its note to a library recording', async () => {
      const otherId = await device.addRecording('Drop', KICK_PAD);
      const window = await openWindow(device, instance);
      await window.recordings.getState().assignMidi(otherId, KICK_PAD);
      expect(listAssignments(window).sort()).toEqual([
        ['Build', null],
        ['Drop', 36],
      ]);
    });
  });
});

import {createNodeEngine} from '../../../dev/engine/nodeEngine';
import {createMemoryCloud} from '../../../dev/standIns/memoryCloud';
import {createMemoryFileSystem} from '../../../dev/standIns/memoryFileSystem';
import {createEffectEngine} from '../../../src/services/engine/createEffectEngine';
import {startLibraryServices} from '../../../src/services/libraryServices';
import {createSettingsStorage} from '../../../src/storage/createSettingsStorage';
import {createAppStores} from '../../../src/stores/appStores';
import {waitUntil} from '../../support/waitUntil';

const SAMPLE_RATE = 8000;
const FRAMES_PER_BEAT = SAMPLE_RATE / 2;

const cleanups = [];
afterEach(() => cleanups.splice(0).forEach(cleanup => cleanup()));

/** The real library and settings storage, in memory. */
export function createDevice(fileSystem = createMemoryFileSystem()) {
  const items = new Map();
  const keyValueStorage = {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
  const cloudStore = createMemoryCloud().connectDevice();
  cloudStore.setConditions({failure: 'offline'});
  const {library, sync, stopServices} = startLibraryServices({
    fileSystem,
    rootDirectory: '/documents',
    changeNotifier: null,
    cloudProvider: {name: 'Test cloud', store: cloudStore, consent: null},
  });
  cleanups.push(stopServices);

  return {
    fileSystem,
    library,
    sync,
    settingsStorage: createSettingsStorage(keyValueStorage),
    getNames: () => library.state.getState().recordings.map(({name}) => name),

    setWritesFailing(isFailing) {
      fileSystem.setInterceptor(({name}) =>
        isFailing && name === 'writeText' ? 'fail' : 'proceed',
      );
    },

    /** Saves a one-bar recording that holds the 1/8 zone, and returns its id. */
    async addRecording(name, assignment = null) {
      const {id} = await library.saveDraft({
        lengthBeats: 4,
        beatMode: 'beat',
        points: [{tBeats: 0, x: 0.45, y: 0.5, touching: true}],
      });
      await library.publishDraft(id, name);
      await library.assignMidi(id, assignment);
      return id;
    },
  };
}

/** A real engine at 120 BPM. Its clock advances only in `renderBeats`. */
export function createInstance() {
  const wasmEngine = createNodeEngine();
  wasmEngine.prepare(SAMPLE_RATE, 1);
  const engine = createEffectEngine(wasmEngine);

  /** Returns the peak of the output for a silent input. */
  function renderBeats(beatCount) {
    const output = new Float32Array(beatCount * FRAMES_PER_BEAT);
    wasmEngine.renderBlock([], [output], null);
    return output.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  }

  return {
    wasmEngine,
    engine,
    renderBeats,

    recordTake(beatCount) {
      engine.updateEffectSettings({quantize: false});
      engine.setRecording(true);
      engine.sendTouch(0.45, 0.5, true);
      renderBeats(beatCount);
      engine.setRecording(false);
      engine.sendTouch(0.45, 0.5, false);
      renderBeats(0.25);
    },

    sendNoteOn({note, channel}) {
      const port = wasmEngine.connectMidiDevice('controller');
      wasmEngine.receiveMidiBytes(port, [0x8f + channel, note, 100], 0);
    },
  };
}

/** Connects a window's stores, as `<App>` does. It is a plugin window unless `overrides` has `standalone`. */
export async function openWindow(device, {engine}, overrides = {}) {
  const {library, sync, settingsStorage} = device;
  const messages = [];
  const stores = createAppStores(
    {
      engine,
      library,
      sync,
      settingsStorage,
      isTablet: false,
      standalone: null,
      ...overrides,
    },
    message => messages.push(message),
  );
  const closeWindow = stores.connectServices();
  cleanups.unshift(closeWindow);
  await waitUntil(() => expect(stores.settings.getState().isLoaded).toBe(true));
  return {...stores, messages, closeWindow};
}

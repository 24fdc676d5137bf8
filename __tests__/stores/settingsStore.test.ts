import {
  DEFAULT_EFFECT_SETTINGS,
  DEFAULT_MIDI_SETTINGS,
} from '../../src/types/settings';
import {waitUntil} from '../support/waitUntil';
import {createDevice, createInstance, openWindow} from './support/harness';
import {createStandaloneServices} from './support/scriptedAudioInput';

let device;
let instance;

beforeEach(() => {
  device = createDevice();
  instance = createInstance();
});

function storeEffectSettings(changes) {
  return device.settingsStorage.saveSettings({
    effect: {...DEFAULT_EFFECT_SETTINGS, ...changes},
    midi: DEFAULT_MIDI_SETTINGS,
  });
}

async function readEngineEffect() {
  return (await instance.engine.readSettings()).effect;
}

describe('loading', () => {
  test('stored settings seed a pristine plugin instance', async () => {
    await storeEffectSettings({fxMode: 'gate', minHz: 20, maxHz: 30});
    await openWindow(device, instance);
    expect(await readEngineEffect()).toMatchObject({
      fxMode: 'gate',
      minHz: 20,
      maxHz: 30,
    });
  });

  test('opening the window of a restored plugin instance keeps its settings', async () => {
    await storeEffectSettings({intensity: 0.9});
    const savedInstance = createInstance();
    savedInstance.engine.updateEffectSettings({intensity: 0.4});
    instance.wasmEngine.restoreState(savedInstance.wasmEngine.saveState());

    const {settings} = await openWindow(device, instance);

    expect(settings.getState().effect.intensity).toBe(0.4);
  });

  test('standalone loads its settings even if the pad was played first', async () => {
    await storeEffectSettings({standaloneBpm: 90});
    instance.engine.sendTouch(0.5, 0.5, true);
    await openWindow(device, instance, {
      standalone: createStandaloneServices(),
    });
    expect((await readEngineEffect()).standaloneBpm).toBe(90);
  });

  test('opening and closing a window saves nothing', async () => {
    instance.engine.updateEffectSettings({intensity: 0.4});
    const saveSettings = jest.spyOn(device.settingsStorage, 'saveSettings');
    const {closeWindow} = await openWindow(device, instance);
    closeWindow();
    expect(saveSettings).not.toHaveBeenCalled();
  });
});

describe('mirroring', () => {
  test('an update is visible before the engine replies', async () => {
    const {settings} = await openWindow(device, instance);
    settings.getState().updateEffect({latch: true});
    expect(settings.getState().effect.latch).toBe(true);
  });

  test('an update keeps a host change that the store has not read yet', async () => {
    const {settings} = await openWindow(device, instance);
    instance.wasmEngine.setHostParameter('intensity', 0.25);
    settings.getState().updateEffect({latch: true});
    expect(await readEngineEffect()).toMatchObject({
      intensity: 0.25,
      latch: true,
    });
  });

  test('a host change reaches the store', async () => {
    const {settings} = await openWindow(device, instance);
    instance.wasmEngine.setHostParameter('mix', 0.5);
    await waitUntil(() => expect(settings.getState().effect.mix).toBe(0.5));
  });

  test('a value that the engine pushes reaches the store', async () => {
    const {settings} = await openWindow(device, instance);
    settings.getState().updateEffect({maxHz: 0.5});
    await waitUntil(() =>
      expect(settings.getState().effect.minHz).toBeCloseTo(0.4),
    );
  });

  test('a read that a later update has outdated is discarded', async () => {
    const {settings} = await openWindow(device, instance);
    const intensities = [];
    settings.subscribe(({effect}) => intensities.push(effect.intensity));

    settings.getState().updateEffect({intensity: 0.2});
    settings.getState().updateEffect({intensity: 0.3});
    await settings.getState().refreshSettings();

    expect(intensities.slice(1)).not.toContain(0.2);
  });
});

describe('saving', () => {
  let saveSettings;

  beforeEach(() => {
    saveSettings = jest.spyOn(device.settingsStorage, 'saveSettings');
  });

  function getSavedValues(key) {
    return saveSettings.mock.calls.map(([{effect}]) => effect[key]);
  }

  test('a toggle is saved at once', async () => {
    const {settings} = await openWindow(device, instance);
    settings.getState().updateEffect({latch: true});
    expect(getSavedValues('latch')).toEqual([true]);
  });

  test('a drag is saved once, with its last value', async () => {
    const {settings} = await openWindow(device, instance);
    [0.9, 0.8, 0.7].forEach(mix => settings.getState().updateEffect({mix}));
    await waitUntil(() => expect(getSavedValues('mix')).toEqual([0.7]));
  });

  test.each(['closeWindow', 'handleBackground'])(
    '%s saves a debounced change',
    async methodName => {
      const window = await openWindow(device, instance);
      window.settings.getState().updateEffect({mix: 0.7});
      window[methodName]();
      expect(getSavedValues('mix')).toEqual([0.7]);
    },
  );

  test('a failed save is reported', async () => {
    saveSettings.mockRejectedValue(new Error('ENOSPC'));
    const {settings, messages} = await openWindow(device, instance);
    settings.getState().updateEffect({latch: true});
    await waitUntil(() =>
      expect(messages).toEqual(['Settings could not be saved for next time.']),
    );
  });
});

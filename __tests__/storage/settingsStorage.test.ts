import {createSettingsStorage} from '../../src/storage/createSettingsStorage';
import {
  DEFAULT_EFFECT_SETTINGS,
  DEFAULT_MIDI_SETTINGS,
} from '../../src/types/settings';

const DEFAULTS = {effect: DEFAULT_EFFECT_SETTINGS, midi: DEFAULT_MIDI_SETTINGS};

const loadText = text =>
  createSettingsStorage({getItem: async () => text}).loadSettings();
const loadValue = value => loadText(JSON.stringify(value));

test('loads what was saved', async () => {
  const items = new Map();
  const storage = createSettingsStorage({
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  });
  const settings = {
    effect: {...DEFAULT_EFFECT_SETTINGS, intensity: 0.4},
    midi: {...DEFAULT_MIDI_SETTINGS, disabledInputs: ['Keys']},
  };
  await storage.saveSettings(settings);
  expect(await storage.loadSettings()).toEqual(settings);
});

test.each([null, '', '{"effect":', 'null', '[]', '{"effect":3,"midi":null}'])(
  'the stored text %j gives the defaults',
  async text => {
    expect(await loadText(text)).toEqual(DEFAULTS);
  },
);

test('a storage error gives the defaults', async () => {
  const storage = createSettingsStorage({
    getItem: () => Promise.reject(new Error('EIO')),
  });
  expect(await storage.loadSettings()).toEqual(DEFAULTS);
});

test.each([
  {fxMode: 'echo'},
  {quantize: 'no'},
  {intensity: null},
  {standaloneBpm: 999},
  {selectedRecordingId: '../bank'},
])('only the damaged field %j takes its default', async damaged => {
  const {effect} = await loadValue({effect: {latch: true, ...damaged}});
  expect(effect).toEqual({...DEFAULT_EFFECT_SETTINGS, latch: true});
});

test('a damaged CC mapping does not discard the others', async () => {
  const x = {controller: 1, channel: 1};
  const {midi} = await loadValue({
    midi: {ccMappings: {x, y: {controller: 123, channel: 1}}},
  });
  expect(midi.ccMappings).toEqual({x});
});

test('known fields of a later version are loaded', async () => {
  const {effect} = await loadValue({
    version: 9,
    effect: {latch: true, swing: 0.6},
  });
  expect(effect).toEqual({...DEFAULT_EFFECT_SETTINGS, latch: true});
});

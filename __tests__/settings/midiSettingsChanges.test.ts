import {
  removeCcMapping,
  setCcMapping,
  setInputEnabled,
} from '../../src/screens/settings/midiSettingsChanges';

const MOD_WHEEL = {controller: 1, channel: 1};
const VOLUME = {controller: 7, channel: 1};

describe('setCcMapping', () => {
  test('replaces the controller of a mapped target', () => {
    expect(setCcMapping({x: MOD_WHEEL}, 'x', VOLUME)).toStrictEqual({
      x: VOLUME,
    });
  });

  test('removes the controller from its previous target', () => {
    expect(setCcMapping({x: MOD_WHEEL}, 'y', MOD_WHEEL)).toStrictEqual({
      y: MOD_WHEEL,
    });
  });

  test('distinguishes equal controller numbers on different channels', () => {
    const otherChannel = {...MOD_WHEEL, channel: 2};
    expect(setCcMapping({x: MOD_WHEEL}, 'y', otherChannel)).toStrictEqual({
      x: MOD_WHEEL,
      y: otherChannel,
    });
  });
});

test('removeCcMapping keeps the other targets', () => {
  expect(removeCcMapping({x: MOD_WHEEL, y: VOLUME}, 'x')).toStrictEqual({
    y: VOLUME,
  });
});

describe('setInputEnabled', () => {
  const lists = {enabledInputs: ['keys'], disabledInputs: ['pads']};

  test('moves a device to the disabled list', () => {
    expect(setInputEnabled(lists, 'keys', false)).toEqual({
      enabledInputs: [],
      disabledInputs: ['pads', 'keys'],
    });
  });

  test('moves a device to the enabled list', () => {
    expect(setInputEnabled(lists, 'pads', true)).toEqual({
      enabledInputs: ['keys', 'pads'],
      disabledInputs: [],
    });
  });

  test('does not list a device twice', () => {
    expect(setInputEnabled(lists, 'keys', true)).toEqual(lists);
  });
});

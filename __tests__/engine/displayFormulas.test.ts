import {createNodeEngine, loadEngineModule} from '../../dev/engine/nodeEngine';
import {getCycleSeconds} from '../../dev/quality/referenceFormulas';
import {createEffectEngine} from '../../src/services/engine/createEffectEngine';
import {
  DIVISION_LABELS,
  getEnvelopeLevel,
  getFreeHz,
  getZoneIndex,
  REVERSE_THRESHOLD,
} from '../../src/services/engine/displayFormulas';
import {
  DEFAULT_EFFECT_SETTINGS,
  DEFAULT_MIDI_SETTINGS,
  SETTING_RANGES,
} from '../../src/types/settings';
import {BEAT, touchPoint, touchZone} from '../scenes/support/sceneEvents';
import {listRange, traceScene} from '../scenes/support/traceScene';

const X_VALUES = listRange(0, 41).map(index => index / 40);

const readTouchStatus = (x, y, settings = {}) =>
  traceScene({settings, events: [touchPoint(0, x, y)]}, 0).getStatus(0);
const readDefaultSettings = () =>
  createEffectEngine(createNodeEngine()).readSettings();

test('a new instance has the documented defaults', async () => {
  expect(await readDefaultSettings()).toMatchObject({
    effect: {
      fxMode: 'roll',
      beatMode: 'beat',
      quantize: true,
      latch: false,
      retrigger: false,
      riseFall: 0.1,
      curve: 0,
      intensity: 1,
      minHz: 1,
      maxHz: 16,
      standaloneBpm: 120,
    },
    midi: {triggerChannel: 0, highlightLowNote: 60, highlightHighNote: 69},
  });
});

describe("the app's copy equals the engine's", () => {
  test('defaults', async () => {
    expect(await readDefaultSettings()).toEqual({
      effect: DEFAULT_EFFECT_SETTINGS,
      midi: DEFAULT_MIDI_SETTINGS,
    });
  });

  test('ranges', () => {
    const infoByKey = Object.fromEntries(
      loadEngineModule().parameters.map(info => [info.key, info]),
    );

    expect(infoByKey).toMatchObject(SETTING_RANGES);
  });

  test('zones', () => {
    expect(X_VALUES.map(getZoneIndex)).toEqual(
      X_VALUES.map(x => readTouchStatus(x, 0).divisionIndex),
    );
  });

  test('division labels', () => {
    const labelledHz = X_VALUES.map(
      x => 1 / getCycleSeconds(DIVISION_LABELS[getZoneIndex(x)], 120),
    );

    expect(labelledHz).toEqual(
      X_VALUES.map(x => expect.closeTo(readTouchStatus(x, 0).hz, 9)),
    );
  });

  test('frequencies', () => {
    const settings = {
      fxMode: 'gate',
      beatMode: 'freeHz',
      minHz: 0.3,
      maxHz: 37,
    };

    expect(X_VALUES.map(x => getFreeHz(x, 0.3, 37))).toEqual(
      X_VALUES.map(x => expect.closeTo(readTouchStatus(x, 0, settings).hz, 9)),
    );
  });

  test('reverse threshold', () => {
    expect(readTouchStatus(0.5, REVERSE_THRESHOLD).isReversed).toBe(false);
    expect(readTouchStatus(0.5, REVERSE_THRESHOLD + 1e-9).isReversed).toBe(
      true,
    );
  });

  test.each([
    [0, 1],
    [0.3, 0.37],
    [1, -1],
  ])('envelope at ratio %d and curve %d', (riseFall, curve) => {
    const trace = traceScene({
      settings: {fxMode: 'gate', riseFall, curve},
      events: [touchZone(0, '1/4', 1)],
    });

    const errors = listRange(1, BEAT, 7).map(offset =>
      Math.abs(
        trace.getGain(BEAT + offset) -
          getEnvelopeLevel(offset / BEAT, riseFall, curve),
      ),
    );

    expect(Math.max(...errors)).toBeLessThan(0.0001);
  });
});

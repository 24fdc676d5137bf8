import {
  changeHost,
  changeSettings,
  MILLISECOND,
  touchPoint,
  touchZone,
} from './support/sceneEvents';
import {
  expectPhases,
  getDefaultGain,
  listRange,
  traceScene,
} from './support/traceScene';

describe('a move from 1/4 to 1/16 mid-beat', () => {
  const traceMove = settings =>
    traceScene({
      settings: {fxMode: 'gate', ...settings},
      events: [touchZone(0, '1/4', 1), touchZone(9600, '1/16', 1)],
    });

  test('Retrigger on, Quantize off: the envelope restarts from its rise at once', () => {
    const trace = traceMove({retrigger: true, quantize: false});

    expectPhases(trace, {9600: 0, 12600: 0.5});
    expect(trace.getGain(9900)).toBeCloseTo(0.5, 3);
  });

  test('Retrigger on, Quantize on: the envelope restarts from its rise on the line', () => {
    const trace = traceMove({retrigger: true, quantize: true});

    expectPhases(trace, {10800: 0.45, 12000: 0, 15000: 0.5});
    expect(trace.getGain(12300)).toBeCloseTo(0.5, 3);
  });

  test('Retrigger off, Quantize off: the rest takes (1 - p) of the new length', () => {
    const trace = traceMove({retrigger: false, quantize: false});

    expectPhases(trace, {9600: 0.4, 11400: 0.7, 13800: 0.1});
    expect(trace.getGain(9900)).toBeCloseTo(getDefaultGain(0.45), 3);
  });

  test('Retrigger off, Quantize on: the rest is scaled to end on the next line', () => {
    const trace = traceMove({retrigger: false, quantize: true});

    expectPhases(trace, {12000: 0.5, 15000: 0.75, 18000: 0, 21000: 0.5});
    expect(trace.getGain(12300)).toBeCloseTo(getDefaultGain(0.525), 3);
  });
});

test('a move within a zone does not retrigger', () => {
  const trace = traceScene({
    settings: {retrigger: true, quantize: false},
    events: [touchPoint(0, 0.21, 0.2), touchPoint(6000, 0.29, 0.7)],
  });

  expectPhases(trace, {12000: 0.5});
});

describe('Free Hz', () => {
  const traceSlide = (moveFrames, retrigger = true) =>
    traceScene({
      settings: {fxMode: 'gate', beatMode: 'freeHz', retrigger},
      events: [0, ...moveFrames].map((frame, index) =>
        touchPoint(frame, index * 0.01, 1),
      ),
    });

  test('a continuous slide resets the phase once, when it begins', () => {
    const moveFrames = listRange(12000, 24000, 20 * MILLISECOND);
    const statuses = traceSlide(moveFrames).getStatuses(moveFrames);

    const resetFrames = moveFrames.filter(
      (_, index) => statuses[index].phase === 0,
    );

    expect(resetFrames).toEqual([12000]);
  });

  test.each([
    [99, false],
    [101, true],
  ])(
    'a move after %d ms of stillness resets the phase: %p',
    (stillMs, isReset) => {
      const frame = 12000 + stillMs * MILLISECOND;

      expect(traceSlide([12000, frame]).getStatus(frame).phase === 0).toBe(
        isReset,
      );
    },
  );

  test('with Retrigger off a frequency change keeps the phase', () => {
    expectPhases(traceSlide([12000], false), {12000: 0.25});
  });
});

describe.each([true, false])('a tempo change with Quantize %p', quantize => {
  test.each([
    ['standalone', undefined, changeSettings(6000, {standaloneBpm: 60})],
    ['a host', {}, changeHost(6000, {bpm: 60})],
  ])('keeps the phase in %s', (_, host, tempoChange) => {
    const trace = traceScene({
      settings: {fxMode: 'gate', retrigger: true, quantize},
      host,
      events: [touchZone(0, '1/4'), tempoChange],
    });

    expectPhases(trace, {6000: 0.25, 18000: 0.5});
  });
});

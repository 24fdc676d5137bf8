import {getPeakDifference} from '../../dev/quality/signals';
import {
  BAR,
  BEAT,
  changeHost,
  changeSettings,
  FADE,
  liftFinger,
  setBypass,
  touchZone,
} from './support/sceneEvents';
import {getDefaultGain, listRange, traceScene} from './support/traceScene';

/** The frame of the engage in most of these scenes. */
const T = BAR;
const STEP = T + 6000;

/** Asserts a raised cosine from 0 to 1, with a tolerance of one sample in time. */
function expectRaisedCosine(getWeight, startFrame, length = FADE) {
  const errors = listRange(-20, length + 20).map(offset => {
    const progress = Math.min(1, Math.max(0, offset / length));
    return Math.abs(
      getWeight(startFrame + offset) - (1 - Math.cos(Math.PI * progress)) / 2,
    );
  });
  expect(Math.max(...errors)).toBeLessThan(1.6 / length);
}

/** Returns the share of `getIncoming` in `getMixed`, by frame. */
const getFadeWeight = (getMixed, getOutgoing, getIncoming) => frame =>
  (getMixed(frame) - getOutgoing(frame)) /
  (getIncoming(frame) - getOutgoing(frame));

describe('a step in the read point is a 5 ms raised cosine, and the outgoing sound plays on', () => {
  const readLive = frame => frame;
  const readFirstRepeat = frame => frame - BEAT;
  const readSecondRepeat = frame => frame - 2 * BEAT;
  const readBackwards = frame => 2 * T - 1 - frame;

  test.each([
    ['an engage begins on its step', [], T, readLive, readFirstRepeat],
    [
      'a release begins on its step',
      [liftFinger(STEP)],
      STEP,
      readFirstRepeat,
      readLive,
    ],
    [
      'a bypass begins on its step',
      [setBypass(STEP, true)],
      STEP,
      readFirstRepeat,
      readLive,
    ],
    [
      'a mode switch begins on its step',
      [changeSettings(STEP, {fxMode: 'gate'})],
      STEP,
      readFirstRepeat,
      readLive,
    ],
    [
      'a reverse begins on its step',
      [changeSettings(STEP, {reverse: 'always'})],
      STEP,
      readFirstRepeat,
      readBackwards,
    ],
    [
      'a forward seam ends on the wrap',
      [],
      T + BEAT - FADE,
      readFirstRepeat,
      readSecondRepeat,
    ],
  ])('%s', (_, events, startFrame, getOutgoing, getIncoming) => {
    const trace = traceScene({events: [touchZone(T, '1/4'), ...events]});

    expectRaisedCosine(
      getFadeWeight(trace.getMeanReadFrame, getOutgoing, getIncoming),
      startFrame,
    );
  });

  test('the seam of a 2 s slice has audio beyond both ends, long after the engage', () => {
    const engageFrame = 2 * BAR;
    const wrapFrame = engageFrame + 5 * BAR;
    const traceSeam = reverse =>
      traceScene(
        {settings: {reverse}, events: [touchZone(engageFrame, '1')]},
        8 * BAR,
      ).getMeanReadFrame;
    const createReader = (frameAtWrap, step) => frame =>
      frameAtWrap + step * (frame - wrapFrame);

    expectRaisedCosine(
      getFadeWeight(
        traceSeam('never'),
        createReader(engageFrame, 1),
        createReader(BAR, 1),
      ),
      wrapFrame - FADE,
    );
    expectRaisedCosine(
      getFadeWeight(
        traceSeam('always'),
        createReader(BAR - 1, -1),
        createReader(engageFrame - 1, -1),
      ),
      wrapFrame,
    );
  });

  test('a backward seam begins on the wrap', () => {
    const trace = traceScene({
      settings: {reverse: 'always'},
      events: [touchZone(T, '1/4')],
    });
    const readNextRepeat = frame => readBackwards(frame - BEAT);

    expectRaisedCosine(
      getFadeWeight(trace.getMeanReadFrame, readBackwards, readNextRepeat),
      T + BEAT,
    );
  });

  test('a seam seen too late gets a whole fade from then', () => {
    // At phase 0.98, the rest of a 1/16 cycle is 120 frames.
    const changeFrame = T + 0.98 * BEAT;
    const trace = traceScene({
      settings: {quantize: false},
      events: [touchZone(T, '1/4'), touchZone(changeFrame, '1/16')],
    });
    const readNextRepeat = frame => T - BEAT + frame - (changeFrame + 120);

    expectRaisedCosine(
      getFadeWeight(trace.getMeanReadFrame, readFirstRepeat, readNextRepeat),
      changeFrame,
    );
  });

  test('a begun seam fade finishes when a retrigger cancels its wrap', () => {
    const trace = traceScene({
      settings: {quantize: false, retrigger: true},
      events: [touchZone(T, '1/4'), touchZone(T + BEAT - 100, '1/8')],
    });

    expectRaisedCosine(
      getFadeWeight(trace.getMeanReadFrame, readFirstRepeat, readSecondRepeat),
      T + BEAT - FADE,
    );
  });

  test('in a cycle under 20 ms the fade is a quarter of the cycle', () => {
    const cycleFrames = 600;
    const trace = traceScene({
      settings: {standaloneBpm: 300},
      events: [touchZone(T, '1/64')],
    });

    expectRaisedCosine(
      getFadeWeight(
        trace.getMeanReadFrame,
        readLive,
        frame => frame - cycleFrames,
      ),
      T,
      cycleFrames / 4,
    );
  });
});

describe('a step in gain is a 5 ms raised cosine', () => {
  const getUnityGain = () => 1;
  const getQuarterGain = frame => getDefaultGain(Math.abs(frame - T) / BEAT);

  test.each([
    ['an engage', [], T, getUnityGain, getQuarterGain],
    ['a release', [liftFinger(STEP)], STEP, getQuarterGain, getUnityGain],
    [
      'a retrigger',
      [touchZone(STEP, '1/16', 1)],
      STEP,
      getQuarterGain,
      frame => getDefaultGain(Math.abs(frame - STEP) / 6000),
    ],
    [
      'a host jump',
      [changeHost(STEP, {beat: 0.75})],
      STEP,
      getQuarterGain,
      frame => getQuarterGain(frame + BEAT / 2),
    ],
  ])('at %s', (_, events, startFrame, getOutgoing, getIncoming) => {
    const trace = traceScene({
      settings: {fxMode: 'gate', retrigger: true},
      host: {},
      events: [touchZone(T, '1/4', 1), ...events],
    });

    expectRaisedCosine(
      getFadeWeight(trace.getGain, getOutgoing, getIncoming),
      startFrame,
    );
  });
});

test('the weights of overlapping fades sum to 1', () => {
  const trace = traceScene({
    settings: {quantize: false},
    events: [
      touchZone(T, '1/64'),
      changeSettings(T + 50, {reverse: 'always'}),
      liftFinger(T + 100),
      touchZone(T + 150, '1/8'),
      changeSettings(T + 200, {fxMode: 'gate'}),
    ],
  });

  const errors = listRange(T, T + 3 * FADE).map(frame =>
    Math.abs(trace.getGain(frame) - 1),
  );

  expect(Math.max(...errors)).toBeLessThan(0.000001);
});

describe('glides', () => {
  const CHANGE = 18000;

  test.each([
    ['y', touchZone(CHANGE, '1/4', 0.2)],
    ['intensity', changeSettings(CHANGE, {intensity: 0.2})],
    ['riseFall', changeSettings(CHANGE, {riseFall: 0.7})],
    ['curve', changeSettings(CHANGE, {curve: -1})],
    ['mix', changeSettings(CHANGE, {mix: 0.2})],
  ])('a change of %s glides over 5 ms', (_, change) => {
    const traceGate = events =>
      traceScene(
        {
          settings: {fxMode: 'gate'},
          events: [touchZone(0, '1/4', 1), ...events],
        },
        BEAT,
      );
    const getProgress = getFadeWeight(
      traceGate([change]).getGain,
      traceGate([]).getGain,
      traceGate([{...change, frame: 0}]).getGain,
    );

    const steps = listRange(CHANGE, CHANGE + FADE + 1).map(frame =>
      Math.abs(getProgress(frame) - getProgress(frame - 1)),
    );

    expect(getProgress(CHANGE - 1)).toBeCloseTo(0, 3);
    expect(getProgress(CHANGE + FADE)).toBeCloseTo(1, 3);
    expect(Math.max(...steps)).toBeLessThan(4 / FADE);
  });

  test('an engage does not glide from the previous y', () => {
    const traceEngage = previousY =>
      traceScene(
        {
          settings: {fxMode: 'gate'},
          events: [
            touchZone(0, '1/4', previousY),
            liftFinger(100),
            touchZone(BEAT, '1/4', 1),
          ],
        },
        BAR,
      );

    expect(
      getPeakDifference(traceEngage(0).output, traceEngage(1).output, BEAT),
    ).toBe(0);
  });
});

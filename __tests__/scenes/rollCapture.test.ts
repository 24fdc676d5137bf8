import {createNodeEngine} from '../../dev/engine/nodeEngine';
import {getDivisionX} from '../../dev/quality/referenceFormulas';
import {
  createNoiseClip,
  getPeak,
  getPeakDifference,
} from '../../dev/quality/signals';
import {createAssignedRecording, selectRecording} from './support/recordings';
import {
  BAR,
  BEAT,
  changeHost,
  changeSettings,
  FADE,
  liftFinger,
  sendNoteOn,
  setPlay,
  touchZone,
} from './support/sceneEvents';
import {
  expectLiveFirstCycle,
  expectPhases,
  expectReadFrames,
  listRange,
  traceScene,
} from './support/traceScene';

test('audio from before the engine started is silence', () => {
  const trace = traceScene({
    settings: {quantize: false},
    events: [touchZone(3000, '1/8')],
  });

  expect(trace.getGain(8000)).toBe(0);
  expect(trace.getReadFrame(13000)).toBe(1000);
});

test('a roll held for an hour sounds the same throughout', () => {
  const format = {sampleRate: 8000, channelCount: 1};
  const {channels: inputs} = createNoiseClip(format, format.sampleRate);
  const engine = createNodeEngine();
  const renderSecond = input => {
    const output = new Float32Array(format.sampleRate);
    engine.renderBlock(input, [output]);
    return output;
  };
  engine.prepare(format.sampleRate, format.channelCount);
  renderSecond(inputs);
  engine.sendTouch(getDivisionX('1/8T'), 0.5, true);
  renderSecond([]);
  const earlyOutput = renderSecond([]);

  listRange(0, 3600).forEach(() => renderSecond([]));
  const lateOutput = renderSecond([]);

  expect(getPeak({channels: [earlyOutput]})).toBeGreaterThan(0.5);
  expect(
    getPeakDifference({channels: [earlyOutput]}, {channels: [lateOutput]}),
  ).toBeLessThan(0.00001);
});

test.each([0, 1, 100, 5000])(
  'an engage %d frames after a release captures the live input, whole',
  gap => {
    const releaseFrame = 2 * BAR + 777;
    const engageFrame = releaseFrame + gap;
    const trace = traceScene({
      settings: {quantize: false},
      events: [
        touchZone(BEAT, '1/8'),
        liftFinger(releaseFrame),
        touchZone(engageFrame, '1'),
      ],
    });

    expectReadFrames(
      trace,
      [engageFrame + FADE, engageFrame + BAR - FADE],
      frame => frame - BAR,
    );
  },
);

test('the last of many engages within one fade captures the live input, whole', () => {
  const frames = listRange(2 * BAR, 2 * BAR + FADE, 10);
  const trace = traceScene({
    settings: {quantize: false},
    events: [
      touchZone(BEAT, '1/8'),
      ...frames.flatMap(frame => [liftFinger(frame), touchZone(frame, '1')]),
    ],
  });

  expectReadFrames(
    trace,
    [2 * BAR + 3 * FADE, 3 * BAR - FADE],
    frame => frame - BAR,
  );
});

test('a press whose wait a jump ends captures as if on the last line', () => {
  const trace = traceScene({
    host: {},
    events: [touchZone(BAR + 100, '1/4'), changeHost(BAR + 5000, {beat: 9.25})],
  });
  const lineFrame = BAR + 5000 - BEAT / 4;

  expect(trace.getReadFrame(lineFrame + BEAT)).toBe(lineFrame - BEAT);
});

describe.each([true, false])(
  'switching to Roll while engaged, with Quantize %p',
  quantize => {
    const traceSwitch = () =>
      traceScene({
        settings: {fxMode: 'gate', quantize},
        events: [
          touchZone(0, '1/4'),
          changeSettings(2.25 * BEAT, {fxMode: 'roll'}),
        ],
      });

    test('keeps the phase', () => {
      expectPhases(traceSwitch(), {[2.5 * BEAT]: 0.5});
    });

    test('captures the last whole cycle', () => {
      const trace = traceSwitch();

      expect(trace.getReadFrame(2.5 * BEAT)).toBe(1.5 * BEAT);
      expectReadFrames(
        trace,
        [3 * BEAT, BAR - FADE],
        frame => frame - 2 * BEAT,
      );
    });
  },
);

describe('a fresh capture', () => {
  const scene = selectRecording(
    createAssignedRecording(36, '1/4', {lengthBeats: 4}),
  );

  test('is made by each pass of a recording', () => {
    const trace = traceScene({...scene, events: [setPlay(100, true)]});

    expect(trace.getReadFrame(2 * BAR - 1000)).toBe(BAR - 1000);
    expect(trace.getReadFrame(2 * BAR + 1000)).toBe(2 * BAR - BEAT + 1000);
  });

  test('is made by a recall', () => {
    const trace = traceScene({
      ...scene,
      settings: {quantize: false},
      events: [sendNoteOn(BAR, 36), sendNoteOn(BAR + 50000, 36)],
    });

    expect(trace.getReadFrame(BAR + 51000)).toBe(BAR + 51000 - BEAT);
  });

  test('is not made by a host loop', () => {
    const trace = traceScene({
      host: {},
      events: [touchZone(BAR, '1/4'), changeHost(2 * BAR, {beat: 0})],
    });

    expect(trace.getReadFrame(2 * BAR + 1000)).toBe(BAR - BEAT + 1000);
  });

  test('is not made by a pass of a recording that a finger overrides', () => {
    const trace = traceScene({
      ...scene,
      events: [setPlay(100, true), touchZone(BAR + 100, '1/4')],
    });

    expect(trace.getReadFrame(2 * BAR + 1000)).toBe(BAR - BEAT + 1000);
  });
});

describe('the first cycle passes live and is what repeats', () => {
  test('after a host start', () => {
    const trace = traceScene({
      host: {playing: false},
      events: [
        touchZone(BEAT, '1/4'),
        changeHost(BAR + 777, {playing: true, beat: 0}),
      ],
    });

    expectLiveFirstCycle(trace, BAR + 777);
  });

  test('for an engage on the frame of a host start', () => {
    expectLiveFirstCycle(
      traceScene({host: {}, events: [touchZone(0, '1/4')]}),
      0,
    );
  });

  test('after a restore', () => {
    const {state} = traceScene({
      settings: {latch: true},
      events: [touchZone(0, '1/4'), liftFinger(100)],
    });

    expectLiveFirstCycle(traceScene({state}), 0);
  });
});

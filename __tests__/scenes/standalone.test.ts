import {getPeak} from '../../dev/quality/signals';
import {renderScene} from '../../dev/scenes/renderScene';
import {createPreparedEngine} from './support/liveEngine';
import {
  BAR,
  BEAT,
  callEngine,
  SAMPLE_RATE,
  touchZone,
} from './support/sceneEvents';
import {traceScene} from './support/traceScene';

test('taps set standaloneBpm', () => {
  const engine = createPreparedEngine();

  [10, 10.6, 11.2, 11.8].forEach(timeSeconds => engine.tapTempo(timeSeconds));

  expect(engine.readParameters().standaloneBpm).toBeCloseTo(100, 6);
});

describe('the clock controls', () => {
  const traceGate = call =>
    traceScene({
      settings: {fxMode: 'gate'},
      events: [touchZone(0, '1/4', 1), callEngine(31000, call)],
    });

  test('setting the downbeat starts a bar and a cycle on that frame', () => {
    const trace = traceGate(engine => engine.setDownbeat());

    expect(trace.getStatus(31000 + 1.5 * BEAT)).toMatchObject({
      beatInBar: expect.closeTo(1.5, 3),
      phase: expect.closeTo(0.5, 6),
    });
  });

  test.each([0.01, -0.01])(
    'a nudge of %d s moves the grid by that time',
    offsetSeconds => {
      const trace = traceGate(engine => engine.nudgeClock(offsetSeconds));

      expect(trace.getStatus(2 * BAR + BEAT).beatInBar).toBeCloseTo(
        1 + 2 * offsetSeconds,
        4,
      );
    },
  );
});

describe('the input level', () => {
  function renderLevel(engine, sample, frameCount) {
    const samples = new Float32Array(frameCount).fill(sample);
    engine.renderBlock([samples], [samples]);
    return engine.readStatus().inputLevel;
  }

  test("is the input's peak", () => {
    expect(renderLevel(createPreparedEngine(), -0.25, 256)).toBeCloseTo(
      0.25,
      2,
    );
  });

  test.each([1, NaN, Infinity])(
    'decays in silence after samples of %d',
    sample => {
      const engine = createPreparedEngine();
      renderLevel(engine, sample, 256);

      expect(renderLevel(engine, 0, 5 * SAMPLE_RATE)).toBeLessThan(0.01);
    },
  );
});

test('a muted input gives silence', () => {
  const trace = traceScene({
    events: [callEngine(100, engine => engine.setInputMuted(true))],
  });

  expect([trace.getGain(99), trace.getGain(BEAT)]).toEqual([1, 0]);
});

describe('the demo loop', () => {
  const silence = {sampleRate: SAMPLE_RATE, channels: [new Float32Array(BAR)]};
  const renderDemo = events =>
    renderScene(
      {
        events: [
          callEngine(0, engine => engine.setDemoLoopEnabled(true)),
          ...events,
        ],
      },
      silence,
    ).output;

  test('sounds with no input, within full scale', () => {
    const peak = getPeak(renderDemo([]));

    expect(peak).toBeGreaterThan(0.1);
    expect(peak).toBeLessThanOrEqual(1);
  });

  test('passes through the effect', () => {
    const [dry] = renderDemo([]).channels;
    const [rolled] = renderDemo([touchZone(BEAT, '1/4')]).channels;

    expect(rolled[3 * BEAT + 1000]).toBeCloseTo(dry[1000], 6);
  });
});

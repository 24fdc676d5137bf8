import {loadEngineModule} from '../../dev/engine/nodeEngine';
import {WasmEngine} from '../../dev/engine/wasmEngine';
import {createRandomScene} from '../../dev/quality/randomScene';
import {createNoiseClip, getPeakDifference} from '../../dev/quality/signals';
import {renderScene} from '../../dev/scenes/renderScene';
import {createEffectEngine} from '../../src/services/engine/createEffectEngine';
import {
  advanceEngine,
  createPreparedEngine,
  renderGains,
} from './support/liveEngine';
import {
  BAR,
  BEAT,
  callEngine,
  FADE,
  pressNote,
  SAMPLE_RATE,
  setBypass,
  touchZone,
} from './support/sceneEvents';
import {
  expectPhases,
  expectReleaseAt,
  getDefaultGain,
  listRange,
  traceScene,
} from './support/traceScene';

const MONO = {sampleRate: SAMPLE_RATE, channelCount: 1};

test('two instances in one process each match their solo render', () => {
  const input = createNoiseClip(MONO, BAR);
  const scenes = [1, 2].map(seed => createRandomScene(seed, BAR));
  const engineModule = loadEngineModule();
  const outputs = [];
  // The second instance renders its whole scene while the first is halfway through its own.
  const renderSecond = () =>
    outputs.push(
      renderScene(scenes[1], input, new WasmEngine(engineModule)).output,
    );
  const events = [...scenes[0].events, callEngine(BAR / 2, renderSecond)].sort(
    (a, b) => a.frame - b.frame,
  );

  outputs.unshift(
    renderScene({...scenes[0], events}, input, new WasmEngine(engineModule))
      .output,
  );

  const differences = scenes.map((scene, index) =>
    getPeakDifference(outputs[index], renderScene(scene, input).output),
  );
  expect(Math.max(...differences)).toBeLessThanOrEqual(0.00001);
});

describe('a change of format', () => {
  function createLatchedGate() {
    const engine = createPreparedEngine();
    createEffectEngine(engine).updateEffectSettings({
      fxMode: 'gate',
      latch: true,
    });
    engine.sendTouch(0.45, 1, true);
    engine.sendTouch(0.45, 1, false);
    advanceEngine(engine, BEAT + 6000);
    return engine;
  }

  test('from 48 to 44.1 kHz leaves a 1/8 gate at 250 ms', () => {
    const engine = createLatchedGate();

    engine.prepare(44100, 1);
    const gains = renderGains(engine, 44100);

    const onsets = listRange(1, gains.length).filter(
      frame => gains[frame - 1] < 0.3 && gains[frame] >= 0.3,
    );
    expect(onsets.at(-1) - onsets.at(-2)).toBe(11025);
  });

  test('from mono to stereo keeps the latch', () => {
    const engine = createLatchedGate();

    engine.prepare(96000, 2);

    expect(advanceEngine(engine)).toMatchObject({
      isEngaged: true,
      isLatched: true,
      x: 0.45,
    });
  });
});

describe('bypass', () => {
  const traceBypass = () =>
    traceScene({
      settings: {fxMode: 'gate'},
      host: {},
      events: [
        touchZone(0, '1/4', 1),
        setBypass(1.3 * BEAT, true),
        setBypass(2.75 * BEAT, false),
      ],
    });

  test('passes the input unchanged', () => {
    const trace = traceBypass();

    expect(
      new Set(listRange(1.3 * BEAT + FADE, 2.75 * BEAT).map(trace.getGain)),
    ).toEqual(new Set([1]));
  });

  test('from beat 1.3 to 2.75 resumes a 1/4 gate at phase 0.75', () => {
    const trace = traceBypass();

    expectPhases(trace, {[2.75 * BEAT]: 0.75});
    expect(trace.getGain(2.75 * BEAT + FADE)).toBeCloseTo(
      getDefaultGain(0.76),
      3,
    );
  });
});

describe('reset', () => {
  const reset = callEngine(BAR - 6000, engine => engine.reset());

  test('forgets buffered audio', () => {
    const trace = traceScene({events: [reset, touchZone(BAR, '1/4')]});

    expect(trace.getGain(BAR + 12000)).toBe(0);
  });

  test('forgets held notes', () => {
    expectReleaseAt(
      traceScene({events: [pressNote(0, '1/4'), reset]}),
      reset.frame,
    );
  });
});

test('closing the window lifts the finger', () => {
  const trace = traceScene({
    events: [
      touchZone(0, '1/4'),
      callEngine(5000, engine => engine.handleWindowClosed()),
    ],
  });

  expectReleaseAt(trace, 5000);
});

test.each([
  ['MIDI bytes', engine => engine.applyMidiBytes(1000, [0x90, 62, 127])],
  [
    'a Universal MIDI Packet',
    engine => engine.applyMidiWords(1000, [0x20903e7f]),
  ],
  [
    'parameters',
    engine =>
      Object.entries({x: 0.25, y: 1, engage: 1}).forEach(([key, value]) =>
        engine.applyParameter(1000, key, value),
      ),
  ],
])(
  'a host event takes effect at its offset in the block: %s',
  (_, applyEvent) => {
    const engine = createPreparedEngine();
    createEffectEngine(engine).updateEffectSettings({
      fxMode: 'gate',
      quantize: false,
    });
    const gains = new Float32Array(4096).fill(1);

    engine.beginBlock([gains], gains.length, null);
    applyEvent(engine);
    engine.endBlock([gains]);

    expect(gains[999]).toBe(1);
    expect(gains[2200]).toBeCloseTo(getDefaultGain(1200 / BEAT), 4);
  },
);

describe('parameter reports', () => {
  function createReportingEngine(handleReport = () => {}) {
    const reports = [];
    const engine = createPreparedEngine({
      onParameter(report) {
        reports.push(report);
        handleReport(engine, report);
      },
    });
    return {engine, reports};
  }

  test('a touch is reported as X, Y and Engage', () => {
    const {engine, reports} = createReportingEngine();

    engine.sendTouch(0.3, 0.8, true);

    expect(
      Object.fromEntries(reports.map(({key, value}) => [key, value])),
    ).toEqual({x: 0.3, y: 0.8, engage: 1});
  });

  test.each(['x', 'y', 'engage'])(
    'a touch and its lift are one gesture on %s',
    key => {
      const {engine, reports} = createReportingEngine();

      engine.sendTouch(0.3, 0.8, true);
      engine.sendTouch(0.5, 0.2, true);
      engine.sendTouch(0.5, 0.2, false);

      const phases = reports
        .filter(report => report.key === key)
        .map(({phase}) => phase);
      expect(phases.join(' ')).toMatch(/^begin (change )*end$/);
    },
  );

  test("the host's own changes are not echoed to it", () => {
    const {engine, reports} = createReportingEngine();

    engine.setHostParameter('intensity', 0.4);
    advanceEngine(engine);

    expect(engine.getHostParameter('intensity')).toBe(0.4);
    expect(reports).toEqual([]);
  });

  test('a host that echoes a touch does not engage the automation source', () => {
    const {engine} = createReportingEngine(
      (host, {key, value, phase}) =>
        phase !== 'end' && host.setHostParameter(key, value),
    );

    engine.sendTouch(0.3, 0.8, true);
    advanceEngine(engine);
    engine.sendTouch(0.3, 0.8, false);

    expect(advanceEngine(engine).isEngaged).toBe(false);
  });
});

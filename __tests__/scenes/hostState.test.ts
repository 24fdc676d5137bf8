import {createNodeEngine} from '../../dev/engine/nodeEngine';
import {createNoiseClip, getPeakDifference} from '../../dev/quality/signals';
import {renderScene} from '../../dev/scenes/renderScene';
import {encodeBank} from '../../src/services/engine/engineCodec';
import {advanceEngine, createPreparedEngine} from './support/liveEngine';
import {
  createAssignedRecording,
  createPoint,
  createRecording,
  selectRecording,
} from './support/recordings';
import {
  BAR,
  BEAT,
  callEngine,
  changeHost,
  FADE,
  liftFinger,
  SAMPLE_RATE,
  sendNoteOn,
  setPlay,
  setRecord,
  touchZone,
} from './support/sceneEvents';
import {listRange, traceScene} from './support/traceScene';

const noise = createNoiseClip(
  {sampleRate: SAMPLE_RATE, channelCount: 1},
  3 * BAR,
);
const decodeState = state => Buffer.from(state, 'base64');
const saveLatchedState = settings =>
  traceScene({
    settings: {latch: true, ...settings},
    host: {},
    events: [touchZone(0, '1/8', 0.7), liftFinger(100)],
  }).state;

test('reopening a project restores its settings', () => {
  const saved = traceScene({
    settings: {
      intensity: 0.4,
      fxMode: 'gate',
      minHz: 20,
      maxHz: 30,
      capture: 'next',
      mix: 0.5,
    },
    host: {},
  });

  expect(traceScene({state: saved.state, host: {}}).settings).toEqual(
    saved.settings,
  );
  expect(saved.settings.intensity).toBe(0.4);
});

test('MIDI settings are restored', () => {
  const {state} = traceScene({
    midiSettings: {
      triggerChannel: 2,
      highlightLowNote: 100,
      highlightHighNote: 109,
    },
  });
  const trace = traceScene({
    state,
    events: [sendNoteOn(0, 104, {channel: 2}), sendNoteOn(0, 106)],
  });

  expect(trace.getStatus(BEAT)).toMatchObject({engaged: true, division: '1/8'});
});

test('a finger that is down is not saved', () => {
  const {state} = traceScene({events: [touchZone(0, '1/8')]});

  expect(traceScene({state}).getStatus(BEAT).engaged).toBe(false);
});

test('an unsaved take is restored', () => {
  const {state, takes} = traceScene({
    events: [setRecord(0, true), touchZone(0, '1/8'), setRecord(BAR, false)],
  });

  expect(takes).toHaveLength(1);
  expect(traceScene({state}).takes).toEqual(takes);
});

describe('state restored before the engine is prepared', () => {
  test('is kept', () => {
    const engine = createNodeEngine();
    engine.restoreState(decodeState(saveLatchedState({intensity: 0.4})));

    engine.prepare(44100, 1);

    expect(engine.readParameters().intensity).toBe(0.4);
    expect(advanceEngine(engine)).toMatchObject({
      isEngaged: true,
      isLatched: true,
      x: 0.45,
      y: 0.7,
    });
  });

  test.each([
    ['latched', () => saveLatchedState({})],
    [
      'playing',
      () =>
        traceScene({
          ...selectRecording(createRecording(1)),
          host: {},
          events: [setPlay(1, true)],
        }).state,
    ],
  ])('is saved again unchanged while no audio has run: %s', (_, saveState) => {
    const state = saveState();
    const engine = createNodeEngine();

    engine.restoreState(decodeState(state));

    expect(Buffer.from(engine.saveState()).toString('base64')).toBe(state);
  });
});

describe.each(['roll', 'gate'])(
  'a %s project reopened with no library and no window',
  fxMode => {
    const sweep = createRecording(1, {
      points: [createPoint(0, 0.2, 0.3), createPoint(8, 0.9, 1)],
    });

    test.each([
      [
        'a recording plays',
        selectRecording(sweep, {fxMode}),
        [setPlay(100, true)],
      ],
      [
        'latched',
        {settings: {fxMode, latch: true}},
        [touchZone(100, '1/8T', 0.7), liftFinger(200)],
      ],
      [
        'latched with Quantize off',
        {settings: {fxMode, latch: true, quantize: false}},
        [touchZone(100, '1/8T', 0.7), liftFinger(200)],
      ],
    ])(
      'bounces as the open project does, when saved while %s',
      (_, setup, events) => {
        const stopFrame = 1.5 * BAR;
        const bounceFrame = 2 * BAR + 777;
        const sessionInput = new Float32Array(
          bounceFrame + noise.channels[0].length,
        );
        sessionInput.set(noise.channels[0], bounceFrame);
        const session = renderScene(
          {
            ...setup,
            host: {},
            events: [
              ...events,
              changeHost(stopFrame, {playing: false}),
              changeHost(bounceFrame, {playing: true, beat: 0}),
            ],
          },
          {...noise, channels: [sessionInput]},
        );
        const expectedBounce = {
          channels: [session.output.channels[0].subarray(bounceFrame)],
        };

        const {output} = renderScene({state: session.state, host: {}}, noise);

        expect(getPeakDifference(output, noise)).toBeGreaterThan(0.1);
        expect(getPeakDifference(output, expectedBounce, FADE)).toBeLessThan(
          0.00001,
        );
      },
    );
  },
);

describe('restored copies of recordings', () => {
  const copy = createAssignedRecording(36, '1/8');
  const rival = {...createAssignedRecording(37, '1/16'), midiNote: 36};
  const changeBank = (recordings, deletedIds = []) =>
    callEngine(0, engine =>
      engine.setBank(encodeBank({recordings, deletedIds}).buffer),
    );

  /** Returns the division that `note` recalls in a reopened project, or null. */
  function recallDivision(note, libraryRecordings, events = []) {
    const {state} = traceScene({recordings: [copy]}, 0);
    const status = traceScene({
      state,
      recordings: libraryRecordings,
      events: [...events, sendNoteOn(100, note)],
    }).getStatus(BAR);
    return status.engaged ? status.division : null;
  }

  test('an assigned recording is recalled with an empty library', () => {
    expect(recallDivision(36, [])).toBe('1/8');
  });

  test('a copy keeps its note against a library recording', () => {
    expect(recallDivision(36, [rival])).toBe('1/8');
  });

  test('a copy keeps its note when the library has since unassigned it', () => {
    expect(
      recallDivision(36, [{...copy, midiNote: null, midiChannel: null}]),
    ).toBe('1/8');
  });

  test('library recordings fill the notes that are left', () => {
    expect(recallDivision(37, [createAssignedRecording(37, '1/16')])).toBe(
      '1/16',
    );
  });

  test('an assignment made in the library while the instance is open applies', () => {
    expect(recallDivision(36, [], [changeBank([rival])])).toBe('1/16');
  });

  test('a deletion made in the library while the instance is open applies', () => {
    expect(recallDivision(36, [copy], [changeBank([], [copy.id])])).toBeNull();
  });

  test('an unrelated library change leaves the copy its note', () => {
    expect(
      recallDivision(
        36,
        [rival],
        [changeBank([rival, createAssignedRecording(40, '1/4')])],
      ),
    ).toBe('1/8');
  });
});

describe('damaged state', () => {
  const flipByte = (state, index) =>
    state.map((byte, offset) => (offset === index ? 255 - byte : byte));

  test.each([
    [
      'cut off at any length',
      state =>
        listRange(0, state.length).map(length => state.subarray(0, length)),
    ],
    [
      'with any one byte changed',
      state => listRange(0, state.length).map(index => flipByte(state, index)),
    ],
  ])(
    '%s is refused whole, and the instance keeps what it had',
    (_, listDamagedStates) => {
      const {state} = traceScene(
        selectRecording(createRecording(1), {intensity: 0.4}),
      );
      const engine = createPreparedEngine();
      engine.setParameter('intensity', 0.9);
      const expectedState = engine.saveState();

      const acceptedStates = listDamagedStates(decodeState(state)).filter(
        damaged => engine.restoreState(damaged),
      );

      expect(acceptedStates).toHaveLength(0);
      expect(engine.saveState()).toEqual(expectedState);
    },
  );
});

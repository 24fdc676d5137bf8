import {createEffectEngine} from '../../src/services/engine/createEffectEngine';
import {
  createAssignedRecording,
  createRecording,
  selectRecording,
} from './support/recordings';
import {
  BAR,
  BEAT,
  callEngine,
  liftFinger,
  pressNote,
  releaseNote,
  sendControlChange,
  sendMidi,
  sendNoteOff,
  sendNoteOn,
  setPlay,
  touchZone,
} from './support/sceneEvents';
import {
  expectChangeAt,
  expectEngageAt,
  expectReleaseAt,
  traceScene,
} from './support/traceScene';

const traceMidi = (events, {settings, ...scene} = {}) =>
  traceScene(
    {...scene, settings: {quantize: false, ...settings}, events},
    BEAT,
  );

describe('highlight notes', () => {
  test.each([
    [48, '1'],
    [52, '1/8'],
    [57, '1/64'],
    [58, '1'],
    [72, '1/8'],
  ])('in the range 48 to 72, note %d engages %s', (note, division) => {
    const trace = traceMidi([sendNoteOn(100, note)], {
      midiSettings: {highlightLowNote: 48, highlightHighNote: 72},
    });

    expect(trace.getStatus(100)).toMatchObject({engaged: true, division});
  });

  test.each([59, 70])('note %d is outside the default range', note => {
    expect(traceMidi([sendNoteOn(0, note)]).getStatus(100).engaged).toBe(false);
  });

  test.each(['beat', 'freeHz'])(
    'x is the centre of the zone and y the velocity, in %s mode',
    beatMode => {
      const trace = traceMidi([sendNoteOn(0, 63, {velocity: 100})], {
        settings: {beatMode},
      });

      expect(trace.getStatus(0)).toMatchObject({
        x: expect.closeTo(0.35, 9),
        y: expect.closeTo(100 / 127, 9),
      });
    },
  );

  test.each([
    [0, 16, true],
    [10, 10, true],
    [10, 9, false],
  ])(
    'with trigger channel %d, a note on channel %d engages: %p',
    (triggerChannel, channel, engaged) => {
      const trace = traceMidi([sendNoteOn(0, 64, {channel})], {
        midiSettings: {triggerChannel},
      });

      expect(trace.getStatus(100).engaged).toBe(engaged);
    },
  );

  test.each([
    ['a note-off', sendNoteOff(500, 64)],
    ['a note-on with velocity 0', sendNoteOn(500, 64, {velocity: 0})],
    ['All Notes Off', sendControlChange(500, 123, 0)],
    ['All Sound Off', sendControlChange(500, 120, 0)],
  ])('%s releases the note', (_, event) => {
    expectReleaseAt(traceMidi([sendNoteOn(0, 64), event]), 500);
  });

  test.each([
    ['a note-off', sendNoteOff(500, 64, {channel: 2})],
    ['All Notes Off', sendControlChange(500, 123, 0, {channel: 2})],
  ])('%s on another channel does not release the note', (_, event) => {
    expect(traceMidi([sendNoteOn(0, 64), event]).getStatus(600).engaged).toBe(
      true,
    );
  });

  test('a held 1/8 resumes when a later 1/16 is released', () => {
    const trace = traceMidi([
      pressNote(0, '1/8'),
      pressNote(100, '1/16'),
      releaseNote(200, '1/16'),
    ]);

    expect(trace.getStatuses([199, 200])).toMatchObject([
      {division: '1/16'},
      {engaged: true, division: '1/8'},
    ]);
  });

  test('releasing an older note leaves the newest playing', () => {
    const trace = traceMidi([
      pressNote(0, '1/8'),
      pressNote(100, '1/16'),
      releaseNote(200, '1/8'),
    ]);

    expect(trace.getStatus(200)).toMatchObject({
      engaged: true,
      division: '1/16',
    });
  });

  test('one note-off releases a note that was sent twice', () => {
    expectReleaseAt(
      traceMidi([sendNoteOn(0, 64), sendNoteOn(100, 64), sendNoteOff(200, 64)]),
      200,
    );
  });

  test.each([{highlightLowNote: 65}, {triggerChannel: 5}])(
    'a note held during a change to %j does not stick',
    midiSettings => {
      const trace = traceMidi([
        sendNoteOn(0, 64),
        {frame: 100, midiSettings},
        sendNoteOff(200, 64),
      ]);

      expect(trace.getStatus(200).engaged).toBe(false);
    },
  );
});

describe('channel mode messages', () => {
  const traceLatched = controller =>
    traceMidi(
      [
        touchZone(0, '1/8'),
        liftFinger(100),
        sendControlChange(500, controller, 0),
      ],
      {settings: {latch: true}},
    );

  test('All Notes Off keeps the latched point', () => {
    expect(traceLatched(123).getStatus(600).latched).toBe(true);
  });

  test('All Sound Off drops the latched point', () => {
    expectReleaseAt(traceLatched(120), 500);
  });

  test('All Sound Off does not latch the note that it releases', () => {
    expectReleaseAt(
      traceMidi([sendNoteOn(0, 64), sendControlChange(500, 120, 0)], {
        settings: {latch: true},
      }),
      500,
    );
  });

  test('All Sound Off stops playback', () => {
    const trace = traceMidi(
      [setPlay(0, true), sendControlChange(500, 120, 0)],
      selectRecording(createRecording(1)),
    );

    expectChangeAt(trace, 500, 'isPlaying', [true, false]);
  });
});

describe('recall', () => {
  const build = createAssignedRecording(36, '1/16', {midiChannel: 10});

  test('note 36 on channel 10 selects its recording and starts it at the next bar', () => {
    const trace = traceScene({
      recordings: [build],
      events: [sendMidi(5000, [0x99, 36, 100]), sendMidi(6000, [0x89, 36, 0])],
    });

    expectEngageAt(trace, BAR);
    expect(trace.settings.selectedRecordingId).toBe(build.id);
  });

  test('the same note on another channel does nothing', () => {
    expect(
      traceMidi([sendNoteOn(0, 36)], {recordings: [build]}).getStatus(100)
        .isPlaying,
    ).toBe(false);
  });

  test('it ignores the trigger channel', () => {
    const trace = traceMidi([sendNoteOn(0, 36, {channel: 10})], {
      recordings: [build],
      midiSettings: {triggerChannel: 3},
    });

    expect(trace.getStatus(0).isPlaying).toBe(true);
  });

  test('it wins over the highlight range', () => {
    const trace = traceMidi([sendNoteOn(0, 62)], {
      recordings: [createAssignedRecording(62, '1/16')],
    });

    expect(trace.getStatus(0)).toMatchObject({
      source: 'playback',
      division: '1/16',
    });
  });
});

describe('Learn', () => {
  const startLearn = mode =>
    callEngine(0, engine => createEffectEngine(engine).setLearnMode(mode));

  test.each([36, 64])('takes note %d, which triggers nothing', note => {
    const trace = traceMidi([startLearn('note'), sendNoteOn(100, note)], {
      recordings: [createAssignedRecording(36, '1/8')],
    });

    expect(trace.getStatus(200)).toMatchObject({
      engaged: false,
      learnRevision: 1,
      learnedChannel: 1,
      learnedNumber: note,
    });
  });

  test('takes only one note', () => {
    expectEngageAt(
      traceMidi([startLearn('note'), sendNoteOn(100, 64), sendNoteOn(200, 65)]),
      200,
    );
  });

  test('takes a controller', () => {
    const trace = traceMidi([
      startLearn('controller'),
      sendControlChange(100, 74, 5, {channel: 16}),
    ]);

    expect(trace.getStatus(200)).toMatchObject({
      learnedChannel: 16,
      learnedNumber: 74,
    });
  });

  test('does not take a channel mode message', () => {
    expect(
      traceMidi([
        startLearn('controller'),
        sendControlChange(100, 123, 0),
      ]).getStatus(200).learnRevision,
    ).toBe(0);
  });

  test('is cancelled when the window closes', () => {
    const closeWindow = callEngine(50, engine => engine.handleWindowClosed());

    expectEngageAt(
      traceMidi([startLearn('note'), closeWindow, sendNoteOn(100, 64)]),
      100,
    );
  });
});

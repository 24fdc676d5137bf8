import {parseScene} from '../../dev/scenes/parseScene';
import {createAssignedRecording, createRecording} from './support/recordings';
import {
  changeHost,
  changeSettings,
  liftFinger,
  sendMidi,
  sendNoteOn,
  setPlay,
  setRecord,
  touchPoint,
} from './support/sceneEvents';

const recording = createAssignedRecording(36, '1/8');

test('a scene with every key is accepted', () => {
  const scene = {
    block: [64, 441],
    state: 'AAAA',
    settings: {
      fxMode: 'gate',
      catchLate: true,
      capture: 'next',
      mix: 0.5,
      selectedRecordingId: null,
    },
    midiSettings: {
      enabledInputs: ['pads'],
      ccMappings: {mix: {controller: 1, channel: 16}},
    },
    recordings: [recording],
    host: {bpm: null, playing: false, beat: -4, beatsPerBar: 3.5, barStart: 1},
    events: [
      touchPoint(0, 0, 1),
      liftFinger(0),
      sendNoteOn(1, 36),
      changeSettings(2, {latch: true}),
      changeHost(3, {beat: 16}),
      setRecord(4, true),
      setPlay(5, false),
      {frame: 6, probe: true},
    ],
  };

  expect(parseScene(JSON.stringify(scene))).toEqual(scene);
});

test.each([
  ['scene: must be an object', []],
  ['scene: must be an object', null],
  ['tempo: unknown key', {tempo: 120}],
  ['settings.depth: unknown key', {settings: {depth: 1}}],
  [
    'settings.intensity: must be a number from 0 to 1',
    {settings: {intensity: 2}},
  ],
  ['settings.fxMode', {settings: {fxMode: 'stutter'}}],
  ['midiSettings.triggerChannel', {midiSettings: {triggerChannel: 17}}],
  ['block: must not be empty', {block: []}],
  ['block.0', {block: [0]}],
  ['host.bpm: must be a number from 20 to 999', {host: {bpm: 1000}}],
  ['events.0.frame', {events: [{probe: true}]}],
  ['events.0.frame: must be a whole number', {events: [liftFinger(1.5)]}],
  ['events.0.tap: unknown key', {events: [{frame: 0, tap: true}]}],
  ['events.0.touch.x', {events: [touchPoint(0, 1.1, 0)]}],
  ['events.0.midi.1', {events: [sendMidi(0, [144, 256])]}],
  [
    'events.1.frame: events must be in frame order',
    {events: [liftFinger(2), liftFinger(1)]},
  ],
  [
    'events.0.host: the scene has no "host" key',
    {events: [changeHost(0, {beat: 1})]},
  ],
  ['recordings.0.lengthBeats', {recordings: [{...recording, lengthBeats: 6}]}],
  [`id ${recording.id} is used twice`, {recordings: [recording, recording]}],
  [
    'note 36 on channel 1 is used twice',
    {recordings: [recording, {...recording, id: createRecording(1).id}]},
  ],
])('a bad scene is refused with "%s"', (message, scene) => {
  expect(() => parseScene(JSON.stringify(scene))).toThrow(message);
});

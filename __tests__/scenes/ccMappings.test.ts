import {createRecording, selectRecording} from './support/recordings';
import {BAR, sendControlChange} from './support/sceneEvents';
import {
  expectChangeAt,
  expectEngageAt,
  expectReleaseAt,
  traceScene,
} from './support/traceScene';

const CONTROLLERS = {
  x: 20,
  y: 21,
  engage: 22,
  play: 23,
  latch: 24,
  intensity: 25,
  mix: 26,
};
const ccMappings = Object.fromEntries(
  Object.entries(CONTROLLERS).map(([target, controller]) => [
    target,
    {controller, channel: 3},
  ]),
);
const moveControl = (frame, target, value, channel = 3) =>
  sendControlChange(frame, CONTROLLERS[target], value, {channel});
const traceControls = events =>
  traceScene({
    events,
    ...selectRecording(createRecording(1), {quantize: false}),
    midiSettings: {ccMappings},
  });

test('X, Y and Engage play the pad', () => {
  const trace = traceControls([
    moveControl(0, 'x', 127),
    moveControl(0, 'y', 0),
    moveControl(100, 'engage', 127),
    moveControl(200, 'engage', 0),
  ]);

  expectEngageAt(trace, 100);
  expect(trace.getStatus(100)).toMatchObject({x: 1, y: 0, source: 'midi'});
  expectReleaseAt(trace, 200);
});

test.each([
  [
    'a short press of Play toggles playback',
    [
      [200, 0],
      [2 * BAR, 127],
    ],
  ],
  ['a long press of Play holds playback', [[2 * BAR, 0]]],
])('%s', (_, laterMessages) => {
  const trace = traceControls(
    [[100, 127], ...laterMessages].map(([frame, value]) =>
      moveControl(frame, 'play', value),
    ),
  );

  expectChangeAt(trace, 100, 'isPlaying', [false, true]);
  expectChangeAt(trace, 2 * BAR, 'isPlaying', [true, false]);
});

test.each([
  ['latch', 127, true],
  ['intensity', 32, 32 / 127],
  ['mix', 0, 0],
])('%s follows its controller', (target, value, expected) => {
  expect(
    traceControls([moveControl(100, target, value)]).settings[target],
  ).toBe(expected);
});

test('the same controller on another channel does nothing', () => {
  expect(traceControls([moveControl(100, 'mix', 0, 4)]).settings.mix).toBe(1);
});

test('they are restored with host state', () => {
  const {state} = traceControls([]);

  expect(
    traceScene({state, events: [moveControl(100, 'mix', 0)]}).settings.mix,
  ).toBe(0);
});

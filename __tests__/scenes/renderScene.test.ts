import {createUnitClip} from '../../dev/quality/signals';
import {renderScene} from '../../dev/scenes/renderScene';
import {createAssignedRecording} from './support/recordings';
import {
  BEAT,
  changeSettings,
  liftFinger,
  SAMPLE_RATE,
  sendNoteOn,
  touchZone,
} from './support/sceneEvents';
import {traceScene} from './support/traceScene';

const input = createUnitClip({sampleRate: SAMPLE_RATE, channelCount: 1}, BEAT);
const renderEvents = events =>
  renderScene({settings: {quantize: false}, events}, input);

test.each([
  [[changeSettings(100, {latch: true}), liftFinger(100)], true],
  [[liftFinger(100), changeSettings(100, {latch: true})], false],
  [[{frame: 100, settings: {latch: true}, touch: null}], true],
  [[{frame: 100, touch: null, settings: {latch: true}}], false],
])('actions on one frame apply as listed: %j', (events, isLatched) => {
  const {probes} = renderEvents([
    touchZone(0, '1/8'),
    ...events,
    {frame: 200, probe: true},
  ]);

  expect(probes).toMatchObject([{isLatched}]);
});

test('a probe reads the status after its frame, wherever it is listed', () => {
  const {probes} = renderEvents([
    {frame: 100, probe: true},
    touchZone(100, '1/8'),
    liftFinger(101),
  ]);

  expect(probes).toMatchObject([{isEngaged: true, renderedFrameCount: 101}]);
});

test('an event at the end of the input applies, and later ones never happen', () => {
  const {settings} = renderEvents([
    changeSettings(BEAT, {curve: 0.5}),
    changeSettings(BEAT + 1, {curve: 1}),
  ]);

  expect(settings.curve).toBe(0.5);
});

test('a deleted recording is not recalled', () => {
  const recordings = [createAssignedRecording(36, '1/8', {deleted: true})];

  expect(
    traceScene({recordings, events: [sendNoteOn(0, 36)]}).getStatus(0)
      .isPlaying,
  ).toBe(false);
});

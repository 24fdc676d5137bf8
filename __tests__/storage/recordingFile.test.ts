import {computeVersionId} from '../../src/services/library/recordingVersion';
import {parseRecordingFile} from '../../src/storage/recordingFile';
import {createRecording, SWEEP_ID} from '../library/support/recordings';

const createPoint = fields => ({
  tBeats: 0,
  x: 0,
  y: 0,
  touching: true,
  ...fields,
});
const parseFields = fields => {
  const recording = createRecording(fields);
  return parseRecordingFile(JSON.stringify(recording), recording.id);
};
const reverseKeys = (_key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

describe('formatting', () => {
  const recording = createRecording({tags: {genre: 'trance', bpm: 138}});

  test.each([
    ['a byte-order mark', `\uFEFF${JSON.stringify(recording)}`],
    ['CRLF', JSON.stringify(recording, null, 2).replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(recording, reverseKeys)],
  ])(
    '%s changes neither the content nor the version id',
    (_description, text) => {
      const parsed = parseRecordingFile(text, SWEEP_ID);
      expect(parsed).toEqual(recording);
      expect(computeVersionId(parsed)).toBe(computeVersionId(recording));
    },
  );
});

test.each([
  {id: 'ABCDEF01-2345-6789-ABCD-EF0123456789'},
  {points: [createPoint({tBeats: 8}), createPoint({tBeats: 8, x: 1})]},
])('accepts %j', fields => {
  expect(parseFields(fields)).toMatchObject(fields);
});

test.each([
  '2026-05-01T12:00:00Z',
  '2026-05-01 12:00:00.000Z',
  '2026-05-01T17:30:00+05:30',
  '2026-05-01T08:00:00.000000-0400',
])('normalizes the time %s', updatedAt => {
  expect(parseFields({updatedAt}).updatedAt).toBe('2026-05-01T12:00:00.000Z');
});

test('an unknown syncState reads as local', () => {
  expect(parseFields({syncState: 'pending'}).syncState).toBe('local');
});

test.each([
  [{id: '../bank'}, '“id” must be a UUID'],
  [{name: undefined}, '“name” is missing'],
  [{lengthBeats: 6}, '“lengthBeats” must be a multiple of 4'],
  [{lengthBeats: 68}, '“lengthBeats” must be a number from 4 to 64'],
  [{midiNote: 36}, '“midiChannel” must be set together with midiNote'],
  [{beatMode: 'free'}, '“beatMode” must be beat or freeHz'],
  [{updatedAt: '01/05/2026'}, '“updatedAt” must be a time'],
  [
    {points: [createPoint({x: 1.5})]},
    '“points.0.x” must be a number from 0 to 1',
  ],
  [
    {points: [createPoint({tBeats: 9})]},
    '“points” must end within lengthBeats',
  ],
  [
    {points: [createPoint({tBeats: 1}), createPoint()]},
    '“points” must be in time order',
  ],
])('refuses %j', (fields, message) => {
  expect(() => parseFields(fields)).toThrow(message);
});

test.each(['null', '7', '"Sweep"'])('refuses the JSON value %s', text => {
  expect(() => parseRecordingFile(text, SWEEP_ID)).toThrow(
    'The file isn’t a recording.',
  );
});

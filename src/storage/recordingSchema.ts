import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';
import {
  BEATS_PER_RECORDING_BAR,
  MAX_NAME_CODE_POINTS,
  MAX_RECORDING_BEATS,
  MAX_RECORDING_POINTS,
} from '../types/recording';
import {BEAT_MODES, type NumericRange} from '../types/settings';

// A message completes a user-facing sentence that starts with the field's path.

export function createNumberSchema({
  min,
  max,
}: NumericRange): v.GenericSchema<number> {
  const message = `must be a number from ${min} to ${max}`;
  return v.pipe(
    v.number(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export function createIntegerSchema(
  range: NumericRange,
): v.GenericSchema<number> {
  return v.pipe(createNumberSchema(range), v.integer('must be a whole number'));
}

/** Any 8-4-4-4-12 hexadecimal id, whatever its UUID version. */
export const recordingIdSchema = v.pipe(
  v.string('must be a UUID'),
  v.regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, 'must be a UUID'),
);

export const recordingNameSchema = v.pipe(
  v.string('must be text'),
  v.trim(),
  v.nonEmpty('can’t be empty'),
  v.check(
    name => Array.from(name).length <= MAX_NAME_CODE_POINTS,
    `can have up to ${MAX_NAME_CODE_POINTS} characters`,
  ),
);

export const midiChannelSchema = createIntegerSchema({min: 1, max: 16});

const TIMESTAMP_MESSAGE = 'must be a time such as 2026-05-01T12:00:00Z';

/** Outputs UTC with milliseconds, which sorts as text and parses alike in every engine. */
export const timestampSchema = v.pipe(
  v.string(TIMESTAMP_MESSAGE),
  v.isoTimestamp(TIMESTAMP_MESSAGE),
  v.transform(text => parseISO(text)),
  v.date(TIMESTAMP_MESSAGE),
  v.transform(date => date.toISOString()),
);

const booleanSchema = v.boolean('must be true or false');
const coordinateSchema = createNumberSchema({min: 0, max: 1});

const pointSchema = v.looseObject(
  {
    tBeats: createNumberSchema({min: 0, max: MAX_RECORDING_BEATS}),
    x: coordinateSchema,
    y: coordinateSchema,
    touching: booleanSchema,
  },
  'is missing',
);

const pointsSchema = v.pipe(
  v.array(pointSchema, 'must be a list'),
  v.maxLength(
    MAX_RECORDING_POINTS,
    `can have up to ${MAX_RECORDING_POINTS.toLocaleString('en-US')} entries`,
  ),
  v.check(
    points =>
      points.every(
        (point, index) =>
          index === 0 || points[index - 1].tBeats <= point.tBeats,
      ),
    'must be in time order',
  ),
);

/** A `Recording`. Unknown fields pass through, so a later release's data is kept. */
export const recordingSchema = v.pipe(
  v.looseObject(
    {
      id: recordingIdSchema,
      name: recordingNameSchema,
      lengthBeats: v.pipe(
        createNumberSchema({
          min: BEATS_PER_RECORDING_BAR,
          max: MAX_RECORDING_BEATS,
        }),
        v.multipleOf(
          BEATS_PER_RECORDING_BAR,
          `must be a multiple of ${BEATS_PER_RECORDING_BAR}`,
        ),
      ),
      points: pointsSchema,
      midiNote: v.nullable(createIntegerSchema({min: 0, max: 127})),
      midiChannel: v.nullable(midiChannelSchema),
      beatMode: v.picklist(BEAT_MODES, `must be ${BEAT_MODES.join(' or ')}`),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
      deleted: booleanSchema,
      syncState: v.fallback(
        v.picklist(['local', 'syncing', 'synced', 'conflict', 'error']),
        'local',
      ),
    },
    'is missing',
  ),
  v.forward(
    v.check(
      ({points, lengthBeats}) => (points.at(-1)?.tBeats ?? 0) <= lengthBeats,
      'must end within lengthBeats',
    ),
    ['points'],
  ),
  v.forward(
    v.check(
      ({midiNote, midiChannel}) =>
        (midiNote === null) === (midiChannel === null),
      'must be set together with midiNote',
    ),
    ['midiChannel'],
  ),
);

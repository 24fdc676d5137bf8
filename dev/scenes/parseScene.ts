import * as v from 'valibot';
import {
  createIntegerSchema,
  createNumberSchema,
  recordingSchema,
} from '../../src/storage/recordingSchema';
import {
  effectSettingsEntries,
  midiSettingsEntries,
} from '../../src/storage/settingsSchema';
import {MAX_BANK_POINTS, MAX_RECORDING_COUNT} from '../../src/types/recording';
import {listAssignedRecordings} from './scene';
import type {Scene, SceneRecording} from './scene';

const MAX_FRAME = 2 ** 31 - 1;
const MAX_HOST_BEAT = 1e9;

/** Returns a schema of an object with any of `entries`, and no other key. */
function createPartialSchema(entries: v.ObjectEntries): v.GenericSchema {
  return v.pipe(
    v.unknown(),
    v.check(input => !Array.isArray(input), 'must be an object'),
    v.partial(v.strictObject(entries, 'must be an object')),
  );
}

const coordinateSchema = createNumberSchema({min: 0, max: 1});
const hostBeatSchema = createNumberSchema({
  min: -MAX_HOST_BEAT,
  max: MAX_HOST_BEAT,
});

/** The keys that a scene and an event have in common. */
const setupEntries = {
  settings: v.optional(createPartialSchema(effectSettingsEntries)),
  midiSettings: v.optional(createPartialSchema(midiSettingsEntries)),
  host: v.optional(
    createPartialSchema({
      bpm: v.nullable(createNumberSchema({min: 20, max: 999})),
      playing: v.boolean(),
      beat: hostBeatSchema,
      beatsPerBar: createNumberSchema({min: 0.25, max: 64}),
      barStart: hostBeatSchema,
    }),
  ),
};

const eventSchema = v.strictObject({
  ...setupEntries,
  frame: createIntegerSchema({min: 0, max: MAX_FRAME}),
  touch: v.nullish(v.strictObject({x: coordinateSchema, y: coordinateSchema})),
  midi: v.optional(v.array(createIntegerSchema({min: 0, max: 255}))),
  record: v.optional(v.boolean()),
  play: v.optional(v.boolean()),
  probe: v.optional(v.boolean()),
});

const sceneSchema = createPartialSchema({
  ...setupEntries,
  block: v.pipe(
    v.array(createIntegerSchema({min: 1, max: MAX_FRAME})),
    v.nonEmpty('must not be empty'),
  ),
  state: v.string(),
  recordings: v.pipe(
    v.array(recordingSchema),
    v.maxLength(
      MAX_RECORDING_COUNT,
      `must have at most ${MAX_RECORDING_COUNT} entries`,
    ),
  ),
  events: v.array(eventSchema),
});

function formatIssue(issue: v.BaseIssue<unknown>): string {
  const reason = issue.expected === 'never' ? 'unknown key' : issue.message;
  return `${v.getDotPath(issue) ?? 'scene'}: ${reason}`;
}

function findDuplicate(items: string[]): string | undefined {
  return items.find((item, index) => items.indexOf(item) < index);
}

function validateRecordings(recordings: SceneRecording[]): void {
  const assigned = listAssignedRecordings(recordings);
  const duplicate =
    findDuplicate(recordings.map(({id}) => `id ${id}`)) ??
    findDuplicate(
      assigned.map(
        ({midiNote, midiChannel}) =>
          `note ${midiNote} on channel ${midiChannel}`,
      ),
    );
  if (duplicate) {
    throw new Error(`recordings: ${duplicate} is used twice`);
  }
  const pointCount = assigned.reduce((sum, {points}) => sum + points.length, 0);
  if (pointCount > MAX_BANK_POINTS) {
    throw new Error(
      `recordings: the MIDI-assigned recordings have ${pointCount} points; the limit is ${MAX_BANK_POINTS}`,
    );
  }
}

function validateEvents({events = [], host}: Scene): void {
  events.forEach((event, index) => {
    if (index > 0 && event.frame < events[index - 1].frame) {
      throw new Error(`events.${index}.frame: events must be in frame order`);
    }
    if (event.host && !host) {
      throw new Error(
        `events.${index}.host: the scene has no "host" key, so it is standalone`,
      );
    }
  });
}

/** Throws an error that names the first invalid key or value. */
export function parseScene(text: string): Scene {
  // The schema's output is not used: it reorders keys, and an event's apply in order.
  const scene: Scene = JSON.parse(text);
  const {issues} = v.safeParse(sceneSchema, scene, {abortEarly: true});
  if (issues) {
    throw new Error(formatIssue(issues[0]));
  }
  validateRecordings(scene.recordings ?? []);
  validateEvents(scene);
  return scene;
}

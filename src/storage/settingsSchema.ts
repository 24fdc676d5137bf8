import * as v from 'valibot';
import {
  BEAT_MODES,
  CAPTURE_MODES,
  CC_TARGETS,
  DEFAULT_EFFECT_SETTINGS,
  DEFAULT_MIDI_SETTINGS,
  FX_MODES,
  REVERSE_MODES,
  SETTING_RANGES,
  type EffectSettings,
  type InstanceSettings,
  type MidiSettings,
} from '../types/settings';
import {
  createIntegerSchema,
  createNumberSchema,
  midiChannelSchema,
  recordingIdSchema,
} from './recordingSchema';

type FieldSchemas<Fields> = {
  [Key in keyof Fields]: v.GenericSchema<unknown, Fields[Key]>;
};

const objectSchema: v.GenericSchema<
  unknown,
  Record<string, unknown>
> = v.fallback(v.record(v.string(), v.unknown()), {});

const ccMappingSchema = v.object({
  controller: createIntegerSchema({min: 0, max: 119}),
  channel: midiChannelSchema,
});

export const effectSettingsEntries: FieldSchemas<EffectSettings> = {
  fxMode: v.picklist(FX_MODES),
  beatMode: v.picklist(BEAT_MODES),
  quantize: v.boolean(),
  latch: v.boolean(),
  riseFall: createNumberSchema(SETTING_RANGES.riseFall),
  curve: createNumberSchema(SETTING_RANGES.curve),
  intensity: createNumberSchema(SETTING_RANGES.intensity),
  retrigger: v.boolean(),
  minHz: createNumberSchema(SETTING_RANGES.minHz),
  maxHz: createNumberSchema(SETTING_RANGES.maxHz),
  standaloneBpm: createNumberSchema(SETTING_RANGES.standaloneBpm),
  selectedRecordingId: v.nullable(recordingIdSchema),
  catchLate: v.boolean(),
  releaseOnGrid: v.boolean(),
  capture: v.picklist(CAPTURE_MODES),
  reverse: v.picklist(REVERSE_MODES),
  mix: createNumberSchema(SETTING_RANGES.mix),
  followMidiClock: v.boolean(),
};

export const midiSettingsEntries: FieldSchemas<MidiSettings> = {
  enabledInputs: v.array(v.string()),
  disabledInputs: v.array(v.string()),
  triggerChannel: createIntegerSchema(SETTING_RANGES.triggerChannel),
  highlightLowNote: createIntegerSchema(SETTING_RANGES.highlightLowNote),
  highlightHighNote: createIntegerSchema(SETTING_RANGES.highlightHighNote),
  ccMappings: v.record(v.picklist(CC_TARGETS), ccMappingSchema),
};

/** Returns `defaults`, overridden by each field of `stored` that is valid. */
function parseFields<Fields extends object>(
  stored: unknown,
  schemas: FieldSchemas<Fields>,
  defaults: Fields,
): Fields {
  const storedFields = v.parse(objectSchema, stored);
  const fields = {...defaults};
  for (const key in schemas) {
    const schema: v.GenericSchema<unknown, Fields[typeof key]> = schemas[key];
    const result = v.safeParse(schema, storedFields[key]);
    if (result.success) {
      fields[key] = result.output;
    }
  }
  return fields;
}

function parseCcMappings(
  stored: Record<string, unknown>,
): MidiSettings['ccMappings'] {
  const mappings: MidiSettings['ccMappings'] = {};
  for (const target of CC_TARGETS) {
    const result = v.safeParse(ccMappingSchema, stored[target]);
    if (result.success) {
      mappings[target] = result.output;
    }
  }
  return mappings;
}

const storedMidiEntries: FieldSchemas<MidiSettings> = {
  ...midiSettingsEntries,
  ccMappings: v.pipe(objectSchema, v.transform(parseCcMappings)),
};

/** Accepts any value: a missing or invalid field takes its default. */
export function parseStoredSettings(stored: unknown): InstanceSettings {
  const {effect, midi} = v.parse(objectSchema, stored);
  return {
    effect: parseFields(effect, effectSettingsEntries, DEFAULT_EFFECT_SETTINGS),
    midi: parseFields(midi, storedMidiEntries, DEFAULT_MIDI_SETTINGS),
  };
}

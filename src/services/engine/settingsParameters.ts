/** Converts between settings and the numeric parameters of engine/control/Parameters.h. */

import {
  BEAT_MODES,
  CAPTURE_MODES,
  CC_TARGETS,
  FX_MODES,
  REVERSE_MODES,
} from '../../types/settings';
import type {
  CcMapping,
  CcTarget,
  EffectSettings,
  MidiSettings,
} from '../../types/settings';
import type {MidiInputEntry} from './engineCodec';

/** Indexed by parameter key. */
export type ParameterValues = Record<string, number>;

type CcMappings = MidiSettings['ccMappings'];

/** The settings that map to one parameter with the same key. */
type ScalarSettings = Omit<EffectSettings, 'selectedRecordingId'> &
  Omit<MidiSettings, 'enabledInputs' | 'disabledInputs' | 'ccMappings'>;

const CHOICES_BY_KEY: Record<string, readonly string[]> = {
  fxMode: FX_MODES,
  beatMode: BEAT_MODES,
  capture: CAPTURE_MODES,
  reverse: REVERSE_MODES,
};

const CC_PARAMETER_KEYS: Record<CcTarget, string> = {
  x: 'ccX',
  y: 'ccY',
  engage: 'ccEngage',
  play: 'ccPlay',
  latch: 'ccLatch',
  intensity: 'ccIntensity',
  mix: 'ccMix',
};

const UNMAPPED_CC = -1;
const CONTROLLERS_PER_CHANNEL = 128;

function encodeCcMapping(mapping: CcMapping | undefined): number {
  return mapping
    ? (mapping.channel - 1) * CONTROLLERS_PER_CHANNEL + mapping.controller
    : UNMAPPED_CC;
}

function decodeCcMappings(values: ParameterValues): CcMappings {
  const mappings: CcMappings = {};
  for (const target of CC_TARGETS) {
    const value = values[CC_PARAMETER_KEYS[target]];
    if (value !== UNMAPPED_CC) {
      mappings[target] = {
        controller: value % CONTROLLERS_PER_CHANNEL,
        channel: Math.floor(value / CONTROLLERS_PER_CHANNEL) + 1,
      };
    }
  }
  return mappings;
}

/** Returns a parameter value for each field of `settings` that is not undefined. */
export function encodeScalarSettings(
  settings: Partial<ScalarSettings>,
): ParameterValues {
  const values: ParameterValues = {};
  for (const [key, value] of Object.entries(settings)) {
    if (typeof value === 'string') {
      values[key] = CHOICES_BY_KEY[key].indexOf(value);
    } else if (value !== undefined) {
      values[key] = Number(value);
    }
  }
  return values;
}

/** Returns a value for every CC parameter; a target absent from `mappings` is unmapped. */
export function encodeCcMappings(mappings: CcMappings): ParameterValues {
  return Object.fromEntries(
    CC_TARGETS.map(target => [
      CC_PARAMETER_KEYS[target],
      encodeCcMapping(mappings[target]),
    ]),
  );
}

export function decodeEffectSettings(
  values: ParameterValues,
  selectedRecordingId: string | null,
): EffectSettings {
  return {
    fxMode: FX_MODES[values.fxMode],
    beatMode: BEAT_MODES[values.beatMode],
    quantize: values.quantize !== 0,
    latch: values.latch !== 0,
    riseFall: values.riseFall,
    curve: values.curve,
    intensity: values.intensity,
    retrigger: values.retrigger !== 0,
    minHz: values.minHz,
    maxHz: values.maxHz,
    standaloneBpm: values.standaloneBpm,
    selectedRecordingId,
    catchLate: values.catchLate !== 0,
    releaseOnGrid: values.releaseOnGrid !== 0,
    capture: CAPTURE_MODES[values.capture],
    reverse: REVERSE_MODES[values.reverse],
    mix: values.mix,
    followMidiClock: values.followMidiClock !== 0,
  };
}

export function decodeMidiSettings(
  values: ParameterValues,
  inputs: readonly MidiInputEntry[],
): MidiSettings {
  const listDeviceIds = (isEnabled: boolean): string[] =>
    inputs
      .filter(input => input.isEnabled === isEnabled)
      .map(input => input.deviceId);

  return {
    enabledInputs: listDeviceIds(true),
    disabledInputs: listDeviceIds(false),
    triggerChannel: values.triggerChannel,
    highlightLowNote: values.highlightLowNote,
    highlightHighNote: values.highlightHighNote,
    ccMappings: decodeCcMappings(values),
  };
}

/** Choice lists. The index of a choice is its value in the engine's parameter table. */
export const FX_MODES = ['roll', 'gate'] as const;
export const BEAT_MODES = ['beat', 'freeHz'] as const;
export const CAPTURE_MODES = ['last', 'next'] as const;
export const REVERSE_MODES = ['top', 'never', 'always'] as const;

export type FxMode = (typeof FX_MODES)[number];
export type BeatMode = (typeof BEAT_MODES)[number];
export type CaptureMode = (typeof CAPTURE_MODES)[number];
export type ReverseMode = (typeof REVERSE_MODES)[number];

export interface EffectSettings {
  fxMode: FxMode;
  beatMode: BeatMode;
  quantize: boolean;
  latch: boolean;
  riseFall: number;
  curve: number;
  intensity: number;
  retrigger: boolean;
  minHz: number;
  maxHz: number;
  standaloneBpm: number;
  selectedRecordingId: string | null;
  catchLate: boolean;
  releaseOnGrid: boolean;
  capture: CaptureMode;
  reverse: ReverseMode;
  mix: number;
  followMidiClock: boolean;
}

export const CC_TARGETS = [
  'x',
  'y',
  'engage',
  'play',
  'latch',
  'intensity',
  'mix',
] as const;

export type CcTarget = (typeof CC_TARGETS)[number];

export interface CcMapping {
  /** 0 to 119. Higher numbers are channel mode messages. */
  controller: number;
  /** 1 to 16. */
  channel: number;
}

export interface MidiSettings {
  enabledInputs: string[];
  /** Devices that the user switched off. A device in neither list is enabled when it connects. */
  disabledInputs: string[];
  /** 1 to 16, or 0 for Omni. */
  triggerChannel: number;
  highlightLowNote: number;
  highlightHighNote: number;
  ccMappings: Partial<Record<CcTarget, CcMapping>>;
}

export interface InstanceSettings {
  effect: EffectSettings;
  midi: MidiSettings;
}

export const DEFAULT_EFFECT_SETTINGS: EffectSettings = {
  fxMode: 'roll',
  beatMode: 'beat',
  quantize: true,
  latch: false,
  riseFall: 0.1,
  curve: 0,
  intensity: 1,
  retrigger: false,
  minHz: 1,
  maxHz: 16,
  standaloneBpm: 120,
  selectedRecordingId: null,
  catchLate: false,
  releaseOnGrid: false,
  capture: 'last',
  reverse: 'top',
  mix: 1,
  followMidiClock: false,
};

export const DEFAULT_MIDI_SETTINGS: MidiSettings = {
  enabledInputs: [],
  disabledInputs: [],
  triggerChannel: 0,
  highlightLowNote: 60,
  highlightHighNote: 69,
  ccMappings: {},
};

export interface NumericRange {
  min: number;
  max: number;
}

/** Inclusive ranges. A test holds them equal to the engine's parameter table. */
export const SETTING_RANGES = {
  riseFall: {min: 0, max: 1},
  curve: {min: -1, max: 1},
  intensity: {min: 0, max: 1},
  minHz: {min: 0.1, max: 40},
  maxHz: {min: 0.2, max: 40},
  standaloneBpm: {min: 40, max: 300},
  mix: {min: 0, max: 1},
  triggerChannel: {min: 0, max: 16},
  highlightLowNote: {min: 0, max: 127},
  highlightHighNote: {min: 0, max: 127},
} as const satisfies Record<string, NumericRange>;

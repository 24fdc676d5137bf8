import {LEARN_MODES} from './effectEngine';
import type {EffectEngine} from './effectEngine';
import type {EngineBinding} from './engineBinding';
import {
  decodeMidiInputList,
  decodeRecordingList,
  decodeTakeList,
  encodeRecording,
} from './engineCodec';
import {
  decodeEffectSettings,
  decodeMidiSettings,
  encodeCcMappings,
  encodeScalarSettings,
} from './settingsParameters';
import type {ParameterValues} from './settingsParameters';

const NO_RECORDING_ID = '';

function decodeRecordingId(id: string): string | null {
  return id === NO_RECORDING_ID ? null : id;
}

/** Wraps an instance's numeric and binary interface in the app's types. */
export function createEffectEngine(binding: EngineBinding): EffectEngine {
  function setParameters(values: ParameterValues): void {
    for (const [key, value] of Object.entries(values)) {
      binding.setParameter(key, value);
    }
  }

  return {
    // Passed through unwrapped: a worklet can call a host function, but not a closure.
    sendTouch: binding.sendTouch,
    readStatus: binding.readStatus,

    updateEffectSettings({selectedRecordingId, ...scalarSettings}) {
      setParameters(encodeScalarSettings(scalarSettings));
      if (selectedRecordingId !== undefined) {
        binding.selectRecording(selectedRecordingId ?? NO_RECORDING_ID);
      }
    },

    updateMidiSettings({
      enabledInputs,
      disabledInputs,
      ccMappings,
      ...scalarSettings
    }) {
      setParameters(encodeScalarSettings(scalarSettings));
      if (ccMappings) {
        setParameters(encodeCcMappings(ccMappings));
      }
      enabledInputs?.forEach(id => binding.setMidiInputEnabled(id, true));
      disabledInputs?.forEach(id => binding.setMidiInputEnabled(id, false));
    },

    async readSettings() {
      const [values, selectedId, midiInputs] = await Promise.all([
        binding.readParameters(),
        binding.readSelectedRecordingId(),
        binding.readMidiInputs(),
      ]);
      return {
        effect: decodeEffectSettings(values, decodeRecordingId(selectedId)),
        midi: decodeMidiSettings(values, decodeMidiInputList(midiInputs)),
      };
    },

    isPristine: async () => binding.isPristine(),

    setRecording: isOn => binding.setRecording(isOn),
    keepLastPhrase: async () => binding.keepLastPhrase(),
    readTakes: async () => decodeTakeList(await binding.readTakes()),
    removeTake: takeId => binding.removeTake(takeId),

    setPlaying: isOn => binding.setParameter('play', Number(isOn)),
    recallRecording: id => binding.recallRecording(id),
    readPlayingRecordingId: async () =>
      decodeRecordingId(await binding.readPlayingRecordingId()),

    // `bank` may be a view of a larger buffer, so its bytes are copied.
    setBank: async bank => binding.setBank(new Uint8Array(bank).buffer),
    loadRecording(recording) {
      binding.loadRecording(encodeRecording(recording));
    },
    readInstanceRecordings: async () =>
      decodeRecordingList(await binding.readInstanceRecordings()),
    releaseInstanceRecording: id => binding.releaseInstanceRecording(id),
    removeRecording: id => binding.removeRecording(id),

    setLearnMode: mode => binding.setLearnMode(LEARN_MODES.indexOf(mode)),

    setDemoLoopEnabled: isEnabled => binding.setDemoLoopEnabled(isEnabled),
    tapTempo: timeSeconds => binding.tapTempo(timeSeconds),
    setDownbeat: () => binding.setDownbeat(),
    nudgeClock: offsetSeconds => binding.nudgeClock(offsetSeconds),
  };
}

import {createStore} from 'zustand/vanilla';
import {createEffectEngine} from '../../src/services/engine/createEffectEngine';
import type {MidiInput} from '../../src/services/midiInput';
import type {StandaloneServices} from '../../src/services/services';
import type {AudioFile} from '../audio/audioSource';
import type {AudioSystem} from '../audio/engineNode';
import {createWorkletBinding} from '../audio/workletBinding';
import {
  createBrowserAudioInput,
  type BrowserAudioInput,
} from '../standIns/browserAudioInput';
import {createVirtualMidi} from '../standIns/virtualMidi';
import type {Device} from './device';
import type {AppWindow, Shell} from './shell';

type InputSource = StandaloneServices['initialSource'];

export interface StandaloneShell extends Shell {
  readonly audioInput: BrowserAudioInput;
}

interface StandaloneOptions {
  title: string;
  initialSource: InputSource;
  output: AudioNode;
}

export async function startStandaloneShell(
  {context, createEngineNode}: AudioSystem,
  device: Device,
  {title, initialSource, output}: StandaloneOptions,
): Promise<StandaloneShell> {
  const node = await createEngineNode();
  node.connect(output);
  const engine = createEffectEngine(createWorkletBinding(node));
  const audioInput = await createBrowserAudioInput(context, node);

  const midi = createVirtualMidi(context, {
    connectDevice: deviceId => node.callMethod('openMidiPort', deviceId),
    disconnectDevice: deviceId => node.callMethod('closeMidiPort', deviceId),
    receiveBytes: (...args) => node.callMethod('receiveDeviceMidi', ...args),
  });
  const midiInput: MidiInput = {
    listDevices: async () => midi.state.getState().devices,
    onDevicesChange: listener =>
      midi.state.subscribe(({devices}) => listener(devices)),
    onNote: listener => node.subscribeToNotes(listener),
    openBluetoothPairing: null,
  };

  function createWindow(source: InputSource): AppWindow {
    const standalone = {audioInput, midiInput, initialSource: source};
    return {
      id: crypto.randomUUID(),
      title,
      isOpen: true,
      services: {...device.services, engine, standalone},
    };
  }

  const state = createStore(() => ({windows: [createWindow(initialSource)]}));

  return {
    state,
    midi,
    audioInput,
    // The app owns the choice of source, so it is mounted again to start on the file.
    setAudioFile(file: AudioFile | null): void {
      audioInput.setAudioFile(file);
      state.setState({windows: [createWindow(file ? 'device' : 'demoLoop')]});
    },
  };
}

import type {EffectEngine} from '../src/services/engine/effectEngine';
import {createAudioContext} from './audio/audioContext';
import {loadAudioSystem, type AudioSystem} from './audio/engineNode';
import type {LaunchOptions} from './launchOptions';
import {startDevice, type Device} from './shells/device';
import {startHostShell, type HostShell} from './shells/hostShell';
import {
  startStandaloneShell,
  type StandaloneShell,
} from './shells/standaloneShell';
import {createCloudConnection} from './standIns/cloudConnection';
import type {MemoryCloud} from './standIns/memoryCloud';
import {createMidiClock, type MidiClock} from './standIns/midiClock';
import {
  acquireCloudLock,
  loadPersistentCloud,
} from './standIns/persistentCloud';

export interface RunningDevice {
  device: Device;
  shell: StandaloneShell | HostShell;
}

/** Everything around the app. Scripts and tests reach it as `window.gatefold`. */
export interface Environment extends RunningDevice {
  context: AudioContext;
  cloud: MemoryCloud;
  midiClock: MidiClock;
  getEngine(instanceIndex: number): EffectEngine;
  /** Starts a muted standalone app on the same cloud. Later calls return the same one. */
  startSecondDevice(): Promise<RunningDevice>;
}

declare global {
  interface Window {
    gatefold: Environment;
  }
}

async function startMutedDevice(
  audioSystem: AudioSystem,
  cloud: MemoryCloud,
  needsConsent: boolean,
): Promise<RunningDevice> {
  const device = startDevice(
    'gatefold-second',
    createCloudConnection(cloud, {initialPreset: 'online', needsConsent}),
  );
  const output = new GainNode(audioSystem.context, {gain: 0});
  output.connect(audioSystem.context.destination);
  const shell = await startStandaloneShell(audioSystem, device, {
    title: 'Second device',
    initialSource: 'demoLoop',
    output,
  });
  return {device, shell};
}

export async function startEnvironment(
  options: LaunchOptions,
): Promise<Environment> {
  const context = createAudioContext();
  const [audioSystem, cloud] = await Promise.all([
    loadAudioSystem(context),
    loadPersistentCloud(),
  ]);
  const device = startDevice(
    'gatefold',
    createCloudConnection(cloud, options.cloud),
  );
  acquireCloudLock(() => device.cloudConnection.setPreset('offline'));
  const shell = options.isPlugin
    ? await startHostShell(audioSystem, device)
    : await startStandaloneShell(audioSystem, device, {
        title: 'This device',
        initialSource: options.startsOnMicrophone ? 'device' : 'demoLoop',
        output: context.destination,
      });
  let secondDevice: Promise<RunningDevice> | null = null;

  return {
    context,
    cloud,
    device,
    shell,
    midiClock: createMidiClock(context, shell.midi),
    getEngine: index => shell.state.getState().windows[index].services.engine,
    startSecondDevice(): Promise<RunningDevice> {
      const {needsConsent} = options.cloud;
      secondDevice ??= startMutedDevice(audioSystem, cloud, needsConsent);
      return secondDevice;
    },
  };
}

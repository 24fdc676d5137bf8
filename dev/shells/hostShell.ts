import {get, set} from 'idb-keyval';
import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';
import {createEffectEngine} from '../../src/services/engine/createEffectEngine';
import type {ObservableState} from '../../src/types/observable';
import type {AudioSystem, EngineNode} from '../audio/engineNode';
import {createWorkletBinding} from '../audio/workletBinding';
import {createVirtualMidi} from '../standIns/virtualMidi';
import type {Device} from './device';
import {createHostTrack} from './hostTrack';
import type {AppWindow, Shell} from './shell';
import {changeTransport, INITIAL_TRANSPORT, type Transport} from './transport';

const PROJECT_KEY = 'gatefold-host-project';

export interface PluginInstance extends AppWindow {
  node: EngineNode;
  isBypassed: boolean;
}

interface HostState {
  transport: Transport;
  /** One per instance, in processing order. */
  windows: readonly PluginInstance[];
  hasSavedProject: boolean;
}

interface SavedInstance extends Pick<PluginInstance, 'isOpen' | 'isBypassed'> {
  /** Null for an instance that has just been inserted. */
  engineState: Uint8Array | null;
}

interface SavedProject {
  transport: Transport;
  instances: SavedInstance[];
}

const NEW_INSTANCE: SavedInstance = {
  engineState: null,
  isOpen: true,
  isBypassed: false,
};

/** A stand-in plugin host. `index` is an instance's position in `state.windows`. */
export interface HostShell extends Shell {
  readonly state: ObservableState<HostState>;
  updateTransport(changes: Partial<Transport>): void;
  addInstance(): Promise<void>;
  removeLastInstance(): void;
  setWindowOpen(index: number, isOpen: boolean): void;
  setBypassed(index: number, isBypassed: boolean): void;
  /** The project survives a reload. */
  saveProject(): Promise<void>;
  /** Replaces all instances with new ones restored from the saved project, at beat 0. */
  reopenProject(): Promise<void>;
}

async function readBankFile(device: Device): Promise<Uint8Array> {
  const path = `${device.rootDirectory}/bank.bin`;
  return (await device.fileSystem.exists(path))
    ? device.fileSystem.readBytes(path)
    : new Uint8Array();
}

async function saveInstance(instance: PluginInstance): Promise<SavedInstance> {
  const {node, isOpen, isBypassed} = instance;
  return {engineState: await node.callMethod('saveState'), isOpen, isBypassed};
}

export async function startHostShell(
  audioSystem: AudioSystem,
  device: Device,
): Promise<HostShell> {
  const {context} = audioSystem;
  const runExclusively = pLimit(1);
  const track = await createHostTrack(audioSystem);
  let savedProject = await get<SavedProject>(PROJECT_KEY);
  const state = createStore<HostState>(() => ({
    transport: INITIAL_TRANSPORT,
    windows: [],
    hasSavedProject: savedProject !== undefined,
  }));

  function getInstances(): readonly PluginInstance[] {
    return state.getState().windows;
  }

  function setInstances(instances: readonly PluginInstance[]): void {
    getInstances()
      .filter(instance => !instances.includes(instance))
      .forEach(({node}) => node.stopProcessor());
    track.setEffects(instances.map(({node}) => node));
    state.setState({windows: instances});
  }

  function updateInstance(
    index: number,
    changes: Partial<SavedInstance>,
  ): void {
    const instances = getInstances();
    state.setState({
      windows: instances.with(index, {...instances[index], ...changes}),
    });
  }

  function updateTransport(changes: Partial<Transport>): void {
    const transport = changeTransport(
      state.getState().transport,
      changes,
      context.currentTime,
    );
    track.setTransport(transport);
    for (const {node} of getInstances()) {
      node.callMethod('setTransport', transport);
    }
    state.setState({transport});
  }

  async function insertInstance(saved: SavedInstance): Promise<void> {
    const {engineState, isOpen, isBypassed} = saved;
    const node = await audioSystem.createEngineNode();
    node.callMethod('setBank', (await readBankFile(device)).slice().buffer);
    node.callMethod('setTransport', state.getState().transport);
    node.callMethod('setBypassed', isBypassed);
    if (engineState !== null) {
      node.callMethod('restoreState', engineState);
    }
    const engine = createEffectEngine(createWorkletBinding(node));
    const instance = {
      id: crypto.randomUUID(),
      title: `Instance ${getInstances().length + 1}`,
      services: {...device.services, engine, standalone: null},
      node,
      isOpen,
      isBypassed,
    };
    setInstances([...getInstances(), instance]);
  }

  async function saveProject(): Promise<void> {
    savedProject = {
      transport: state.getState().transport,
      instances: await Promise.all(getInstances().map(saveInstance)),
    };
    await set(PROJECT_KEY, savedProject);
    state.setState({hasSavedProject: true});
  }

  async function openProject(project: SavedProject): Promise<void> {
    setInstances([]);
    updateTransport({...project.transport, isPlaying: false, anchorBeat: 0});
    for (const instance of project.instances) {
      await insertInstance(instance);
    }
    updateTransport({isPlaying: project.transport.isPlaying});
  }

  function reopenProject(): Promise<void> {
    if (savedProject === undefined) {
      throw new Error('reopenProject requires an earlier saveProject.');
    }
    return openProject(savedProject);
  }

  // An open window passes the bank to its own engine.
  device.services.library.state.subscribe(({bank}, previous) => {
    if (bank !== null && bank !== previous.bank) {
      getInstances()
        .filter(({isOpen}) => !isOpen)
        .forEach(({node}) => node.callMethod('setBank', bank.slice().buffer));
    }
  });

  await openProject({transport: INITIAL_TRANSPORT, instances: [NEW_INSTANCE]});

  return {
    state,
    midi: createVirtualMidi(context, {
      receiveBytes(_deviceId: string, bytes: Uint8Array): void {
        for (const {node} of getInstances()) {
          node.callMethod('queueHostMidi', bytes);
        }
      },
    }),
    setAudioFile: track.setAudioFile,
    updateTransport,
    addInstance: () => runExclusively(insertInstance, NEW_INSTANCE),
    removeLastInstance: () => setInstances(getInstances().slice(0, -1)),
    saveProject: () => runExclusively(saveProject),
    reopenProject: () => runExclusively(reopenProject),

    setWindowOpen(index: number, isOpen: boolean): void {
      updateInstance(index, {isOpen});
      if (!isOpen) {
        getInstances()[index].node.callMethod('handleWindowClosed');
      }
    },

    setBypassed(index: number, isBypassed: boolean): void {
      updateInstance(index, {isBypassed});
      getInstances()[index].node.callMethod('setBypassed', isBypassed);
    },
  };
}

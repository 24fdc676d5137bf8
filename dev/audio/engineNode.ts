import type {MidiNoteEvent} from '../../src/services/midiInput';
import type {EngineStatus} from '../../src/types/engineStatus';
import type {Unsubscribe} from '../../src/types/observable';
import moduleUrl from '../engine/gatefold.wasm?url';
import {
  CHANNEL_COUNT,
  ENGINE_PROCESSOR_NAME,
  type EngineCall,
  type EngineMessage,
  type EngineMethod,
  type EngineProcessorOptions,
  type EngineRequest,
} from './engineMessages';
import processorUrl from './engineProcessor?worker&url';
import type {WorkletEngine} from './workletEngine';

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** One engine instance, running in the AudioWorklet. */
export class EngineNode extends AudioWorkletNode {
  private readonly pendingCalls: PendingCall[] = [];
  private readonly noteListeners = new Set<(event: MidiNoteEvent) => void>();
  private status: EngineStatus | null = null;

  constructor(context: AudioContext, processorOptions: EngineProcessorOptions) {
    super(context, ENGINE_PROCESSOR_NAME, {
      channelCount: CHANNEL_COUNT,
      channelCountMode: 'explicit',
      outputChannelCount: [CHANNEL_COUNT],
      processorOptions,
    });
    this.port.onmessage = ({data}): void => this.handleMessage(data);
    this.onprocessorerror = ({message}): void =>
      reportError(new Error(`The engine processor stopped: ${message}`));
  }

  /** Calls apply in order, whether the context is running or suspended. */
  callMethod<Method extends EngineMethod>(
    method: Method,
    ...args: Parameters<WorkletEngine[Method]>
  ): Promise<ReturnType<WorkletEngine[Method]>> {
    this.port.postMessage({method, args} satisfies EngineCall);
    return new Promise((resolve, reject) => {
      this.pendingCalls.push({resolve, reject});
    });
  }

  sendTouch(x: number, y: number, isDown: boolean): void {
    this.port.postMessage([x, y, isDown] satisfies EngineRequest);
  }

  /** Returns the latest snapshot that the processor posted. */
  getStatus(): EngineStatus {
    if (this.status === null) {
      throw new Error('getStatus requires one completed callMethod.');
    }
    return this.status;
  }

  subscribeToNotes(listener: (event: MidiNoteEvent) => void): Unsubscribe {
    this.noteListeners.add(listener);
    return () => this.noteListeners.delete(listener);
  }

  /** Ends rendering. Calls are still answered, for a window that is closing. */
  stopProcessor(): void {
    this.disconnect();
    this.port.postMessage('stop');
  }

  private handleMessage(message: EngineMessage): void {
    switch (message.type) {
      case 'result':
        this.status = message.status;
        this.pendingCalls.shift()?.resolve(message.result);
        break;
      case 'error':
        this.pendingCalls.shift()?.reject(message.error);
        break;
      case 'status':
        this.status = message.status;
        break;
      case 'note':
        this.noteListeners.forEach(listener => listener(message.event));
        break;
    }
  }
}

/** The page's AudioContext, with the engine loaded into its worklet. */
export interface AudioSystem {
  context: AudioContext;
  createEngineNode(): Promise<EngineNode>;
}

export async function loadAudioSystem(
  context: AudioContext,
): Promise<AudioSystem> {
  const [compiledModule] = await Promise.all([
    WebAssembly.compileStreaming(fetch(moduleUrl)),
    context.audioWorklet.addModule(processorUrl),
  ]);
  return {
    context,
    async createEngineNode(): Promise<EngineNode> {
      const node = new EngineNode(context, {compiledModule});
      await node.callMethod('readStatus');
      return node;
    },
  };
}

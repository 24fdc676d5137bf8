import {EngineModule} from '../engine/engineModule';
import {
  CHANNEL_COUNT,
  ENGINE_PROCESSOR_NAME,
  type EngineCall,
  type EngineMessage,
  type EngineRequest,
  type EngineProcessorOptions,
} from './engineMessages';
import {WorkletEngine} from './workletEngine';

/** Rounded up to whole render quanta, this is just under one frame of a 60 Hz display. */
const STATUS_INTERVAL_SECONDS = 0.014;

class EngineProcessor extends AudioWorkletProcessor {
  private readonly engine: WorkletEngine;
  private nextStatusSeconds = 0;
  private isActive = true;

  constructor({processorOptions}: {processorOptions: EngineProcessorOptions}) {
    super();
    this.engine = new WorkletEngine(
      new EngineModule(processorOptions.compiledModule),
      {onNote: event => this.postMessage({type: 'note', event})},
    );
    if (!this.engine.prepare(sampleRate, CHANNEL_COUNT)) {
      throw new RangeError(`The engine refused sampleRate ${sampleRate}.`);
    }
    this.port.onmessage = ({data}: MessageEvent<EngineRequest>): void => {
      if (data === 'stop') {
        this.isActive = false;
      } else if (Array.isArray(data)) {
        this.engine.sendTouch(...data);
      } else {
        this.postMessage(this.executeCall(data));
      }
    };
  }

  process([inputs]: Float32Array[][], [outputs]: Float32Array[][]): boolean {
    this.engine.renderQuantum(inputs, outputs, currentTime);
    if (currentTime >= this.nextStatusSeconds) {
      this.nextStatusSeconds = currentTime + STATUS_INTERVAL_SECONDS;
      this.postMessage({type: 'status', status: this.engine.readStatus()});
    }
    return this.isActive;
  }

  private executeCall({method, args}: EngineCall): EngineMessage {
    try {
      const result = Reflect.apply(this.engine[method], this.engine, args);
      return {type: 'result', result, status: this.engine.readStatus()};
    } catch (error) {
      return {type: 'error', error};
    }
  }

  private postMessage(message: EngineMessage): void {
    this.port.postMessage(message);
  }
}

registerProcessor(ENGINE_PROCESSOR_NAME, EngineProcessor);

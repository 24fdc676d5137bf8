import type {Pointer} from './engineExports';
import type {EngineModule} from './engineModule';

const CHANNEL_COUNT = 2;

/** A stereo block in the module's memory. Creates no garbage while the frame count is constant. */
export class BlockBuffer {
  private readonly module: EngineModule;
  private pointer: Pointer = 0;
  private frameCapacity = 0;
  private frameCount = 0;
  private channelViews = [new Float32Array(), new Float32Array()];

  constructor(engineModule: EngineModule) {
    this.module = engineModule;
  }

  /** Copies `inputs` in. A single input feeds both channels, and no input is silence. */
  writeChannels(inputs: readonly Float32Array[], frameCount: number): void {
    this.setFrameCount(frameCount);
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      const view = this.getChannelView(channel);
      if (inputs.length === 0) {
        view.fill(0);
      } else {
        view.set(inputs[Math.min(channel, inputs.length - 1)]);
      }
    }
  }

  readChannels(outputs: readonly Float32Array[]): void {
    for (let channel = 0; channel < outputs.length; channel++) {
      outputs[channel].set(this.getChannelView(channel));
    }
  }

  getChannelPointer(channel: number): Pointer {
    return (
      this.pointer + channel * this.frameCount * Float32Array.BYTES_PER_ELEMENT
    );
  }

  freeMemory(): void {
    this.module.exports.freeMemory(this.pointer);
  }

  private setFrameCount(frameCount: number): void {
    if (frameCount > this.frameCapacity) {
      const pointer = this.module.allocateMemory(
        CHANNEL_COUNT * frameCount * Float32Array.BYTES_PER_ELEMENT,
      );
      this.freeMemory();
      this.pointer = pointer;
      this.frameCapacity = frameCount;
    }
    this.frameCount = frameCount;
  }

  private getChannelView(channel: number): Float32Array {
    // Growing the memory replaces its buffer and detaches the old views.
    const {buffer} = this.module.exports.memory;
    const view = this.channelViews[channel];
    if (view.buffer !== buffer || view.length !== this.frameCount) {
      this.channelViews[channel] = new Float32Array(
        buffer,
        this.getChannelPointer(channel),
        this.frameCount,
      );
    }
    return this.channelViews[channel];
  }
}

/* global AudioWorkletProcessor, currentTime, registerProcessor, sampleRate */

/** Posts the next `frameCount` samples of its input's left channel, then stops. */
class CaptureProcessor extends AudioWorkletProcessor {
  constructor({processorOptions}) {
    super();
    this.frameCount = processorOptions.frameCount;
    this.samples = [];
    this.renderTimesMs = [];
    this.startSeconds = null;
  }

  process([[input]], [[silence]]) {
    this.startSeconds ??= currentTime;
    this.renderTimesMs.push(Date.now());
    this.samples.push(...(input ?? silence));
    if (this.samples.length < this.frameCount) {
      return true;
    }
    const {samples, renderTimesMs, startSeconds} = this;
    this.port.postMessage({samples, renderTimesMs, startSeconds, sampleRate});
    return false;
  }
}

registerProcessor('capture', CaptureProcessor);

import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {Page} from '@playwright/test';
import {getMedian} from '../../dev/bench/statistics';
import {getCycleLengthsMs, getPeak, type AudioCapture} from './audioAnalysis';

declare global {
  interface Window {
    /** Receives everything that is connected to the AudioContext's destination. */
    outputTap: {node: GainNode; isReady: Promise<void>};
  }
}

/** Runs in the page, before the app. */
function installOutputTap(processorSource: string): void {
  AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
    apply(connect, source: AudioNode, args) {
      if (args[0] instanceof AudioDestinationNode) {
        const script = new Blob([processorSource], {type: 'text/javascript'});
        const {context} = source;
        window.outputTap ??= {
          node: new GainNode(context),
          isReady: context.audioWorklet.addModule(URL.createObjectURL(script)),
        };
        Reflect.apply(connect, source, [window.outputTap.node]);
      }
      return Reflect.apply(connect, source, args);
    },
  });
}

/** Runs in the page. Returns JSON, which Playwright transfers much faster than a long array. */
async function captureInPage(durationSeconds: number): Promise<string> {
  const {node, isReady} = window.outputTap;
  await isReady;
  const captureNode = new AudioWorkletNode(node.context, 'capture', {
    processorOptions: {frameCount: durationSeconds * node.context.sampleRate},
  });
  node.connect(captureNode);
  const {data} = await new Promise<MessageEvent>(resolve => {
    captureNode.port.onmessage = resolve;
  });
  node.disconnect(captureNode);
  return JSON.stringify(data);
}

/** What the browser sends to the speakers. */
export class AudioOutput {
  private readonly page: Page;

  private constructor(page: Page) {
    this.page = page;
  }

  /** Must be called before the page opens. */
  static async attachToPage(page: Page): Promise<AudioOutput> {
    const processorPath = path.join(__dirname, 'captureProcessor.js');
    const processorSource = await readFile(processorPath, 'utf8');
    await page.addInitScript(installOutputTap, processorSource);
    return new AudioOutput(page);
  }

  async captureAudio(durationSeconds: number): Promise<AudioCapture> {
    return JSON.parse(await this.page.evaluate(captureInPage, durationSeconds));
  }

  async measurePeak(durationSeconds = 0.25): Promise<number> {
    const {samples} = await this.captureAudio(durationSeconds);
    return getPeak(samples);
  }

  /** Returns the cycle length of a full-depth gate on the test tone, or NaN if there is none. */
  async measureCycleMs(): Promise<number> {
    return getMedian(getCycleLengthsMs(await this.captureAudio(1.2)));
  }
}

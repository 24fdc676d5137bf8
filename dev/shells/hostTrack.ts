import {
  startFileLoop,
  type AudioFile,
  type AudioSource,
} from '../audio/audioSource';
import type {AudioSystem} from '../audio/engineNode';
import type {Transport} from './transport';

/** The stand-in host's one track. Like a monitored input, it sounds while the transport is stopped. */
export interface HostTrack {
  /** Routes the track through `effects`, in series, to the speakers. */
  setEffects(effects: readonly AudioNode[]): void;
  setTransport(transport: Transport): void;
  /** Null selects the demo loop. */
  setAudioFile(file: AudioFile | null): void;
}

export async function createHostTrack({
  context,
  createEngineNode,
}: AudioSystem): Promise<HostTrack> {
  // An idle engine outputs its demo loop unchanged, in time with the transport.
  const demoNode = await createEngineNode();
  const sourceBus = new GainNode(context);
  demoNode.callMethod('setDemoLoopEnabled', true);
  demoNode.connect(sourceBus);
  let fileSource: AudioSource | null = null;

  return {
    setEffects(effects: readonly AudioNode[]): void {
      const chain = [sourceBus, ...effects];
      chain.forEach((node, index) => {
        node.disconnect();
        node.connect(chain[index + 1] ?? context.destination);
      });
    },

    setTransport: transport => demoNode.callMethod('setTransport', transport),

    setAudioFile(file: AudioFile | null): void {
      demoNode.callMethod('setDemoLoopEnabled', file === null);
      fileSource?.stop();
      fileSource = file && startFileLoop(context, file);
      fileSource?.node.connect(sourceBus);
    },
  };
}

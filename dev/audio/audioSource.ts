/** A running source of audio. */
export interface AudioSource {
  node: AudioNode;
  /** Stops the source and disconnects `node`. */
  stop(): void;
}

export interface AudioFile {
  name: string;
  buffer: AudioBuffer;
}

/** Rejects if the browser cannot decode `file`. */
export async function decodeAudioFile(
  context: AudioContext,
  file: File,
): Promise<AudioFile> {
  const buffer = await context.decodeAudioData(await file.arrayBuffer());
  return {name: file.name, buffer};
}

export function startFileLoop(
  context: AudioContext,
  {buffer}: AudioFile,
): AudioSource {
  const node = new AudioBufferSourceNode(context, {buffer, loop: true});
  node.start();
  return {
    node,
    stop(): void {
      node.stop();
      node.disconnect();
    },
  };
}

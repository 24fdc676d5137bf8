import type {HostPosition} from '../engine/wasmEngine';

/** The position is a function of the audio clock, so all instances agree on it. */
export interface Transport {
  isPlaying: boolean;
  bpm: number;
  /** In quarter notes: 3.5 for 7/8. */
  beatsPerBar: number;
  /** Length of the loop, which starts at beat 0; null if looping is off. */
  loopBarCount: number | null;
  /** The transport is at `anchorBeat` when the AudioContext's time is `anchorTimeSeconds`. */
  anchorBeat: number;
  anchorTimeSeconds: number;
}

export const INITIAL_TRANSPORT: Transport = {
  isPlaying: true,
  bpm: 120,
  beatsPerBar: 4,
  loopBarCount: null,
  anchorBeat: 0,
  anchorTimeSeconds: 0,
};

export function getHostPosition(
  transport: Transport,
  timeSeconds: number,
): HostPosition {
  const {isPlaying, bpm, beatsPerBar, loopBarCount} = transport;
  const elapsedSeconds = isPlaying
    ? timeSeconds - transport.anchorTimeSeconds
    : 0;
  const loopBeats = (loopBarCount ?? Infinity) * beatsPerBar;
  const beat = (transport.anchorBeat + (elapsedSeconds * bpm) / 60) % loopBeats;
  const barStartBeat = Math.floor(beat / beatsPerBar) * beatsPerBar;
  return {isPlaying, bpm, beat, beatsPerBar, barStartBeat};
}

/** Applies `changes` at `timeSeconds`. The position is continuous unless they set `anchorBeat`. */
export function changeTransport(
  transport: Transport,
  changes: Partial<Transport>,
  timeSeconds: number,
): Transport {
  return {
    ...transport,
    anchorBeat: getHostPosition(transport, timeSeconds).beat,
    ...changes,
    anchorTimeSeconds: timeSeconds,
  };
}

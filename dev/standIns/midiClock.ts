import {MIDI_CLOCK} from './midiMessages';
import type {VirtualMidi} from './virtualMidi';

const TICKS_PER_BEAT = 24;
const POLL_INTERVAL_MS = 5;

export interface MidiClock {
  /** Sends clock ticks from `deviceId`, or changes the tempo of the running clock. */
  startTicks(deviceId: string, bpm: number): void;
  stopTicks(): void;
}

/** Ticks carry their ideal time on the audio clock, so timer jitter does not affect the tempo. */
export function createMidiClock(
  context: AudioContext,
  midi: VirtualMidi,
): MidiClock {
  let timerId: number | undefined;
  let nextTickSeconds = 0;

  function sendDueTicks(deviceId: string, bpm: number): void {
    while (nextTickSeconds <= context.currentTime) {
      midi.sendBytes(deviceId, [MIDI_CLOCK], nextTickSeconds);
      nextTickSeconds += 60 / bpm / TICKS_PER_BEAT;
    }
  }

  return {
    startTicks(deviceId: string, bpm: number): void {
      if (!(bpm > 0 && Number.isFinite(bpm))) {
        throw new RangeError(`bpm must be positive and finite, got ${bpm}.`);
      }
      if (timerId === undefined) {
        nextTickSeconds = context.currentTime;
      }
      window.clearInterval(timerId);
      timerId = window.setInterval(
        () => sendDueTicks(deviceId, bpm),
        POLL_INTERVAL_MS,
      );
    },

    stopTicks(): void {
      window.clearInterval(timerId);
      timerId = undefined;
    },
  };
}

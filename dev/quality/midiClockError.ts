import {createNodeEngine} from '../engine/nodeEngine';
import {SeededRandom} from '../seededRandom';

const SAMPLE_RATE = 48000;
const BLOCK_SIZE = 256;
const TICKS_PER_BEAT = 24;
const BEATS_PER_BAR = 4;
const SETTLING_BEATS = 4 * BEATS_PER_BAR;
const MEASURED_BEATS = BEATS_PER_BAR;
const JITTER_SECONDS = 0.002;
const FIRST_TICK_SECONDS = 0.3;
const START = 0xfa;
const CLOCK = 0xf8;

export interface MidiClockError {
  tempoBpm: number;
  gridMs: number;
}

/** Returns the worst errors in the fifth bar of a device's clock whose ticks jitter by ±2 ms. */
export function measureMidiClockError(seed: number): MidiClockError {
  const random = new SeededRandom(seed);
  const bpm = random.drawNumber(60, 200);
  const beatSeconds = 60 / bpm;
  const tickCount = (SETTLING_BEATS + MEASURED_BEATS) * TICKS_PER_BEAT;
  const tickTimes = Array.from(
    {length: tickCount},
    (_, tick) =>
      FIRST_TICK_SECONDS +
      (tick / TICKS_PER_BEAT) * beatSeconds +
      random.drawNumber(-JITTER_SECONDS, JITTER_SECONDS),
  );

  const engine = createNodeEngine();
  engine.prepare(SAMPLE_RATE, 1);
  engine.setParameter('followMidiClock', 1);
  const port = engine.connectMidiDevice('sequencer');
  const outputs = [new Float32Array(BLOCK_SIZE)];
  const error = {tempoBpm: 0, gridMs: 0};

  for (let frame = 0, tick = 0; tick < tickCount; frame += BLOCK_SIZE) {
    for (; tickTimes[tick] <= frame / SAMPLE_RATE; tick++) {
      engine.receiveMidiBytes(
        port,
        tick === 0 ? [START, CLOCK] : [CLOCK],
        tickTimes[tick],
      );
    }
    engine.setBlockTime(frame / SAMPLE_RATE);
    engine.renderBlock([], outputs);

    const lastFrameSeconds = (frame + BLOCK_SIZE - 1) / SAMPLE_RATE;
    const expectedBeat = (lastFrameSeconds - FIRST_TICK_SECONDS) / beatSeconds;
    if (expectedBeat >= SETTLING_BEATS) {
      const status = engine.readStatus();
      const offsetBars = (status.beatInBar - expectedBeat) / BEATS_PER_BAR;
      const offsetBeats = (offsetBars - Math.round(offsetBars)) * BEATS_PER_BAR;
      error.tempoBpm = Math.max(error.tempoBpm, Math.abs(status.bpm - bpm));
      error.gridMs = Math.max(
        error.gridMs,
        Math.abs(offsetBeats) * beatSeconds * 1000,
      );
    }
  }
  return error;
}

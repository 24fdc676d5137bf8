/* eslint-disable no-bitwise */

/** A reproducible pseudo-random sequence (Mulberry32), for tests and soaks. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  /** Returns a number in [min, max). */
  drawNumber(min = 0, max = 1): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    const fraction = ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
    return min + fraction * (max - min);
  }

  /** Returns an integer in [min, max]. */
  drawInteger(min: number, max: number): number {
    return Math.floor(this.drawNumber(min, max + 1));
  }

  drawBoolean(probability = 0.5): boolean {
    return this.drawNumber() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)];
  }
}

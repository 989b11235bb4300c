import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export class SeededRandom {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** Returns a value in [0, 1). */
  drawFraction(): number {
    return uniformFloat64(this.generator);
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('drawItem requires a non-empty items array');
    return item;
  }
}

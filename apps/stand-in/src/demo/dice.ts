import { hash } from "node:crypto";
import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { xoroshiro128plusFromState } from "pure-rand/generator/xoroshiro128plus";
import { cyclic, found, sortedBy } from "./lookup";

/** Random numbers that follow from a key alone, so the order of questions never changes an answer. */
export class Dice {
  private readonly generator;

  constructor(...key: (string | number)[]) {
    const digest = hash("sha256", key.join("/"), "buffer");
    this.generator = xoroshiro128plusFromState([0, 4, 8, 12].map((at) => digest.readInt32LE(at)));
  }

  between(low: number, high: number): number {
    return low + uniformFloat32(this.generator) * (high - low);
  }

  /** Both ends included. */
  integer(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return cyclic(items, this.integer(0, items.length - 1));
  }

  weighted<Item>(items: readonly Item[], weight: (item: Item) => number): Item {
    return found(sortedBy(items, (item) => this.wait() / weight(item))[0]);
  }

  shuffled<Item>(items: readonly Item[]): Item[] {
    return sortedBy(items, () => this.between(0, 1));
  }

  poisson(mean: number): number {
    let count = 0;
    for (let elapsed = this.wait(); elapsed < mean; elapsed += this.wait()) count += 1;
    return count;
  }

  private wait(): number {
    return -Math.log(1 - this.between(0, 1));
  }
}

/** All that a demo world follows from. */
export interface Genesis {
  /** When the demo was first started, in epoch milliseconds. */
  createdAt: number;
  dice(this: void, ...key: (string | number)[]): Dice;
}

import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface IRandom {
  /** Both ends included. */
  between: (low: number, high: number) => number;
  pick: <TItem>(items: readonly TItem[]) => TItem;
}

export const createRandom = (seed: number): IRandom => {
  const generator = xoroshiro128plus(seed);
  // Nearby seeds start alike.
  generator.jump();
  const between = (low: number, high: number): number => uniformInt(generator, low, high);
  return {
    between,
    pick: (items) => items[between(0, items.length - 1)] as (typeof items)[number]
  };
};

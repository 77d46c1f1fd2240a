import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { getAt } from './collections';

export type Shuffler = <Item>(items: readonly Item[]) => Item[];

/** Creates a Fisher-Yates shuffle whose sequence of results is determined by `seed`. */
export function createShuffler(seed: number): Shuffler {
  const generator = mersenne(seed);
  return items => {
    const result = [...items];
    for (let index = result.length - 1; index > 0; index--) {
      const swapIndex = uniformInt(generator, 0, index);
      [result[index], result[swapIndex]] = [getAt(result, swapIndex), getAt(result, index)];
    }
    return result;
  };
}

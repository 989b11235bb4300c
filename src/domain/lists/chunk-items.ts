import { range } from 'd3-array';

/** Splits `items` into consecutive arrays of `chunkSize` items. The last array may be shorter. */
export function chunkItems<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return range(0, items.length, chunkSize).map((index) => items.slice(index, index + chunkSize));
}

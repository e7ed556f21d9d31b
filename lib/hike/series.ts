import { range, sum } from 'd3-array';

/** The `2 * reach + 1` items around `index`. Near an end the window moves inwards instead of shrinking. */
export function windowAround<T>(items: readonly T[], index: number, reach: number): T[] {
  const size = 2 * reach + 1;
  const start = Math.max(0, Math.min(index - reach, items.length - size));
  return items.slice(start, start + size);
}

/**
 * One value for each item of a list that changes only at its end, worked out on demand. A value may depend on the
 * one before it and on `lookahead` later items, so only that many are worked out again after a change.
 */
export function deriveSeries<Item extends object, Value>(
  items: readonly Item[],
  lookahead: number,
  valueAt: (index: number, previous: Value | undefined) => Value,
): () => readonly Value[] {
  const seen: Item[] = [];
  const values: Value[] = [];
  return () => {
    let unchanged = Math.min(seen.length, items.length);
    while (unchanged > 0 && seen[unchanged - 1] !== items[unchanged - 1]) unchanged--;
    if (unchanged === seen.length && unchanged === items.length) return values;
    values.length = seen.length = Math.max(0, unchanged - lookahead);
    for (let index = values.length; index < items.length; index++) {
      seen.push(items[index]!);
      values.push(valueAt(index, values[index - 1]));
    }
    return values;
  };
}

/** About `limit` evenly spaced indexes over these lists together, with the first and last of each. */
export function spacedIndexes(lists: readonly (readonly unknown[])[], limit: number): number[][] {
  const stride = Math.max(1, Math.ceil(sum(lists, ({ length }) => length) / limit));
  return lists.map(({ length }) => (length === 0 ? [] : [...range(0, length - 1, stride), length - 1]));
}

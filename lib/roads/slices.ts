import { stopIfAborted } from '../time/abort';
import { forEachInSlices } from '../time/clock';

/** Maps the items without holding the thread, until the signal cancels it. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  signal: AbortSignal | undefined,
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSlices(items, (item) => {
    stopIfAborted(signal);
    results.push(convert(item));
  });
  stopIfAborted(signal);
  return results;
}

/** As `findIndex`, without holding the thread. */
export async function findIndexInSlices<Item>(
  items: readonly Item[],
  signal: AbortSignal | undefined,
  isWanted: (item: Item) => boolean,
): Promise<number> {
  for (const [index, item] of items.entries()) {
    await pause(signal);
    if (isWanted(item)) return index;
  }
  return -1;
}

/** Hands the thread back if it has been held for long enough. */
export async function pause(signal: AbortSignal | undefined): Promise<void> {
  await mapInSlices([null], signal, () => null);
}

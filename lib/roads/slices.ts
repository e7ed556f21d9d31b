import { forEachInSlices } from '../time/clock';

function stopIfCancelled(signal: AbortSignal | undefined) {
  if (signal?.aborted) throw Object.assign(new Error('The search was cancelled'), { name: 'AbortError' });
}

/** Maps the items without holding the thread, until the signal cancels it. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  signal: AbortSignal | undefined,
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInSlices(items, (item) => {
    stopIfCancelled(signal);
    results.push(convert(item));
  });
  stopIfCancelled(signal);
  return results;
}

/** Hands the thread back if it has been held for long enough. */
export async function pause(signal: AbortSignal | undefined): Promise<void> {
  await mapInSlices([null], signal, () => null);
}

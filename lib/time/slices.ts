import {
  unstable_LowPriority,
  unstable_NormalPriority,
  unstable_scheduleCallback as schedule,
} from 'scheduler';

import { stopIfAborted } from './abort';

const SLICE_MS = 10;
/** Work that a list's rows wait for goes before the rest. */
const PRIORITIES = { rows: unstable_NormalPriority, rest: unstable_LowPriority };
type Priority = keyof typeof PRIORITIES;
/** Shared, so that short loops run back to back do not add up to one long task. */
let sliceEnd = 0;

/** Lets taps and drawing go first. A timer would then idle: for 4 ms in a browser, and up to a frame on a phone. */
const nextTurn = (priority: Priority) =>
  new Promise<void>((resolve) =>
    schedule(PRIORITIES[priority], () => {
      resolve();
      // Returning more work ends the scheduler's task, so that no other job's slice is added to it.
      return () => undefined;
    }),
  );

/** Lets the tap be answered, and unless rows wait for the work, lets React draw all that it has pending. */
export const yieldToScreen = (priority: Priority = 'rest') => nextTurn(priority);

/** Visits every item, handing the thread back every few milliseconds so that taps are answered. */
export async function forEachInSlices<T>(
  items: Iterable<T>,
  visit: (item: T) => void,
  priority: Priority = 'rest',
): Promise<void> {
  for (const item of items) {
    visit(item);
    if (Date.now() < sliceEnd) continue;
    await nextTurn(priority);
    sliceEnd = Date.now() + SLICE_MS;
  }
}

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
    await yieldIfDue(signal);
    if (isWanted(item)) return index;
  }
  return -1;
}

/** Hands the thread back if it has been held for long enough. */
export async function yieldIfDue(signal: AbortSignal | undefined): Promise<void> {
  await mapInSlices([null], signal, () => null);
}

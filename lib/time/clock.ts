export interface Clock {
  now(): number;
  sleep(ms: number): Promise<void>;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  sleep: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
};

const SLICE_MS = 10;
/** Shared, so that short loops run back to back do not add up to one long task. */
let sliceEnd = 0;

/** Visits every item, handing the thread back every few milliseconds so that taps are answered. */
export async function forEachInSlices<T>(items: Iterable<T>, visit: (item: T) => void): Promise<void> {
  for (const item of items) {
    visit(item);
    if (Date.now() < sliceEnd) continue;
    await systemClock.sleep(0);
    sliceEnd = Date.now() + SLICE_MS;
  }
}

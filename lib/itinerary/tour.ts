import type { LegTable } from '@/lib/roads/types';

/** Points are numbered as in their table. `END` is the route's start before a tour, and its end after it. */
export const END = -1;

export type LegSeconds = (from: number, to: number) => number;

/** Searches ask for the same legs again and again. */
export function legSecondsOf(table: Pick<LegTable, 'legSeconds'>, pointCount: number): LegSeconds {
  const side = pointCount + 1;
  const known = new Float64Array(side * side).fill(-1);
  return (from, to) => {
    const at = (from + 1) * side + to + 1;
    if (known[at]! < 0) known[at] = table.legSeconds(from === END ? null : from, to === END ? null : to);
    return known[at]!;
  };
}

export function tourSeconds(legSeconds: LegSeconds, tour: readonly number[]): number {
  let total = 0;
  for (let at = 0; at <= tour.length; at++) total += legSeconds(tour[at - 1] ?? END, tour[at] ?? END);
  return total;
}

/** The position, from `firstSlot` on, at which a run of points from `head` to `tail` adds least driving. */
export function cheapestSlot(
  legSeconds: LegSeconds,
  tour: readonly number[],
  head: number,
  tail: number,
  firstSlot: number,
) {
  let [slot, addedS] = [firstSlot, Infinity];
  let before = firstSlot > 0 ? tour[firstSlot - 1]! : END;
  for (let at = firstSlot; at <= tour.length; at++) {
    const after = at < tour.length ? tour[at]! : END;
    const seconds = legSeconds(before, head) + legSeconds(tail, after) - legSeconds(before, after);
    if (seconds < addedS) {
      slot = at;
      addedS = seconds;
    }
    before = after;
  }
  return { slot, addedS };
}

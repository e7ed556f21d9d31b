import { greatest, range } from 'd3-array';

import { stopIfAborted } from '@/lib/time/abort';
import { forEachInSlices } from '@/lib/time/slices';

import { cheapestSlot, type LegSeconds } from './tour';

export interface Prize {
  value: number;
  stayS: number;
  category: string | null;
}

export interface SpareProblem {
  /** The stops to keep, in their order, and then the others, with those on one side road next to each other. */
  prizes: readonly Prize[];
  keptCount: number;
  /** Nothing is put before this many kept stops. */
  doneCount: number;
  legSeconds: LegSeconds;
  /** What the kept stops take of the spare time. */
  keptS: number;
  spareS: number;
  signal?: AbortSignal;
}

export interface Selection {
  tour: number[];
  usedS: number;
  value: number;
}

/** A selection that uses this share of the time is preferred to any that does not. */
export const FULL_SHARE = 0.7;
const TIME_STEPS = 64;
const KEPT_PER_STEP = 3;
/** The first stop up a side road pays for the road, so its selections live on until its neighbours are tried. */
const NEIGHBOURS = 3;

/** Of one category, the best place counts in full, the second 71%, the third 58% and so on. */
export function categoryValue(prizes: readonly Prize[], tour: readonly number[], category: string | null) {
  const values: number[] = [];
  for (let at = 0; at < tour.length; at++) {
    const prize = prizes[tour[at]!]!;
    if (prize.category === category) values.push(prize.value);
  }
  return values.sort((a, b) => b - a).reduce((total, value, rank) => total + value / Math.sqrt(rank + 1), 0);
}

/** A knapsack over the places in driving order: it keeps the best few selections for each amount of time. */
export async function searchSpare(problem: SpareProblem): Promise<Selection> {
  const { prizes, keptCount, doneCount, legSeconds, keptS, spareS, signal } = problem;
  const nothing: Selection = { tour: range(keptCount), usedS: keptS, value: 0 };
  const isFull = ({ usedS }: Selection) => usedS >= FULL_SHARE * spareS;

  function bestPerStep(selections: Selection[]): Selection[] {
    const counts = new Uint16Array(TIME_STEPS + 2);
    return selections
      .sort((a, b) => b.value - a.value || a.usedS - b.usedS)
      .filter((selection) => {
        const step = Math.max(0, Math.floor((TIME_STEPS * (selection.usedS - keptS)) / (spareS - keptS)));
        return counts[step + Number(isFull(selection))]!++ < KEPT_PER_STEP;
      });
  }

  let settled: Selection[] = [];
  const recent: Selection[][] = [];
  for (let point = keptCount; point < prizes.length; point++) {
    const { category, stayS } = prizes[point]!;
    const grown: Selection[] = [];
    await forEachInSlices([nothing].concat(settled, ...recent), ({ tour, usedS, value }) => {
      if (usedS + stayS > spareS) return;
      const { slot, addedS } = cheapestSlot(legSeconds, tour, point, point, doneCount);
      if (usedS + stayS + addedS > spareS) return;
      const longer = tour.toSpliced(slot, 0, point);
      const gain = categoryValue(prizes, longer, category) - categoryValue(prizes, tour, category);
      grown.push({ tour: longer, usedS: usedS + stayS + addedS, value: value + gain });
    });
    stopIfAborted(signal);
    if (grown.length > 0) recent.push(bestPerStep(grown));
    if (recent.length > NEIGHBOURS) settled = bestPerStep(settled.concat(recent.shift()!));
  }
  const all = [nothing].concat(settled, ...recent);
  return greatest(all.some(isFull) ? all.filter(isFull) : all, ({ value }) => value)!;
}

import FlatQueue from 'flatqueue';

import type { Part } from './merge';
import type { Discovery } from './types';

export interface Candidate {
  whole: Part;
  name: string;
  score: number;
  shelf: Shelf;
}

/** The places that fell to the same twentieth of the route, category, state and range band. */
export interface Shelf extends Pick<Discovery, 'category' | 'state'> {
  twentieth: number;
  /** The outer edge of its range band. */
  offRouteM: number;
  isPrized: boolean;
  /** Best first. */
  candidates: Candidate[];
}

/** Even where the prized are many, a third of the list is left for the other categories. */
const PRIZED_SHARE = 2 / 3;
/** Each place taken from a stretch and category makes the next one there less wanted. */
const CROWDING = 0.6;

/**
 * The best `cap` places, beginning with those `kept`. Every state, twentieth and category gets its best
 * place, the prized follow, and the rest is shared out. It only reads the heads of the shelves.
 */
export function chooseBest(shelves: readonly Shelf[], cap: number, kept: readonly Candidate[]): Candidate[] {
  const chosen = new Set<Candidate>();
  const crowds = new Map<string, number>();
  const crowdOf = ({ shelf }: Candidate) => `${shelf.twentieth}${shelf.category}`;

  function take(candidate: Candidate) {
    if (chosen.has(candidate)) return;
    chosen.add(candidate);
    crowds.set(crowdOf(candidate), (crowds.get(crowdOf(candidate)) ?? 0) + 1);
  }

  function shareOut(from: readonly Shelf[], upTo: number) {
    const queue = new FlatQueue<{ shelf: Shelf; index: number; crowd: number }>();
    function offer(shelf: Shelf, index: number) {
      const candidate = shelf.candidates[index];
      if (!candidate) return;
      const crowd = crowds.get(crowdOf(candidate)) ?? 0;
      queue.push({ shelf, index, crowd }, -candidate.score / (1 + CROWDING * crowd));
    }
    for (const shelf of from) offer(shelf, 0);
    while (chosen.size < upTo && queue.length > 0) {
      const { shelf, index, crowd } = queue.pop()!;
      const candidate = shelf.candidates[index]!;
      const isStale = crowd !== (crowds.get(crowdOf(candidate)) ?? 0);
      if (!isStale) take(candidate);
      offer(shelf, isStale ? index : index + 1);
    }
  }

  kept.forEach(take);
  const leaders = new Map<string | number | null, Candidate>();
  for (const { candidates, state, category, twentieth } of shelves) {
    const head = candidates[0]!;
    for (const key of [state, category, twentieth]) {
      if (head.score > (leaders.get(key)?.score ?? -1)) leaders.set(key, head);
    }
  }
  for (const leader of leaders.values()) if (chosen.size < cap) take(leader);
  shareOut(
    shelves.filter(({ isPrized }) => isPrized),
    Math.min(cap, chosen.size + cap * PRIZED_SHARE),
  );
  shareOut(shelves, cap);
  return [...chosen];
}

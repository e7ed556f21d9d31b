import FlatQueue from 'flatqueue';

import type { Bucket, Candidate } from './candidateIndex';
import type { Rank } from './score';

/** Even where the prized are many, a third of the room is left for the other kinds. */
const PRIZED_SHARE = 2 / 3;
/** Each place taken from a stretch and category makes the next one there less wanted. */
const CROWDING = 0.6;

/**
 * The best `cap` places, beginning with those `kept`. Every state, twentieth and category gets its best
 * place, and then each rank is shared out along the route. It only reads the heads of the buckets.
 */
export function chooseBest(buckets: readonly Bucket[], cap: number, kept: readonly Candidate[]): Candidate[] {
  const chosen = new Set<Candidate>();
  const crowds = new Map<string, number>();
  const crowdOf = ({ bucket }: Candidate) => `${bucket.twentieth}${bucket.category}`;

  function take(candidate: Candidate) {
    if (chosen.has(candidate) || chosen.size >= cap) return;
    chosen.add(candidate);
    crowds.set(crowdOf(candidate), (crowds.get(crowdOf(candidate)) ?? 0) + 1);
  }

  function shareOut(ranks: readonly Rank[], upTo: number) {
    if (chosen.size >= upTo) return;
    const queue = new FlatQueue<{ bucket: Bucket; index: number; crowd: number }>();
    function offer(bucket: Bucket, index: number) {
      const candidate = bucket.candidates[index];
      if (!candidate) return;
      const crowd = crowds.get(crowdOf(candidate)) ?? 0;
      queue.push({ bucket, index, crowd }, -candidate.place.score / (1 + CROWDING * crowd));
    }
    for (const bucket of buckets) if (ranks.includes(bucket.rank)) offer(bucket, 0);
    while (chosen.size < upTo && queue.length > 0) {
      const { bucket, index, crowd } = queue.pop()!;
      const candidate = bucket.candidates[index]!;
      const isStale = crowd !== (crowds.get(crowdOf(candidate)) ?? 0);
      if (!isStale) take(candidate);
      offer(bucket, isStale ? index : index + 1);
    }
  }

  kept.forEach(take);
  const leaders = new Map<string | number | null, Candidate>();
  for (const { candidates, state, category, twentieth } of buckets) {
    const head = candidates[0]!;
    for (const key of [state, category, twentieth]) {
      if (head.place.score > (leaders.get(key)?.place.score ?? -1)) leaders.set(key, head);
    }
  }
  leaders.forEach(take);
  shareOut(['trip'], cap);
  shareOut(['guide'], cap);
  shareOut(['prized'], chosen.size + (cap - chosen.size) * PRIZED_SHARE);
  shareOut(['prized', 'ordinary'], cap);
  return [...chosen];
}

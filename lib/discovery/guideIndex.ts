import type { RouteLine } from '@/lib/geo/routeLine';

import type { CandidateIndex } from './candidateIndex';

/** A route's preview has measured the guide's places, so the search that follows it need not. */
const left = new WeakMap<RouteLine, CandidateIndex>();

export const leaveGuideIndex = (line: RouteLine, index: CandidateIndex) => void left.set(line, index);

/** Gives it once, because a search adds to it. */
export function takeGuideIndex(line: RouteLine): CandidateIndex | undefined {
  const index = left.get(line);
  left.delete(line);
  return index;
}

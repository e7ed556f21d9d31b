import { sort } from 'd3-array';

import { distanceM, type LatLon } from '@/lib/geo/point';

import type { Answer } from './sources/types';

/** Many screens of rows, so that what arrives after them goes out of sight. */
const NEAREST = 60;
/** Fewer are all listed about as soon. */
const DENSE = 5 * NEAREST;

/** The few places of dense answers that can be listed around a point while the rest are merged. Else none. */
export function nearestOfDense(answers: readonly Answer[], centre: LatLon) {
  // The parks around the point are not where their own points are.
  const features = answers.flatMap((answer) => (answer.coverage?.around ? [] : answer.features));
  if (features.length < DENSE) return [];
  return sort(features, (feature) => distanceM(centre, feature)).slice(0, NEAREST);
}

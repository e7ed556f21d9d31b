import { joinFacts, joinWithCommas } from '@/lib/format/text';
import { distanceM } from '@/lib/geo/point';
import { cautionOf } from '@/lib/places/facts';
import type { SearchResult, Spot } from '@/lib/places/types';

import { regionCode } from './regions';
import { nameKey } from './spelling';

/** Sources put the middle of a town miles apart, and that of a park or a lake farther still. */
const SAME_TOWN_M = 15_000;
const SAME_AREA_M = 60_000;
const SAME_FEATURE_M = 2000;
/** Two branches of a chain can be this close, so a server's own answers are twins only on one spot. */
const SAME_SPOT_M = 100;

const twinKey = ({ name }: SearchResult) => nameKey(name).replace(/^city of | city$| (and )?preserve$/g, '');

function twinReachM(a: SearchResult, b: SearchResult): number {
  if (a.source === b.source || (a.category === null) !== (b.category === null)) return SAME_SPOT_M;
  if (a.category === null) return SAME_TOWN_M;
  return a.category === 'park' || (a.category === 'lake' && a.guide?.tier === 3)
    ? SAME_AREA_M
    : SAME_FEATURE_M;
}

export function isSameResult(a: SearchResult, b: SearchResult): boolean {
  if (a.id === b.id) return true;
  // Kansas City and Texarkana each have a namesake across the street.
  if (a.category === null && a.state && b.state && a.state !== b.state) return false;
  return distanceM(a, b) < twinReachM(a, b) && twinKey(a) === twinKey(b);
}

/** Keeps the first of each place. */
export function withoutTwins(results: readonly SearchResult[], limit = Infinity): SearchResult[] {
  const kept: SearchResult[] = [];
  for (const result of results) {
    if (kept.length === limit) break;
    if (!kept.some((other) => isSameResult(other, result))) kept.push(result);
  }
  return kept;
}

/** "Town · Wayne County, Utah" */
export function describeResult(result: SearchResult): string {
  const { kind, name, locality, state, country } = result;
  const where = joinWithCommas(locality !== name && locality, state, country);
  return joinFacts(cautionOf(result), kind, where);
}

/** The result as a point of a drive. A park's middle may be far from any road, so its way in is taken. */
export function toSpot(result: SearchResult): Spot & { region?: string } {
  const { lat, lon } = result.guide?.driveTo ?? result;
  const region = result.state ?? result.country;
  return { lat, lon, label: result.name, region: region && regionCode(region) };
}

import { sort } from 'd3-array';

import { isInScope, sortPlaces } from '@/lib/discovery/filter';
import { projectFeature } from '@/lib/discovery/measure';
import { withWayIn } from '@/lib/discovery/sources/guideSource';
import type { Discovery, Scope } from '@/lib/discovery/types';
import { boundsAround } from '@/lib/geo/bounds';
import { METRES_PER_MILE } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import type { Guide } from '@/lib/places/atlas/guide';
import type { Tier } from '@/lib/places/types';

/** About as far as anyone drives for a day out. */
const REACH_M = 125 * METRES_PER_MILE;
const MOST_PLACES = 5;
/** A place worth a trip is as near as an ordinary one at half its distance. */
const PULL: Record<Tier, number> = { 1: 1, 2: 1.5, 3: 2 };

function measureAround(guide: Guide, centre: RouteLine): Discovery[] {
  const places = guide.within(boundsAround(centre.pointAt(0), REACH_M)).map((place) => {
    const { lat, lon, offM } = projectFeature(centre, withWayIn(place));
    return { ...place, lat, lon, offRouteM: offM, alongRouteM: 0, segment: 'first', score: 0 } as const;
  });
  return sort(
    places.filter(({ offRouteM }) => offRouteM <= REACH_M),
    (place) => place.offRouteM / PULL[place.guide.tier],
  );
}

/** Finds the guide's nearest good places that a range around the centre leaves out, nearest first. */
export function createBeyond(guide: Guide, centre: RouteLine) {
  let around: Discovery[] | undefined;
  return (scope: Scope, listed: readonly Discovery[]): Discovery[] => {
    // A park can be listed by its edge, while the guide's point for it lies outside the range.
    const listedIds = new Set(listed.map(({ id }) => id));
    around ??= measureAround(guide, centre);
    const beyond = around.filter(
      (place) =>
        scope.categories.includes(place.category) && !isInScope(place, scope) && !listedIds.has(place.id),
    );
    return sortPlaces(beyond.slice(0, MOST_PLACES), 'closest');
  };
}

import { greatest, sort } from 'd3-array';

import { boundsAround } from '@/lib/geo/bounds';
import { distanceM, type LatLon } from '@/lib/geo/point';

import { townsWithin, type Town } from './townList';

/** The wider search is needed only where towns are few, and so is cheap. */
const NEAREST_TOWN_RADII_M = [10_000, 30_000, 100_000];
const LANDMARK_RADII_M = [4000, 12_000, 30_000];
/** Nearer than this, being nearer still does not make a town the better landmark. */
const IN_TOWN_M = 3000;
const GATEWAY_SIZE = 10_000;
const HAMLET_SIZE = 100;

/** US towns within the radius, nearest first. */
export function townsNear(point: LatLon, radiusM: number): Town[] {
  const towns = townsWithin(boundsAround(point, radiusM)).filter((town) => distanceM(point, town) <= radiusM);
  return sort(towns, (town) => distanceM(point, town));
}

function closestTowns(point: LatLon, radiiM: readonly number[]): Town[] {
  for (const radiusM of radiiM) {
    const towns = townsNear(point, radiusM);
    if (towns.length > 0) return towns;
  }
  return [];
}

/** Null when no US town lies within 100 km. */
export const nearestTown = (point: LatLon): Town | null =>
  closestTowns(point, NEAREST_TOWN_RADII_M)[0] ?? null;

/** The town by which people would say where a place is: in its state, and the closer and larger the better. */
export function landmarkTown(place: LatLon & { state: string | null }): Town | null {
  const towns = closestTowns(place, LANDMARK_RADII_M).filter(({ state }) => state === place.state);
  const pull = (town: Town) =>
    Math.max(town.population, town.isGateway ? GATEWAY_SIZE : HAMLET_SIZE) /
    (IN_TOWN_M + distanceM(place, town)) ** 3;
  return greatest(towns, pull) ?? null;
}

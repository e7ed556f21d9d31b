import { measurePlace } from '@/lib/discovery/measurePlace';
import type { RouteLine } from '@/lib/geo/routeLine';
import type { AccessPoint } from '@/lib/places/types';

import type { Detour, Quest, Stop } from './types';

const WINDING = 1.4;
const SIDE_ROAD_M_PER_S = 14;

export type Target = 'access' | 'place';

/** Points Navigate at the parking or at the place itself. The detour was measured to the other one. */
export function aimStop(
  { detour: _stale, declinedAccess: _earlier, ...stop }: Stop,
  target: Target,
  access: AccessPoint,
): Stop {
  return target === 'access' ? { ...stop, access } : { ...stop, access: null, declinedAccess: access };
}

/** Puts the stop after the last one that it follows on the route, so a dragged order is kept. */
export function insertByRoute(stops: readonly Stop[], stop: Stop): Stop[] {
  const previous = stops.findLastIndex(({ place }) => place.alongRouteM <= stop.place.alongRouteM);
  return stops.toSpliced(previous + 1, 0, stop);
}

export const sortByRoute = (stops: readonly Stop[]) =>
  [...stops].sort((a, b) => a.place.alongRouteM - b.place.alongRouteM);

export function measureAgain(
  { detour: _stale, ...stop }: Stop,
  line: RouteLine,
  routeDistanceM: number,
): Stop {
  return { ...stop, place: measurePlace(stop.place, line, routeDistanceM) };
}

/** The drive with its detours. One that the router has not given is estimated from its straight line. */
export function approximateTotal(quest: Quest): Detour {
  const total = { distanceM: quest.routeDistanceM, durationS: quest.routeDurationS };
  for (const { detour, place } of quest.stops) {
    const thereAndBackM = 2 * WINDING * place.offRouteM;
    total.distanceM += detour?.distanceM ?? thereAndBackM;
    total.durationS += detour?.durationS ?? thereAndBackM / SIDE_ROAD_M_PER_S;
  }
  return total;
}

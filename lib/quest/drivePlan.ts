import { monthOf } from '@/lib/format/time';
import type { DrivePlan } from '@/lib/itinerary/types';
import { isDriven, stopWaypoint } from '@/lib/itinerary/waypoints';
import type { Route } from '@/lib/places/types';

import type { Quest, Stop } from './types';

export function drivePlanOf(roads: DrivePlan['roads'], quest: Quest, route: Route): DrivePlan<Stop> {
  const { stops, vias, overnights, startDate } = quest;
  return { roads, route, stops, vias, overnights, month: monthOf(startDate) };
}

/** Changes exactly when the Quest's itinerary does. */
export const itineraryKey = ({ id, routeDistanceM, startDate, overnights, stops }: Quest) =>
  JSON.stringify([
    id,
    routeDistanceM,
    monthOf(startDate),
    overnights,
    stops.filter(isDriven).map(stopWaypoint),
  ]);

/** The whole drive as the itinerary last gave it, for screens that do not read the route. */
export const totalsOf = (quest: Quest) =>
  quest.totals ?? { distanceM: quest.routeDistanceM, durationS: quest.routeDurationS };

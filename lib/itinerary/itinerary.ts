import { pairs, sum } from 'd3-array';

import type { Position } from '@/lib/geo/point';

import { findLegs } from './legs';
import type { DrivePlan, Itinerary, Leg } from './types';
import { fixedWaypoints, weave } from './waypoints';

export const totalOf = (legs: readonly Leg[]) => ({
  distanceM: sum(legs, ({ distanceM }) => distanceM),
  driveS: sum(legs, ({ durationS }) => durationS),
  stayS: sum(legs, ({ to }) => to.stayS),
});

/** The drive through the stops in their order, keeping to the route between them. Every total comes from here. */
export async function planItinerary(plan: DrivePlan): Promise<Itinerary> {
  const fixed = fixedWaypoints(plan);
  const legs = await findLegs(plan, pairs(await weave(plan, fixed)));
  const withoutStops =
    fixed.length > 2 ? totalOf(await findLegs(plan, pairs(fixed))).driveS : plan.route.durationS;
  const total = totalOf(legs);
  return {
    ...total,
    legs,
    path: ([] as Position[]).concat(...legs.map(({ path }) => path)),
    extraS: Math.max(0, total.driveS - withoutStops) + total.stayS,
  };
}

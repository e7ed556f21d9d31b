import { pairs, sum } from 'd3-array';
import { shallow } from 'zustand/vanilla/shallow';

import type { Position } from '@/lib/geo/point';
import type { Route } from '@/lib/places/types';

import { findLegs } from './legs';
import type { DrivePlan, Itinerary, Leg } from './types';
import { fixedWaypoints, mergeWaypoints } from './waypoints';

export const totalOf = (legs: readonly Leg[]) => ({
  distanceM: sum(legs, ({ distanceM }) => distanceM),
  driveS: sum(legs, ({ durationS }) => durationS),
  stayS: sum(legs, ({ to }) => to.stayS),
});

const latestLines = new WeakMap<Route, { parts: Position[][]; path: Position[] }>();

/** The same legs give the very same line, so that a new stay sends nothing to the map. */
function joinLegs(route: Route, legs: readonly Leg[]): Position[] {
  const parts = legs.map(({ path }) => path);
  const latest = latestLines.get(route);
  const path = latest && shallow(latest.parts, parts) ? latest.path : ([] as Position[]).concat(...parts);
  latestLines.set(route, { parts, path });
  return path;
}

/** The drive through the stops in their order, keeping to the route between them. Every total comes from here. */
export async function planItinerary(plan: DrivePlan): Promise<Itinerary> {
  const fixed = fixedWaypoints(plan);
  const legs = await findLegs(plan, pairs(await mergeWaypoints(plan, fixed)));
  const withoutStops =
    fixed.length > 2 ? totalOf(await findLegs(plan, pairs(fixed))).driveS : plan.route.durationS;
  const total = totalOf(legs);
  return {
    ...total,
    legs,
    path: joinLegs(plan.route, legs),
    extraS: Math.max(0, total.driveS - withoutStops) + total.stayS,
  };
}

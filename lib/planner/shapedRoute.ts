import { pairs } from 'd3-array';

import { distanceM, toLatLon, type LatLon, type Position } from '@/lib/geo/point';
import { createRouteLine, lineOf, prepareLine } from '@/lib/geo/routeLine';
import type { PlaceService, Route } from '@/lib/places/types';
import { doublesBack, shareOn } from '@/lib/roads/overlap';
import { ALL_OPEN_MONTH, type RoadOptions, type RoadRoute, type Roads } from '@/lib/roads/types';
import { forEachInSlices, mapInSlices } from '@/lib/time/slices';

export interface RouteServices {
  roads: Pick<Roads, 'routes' | 'describe' | 'shapingPoints'>;
  places: Pick<PlaceService, 'routes'>;
}

/** Shared between the legs of a route. */
const SHAPING_POINTS = 12;

/** A server's route that keeps less of the wanted one is some other route. */
const LEAST_FOLLOWED = 0.7;
/** Routers round the gap between a via and its road. */
const GAP_SLACK = { factor: 1.02, metres: 50 };

/** A route's path, cut where it passes each via. Null if it misses one. */
async function legsOf(route: RoadRoute, vias: readonly LatLon[]): Promise<Position[][] | null> {
  await prepareLine(route);
  const { path } = lineOf(route);
  const cuts: number[] = [];
  const passesNextVia = (position: Position) => {
    const [via, gapM = 0] = [vias[cuts.length], route.viaGapsM[cuts.length]];
    return via && distanceM(via, toLatLon(position)) <= gapM * GAP_SLACK.factor + GAP_SLACK.metres;
  };
  await forEachInSlices(vias.length > 0 ? path.entries() : [], ([index, position]) => {
    while (passesNextVia(position)) cuts.push(index);
  });
  if (cuts.length < vias.length) return null;
  return pairs([0, ...cuts, path.length], (from, to) => path.slice(from, to + 1));
}

/**
 * The server's version of an atlas route, held to it by a few shaping points, so that its time compares with
 * the server's others. Null when it strays, or doubles back to reach a shaping point. It may turn at a via.
 */
export async function shapedRoute(
  { roads, places }: RouteServices,
  points: readonly LatLon[],
  wanted: RoadRoute,
  options: RoadOptions,
): Promise<Route | null> {
  const vias = points.slice(1, -1);
  const wantedLegs = await legsOf(wanted, vias);
  if (!wantedLegs) return null;
  const max = Math.ceil(SHAPING_POINTS / wantedLegs.length);
  const shaping: LatLon[][] = [];
  // A server knows no seasons, so it is steered as if every road were open.
  for (const leg of wantedLegs)
    shaping.push(await roads.shapingPoints(leg, { ...options, month: ALL_OPEN_MONTH, max }));
  const asked = points.flatMap((point, leg) => [point, ...(shaping[leg] ?? [])]);
  if (asked.length === points.length) return null;

  const [answer] = await places.routes(asked, options.signal);
  if (!answer) return null;
  const viaGapsM = answer.viaGapsM.filter((_, index) => vias.some((via) => via === asked[index + 1]));
  const route = { ...answer, viaGapsM };
  const legs = await legsOf(route, vias);
  if (!legs || shareOn(lineOf(wanted), lineOf(route)) < LEAST_FOLLOWED) return null;
  const doubled = await mapInSlices(legs, options.signal, (leg) => doublesBack(createRouteLine(leg)));
  return doubled.includes(true) ? null : route;
}

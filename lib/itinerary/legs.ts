import QuickLRU from 'quick-lru';

import { lineOf } from '@/lib/geo/routeLine';
import type { Route } from '@/lib/places/types';
import type { LegTable, RoadLeg } from '@/lib/roads/types';
import { stopIfAborted } from '@/lib/time/abort';
import { forEachInSlices } from '@/lib/time/slices';

import type { DrivePlan, Leg, Waypoint } from './types';

type Pair = readonly [from: Waypoint, to: Waypoint];

/** A table holds every pair of its points, so small ones keep the work in step with the legs. */
const PAIRS_PER_TABLE = 4;
const KEPT_LEGS = 1500;

const legsByRoute = new WeakMap<Route, QuickLRU<string, RoadLeg>>();

const isEnd = ({ kind }: Waypoint) => kind === 'start' || kind === 'destination';
const keyOf = (point: Waypoint) => (isEnd(point) ? point.kind : `${point.lat},${point.lon},${point.alongM}`);

export const legTableOf = (
  { roads, route, month, signal }: DrivePlan,
  points: readonly Waypoint[],
): Promise<LegTable> => roads.legTable(lineOf(route), route.durationS, points, { month, signal });

/** The leg for each pair. Legs are remembered, so that one more stop costs two more legs. */
export async function findLegs(plan: DrivePlan, pairs: readonly Pair[]): Promise<Leg[]> {
  const { route, month, signal } = plan;
  const known = legsByRoute.get(route) ?? new QuickLRU({ maxSize: KEPT_LEGS });
  legsByRoute.set(route, known);
  const wanted = pairs.map(([from, to]) => {
    const key = `${month} ${keyOf(from)} ${keyOf(to)}`;
    return { from, to, key, leg: known.get(key) };
  });

  const missing = wanted.filter(({ leg }) => !leg);
  while (missing.length > 0) {
    const batch = missing.splice(0, PAIRS_PER_TABLE);
    const points = [...new Set(batch.flatMap(({ from, to }) => [from, to]))].filter((point) => !isEnd(point));
    const table = await legTableOf(plan, points);
    const indexOf = (point: Waypoint) => (isEnd(point) ? null : points.indexOf(point));
    await forEachInSlices(batch, (each) => {
      each.leg = table.leg(indexOf(each.from), indexOf(each.to));
      known.set(each.key, each.leg);
    });
  }
  stopIfAborted(signal);

  // A route's distance may include gaps that its line lacks. The legs share them, and so add up to it.
  const { lengthM } = lineOf(route);
  const gapShare = lengthM > 0 ? route.distanceM / lengthM - 1 : 0;
  return wanted.map(({ from, to, leg }) => ({
    ...leg!,
    from,
    to,
    distanceM: Math.max(0, leg!.distanceM + gapShare * (to.alongM - from.alongM)),
  }));
}

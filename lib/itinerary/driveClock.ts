import { bisector, cumsum, range } from 'd3-array';

import { distanceM } from '@/lib/geo/point';
import { lineOf } from '@/lib/geo/routeLine';

import { planItinerary } from './itinerary';
import type { DrivePlan, Waypoint } from './types';

const STEP_M = 12_000;

/** A point of the route, and the driving done on first reaching it, side trips included. */
export interface Milestone {
  alongM: number;
  driveS: number;
}

const byDistance = bisector((milestone: Milestone) => milestone.alongM);

export function driveAt(milestones: readonly Milestone[], alongM: number): number {
  const after = byDistance.right(milestones, alongM, 1, milestones.length - 1);
  const [a, b] = [milestones[after - 1]!, milestones[after]!];
  return a.driveS + (b.driveS - a.driveS) * ((alongM - a.alongM) / (b.alongM - a.alongM) || 0);
}

/** Milestones a few miles apart, from the start to the destination. */
export async function findMilestones(plan: DrivePlan): Promise<Milestone[]> {
  const { roads, route, month, signal } = plan;
  const line = lineOf(route);
  const marks = range(STEP_M, line.lengthM, STEP_M).map((alongM) => ({ ...line.pointAt(alongM), alongM }));
  const steps = await roads.legs(line, route.durationS, marks, { month, signal });
  const seconds = [0, ...cumsum(steps, ({ durationS }) => durationS)];
  const onRoute = [0, ...marks.map(({ alongM }) => alongM), line.lengthM].map((alongM, at) => ({
    alongM,
    driveS: seconds[at]!,
  }));

  const { legs, driveS: wholeS } = await planItinerary({ ...plan, overnights: [] });
  const offM = (point: Waypoint) => distanceM(point, line.pointAt(point.alongM));
  let [at, doneS] = [0, 0];
  return onRoute.map(({ alongM, driveS }, index) => {
    if (index === 0 || index === onRoute.length - 1) return { alongM, driveS: index && wholeS };
    while (legs[at]!.to.alongM < alongM) doneS += legs[at++]!.durationS;
    const { from, to, durationS } = legs[at]!;
    const fromS = driveAt(onRoute, from.alongM);
    // What the leg takes beyond the route's own time is spent on side roads, at its two ends.
    const sideS = durationS - (driveAt(onRoute, to.alongM) - fromS);
    const shareBefore = offM(from) / (offM(from) + offM(to)) || 0;
    return { alongM, driveS: doneS + driveS - fromS + sideS * shareBefore };
  });
}

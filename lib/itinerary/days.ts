import type { Stretch } from '@/lib/discovery/types';

import { totalOf } from './itinerary';
import type { Leg, Overnight } from './types';

export interface Day extends ReturnType<typeof totalOf> {
  /** From 0. */
  index: number;
  legs: Leg[];
}

/** One day unless the drive has overnights. */
export function daysOf(legs: readonly Leg[]): Day[] {
  const days: Leg[][] = [];
  for (const leg of legs) {
    if (leg.from.kind === 'start' || leg.from.kind === 'overnight') days.push([]);
    days.at(-1)!.push(leg);
  }
  return days.map((ofDay, index) => ({ ...totalOf(ofDay), index, legs: ofDay }));
}

/** The part of the route that each day drives. */
export function dayStretches(overnights: readonly Overnight[], routeDistanceM: number): Stretch[] {
  const ends = overnights.map(({ alongRouteM }) => alongRouteM);
  return [...ends, routeDistanceM].map((toM, index) => [ends[index - 1] ?? 0, toM]);
}

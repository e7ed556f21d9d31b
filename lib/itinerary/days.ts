import { bisectLeft } from 'd3-array';

import type { Stretch } from '@/lib/discovery/types';

import { totalOf } from './itinerary';
import type { ItineraryStop, Overnight, TimedLeg } from './types';
import { DAY_MS } from './zones';

export interface Day extends ReturnType<typeof totalOf> {
  /** From 0. */
  index: number;
  legs: TimedLeg[];
  /** When it starts by the local clocks, or without a departure time its midnight. */
  start: number;
}

/** One day unless the drive has overnights. */
export function legsByDay(legs: readonly TimedLeg[]): TimedLeg[][] {
  const days: TimedLeg[][] = [];
  for (const leg of legs) {
    if (leg.from.kind === 'start' || leg.from.kind === 'overnight') days.push([]);
    days.at(-1)!.push(leg);
  }
  return days;
}

export function daysOf(legs: readonly TimedLeg[], startDate: string): Day[] {
  return legsByDay(legs).map((ofDay, index) => ({
    ...totalOf(ofDay),
    index,
    legs: ofDay,
    start: ofDay[0]!.times?.departure ?? Date.parse(startDate) + index * DAY_MS,
  }));
}

/** The part of the route that each day drives. */
export function dayStretches(overnights: readonly Overnight[], routeDistanceM: number): Stretch[] {
  const ends = overnights.map(({ alongRouteM }) => alongRouteM);
  return [...ends, routeDistanceM].map((toM, index) => [ends[index - 1] ?? 0, toM]);
}

/** The stops of each day. One that no leg leads to, such as a skipped one, goes by its mile and keeps its place. */
export function stopsByDay<Stop extends ItineraryStop>(
  stops: readonly Stop[],
  overnights: readonly Overnight[],
  days: readonly Day[],
): Stop[][] {
  const dayOf = new Map(days.flatMap(({ legs, index }) => legs.map(({ to }) => [to.id, index])));
  const endsM = overnights.map(({ alongRouteM }) => alongRouteM);
  const byDay = Array.from({ length: overnights.length + 1 }, (): Stop[] => []);
  let day = 0;
  stops.forEach((stop, at) => {
    const nextDriven = stops.find(({ id }, other) => other >= at && dayOf.has(id));
    const latest = dayOf.get(nextDriven?.id ?? '') ?? overnights.length;
    day = Math.max(
      day,
      nextDriven === stop ? latest : Math.min(latest, bisectLeft(endsM, stop.place.alongRouteM)),
    );
    byDay[day]!.push(stop);
  });
  return byDay;
}

/** The legs by the id of the stop, overnight or destination that they lead to: several where they pass vias. */
export function legsLeadingTo(legs: readonly TimedLeg[]): Map<string, TimedLeg[]> {
  const leads = new Map<string, TimedLeg[]>();
  let first = 0;
  legs.forEach(({ to }, at) => {
    if (to.kind === 'via') return;
    leads.set(to.id, legs.slice(first, at + 1));
    first = at + 1;
  });
  return leads;
}

import { least, range, sort } from 'd3-array';

import { targetOf } from '@/lib/places/target';
import { lineOf } from '@/lib/geo/routeLine';

import { findLegs } from './legs';
import { stayOf } from './stays';
import type { DrivePlan, ItineraryStop, Waypoint } from './types';

/** A via or an overnight may change places with this many stops, within this distance along the route. */
const NEARBY_STOPS = 3;
const NEARBY_M = 50_000;
const WORTH_MOVING_S = 120;

export const overnightId = (night: number) => `overnight-${night}`;

export const isDriven = ({ outcome }: ItineraryStop) => outcome !== 'skipped';

export function stopWaypoint(stop: ItineraryStop): Waypoint {
  const { id, place } = stop;
  const { name, state } = place;
  const { lat, lon } = targetOf(stop);
  return { id, kind: 'stop', name, state, lat, lon, alongM: place.alongRouteM, stayS: stayOf(stop) };
}

/** The start, the vias and overnights in driving order, and the destination. */
export function fixedWaypoints({ route, vias = [], overnights = [] }: DrivePlan): Waypoint[] {
  const line = lineOf(route);
  const onLine = (kind: Waypoint['kind'], alongM: number, id: string = kind, name = ''): Waypoint => ({
    ...line.pointAt(alongM),
    id,
    kind,
    name,
    alongM,
    stayS: 0,
  });
  let reachedM = 0;
  const passed = vias.map((via, index) => {
    reachedM = line.passesAt(line.locate(via).alongM).find((alongM) => alongM >= reachedM) ?? reachedM;
    return onLine('via', reachedM, `via-${index}`, via.label);
  });
  const nights = overnights.map(({ label, lat, lon, alongRouteM }, index) => ({
    ...onLine('overnight', alongRouteM, overnightId(index), label),
    lat,
    lon,
  }));
  return [
    onLine('start', 0),
    ...sort([...passed, ...nights], ({ alongM }) => alongM),
    onLine('destination', line.lengthM),
  ];
}

/** Where the drive first passes the waypoint, unless that would part two stops on one side road. */
async function slotFor(plan: DrivePlan, order: readonly Waypoint[], first: number, fixed: Waypoint) {
  const beyond = order.findIndex(({ alongM }, index) => index >= first && alongM > fixed.alongM);
  const usual = beyond < 0 ? order.length - 1 : beyond;
  const slots = range(
    Math.max(first, usual - NEARBY_STOPS),
    Math.min(order.length, usual + NEARBY_STOPS + 1),
  ).filter((slot) =>
    order
      .slice(Math.min(slot, usual), Math.max(slot, usual))
      .every(({ alongM }) => Math.abs(alongM - fixed.alongM) < NEARBY_M),
  );
  if (slots.length === 1) return usual;
  const legs = await findLegs(
    plan,
    slots.flatMap((slot) => [
      [order[slot - 1]!, fixed],
      [fixed, order[slot]!],
      [order[slot - 1]!, order[slot]!],
    ]),
  );
  return least(slots, (slot: number) => {
    const [there, onward, direct] = legs.slice(3 * slots.indexOf(slot));
    return there!.durationS + onward!.durationS - direct!.durationS + Math.abs(slot - usual) * WORTH_MOVING_S;
  })!;
}

/** The stops in their order, with the fixed waypoints among them in theirs. */
export async function mergeWaypoints(plan: DrivePlan, fixed: readonly Waypoint[]): Promise<Waypoint[]> {
  const order = [fixed[0]!, ...plan.stops.filter(isDriven).map(stopWaypoint), fixed.at(-1)!];
  let slot = 0;
  for (const waypoint of fixed.slice(1, -1)) {
    slot = await slotFor(plan, order, slot + 1, waypoint);
    order.splice(slot, 0, waypoint);
  }
  return order;
}

import { least } from 'd3-array';

import { bearingTo, distanceM, RADIANS, type LatLon } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import { isLoop } from '@/lib/planner/trip';
import type { Fix } from '@/lib/position/types';
import type { Quest, Stop } from '@/lib/quest/types';
import type { RoadStop } from '@/lib/roads/types';

import { DESTINATION, findOvernight, type Run } from './run';
import { targetOf } from '@/lib/places/target';

/** A phone at rest this near a stop is at it. */
const AT_STOP_M = 1500;
/** This near the start of a round trip, the way out and the way home cannot be told apart. */
const AT_HOME_M = 5000;
/** A moving phone's plan is made from the last such mark, so that it stays ready for some minutes. */
const MARK_EVERY_M = 5000;
const HEADING_OVER_M = 200;

export type Whereabouts = Pick<Fix, 'lat' | 'lon' | 'heading'>;

export interface Origin {
  /** Where the chosen road is followed from. */
  from: RoadStop;
  /** No waypoint up to this distance along the route may be sent. */
  behindM: number;
}

export const onLine = (line: RouteLine, alongM: number): RoadStop => ({ ...line.pointAt(alongM), alongM });

const passesBy = (line: RouteLine, point: LatLon) => line.passesAt(line.locate(point).alongM);
const firstFrom = (passes: number[], fromM: number) => passes.find((pass) => pass >= fromM) ?? passes.at(-1)!;

/** Where the route next passes the point, or else where it last did. */
export const nextPass = (line: RouteLine, point: LatLon, fromM: number) =>
  firstFrom(passesBy(line, point), fromM);

function runsToward(line: RouteLine, alongM: number, heading: number): boolean {
  const [from, to] = [line.pointAt(alongM - HEADING_OVER_M), line.pointAt(alongM + HEADING_OVER_M)];
  return Math.cos((bearingTo(from, to) - heading) * RADIANS) > 0;
}

function atStop(line: RouteLine, stop: Stop | undefined): Origin {
  if (!stop) return { from: onLine(line, 0), behindM: 0 };
  const { lat, lon } = targetOf(stop);
  const alongM = stop.place.alongRouteM;
  return { from: { lat, lon, alongM }, behindM: alongM };
}

/** Where the maps app will start from, as near as can be told. */
export function originOf(quest: Quest, line: RouteLine, run: Run, phone: Whereabouts | null): Origin {
  const { stops } = quest;
  const lastVisited = stops.findLast(({ outcome }) => outcome === 'visited');
  if (!phone) {
    // A round trip that may not have begun would otherwise lead straight to its own start.
    if (run[0] === DESTINATION && isLoop(quest)) return atStop(line, lastVisited);
    // A waypoint before the previous stop could turn the car round, so it is left out.
    const index = stops.findIndex(({ id }) => id === run[0]);
    const toM = (stops[index]?.place ?? findOvernight(quest, run[0]))?.alongRouteM ?? Infinity;
    const earlier = index < 0 ? stops.filter(({ place }) => place.alongRouteM < toM) : stops.slice(0, index);
    const origin = atStop(
      line,
      earlier.findLast(({ outcome }) => outcome !== 'skipped'),
    );
    const nightM = quest.overnights?.findLast(({ alongRouteM }) => alongRouteM < toM)?.alongRouteM ?? 0;
    return nightM > origin.behindM ? { from: onLine(line, nightM), behindM: nightM } : origin;
  }
  if (isLoop(quest) && !lastVisited && distanceM(phone, quest.start) < AT_HOME_M)
    return atStop(line, undefined);

  const { heading } = phone;
  const gapTo = (stop: Stop) => distanceM(phone, targetOf(stop));
  const nearest = least(stops, gapTo);
  if (nearest && heading === undefined && gapTo(nearest) < AT_STOP_M) return atStop(line, nearest);

  const passes = passesBy(line, phone);
  const facing = passes.filter((pass) => heading !== undefined && runsToward(line, pass, heading));
  const reachedM = (lastVisited?.place.alongRouteM ?? 0) - MARK_EVERY_M;
  const behindM = firstFrom(facing.length > 0 ? facing : passes, reachedM);
  return { from: onLine(line, behindM - (behindM % MARK_EVERY_M)), behindM };
}

import { cross, least, range, sort } from 'd3-array';

import { stopIfAborted } from '@/lib/time/abort';
import { forEachInSlices } from '@/lib/time/slices';

import { planItinerary } from './itinerary';
import { legTableOf } from './legs';
import { cheapestSlot, END, legSecondsOf, tourSeconds, type LegSeconds } from './tour';
import type { DrivePlan, ItineraryStop } from './types';
import { isDriven, stopWaypoint } from './waypoints';

/** Less than this is within what the estimates can tell apart. */
const WORTH_REORDERING_S = 300;
const WORTH_MOVING_S = 60;
const LONGEST_RUN = 3;
/** A new stop is tried this many places either side of where its mile puts it. */
const NEIGHBOURS = 4;

/** How many stops at the head of the list are over with, and so keep their places. */
export function doneCount(stops: readonly ItineraryStop[]): number {
  const firstOpen = stops.findIndex(({ outcome }) => !outcome);
  return firstOpen < 0 ? stops.length : firstOpen;
}

/** Moves short runs of points, either way round, until no move saves a minute. */
async function improve(legSeconds: LegSeconds, first: number[], fixed: number, signal?: AbortSignal) {
  let tour = first;
  for (let before: number[] = []; before !== tour;) {
    before = tour;
    await forEachInSlices(cross(range(fixed, tour.length), range(1, LONGEST_RUN + 1)), ([at, length]) => {
      stopIfAborted(signal);
      const run = tour.slice(at, at + length);
      const rest = tour.toSpliced(at, length);
      const [previous, next] = [rest[at - 1] ?? END, rest[at] ?? END];
      const nowS = legSeconds(previous, run[0]!) + legSeconds(run.at(-1)!, next) - legSeconds(previous, next);
      for (const way of [run, run.toReversed()]) {
        const { slot, addedS } = cheapestSlot(legSeconds, rest, way[0]!, way.at(-1)!, fixed);
        if (addedS > nowS - WORTH_MOVING_S) continue;
        const moved = rest.toSpliced(slot, 0, ...way);
        if (tourSeconds(legSeconds, moved) < tourSeconds(legSeconds, tour) - WORTH_MOVING_S) tour = moved;
      }
    });
  }
  return tour;
}

export interface QuickerOrder<Stop> {
  stops: Stop[];
  savedS: number;
  savedM: number;
}

/** A quicker order for the same stops, or null when theirs does not double back. */
export async function quickerOrder<Stop extends ItineraryStop>(
  plan: DrivePlan<Stop>,
): Promise<QuickerOrder<Stop> | null> {
  const driven = plan.stops.filter(isDriven);
  const fixed = doneCount(driven);
  if (driven.length - fixed < 2) return null;
  const legSeconds = legSecondsOf(await legTableOf(plan, driven.map(stopWaypoint)), driven.length);
  const byMile = range(fixed).concat(
    sort(range(fixed, driven.length), (at) => driven[at]!.place.alongRouteM),
  );
  const start = least([range(driven.length), byMile], (tour) => tourSeconds(legSeconds, tour))!;
  const tour = await improve(legSeconds, start, fixed, plan.signal);

  const stops = plan.stops.map((stop) => (isDriven(stop) ? driven[tour.shift()!]! : stop));
  const [now, reordered] = [await planItinerary(plan), await planItinerary({ ...plan, stops })];
  const savedS = now.driveS - reordered.driveS;
  return savedS < WORTH_REORDERING_S ? null : { stops, savedS, savedM: now.distanceM - reordered.distanceM };
}

/**
 * The stops with one of them moved to where it adds least driving, or null when it is there already. A place's
 * mile can mislead, since its side road may leave the route well before or after it.
 */
export async function placeByRoad<Stop extends ItineraryStop>(
  plan: DrivePlan<Stop>,
  stopId: string,
): Promise<Stop[] | null> {
  const driven = plan.stops.filter(isDriven);
  const at = driven.findIndex(({ id }) => id === stopId);
  const stop = driven[at];
  if (!stop || driven.length < 2) return null;
  const from = Math.max(0, at - NEIGHBOURS);
  const others = driven.toSpliced(at, 1).slice(from, at + NEIGHBOURS);
  const legSeconds = legSecondsOf(
    await legTableOf(plan, [...others, stop].map(stopWaypoint)),
    others.length + 1,
  );
  const tourWith = (slot: number) => range(others.length).toSpliced(slot, 0, others.length);
  // The outermost neighbours stand for the rest of the drive, so the stop stays between them.
  const slots = range(
    Math.max(from > 0 ? 1 : 0, Math.min(at, doneCount(driven)) - from),
    others.length + (at + NEIGHBOURS < driven.length - 1 ? 0 : 1),
  );
  const best = least(
    slots,
    (slot: number) => tourSeconds(legSeconds, tourWith(slot)) + (slot === at - from ? 0 : WORTH_MOVING_S),
  )!;
  if (best === at - from) return null;
  const rest = plan.stops.filter((other) => other !== stop);
  return rest.toSpliced(best > 0 ? rest.indexOf(others[best - 1]!) + 1 : 0, 0, stop);
}

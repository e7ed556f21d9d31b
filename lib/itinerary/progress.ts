import { least, min } from 'd3-array';

import { distanceM, RADIANS, type LatLon } from '@/lib/geo/point';

import { headingOf, type Track, type TrackPosition } from './track';
import type { ItineraryStop } from './types';

/** Within this the person is at the stop, not past it. */
export const AT_STOP_M = 500;
const MOVED_M = 40;
/** Fixes that are farther apart than this say nothing of the heading, and anything may lie between them. */
const WATCHED_M = 2000;
const BACKWARDS_M = 300;
/** Farther from the drawn line, its bends are not the road's. */
const ON_ROAD_M = 250;

/** What speaks against a position. A jump takes three fixes against the heading, so that a hairpin causes none. */
const DOUBT = { perMetreOff: 1 / 150, heading: 3, beforeVisited: 5, jump: 8, unwatchedJump: 4, later: 0.1 };

interface Guess extends TrackPosition {
  doubt: number;
}

/** Where on the drive the phone is. It keeps the other guesses, which the next fixes may bear out. */
export interface Progress extends TrackPosition {
  track: Track;
  fix: LatLon;
  guesses: Guess[];
}

type Fix = LatLon & { heading?: number };

function doubtOfMove(advanceM: number, movedM: number): number {
  if (advanceM < -BACKWARDS_M) return DOUBT.jump;
  const oddness = Math.abs(advanceM - movedM) / (WATCHED_M + movedM);
  return Math.min(oddness, movedM > WATCHED_M ? DOUBT.unwatchedJump : DOUBT.jump);
}

/**
 * Null away from the drive. Where it passes more than once, the heading, the fixes before and the visited stops
 * tell which pass this is; with none of them, it is the first.
 */
export function followDrive(
  track: Track,
  stops: readonly ItineraryStop[],
  fix: Fix,
  before: Progress | null,
): Progress | null {
  const movedM = before ? distanceM(before.fix, fix) : 0;
  const isWatched = before !== null && movedM > MOVED_M && movedM < WATCHED_M;
  const heading = fix.heading ?? (isWatched ? headingOf(before.fix, fix) : undefined);
  const visited = new Set(stops.filter(({ outcome }) => outcome === 'visited').map(({ id }) => id));
  const lastVisited = track.legs.findLastIndex(({ to }) => visited.has(to.id));
  // Another itinerary counts its metres differently, but shares the route.
  const metres = before?.track === track ? 'drivenM' : 'alongRouteM';

  const guesses = track.positionsNear(fix).map((position): Guess => {
    const { offM, legIndex, drivenM } = position;
    const turn = heading === undefined ? 0 : (1 - Math.cos((heading - position.heading) * RADIANS)) / 2;
    const history = min(
      before?.guesses ?? [],
      (guess) => guess.doubt + doubtOfMove(position[metres] - guess[metres], movedM),
    );
    const doubt =
      (history ?? (DOUBT.later * drivenM) / (track.legEndsM.at(-1) || 1)) +
      offM * DOUBT.perMetreOff +
      (offM < ON_ROAD_M ? turn * DOUBT.heading : 0) +
      (legIndex <= lastVisited ? DOUBT.beforeVisited : 0);
    return { ...position, doubt };
  });
  const best = least(guesses, ({ doubt }) => doubt);
  if (!best) return null;
  return {
    ...best,
    track,
    fix,
    guesses: guesses.map((guess) => ({ ...guess, doubt: guess.doubt - best.doubt })),
  };
}

/** How far the drive still is to each waypoint, by its id. It is negative for those that are behind. */
export function distancesAhead({ track, drivenM }: Progress): Map<string, number> {
  return new Map(track.legs.map(({ to }, index) => [to.id, track.legEndsM[index]! - drivenM]));
}

/** The stops with no outcome: those that are behind, and the first that is not. */
export function openStops<Stop extends ItineraryStop>(stops: readonly Stop[], progress: Progress | null) {
  const ahead = progress && distancesAhead(progress);
  const isPassed = ({ id }: Stop) => (ahead?.get(id) ?? 0) < -AT_STOP_M;
  const open = stops.filter(({ outcome }) => !outcome);
  return { passed: open.filter(isPassed), next: open.find((stop) => !isPassed(stop)) };
}

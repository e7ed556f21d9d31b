import { least, min } from 'd3-array';

import { choosePicks } from '@/lib/discovery/picks';
import type { Discovery, PickedPlace, Stretch } from '@/lib/discovery/types';
import { bearingTo, distanceM, RADIANS, type LatLon } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';

import type { Track, TrackPosition } from './track';
import type { ItineraryStop } from './types';

/** A short leg may be all car park. */
const SLOWEST_HOUR_M = 60_000;
/** Until then the person may just be planning at home. */
const UNDER_WAY_M = 3000;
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
  const heading = fix.heading ?? (isWatched ? bearingTo(before.fix, fix) : undefined);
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

const latest = new WeakMap<
  RouteLine,
  { inputs: unknown[]; progress: Progress | null; lastSeen: Progress | null }
>();

/** `followDrive` for every screen that shows one route, remembering in memory where the phone last was on it. */
export function progressOn(track: Track, stops: readonly ItineraryStop[], fix: Fix) {
  const inputs = [track, stops, fix];
  const known = latest.get(track.route);
  if (known?.inputs.every((input, at) => input === inputs[at])) return known.progress;
  const progress = followDrive(track, stops, fix, known?.lastSeen ?? null);
  latest.set(track.route, { inputs, progress, lastSeen: progress ?? known?.lastSeen ?? null });
  return progress;
}

/** The progress, once the start is left behind. */
export const onceUnderWay = (progress: Progress | null) =>
  progress && progress.drivenM > UNDER_WAY_M ? progress : undefined;

/** About the next hour of the route, at the speed of the leg being driven. */
function nextHour({ track, legIndex, alongRouteM }: Progress): Stretch {
  const { distanceM, durationS } = track.legs[legIndex]!;
  return [alongRouteM, alongRouteM + Math.max(SLOWEST_HOUR_M, (3600 * distanceM) / durationS || 0)];
}

export function picksOfNextHour(places: readonly Discovery[], progress: Progress): PickedPlace[] {
  const [fromM, toM] = nextHour(progress);
  return choosePicks(places.filter(({ alongRouteM }) => alongRouteM >= fromM && alongRouteM <= toM));
}

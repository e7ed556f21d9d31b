import type { FailureKind } from '@/lib/places/failure';
import type { Category, Place } from '@/lib/places/types';
import type { RoadDetour } from '@/lib/roads/types';

export const RANGES = [5, 15, 25] as const;
export type RangeMiles = (typeof RANGES)[number];

export const SEGMENTS = ['first', 'middle', 'last'] as const;
export type Segment = (typeof SEGMENTS)[number];

export interface Scope {
  rangeMiles: RangeMiles;
  categories: readonly Category[];
}

/** A place measured against a route. Around a single point, `offRouteM` is the distance to it. */
export interface MeasuredPlace extends Place {
  offRouteM: number;
  alongRouteM: number;
  segment: Segment;
  state: string | null;
  /** Higher is more worth a stop. */
  score: number;
}

export interface Discovery extends MeasuredPlace {
  category: Category;
  /**
   * What a visit adds by the bundled roads, or around a point the drive there. Absent until worked out,
   * null where no road is known.
   */
  detour?: RoadDetour | null;
  /** It has no detour because its road is usually closed in the drive's month. */
  isBehindClosure?: boolean;
  /** How many minor places are listed under this one. `Filter.under` shows them. */
  foldedCount?: number;
}

export type Stretch = [fromM: number, toM: number];

/** Narrows what is shown of a scope. It never changes what is searched for. */
export interface Filter {
  segment: Segment | null;
  /** Any part of the route, such as one day's drive. */
  stretch: Stretch | null;
  /** A state's name, or "Unknown". */
  state: string | null;
  categories: readonly Category[] | null;
  /** Words of the name or the kind, as typed. */
  name: string;
  /** A place's id, for that place and those folded under it. */
  under: string | null;
}

export interface Query {
  scope: Scope;
  filter: Filter;
}

/** What each choice of a filter would find, with the other filters left as they are. */
export interface Counts {
  /** A place on a road that is driven twice may count in two thirds. */
  segments: Record<Segment | 'all', number>;
  categories: Record<Category, number>;
  /** In driving order, "Unknown" last. */
  states: { state: string; count: number }[];
  /** With no filter at all. */
  inScope: number;
}

export interface PickedPlace {
  place: Discovery;
  reason: string;
}

export interface Findings {
  /** The best places that pass the filter, in no order. */
  discoveries: Discovery[];
  /** Minor places that are listed under another, not in rows of their own. */
  folded: Discovery[];
  /** How many pass the filter, whether listed, folded or left out. */
  found: number;
  counts: Counts;
  picks: PickedPlace[];
  /** There will be picks once the detours are known, so a screen keeps room for them. */
  arePicksPending: boolean;
  /** Places worth a trip that lie just beyond the range. */
  sideTrips: Discovery[];
}

export interface SearchProgress {
  isRunning: boolean;
  /** Running, and past what the phone holds: the only time to show a spinner. */
  isAskingServer: boolean;
  chunksDone: number;
  chunksTotal: number;
  /** What the place server has yet to answer for. Empty when none is set. */
  unsearched: Stretch[];
  /** The latest failure: being waited out while running, else the cause of what is unsearched. */
  failure: FailureKind | null;
  /** That failure was 15 s of silence. */
  hasTimedOut: boolean;
  /** When a search that is waiting out a failure goes on. */
  pausedUntil: number | null;
  /** When the oldest server answer in use was fetched; null before the first. */
  oldestAnswerAt: number | null;
}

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
  /** What a visit adds by the bundled roads: absent until worked out, null where no road is known. */
  detour?: RoadDetour | null;
}

export type Stretch = [fromM: number, toM: number];

export interface Findings {
  discoveries: Discovery[];
  /** How many places were in scope before the best were chosen. */
  found: number;
  unsearched: Stretch[];
}

export interface SearchProgress {
  isRunning: boolean;
  chunksDone: number;
  chunksTotal: number;
  /** The latest failure: being waited out while running, else the cause of what is unsearched. */
  failure: FailureKind | null;
  /** When the oldest answer in use was fetched; null before the first. */
  oldestAnswerAt: number | null;
}

import { createGround, type Ground } from '@/lib/discovery/ground';
import {
  NO_FINDINGS,
  NOT_RUNNING,
  QUEST_CAP,
  searchPlaces,
  type SearchOptions,
} from '@/lib/discovery/search';
import type { Position } from '@/lib/geo/point';
import { createRouteLine } from '@/lib/geo/routeLine';
import { CATEGORIES, type PlaceService } from '@/lib/places/types';
import { createMemoryStore } from '@/lib/storage/keyValue';

import { createFastClock } from './fakePlaces';

export const groundOf = (places: PlaceService, clock = createFastClock(), files = createMemoryStore()) =>
  createGround({ places, clock, files });

export const within = (rangeMiles: 5 | 15 | 25) => ({ rangeMiles, categories: CATEGORIES });

/** Runs a search to its end. `seen` goes on following it. */
export async function findAlong(
  ground: Ground,
  path: readonly Position[],
  options: Partial<SearchOptions> = {},
) {
  const seen = { ...NO_FINDINGS, progress: NOT_RUNNING };
  const search = searchPlaces({
    ground,
    line: createRouteLine(path),
    scope: within(15),
    cap: QUEST_CAP,
    onChange: (findings, progress) => Object.assign(seen, findings, { progress }),
    ...options,
  });
  await search.done;
  return { seen, search };
}

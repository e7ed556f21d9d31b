import { sort } from 'd3-array';

import type { LatLon } from '@/lib/geo/point';
import type { Guide } from '@/lib/places/atlas/guide';
import type { PlaceService, SearchResult } from '@/lib/places/types';

import { distanceToNearestM } from './nameSearch';
import type { Query } from './query';
import { loadSuggestions, type Suggest } from './suggestions';

/** Undefined for coordinates, links and all else that is read on the phone alone. */
export const serverTextOf = (query: Query) => ('serverText' in query ? query.serverText : undefined);

/** The one text search. `near` is one point, or a few along a route. */
export function createSearch({ guide, places }: { guide: Guide; places: Pick<PlaceService, 'search'> }) {
  let loading: Promise<Suggest> | undefined;
  return {
    /** Loads once, and gives the function that answers each keystroke. */
    prepare: () => (loading ??= loadSuggestions(guide)),

    /** Only for a submitted search: search servers forbid being asked as people type. */
    async askServer(
      query: Query,
      near: readonly LatLon[] = [],
      signal?: AbortSignal,
    ): Promise<SearchResult[]> {
      const text = serverTextOf(query);
      if (!text) return [];
      const answers = await places.search(text, near[Math.floor(near.length / 2)], signal);
      // The server knows only the middle of a route.
      return near.length > 1 ? sort(answers, (answer) => distanceToNearestM(answer, near)) : answers;
    },
  };
}

export type Search = ReturnType<typeof createSearch>;

import { z } from 'zod';

import { foldText } from '@/lib/format/text';
import { distanceM } from '@/lib/geo/point';
import type { SearchResult } from '@/lib/places/types';

const MAX_RECENTS = 8;
/** The bundled list and the search service put the centre of one town in slightly different spots. */
const SAME_NAMED_PLACE_M = 5000;

const recentsSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    kind: z.string(),
    state: z.string().nullable(),
    lat: z.number(),
    lon: z.number(),
    tags: z.record(z.string(), z.string()),
  }),
) satisfies z.ZodType<SearchResult[]>;

export const RECENTS_KEY = { name: 'recentPlaces', schema: recentsSchema };

export const isSamePlace = (a: SearchResult, b: SearchResult) =>
  a.name === b.name && distanceM(a, b) < SAME_NAMED_PLACE_M;

export function withRecent(recents: readonly SearchResult[], place: SearchResult): SearchResult[] {
  return [{ ...place, tags: {} }, ...recents.filter((recent) => !isSamePlace(recent, place))].slice(
    0,
    MAX_RECENTS,
  );
}

export function matchingRecents(recents: readonly SearchResult[], text: string): SearchResult[] {
  const typed = ` ${foldText(text)}`;
  return recents.filter(({ name, state }) => ` ${foldText(`${name} ${state ?? ''}`)}`.includes(typed));
}

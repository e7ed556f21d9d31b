import { z } from 'zod';

import { foldText } from '@/lib/format/text';
import { distanceM } from '@/lib/geo/point';
import { placeSchema } from '@/lib/places/placeSchema';
import type { SearchResult } from '@/lib/places/types';
import type { RecordKey } from '@/lib/storage/recordKey';

const MAX_RECENTS = 8;
/** The bundled list and the search service put the centre of one town in slightly different spots. */
const SAME_NAMED_PLACE_M = 5000;

const formatOne = z.array(
  z.looseObject({ id: z.string() }).transform((old) => ({
    ...old,
    category: null,
    source: old.id.startsWith('town/') ? 'towns' : 'osm',
  })),
);

export const RECENTS_KEY: RecordKey<SearchResult[]> = {
  name: 'recentPlaces',
  schema: z.array(
    placeSchema.extend({
      state: z.string().nullable(),
      locality: z.string().optional(),
      country: z.string().optional(),
    }),
  ),
  migrations: [formatOne.parse],
};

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

import { z } from 'zod';

import { isFiltering, isWithin } from '@/lib/discovery/filter';
import type { Query, RangeMiles } from '@/lib/discovery/types';
import { CATEGORIES } from '@/lib/places/types';

import { FINDINGS_MIGRATIONS } from '../migrations';
import { measuredPlaceSchema, scopeFields } from '../types';

const placesSchema = z.array(measuredPlaceSchema.extend({ category: z.enum(CATEGORIES) }));

const listSchema = z.object({
  ...scopeFields,
  routeIndex: z.int(),
  /** Tells a route from one that has since taken its index. Null in a list of release 1.1. */
  routeDistanceM: z.number().nullable(),
  /** The place server that was asked. Null in a list of release 1.1. */
  server: z.string().nullable(),
  /** `best` when the server answered for all the ground and some places were left out; `all` when none were. */
  holds: z.enum(['some', 'best', 'all']),
  /** Without those that only the guide knows, which is always at hand. */
  places: placesSchema,
});

/** The best places of one route and range, kept with the Quest so that it opens with no network and no cache. */
export type StoredList = z.infer<typeof listSchema>;

export const listPart = (routeIndex: number, rangeMiles: RangeMiles) => ({
  name: `places-${routeIndex}-${rangeMiles}`,
  schema: listSchema,
});

/** Release 1.1 kept one list for a whole Quest. It is read, and never written again. */
export const FIRST_LIST_PART = {
  name: 'findings',
  migrations: FINDINGS_MIGRATIONS,
  schema: z
    .object({
      ...scopeFields,
      routeIndex: z.int(),
      discoveries: placesSchema,
      found: z.int(),
      unsearched: z.array(z.unknown()),
    })
    .transform(({ discoveries: places, found, unsearched, ...rest }): StoredList => {
      const isFromServer = places.length > 0 && places.every(({ source }) => source !== 'sample');
      const holds = !isFromServer || unsearched.length > 0 ? 'some' : found > places.length ? 'best' : 'all';
      return { ...rest, places, holds, server: null, routeDistanceM: null };
    }),
};

/** Whether asking this server again could add nothing to what the query lists. */
export function isAnswerTo({ scope, filter }: Query, server: string, list: StoredList): boolean {
  if (list.holds === 'some' || (list.server ?? server) !== server || !isWithin(scope, list)) return false;
  return list.holds === 'all' || (isWithin(list, scope) && !isFiltering(filter));
}

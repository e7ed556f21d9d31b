import { z } from 'zod';

import { ROUTE_SOURCES, type Route } from './types';

const seasonalRoads = z.array(z.object({ name: z.string(), fromMonth: z.int(), toMonth: z.int() }));

export const routeSchema = z.object({
  source: z.enum(ROUTE_SOURCES),
  kind: z.enum(['fastest', 'scenic', 'other']),
  geometry: z.string().regex(/^[?-~]{2,}$/),
  distanceM: z.number(),
  durationS: z.number(),
  roads: z.array(z.string()),
  hasFerry: z.boolean(),
  hasToll: z.boolean(),
  hasUnpaved: z.boolean(),
  entersCanada: z.boolean(),
  startGapM: z.number(),
  destinationGapM: z.number(),
  viaGapsM: z.array(z.number()),
  isScenic: z.boolean(),
  scenicM: z.number(),
  scenicRoads: z.array(z.string()),
  closures: seasonalRoads,
  avoidedClosures: seasonalRoads,
}) satisfies z.ZodType<Route>;

type Essentials = Pick<Route, 'source' | 'geometry' | 'distanceM' | 'durationS'>;

/** A route that claims nothing beyond what is given. */
export const plainRoute = (known: Essentials & Partial<Route>): Route => ({
  kind: 'other',
  roads: [],
  hasFerry: false,
  hasToll: false,
  hasUnpaved: false,
  entersCanada: false,
  startGapM: 0,
  destinationGapM: 0,
  viaGapsM: [],
  isScenic: false,
  scenicM: 0,
  scenicRoads: [],
  closures: [],
  avoidedClosures: [],
  ...known,
});

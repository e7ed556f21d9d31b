import { z } from 'zod';

import { RANGES, SEGMENTS, type MeasuredPlace } from '@/lib/discovery/types';
import type { RouteLine } from '@/lib/geo/routeLine';
import { accessSchema, placeSchema, spotSchema } from '@/lib/places/placeSchema';
import { CATEGORIES, type Route } from '@/lib/places/types';

/** Far more than a Quest has; a damaged count must not start a read without end. */
const MOST_STORED_ROUTES = 20;

/** As many as Discoveries lists. */
export const MAX_STOPS = 300;
export const MAX_STOP_NOTE = 500;

export const scopeFields = { rangeMiles: z.literal(RANGES), categories: z.array(z.enum(CATEGORIES)).min(1) };

export const measuredPlaceSchema = placeSchema.extend({
  offRouteM: z.number(),
  alongRouteM: z.number(),
  segment: z.enum(SEGMENTS),
  state: z.string().nullable(),
  score: z.number(),
}) satisfies z.ZodType<MeasuredPlace>;

export const stopSchema = z.object({
  id: z.string(),
  place: measuredPlaceSchema,
  /** Null until the user says. */
  outcome: z.enum(['visited', 'skipped']).nullable(),
  /** Absent for the place's usual stay. */
  stayS: z.number().min(0).optional(),
  note: z.string().max(MAX_STOP_NOTE).optional(),
  /** How far along the route, from 0 to 1, the user put the stop on a road that is driven twice. */
  chosenFraction: z.number().optional(),
  /** Where Navigate leads: absent until looked up, null for the place itself. */
  access: accessSchema.nullable().optional(),
  /** The mapped parking that the user passed over for the place itself. */
  declinedAccess: accessSchema.optional(),
});

export const totalsSchema = z.object({ distanceM: z.number(), durationS: z.number() });

const overnightsSchema = z.array(spotSchema.extend({ alongRouteM: z.number() }));

/** How the Quest lay on a route that it has left, so that going back to that route restores it. */
const layoutSchema = z.object({
  /** Identifies the route. */
  routeDistanceM: z.number(),
  stops: z.array(z.object({ id: z.string(), alongRouteM: z.number() })),
  overnights: overnightsSchema.optional(),
});

/** All that a list needs. Routes and findings are large, so they are stored apart. */
export const questSchema = z.object({
  ...scopeFields,
  id: z.string(),
  name: z.string(),
  status: z.enum(['draft', 'active', 'saved', 'completed']),
  start: spotSchema,
  vias: z.array(spotSchema),
  destination: spotSchema,
  startDate: z.iso.date(),
  routeCount: z.int().min(1).max(MOST_STORED_ROUTES),
  routeIndex: z.int().min(0),
  routeDistanceM: z.number(),
  routeDurationS: z.number(),
  /** A few points of the route as a polyline, for thumbnails. */
  outline: z.string(),
  stops: z.array(stopSchema),
  /** The drive through the stops. Absent while it is the route's own. */
  totals: totalsSchema.optional(),
  /** The time that the user has for stops. */
  spareS: z.number().positive().optional(),
  /** When each day's drive starts, in minutes after local midnight. Absent for no clock times. */
  departureMinute: z.int().min(0).max(1439).optional(),
  /** Where each day but the last ends. */
  overnights: overnightsSchema.optional(),
  layouts: z.array(layoutSchema).optional(),
  /** The service's answers for places near a border, by place id. */
  stateAnswers: z.record(z.string(), z.string().nullable()),
  /** The free-start count with this Quest in it, so that charging twice changes nothing. */
  freeStart: z.int().nullable(),
  /** The active Quests that gave way to this one. Launch deletes no others. */
  replaces: z.array(z.string()).optional(),
  createdAt: z.number(),
  completedAt: z.number().nullable(),
});

/** What `quests.update` may change. The rest have actions of their own. */
export const questPatchSchema = questSchema
  .omit({
    id: true,
    name: true,
    status: true,
    stops: true,
    freeStart: true,
    replaces: true,
    completedAt: true,
  })
  .partial();

export type Stop = z.infer<typeof stopSchema>;
export type QuestPatch = z.infer<typeof questPatchSchema>;
export type Quest = z.infer<typeof questSchema>;

/** The large parts of the one Quest on screen. */
export interface OpenQuest {
  id: string;
  routes: Route[];
  /** The chosen route; `line.path` is its positions. */
  line: RouteLine;
}

export const MAX_QUEST_NAME = 60;
export const questNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_QUEST_NAME, `Use ${MAX_QUEST_NAME} characters or fewer.`);

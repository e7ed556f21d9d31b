import { z } from 'zod';

import { CATEGORIES, EFFORTS, PLACE_SOURCES, TIERS, type AccessPoint, type Place } from './types';

const point = { lat: z.number(), lon: z.number() };

export const spotSchema = z.object({ ...point, label: z.string() });

export const accessSchema = z.object({
  ...point,
  kind: z.enum(['trailhead', 'entrance', 'parking', 'visitor-centre']),
  name: z.string().nullable(),
}) satisfies z.ZodType<AccessPoint>;

/** What every stored place has, for the schemas that read one back. */
export const placeSchema = z.object({
  ...point,
  id: z.string(),
  name: z.string(),
  kind: z.string(),
  category: z.enum(CATEGORIES).nullable(),
  source: z.enum(PLACE_SOURCES),
  tags: z.record(z.string(), z.string()),
  guide: z
    .object({
      tier: z.literal(TIERS),
      effort: z.enum(EFFORTS),
      line: z.string().optional(),
      figureM: z.number().optional(),
      driveTo: accessSchema.optional(),
      isApproximate: z.boolean().optional(),
    })
    .optional(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).optional(),
}) satisfies z.ZodType<Place>;

export const outdoorPlaceSchema = placeSchema.extend({ category: z.enum(CATEGORIES) });

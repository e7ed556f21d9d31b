// What `questToGpx` writes for this app alone. Anyone can edit a file, so it is checked like any outside data.
import { z } from 'zod';

import { accessSchema, placeSchema } from '@/lib/places/placeSchema';
import { routeSchema } from '@/lib/places/route';
import { questSchema } from '@/lib/quest/types';
import { MAX_VIAS } from '@/lib/roads/types';

const MAX_STAY_S = 30 * 24 * 3600;
const MAX_DRIVE = { metres: 20_000_000, seconds: 100 * 24 * 3600 };

const point = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };
const spotSchema = z.object({ ...point, label: z.string().min(1).max(200) });

/** Undefined when the data is absent, damaged or too large: the file's plain GPX then stands alone. */
function readerOf<T>(schema: z.ZodType<T>, maxBytes: number) {
  return (json: string | undefined): T | undefined => {
    if (!json || new TextEncoder().encode(json).length > maxBytes) return undefined;
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      return undefined;
    }
  };
}

export const readTripData = readerOf(
  questSchema
    .pick({ startDate: true, rangeMiles: true, categories: true })
    .partial()
    .extend({
      start: spotSchema,
      vias: z.array(spotSchema).max(MAX_VIAS),
      destination: spotSchema,
      lengthM: z.number(),
      routeFacts: routeSchema.omit({ geometry: true, source: true }).extend({
        distanceM: z.number().positive().max(MAX_DRIVE.metres),
        durationS: z.number().positive().max(MAX_DRIVE.seconds),
      }),
    }),
  20_000,
);

// Small enough that a Quest with every stop at the limit still fits one record.
export const readStopData = readerOf(
  z.object({
    stayS: z.number().min(0).max(MAX_STAY_S).optional(),
    /** The place's own position, where the waypoint is at its parking. */
    pin: z.object(point).optional(),
    access: accessSchema.extend(point).nullable().optional(),
    declinedAccess: accessSchema.extend(point).optional(),
    place: placeSchema
      .omit({ name: true, lat: true, lon: true })
      .extend(
        z.object({ state: z.string().nullable(), score: z.number(), alongRouteM: z.number() }).partial()
          .shape,
      ),
  }),
  2500,
);

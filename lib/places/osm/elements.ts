import { z } from 'zod';

import type { LatLon } from '@/lib/geo/point';
import { ServiceFailure } from '@/lib/places/failure';
import { forEachInSlices } from '@/lib/time/slices';

import { ELEMENT_TYPES } from './kinds';
import { busy, check, readJson, SHORT_PAUSE_MS, type Reply } from './replies';

/** The server turns a repeated query away until the time that the first one declared has passed. */
const DUPLICATE_PAUSE_MS = 15_000;

const lat = z.number().min(-90).max(90);
const lon = z.number().min(-180).max(180);

/** Null stands for a point that was clipped away. */
export type Geometry = (LatLon | null)[];

const isWithin = (degrees: unknown, limit: number) =>
  typeof degrees === 'number' && degrees >= -limit && degrees <= limit;
const isVertex = (point: Partial<LatLon> | null) =>
  point === null || (isWithin(point.lat, 90) && isWithin(point.lon, 180));
// One check for the whole line: a schema for each vertex would hold the thread on a long boundary.
const geometry = z.custom<Geometry>((value) => Array.isArray(value) && value.every(isVertex));

const elementSchema = z.object({
  type: z.enum([...ELEMENT_TYPES, 'count']),
  id: z.int(),
  tags: z.record(z.string(), z.string()).default({}),
  lat: lat.optional(),
  lon: lon.optional(),
  center: z.object({ lat, lon }).optional(),
  bounds: z.object({ minlat: lat, minlon: lon, maxlat: lat, maxlon: lon }).optional(),
  geometry: geometry.optional(),
});
export type Element = z.infer<typeof elementSchema>;

const replySchema = z.object({ elements: z.array(z.unknown()), remark: z.string().optional() });

/** A reply with a remark is partial, however many elements it holds. */
export async function readElements(reply: Reply): Promise<Element[]> {
  if (reply.body.startsWith('<') && reply.body.includes('duplicate_query'))
    throw new ServiceFailure('busy', 'The same query was sent too often', DUPLICATE_PAUSE_MS);
  const { elements, remark } = readJson(reply, replySchema);
  if (remark) {
    throw /timed out|out of memory/.test(remark)
      ? new ServiceFailure('tooHeavy', remark, SHORT_PAUSE_MS)
      : busy(remark);
  }
  const checked: Element[] = [];
  await forEachInSlices(elements, (element) => checked.push(check(element, elementSchema)), 'rows');
  return checked;
}

export const idOf = ({ type, id }: Element) => `${type}/${id}`;

export function middleOf({ lat, lon, center, bounds }: Element): LatLon | null {
  if (lat !== undefined && lon !== undefined) return { lat, lon };
  if (!bounds) return center ?? null;
  return { lat: (bounds.minlat + bounds.maxlat) / 2, lon: (bounds.minlon + bounds.maxlon) / 2 };
}

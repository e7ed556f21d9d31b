import { readFileSync, statSync } from 'node:fs';
import { z } from 'zod';

import { wrapLon, type Position } from '@/lib/geo/point';
import { encodePath } from '@/lib/geo/polyline';
import { lineOf } from '@/lib/geo/routeLine';
import { plainRoute } from '@/lib/places/route';
import type { Route } from '@/lib/places/types';

const MAX_FILE_BYTES = 50_000_000;
const MAX_ROUTE_M = 10_000_000;

const containerSchema = z.object({
  type: z.string(),
  coordinates: z.unknown().optional(),
  geometry: z.unknown().optional(),
  features: z.array(z.unknown()).default([]),
  geometries: z.array(z.unknown()).default([]),
});
const pathSchema = z
  .array(z.tuple([z.number().min(-360).max(360), z.number().min(-90).max(90)], z.unknown()))
  .min(2);

function lineStringsIn(json: unknown): unknown[] {
  const { data } = containerSchema.safeParse(json);
  if (!data) return [];
  if (data.type === 'LineString') return [data.coordinates];
  if (data.type === 'MultiLineString') return [data.coordinates].flat();
  return [data.geometry, ...data.features, ...data.geometries].flatMap(lineStringsIn);
}

function readJson(file: string): unknown {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats || stats.isDirectory()) throw new Error(`${file}: no such file.`);
  if (stats.size > MAX_FILE_BYTES) throw new Error(`${file} is over 50 MB.`);
  const text = new TextDecoder().decode(readFileSync(file));
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`${file} is not JSON in UTF-8: ${(cause as Error).message}`, { cause });
  }
}

export function readRouteFile(file: string): Route {
  const lines = lineStringsIn(readJson(file));
  if (lines.length !== 1)
    throw new Error(`${file} must hold one LineString; it holds ${lines.length || 'none'}.`);
  const path = pathSchema.safeParse(lines[0]);
  if (!path.success) {
    const [index] = path.error.issues[0]?.path ?? [];
    const fault =
      typeof index === 'number' ? `position ${index + 1} is not` : 'the line needs two or more positions as';
    throw new Error(`${file}: ${fault} [longitude, latitude] in degrees.`);
  }
  const geometry = encodePath(path.data.map(([lon, lat]): Position => [wrapLon(lon), lat]));
  const route = plainRoute({ source: 'file', geometry, distanceM: 0, durationS: 0 });
  route.distanceM = lineOf(route).lengthM;
  if (route.distanceM === 0) throw new Error(`${file}: the line has no length.`);
  if (route.distanceM > MAX_ROUTE_M) throw new Error(`${file}: the route is longer than 10,000 km.`);
  return route;
}

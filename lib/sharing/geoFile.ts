import { z } from 'zod';

import { wrapLon, type LatLon } from '@/lib/geo/point';

import { checkFileSize, FileRefusal } from './fileRefusal';
import { fileText } from './fileText';
import { readXmlFile } from './xmlFile';

const ZIP_MARK = 'PK\u0003\u0004';
const MAX_NESTING = 10;

const stripHtml = (html: string) => html.replace(/<br\b[^<>]*>|<\/p>/gi, '\n').replace(/<[^<>]*>/g, '');
const words = z
  .union([z.string(), z.object({ value: z.string() }).transform(({ value }) => stripHtml(value))])
  .optional()
  .catch(undefined);

const propertiesSchema = z
  .object({
    name: words,
    title: words,
    desc: words,
    description: words,
    cmt: words,
    ord_data: words,
    _gpxType: words,
    coordinateProperties: z
      .object({ times: z.array(z.unknown()) })
      .optional()
      .catch(undefined),
  })
  .catch({})
  .transform((raw) => ({
    name: (raw.name ?? raw.title ?? '').trim(),
    note: raw.desc ?? raw.description ?? raw.cmt ?? '',
    /** What this app wrote for itself, as JSON. */
    appData: raw.ord_data,
    /** A GPX route: points to drive between, where a track is the road itself. */
    isRoutePoints: raw._gpxType === 'rte',
    /** Its segments are one journey, whatever gaps lie between them. */
    isRecording: raw._gpxType === 'trk' || raw.coordinateProperties !== undefined,
    times: raw.coordinateProperties?.times.flat() ?? [],
  }));

const list = z.array(z.unknown()).catch([]);
const containerSchema = z.object({
  type: z.string(),
  properties: z.unknown().optional(),
  geometry: z.unknown().optional(),
  coordinates: list,
  features: list,
  geometries: list,
});

export interface FilePoint extends LatLon {
  /** Milliseconds since 1970, or NaN. */
  t: number;
}

export interface FileShape extends Omit<z.infer<typeof propertiesSchema>, 'times' | 'isRecording'> {
  points: FilePoint[];
}

export interface GeoFile {
  title: string;
  lines: FileShape[];
  /** Each has one point. */
  waypoints: FileShape[];
  routePointNames: string[];
}

function toPoints(positions: readonly unknown[], times: readonly unknown[]): FilePoint[] {
  return positions.map((position, index) => {
    const [lon, lat]: unknown[] = Array.isArray(position) ? position : [];
    if (typeof lon !== 'number' || typeof lat !== 'number' || !(Math.abs(lon) <= 360 && Math.abs(lat) <= 90))
      throw new FileRefusal(`Its position ${index + 1} is not [longitude, latitude] in degrees.`);
    return { lat, lon: wrapLon(lon), t: Date.parse(String(times[index] ?? '')) };
  });
}

function shapesIn(json: unknown, inherited: unknown, depth: number): FileShape[] {
  const { data } = containerSchema.safeParse(json);
  if (!data || depth > MAX_NESTING) return [];
  const { times, isRecording, ...described } = propertiesSchema.parse(data.properties ?? inherited);
  const shapeOf = (positions: unknown[]) => ({ ...described, points: toPoints(positions, times) });
  const lineOf = (positions: unknown) => {
    if (Array.isArray(positions) && positions.length >= 2) return shapeOf(positions);
    throw new FileRefusal('The line needs two or more positions as [longitude, latitude] in degrees.');
  };
  if (data.type === 'Point') return [shapeOf([data.coordinates])];
  if (data.type === 'LineString') return [lineOf(data.coordinates)];
  if (data.type === 'MultiLineString')
    return (isRecording ? [data.coordinates.flat()] : data.coordinates).map(lineOf);
  return [data.geometry, ...data.features, ...data.geometries].flatMap((inner) =>
    shapesIn(inner, data.type === 'Feature' ? data.properties : inherited, depth + 1),
  );
}

function readJsonFile(text: string) {
  try {
    return { json: JSON.parse(text) as unknown, title: '', routePointNames: [] };
  } catch (cause) {
    const message = text.startsWith('{')
      ? 'damaged or cut short. Export it again'
      : 'not GPX, KML or GeoJSON';
    throw new FileRefusal(`The file is ${message}.`, { cause });
  }
}

/** The lines and waypoints of a GPX, KML or GeoJSON file, told apart by content. Throws a `FileRefusal`. */
export function readGeoFile(bytes: Uint8Array): GeoFile {
  checkFileSize(bytes.length);
  const text = fileText(bytes).trim();
  if (text === '') throw new FileRefusal('The file is empty.');
  if (text.startsWith(ZIP_MARK))
    throw new FileRefusal('The file is a KMZ or other zip. Unzip it, or export KML or GPX.');
  const { json, ...names } = text.startsWith('<') ? readXmlFile(text) : readJsonFile(text);
  const shapes = shapesIn(json, undefined, 0);
  return {
    ...names,
    lines: shapes.filter(({ points }) => points.length > 1),
    waypoints: shapes.filter(({ points }) => points.length === 1),
  };
}

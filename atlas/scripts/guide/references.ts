import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import Flatbush from 'flatbush';

import { distanceM, METRES_PER_DEGREE, RADIANS, type LatLon } from '@/lib/geo/point';

/** A named point of a public list. */
export interface Reference extends LatLon {
  name: string;
  /** The list's own word for what it is, which may be empty. */
  type: string;
  list: string;
  figureFt?: number;
}

export type NearbyReference = Reference & { awayM: number };
export type FindNear = (point: LatLon, radiusM: number) => NearbyReference[];

type Row = Record<string, string | undefined>;

const FEET_PER_METRE = 3.28084;

/** Each list's name in the guide, its file, and the columns that it spells its own way. */
const LISTS: [list: string, file: string, rename: (row: Row) => Row][] = [
  ['gnis', 'places/gnis-outdoor.tsv', (row) => ({ type: row.class })],
  ['gnis', 'reference/gnis-terrain.tsv.gz', (row) => ({ type: row.class })],
  ['gnis', 'reference/gnis-beaches-coastal.tsv.gz', () => ({ type: 'beach' })],
  [
    'gnis',
    'reference/summits-gnis-2021.tsv.gz',
    (row) => ({ type: 'summit', feet: String(Number(row.elevation_m) * FEET_PER_METRE) }),
  ],
  ['usgs-falls', 'reference/waterfalls-usgs.tsv.gz', (row) => ({ type: 'falls', feet: row.total_height_ft })],
  ['natural-earth', 'reference/lakes-natural-earth.tsv.gz', () => ({ type: 'lake' })],
  ['pad-us', 'reference/parks-forests-points.tsv.gz', (row) => ({ type: row.kind })],
  ['wikidata', 'reference/state-parks-wikidata.tsv.gz', () => ({ type: 'state park' })],
  ['usfs', 'reference/usfs-recreation-sites.tsv.gz', () => ({})],
  ['nps', 'places/nps-units.json', () => ({ type: 'park' })],
  ['nps', 'reference/nps-api-points.tsv.gz', () => ({})],
  ['nps', 'reference/nps-pois-2014.tsv.gz', () => ({})],
  [
    'ca-coast',
    'reference/ca-coastal-access.tsv.gz',
    (row) => ({ name: row.NameMobileWeb, type: 'beach access', lat: row.LATITUDE, lon: row.LONGITUDE }),
  ],
  [
    'wikipedia',
    'reference/wikipedia-west.tsv.gz',
    (row) => ({ name: row.sub_name || row.title, type: row.category }),
  ],
];

function readRows(path: string): Row[] {
  const bytes = readFileSync(path);
  if (path.endsWith('.json')) return JSON.parse(bytes.toString()) as Row[];
  const text = (path.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
  const [header = [], ...lines] = text.split('\n').map((line) => line.split('\t'));
  return lines.map((cells) => {
    const row: Row = {};
    header.forEach((name, column) => (row[name] = cells[column]));
    return row;
  });
}

/** Indexes the public lists in the folder that `FIELD_DATA` names. Answers come nearest first. */
export function loadReferences(): FindNear {
  const folder = process.env.FIELD_DATA;
  if (!folder) throw new Error('Set FIELD_DATA to the folder of reference lists. See docs/guide.md.');
  const references = LISTS.flatMap(([list, file, rename]) =>
    readRows(join(folder, file)).flatMap((row): Reference[] => {
      const { name, type = '', lat, lon, feet } = Object.assign(row, rename(row));
      if (!name || !Number(lat) || !Number(lon)) return [];
      const figureFt = Math.round(Number(feet)) || undefined;
      return [{ name, type, list, lat: Number(lat), lon: Number(lon), figureFt }];
    }),
  );
  const index = new Flatbush(references.length);
  for (const { lat, lon } of references) index.add(lon, lat);
  index.finish();

  return (point, radiusM) => {
    const north = radiusM / METRES_PER_DEGREE;
    const east = north / Math.cos(point.lat * RADIANS);
    return index
      .search(point.lon - east, point.lat - north, point.lon + east, point.lat + north)
      .map((at) => ({ ...references[at]!, awayM: distanceM(point, references[at]!) }))
      .filter(({ awayM }) => awayM <= radiusM)
      .sort((a, b) => a.awayM - b.awayM);
  };
}

import { group, pairs } from 'd3-array';
import type { Feature, Geometry } from 'geojson';

import type { Bounds, Position } from '@/lib/geo/point';

export const WORLD: Bounds = [-180, -85, 180, 85];
export const NORTH_AMERICA: Bounds = [-180, 12, -51, 72];

type Properties = { minZoom: number } & Record<string, string | number>;
export type MapFeature = Feature<Geometry, Properties>;
export type Layers = Record<string, MapFeature[]>;

export const featureOf = (geometry: Geometry, properties: Properties): MapFeature => ({
  type: 'Feature',
  geometry,
  properties,
});
export const pointFeature = (coordinates: Position, properties: Properties) =>
  featureOf({ type: 'Point', coordinates }, properties);
export const linesFeature = (coordinates: Position[][], properties: Properties) =>
  featureOf({ type: 'MultiLineString', coordinates }, properties);

export function isInNorthAmerica([lon, lat]: Position): boolean {
  const [west, south, east, north] = NORTH_AMERICA;
  return lon > west + 1 && lon < east && lat > south && lat < north;
}

export function linesOf({ geometry }: Feature): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates as Position[]];
  return geometry.type === 'MultiLineString' ? (geometry.coordinates as Position[][]) : [];
}

export function polygonsOf({ geometry }: Feature): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates as Position[][]];
  return geometry.type === 'MultiPolygon' ? (geometry.coordinates as Position[][][]) : [];
}

const LONGEST_CUT_DEGREES = 0.02;

function cutCorners(line: Position[]): Position[] {
  const near = (from: Position, to: Position): Position => {
    const share = Math.min(0.25, LONGEST_CUT_DEGREES / Math.hypot(to[0] - from[0], to[1] - from[1]));
    return isInNorthAmerica(from)
      ? [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share]
      : from;
  };
  const cut = pairs(line).flatMap(([a, b]) => [near(a, b), near(b, a)]);
  const [first, last] = [line[0]!, line.at(-1)!];
  return String(first) === String(last) ? [...cut, cut[0]!] : [first, ...cut, last];
}

/** Rounds a shore or a river in North America (Chaikin's method), which would look angular from close by. */
export const smooth = (line: Position[]) => cutCorners(cutCorners(line));

/** Joins lines that meet end to end, so that simplifying does not drop the short ones and leave gaps. */
export function joinLines(lines: Position[][]): Position[][] {
  const ends = group(
    lines.flatMap((line) => [line[0], line.at(-1)].map((end) => ({ key: String(end), line }))),
    ({ key }) => key,
  );
  const unused = new Set(lines);
  function extend(chain: Position[]): Position[] {
    for (;;) {
      const key = String(chain.at(-1));
      const next = ends.get(key)?.find(({ line }) => unused.delete(line))?.line;
      if (!next) return chain;
      chain.push(...(String(next[0]) === key ? next : next.toReversed()).slice(1));
    }
  }
  return lines.flatMap((line) => (unused.delete(line) ? [extend(extend([...line]).reverse())] : []));
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { pairs, range } from 'd3-array';
import Flatbush from 'flatbush';
import type { FeatureCollection } from 'geojson';

import { boundsAround, boundsOf } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/point';
import { createRouteLine } from '@/lib/geo/routeLine';

import { linesOf } from './source';

const SAMPLE_M = 500;
const ON_BYWAY_M = 200;

/** Measures how many metres of a path lie on the designated byways of the field data. */
export function readBywayMeasure(fieldData: string): (path: Position[]) => number {
  const file = readFileSync(join(fieldData, 'reference', 'scenic-byways.geojson.gz'));
  const { features } = JSON.parse(gunzipSync(file).toString()) as FeatureCollection;
  const segments = features.flatMap(({ geometry }) => linesOf(geometry).flatMap((line) => pairs(line)));
  const index = new Flatbush(segments.length);
  for (const segment of segments) index.add(...boundsOf(segment));
  index.finish();
  return (path) => {
    const line = createRouteLine(path);
    const samples = range(SAMPLE_M / 2, line.lengthM, SAMPLE_M).map((alongM) => line.pointAt(alongM));
    const onByway = samples.filter((point) =>
      index
        .search(...boundsAround(point, ON_BYWAY_M))
        .some((id) => createRouteLine(segments[id]!).locate(point).offM <= ON_BYWAY_M),
    );
    return samples.length && (line.lengthM * onByway.length) / samples.length;
  };
}

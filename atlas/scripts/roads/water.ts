import { range } from 'd3-array';
import Flatbush from 'flatbush';
import type { Feature } from 'geojson';

import { boundsOf } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/point';
import { CELLS_PER_DEGREE, Water } from '@/lib/roads/graph';

import { boxesOf, offsetsOf, toGrid } from './sections';
import { linesOf } from './source';

const RUN_SEGMENTS = 12;
const NEAR_ROAD_CELLS = 0.4 * CELLS_PER_DEGREE;

/** The rivers and shores near roads. A shapefile's rings have their inside, here the water, on the right. */
export function toWaterSections(layers: Record<keyof typeof Water, Feature[]>, edgeBoxes: Uint8Array) {
  const roads = Flatbush.from(edgeBoxes.buffer);
  function isNearRoad(path: Position[]) {
    const [west, south, east, north] = boundsOf(path);
    return west > 0 && roads.neighbors((west + east) / 2, (south + north) / 2, 1, NEAR_ROAD_CELLS).length > 0;
  }
  const runs = (['river', 'lake', 'sea'] as const).flatMap((kind) =>
    layers[kind]
      .filter(({ properties }) => properties?.featurecla !== 'Lake Centerline')
      .flatMap(({ geometry }) => linesOf(geometry))
      .flatMap((line) =>
        range(0, line.length - 1, RUN_SEGMENTS).map((at) => line.slice(at, at + RUN_SEGMENTS + 1)),
      )
      .map((run) => run.map((position) => toGrid(position).map(Math.round) as Position))
      .filter(isNearRoad)
      .map((path) => ({ kind: Water[kind], path })),
  );
  const points = runs.map(({ path }) => path.flat());
  return {
    firstWaterPoint: offsetsOf(points),
    waterPoints: Uint16Array.from(points.flat()),
    waterKind: Uint8Array.from(runs, (run) => run.kind),
    waterBoxes: boxesOf(runs.map((run) => run.path)),
  };
}

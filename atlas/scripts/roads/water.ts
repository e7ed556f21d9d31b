import { range } from 'd3-array';
import Flatbush from 'flatbush';
import type { Feature } from 'geojson';

import { boundsOf } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/point';
import { CELLS_PER_DEGREE, SEPARATE_SHORES_KM, Water } from '@/lib/roads/graph';

import { boxesOf, offsetsOf, toGrid } from './sections';
import { linesOf } from './source';
import { lengthOf } from './tidy';

const RUN_SEGMENTS = 12;
const NEAR_ROAD_CELLS = 0.4 * CELLS_PER_DEGREE;
/** Natural Earth ranks the Columbia, Colorado, Snake and Tennessee at this or lower. */
const GREAT_RIVER_RANK = 5;

/** A place out in one of these is an island or a lighthouse, not the lake itself. */
const GREAT_LAKES = /^Lake (Superior|Michigan|Huron|Erie|Ontario)$/;

const riverKind = ({ properties }: Feature) =>
  Number(properties?.scalerank) <= GREAT_RIVER_RANK ? Water.greatRiver : Water.smallRiver;

/** The rivers and shores near roads. A shapefile's rings have their inside, here the water, on the right. */
export function toWaterSections(
  layers: Record<'rivers' | 'lakes' | 'ocean', Feature[]>,
  edgeBoxes: Uint8Array,
) {
  const roads = Flatbush.from(edgeBoxes.buffer);
  function isNearRoad(path: Position[]) {
    const [west, south, east, north] = boundsOf(path);
    return west > 0 && roads.neighbors((west + east) / 2, (south + north) / 2, 1, NEAR_ROAD_CELLS).length > 0;
  }
  const runs: { kind: number; km: number; path: Position[] }[] = [];
  let km = 0;
  function addRuns({ geometry }: Feature, kind: number) {
    for (const line of linesOf(geometry)) {
      km += SEPARATE_SHORES_KM;
      for (const start of range(0, line.length - 1, RUN_SEGMENTS)) {
        const run = line.slice(start, start + RUN_SEGMENTS + 1);
        const path = run.map((position) => toGrid(position).map(Math.round) as Position);
        if (isNearRoad(path)) runs.push({ kind, km, path });
        km += lengthOf(run) / 1000;
      }
    }
  }
  for (const river of layers.rivers)
    if (river.properties?.featurecla !== 'Lake Centerline') addRuns(river, riverKind(river));
  for (const lake of layers.lakes)
    addRuns(lake, GREAT_LAKES.test(lake.properties?.name) ? Water.sea : Water.lake);
  for (const sea of layers.ocean) addRuns(sea, Water.sea);

  const points = runs.map(({ path }) => path.flat());
  return {
    firstWaterPoint: offsetsOf(points),
    waterPoints: Uint16Array.from(points.flat()),
    waterKind: Uint8Array.from(runs, (run) => run.kind),
    waterKm: Uint32Array.from(runs, (run) => Math.round(run.km)),
    waterBoxes: boxesOf(runs.map((run) => run.path)),
  };
}

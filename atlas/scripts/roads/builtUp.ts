import { pairs } from 'd3-array';
import Flatbush from 'flatbush';
import type { Feature } from 'geojson';

import { boundsOf } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/point';

import { metresBetween } from './junctions';
import { linesOf } from './source';

const SAMPLE_M = 1000;
/** A town slows traffic by this share of what a large city does. */
const SMALL_TOWN = 0.45;
const LARGE_CITY_KM2 = 3000;

function isInside([x, y]: Position, sides: [Position, Position][]): boolean {
  let inside = false;
  for (const [a, b] of sides) {
    if (a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0])) inside = !inside;
  }
  return inside;
}

/** Measures how built-up the land along a path is, from 0 in open country to 1 in a large city. */
export function createBuiltUpMeasure(urbanAreas: Feature[]): (path: Position[]) => number {
  const index = new Flatbush(urbanAreas.length);
  const areas = urbanAreas.map(({ geometry, properties }) => {
    const rings = linesOf(geometry);
    index.add(...boundsOf(rings.flat()));
    const size = Math.min(1, Math.sqrt(Number(properties?.area_sqkm) / LARGE_CITY_KM2));
    return { sides: rings.flatMap((ring) => pairs(ring)), weight: SMALL_TOWN + (1 - SMALL_TOWN) * size };
  });
  index.finish();
  const weightAt = (at: Position) =>
    index
      .search(...at, ...at)
      .map((id) => areas[id]!)
      .find(({ sides }) => isInside(at, sides))?.weight ?? 0;

  return (path) => {
    let [weightedM, totalM] = [0, 0];
    for (const [a, b] of pairs(path)) {
      const metres = metresBetween(a, b);
      const samples = Math.ceil(metres / SAMPLE_M);
      for (let t = 0.5 / samples; t < 1; t += 1 / samples) {
        weightedM += (weightAt([a[0] + t * (b[0] - a[0]), a[1] + t * (b[1] - a[1])]) * metres) / samples;
      }
      totalM += metres;
    }
    return weightedM / totalM || 0;
  };
}

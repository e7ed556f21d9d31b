import { pairs } from 'd3-array';

import { decodePathInSlices } from '@/lib/geo/polyline';
import { mapInSlices } from '@/lib/time/slices';

import { createRouteLine, pointsAlong } from '../geo/routeLine';
import { chunkPath, type ChunkedPath } from './chunkedPath';
import { Flag, hasFlag, type Graph } from './graph';
import { edgesNear, ON_LINE_M } from './match';
import { edgeShape } from './shape';
import { sceneryOf } from './summary';
import type { RoadOptions, RoadScenery } from './types';
import type { Way } from './way';

const SAMPLE_M = 800;
/** Wide enough to know the real road from its sketch, and too narrow to count a road that only meets it. */
const ON_SKETCH_M = 1000;

/** The parts of an edge that a path drives. A route can end or turn round anywhere on a long edge, so it is sampled. */
function drivenParts(graph: Graph, edge: number, path: ChunkedPath): Way {
  const shape = createRouteLine(edgeShape(graph, edge));
  const count = Math.ceil(shape.lengthM / SAMPLE_M);
  const withinM = hasFlag(graph, edge, Flag.sketched) ? ON_SKETCH_M : ON_LINE_M;
  const isDriven = pointsAlong(shape, count).map((point) => path.passesNear(point, withinM).length > 0);
  return pairs(isDriven).flatMap(([first, second], sample) =>
    first && second ? { edge, from: sample / count, to: (sample + 1) / count } : [],
  );
}

export async function describeLine(
  graph: Graph,
  geometry: string,
  { month, signal }: RoadOptions,
): Promise<RoadScenery> {
  const path = await chunkPath(await decodePathInSlices(geometry, signal), signal);
  const listed = (await edgesNear(graph, path, signal)).filter(
    (edge) => graph.scenicName[edge] || graph.season[edge],
  );
  const parts = await mapInSlices(listed, signal, (edge) => drivenParts(graph, edge, path));
  return sceneryOf(graph, parts.flat(), month);
}

import { bisectRight } from 'd3-array';

import { mapInSlices } from '@/lib/time/slices';

import type { ChunkedPath } from './chunkedPath';
import { Flag, hasFlag, type Graph } from './graph';
import { ON_LINE_M, unmatchedStretches, type Match } from './match';
import { nearestRoad } from './nearby';

/** How a line's driving time is spread along it, by the atlas's speeds. */
export interface Timeline {
  totalS: number;
  secondsAt(alongM: number): number;
  /** The same, counting only road that nobody would miss: all but the scenic two-lane roads. */
  plainSecondsAt(alongM: number): number;
  /** The flags of the road driven there. */
  flagsAt(alongM: number): number;
}

const UNKNOWN_ROAD_MPS = 60 / 3.6;

export async function createTimeline(
  graph: Graph,
  path: ChunkedPath,
  match: Match,
  signal?: AbortSignal,
): Promise<Timeline> {
  const unmatched = await mapInSlices(unmatchedStretches(match, path.lengthM), signal, ({ fromM, toM }) => ({
    toM,
    edge: nearestRoad(graph, path.pointAt((fromM + toM) / 2), 2 * ON_LINE_M)?.edge,
  }));
  const [along, seconds, plainSeconds, flags] = [[0], [0], [0], [0]];
  const stretches = [...match.spans, ...unmatched, { toM: path.lengthM, edge: undefined }];
  for (const { toM, edge } of stretches.sort((a, b) => a.toM - b.toM)) {
    const last = along.length - 1;
    const isKnown = edge !== undefined && graph.metres[edge]! > 0;
    const tookS =
      (toM - along[last]!) / (isKnown ? graph.metres[edge]! / graph.seconds[edge]! : UNKNOWN_ROAD_MPS);
    const isScenic = isKnown && graph.scenery[edge]! > 0 && !hasFlag(graph, edge, Flag.freeway);
    along.push(toM);
    seconds.push(seconds[last]! + tookS);
    plainSeconds.push(plainSeconds[last]! + (isScenic ? 0 : tookS));
    flags.push(isKnown ? graph.flags[edge]! : 0);
  }

  const stretchAt = (alongM: number) => bisectRight(along, alongM, 1, along.length - 1);
  const reader = (values: number[]) => (alongM: number) => {
    const after = stretchAt(alongM);
    const t = Math.min(1, (alongM - along[after - 1]!) / (along[after]! - along[after - 1]!) || 0);
    return values[after - 1]! + t * (values[after]! - values[after - 1]!);
  };
  return {
    totalS: seconds[seconds.length - 1]!,
    secondsAt: reader(seconds),
    plainSecondsAt: reader(plainSeconds),
    flagsAt: (alongM) => flags[stretchAt(alongM)]!,
  };
}

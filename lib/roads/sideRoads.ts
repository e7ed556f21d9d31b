import { bisector } from 'd3-array';

import { mapInSlices, yieldIfDue } from '@/lib/time/slices';

import type { RouteLine } from '../geo/routeLine';
import { chunkPath, type ChunkedPath } from './chunkedPath';
import type { Graph } from './graph';
import { matchLine, ON_LINE_M, unmatchedStretches, type Match } from './match';
import { nearestRoad } from './nearby';
import { search, type Network, type Tree } from './search';
import type { Snap } from './shape';
import { createTimeline, type Timeline } from './timeline';
import type { RoadOptions } from './types';
import { sumOver, toEnd, type Way } from './way';
import { sideTripWeights } from './weights';

/** A node by which a side trip leaves the line. `way` leads to it from a point between two junctions. */
interface Exit {
  node: number;
  alongM: number;
  way: Way;
}

/** A tree that is grown from all exits at once. */
interface ExitTree extends Tree {
  /** By node: the index of the exit that it is reached from. */
  exitOf: Int32Array;
}

/** The roads around a line. Its network bars the line's own edges. */
export interface SideRoads extends Network {
  line: RouteLine;
  path: ChunkedPath;
  timeline: Timeline;
  lineEdges: Set<number>;
  exits: Exit[];
  /** By node: 1 where the line passes it. */
  isOnLine: Uint8Array;
  /** Where the line ends or turns round in the middle of an edge. */
  looseEnds: (Snap & { alongM: number })[];
  /** From the nearest exit, then from the best one to leave by, then from the best one to rejoin by. */
  trees: ExitTree[];
}

const FARTHEST_S = 3 * 3600;
/** A side trip may rejoin the line further on, if it skips no more of it than this. */
export const MOST_SKIPPED_S = 3600;
/** Nor more than this many times the drive from the nearest exit. */
export const SKIPPED_PER_SECOND = 5;
/** Skipped road is credited a little under its time, so that a side trip rejoins as soon as it sensibly can. */
const SKIP_CREDIT = 0.85;

const { left: stretchEndingAfter } = bisector((stretch: { toM: number }) => stretch.toM);

async function findExits(graph: Graph, path: ChunkedPath, match: Match, signal?: AbortSignal) {
  const unmatched = unmatchedStretches(match, path.lengthM);
  const driven = new Set(
    match.spans.flatMap(({ edge }) => [graph.ends[edge * 2]!, graph.ends[edge * 2 + 1]!]),
  );
  const exits: Exit[] = [];
  const isOnLine = new Uint8Array(graph.nodeCount);
  await mapInSlices(match.passes, signal, ([node, [first]]) => {
    if (!first) return;
    // Where the road that the line drives is known, a node that is merely near it may be on a bridge or a frontage road.
    const stretch = unmatched[stretchEndingAfter(unmatched, first.alongM)];
    if (!driven.has(node) && !(stretch && stretch.fromM <= first.alongM)) return;
    exits.push({ node, alongM: first.alongM, way: [] });
    isOnLine[node] = 1;
  });

  const middles = unmatched.map(({ fromM, toM }) => (fromM + toM) / 2);
  const looseEnds: SideRoads['looseEnds'] = [];
  await mapInSlices([0, ...middles, path.lengthM], signal, (alongM) => {
    const snap = nearestRoad(graph, path.pointAt(alongM), ON_LINE_M);
    if (!snap) return;
    const beyond = [graph.ends[snap.edge * 2]!, graph.ends[snap.edge * 2 + 1]!].filter(
      (node) => !isOnLine[node],
    );
    if (beyond.length > 0) looseEnds.push({ ...snap, alongM });
    for (const node of beyond) exits.push({ node, alongM, way: toEnd(graph, snap, node) });
  });
  return { exits, isOnLine, looseEnds };
}

async function growTrees(
  network: Network,
  exits: Exit[],
  isOnLine: Uint8Array,
  timeline: Timeline,
): Promise<ExitTree[]> {
  const exitS = exits.map(({ alongM }) => timeline.secondsAt(alongM));
  const plainS = exits.map(({ alongM }) => timeline.plainSecondsAt(alongM));
  await yieldIfDue(network.signal);

  /** With a `lean`, an exit costs more the later it comes, or the earlier if it is negative. */
  async function grow(
    lean: number,
    limit: number,
    reaches: (node: number, exit: number) => boolean,
  ): Promise<ExitTree> {
    const exitOf = new Int32Array(network.graph.nodeCount).fill(-1);
    const sources = exits.map(({ node, way }, exit) => ({
      node,
      cost: sumOver(way, network.weights) + lean * plainS[exit]!,
    }));
    sources.forEach(({ node, cost }, exit) => {
      if (cost < (sources[exitOf[node]!]?.cost ?? Infinity)) exitOf[node] = exit;
    });
    function admits(node: number, from: number) {
      if (isOnLine[node] || !reaches(node, exitOf[from]!)) return false;
      exitOf[node] = exitOf[from]!;
      return true;
    }
    return { ...(await search(network, { sources, limit, admits })), exitOf };
  }

  const nearest = await grow(0, FARTHEST_S, () => true);
  function isLocal(node: number, exit: number) {
    const awayS = nearest.cost[node]!;
    if (awayS > MOST_SKIPPED_S) return false;
    const skippedS = Math.abs(exitS[exit]! - exitS[nearest.exitOf[node]!]!);
    return skippedS <= MOST_SKIPPED_S && skippedS <= SKIPPED_PER_SECOND * awayS;
  }
  return [nearest, await grow(SKIP_CREDIT, Infinity, isLocal), await grow(-SKIP_CREDIT, Infinity, isLocal)];
}

export async function findSideRoads(
  graph: Graph,
  line: RouteLine,
  { month, signal }: RoadOptions,
): Promise<SideRoads> {
  const path = await chunkPath(line.path, signal);
  const match = await matchLine(graph, path, signal);
  const timeline = await createTimeline(graph, path, match, signal);
  const { exits, isOnLine, looseEnds } = await findExits(graph, path, match, signal);
  const lineEdges = new Set(match.spans.map(({ edge }) => edge));
  const weights = sideTripWeights(graph, month);
  for (const edge of lineEdges) weights[edge] = Infinity;
  await yieldIfDue(signal);
  const trees = await growTrees({ graph, weights, signal }, exits, isOnLine, timeline);
  return { graph, weights, line, path, timeline, lineEdges, exits, isOnLine, looseEnds, trees };
}

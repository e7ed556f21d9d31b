import { greatest, group, least, pairs, range, sort, sum } from 'd3-array';

import { toLatLon, type LatLon, type Position } from '../geo/point';
import { chunkPath, type ChunkedPath } from './chunkedPath';
import { fastestWay } from './fastest';
import { arcsFrom, Flag, hasFlag, type Graph } from './graph';
import { matchLine, ON_LINE_M, unmatchedStretches, type Match } from './match';
import { edgePart, snapToEdge, type Snap } from './shape';
import { snapTogether } from './snap';
import type { RoadOptions } from './types';
import { monthWeights } from './weights';

interface Waypoint extends Snap {
  alongM: number;
}

/** A stretch of the path on one edge, whose middle lies at `fraction` of that edge. */
interface Span {
  edge: number;
  fraction: number;
  fromM: number;
  toM: number;
}

/** The share of a path that the fastest way may miss. */
const MOST_MISSED = 0.04;
/** A shorter difference is a choice of streets, which the maps app knows better. */
const LEAST_MISSED_M = 2000;
/** Where along a missed stretch a waypoint is tried. */
const TRIED_AT = [0.5, 0.25, 0.75];
/** On a shorter edge, the maps app could take a waypoint for one on the crossing road. */
const LEAST_EDGE_M = 400;
const OFF_FREEWAY_M = 250;
const END_PIECE_M = 5000;
const NO_WAYPOINT = Flag.divided | Flag.freeway | Flag.ferry | Flag.ramp;

const lengthOf = (spans: Span[]) => sum(spans, ({ fromM, toM }) => toM - fromM);

/** A match leaves out the edges that the path begins and ends on, and in the mountains one can be sixty miles long. */
function spansOf(graph: Graph, path: ChunkedPath, match: Match, ends: Snap[]): Span[] {
  const pieces = unmatchedStretches(match, path.lengthM)
    .filter(({ fromM, toM }) => fromM === 0 || toM === path.lengthM)
    .flatMap((stretch) =>
      range(stretch.fromM, stretch.toM, END_PIECE_M).flatMap((fromM) => {
        const toM = Math.min(stretch.toM, fromM + END_PIECE_M);
        const snaps = ends.map(({ edge }) => snapToEdge(graph, edge, path.pointAt((fromM + toM) / 2)));
        const { edge, fraction, gapM } = least(snaps, (snap) => snap.gapM)!;
        return gapM <= ON_LINE_M ? { edge, fraction, fromM, toM } : [];
      }),
    );
  return sort([...pieces, ...match.spans.map((span) => ({ ...span, fraction: 0.5 }))], ({ fromM }) => fromM);
}

function waypointOn(graph: Graph, edge: number, fraction: number, alongM: number): Waypoint {
  return { ...snapToEdge(graph, edge, toLatLon(edgePart(graph, edge, fraction, 1)[0]!)), alongM };
}

/**
 * A waypoint on a divided road can land on the wrong side and force a U-turn. So it goes on undivided road or,
 * where a stretch has none, just up a numbered road that crosses it, in a town if there is one.
 */
function waypointsFor(graph: Graph, stretch: Span[]): Waypoint[] {
  const takesWaypoint = (edge: number) =>
    !hasFlag(graph, edge, NO_WAYPOINT) && graph.metres[edge]! >= LEAST_EDGE_M;
  const stretchM = lengthOf(stretch);
  const sites = stretch.flatMap(({ edge, fraction, fromM, toM }) => {
    // A point of a sketch can be nearer to some lane than to the real road, so it is the last resort.
    const handicapM = hasFlag(graph, edge, Flag.sketched) ? stretchM : 0;
    if (takesWaypoint(edge)) return { edge, fraction, alongM: (fromM + toM) / 2, handicapM };
    return sideArcs(graph, edge)
      .filter((arc) => takesWaypoint(arc >> 1) && graph.roadName[arc >> 1] !== 0)
      .map((arc) => ({
        edge: arc >> 1,
        fraction: Math.abs((arc & 1) - OFF_FREEWAY_M / graph.metres[arc >> 1]!),
        alongM: (fromM + toM) / 2,
        handicapM: stretchM * (hasFlag(graph, arc >> 1, Flag.town) ? 0.1 : 0.2),
      }));
  });
  const nearestTo = (share: number) =>
    least(
      sites,
      ({ alongM, handicapM }) => Math.abs(alongM - stretch[0]!.fromM - share * stretchM) + handicapM,
    ) ?? [];
  return [...new Set(TRIED_AT.flatMap(nearestTo))].map(({ edge, fraction, alongM }) =>
    waypointOn(graph, edge, fraction, alongM),
  );
}

/** The arcs that leave an edge's first node, or the far side of a ramp there. */
function sideArcs(graph: Graph, edge: number): number[] {
  return [...arcsFrom(graph, graph.ends[edge * 2]!)].flatMap((arc) =>
    hasFlag(graph, arc >> 1, Flag.ramp) ? [...arcsFrom(graph, graph.ends[arc ^ 1]!)] : arc,
  );
}

export async function findShapingPoints(
  graph: Graph,
  positions: readonly Position[],
  options: RoadOptions & { max: number },
): Promise<LatLon[]> {
  const { month, signal, max } = options;
  if (positions.length < 2 || max < 1) return [];
  const path = await chunkPath(positions, signal);
  const [start, end] =
    (await snapTogether(graph, [path.pointAt(0), path.pointAt(path.lengthM)], options)) ?? [];
  if (!start || !end) return [];
  const spans = spansOf(graph, path, await matchLine(graph, path, signal), [start, end]);
  const weights = monthWeights(graph, month, [...new Set(spans.map(({ edge }) => graph.season[edge]!))]);

  /** The stretches of the path that the fastest way through the points misses. */
  async function missedStretches(points: Waypoint[]): Promise<Span[][]> {
    const missed: Span[][] = [];
    for (const [from, to] of pairs(points)) {
      const steps = group((await fastestWay({ graph, weights, signal }, from, to)) ?? [], ({ edge }) => edge);
      const isDriven = ({ edge, fraction }: Span) =>
        steps.get(edge)?.some((step) => (step.from - fraction) * (step.to - fraction) <= 0);
      missed.push([]);
      for (const span of spans) {
        if (span.fromM < from.alongM || span.toM > to.alongM) continue;
        if (!isDriven(span)) missed[missed.length - 1]!.push(span);
        else if (missed[missed.length - 1]!.length > 0) missed.push([]);
      }
    }
    return missed.filter((stretch) => lengthOf(stretch) >= LEAST_MISSED_M);
  }

  const missedM = (stretches: Span[][]) => sum(stretches, lengthOf);
  const outside = (stretches: Span[][], from: Waypoint, to: Waypoint) =>
    stretches.filter(([first]) => first!.fromM < from.alongM || first!.fromM >= to.alongM);
  const allowedM = MOST_MISSED * path.lengthM;
  const points: Waypoint[] = [
    { ...start, alongM: 0 },
    { ...end, alongM: path.lengthM },
  ];
  let missed = await missedStretches(points);

  while (points.length - 2 < max && missedM(missed) > allowedM) {
    const worst = greatest(missed, lengthOf)!;
    const at = points.findIndex(({ alongM }) => alongM > worst[0]!.fromM);
    const [from, to] = [points[at - 1]!, points[at]!];
    const trials = [];
    for (const point of waypointsFor(graph, worst)) {
      trials.push({
        point,
        missed: [...outside(missed, from, to), ...(await missedStretches([from, point, to]))],
      });
      if (missedM(trials[trials.length - 1]!.missed) <= missedM(missed) - lengthOf(worst)) break;
    }
    const best = least(trials, (trial) => missedM(trial.missed));
    if (best) points.splice(at, 0, best.point);
    missed = best?.missed ?? missed.filter((stretch) => stretch !== worst);
  }

  // A later waypoint can make an earlier one needless.
  for (let at = points.length - 2; at > 0 && points.length > 3; at--) {
    const [from, to] = [points[at - 1]!, points[at + 1]!];
    const without = [...outside(missed, from, to), ...(await missedStretches([from, to]))];
    if (missedM(without) > Math.max(allowedM, missedM(missed))) continue;
    points.splice(at, 1);
    missed = without;
  }
  return points.slice(1, -1).map(({ lat, lon }) => ({ lat, lon }));
}

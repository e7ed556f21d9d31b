import { mapInSlices } from '@/lib/time/slices';

import { toLatLon } from '../geo/point';
import type { RoutePosition } from '../geo/routeLine';
import type { ChunkedPath } from './chunkedPath';
import { Flag, hasFlag, nodePoint, type Graph } from './graph';
import { edgesAround } from './nearby';
import { edgePart } from './shape';

/** A stretch of a line that drives the whole of an edge. */
interface Span {
  edge: number;
  fromM: number;
  toM: number;
  offM: number;
}

export interface Match {
  /** In driving order. They leave out roads that the atlas lacks, and edges that are driven only in part. */
  spans: Span[];
  /** By node: where the line passes it. */
  passes: Map<number, RoutePosition[]>;
}

/** A server's line lies within this of the same road in the atlas, 99 times in 100. */
export const ON_LINE_M = 200;

export async function edgesNear(graph: Graph, path: ChunkedPath, signal?: AbortSignal): Promise<number[]> {
  const edges = new Set<number>();
  await mapInSlices(path.chunkBounds, signal, (bounds) => {
    for (const edge of edgesAround(graph, bounds)) edges.add(edge);
  });
  return [...edges];
}

/** Of two spans over the same stretch, such as a freeway and the road beside it, keeps the nearer. */
function withoutRivals(spans: Span[]): Span[] {
  const kept: Span[] = [];
  const overlaps = (a: Span, b: Span) =>
    Math.min(a.toM, b.toM) - b.fromM > Math.min(a.toM - a.fromM, b.toM - b.fromM) / 2;
  for (const span of spans.sort((a, b) => a.fromM - b.fromM)) {
    const last = kept[kept.length - 1];
    if (!last || !overlaps(last, span)) kept.push(span);
    else if (span.offM < last.offM) kept[kept.length - 1] = span;
  }
  return kept;
}

/** Finds the edges that a line drives, from its shape alone. */
export async function matchLine(graph: Graph, path: ChunkedPath, signal?: AbortSignal): Promise<Match> {
  const passes = new Map<number, RoutePosition[]>();
  function passesBy(node: number): RoutePosition[] {
    const known = passes.get(node) ?? path.passesNear(nodePoint(graph, node), ON_LINE_M);
    passes.set(node, known);
    return known;
  }

  const spans: Span[] = [];
  await mapInSlices(await edgesNear(graph, path, signal), signal, (edge) => {
    const firsts = passesBy(graph.ends[edge * 2]!);
    const lasts = passesBy(graph.ends[edge * 2 + 1]!);
    if (firsts.length === 0 || lasts.length === 0 || hasFlag(graph, edge, Flag.ramp)) return;
    const metres = graph.metres[edge]!;
    const middles = path.passesNear(toLatLon(edgePart(graph, edge, 0.5, 1)[0]!), ON_LINE_M);
    for (const first of firsts) {
      for (const last of lasts) {
        const fromM = Math.min(first.alongM, last.alongM);
        const toM = Math.max(first.alongM, last.alongM);
        const middle = middles.find(({ alongM }) => alongM > fromM && alongM < toM);
        if (!middle || Math.abs(toM - fromM - metres) > metres / 5 + ON_LINE_M / 10) continue;
        spans.push({ edge, fromM, toM, offM: first.offM + middle.offM + last.offM });
      }
    }
  });
  return { spans: withoutRivals(spans), passes };
}

/** The stretches of a line that no span covers. */
export function unmatchedStretches({ spans }: Match, lengthM: number): { fromM: number; toM: number }[] {
  return [...spans, { fromM: lengthM }]
    .map(({ fromM }, index) => ({ fromM: spans[index - 1]?.toM ?? 0, toM: fromM }))
    .filter(({ fromM, toM }) => toM - fromM > 1);
}

import { arcsFrom, BEST_SCENERY, Flag, type Graph } from './graph';

/** What a search pays for each edge: its seconds, and more for a road that people would rather avoid. */
export type Weights = Float32Array;

const UNPAVED_FACTOR = 1.8;
const CANADA_FACTOR = 1.25;
const BORDER_PENALTY_S = 1200;
/** So dear that a closed road is used only to reach a point on it or behind it, and as little as can be. */
const CLOSED_FACTOR = 1000;
/** Keeps a scenic route from hopping off a freeway for a mile or two. */
const SCENIC_RAMP_PENALTY_S = 180;
const MOST_SHUT_IN_NODES = 100;
const AVOIDED = Flag.unpaved | Flag.canada | Flag.border;

export function isClosed({ seasons }: Graph, season: number, month: number): boolean {
  if (season === 0) return false;
  const from = seasons[season * 3 + 1]!;
  const to = seasons[season * 3 + 2]!;
  return from <= to ? month >= from && month <= to : month >= from || month <= to;
}

/** The weights of a drive with no road closed. The landmarks' bounds hold for these and any that are dearer. */
export function allYearWeights(graph: Graph): Weights {
  return cached(graph, 'all year', () => {
    const { flags, edgeCount } = graph;
    const weights = new Float32Array(graph.seconds);
    for (let edge = 0; edge < edgeCount; edge++) {
      const flag = flags[edge]!;
      if (!(flag & AVOIDED)) continue;
      const surface = flag & Flag.unpaved ? UNPAVED_FACTOR : 1;
      const country = flag & Flag.canada ? CANADA_FACTOR : 1;
      weights[edge] =
        Math.ceil(weights[edge]! * surface * country) + (flag & Flag.border ? BORDER_PENALTY_S : 0);
    }
    return weights;
  });
}

/** `wanted` are the seasonal roads that a via asks for. */
export function monthWeights(graph: Graph, month: number, wanted: readonly number[] = []): Weights {
  const weights = allYearWeights(graph).slice();
  for (const edge of closedEdges(graph, month)) {
    if (!wanted.includes(graph.season[edge]!)) weights[edge]! *= CLOSED_FACTOR;
  }
  return weights;
}

/** A side trip takes no ferry and no closed road. */
export function sideTripWeights(graph: Graph, month: number): Weights {
  const weights = cached(graph, 'no ferries', () => {
    const { flags, edgeCount } = graph;
    const { ferry } = Flag;
    const overland = allYearWeights(graph).slice();
    for (let edge = 0; edge < edgeCount; edge++) if (flags[edge]! & ferry) overland[edge] = Infinity;
    return overland;
  }).slice();
  for (const edge of closedEdges(graph, month)) weights[edge] = Infinity;
  return weights;
}

/** Takes `discount`, a fraction, off the best scenic roads, and less off lesser ones. */
export function scenicWeights(
  { scenery, flags, edgeCount }: Graph,
  plain: Weights,
  discount: number,
): Weights {
  const weights = plain.slice();
  const { ramp } = Flag;
  for (let edge = 0; edge < edgeCount; edge++) {
    if (scenery[edge] !== 0) weights[edge]! *= 1 - discount * Math.sqrt(scenery[edge]! / BEST_SCENERY);
    else if (flags[edge]! & ramp) weights[edge]! += SCENIC_RAMP_PENALTY_S;
  }
  return weights;
}

/** True if every way out from an edge takes a road that these weights treat as closed. */
export function isShutIn(graph: Graph, weights: Weights, edge: number): boolean {
  // Scenic weights take something off a closed road too.
  const isBarred = (other: number) =>
    graph.season[other] !== 0 && weights[other]! > (graph.seconds[other]! * CLOSED_FACTOR) / 10;
  if (isBarred(edge)) return true;
  const reached = new Set([graph.ends[edge * 2]!]);
  for (const node of reached) {
    if (reached.size > MOST_SHUT_IN_NODES) return false;
    for (const arc of arcsFrom(graph, node)) if (!isBarred(arc >> 1)) reached.add(graph.ends[arc ^ 1]!);
  }
  return true;
}

const closedEdges = (graph: Graph, month: number) =>
  graph.seasonalEdges.filter((edge) => isClosed(graph, graph.season[edge]!, month));

const caches = new WeakMap<Graph, Map<string, Weights>>();

function cached(graph: Graph, name: string, make: () => Weights): Weights {
  const cache = caches.get(graph) ?? new Map<string, Weights>();
  caches.set(graph, cache);
  if (!cache.has(name)) cache.set(name, make());
  return cache.get(name)!;
}

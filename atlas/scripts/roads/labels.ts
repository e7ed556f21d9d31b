import { range, rollup, sort, sum } from 'd3-array';

import { METRES_PER_MILE } from '@/lib/geo/point';
import { BEST_SCENERY, Flag, hasFlag, type Graph } from '@/lib/roads/graph';

import { traceRoad, type ListedRoad, type RoadLists } from './lists';
import { offsetsOf } from './sections';

/** By tier, as a share of the best. */
const TIER_SCENERY = [0, 0.3, 0.55, 1];
/** A listed road is less of a pleasure where it is a freeway or a city street. */
const FREEWAY_SCENERY = 0.5;
const TOWN_SCENERY = 0.3;

type Traced<Road> = Road & { edges: number[] };
interface TracedLists {
  scenic: (Traced<RoadLists['scenic'][number]> & { scenery: number[] })[];
  seasonal: Traced<RoadLists['seasonal'][number]>[];
}

/** The edges that a road drives most of. A poke up a side road and back cancels itself out. */
async function edgesAlong(graph: Graph, road: ListedRoad): Promise<number[]> {
  const { way } = await traceRoad(graph, road);
  const driven = rollup(
    way,
    (steps) => Math.abs(sum(steps, ({ from, to }) => to - from)),
    (step) => step.edge,
  );
  return [...driven.keys()].filter((edge) => driven.get(edge)! > 0.5 && !hasFlag(graph, edge, Flag.ramp));
}

export async function traceLists(graph: Graph, lists: RoadLists): Promise<TracedLists> {
  const traced: TracedLists = { scenic: [], seasonal: [] };
  for (const road of lists.scenic) {
    const edges = (await edgesAlong(graph, road)).filter((edge) => !hasFlag(graph, edge, Flag.ferry));
    const scenery = edges.map(
      (edge) =>
        BEST_SCENERY *
        TIER_SCENERY[road.tier]! *
        (hasFlag(graph, edge, Flag.freeway) ? FREEWAY_SCENERY : 1) *
        (hasFlag(graph, edge, Flag.town) ? TOWN_SCENERY : 1),
    );
    traced.scenic.push({ ...road, edges, scenery });
  }
  for (const road of lists.seasonal) traced.seasonal.push({ ...road, edges: await edgesAlong(graph, road) });
  return traced;
}

/** The graph's seconds, with each timed road at its own speed. */
export async function secondsWithTimed(graph: Graph, timed: RoadLists['timed']): Promise<Uint16Array> {
  const seconds = graph.seconds.slice();
  for (const road of timed) {
    for (const edge of await edgesAlong(graph, road)) {
      if (hasFlag(graph, edge, Flag.ferry | Flag.border)) continue;
      seconds[edge] = Math.ceil((graph.metres[edge]! / METRES_PER_MILE / road.mph) * 3600) || 1;
    }
  }
  return seconds;
}

/** Names, scenery and seasons by edge. Where listed roads overlap, the higher tier and the longer closure win. */
export function toLabelSections(names: string[], { scenic, seasonal }: TracedLists) {
  const texts = [...new Set(['', ...names, ...[...scenic, ...seasonal].map((road) => road.name)])];
  const ids = new Map(texts.map((text, id) => [text, id]));
  const scenicName = new Uint16Array(names.length);
  const scenery = new Uint8Array(names.length);
  for (const road of sort(
    scenic,
    ({ tier }) => tier,
    ({ edges }) => -edges.length,
  )) {
    road.edges.forEach((edge, index) => {
      scenicName[edge] = ids.get(road.name)!;
      scenery[edge] = Math.round(road.scenery[index]!);
    });
  }
  const season = new Uint16Array(names.length);
  const closures = sort(seasonal, ({ fromMonth, toMonth }) => (toMonth - fromMonth + 12) % 12);
  closures.forEach((road, index) => road.edges.forEach((edge) => (season[edge] = index + 1)));
  const rows = closures.flatMap(({ name, fromMonth, toMonth }) => [ids.get(name)!, fromMonth, toMonth]);
  return {
    roadName: Uint16Array.from(names, (name) => ids.get(name)!),
    scenicName,
    scenery,
    scenicEdges: Uint32Array.from(range(names.length).filter((edge) => scenery[edge] !== 0)),
    season,
    seasons: Uint16Array.from([0, 0, 0, ...rows]),
    seasonalEdges: Uint32Array.from(range(names.length).filter((edge) => season[edge] !== 0)),
    firstLetter: offsetsOf(texts),
    letters: Uint16Array.from(texts.join('').split(''), (letter) => letter.charCodeAt(0)),
  };
}

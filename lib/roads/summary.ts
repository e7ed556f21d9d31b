import { bisectLeft, cumsum, rollups, sort, sum } from 'd3-array';

import { Flag, hasFlag, seasonalRoad, textOf, type Graph } from './graph';
import { sceneryM } from './scenic';
import type { RoadRoute, RoadScenery } from './types';
import { stepM, sumOver, type Way } from './way';
import { isClosed } from './weights';

const MAIN_ROADS = 3;
/** Of the whole length. */
const LEAST_MAIN_ROAD = 0.06;
/** Less than this of a road is a crossing or a slip of the map, and is not worth naming. */
const LEAST_SCENIC_M = 3000;
const LEAST_NOTED_M = 700;

/** Groups a way's steps, in the order met, by a number that is given by edge. Those with none are left out. */
function partsBy(graph: Graph, way: Way, idOf: (edge: number) => number) {
  return rollups(
    way.filter(({ edge }) => idOf(edge) !== 0),
    (steps) => ({ steps, metres: sumOver(steps, graph.metres) }),
    ({ edge }) => idOf(edge),
  ).map(([id, part]) => ({ id, ...part }));
}

function mainRoads(graph: Graph, way: Way): string[] {
  const leastM = LEAST_MAIN_ROAD * sumOver(way, graph.metres);
  const roads = partsBy(graph, way, (edge) => graph.roadName[edge] || graph.scenicName[edge]!);
  const longest = sort(roads, ({ metres }) => -metres).slice(0, MAIN_ROADS);
  const main = longest.filter((road, rank) => rank === 0 || road.metres >= leastM);
  // By its middle, since a drive often touches a road long before it follows it.
  const middleOf = ({ steps, metres }: (typeof roads)[number]) => {
    const drivenM = cumsum(steps, (step) => stepM(graph, step));
    return way.indexOf(steps[bisectLeft(drivenM, metres / 2)]!);
  };
  return sort(main, middleOf).map(({ id }) => textOf(graph, id));
}

export function sceneryOf(graph: Graph, way: Way, month: number): RoadScenery {
  const scenic = partsBy(graph, way, (edge) => graph.scenicName[edge]!).filter(
    ({ metres }) => metres >= LEAST_SCENIC_M,
  );
  const closures = partsBy(graph, way, (edge) => graph.season[edge]!)
    .filter(({ id, metres }) => metres >= LEAST_NOTED_M && isClosed(graph, id, month))
    .map(({ id }) => seasonalRoad(graph, id));
  return {
    scenicM: Math.round(sum(scenic, ({ metres }) => metres)),
    scenicRoads: sort(scenic, ({ steps }) => -sceneryM(graph, steps)).map(({ id }) => textOf(graph, id)),
    closures: [...new Map(closures.map((road) => [road.name, road])).values()],
  };
}

type RoadFacts = Pick<RoadRoute, 'roads' | 'hasFerry' | 'hasToll' | 'hasUnpaved' | 'entersCanada'>;

export function roadFactsOf(graph: Graph, way: Way): RoadFacts {
  const metresOf = (flag: number) =>
    sumOver(
      way.filter(({ edge }) => hasFlag(graph, edge, flag)),
      graph.metres,
    );
  return {
    roads: mainRoads(graph, way),
    hasFerry: metresOf(Flag.ferry) > 0,
    hasToll: metresOf(Flag.toll) >= LEAST_NOTED_M,
    hasUnpaved: metresOf(Flag.unpaved) >= LEAST_NOTED_M,
    entersCanada: metresOf(Flag.canada) > 0,
  };
}

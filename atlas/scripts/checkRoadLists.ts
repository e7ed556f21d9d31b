// Shows how each line of the scenic, seasonal and timed lists joins up on the compiled graph. Arguments pick lines by name or state.
import { rollups, sum } from 'd3-array';

import { METRES_PER_MILE } from '@/lib/geo/point';
import { Flag, hasFlag, openGraph, type Graph } from '@/lib/roads/graph';
import { pathOf, stepM, sumOver, type Way } from '@/lib/roads/way';
import { readRoads } from '@/scripts/cli/roadsFile';

import { readBywayMeasure } from './roads/byways';
import { numberOf, readRoadLists, traceRoad } from './roads/lists';

const FAR_SNAP_M = 1500;
const DOUBLED_M = 1000;

const miles = (metres: number) => (metres / METRES_PER_MILE).toFixed(metres < 10_000 ? 1 : 0);

function roadsFollowed(graph: Graph, way: Way): string {
  const label = (edge: number) =>
    hasFlag(graph, edge, Flag.ferry)
      ? 'ferry'
      : numberOf(graph, edge) + (hasFlag(graph, edge, Flag.unpaved) ? ' unpaved' : '');
  return rollups(
    way,
    (steps) => sumOver(steps, graph.metres),
    (step) => label(step.edge),
  )
    .filter(([, metres]) => metres > METRES_PER_MILE / 2)
    .map(([name, metres]) => `${name} (${miles(metres)})`)
    .join(', ');
}

/** The length that is driven in both directions. */
function doubledM(graph: Graph, way: Way): number {
  const oneWayM = (steps: Way, sign: number) =>
    sum(steps, (step) => (Math.sign(step.to - step.from) === sign ? stepM(graph, step) : 0));
  const byEdge = rollups(
    way,
    (steps) => Math.min(oneWayM(steps, 1), oneWayM(steps, -1)),
    (step) => step.edge,
  );
  return sum(byEdge, ([, metres]) => metres);
}

function fail(error: Error) {
  console.log(`! ${error.message}`);
  process.exitCode = 1;
}

async function check(words: string[]) {
  const graph = openGraph(await readRoads());
  const bywayM = process.env.FIELD_DATA ? readBywayMeasure(process.env.FIELD_DATA) : null;
  const { scenic, seasonal, timed } = readRoadLists();
  for (const road of [...scenic, ...seasonal, ...timed]) {
    if (words.length > 0 && !words.some((word) => `${road.name}|${road.states}`.includes(word))) continue;
    const traced = await traceRoad(graph, road).catch(fail);
    if (!traced) continue;
    const { snaps, way } = traced;
    const lengthM = sumOver(way, graph.metres);
    const isMeasured = bywayM && 'tier' in road && lengthM > 0;
    const share = isMeasured ? `, ${Math.round((100 * bywayM(pathOf(graph, way))) / lengthM)}% byway` : '';
    console.log(`${road.name} [${road.states}] ${miles(lengthM)} mi${share}: ${roadsFollowed(graph, way)}`);
    snaps.forEach(({ gapM, edge, lat, lon }, index) => {
      const nearest = `${numberOf(graph, edge)} at ${lat.toFixed(3)},${lon.toFixed(3)}`;
      if (gapM > FAR_SNAP_M) console.log(`  ! point ${index + 1} is ${miles(gapM)} mi from ${nearest}`);
    });
    if (doubledM(graph, way) > DOUBLED_M)
      console.log(`  ! doubles back for ${miles(doubledM(graph, way))} mi`);
  }
}

check(process.argv.slice(2)).catch(fail);

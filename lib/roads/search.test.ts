import { max, pairs, range } from 'd3-array';
import fc from 'fast-check';
import FlatQueue from 'flatqueue';

import { readRoads } from '@/scripts/cli/roadsFile';

import { distanceM, toLatLon } from '../geo/point';
import { createRouteLine } from '../geo/routeLine';
import { findChoices } from './alternatives';
import { fastestWay } from './fastest';
import { Flag, hasFlag, openGraph } from './graph';
import { nearestRoad } from './nearby';
import { edgePart, edgeShape } from './shape';
import { sumOver } from './way';
import { isShutIn, monthWeights, scenicWeights } from './weights';

let graph;
beforeAll(async () => {
  graph = openGraph(await readRoads());
});

const within = (min, max) => fc.noBias(fc.integer({ min: min * 1e4, max: max * 1e4 })).map((n) => n / 1e4);
const inTheRockies = fc.record({ lat: within(37, 46), lon: within(-112, -104) });
const inNewEngland = fc.record({ lat: within(42, 45), lon: within(-75, -71) });
const snap = (point) => nearestRoad(graph, point, 200_000);

/** Dijkstra's search from the edge list alone. */
function plainCost(weights, from, to) {
  const links = range(graph.nodeCount).map(() => []);
  graph.ends.forEach((node, arc) => links[node].push([graph.ends[arc ^ 1], weights[arc >> 1]]));
  const endsOf = ({ edge, fraction }) => [
    [graph.ends[edge * 2], weights[edge] * fraction],
    [graph.ends[edge * 2 + 1], weights[edge] * (1 - fraction)],
  ];
  const costs = new Map();
  const queue = new FlatQueue();
  for (const [node, cost] of endsOf(from)) queue.push(node, cost);
  while (queue.length > 0 && !endsOf(to).every(([node]) => costs.has(node))) {
    const [cost, node] = [queue.peekValue(), queue.pop()];
    if (costs.has(node)) continue;
    costs.set(node, cost);
    for (const [next, weight] of links[node]) queue.push(next, cost + weight);
  }
  const direct = from.edge === to.edge ? weights[to.edge] * Math.abs(from.fraction - to.fraction) : Infinity;
  return Math.min(direct, ...endsOf(to).map(([node, cost]) => costs.get(node) + cost));
}

function expectToJoin(way, from, to) {
  const paths = way.map((step) => edgePart(graph, step.edge, step.from, step.to).map(toLatLon));
  const gaps = pairs([[from], ...paths, [to]], (before, after) => distanceM(before.at(-1), after[0]));
  expect(max(gaps)).toBeLessThan(1);
}

test.each([
  ['the Rockies', inTheRockies],
  ['New England', inNewEngland],
])("in %s the fastest way joins its ends and costs what Dijkstra's does", (_, point) =>
  fc.assert(
    fc.asyncProperty(point, point, fc.constantFrom(1, 7), async (a, b, month) => {
      const [from, to, weights] = [snap(a), snap(b), monthWeights(graph, month)];
      const way = await fastestWay({ graph, weights }, from, to);
      expect(sumOver(way, weights)).toBeCloseTo(plainCost(weights, from, to), 3);
      expectToJoin(way, from, to);
    }),
    { seed: 12, numRuns: 12 },
  ),
);

test('scenic weights give the cheapest way too, and each plateau a whole way of its cost', () =>
  fc.assert(
    fc.asyncProperty(inTheRockies, inTheRockies, async (a, b) => {
      const [from, to] = [snap(a), snap(b)];
      const weights = scenicWeights(graph, monthWeights(graph, 7), 0.85);
      const choices = await findChoices({ graph, weights }, from, to, 1800, 0.15);
      expect(sumOver(choices.best, weights)).toBeCloseTo(plainCost(weights, from, to), 3);
      for (const { node, cost } of choices.plateaus.slice(0, 10)) {
        expect(sumOver(choices.wayThrough(node), weights)).toBeCloseTo(cost, 3);
        expectToJoin(choices.wayThrough(node), from, to);
      }
    }),
    { seed: 16, numRuns: 8 },
  ));

test('two points of one edge are joined along it, either way', async () => {
  const network = { graph, weights: monthWeights(graph, 7) };
  const { edge } = snap({ lat: 38.75, lon: -109.72 });
  const [near, far] = [0.4, 0.6].map((fraction) => ({ edge, fraction }));
  expect(await fastestWay(network, near, far)).toEqual([{ edge, from: 0.4, to: 0.6 }]);
  expect(await fastestWay(network, far, near)).toEqual([{ edge, from: 0.6, to: 0.4 }]);
});

test('the nearest road is the one that measuring every road finds', () => {
  const lines = range(graph.edgeCount)
    .filter((edge) => !hasFlag(graph, edge, Flag.ferry | Flag.ramp))
    .map((edge) => edgeShape(graph, edge))
    .filter(([[lon, lat]]) => lat > 35 && lat < 48 && lon > -114 && lon < -102)
    .map(createRouteLine);
  fc.assert(
    fc.property(inTheRockies, (point) => {
      const nearestM = Math.min(...lines.map((line) => line.locate(point).offM));
      const found = snap(point);
      expect(Math.abs(distanceM(point, found) - nearestM)).toBeLessThan(1 + nearestM / 200);
      expect(Math.abs(found.gapM - nearestM)).toBeLessThan(1 + nearestM / 100);
    }),
    { seed: 3, numRuns: 30 },
  );
});

test('a search for a point behind a closed road starts there, and the way still leads to it', async () => {
  const [bozeman, oldFaithful] = [snap({ lat: 45.677, lon: -111.043 }), snap({ lat: 44.46, lon: -110.83 })];
  const weights = monthWeights(graph, 1);
  expect(isShutIn(graph, weights, oldFaithful.edge)).toBe(true);
  expect(isShutIn(graph, weights, bozeman.edge)).toBe(false);
  expect(isShutIn(graph, monthWeights(graph, 7), oldFaithful.edge)).toBe(false);
  expectToJoin((await findChoices({ graph, weights }, bozeman, oldFaithful, 600)).best, bozeman, oldFaithful);
});

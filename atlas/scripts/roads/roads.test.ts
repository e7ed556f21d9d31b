import { gzipSync } from 'node:zlib';

import { max, range } from 'd3-array';

import { STATE_NAMES } from '@/lib/geo/stateNames';
import { Flag, LANDMARK_UNIT_S, openGraph, seasonalRoad, textOf } from '@/lib/roads/graph';
import { allYearWeights } from '@/lib/roads/weights';
import { readRoads } from '@/scripts/cli/roadsFile';

import { toEdges } from './edges';
import { joinAtJunctions } from './junctions';
import { digestOf, readRoadLists } from './lists';
import { toNetworkSections } from './sections';
import { toRoadLines } from './source';
import { tidy } from './tidy';

describe('the compiled roads', () => {
  const lists = readRoadLists();
  let file, graph;
  beforeAll(async () => {
    file = await readRoads();
    graph = openGraph(file);
  });

  test('were built from the lists as they are now; if not, run npm run atlas:roads', () => {
    expect(graph.listsDigest).toEqual(digestOf(lists));
  });

  test('are at most 8 MB compressed', () => {
    expect(gzipSync(new Uint8Array(file)).length).toBeLessThanOrEqual(8e6);
  });

  test('hold every listed road, and 250 scenic ones in every state', () => {
    const scenic = new Set([...graph.scenicEdges].map((edge) => textOf(graph, graph.scenicName[edge])));
    expect(lists.scenic.filter(({ name }) => !scenic.has(name))).toEqual([]);
    expect(scenic.size).toBeGreaterThanOrEqual(250);
    const states = new Set(lists.scenic.flatMap((road) => road.states.split(' ')));
    expect(
      Object.keys(STATE_NAMES)
        .filter((code) => !states.has(code))
        .sort(),
    ).toEqual(['AS', 'DC', 'VI']);

    const seasonal = [...graph.seasonalEdges].map((edge) => seasonalRoad(graph, graph.season[edge]));
    for (const { name, fromMonth, toMonth } of lists.seasonal)
      expect(seasonal).toContainEqual({ name, fromMonth, toMonth });
  });

  test('have landmarks that overestimate no edge', () => {
    const { landmarks, nodeCount, ends } = graph;
    const weights = allYearWeights(graph);
    const excessOf = (start) =>
      max(weights, (weight, edge) => {
        const units = landmarks[start + ends[edge * 2]] - landmarks[start + ends[edge * 2 + 1]];
        return Math.abs(units) * LANDMARK_UNIT_S - weight;
      });
    expect(max(range(0, landmarks.length, nodeCount), excessOf)).toBe(0);
  });
});

describe('compiling', () => {
  const feature = (properties, ...coordinates) => ({
    properties: {
      type: 'Secondary',
      class: 'State',
      state: 'Idaho',
      country: 'United States',
      ...properties,
    },
    geometry: { type: 'LineString', coordinates },
  });
  const eastWest = (properties) => feature(properties, [-115.1, 43], [-114.9, 43]);
  const edgesOf = (...features) => toEdges(tidy(joinAtJunctions(toRoadLines(features, []))), () => 0);
  const piecesOf = (...features) => new Set(toNetworkSections(edgesOf(...features)).component).size;

  test('names roads as their signs do, and leaves out those that are closed or in Mexico', () => {
    const fields = [
      { prefix: 'I', number: '84' },
      { number: '21' },
      { prefix: 'US', number: 'BUS20' },
      { number: '20', class: 'Federal', country: null },
      { number: '1', class: 'Closed' },
      { number: '2', country: 'Mexico' },
    ];
    const names = toRoadLines(fields.map(eastWest), []).map(({ road }) => road.name);
    expect(names).toEqual(['I-84', 'ID 21', 'US 20 Business', 'US 20']);
  });

  test('joins roads that cross or nearly meet', () => {
    const fromTheNorth = (lat) => feature({ number: '2' }, [-115, 43.1], [-115, lat]);
    const pieces = [42.9, 43.003, 43.01].map((lat) => piecesOf(eastWest({ number: '1' }), fromTheNorth(lat)));
    expect(pieces).toEqual([1, 1, 2]);
  });

  test('charges more to leave a freeway where the crossing is likely a bridge', () => {
    const rampS = (number) =>
      edgesOf(eastWest({ type: 'Freeway', number: '1' }), feature({ number }, [-115, 43.1], [-115, 42.9]))
        .filter(({ flags }) => flags & Flag.ramp)
        .map(({ seconds }) => seconds);
    expect([rampS('2'), rampS(null)]).toEqual([[30], [300]]);
  });

  test('gives an added road the minutes of its list', () => {
    const points = [43, 43.1].map((lat) => ({ lat, lon: -115 }));
    const [edge] = toEdges(toRoadLines([], [{ name: 'Spur', isFerry: false, minutes: 20, points }]), () => 1);
    expect(edge.seconds).toBeCloseTo(1200);
    expect(edge.flags & Flag.sketched).not.toBe(0);
  });
});

import { mean, rollup } from 'd3-array';

import { STATE_NAMES } from '@/lib/geo/stateNames';
import { bundledGuide } from '@/lib/places/atlas/guide';
import rows from '@/lib/places/atlas/guide.json';
import { CATEGORIES } from '@/lib/places/types';
import { openGraph } from '@/lib/roads/graph';
import { readRoads } from '@/scripts/cli/roadsFile';

import { compileGuide } from './compile';
import { coverageOfCities, coverageOfInterstates } from './coverage';

const places = bundledGuide.all();
const countBy = (key) => rollup(places, ({ length }) => length, key);
const coveredShare = (coverage) => mean(coverage, ({ isThin }) => Number(!isThin));

test('the bundled guide is what atlas:guide compiles from the text', () => {
  expect(rows).toEqual(compileGuide());
});

test('it has 6,000 places or more, each with an id of its own', () => {
  expect(places.length).toBeGreaterThanOrEqual(6000);
  expect(new Set(places.map(({ id }) => id)).size).toBe(places.length);
});

test('every state has 40 places, the two smallest 25, and every category 300', () => {
  const fewest = { DE: 25, RI: 25, DC: 1, PR: 1, VI: 1, AS: 1 };
  const byState = countBy(({ state }) => state);
  const byCategory = countBy(({ category }) => category);
  const thin = Object.entries(STATE_NAMES).filter(
    ([code, name]) => !['GU', 'MP'].includes(code) && (byState.get(name) ?? 0) < (fewest[code] ?? 40),
  );
  expect(thin).toEqual([]);
  expect(CATEGORIES.filter((category) => byCategory.get(category) < 300)).toEqual([]);
});

test('about one place in twenty is worth a trip, and one in four a detour', () => {
  const byTier = countBy(({ guide }) => guide.tier);
  expect(byTier.get(3) / places.length).toBeGreaterThan(0.04);
  expect(byTier.get(3) / places.length).toBeLessThan(0.06);
  expect(byTier.get(2) / places.length).toBeCloseTo(0.25, 1);
});

test('nine in ten cities have five places near, and nine in ten stretches of interstate three', async () => {
  const graph = openGraph(await readRoads());
  expect(coveredShare(coverageOfCities(bundledGuide))).toBeGreaterThanOrEqual(0.9);
  expect(coveredShare(coverageOfInterstates(bundledGuide, graph))).toBeGreaterThanOrEqual(0.9);
});

import fc from 'fast-check';

import { boundsAround } from '@/lib/geo/bounds';

import { bundledGuide, createGuide } from './guide';

test('a row becomes a place with its facts, and a short one claims nothing more', () => {
  const [lake, falls] = createGuide(() => [
    '39.6|-107.2|High Lake|co-high-lake|lake|1|walk',
    '45.5|-122.1|Long Falls|or-long-falls|waterfall|3|hike|yes|Two leaps|189|Long Trailhead|45.6|-122.2',
  ]).all();
  expect(lake.guide).toEqual({ tier: 1, effort: 'walk' });
  expect(falls).toEqual({
    id: 'guide/or-long-falls',
    name: 'Long Falls',
    kind: 'Waterfall',
    category: 'waterfall',
    source: 'guide',
    state: 'Oregon',
    lat: 45.5,
    lon: -122.1,
    tags: {},
    guide: {
      tier: 3,
      effort: 'hike',
      isApproximate: true,
      line: 'Two leaps',
      figureM: 189,
      driveTo: { kind: 'trailhead', name: 'Long Trailhead', lat: 45.6, lon: -122.2 },
    },
  });
});

test('a box holds just the places that a scan of them all finds in it', () => {
  const all = bundledGuide.all();
  const box = fc
    .tuple(fc.nat(all.length - 1), fc.nat(200_000))
    .map(([index, radiusM]) => boundsAround(all[index], radiusM));
  fc.assert(
    fc.property(box, ([west, south, east, north]) => {
      const inside = all.filter(({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east);
      expect(inside.length).toBeGreaterThan(0);
      expect(bundledGuide.within([west, south, east, north])).toEqual(inside);
    }),
    { seed: 12, numRuns: 50 },
  );
});

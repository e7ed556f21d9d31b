import { boundsOf } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/point';
import type { Feature, Tags } from '@/lib/places/types';
import { createFakePlaces, eastward, feature } from '@/testing/fakePlaces';
import { findAlong, guideOf, guidePlace, repositoryOf } from '@/testing/findAlong';

import { sortPlaces } from './filter';

const PEAK = { natural: 'peak' };
const PATH = { highway: 'path' };
const VIEW = { tourism: 'viewpoint' };

async function bestFirst(features: Feature[], guide = guideOf([])) {
  const { seen } = await findAlong(repositoryOf(createFakePlaces(features).places), eastward(), { guide });
  return sortPlaces(seen.discoveries, 'best');
}
const namesOf = async (features: Feature[]) => (await bestFirst(features)).map(({ name }) => name);

const drawn = (name: string, tags: Tags, line: Position[]) =>
  feature(name, tags, line[0]![1], line[0]![0], { lines: [line], bounds: boundsOf(line) });

test.each<Tags>([{ wikipedia: 'en:Far Butte' }, { tourism: 'attraction' }])(
  'a summit with %j outranks a plain one ten miles nearer',
  async (fame) => {
    const peaks = [
      feature('Near Butte', PEAK, 44.01, -120.7),
      feature('Far Butte', { ...PEAK, ...fame }, 44.16, -120.3),
    ];
    expect(await namesOf(peaks)).toEqual(['Far Butte', 'Near Butte']);
  },
);

test('of places alike, the nearer ranks higher', async () => {
  const peaks = [44.2, 44.01, 44.1].map((lat) => feature(`Butte ${lat}`, PEAK, lat, -120.5));
  expect(await namesOf(peaks)).toEqual(['Butte 44.01', 'Butte 44.1', 'Butte 44.2']);
});

test('minor trails fold under the park whose outline holds them, and unnamed views under their vista', async () => {
  const reserve = { leisure: 'nature_reserve' };
  const rows = await bestFirst([
    drawn('Pine Reserve', reserve, [
      [-120.7, 44.02],
      [-120.5, 44.02],
      [-120.5, 44.2],
      [-120.7, 44.02],
    ]),
    // Smaller, and its bounds hold the first two trails.
    drawn('Shore Reserve', reserve, [
      [-120.66, 44.06],
      [-120.52, 44.19],
      [-120.66, 44.19],
      [-120.66, 44.06],
    ]),
    drawn('Inner Trail', PATH, [
      [-120.55, 44.07],
      [-120.54, 44.08],
    ]),
    drawn('Roadside Trail', PATH, [
      [-120.53, 44.01],
      [-120.53, 44.15],
    ]),
    drawn('Outer Trail', PATH, [
      [-120.69, 44.15],
      [-120.68, 44.16],
    ]),
    drawn('Famous Trail', { ...PATH, wikipedia: 'en:Famous Trail' }, [
      [-120.52, 44.05],
      [-120.51, 44.06],
    ]),
    feature('Grand Vista', VIEW, 44.1, -120.2),
    feature('', VIEW, 44.104, -120.2),
  ]);
  expect(Object.fromEntries(rows.map(({ name, foldedCount = 0 }) => [name, foldedCount]))).toEqual({
    'Pine Reserve': 2,
    'Shore Reserve': 0,
    'Outer Trail': 0,
    'Famous Trail': 0,
    'Grand Vista': 1,
  });
});

test.each([
  ['Coral Bay', 'beach', 'Coral Beach', { natural: 'beach' }],
  ['Lake Echo', 'lake', 'Echo Lake', { natural: 'water' }],
  ['St. Anne Falls', 'waterfall', 'Saint Anne Waterfall', { waterway: 'waterfall' }],
  ['Elk Overlook', 'viewpoint', 'Elk Scenic Viewpoint', VIEW],
] as const)('the guide’s %s (%s) and the map’s %s are one row', async (name, kind, mappedName, tags) => {
  const guide = guideOf([guidePlace(name, kind, 44.05, -120.5)]);
  expect(await bestFirst([feature(mappedName, tags, 44.053, -120.5)], guide)).toMatchObject([
    { name, source: 'guide+osm' },
  ]);
});

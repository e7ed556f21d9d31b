import type { RoutePreview } from '@/lib/discovery/preview';
import type { Discovery } from '@/lib/discovery/types';
import { plainRoute } from '@/lib/places/route';
import type { Route } from '@/lib/places/types';
import { routeWarnings } from '@/lib/planner/routeWarnings';

import {
  describePace,
  describeScenery,
  describeWay,
  fitWording,
  nameHighlights,
  routeWithMostToSee,
  tellingStates,
} from './routeWording';

const route = (facts: Partial<Route>) =>
  plainRoute({ source: 'osm', geometry: '', distanceM: 1000, durationS: 3600, ...facts });
const place = (name: string): Discovery => ({
  id: name,
  name,
  category: 'waterfall',
  lat: 0,
  lon: 0,
  offRouteM: 0,
  alongRouteM: 0,
  segment: 'first',
  state: null,
  tags: {},
  score: 1,
});
const passing = (...names: string[]): RoutePreview => ({ states: [], highlights: names.map(place) });

test('one route is the fastest wherever it stands, and the rest show their extra time', () => {
  const routes = [route({ durationS: 5280 }), route({ durationS: 3600 }), route({ durationS: 3610 })];
  expect(routes.map((each) => describePace(each, routes))).toEqual(['+0:28', 'Fastest', 'Same time']);
});

test('a lone route is not called the fastest', () => {
  const only = route({});
  expect(describePace(only, [only])).toBeNull();
});

test('the scenic card says why, also when it is the fastest', () => {
  const scenery = {
    isScenic: true,
    scenicM: 305_800,
    scenicRoads: ['Top of the Rockies', 'Dinosaur Diamond'],
  };
  const routes = [
    route({ kind: 'fastest' }),
    route({ ...scenery, kind: 'scenic', durationS: 9600 }),
    route({ ...scenery, kind: 'fastest' }),
  ];
  expect(routes.map((each) => describeScenery(each, routes, 'imperial')?.replaceAll('\u00a0', ' '))).toEqual([
    undefined,
    '+1:40 · 190 mi of scenic road · Top of the Rockies',
    'The fastest way is the scenic one · 190 mi of scenic road · Top of the Rockies',
  ]);
});

test('warnings tell of seasons, of points far from the road, and of what a driver must be ready for', () => {
  const facts = {
    closures: [{ name: 'Tioga Road', fromMonth: 11, toMonth: 5 }],
    avoidedClosures: [{ name: 'Sonora Pass', fromMonth: 1, toMonth: 1 }],
    startGapM: 40,
    viaGapsM: [10, 16_093],
    destinationGapM: 9000,
    hasFerry: true,
    entersCanada: true,
  };
  const vias = ['Near', 'Far'].map((label) => ({ label, lat: 0, lon: 0 }));
  expect(routeWarnings(route(facts), vias, 'imperial')).toEqual([
    'Tioga Road is usually closed November to May, and this route uses it',
    'Sonora Pass is usually closed in January, so this route avoids it',
    'The nearest road passes 10.0 mi from Far',
    'The road ends 5.6 mi from your destination',
    'Ferry',
    'Enters Canada',
  ]);
  expect(
    routeWarnings(route({ source: 'atlas', startGapM: 4000, destinationGapM: 9000 }), [], 'metric'),
  ).toEqual(['The first 4.0 km and the last 9.0 km are off the built-in roads: dashed, and estimated']);
});

test('missing facts are left out of the way', () => {
  expect(describeWay(route({}), ['Washington'])).toBe('Washington');
});

test('most to see needs a clear winner', () => {
  expect(routeWithMostToSee([passing('a'), passing('a', 'b')])).toBe(1);
  expect(routeWithMostToSee([passing('a'), passing('b')])).toBeNull();
  expect(routeWithMostToSee([passing('a')])).toBeNull();
  expect(routeWithMostToSee([passing(...'abcdefghij'), passing(...'abcdefghijk')])).toBeNull();
});

test('states are named where they tell routes apart, and on a lone route', () => {
  const crossing = (...states: string[]) => ({ states, highlights: [] });
  const [utah, both] = [crossing('Utah'), crossing('Utah', 'Arizona')];
  expect([[utah], [utah, utah], [utah, both]].map((all) => tellingStates(0, all))).toEqual([
    ['Utah'],
    [],
    ['Utah'],
  ]);
});

test('a card names first what sets its route apart, in whole names', () => {
  const previews = [passing('Arches', 'Bixby', 'Castle', 'Delicate'), passing('Arches', 'Bixby')];
  const named = (room?: number) => fitWording(nameHighlights(0, previews), room).replaceAll('\u00a0', ' ');
  expect([named(), named(30), named(3)]).toEqual([
    'Castle, Arches, Delicate and 1 more',
    'Castle, Arches and 2 more',
    'Castle and 3 more',
  ]);
  expect([1, 2].map((index) => fitWording(nameHighlights(index, previews)))).toEqual(['Arches, Bixby', '']);
});

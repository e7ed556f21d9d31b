import type { RoutePreview } from '@/lib/discovery/preview';
import type { Discovery } from '@/lib/discovery/types';
import { describeEndGaps } from '@/lib/format/route';
import type { Route } from '@/lib/places/types';

import { describePace, describeWay, nameHighlights, routeWithMostToSee } from './routeWording';

const route = (facts: Partial<Route>): Route => ({
  geometry: '',
  distanceM: 1000,
  durationS: 3600,
  roads: [],
  hasFerry: false,
  startGapM: 0,
  destinationGapM: 0,
  ...facts,
});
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

test('a road that ends far from the destination says so', () => {
  expect(describeEndGaps(route({ startGapM: 40, destinationGapM: 9000 }), 'imperial')).toEqual([
    'The road ends 5.6 mi from your destination',
  ]);
});

test('missing facts are left out of the way', () => {
  expect(describeWay(route({}), ['Washington'])).toBe('Washington');
});

test('most to see needs a clear winner among routes that are all known', () => {
  expect(routeWithMostToSee([passing('a'), passing('a', 'b')])).toBe(1);
  expect(routeWithMostToSee([passing('a'), passing('b')])).toBeNull();
  expect(routeWithMostToSee([passing('a'), { states: [], highlights: null }])).toBeNull();
});

test('a card names first what only its route passes', () => {
  expect(nameHighlights(0, [passing('a', 'b', 'c', 'd'), passing('a', 'b')])).toBe('c, d, a');
});

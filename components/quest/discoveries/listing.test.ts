import { NO_FILTER, segmentAt } from '@/lib/discovery/filter';
import { NO_FINDINGS } from '@/lib/discovery/knowledge';
import type { Discovery, Findings } from '@/lib/discovery/types';
import { createRouteLine } from '@/lib/geo/routeLine';
import { boundsOf } from '@/lib/geo/bounds';
import { eastward } from '@/testing/fakePlaces';

import { gapsWithin, positionsToFit, listingOf, describeUnlisted, whyEmpty } from './listing';

const ROUTE_M = 90_000;

const place = (id: string, alongRouteM: number, offRouteM: number, state: string | null): Discovery => ({
  id,
  name: id,
  category: 'lake',
  lat: 44,
  lon: -120,
  alongRouteM,
  offRouteM,
  segment: segmentAt(alongRouteM, ROUTE_M),
  state,
  tags: {},
  score: 0,
});
const findings = (...discoveries: Discovery[]): Findings => ({
  ...NO_FINDINGS,
  discoveries,
  found: discoveries.length,
});

const early = place('early', 1000, 900, 'Oregon');
const late = place('late', 80_000, 500, 'Idaho');
const nearest = place('nearest', 70_000, 10, 'Oregon');

it('keeps held rows where they are while places arrive and drop out', () => {
  const listing = listingOf(
    findings({ ...early, state: 'Idaho' }, nearest),
    findings(early, late),
    'closest',
  );
  expect(listing.rows).toEqual([late, { ...early, state: 'Idaho' }]);
  expect(listing.newCount).toBe(1);
});

it('tells an unsearched third from one that the filters empty', () => {
  const reason = (segment: 'first' | 'last') =>
    whyEmpty(5, gapsWithin([[60_000, ROUTE_M]], { ...NO_FILTER, segment }, ROUTE_M), false);
  expect([reason('first'), reason('last')]).toEqual(['filteredOut', 'notSearched']);
});

it('says that nothing was found only when the search is over', () => {
  expect([whyEmpty(0, [], true), whyEmpty(0, [], false)]).toEqual(['searching', 'nothingFound']);
});

it('says what the count of rows leaves out', () => {
  const tally = (change, isFiltered = false) =>
    describeUnlisted(listingOf({ ...findings(early, late), ...change }, null, 'closest'), isFiltered);
  expect([
    tally({}),
    tally({ found: 2190 }),
    tally({ found: 3, folded: [nearest] }),
    tally({ counts: { inScope: 86 } }, true),
  ]).toEqual([undefined, 'best of 2,190', 'and 1 inside', 'of 86']);
});

it('fits the map to the road of a third with its places, and to the whole route for a category', () => {
  const line = createRouteLine(eastward(3));
  const rows = [{ ...late, lat: 44.2, lon: -118.5 }];
  const box = boundsOf(positionsToFit(line, { ...NO_FILTER, segment: 'last' }, rows));
  expect(box.map((edge) => Number(edge.toFixed(2)))).toEqual([-119, 44, -118, 44.2]);
  expect(positionsToFit(line, { ...NO_FILTER, categories: ['lake'] }, rows)).toBe(line.path);
});

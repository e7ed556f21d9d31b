import { factsOf, warningOf } from '@/lib/places/facts';
import type { Tags } from '@/lib/places/types';
import { createFastClock } from '@/testing/fakePlaces';
import { startStandIn } from '@/testing/standIn';

import { createOsmService } from './service';

/** What the app makes of one hit, whose main tag is given as `key=value`. */
async function found(tag: string, extratags: Tags | null, address: Tags = {}) {
  const [category, type] = tag.split('=');
  const hit = { osm_type: 'way', osm_id: 7, lat: '44', lon: '-121', name: 'Echo', display_name: 'Echo' };
  const body = JSON.stringify([{ ...hit, category, type, extratags, address }]);
  const { servers, close } = await startStandIn({ elements: [], fault: () => ({ status: 200, body }) });
  const places = createOsmService({ servers, clock: createFastClock(), canSetUserAgent: true });
  return (await places.search('Echo').finally(close))[0]!;
}

test.each<[string, Tags | null, Tags, string]>([
  ['natural=beach', { access: 'private' }, {}, 'Private property'],
  ['waterway=waterfall', { access: 'no' }, {}, 'Closed to the public'],
  ['leisure=park', { opening_hours: 'closed' }, {}, 'Closed to the public'],
  ['tourism=viewpoint', { 'demolished:man_made': 'tower' }, {}, 'Abandoned or gone'],
  ['natural=dune', { military: 'danger_area' }, {}, 'Military area'],
  ['natural=peak', null, { military: 'North Range' }, 'Military area'],
])('%s with %j, in %j, is found by name, is no outing and says why', async (tag, extra, address, title) => {
  const place = await found(tag, extra, address);
  expect([place.category, warningOf(place)?.title]).toEqual([null, title]);
});

test('a place that is closed to cars but open on foot has no warning', async () => {
  const place = await found('waterway=waterfall', { access: 'no', foot: 'yes', fee: '$5' });
  expect([place.category, warningOf(place)]).toEqual(['waterfall', null]);
  expect(factsOf(place, 'imperial')).toEqual([{ label: 'Fee', value: '$5' }]);
});

test.each([
  ['water=lake', 'Lake', 'lake'],
  ['water=reservoir', 'Reservoir', 'lake'],
  ['natural=water', 'Lake', 'lake'],
  ['water=river', 'River', null],
])('%s without extra tags is a %s', async (tag, kind, category) => {
  expect(await found(tag, null)).toMatchObject({ id: 'way/7', kind, category });
});

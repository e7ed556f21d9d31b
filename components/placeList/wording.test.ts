import { feature, LAKE, WATERFALL } from '@/testing/fakePlaces';
import { guidePlace } from '@/testing/findAlong';

import { decidingFact, describeTravel } from './wording';

test.each([
  [undefined, undefined, undefined],
  [null, 'No known road', 'No known road'],
  [{ durationS: 20 }, 'On the way', '1 min drive'],
  [{ durationS: 840 }, '+14 min', '14 min drive'],
  [{ durationS: 3590 }, '+1 h', '1 h drive'],
  [{ durationS: 4500 }, '+1 h 15 min', '1 h 15 min drive'],
])('the time of %j reads %s along a route and %s around a point', (detour, along, around) => {
  expect([describeTravel({ detour }, 'detour'), describeTravel({ detour }, 'drive')]).toEqual([
    along,
    around,
  ]);
});

test('a road that is closed for the season is not called unknown', () => {
  expect(describeTravel({ detour: null, isBehindClosure: true }, 'detour')).toBe('Seasonal road closure');
});

test.each([
  ['620 ft', guidePlace('Falls', 'waterfall', 0, 0, { effort: 'walk', figureM: 189 })],
  ['Short walk', guidePlace('Falls', 'waterfall', 0, 0, { effort: 'walk' })],
  ['Long hike', guidePlace('Peak', 'summit', 0, 0, { effort: 'long-hike', figureM: 4350 })],
  ['14,272 ft', guidePlace('Peak', 'summit', 0, 0, { figureM: 4350 })],
  ['Permit', guidePlace('Lake', 'lake', 0, 0, { effort: 'permit' })],
  ['33 ft', feature('Falls', { ...WATERFALL, height: '10', ele: '900' }, 0, 0)],
  ['Private', { ...feature('Falls', WATERFALL, 0, 0), tags: { height: '10', access: 'private' } }],
  ['Lake', feature('Pond', { ...LAKE, ele: '900' }, 0, 0)],
])('the deciding fact is "%s"', (fact, place) => {
  expect(decidingFact(place, 'imperial')).toBe(fact);
});

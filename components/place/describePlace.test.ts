import { feature, LAKE, WATERFALL } from '@/testing/fakePlaces';
import { guidePlace } from '@/testing/findAlong';

import { describeRoad, describeTarget, detailsOf, figureOf, kickerOf } from './describePlace';

const MILE = 1609.34;
const road = (durationS, more) => ({ source: 'atlas', durationS, distanceM: 14 * MILE, gapM: 0, ...more });
const sentence = ({ title, message }) => `${title}: ${message}`.replaceAll('\u00a0', ' ');

test.each([
  [road(1440), true, 'About 24 min of extra driving: 14 mi more than your route.'],
  [road(10), true, 'On the way: Your route passes it.'],
  [
    road(4500, { gapM: 4 * MILE }),
    false,
    'About 1 h 15 min to drive there: 14 mi by road. The last 4.0 mi are estimated.',
  ],
  [
    road(1440, { source: 'osm', gapM: MILE, hasFerry: true }),
    true,
    '24 min of extra driving: 14 mi more than your route. It takes a ferry. The road ends 1.0 mi short of it.',
  ],
  [road(0, { source: 'osm', gapM: 9 * MILE }), true, 'No road to it: The road ends 9.0 mi short of it.'],
  [null, true, expect.stringMatching(/^No known road: /)],
])('the road %j reads well', (travel, isDetour, words) => {
  expect(sentence(describeRoad(travel, isDetour, 'imperial'))).toEqual(words);
});

const falls = feature('Falls', WATERFALL, 44, -120);
const lot = { kind: 'trailhead', name: null, lat: 44.01, lon: -120 };

test.each([
  [
    falls,
    { status: 'known', access: lot },
    'Directions lead to the trailhead: Trailhead · 0.7 mi from the place',
  ],
  [falls, { status: 'failed' }, 'Directions lead to the place itself: Parking could not be checked.'],
  [
    falls,
    { status: 'noServer' },
    'Directions lead to the place itself: No parking is known, and it may be far from a road.',
  ],
  [
    guidePlace('Falls', 'waterfall', 44, -120, { effort: 'boat' }),
    { status: 'noServer' },
    'Directions lead to the place itself: It is reached by boat. Check where the boat leaves from.',
  ],
  [
    guidePlace('Falls', 'waterfall', 44, -120, { isApproximate: true }),
    { status: 'known', access: null },
    'Directions go by name: Check the place that your maps app finds.',
  ],
])('the target is put in words: %#', (place, lookup, words) => {
  expect(sentence(describeTarget(place, lookup, false, 'imperial'))).toBe(words);
});

test('a figure leads only when it is a number, and links stand apart from the facts', () => {
  const tagged = (tags) => ({ ...feature('Falls', { ...LAKE, ...tags }, 44, -120), state: null });
  expect(figureOf(tagged({ height: '189' }), 'imperial')).toBe('620 ft high');
  expect(figureOf(tagged({ height: 'very tall' }), 'imperial')).toBeUndefined();
  expect(detailsOf(tagged({ operator: 'BLM', website: 'blm.gov' }), null, 'imperial')).toEqual({
    facts: [
      { label: 'Operator', value: 'BLM' },
      { label: 'State', value: 'Unknown' },
    ],
    linked: [{ label: 'Website', value: 'blm.gov', url: 'https://blm.gov/' }],
  });
});

test.each([
  ['park', 'National park', 'National park'],
  ['park', 'Wildlife refuge', 'Park · Wildlife refuge'],
  ['waterfall', 'Waterfall', 'Waterfall'],
])('a %s of the kind %s is headed "%s"', (category, kind, kicker) => {
  expect(kickerOf({ category, kind }).replaceAll('\u00a0', ' ')).toBe(kicker);
});

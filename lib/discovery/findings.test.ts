import { range } from 'd3-array';

import { createRouteLine } from '@/lib/geo/routeLine';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { bundledRoads } from '@/testing/atlas';
import { eastward, feature, LAKE } from '@/testing/fakePlaces';
import { guideOf, guidePlace, within } from '@/testing/findAlong';

import { NO_FILTER, sortPlaces } from './filter';
import { findPlaces } from './search';

const names = (places) => places.map(({ name }) => name).sort();

/** `minutes` gives the detour to the place at each longitude; any other has no known road. */
async function along(places, { minutes, degrees = 2, ...options } = {}) {
  const detours = async (_line, points) =>
    points.map(({ lon }) => (lon in minutes ? { durationS: 60 * minutes[lon] } : null));
  const drive = minutes && { roads: { detours }, month: 7 };
  const line = createRouteLine(eastward(degrees));
  return (await findPlaces({ line, guide: guideOf(places), scope: within(15), drive, ...options })).findings;
}
const picked = ({ picks }) => picks.map(({ place }) => place.name);

test('every row has its detour, and the sort by it puts a near place across the river late, and an island last', async () => {
  const { discoveries } = await along(
    [
      guidePlace('Island', 'beach', 44.001, -120.6),
      guidePlace('Islet', 'beach', 44.002, -120.2, { effort: 'boat' }),
      guidePlace('Across the River', 'park', 44.01, -120.4),
      guidePlace('Up the Road', 'lake', 44.1, -120.2),
    ],
    { minutes: { '-120.4': 70, '-120.2': 20 } },
  );
  expect(sortPlaces(discoveries, 'detour').map(({ name, detour }) => [name, detour])).toEqual([
    ['Up the Road', { durationS: 1200 }],
    ['Across the River', { durationS: 4200 }],
    ['Island', null],
    ['Islet', null],
  ]);
});

test('in January, Glacier Point is behind a closure and no pick; in July it has its time', async () => {
  const line = createRouteLine([[-119.6, 37.745]]);
  async function inMonth(month) {
    const drive = { roads: bundledRoads, month };
    const { findings } = await findPlaces({ line, guide: bundledGuide, scope: within(5), drive });
    const { detour, isBehindClosure } = findings.discoveries.find(({ name }) => name === 'Glacier Point');
    return { isBehindClosure, isReached: detour !== null, picks: picked(findings) };
  }
  expect(await inMonth(1)).toEqual({
    isBehindClosure: true,
    isReached: false,
    picks: expect.not.arrayContaining(['Glacier Point']),
  });
  expect(await inMonth(7)).toMatchObject({ isBehindClosure: undefined, isReached: true });
});

test('when the roads cannot be read, the places are listed with no time', async () => {
  const drive = { roads: { detours: () => Promise.reject(new Error('Unreadable')) }, month: 7 };
  const places = [guidePlace('Falls', 'waterfall', 44.01, -120.5)];
  const { discoveries, arePicksPending } = await along(places, { drive });
  expect(arePicksPending).toBe(false);
  expect(discoveries.map(({ name, detour }) => [name, detour])).toEqual([['Falls', undefined]]);
});

describe('picks', () => {
  const falls = (name, lon, facts) => guidePlace(name, 'waterfall', 44.01, lon, { tier: 2, ...facts });

  test.each([
    ['a higher tier', { tier: 3 }, {}],
    ['less effort', {}, { effort: 'long-hike' }],
  ])('%s goes first', async (_, better, worse) => {
    expect(picked(await along([falls('A', -120.5, worse), falls('B', -119.5, better)]))).toEqual(['B', 'A']);
  });

  test('a shorter detour goes first, no known road last, and the start town after the drive', async () => {
    const places = [falls('Home', -120.99), falls('A', -120.5), falls('B', -120), falls('C', -119.5)];
    const minutes = { '-120.99': 1, '-120': 60, '-119.5': 5 };
    expect(picked(await along(places, { minutes }))).toEqual(['C', 'B', 'Home', 'A']);
  });

  test('they are not offered in one order and then, with their detours, in another', async () => {
    const offered = new Set();
    const onChange = (findings) =>
      offered.add(findings.arePicksPending ? 'pending' : picked(findings).join());
    const places = [falls('Island', -120.5, { tier: 3 }), falls('Roadside', -119.5)];
    await along(places, { minutes: { '-119.5': 5 }, onChange });
    expect([...offered]).toEqual(['pending', 'Roadside,Island']);
  });

  test('the second is of another category, and away from the first', async () => {
    const best = falls('Best', -120.5, { tier: 3 });
    const lake = (name, lat, lon) => guidePlace(name, 'lake', lat, lon, { tier: 2 });
    const others = [
      falls('Other Falls', -119.5),
      lake('Lake Beside', 44.01, -120.47),
      lake('Lake Away', 44.02, -120),
    ];
    expect(picked(await along([best, ...others])).slice(0, 2)).toEqual(['Best', 'Lake Away']);
  });

  test('a place worth a trip an hour away goes before a lesser one by the road, and a farm pond is never one', async () => {
    const places = [falls('Roadside', -120.5, { tier: 2 }), falls('Great', -119.5, { tier: 3 })];
    const stored = {
      gather: ({ give }) => give([{ features: [feature('Pond', LAKE, 44, -120)] }]),
      answers: () => false,
    };
    const findings = await along(places, { minutes: { '-120.5': 1, '-119.5': 60, '-120': 1 }, stored });
    expect([findings.found, picked(findings)]).toEqual([3, ['Great', 'Roadside']]);
  });

  test('one sight under two names is one pick', async () => {
    const park = guidePlace('Great Falls Park', 'park', 44.02, -120.5, { tier: 3 });
    expect(picked(await along([falls('Great Falls', -120.5, { tier: 3 }), park]))).toEqual(['Great Falls']);
  });

  test('there are six, more on a long drive, each with its reason, and they follow the filter', async () => {
    const places = range(100).map((n) =>
      falls(`Falls ${n}`, -120.9 + n / 5, n % 2 ? { line: 'A tall plunge' } : {}),
    );
    const [day, long, last] = [
      await along(places, { degrees: 6 }),
      await along(places, { degrees: 20 }),
      await along(places, { degrees: 6, filter: { ...NO_FILTER, segment: 'last' } }),
    ];
    expect([day.picks.length, long.picks.length]).toEqual([6, 8]);
    expect(new Set(last.picks.map(({ place }) => place.segment))).toEqual(new Set(['last']));
    expect(new Set(long.picks.map(({ reason }) => reason))).toEqual(
      new Set(['A tall plunge', 'Waterfall, with little or no walking']),
    );
  });
});

test('a place worth a trip just beyond the range is a side trip and no row, until the range holds it', async () => {
  const places = [
    guidePlace('Great Park', 'park', 44.3, -120.5, { tier: 3 }),
    guidePlace('Good Park', 'park', 44.3, -120.2, { tier: 2 }),
    guidePlace('Remote Park', 'park', 44.6, -120, { tier: 3 }),
  ];
  const listed = async (options) => {
    const { discoveries, sideTrips } = await along(places, options);
    return [names(discoveries), names(sideTrips)];
  };
  expect(await listed()).toEqual([[], ['Great Park']]);
  expect(await listed({ filter: { ...NO_FILTER, categories: ['lake'] } })).toEqual([[], []]);
  expect(await listed({ scope: within(25) })).toEqual([['Good Park', 'Great Park'], ['Remote Park']]);
});

test('the side trips are the nearest five', async () => {
  const parks = range(7).map((n) =>
    guidePlace(`Park ${n}`, 'park', 44.4 - n / 50, -120.9 + n / 5, { tier: 3 }),
  );
  expect((await along(parks)).sideTrips.map(({ name }) => name)).toEqual(
    [6, 5, 4, 3, 2].map((n) => `Park ${n}`),
  );
});

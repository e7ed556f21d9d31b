import { max, range, sort } from 'd3-array';
import fc from 'fast-check';

import { DENVER, MOAB } from '@/testing/atlas';
import { atlasDrive, stopAt } from '@/testing/testDrives';

import { planItinerary } from './itinerary';
import { fillSpareTime } from './spare';
import { categoryValue, FULL_SHARE, searchSpare } from './spareSearch';
import { END, tourSeconds } from './tour';

const HOUR_S = 3600;
const ROUTE_S = 4 * HOUR_S;
const CATEGORIES = ['waterfall', 'lake', 'trail'];

/** Each place lies some minutes up one of four side roads, and a few more from that. */
const placeOnSideRoad = fc.record({
  road: fc.integer({ min: 1, max: 4 }),
  upS: fc.integer({ min: 0, max: 2400 }),
  offS: fc.integer({ min: 0, max: 400 }),
  stayS: fc.constantFrom(900, 1800, 5400),
  value: fc.integer({ min: 10, max: 100 }),
  category: fc.constantFrom(...CATEGORIES),
});

function legsBetween(places) {
  const at = (point, road) => (point === END ? { road, upS: 0, offS: 0 } : places[point]);
  return (from, to) => {
    const [a, b] = [at(from, 0), at(to, 5)];
    const betweenS = a.road === b.road ? Math.abs(a.upS - b.upS) : a.upS + b.upS;
    return a.offS + betweenS + (Math.abs(a.road - b.road) * ROUTE_S) / 5 + b.offS;
  };
}

const valueOf = (places, tour) =>
  CATEGORIES.reduce((total, category) => total + categoryValue(places, tour, category), 0);

test('it never exceeds the time, fills it where any set can, and reaches 95% of brute force', async () => {
  const problems = fc.tuple(
    fc.array(placeOnSideRoad, { minLength: 8, maxLength: 13 }),
    fc.option(placeOnSideRoad),
    fc.integer({ min: 2 * HOUR_S, max: 9 * HOUR_S }),
  );
  const property = fc.asyncProperty(problems, async ([others, kept, spareS]) => {
    const keptCount = kept ? 1 : 0;
    const prizes = [...(kept ? [kept] : []), ...sort(others, ({ road }) => road)];
    const legSeconds = legsBetween(prizes);
    const usedBy = (tour) =>
      tour.reduce((total, point) => total + prizes[point].stayS, tourSeconds(legSeconds, tour) - ROUTE_S);
    const keptS = usedBy(range(keptCount));
    fc.pre(keptS < spareS);

    // On side roads that do not join, the quickest order goes road by road, and up each.
    const quickest = sort(
      range(prizes.length),
      (at) => prizes[at].road,
      (at) => prizes[at].upS,
    );
    const fitting = range(2 ** prizes.length)
      .filter((set) => !kept || set & 1)
      .map((set) => quickest.filter((point) => set & (1 << point)))
      .filter((tour) => usedBy(tour) <= spareS);
    const full = fitting.filter((tour) => usedBy(tour) >= FULL_SHARE * spareS);

    const { tour } = await searchSpare({ prizes, keptCount, doneCount: 0, legSeconds, keptS, spareS });
    expect(tour).toEqual(expect.arrayContaining(range(keptCount)));
    expect(usedBy(tour)).toBeLessThanOrEqual(spareS);
    expect(usedBy(tour) >= FULL_SHARE * spareS).toBe(full.length > 0);
    const best = max(full.length > 0 ? full : fitting, (each) => valueOf(prizes, each));
    expect(valueOf(prizes, tour)).toBeGreaterThanOrEqual(0.95 * best);
  });
  await fc.assert(property, { seed: 17, numRuns: 150 });
});

describe('on the atlas', () => {
  const viaAspen = atlasDrive(DENVER, { label: 'Aspen', lat: 39.191, lon: -106.818 }, MOAB);

  test.each([1, 2, 3, 5, 12])('%i hours are mostly used, by the itinerary that is shown', async (hours) => {
    const { places, planWith } = await viaAspen;
    const spareS = hours * HOUR_S;
    const { stops, added } = await fillSpareTime(planWith(), { spareS, places, createStop: stopAt });
    const { extraS } = await planItinerary({ ...planWith(), stops });
    expect(extraS).toBeLessThanOrEqual(spareS);
    expect(extraS).toBeGreaterThanOrEqual(0.7 * spareS);
    expect(new Set(added.map(({ place }) => place.category)).size).toBeGreaterThanOrEqual(
      Math.min(3, hours - 1),
    );
  });

  test('the town that the drive leaves from gets none of it', async () => {
    const portland = { label: 'Portland', lat: 45.52, lon: -122.68 };
    const { places, planWith } = await atlasDrive(portland, { label: 'Boise', lat: 43.615, lon: -116.202 });
    const { added } = await fillSpareTime(planWith(), { spareS: 5 * HOUR_S, places, createStop: stopAt });
    expect(added[0].place.alongRouteM).toBeGreaterThan(25_000);
  });

  test('chosen stops keep their order, and a skipped one is not offered again', async () => {
    const { places, planWith } = await viaAspen;
    const plan = planWith('Balanced Rock', 'Delicate Arch', 'Corona Arch');
    plan.stops[1].outcome = 'skipped';
    const filled = await fillSpareTime(plan, { spareS: 5 * HOUR_S, places, createStop: stopAt });
    expect(filled.stops.filter((stop) => !filled.added.includes(stop))).toEqual(plan.stops);
    expect(filled.stops.filter(({ id }) => id === 'Delicate Arch')).toHaveLength(1);
    expect(filled.itinerary.extraS).toBeGreaterThan(0.7 * 5 * HOUR_S);
  });

  test('nothing is added when the chosen stops take all the time', async () => {
    const { places, planWith } = await viaAspen;
    const plan = planWith('Delicate Arch');
    const { stops, added } = await fillSpareTime(plan, { spareS: HOUR_S, places, createStop: stopAt });
    expect([stops, added]).toEqual([plan.stops, []]);
  });
});

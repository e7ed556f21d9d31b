import { max, min, sum } from 'd3-array';

import { DENVER, MOAB } from '@/testing/atlas';
import { atlasDrive, stopAt } from '@/testing/testDrives';

import { daysOf, stopsByDay } from './days';
import { planItinerary } from './itinerary';
import { overnightChoices, proposeOvernights } from './overnights';
import { fillSpareTime } from './spare';

const HOUR_S = 3600;
const SEATTLE = { label: 'Seattle', lat: 47.606, lon: -122.332 };
const toMoab = atlasDrive(DENVER, MOAB);
const crossing = atlasDrive(SEATTLE, { label: 'Boston', lat: 42.36, lon: -71.059 });

async function split(plan, hours) {
  const overnights = await proposeOvernights(plan, hours * HOUR_S);
  const itinerary = await planItinerary({ ...plan, overnights });
  return { overnights, itinerary, days: daysOf(itinerary.legs, '2027-07-01') };
}

test.each([3, 6, 10])(
  'a crossing with stops parts into even days of about %i hours, in towns',
  async (hours) => {
    const { places, planWith } = await crossing;
    const filled = await fillSpareTime(planWith(), { spareS: 12 * HOUR_S, places, createStop: stopAt });
    const { overnights, itinerary, days } = await split({ ...planWith(), stops: filled.stops }, hours);
    const hoursOf = ({ driveS }) => driveS / HOUR_S;
    expect(days.length).toBeLessThanOrEqual(Math.ceil((1.1 * hoursOf(itinerary)) / hours));
    expect(max(days, hoursOf)).toBeLessThan(1.05 * hours + 0.5);
    expect(min(days, hoursOf)).toBeGreaterThan(0.4 * hours);
    expect(sum(days, hoursOf)).toBeCloseTo(hoursOf(itinerary));
    expect(overnights.map(({ label }) => label)).not.toContain('Overnight stop');
    expect(stopsByDay(filled.stops, overnights, days).flat()).toEqual(filled.stops);
    // The drive into town is not charged to the stops.
    expect(itinerary.extraS).toBeLessThan(filled.itinerary.extraS + 0.25 * HOUR_S);
  },
);

test('a drive that fits one day has no overnight', async () => {
  expect((await split((await toMoab).planWith(), 6)).overnights).toEqual([]);
});

test('where no town is listed, the day ends by the road', async () => {
  const { planWith } = await atlasDrive(SEATTLE, { label: 'Anchorage', lat: 61.218, lon: -149.9 });
  const { overnights, days } = await split(planWith(), 8);
  expect(overnights.map(({ label }) => label)).toContain('Overnight stop');
  expect(max(days, ({ driveS }) => driveS)).toBeLessThan(8.5 * HOUR_S);
});

test('another town can be chosen, and the day is as long as was said', async () => {
  const plan = (await toMoab).planWith('Vail Pass', 'Rifle Falls State Park', 'Delicate Arch');
  const { overnights } = await split(plan, 4);
  const choices = await overnightChoices({ ...plan, overnights }, 0);
  expect(choices.map(({ town }) => town.name)).toEqual(
    expect.arrayContaining([overnights[0].label, 'Glenwood Springs', 'Grand Junction']),
  );
  for (const { overnight, driveS } of choices) {
    const [first] = daysOf((await planItinerary({ ...plan, overnights: [overnight] })).legs, '2027-07-01');
    expect(first.driveS).toBe(driveS);
  }
});

test('a skipped stop stays in its day', async () => {
  const plan = (await toMoab).planWith('Vail Pass', 'Hanging Lake', 'Balanced Rock', 'Delicate Arch');
  plan.stops[1].outcome = plan.stops[2].outcome = 'skipped';
  const { overnights, days } = await split(plan, 4);
  expect(stopsByDay(plan.stops, overnights, days)).toEqual([plan.stops.slice(0, 2), plan.stops.slice(2)]);
});

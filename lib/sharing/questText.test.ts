import { daysOf } from '@/lib/itinerary/days';
import { planItinerary } from '@/lib/itinerary/itinerary';
import { scheduleLegs } from '@/lib/itinerary/schedule';
import { draftQuest } from '@/lib/quest/draft';
import { drivePlanOf } from '@/lib/quest/drivePlan';
import { bundledRoads } from '@/testing/atlas';
import { placeAtMile, planOf } from '@/testing/testQuests';

import { questToText } from './questText';

const stops = [{ place: { ...placeAtMile(10), name: 'Lone Falls', lon: -120.8 }, note: 'Bring towels' }];

function textOf(changes) {
  const plan = planOf({ stops, ...changes });
  return questToText(
    draftQuest(plan, () => 'id', 0),
    plan.routes[0],
    'imperial',
  ).replaceAll('\u00a0', ' ');
}

test('the itinerary lists the stops with their notes and map links', () => {
  expect(textOf({})).toBe(`West → East
Jun 1, 2027 · 50 mi · 0:53 of driving · 1 stop

Start: West

1. Lone Falls
Waterfall · Oregon · mile 10 · stay 0:30
Bring towels
https://www.google.com/maps/search/?api=1&query=44.010000,-120.800000

Destination: East
https://www.google.com/maps/search/?api=1&query=44.000000,-120.000000

Check access, closures and conditions with official sources before you go.
Outdoor Route Discovery · © OpenStreetMap contributors`);
});

test('its days add legs, overnights and arrivals', async () => {
  const plan = planOf({ stops });
  const overnights = [{ label: 'Midway', lat: 44, lon: -120.5, alongRouteM: 40_000 }];
  const totals = { distanceM: 83_700, durationS: 3900 };
  const quest = { ...draftQuest(plan, () => 'id', 0), overnights, totals };
  const { legs } = await planItinerary(drivePlanOf(bundledRoads, quest, plan.routes[0]));
  const even = legs.map((leg) => ({ ...leg, distanceM: 17_700, durationS: 900 }));
  const days = daysOf(await scheduleLegs(even, quest.startDate, 9 * 60), quest.startDate);
  const blocks = questToText(quest, plan.routes[0], 'imperial', days).replaceAll('\u00a0', ' ').split('\n\n');
  expect(blocks.slice(0, -1).map((block) => block.split('\n').slice(0, 2).join(' / '))).toEqual([
    'West → East / Jun 1, 2027 · 52 mi · 1:05 of driving · 1 stop',
    'Start: West',
    'Day 1 · Tue, Jun 1 · Leave at 9:00 AM',
    'Drive 11 mi · 0:15 · arrive 9:15 AM / 1. Lone Falls',
    'Drive 11 mi · 0:15 · arrive 10:00 AM / Overnight: Midway',
    'Day 2 · Wed, Jun 2 · Leave at 9:00 AM',
    'Drive 11 mi · 0:15 · arrive 9:15 AM / Destination: East',
  ]);
});

test('a round trip from the phone’s position does not give that position away', () => {
  const home = { label: 'Current location', lat: 44.00123, lon: -121.00456 };
  expect(textOf({ start: home, vias: [planOf().destination], destination: home })).not.toMatch(
    /44\.001|121\.00/,
  );
});

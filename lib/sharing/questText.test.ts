import { draftQuest } from '@/lib/quest/draft';
import { placeAtMile, planOf } from '@/testing/testQuests';

import { questToText } from './questText';

const stops = [{ place: { ...placeAtMile(10), name: 'Lone Falls', lon: -120.8 }, note: 'Bring towels' }];

function textOf(changes, schedule?) {
  const plan = planOf({ stops, ...changes });
  return questToText(
    draftQuest(plan, () => 'id', 0),
    plan.routes[0],
    'imperial',
    schedule,
  ).replaceAll('\u00a0', ' ');
}

test('the itinerary lists the stops with their notes and map links', () => {
  expect(textOf({})).toBe(`West → East
Jun 1, 2027 · 50 mi · 0:53 of driving, plus detours · 1 stop

Start: West

1. Lone Falls
Waterfall · Oregon · mile 10
Bring towels
https://www.google.com/maps/search/?api=1&query=44.010000,-120.800000

Destination: East
https://www.google.com/maps/search/?api=1&query=44.000000,-120.000000

Check access, closures and conditions with official sources before you go.
Outdoor Route Discovery · © OpenStreetMap contributors`);
});

test('a schedule adds legs, days, arrivals and stays', () => {
  const legs = [
    { distanceM: 17_700, durationS: 900, heading: 'Day 1', arrival: '9:15 AM', stayS: 2700 },
    { distanceM: 66_000, durationS: 3000, arrival: '10:50 AM' },
  ];
  const text = textOf({}, { distanceM: 83_700, durationS: 3900, legs });
  expect(text).toContain('52 mi · 1:05 of driving · 1 stop');
  expect(text).toContain(
    'Day 1\nDrive 11 mi · 0:15 · arrive 9:15 AM\n1. Lone Falls\nWaterfall · Oregon · mile 10 · stay 0:45',
  );
  expect(text).toContain('Drive 41 mi · 0:50 · arrive 10:50 AM\nDestination: East');
});

test('a round trip from the phone’s position does not give that position away', () => {
  const home = { label: 'Current location', lat: 44.00123, lon: -121.00456 };
  expect(textOf({ start: home, vias: [planOf().destination], destination: home })).not.toMatch(
    /44\.001|121\.00/,
  );
});

import { mean, min, quantile } from 'd3-array';

import { DESTINATION } from '@/lib/directions/run';
import { shareOn } from '@/lib/roads/overlap';
import {
  ANDROID,
  BROWSER,
  drivesThrough,
  fastestThrough,
  followParts,
  pointsInLink,
  seededTrips,
} from '@/testing/handOff';

const TRIPS = 80;
const SEED = 2027;

test.each([
  ['9 waypoints', ANDROID],
  ['3 waypoints', BROWSER],
])('with %s to a link, the fastest way through them keeps to the chosen road', async (limit, phone) => {
  const results = [];
  for (const trip of seededTrips(TRIPS, SEED)) {
    for (const drive of (await drivesThrough(trip)).slice(1)) {
      const { parts, points } = await followParts(drive, [DESTINATION], phone);
      const through = (sent) => fastestThrough([drive.quest.start, ...sent]);
      const driven = await through(points);
      results.push({
        name: `${drive.quest.name}, route ${drive.quest.routeIndex + 1}`,
        unaided: shareOn(drive.line, await through([drive.quest.destination])),
        firstLink: shareOn(drive.line, await through(pointsInLink(parts[0]))),
        held: shareOn(drive.line, driven),
        longer: driven.lengthM / drive.line.lengthM,
        waypoints: points.length - 1,
        parts: parts.length,
      });
    }
  }
  const tally = (holds) => results.filter(holds).length;
  process.stdout.write(
    `${JSON.stringify({
      limit,
      routes: results.length,
      meanUnaided: mean(results, ({ unaided }) => unaided),
      meanHeld: mean(results, ({ held }) => held),
      leastHeld: min(results, ({ held }) => held),
      medianWaypoints: quantile(results, 0.5, ({ waypoints }) => waypoints),
      inParts: tally(({ parts }) => parts > 1),
      firstLinkUnder90: tally(({ firstLink }) => firstLink < 0.9),
    })}\n`,
  );
  expect(results.length).toBeGreaterThan(TRIPS);
  expect(results.filter(({ held, longer }) => held < 0.9 || longer > 1.1)).toEqual([]);
});

import { join } from 'node:path';

import { quantile, sum } from 'd3-array';

import { readBywayMeasure } from '@/atlas/scripts/roads/byways';
import { METRES_PER_MILE, toLatLon } from '@/lib/geo/point';
import { lineOf } from '@/lib/geo/routeLine';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { shareOn } from '@/lib/roads/overlap';
import { readRouteFile } from '@/scripts/cli/routeFile';
import { bundledRoads as roads } from '@/testing/atlas';
import { at, fastestRoute, JULY, revisits } from '@/testing/roadTrips';

import { readCapitalDrives } from './roadsCapitols';

/** Drives in scenic country, written down before any was tried, and used to tune nothing. */
const SCENIC_DRIVES = `
Sacramento-Reno 38.582 -121.494 39.530 -119.814
Eugene-Astoria 44.052 -123.087 46.188 -123.831
Spokane-Everett 47.659 -117.426 47.979 -122.202
Missoula-Boise 46.872 -113.994 43.615 -116.202
Billings-Idaho_Falls 45.783 -108.501 43.492 -112.034
St_George-Green_River 37.096 -113.568 38.995 -110.160
Pueblo-Grand_Junction 38.254 -104.609 39.064 -108.551
Fort_Collins-Steamboat 40.585 -105.084 40.485 -106.832
Albuquerque-Alamosa 35.084 -106.650 37.470 -105.870
Tucson-Show_Low 32.222 -110.975 34.254 -110.030
Sheridan-Cody 44.797 -106.956 44.526 -109.057
Hot_Springs-Branson 34.504 -93.055 36.644 -93.219
Dubuque-St_Paul 42.501 -90.665 44.954 -93.090
Chattanooga-Greenville 35.046 -85.310 34.853 -82.394
Charlotte-Roanoke 35.227 -80.843 37.271 -79.941
Charleston-Winchester 38.350 -81.633 39.186 -78.163
Albany-Plattsburgh 42.653 -73.756 44.699 -73.453
Hartford-Burlington 41.764 -72.685 44.476 -73.212
Jacksonville-Melbourne 30.332 -81.656 28.084 -80.608
Bakersfield-Monterey 35.373 -119.019 36.600 -121.895`
  .trim()
  .split('\n')
  .map((row) => row.split(' ').map(Number))
  .map(([, ...cells]) => [at(cells[0], cells[1]), at(cells[2], cells[3])]);

test('held-out drives between the capitols have the real distance and time', async () => {
  const drives = [];
  for (const real of readCapitalDrives().filter(({ isHeldOut }) => isHeldOut))
    drives.push({ real, found: (await roads.routes(real.points, JULY))[0] });
  const short = drives.filter(({ real }) => real.distanceM < 600_000);
  const errorsOf = (some, figure) =>
    [0.5, 0.9].map(
      (p) => 100 * quantile(some, p, ({ real, found }) => Math.abs(found[figure] / real[figure] - 1)),
    );
  const rows = [
    { drives: drives.length, errors: errorsOf(drives, 'distanceM'), limits: [1, 4] },
    { drives: drives.length, errors: errorsOf(drives, 'durationS'), limits: [3, 7] },
    { drives: short.length, errors: errorsOf(short, 'distanceM'), limits: [2, 7] },
    { drives: short.length, errors: errorsOf(short, 'durationS'), limits: [5, 12] },
  ];
  console.table(rows);
  expect(drives).toHaveLength(564);
  for (const { errors, limits } of rows)
    errors.forEach((error, index) => expect(error).toBeLessThanOrEqual(limits[index]));
});

test("scenic routes have three times the fastest routes' miles of designated byway", async () => {
  const bywayM = readBywayMeasure(process.env.FIELD_DATA);
  const rows = [];
  for (const points of SCENIC_DRIVES) {
    const routes = await roads.routes(points, JULY);
    const scenic = routes.find(({ kind }) => kind === 'scenic');
    const [fastestMi, scenicMi] = [routes[0], scenic ?? routes[0]].map((route) =>
      Math.round(bywayM(lineOf(route).path) / METRES_PER_MILE),
    );
    rows.push({ fastestMi, scenicMi, road: scenic?.scenicRoads[0] });
    if (!scenic) continue;
    expect(scenic.durationS).toBeLessThanOrEqual(1.5 * routes[0].durationS + 3600);
    expect(revisits(scenic)).toBe(false);
  }
  const ratio = sum(rows, (row) => row.scenicMi) / sum(rows, (row) => row.fastestMi);
  console.table([...rows, { road: `${ratio.toFixed(2)} times` }]);
  expect(ratio).toBeGreaterThanOrEqual(3);
});

test.each(['virginia', 'san-francisco-to-washington'])(
  "the real line %s gets the detours of the atlas's line on the same roads",
  async (name) => {
    const real = lineOf(readRouteFile(join(process.env.FIELD_DATA, 'routes', `${name}.geojson`)));
    const vias = await roads.shapingPoints(real.path, { ...JULY, max: 10 });
    const { line } = await fastestRoute([toLatLon(real.path[0]), ...vias, toLatLon(real.path.at(-1))]);
    const places = bundledGuide.all().filter((place) => real.locate(place).offM < 15 * METRES_PER_MILE);
    const [ofReal, ofAtlas] = [
      await roads.detours(real, places, JULY),
      await roads.detours(line, places, JULY),
    ];
    const agrees = (detour, index) =>
      detour && ofAtlas[index]
        ? Math.abs(detour.durationS - ofAtlas[index].durationS) <= 300
        : detour === ofAtlas[index];
    const row = { held: shareOn(real, line), places: places.length, agreed: ofReal.filter(agrees).length };
    console.table([row]);
    // The rest is bypasses and back roads that the atlas lacks, such as Lynchburg's.
    expect(row.held).toBeGreaterThanOrEqual(0.8);
    expect(row.agreed / row.places).toBeGreaterThanOrEqual(0.95);
  },
);

import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { distanceM, toLatLon } from '@/lib/geo/point';
import { decodePath } from '@/lib/geo/polyline';
import { createRouteLine } from '@/lib/geo/routeLine';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { createOsmService } from '@/lib/places/osm/service';
import { readRouteFile } from '@/scripts/cli/routeFile';
import { bundledRoads } from '@/testing/atlas';
import { environmentFor } from '@/testing/environment';
import { createFastClock } from '@/testing/fakePlaces';
import { findAlong, repositoryOf, within } from '@/testing/findAlong';
import { readGnis } from '@/testing/gnis';
import { FAULTS, startStandIn } from '@/testing/standIn';

const data = process.env.FIELD_DATA;
const routeFile = (name) => join(data, 'routes', `${name}.geojson`);
const pathOf = (name) => decodePath(readRouteFile(routeFile(name)).geometry);
const gnis = readGnis(data);
let standIn;
afterEach(() => standIn?.close());

async function serve(name, options) {
  // The stand-in scans all that it holds for each query, so it gets only what lies within 80 km.
  const { locate } = createRouteLine(pathOf(name));
  standIn = await startStandIn({ elements: gnis.filter((node) => locate(node).offM < 80_000), ...options });
  const clock = createFastClock();
  return repositoryOf(createOsmService({ servers: standIn.servers, clock, canSetUserAgent: true }), clock);
}

/** Tries every segment, on a plane that is true to scale around the place. */
function bruteForce(path, lengths, place) {
  const east = Math.cos((place.lat * Math.PI) / 180);
  let [best, alongM] = [{ offM: Infinity }, 0];
  for (let index = 1; index < path.length; index++) {
    const [[aLon, aLat], [bLon, bLat]] = [path[index - 1], path[index]];
    const [dx, dy] = [(bLon - aLon) * east, bLat - aLat];
    const t = Math.max(
      0,
      Math.min(1, ((place.lon - aLon) * east * dx + (place.lat - aLat) * dy) / (dx * dx + dy * dy) || 0),
    );
    const offM = distanceM(place, { lat: aLat + t * (bLat - aLat), lon: aLon + t * (bLon - aLon) });
    if (offM < best.offM) best = { offM, alongM: alongM + t * lengths[index] };
    alongM += lengths[index];
  }
  return best;
}

test('Virginia: the quest tool is within 0.5% of brute force, and lists what the app lists', async () => {
  const repository = await serve('virginia');
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '-s', 'quest', '--', '--route', routeFile('virginia'), '--sources', 'servers', '--json'],
    { env: environmentFor(standIn.servers) },
  );
  const { discoveries, unsearched, found } = JSON.parse(stdout);
  expect([discoveries.length, unsearched]).toEqual([300, []]);

  const path = pathOf('virginia');
  const lengths = path.map((point, index) => distanceM(toLatLon(point), toLatLon(path[index - 1] ?? point)));
  for (const place of discoveries) {
    const { offM, alongM } = bruteForce(path, lengths, place);
    expect(Math.abs(place.offRouteM - offM)).toBeLessThanOrEqual(offM * 0.005);
    expect(Math.abs(place.alongRouteM - alongM)).toBeLessThanOrEqual(alongM * 0.005);
  }
  const { seen } = await findAlong(repository, path);
  expect([seen.found, seen.discoveries.map(({ id }) => id).sort()]).toEqual([
    found,
    discoveries.map(({ id }) => id).sort(),
  ]);
});

test('coast to coast: the 300 keep every waterfall, arch, state and twentieth, and little is received twice', async () => {
  const repository = await serve('san-francisco-to-washington');
  const path = pathOf('san-francisco-to-washington');
  const { seen: best } = await findAlong(repository, path, { scope: within(25) });
  const { seen: all } = await findAlong(repository, path, { scope: within(25), cap: Infinity });
  const { distanceM: routeM } = readRouteFile(routeFile('san-francisco-to-washington'));
  const count = ({ discoveries }, key, value) => discoveries.filter(({ tags }) => tags[key] === value).length;
  const setOf = ({ discoveries }, key) => new Set(discoveries.map(key));
  const twentieth = ({ alongRouteM }) => Math.min(19, Math.floor((20 * alongRouteM) / routeM));

  expect([best.discoveries.length, best.found]).toEqual([300, all.discoveries.length]);
  for (const { key, value, total } of [
    { key: 'waterway', value: 'waterfall', total: 41 },
    { key: 'natural', value: 'arch', total: 10 },
  ])
    expect([count(best, key, value), count(all, key, value)]).toEqual([total, total]);
  expect(setOf(best, ({ state }) => state)).toEqual(setOf(all, ({ state }) => state));
  expect(setOf(best, twentieth)).toEqual(setOf(all, twentieth));
  const sent = standIn.requests.flatMap((request) => request.sent);
  expect(sent.length / new Set(sent).size).toBeLessThanOrEqual(1.15);
});

test('with three requests in four failing, every place arrives or lies in a named gap', async () => {
  const path = pathOf('virginia');
  const { seen: whole } = await findAlong(await serve('virginia'), path, { cap: Infinity });
  await standIn.close();
  const faults = [...Object.values(FAULTS), 'drop'];
  const repository = await serve('virginia', {
    fault: (_, index) => (index % 4 === 3 ? null : (faults[index % 7] ?? FAULTS.tooBusy)),
  });
  const { seen } = await findAlong(repository, path, { cap: Infinity });
  const arrived = new Set(seen.discoveries.map(({ id }) => id));
  // A cell belongs whole to one chunk, so a gap's edge is blurred by a cell's width.
  const isNamed = ({ alongRouteM }) =>
    seen.unsearched.some(([fromM, toM]) => alongRouteM > fromM - 8000 && alongRouteM < toM + 8000);
  expect(arrived.size).toBeGreaterThan(whole.found / 2);
  expect(whole.discoveries.filter((place) => !arrived.has(place.id) && !isNamed(place))).toEqual([]);
});

test('Virginia on the guide alone opens on Shenandoah and the Blue Ridge, each pick worth a detour', async () => {
  const drive = { roads: bundledRoads, month: 7 };
  const { picks } = (await findAlong(undefined, pathOf('virginia'), { guide: bundledGuide, drive })).seen;
  expect(picks[0].place).toMatchObject({
    name: expect.stringMatching(/Shenandoah|Skyline Drive/),
    guide: { tier: 3 },
  });
  expect(picks.filter(({ place }) => place.guide.tier < 2)).toEqual([]);
});

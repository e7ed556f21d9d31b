import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { formatMarker } from '@/lib/format/route';
import { METRES_PER_MILE } from '@/lib/geo/point';
import { lineOf } from '@/lib/geo/routeLine';
import { importQuest } from '@/lib/sharing/importQuest';
import { environmentFor } from '@/testing/environment';
import { osmNode, startStandIn } from '@/testing/standIn';

const NO_SERVERS = { osrmUrl: '', overpassUrl: '', nominatimUrl: '', contact: '' };
const TO_MOAB = ['--from', 'denver', '--to', ' MOAB, ut '];
const TO_THE_COAST = ['--from', 'Portland, OR', '--to', 'Cannon Beach'];

const runOn = (servers, tool, ...args) =>
  new Promise((resolve) => {
    const options = { env: environmentFor(servers), maxBuffer: Infinity };
    execFile(
      process.execPath,
      ['--import', 'tsx', `scripts/${tool}.ts`, ...args],
      options,
      (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
const run = (...args) => runOn(NO_SERVERS, ...args);
const questOn = async (servers, ...args) =>
  JSON.parse((await runOn(servers, 'quest', ...args, '--json')).stdout);
const quest = (...args) => questOn(NO_SERVERS, ...args);
const sourcesOf = ({ discoveries }) => [...new Set(discoveries.map(({ source }) => source))].sort();

const folder = mkdtempSync(join(tmpdir(), 'tools-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('quest finds Denver to Moab with nothing set, and its table agrees with its JSON', async () => {
  const { routes, routeDistanceM, discoveries, picks, unsearched } = await quest(...TO_MOAB);
  expect(routes[0]).toMatchObject({ kind: 'fastest', distanceM: routeDistanceM, warnings: [] });
  expect(routes[0].roads).toContain('I-70');
  expect(routeDistanceM / METRES_PER_MILE).toBeCloseTo(354, -1);
  expect(lineOf(routes[0]).lengthM / routeDistanceM).toBeCloseTo(1, 1);
  expect(unsearched).toEqual([]);
  expect(discoveries.length).toBeGreaterThanOrEqual(60);
  expect(sourcesOf({ discoveries })).toEqual(['guide']);
  expect(picks).toContain('guide/ut-arches-national-park');
  expect(discoveries.map(({ id }) => id)).toEqual(expect.arrayContaining(picks));
  expect(discoveries.find(({ name }) => name === 'Vail Pass').detourS).toBeLessThan(600);
  expect(discoveries.find(({ name }) => name === 'Dead Horse Point State Park').detourS).toBeGreaterThan(
    1800,
  );

  const rows = (await run('quest', ...TO_MOAB)).stdout.trim().split('\n').slice(2);
  expect(rows.map((row) => `mile ${row.split(/ {2,}/)[1]}`)).toEqual(
    discoveries.map(({ alongRouteM }) => formatMarker(alongRouteM, routeDistanceM, 'imperial')),
  );
});

test('--choose searches another route', async () => {
  const drive = ['--from', 'San Francisco', '--to', 'Los Angeles', '--date', '2027-07-01'];
  const { routes } = await quest(...drive);
  const index = routes.findIndex(({ kind }) => kind === 'scenic');
  const chosen = await quest(...drive, '--choose', String(index + 1));
  expect(routes[index].scenicM).toBeGreaterThan(routes[0].scenicM + 100_000);
  expect(chosen.routeDistanceM).toBe(routes[index].distanceM);
  expect(chosen.discoveries.map(({ name }) => name)).toContain('McWay Falls');
});

test('--date keeps the route off a road that is usually closed then, and says so', async () => {
  const drive = ['--from', 'Groveland, CA', '--to', 'Lee Vining', '--date'];
  const [winter, summer] = await Promise.all([quest(...drive, '2027-01-15'), quest(...drive, '2027-07-15')]);
  expect(winter.routeDistanceM).toBeGreaterThan(2 * summer.routeDistanceM);
  expect(winter.routes[0].warnings.join()).toContain('Tioga Road is usually closed November to May');
  expect(summer.routes[0].warnings.join()).not.toContain('closed');
});

test('--via repeats, and --gpx writes a Quest that --route reads again', async () => {
  const file = join(folder, 'loop.gpx');
  const vias = ['--via', 'Astoria, OR', '--via', 'Tillamook'];
  const loop = await quest('--from', 'Portland, OR', '--to', 'Portland, OR', ...vias, '--gpx', file);
  const line = lineOf(loop.routes[0]);
  const [astoria, tillamook] = [
    line.locate({ lat: 46.188, lon: -123.831 }),
    line.locate({ lat: 45.456, lon: -123.844 }),
  ];
  expect(Math.max(astoria.offM, tillamook.offM)).toBeLessThan(2000);
  expect(astoria.alongM).toBeLessThan(tillamook.alongM);

  const again = await quest('--route', file);
  expect(again.routes.map(({ geometry }) => geometry)).toEqual([loop.routes[0].geometry]);
  expect(again.discoveries.map(({ id }) => id)).toEqual(loop.discoveries.map(({ id }) => id));
});

test('--spare fills the time without passing it, and the GPX holds those stops in order', async () => {
  const file = join(folder, 'spare.gpx');
  const { routes, discoveries, itinerary } = await quest(...TO_MOAB, '--spare', '180', '--gpx', file);
  const addedS = itinerary.driveS + itinerary.stayS - routes[0].durationS;
  expect(addedS).toBeLessThanOrEqual(180 * 60);
  expect(addedS).toBeGreaterThanOrEqual(0.7 * 180 * 60);
  const { stops } = await importQuest(readFileSync(file));
  expect(stops.map(({ place }) => place.id)).toEqual(itinerary.stops);
  expect(discoveries.map(({ id }) => id)).toEqual(expect.arrayContaining(itinerary.stops));
});

describe('with servers', () => {
  const elements = [osmNode(1, 45.71, -123.32, { waterway: 'waterfall', name: 'Mapped Falls' })];

  test('they add to the atlas, and --sources uses one alone', async () => {
    const { servers, requests, close } = await startStandIn({ elements });
    const drive = [{ ...servers, nominatimUrl: '' }, ...TO_THE_COAST];
    const atlas = await questOn(...drive, '--sources', 'Atlas');
    const askedForAtlas = requests.length;
    const [served, both] = await Promise.all([questOn(...drive, '--sources', 'servers'), questOn(...drive)]);
    await close();
    expect(askedForAtlas).toBe(0);
    expect([atlas, served, both].map(sourcesOf)).toEqual([['guide'], ['osm'], ['guide', 'osm']]);
    expect(served.routes).toHaveLength(1);
    expect(served.routeDistanceM).toBeLessThan(atlas.routeDistanceM);
  });

  test('when they refuse, the atlas answers and names the gap, and alone they fail', async () => {
    const { servers, close } = await startStandIn({ elements, fault: () => ({ status: 403, body: '' }) });
    const [both, served] = await Promise.all([
      runOn(servers, 'quest', ...TO_THE_COAST, '--json'),
      runOn(servers, 'quest', ...TO_THE_COAST, '--sources', 'servers'),
    ]);
    await close();
    const answer = JSON.parse(both.stdout);
    expect(both.stderr).toContain('No connection — try again. The place server refused the request.');
    expect(sourcesOf(answer)).toEqual(['guide']);
    expect(answer.unsearched).toEqual([[0, lineOf(answer.routes[0]).lengthM]]);
    expect(served).toEqual({
      status: 1,
      stdout: '',
      stderr: 'No connection — try again. The route server refused the request.\n',
    });
  });
});

test('nearby lists the chosen categories within the range, nearest first', async () => {
  const asked = ['--at', 'Multnomah Falls', '--range', '5 mi', '--categories', 'Waterfalls', '--json'];
  const { places } = JSON.parse((await run('nearby', ...asked)).stdout);
  const distances = places.map(({ distanceM }) => distanceM);
  expect(places[0]).toMatchObject({ name: 'Multnomah Falls', state: 'Oregon' });
  expect(places[1]).toEqual({
    id: 'guide/or-wahkeena-falls',
    name: 'Wahkeena Falls',
    category: 'waterfall',
    lat: expect.closeTo(45.574, 2),
    lon: expect.closeTo(-122.128, 2),
    distanceM: expect.closeTo(1000, -3),
    state: 'Oregon',
    source: 'guide',
    driveS: expect.closeTo(100, -2.5),
  });
  expect(new Set(places.map(({ category }) => category))).toEqual(new Set(['waterfall']));
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
  expect(distances.at(-1)).toBeLessThan(8047);
});

test.each([
  [['--range', '7'], '--range must be 5, 15 or 25, not "7".'],
  [['--date', '2027-02-30'], '--date must be a real day, written YYYY-MM-DD, not "2027-02-30".'],
  [['--spare', '1,5'], '--spare must be a whole number from 0 to 2880, not "1,5".'],
  [['--sources', 'both'], '--sources must be atlas or servers, not "both".'],
  [['--sources', 'servers'], '--sources servers needs a place server. Set EXPO_PUBLIC_OVERPASS_URL.'],
  [Array(11).fill(['--via', 'Vail']).flat(), '--via can be given up to 10 times.'],
  [['--via', 'Honolulu'], 'No driving route joins these places. The built-in roads cover the US and Canada.'],
])('the refusal of %j is one line on stderr and a non-zero exit', async (args, line) => {
  expect(await run('quest', ...TO_MOAB, ...args)).toEqual({ status: 1, stdout: '', stderr: `${line}\n` });
});

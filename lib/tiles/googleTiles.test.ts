import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createMemoryStore } from '@/lib/storage/keyValue';
import { createRecords } from '@/lib/storage/records';

import { createGoogleTiles, type Viewport } from './googleTiles';

const OREGON: Viewport = { bounds: [-124, 42, -117, 46], zoom: 6 };
const TWO_WEEKS_MS = 14 * 86_400_000;

let server: Server;
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function startStandIn() {
  const world = {
    now: 0,
    tokens: 0,
    status: 200,
    tileStatus: 200,
    isBroken: false,
    requests: [] as { url: URL; bundleId: unknown }[],
  };
  server = createServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    world.requests.push({ url, bundleId: request.headers['x-ios-bundle-identifier'] });
    if (url.pathname.startsWith('/v1/2dtiles')) return void response.writeHead(world.tileStatus).end();
    const body =
      url.pathname === '/v1/createSession'
        ? { session: `token${++world.tokens}`, expiry: String((world.now + TWO_WEEKS_MS) / 1000) }
        : { copyright: `Map data at zoom ${url.searchParams.get('zoom')}` };
    response.writeHead(world.status).end(world.isBroken ? '<html>' : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const headers = { 'X-Ios-Bundle-Identifier': 'app.example' };
  const records = createRecords(createMemoryStore());
  const launch = () =>
    createGoogleTiles({ key: 'K', headers, url, records, clock: { now: () => world.now } });
  return { world, url, launch, tiles: launch() };
}

test('maps share one token, and every request carries the key and its restriction', async () => {
  const { world, url, tiles } = await startStandIn();
  const [first, second] = await Promise.all([
    tiles.baseMapFor(OREGON),
    tiles.baseMapFor({ ...OREGON, zoom: 9 }),
  ]);
  expect(first.baseMap).toEqual({
    tileUrl: `${url}/v1/2dtiles/{z}/{x}/{y}?session=token1&key=K`,
    copyright: 'Map data at zoom 6',
  });
  expect(second.baseMap?.copyright).toBe('Map data at zoom 9');
  expect(world.requests.map(({ url: asked, bundleId }) => [asked.searchParams.get('key'), bundleId])).toEqual(
    Array(3).fill(['K', 'app.example']),
  );
});

test('the token is renewed before it expires', async () => {
  const { world, tiles } = await startStandIn();
  await tiles.baseMapFor(OREGON);
  world.now = TWO_WEEKS_MS - 60_000;
  expect((await tiles.baseMapFor(OREGON)).baseMap?.tileUrl).toContain('token2');
});

test('the token outlives a launch, until it expires', async () => {
  const { world, tiles, launch } = await startStandIn();
  await tiles.baseMapFor(OREGON);
  expect((await launch().baseMapFor(OREGON)).baseMap?.tileUrl).toContain('token1');
  world.now = TWO_WEEKS_MS;
  expect((await launch().baseMapFor(OREGON)).baseMap?.tileUrl).toContain('token2');
});

test.each([
  [400, 'token2'],
  [429, 'token1'],
  [503, 'token1'],
])('HTTP %i keeps the tiles, pauses, and then goes on with %s', async (status, token) => {
  const { world, tiles } = await startStandIn();
  const { baseMap } = await tiles.baseMapFor(OREGON);
  world.status = status;
  expect(await tiles.baseMapFor(OREGON)).toEqual({ baseMap, retryInMs: 2000 });
  world.status = 200;
  expect(await tiles.baseMapFor(OREGON)).toEqual({ baseMap, retryInMs: 2000 });
  expect(world.requests).toHaveLength(4);
  world.now += 2000;
  expect((await tiles.baseMapFor(OREGON)).baseMap?.tileUrl).toContain(token);
});

test('a broken reply gives no base map', async () => {
  const { world, tiles } = await startStandIn();
  world.isBroken = true;
  expect((await tiles.baseMapFor(OREGON)).baseMap).toBeNull();
});

test('the base map is given up when its tiles fail too', async () => {
  const { world, tiles } = await startStandIn();
  await tiles.baseMapFor(OREGON);
  world.status = world.tileStatus = 503;
  expect([(await tiles.baseMapFor(OREGON)).baseMap, tiles.latest()]).toEqual([null, null]);
});

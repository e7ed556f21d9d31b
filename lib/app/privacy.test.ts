import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readdirSync, readFileSync } from 'node:fs';
import type { ClientRequest } from 'node:http';
import { join } from 'node:path';

import { askDetour } from '@/lib/quest/detour';
import { createOsmService } from '@/lib/places/osm/service';
import type { PlaceService } from '@/lib/places/types';
import { version } from '@/package.json';
import { readQuery } from '@/lib/search/query';
import { createFastClock } from '@/testing/fakePlaces';
import { osmNode, startStandIn } from '@/testing/standIn';
import {
  createTestPhone,
  EASTERBY,
  recordHike,
  startQuest,
  WESTERBY,
  type TestPhone,
} from '@/testing/testApp';

import type { App } from './createApp';

const REQUEST_STARTED = 'http.client.request.start';
const TRAILHEAD = { label: 'Trailhead', lat: 38.7654, lon: -109.8765 };
const VIA = { label: 'Secret cabin', lat: 44.1, lon: -120.5 };
/** So near Canada that its state is asked for. */
const BORDER_FALLS = { lat: 48.995, lon: -120.9 };

const ALLOWED_HEADERS = ['accept', 'accept-encoding', 'content-length', 'content-type', 'host', 'user-agent'];
const ALLOWED_PARAMETERS = {
  osrm: ['alternatives', 'continue_straight', 'overview', 'geometries', 'steps'],
  overpass: [],
  nominatim: [
    'q',
    'viewbox',
    'lat',
    'lon',
    'zoom',
    'format',
    'addressdetails',
    'extratags',
    'accept-language',
  ],
};

async function useEveryFeature(app: App, phone: TestPhone) {
  const { planner, quests, questSearch, explore, directions } = app;
  const suggest = await app.search.prepare();
  suggest(readQuery('Secret, typed but never submitted'), [TRAILHEAD]);
  await app.search.askServer(readQuery('north rim'), [TRAILHEAD]);

  const id = (await startQuest(app))!;
  await phone.settle(app);
  await quests.save(id, 'Secret weekend');
  const place = questSearch.store.getState().findings.discoveries[0]!;
  await quests.addStop(id, place);
  expect(await askDetour(app.places, quests.store.getState().open!.line, place, place)).toBeDefined();
  questSearch.setScope(id, { rangeMiles: 25, categories: ['waterfall', 'park'] });
  await phone.settle(app);
  await directions.open([(await app.parking.settle(place)) ?? place]);
  await directions.open([place, EASTERBY]);
  await quests.complete(id);

  planner.addVia(VIA);
  planner.setStart({ ...BORDER_FALLS, label: 'Secret home' });
  await planner.findRoutes();
  quests.start(planner.plan()!);
  await phone.settle(app);

  await explore.locate();
  await explore.lookAround({ ...EASTERBY, lat: 43 });
  await app.search.askServer(readQuery('hot springs'), [WESTERBY]);
  await app.search.askServer(readQuery('44.5, -120.5'));
  await app.search.askServer(readQuery('Secret camp https://maps.apple.com/?ll=44.5,-120.5'));
  await phone.settle(app);
  await app.deleteAllData();
}

test('only coordinates and search text leave the phone, and only for the configured servers', async () => {
  const { servers, requests, close } = await startStandIn({
    elements: [
      osmNode(1, 44.01, -120.9, { waterway: 'waterfall', name: 'Early Falls' }),
      osmNode(2, BORDER_FALLS.lat, BORDER_FALLS.lon, { waterway: 'waterfall' }),
    ],
  });
  const places = createOsmService({ servers, clock: createFastClock(), canSetUserAgent: true });
  const calls = (Object.keys(places) as (keyof PlaceService)[]).map((name) => ({
    name,
    spy: jest.spyOn(places, name),
  }));
  const links: string[] = [];
  const outgoing: ClientRequest[] = [];
  const record = (message: unknown) => outgoing.push((message as { request: ClientRequest }).request);
  subscribe(REQUEST_STARTED, record);
  const fetched = jest.spyOn(globalThis, 'fetch');
  try {
    const phone = createTestPhone(places, {
      builtInServers: servers,
      openUrl: async (link) => links.push(link),
    });
    const app = await phone.launch();
    await app.unlock.buy();
    await app.unlock.restore();
    const hike = await recordHike(app, phone, TRAILHEAD);
    await app.hikes.edit(hike!.id, { title: 'Secret ridge', notes: 'Secret notes' });
    await phone.settle(app);
    expect(outgoing).toEqual([]);
    await useEveryFeature(app, phone);
  } finally {
    unsubscribe(REQUEST_STARTED, record);
    await close();
  }

  // A new call fails here until it is used above.
  expect(calls.filter(({ spy }) => spy.mock.calls.length === 0).map(({ name }) => name)).toEqual([]);
  expect(fetched).not.toHaveBeenCalled();
  expect(outgoing).toHaveLength(requests.length);
  for (const request of outgoing) {
    expect(request.getHeader('host')).toBe(new URL(servers.osrmUrl).host);
    expect(ALLOWED_HEADERS).toEqual(expect.arrayContaining(request.getHeaderNames()));
  }

  expect(new Set(requests.map(({ service }) => service))).toEqual(new Set(Object.keys(ALLOWED_PARAMETERS)));
  const secrets = ['Secret', 'made-here', WESTERBY.label, EASTERBY.label, 'Early Falls', '38.76', '109.87'];
  for (const { service, url, query, userAgent } of requests) {
    const { searchParams } = new URL(url, servers.osrmUrl);
    expect(ALLOWED_PARAMETERS[service]).toEqual(expect.arrayContaining([...searchParams.keys()]));
    expect(userAgent).toBe(`OutdoorRouteDiscovery/${version} (${servers.contact})`);
    expect(secrets.filter((secret) => `${decodeURIComponent(url)} ${query}`.includes(secret))).toEqual([]);
  }
  const searches = requests.filter(({ url }) => url.includes('/search'));
  expect(searches.map(({ query }) => query)).toEqual(['north rim', 'hot springs']);
  expect(links).toHaveLength(2);
  for (const link of links) expect(link).toMatch(/^https:\/\/[a-z./]+\?(\w+=([-\d.,]+|d|driving)(&|$))+$/);
});

test('no code but the place servers’ client and the map tiles can make a request', () => {
  const root = join(__dirname, '../..');
  const networking =
    /from 'axios'|\b(fetch|sendBeacon|downloadFileAsync)\(|XMLHttpRequest|WebSocket|EventSource/;
  const files = ['app', 'components', 'lib']
    .flatMap((folder) =>
      readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' }).map((file) =>
        join(folder, file),
      ),
    )
    .filter(
      (file) => /(?<!\.test)\.tsx?$/.test(file) && networking.test(readFileSync(join(root, file), 'utf8')),
    );
  // The first two read the app's own bundled files from the page's origin.
  expect(files.sort()).toEqual([
    join('components/map/browserFiles.ts'),
    join('lib/device/roadsAsset.web.ts'),
    join('lib/places/osm/http.ts'),
    join('lib/tiles/googleTiles.ts'),
  ]);
});

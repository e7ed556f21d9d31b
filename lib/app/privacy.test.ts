import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { ClientRequest } from 'node:http';

import { createOsmService } from '@/lib/places/osm/service';
import { createFastClock } from '@/testing/fakePlaces';
import { osmNode, startStandIn } from '@/testing/standIn';
import { createTestPhone, EASTERBY, recordHike, startQuest, WESTERBY } from '@/testing/testApp';

const REQUEST_STARTED = 'http.client.request.start';
const TRAILHEAD = { label: 'Trailhead', lat: 38.7654, lon: -109.8765 };

const ALLOWED_HEADERS = ['accept', 'accept-encoding', 'content-length', 'content-type', 'host', 'user-agent'];
const ALLOWED_PARAMETERS = {
  osrm: ['alternatives', 'overview', 'geometries', 'steps'],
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

test('only coordinates and search text leave the phone, and only for the configured servers', async () => {
  const { servers, requests, close } = await startStandIn({
    elements: [osmNode(1, 44.01, -120.9, { waterway: 'waterfall', name: 'Early Falls' })],
  });
  const outgoing: ClientRequest[] = [];
  const record = (message: unknown) => outgoing.push((message as { request: ClientRequest }).request);
  subscribe(REQUEST_STARTED, record);
  const fetched = jest.spyOn(globalThis, 'fetch');
  try {
    const places = createOsmService({ servers, clock: createFastClock(), canSetUserAgent: true });
    const phone = createTestPhone(places, { builtInServers: servers });
    const app = await phone.launch();
    await app.unlock.buy();
    const hike = await recordHike(app, phone, TRAILHEAD);
    await app.hikes.edit(hike!.id, { title: 'Secret ridge', notes: 'Secret notes' });
    await phone.settle(app);
    expect(outgoing).toEqual([]);

    const id = (await startQuest(app))!;
    await phone.settle(app);
    await app.quests.save(id, 'Secret weekend');
    const place = app.quests.store.getState().open!.findings.discoveries[0]!;
    await app.quests.toggleStop(id, place);
    expect(await app.quests.detourTo(place)).toBeDefined();
    await app.directions.openPlace(place);
    await app.explore.locate();
    await app.explore.placeSearch.submit('hot springs', WESTERBY);
    await app.explore.placeSearch.submit('44.5, -120.5');
    await app.quests.complete(id);
    await phone.settle(app);
  } finally {
    unsubscribe(REQUEST_STARTED, record);
    await close();
  }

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
    expect(userAgent).toBe(`OutdoorRouteDiscovery/1.0 (${servers.contact})`);
    expect(secrets.filter((secret) => `${decodeURIComponent(url)} ${query}`.includes(secret))).toEqual([]);
  }
  const searches = requests.filter(({ url }) => url.includes('/search'));
  expect(searches.map(({ query }) => query)).toEqual(['hot springs']);
});

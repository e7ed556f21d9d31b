import { DENVER, MOAB, ON_THE_ATLAS } from '@/testing/atlas';
import { createFakePlaces, createFastClock } from '@/testing/fakePlaces';
import { startStandIn } from '@/testing/standIn';
import { createTestPhone } from '@/testing/testApp';

import { failureKindOf } from './failure';
import { createOsmService } from './osm/service';

const createPlaceService = (servers, pauses) =>
  createOsmService({ servers, pauses, clock: createFastClock(), canSetUserAgent: true });
const boot = () =>
  createTestPhone(createFakePlaces([]).places, { ...ON_THE_ATLAS, createPlaceService }).boot();

test.each(['osrm', 'overpass', 'nominatim'] as const)(
  '%s, set alone, is the one server asked',
  async (name) => {
    const { servers, requests, close } = await startStandIn({ elements: [] });
    const { settings, places } = boot();
    await settings.update({ servers: { [`${name}Url`]: servers[`${name}Url`], contact: servers.contact } });
    const outcome = (call: Promise<unknown>) => call.then(() => 'answered', failureKindOf);
    const outcomes = {
      osrm: await outcome(places.routes([DENVER, MOAB])),
      overpass: await outcome(places.nearby(MOAB.lat, MOAB.lon, 1000)),
      nominatim: await outcome(places.search('Moab')),
    };
    await close();
    expect(outcomes).toEqual({
      osrm: 'noServer',
      overpass: 'noServer',
      nominatim: 'noServer',
      [name]: 'answered',
    });
    expect(requests.map(({ service }) => service)).toEqual([name]);
  },
);

test('changing servers keeps the Planner’s trip, and drops the routes found for it', async () => {
  const { settings, planner } = boot();
  planner.setStart(DENVER);
  planner.setDestination(MOAB);
  planner.setRange(25);
  await planner.findRoutes();
  expect(planner.store.getState().routes[0]?.source).toBe('atlas');
  await settings.update({ servers: { osrmUrl: 'https://osrm.invalid', contact: 'tests@example.org' } });
  expect(planner.store.getState()).toMatchObject({
    start: DENVER,
    destination: MOAB,
    rangeMiles: 25,
    routes: [],
  });
});

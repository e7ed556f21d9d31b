import { cellAt } from '@/lib/geo/grid';
import { METRES_PER_MILE } from '@/lib/geo/point';
import { decodePath } from '@/lib/geo/polyline';
import { lineOf } from '@/lib/geo/routeLine';

import { CATEGORIES } from '../types';
import { createSampleService } from './sampleService';
import { SAMPLE_TRIPS } from './trips';

const service = createSampleService();
const { start: portland, destination: boise } = SAMPLE_TRIPS[0]!;
const bend = { lat: 44.058, lon: -121.315 };
const everyPlace = () => service.nearby(bend.lat, bend.lon, 1_000_000);

test('Portland to Boise has three routes about as long as the real roads', async () => {
  const miles = (await service.routes(portland, boise)).map((route) => route.distanceM / METRES_PER_MILE);
  expect(miles).toHaveLength(3);
  expect(Math.min(...miles)).toBeGreaterThan(400);
  expect(Math.max(...miles)).toBeLessThan(500);
});

test.each(SAMPLE_TRIPS)('every route to $destination.label joins its ends, both ways', async (trip) => {
  const back = await service.routes(trip.destination, trip.start);
  (await service.routes(trip.start, trip.destination)).forEach((route, index) => {
    const path = decodePath(route.geometry);
    expect(path[0]).toEqual([trip.start.lon, trip.start.lat]);
    expect(path.at(-1)).toEqual([trip.destination.lon, trip.destination.lat]);
    expect(decodePath(back[index]!.geometry)).toEqual(path.reverse());
  });
});

test('going via a town gives the one route through it', async () => {
  expect(await service.routes(portland, boise, bend)).toMatchObject([
    { roads: expect.arrayContaining(['US 20']) },
  ]);
});

test('points off the trips have no route', async () => {
  const seattle = { lat: 47.6, lon: -122.33 };
  await expect(service.routes(portland, seattle)).rejects.toMatchObject({ kind: 'noRoute' });
  await expect(service.routes(portland, boise, seattle)).rejects.toMatchObject({ kind: 'noRoute' });
});

test('holds over 200 places in three states', async () => {
  const places = await everyPlace();
  const states = await Promise.all(places.map(({ lat, lon }) => service.reverseState(lat, lon)));
  expect(new Set(places.map(({ id }) => id)).size).toBeGreaterThan(200);
  expect(new Set(states)).toEqual(new Set(['Oregon', 'Washington', 'Idaho']));
});

test('each route to Boise passes all seven categories within 5 miles', async () => {
  const places = await everyPlace();
  for (const route of await service.routes(portland, boise)) {
    const near = places.filter((place) => lineOf(route).locate(place).offM <= 5 * METRES_PER_MILE);
    expect(new Set(near.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
  }
});

test('gives only the cells and layers asked for', async () => {
  const chunk = { cells: [cellAt({ lat: 45.576, lon: -122.115 })] };
  const names = async (layer: 'highlights' | 'lake' | 'waterfall') =>
    (await service.placesAlong(chunk, [layer])).map(({ name }) => name);
  expect(await names('highlights')).toEqual(['Multnomah Falls', 'Wahkeena Falls', 'Fairy Falls']);
  expect(await names('lake')).toEqual(['Benson Lake']);
  expect(await names('waterfall')).toEqual([]);
});

test('searches towns and places, with kind and state', async () => {
  expect((await service.search('boise'))[0]).toMatchObject({ name: 'Boise', kind: 'City', state: 'Idaho' });
  expect(await service.search('multnomah FALLS')).toMatchObject([{ kind: 'Waterfall', state: 'Oregon' }]);
  const [nearest] = await service.search('falls', { lat: 45.576, lon: -122.116 });
  expect(nearest.name).toBe('Multnomah Falls');
  expect(await service.search(' ? ')).toEqual([]);
});

import { range } from 'd3-array';
import fc from 'fast-check';

import { METRES_PER_MILE } from '@/lib/geo/point';
import { eastward, routeAlong } from '@/testing/fakePlaces';
import { createQuestDevice, placeAtMile, planOf } from '@/testing/testQuests';

import { MAX_STOPS } from './types';

async function withStops(stops: number[], plan = planOf()) {
  const device = createQuestDevice();
  const app = await device.launch();
  const id = await app.start(plan);
  await app.add(id, ...stops);
  const stopAt = (mile) => app.find(id).stops.find(({ place }) => place.name === `Mile ${mile}`);
  const along = () => app.find(id).stops.map(({ place }) => Math.round(place.alongRouteM / METRES_PER_MILE));
  return { ...device, ...app, id, stopAt, along, miles: () => app.miles(id) };
}

test('several removals are undone one by one, around a stop added since', async () => {
  const { quests, id, stopAt, add, miles, launch } = await withStops([10, 20, 30]);
  await quests.changeStop(id, stopAt(20).id, { note: 'Lunch' });
  await quests.removeStop(id, stopAt(20).id);
  await quests.removeStop(id, stopAt(10).id);
  await add(id, 15);
  expect(quests.store.getState().undoSteps.map(({ message }) => message)).toEqual([
    'Removed Mile 20',
    'Removed Mile 10',
  ]);
  await quests.undo(id);
  expect(miles()).toEqual([10, 15, 30]);
  await quests.undo(id);
  expect([(await launch()).miles(id), stopAt(20).note, await quests.undo(id)]).toEqual([
    [10, 15, 20, 30],
    'Lunch',
    false,
  ]);
});

test('undoing a bulk change keeps a note written since', async () => {
  const { quests, id, stopAt, miles } = await withStops([10, 20, 30]);
  const added = [5, 40].map((mile) => quests.createStop(placeAtMile(mile)));
  await quests.setStops(id, [stopAt(30), ...added, stopAt(10)], 'Changed 3 stops');
  await quests.changeStop(id, stopAt(30).id, { note: 'Swim' });
  await quests.undo(id);
  expect([miles(), stopAt(30).note]).toEqual([[10, 20, 30], 'Swim']);
});

test('undoing every step gives the stops back exactly', async () => {
  const selection = fc.shuffledSubarray(range(8));
  const { quests, id, find } = await withStops(range(1, 9));
  const all = find(id).stops;
  const property = fc.asyncProperty(
    selection,
    fc.array(selection, { maxLength: 4 }),
    async (first, later) => {
      const stopsAt = (positions) => positions.map((position) => all[position]);
      await quests.setStops(id, stopsAt(first));
      for (const positions of later) await quests.setStops(id, stopsAt(positions), 'Changed');
      while (await quests.undo(id));
      expect(find(id).stops).toEqual(stopsAt(first));
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 100 });
});

test('adding a removed place again brings its note back, and a second add changes nothing', async () => {
  const { quests, id, stopAt, add, miles } = await withStops([10, 20]);
  await quests.changeStop(id, stopAt(20).id, { note: 'Lunch' });
  await quests.removeStop(id, stopAt(20).id);
  await add(id, 20, 20);
  expect([miles(), stopAt(20).note, quests.store.getState().undoSteps]).toEqual([[10, 20], 'Lunch', []]);
});

test('a place is measured against the route of a Quest that is not open', async () => {
  const { id, launch } = await withStops([10, 30]);
  const { quests, find, miles } = await launch();
  const nearby = { ...placeAtMile(20), offRouteM: 9, alongRouteM: 0 };
  expect(await quests.measureAndAddStop(id, nearby)).toBe('added');
  expect([miles(id), quests.store.getState().open]).toEqual([[10, 20, 30], null]);
  expect(find(id).stops[1].place).toEqual(placeAtMile(20));
});

test('a stop past the limit is refused', async () => {
  const stops = range(MAX_STOPS).map((step) => ({ place: placeAtMile(step / 10) }));
  const { quests, id, find, miles } = await withStops([], planOf({ stops }));
  expect(await quests.addStop(id, placeAtMile(45))).toBe('full');
  expect(await quests.setStops(id, [...find(id).stops, quests.createStop(placeAtMile(45))])).toBe(false);
  expect(miles()).toHaveLength(MAX_STOPS);
});

test('a value that could not be read back is refused', async () => {
  const { quests, id, stopAt, launch } = await withStops([10]);
  await expect(quests.changeStop(id, stopAt(10).id, { stayS: NaN })).rejects.toThrow();
  expect(() => quests.update(id, { categories: [] })).toThrow();
  expect((await launch()).miles(id)).toEqual([10]);
});

describe('on a road driven twice', () => {
  const outAndBack = (lat, backLat = lat) =>
    routeAlong([...eastward(1, lat), ...eastward(1, backLat).reverse()]);
  const routes = [outAndBack(44), outAndBack(43.99, 43.9895), outAndBack(44, 43.8)];
  const plan = planOf({ routes, destination: planOf().start, vias: [planOf().destination] });

  test('a stop moves to the way back and out again', async () => {
    const { quests, id, stopAt, miles, along } = await withStops([10, 30], plan);
    await quests.switchPass(id, stopAt(10).id);
    expect([miles(), along(), stopAt(10).place.segment]).toEqual([[30, 10], [30, 89], 'last']);
    await quests.switchPass(id, stopAt(10).id);
    expect([miles(), along()]).toEqual([
      [10, 30],
      [10, 30],
    ]);
  });

  test('a stop that is dragged after one on the way back goes there too', async () => {
    const { quests, id, stopAt, along } = await withStops([10, 30], plan);
    await quests.switchPass(id, stopAt(30).id);
    await quests.moveStop(id, stopAt(10).id, 1);
    expect(along()).toEqual([69, 89]);
  });

  test('it stays on the way back over a route switch, even by way of a loop that passes it once', async () => {
    const { quests, id, stopAt, along } = await withStops([10, 30], plan);
    await quests.switchPass(id, stopAt(10).id);
    quests.switchRoute(id, 1);
    expect(along()).toEqual([30, 89]);
    quests.switchRoute(id, 2);
    expect([along(), await quests.switchPass(id, stopAt(10).id)]).toEqual([[10, 30], false]);
    quests.switchRoute(id, 0);
    expect(along()).toEqual([30, 89]);
  });

  test('the stops of a file take the pass that their order implies', async () => {
    const stops = [20, 40, 30, 5].map((mile) => {
      const { alongRouteM: _unknown, ...place } = placeAtMile(mile);
      return { place };
    });
    expect((await withStops([], { ...plan, stops })).along()).toEqual([20, 40, 69, 94]);
  });
});

import fc from 'fast-check';

import type { Viewport } from './googleTiles';
import { watchViewport } from './viewport';

const BASE_MAP = { tileUrl: 'tiles', copyright: 'Map data' };

const around = (lat: number, lon: number, zoom = 15): Viewport => ({
  bounds: [lon - 0.008, lat - 0.006, lon + 0.008, lat + 0.006],
  zoom,
});

function watch() {
  const service = { asked: [] as Viewport[], retryInMs: undefined as number | undefined };
  const baseMapFor = async (viewport: Viewport) => {
    service.asked.push(viewport);
    return { baseMap: BASE_MAP, retryInMs: service.retryInMs };
  };
  const tell = watchViewport({ baseMapFor }, jest.fn());
  async function show(viewport: Viewport | null) {
    tell(viewport);
    await jest.advanceTimersByTimeAsync(5000);
  }
  return { service, show };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a walk of 300 fixes asks once, for a cell 28 km tall', async () => {
  const { service, show } = watch();
  for (let fix = 0; fix < 300; fix++) await show(around(38.6123 + fix / 10_000, -109.5678, 15 - fix / 1000));
  expect(service.asked).toEqual([{ bounds: [-109.75, 38.5, -109.5, 38.75], zoom: 15 }]);
});

test('a map off the screen asks nothing, and on its return only if the view has changed', async () => {
  const { service, show } = watch();
  for (const view of [null, around(38.6, -109.6), null, around(38.6, -109.6), null]) await show(view);
  expect(service.asked).toHaveLength(1);
  await show(around(39.6, -109.6));
  expect(service.asked).toHaveLength(2);
});

test('a failed request is repeated until it is answered, but not off the screen', async () => {
  const { service, show } = watch();
  const counts = [];
  for (const [view, retryInMs] of [
    [around(38.6, -109.6), 4000],
    [null, 4000],
    [around(38.6, -109.6), undefined],
    [around(38.6, -109.6), undefined],
  ] as const) {
    service.retryInMs = retryInMs;
    await show(view);
    counts.push(service.asked.length);
  }
  expect(counts).toEqual([2, 2, 3, 3]);
});

test('what is asked for covers the view, in whole quarters of a degree', async () => {
  const degrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  await fc.assert(
    fc.asyncProperty(degrees(19, 70), degrees(-160, -66), degrees(5, 22), async (lat, lon, zoom) => {
      const { service, show } = watch();
      const view = around(lat, lon, zoom);
      await show(view);
      return service.asked[0]!.bounds.every(
        (edge, side) => Number.isInteger(edge * 4) && (edge - view.bounds[side]!) * (side < 2 ? -1 : 1) >= 0,
      );
    }),
    { seed: 1 },
  );
});

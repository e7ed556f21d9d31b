import { ServiceFailure } from '@/lib/places/failure';
import type { AccessPoint, PlaceService } from '@/lib/places/types';
import { createDirections } from './directions';

const lake = { id: 'way/1', name: 'Tin Cup Lake', category: 'lake', lat: 44.05, lon: -120.5 } as const;
const parking: AccessPoint = { kind: 'parking', name: null, lat: 44.019, lon: -120.5 };

function setUp(accessTo: PlaceService['accessTo'], canOpen: (url: string) => boolean = () => true) {
  const opened: string[] = [];
  const directions = createDirections({
    places: { accessTo },
    platform: 'android',
    openUrl: async (url) => {
      if (!canOpen(url)) throw new Error('No app for this link');
      opened.push(url);
    },
  });
  return { directions, opened };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('drives to the parking, not the middle of the lake', async () => {
  const { directions, opened } = setUp(async () => parking);
  await directions.openPlace(lake);
  expect(opened).toEqual([expect.stringContaining('44.019000,-120.500000')]);
});

it('drives to the place itself after two seconds without an answer', async () => {
  const { directions, opened } = setUp(() => new Promise(() => undefined));
  void directions.openPlace(lake);
  await jest.advanceTimersByTimeAsync(1999);
  expect(opened).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(opened).toEqual([expect.stringContaining('44.050000,-120.500000')]);
});

it('still opens offline, and looks for the parking again next time', async () => {
  const accessTo = jest
    .fn<Promise<AccessPoint>, []>()
    .mockRejectedValueOnce(new ServiceFailure('offline', 'No answer'))
    .mockResolvedValue(parking);
  const { directions } = setUp(accessTo);
  expect(await directions.openPlace(lake)).toBe(true);
  expect(await directions.accessFor(lake)).toEqual(parking);
});

it('falls back to the https link', async () => {
  const { directions, opened } = setUp(
    async () => null,
    (url) => url.startsWith('https:'),
  );
  expect(await directions.open(lake)).toBe(true);
  expect(opened).toEqual([expect.stringContaining('https://www.google.com/maps/dir/')]);
});

it('says so when nothing opens', async () => {
  const { directions } = setUp(
    async () => null,
    () => false,
  );
  expect(await directions.open(lake)).toBe(false);
});

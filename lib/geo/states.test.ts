import { STATE_NAMES } from './stateNames';
import { loadStateAtlas } from './states';

test.each([
  ['Bend', 44.058, -121.315, 'Oregon'],
  ['Vancouver, over the river from Portland', 45.639, -122.661, 'Washington'],
  ['the National Mall', 38.889, -77.023, 'District of Columbia'],
  ['Haystack Rock, offshore', 45.884, -123.975, 'Oregon'],
  ['Waikiki Beach', 21.274, -157.828, 'Hawaii'],
  ['Attu, past the antimeridian', 52.9, 172.9, 'Alaska'],
  ['Windsor, Ontario', 42.3, -83.017, null],
  ['Niagara Falls, Ontario', 43.1, -79.09, null],
  ['White Rock, British Columbia', 49.02, -122.8, null],
  ['Tijuana', 32.52, -117.03, null],
  ['Ciudad Juárez', 31.72, -106.46, null],
  ['Nuevo Progreso', 26.056, -97.952, null],
  ['the north of Matamoros', 25.892, -97.503, null],
  ['Boquillas del Carmen', 29.1875, -102.9378, null],
  ['Laredo', 27.506, -99.507, 'Texas'],
  ['El Paso', 31.759, -106.487, 'Texas'],
  ['Old San Juan', 18.466, -66.117, 'Puerto Rico'],
  ['Trunk Bay', 18.353, -64.768, 'U.S. Virgin Islands'],
  ['Pago Pago', -14.276, -170.702, 'American Samoa'],
  ['Saipan', 15.19, 145.74, 'Northern Mariana Islands'],
  ['the open Pacific', 44, -126, null],
  ['the North Pole', 90, 0, null],
])('%s', async (_, lat, lon, state) => expect((await loadStateAtlas()).stateAt({ lat, lon })).toBe(state));

test('measures state and national borders, but not coasts', async () => {
  const { borderDistanceM } = await loadStateAtlas();
  expect(borderDistanceM({ lat: 41.01, lon: -107.5 })).toBeCloseTo(1000, -3);
  expect(borderDistanceM({ lat: 48.99, lon: -110 })).toBeCloseTo(1000, -3);
  expect(borderDistanceM({ lat: 45.884, lon: -123.96 })).toBe(Infinity);
  expect(borderDistanceM({ lat: 44.058, lon: -121.315 })).toBe(Infinity);
});

test('outlines carry the names that lookups and postal codes give', async () => {
  const { features } = (await loadStateAtlas()).outlines();
  expect(features.map(({ properties }) => properties.name)).toEqual(
    expect.arrayContaining(Object.values(STATE_NAMES)),
  );
});

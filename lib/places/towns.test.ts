import type { LatLon } from '@/lib/geo/point';

import { loadTowns } from './towns';

async function suggest(text: string, near?: LatLon) {
  return (await loadTowns()).suggest(text, near).map(({ name, state }) => `${name}, ${state}`);
}

test.each([
  ['st louis', 'St. Louis, Missouri'],
  ['Saint Louis', 'St. Louis, Missouri'],
  ['sain', 'St. Louis, Missouri'],
  ['Bend OR', 'Bend, Oregon'],
  ['bend, oreg', 'Bend, Oregon'],
  ['espanola', 'Española, New Mexico'],
  ['santa fe new mexico', 'Santa Fe, New Mexico'],
  ['portland me', 'Portland, Maine'],
  ['new york ny', 'New York City, New York'],
  ['coeur dalene', "Coeur d'Alene, Idaho"],
  ['ft worth', 'Fort Worth, Texas'],
  ['BOIS', 'Boise, Idaho'],
])('"%s" suggests %s first', async (text, town) => expect((await suggest(text))[0]).toBe(town));

test('the larger namesake leads unless the smaller is much nearer', async () => {
  expect((await suggest('portland'))[0]).toBe('Portland, Oregon');
  expect((await suggest('portland', { lat: 43.9, lon: -70 }))[0]).toBe('Portland, Maine');
});

test('lists a town once', async () => {
  const towns = await suggest('st');
  expect(new Set(towns).size).toBe(6);
});

test.each(['', ' ', 'b', '.*', '東京', 'zzzz', 'bend constructor'])('"%s" suggests nothing', async (text) => {
  expect(await suggest(text)).toEqual([]);
});

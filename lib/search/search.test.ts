import { bundledGuide } from '@/lib/places/atlas/guide';
import { ServiceFailure, type FailureKind } from '@/lib/places/failure';
import type { SearchResult } from '@/lib/places/types';
import { DENVER, MOAB } from '@/testing/atlas';

import { bestMatch } from './bestMatch';
import { readQuery } from './query';
import { withMatchingRecents, withRecent } from './recents';
import { createSearch } from './search';
import { joinAnswers } from './suggestions';

const server = jest.fn<Promise<SearchResult[]>, [string]>();
const search = createSearch({ guide: bundledGuide, places: { search: server } });
const failWith = (kind: FailureKind) => server.mockRejectedValue(new ServiceFailure(kind, 'No answer'));

function hit(name: string, lat: number, lon: number, more: Partial<SearchResult> = {}): SearchResult {
  const place = { id: `node/${name}${lat}`, name, lat, lon, kind: 'Hotel', tags: {} };
  return { ...place, category: null, source: 'osm', state: 'Utah', ...more };
}

const joined = async (text: string, answers: SearchResult[]) =>
  joinAnswers((await search.prepare())(readQuery(text)), answers);

test('a place that both know is listed once, with the facts of both', async () => {
  const tags = { fee: 'yes' };
  const arches = await joined('Delicate Arch', [
    hit('Delicate Arch', 38.7436, -109.4993, { category: 'landmark', tags }),
  ]);
  expect(arches.filter(({ name }) => name === 'Delicate Arch')).toMatchObject([
    { source: 'guide+osm', tags, guide: { tier: 3 } },
  ]);
  const towns = await joined('Moab', [hit('Moab', 38.58, -109.54)]);
  expect(towns.filter(({ name }) => name === 'Moab')).toMatchObject([{ source: 'towns' }]);
});

test('branches of a chain stay apart, and replace the towns that only stood in for them', async () => {
  const inns = [hit('Hampton Inn', 38.58, -109.55), hit('Hampton Inn', 38.585, -109.55)];
  expect(await joined('Hampton Inn Moab', inns)).toEqual(inns);
});

test("along a route, the server's answers come nearest first", async () => {
  const [far, close] = [hit('Inn', 45, -100), hit('Inn', 38.6, -109.5)];
  server.mockResolvedValue([far, close]);
  expect(await search.askServer(readQuery('Inn'), [DENVER, MOAB])).toEqual([close, far]);
});

describe('the best match', () => {
  test.each(['noServer', 'offline'] as const)('is found with %s', async (kind) => {
    failWith(kind);
    expect(await bestMatch(search, 'Tuscon')).toMatchObject({ name: 'Tucson' });
  });

  test('is never a guess', async () => {
    failWith('noServer');
    await expect(bestMatch(search, '12 Main St, Moab')).rejects.toThrow(/Moab, Utah\? Addresses/);
    failWith('offline');
    await expect(bestMatch(search, '12 Main St, Moab')).rejects.toThrow('No answer');
  });

  test("is the server's, unless it also lists the better-known namesake", async () => {
    const ranch = hit('Moab Ranch', 40, -111);
    server.mockResolvedValue([ranch]);
    expect(await bestMatch(search, 'Moab')).toBe(ranch);
    server.mockResolvedValue([ranch, hit('Moab', 38.58, -109.54)]);
    expect(await bestMatch(search, 'Moab')).toMatchObject({ name: 'Moab' });
  });
});

test('chosen places come back once each, newest first, and match by any word', () => {
  const [falls, lake] = [hit('Latourell Falls', 45, -122), hit('Lost Lake', 45, -122)];
  const recents = [falls, lake, falls].reduce<SearchResult[]>(withRecent, []);
  expect(recents).toEqual([falls, lake]);
  expect(withMatchingRecents({ results: [], isWhole: false }, recents, 'LAKE')).toEqual([lake]);
});

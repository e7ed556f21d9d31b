import fc from 'fast-check';

import { distanceM, type LatLon } from '@/lib/geo/point';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { MOAB } from '@/testing/atlas';

import { readQuery } from './query';
import { describeResult, toSpot } from './results';
import { loadSuggestions, type Suggest } from './suggestions';

let suggest: Suggest;
beforeAll(async () => {
  suggest = await loadSuggestions(bundledGuide);
});

const found = (text: string, ...near: LatLon[]) => suggest(readQuery(text), near).results;
const names = (text: string, ...near: LatLon[]) =>
  found(text, ...near).map((result) => `${result.name}, ${toSpot(result).region}`);

test.each(
  Object.entries({
    'Torrey, UT': ['Torrey'],
    'Springdale, UT': ['Springdale'],
    'West Glacier, MT': ['West Glacier', 'w glacier mt'],
    'Lee Vining, CA': ['Lee Vining'],
    'Tusayan, AZ': ['Tusayan'],
    'Terlingua, TX': ['Terlingua'],
    'Copper Harbor, MI': ['Copper Harbor'],
    'Talkeetna, AK': ['Talkeetna', 'Talketna'],
    'Rincón, PR': ['Rincon PR', 'rincon, puerto rico', '00677'],
    'Moab, UT': ['Moab, UT, USA', 'Moab, UT 84532', '84532', '84532-1234', 'Maob', ' MOAB\n'],
    'New York City, NY': ['NYC', 'new york', 'new york ny'],
    'Los Angeles, CA': ['LA', 'L.A.'],
    'San Francisco, CA': ['SF', 'san fran'],
    'Washington, DC': ['DC', 'Washington', 'Washington, D.C.'],
    'Tucson, AZ': ['Tuscon', 'Tuscon AZ'],
    'Cincinnati, OH': ['cincinatti'],
    'North Conway, NH': ['N Conway'],
    'St. Louis, MO': ['st louis', 'Saint Louis', 'saint l'],
    'Bend, OR': ['Bend OR', 'bend, oreg'],
    'Española, NM': ['espanola'],
    'Santa Fe, NM': ['santa fe new mexico', 'santa fe nm'],
    'Portland, ME': ['portland me', 'portland ma', 'portland mai'],
    'Jackson, MI': ['jackson mi'],
    "Coeur d'Alene, ID": ['coeur dalene'],
    'Fort Worth, TX': ['ft worth'],
    'Boise, ID': ['BOIS'],
    'Lihue, HI': ['Līhuʻe'],
    'Banff, AB': ['Banff, AB, Canada'],
    'Yosemite National Park, CA': ['yosemite', 'yos', 'Yosemiti'],
    'Yellowstone National Park, WY': ['Yellowstone'],
    'Zion National Park, UT': ['Zion', 'zion np'],
    'Grand Canyon National Park, AZ': ['grand canyon', 'the Grand Canyon'],
    'Mount Rainier National Park, WA': ['mt rainier', 'Mt. Ranier', 'rainier'],
    'Haleakalā National Park, HI': ['haleakala'],
    'Delicate Arch, UT': ['Delicate Arch, Moab, UT', 'arch delicate'],
  }).flatMap(([place, texts]) => texts.map((text) => [text, place])),
)('%j gives %s first', (text, place) => expect(names(text)[0]).toBe(place));

test('nearness decides between namesakes of like fame, but not against great fame', () => {
  expect(names('portland').slice(0, 2)).toEqual(['Portland, OR', 'Portland, ME']);
  expect(names('portland', { lat: 43.9, lon: -70 })[0]).toBe('Portland, ME');
  expect(names('Washington', { lat: 37.13, lon: -113.51 }).slice(0, 2)).toEqual([
    'Washington, DC',
    'Washington, UT',
  ]);
});

test('a real name leads the famous one that it may be a typo of', () => {
  expect(names('Ashville').slice(0, 2)).toEqual(['Ashville, OH', 'Asheville, NC']);
});

test.each([
  ['Torrey', 'Town', 'Wayne County, Utah'],
  ['Natchitoches', 'Town', 'Natchitoches Parish, Louisiana'],
  ['Delicate Arch', 'Natural arch', 'near Moab, Utah'],
  ['Vancouver BC', 'City', 'British Columbia, Canada'],
  ['44.06, -121.31', 'Coordinates', 'near Bend, Oregon'],
  ['48.85, 2.35', 'Coordinates', 'Outside the US'],
])('%s says what and where it is', (text, kind, where) => {
  expect(describeResult(found(text)[0]!)).toBe(`${kind}\u00a0· ${where}`);
});

test.each(['123 Main St, Moab, UT', '55 N 100 W, Moab, UT 84532', 'Hampton Inn Moab'])(
  '"%s" offers its town, but not as a match',
  (text) => expect([names(text)[0], suggest(readQuery(text)).fit]).toEqual(['Moab, UT', 'nearby']),
);

test('"Sp" is the start of a name, and "state park" after an unknown name is no place of its own', () => {
  expect(names('Sp')).toContain('Spokane, WA');
  expect(names('zzyzzva state park')).toEqual([]);
});

test("a state's name lists its great sights", () => {
  expect(names('Utah')).toEqual(
    expect.arrayContaining(['Zion National Park, UT', 'Arches National Park, UT']),
  );
});

test('a short plus code is placed by its town', () => {
  expect(distanceM(found('HCFX+8XF Moab, Utah')[0]!, MOAB)).toBeLessThan(100);
});

test('a longitude without its minus sign also offers the American point', () => {
  expect(found('44.5, 120.25')).toMatchObject([{ lon: 120.25 }, { lon: -120.25, state: 'Oregon' }]);
});

test('a drive to a park ends at its way in', () => {
  const [park] = found('Grand Canyon');
  const { lat, lon } = park!.guide!.driveTo!;
  expect(toSpot(park!)).toEqual({ lat, lon, label: 'Grand Canyon National Park', region: 'AZ' });
});

test.each(['', ' ', 'b', '.*', '東京', 'zzzz', 'constructor', '__proto__ xq', '00000'])(
  '%j gives nothing',
  (text) => expect(found(text)).toEqual([]),
);

test('any text gives at most eight different places on the globe', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      'st',
      'mt',
      'the',
      'lake',
      'moab',
      'ut',
      'usa',
      '84532',
      'HCFX+8X',
      '84PXGQ22+',
      'geo:',
      '?q=',
    ),
    fc.constantFrom(
      ' ',
      ' ',
      ', ',
      '-',
      '%',
      '%E2',
      '/',
      '@',
      '44.5',
      '\ud83d',
      'https://x.test/maps/place/',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 8 }), (text) => {
      const results = found(text);
      expect(results.length).toBeLessThanOrEqual(8);
      expect(new Set(results.map(({ id }) => id)).size).toBe(results.length);
      return results.every(({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

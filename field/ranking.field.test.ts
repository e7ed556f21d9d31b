import { join } from 'node:path';

import { NO_FILTER, sortPlaces } from '@/lib/discovery/filter';
import type { Position } from '@/lib/geo/point';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { createOsmService } from '@/lib/places/osm/service';
import { createFastClock } from '@/testing/fakePlaces';
import { findAlong, repositoryOf } from '@/testing/findAlong';
import { readOsmExtract } from '@/testing/osmExtract';
import { startStandIn } from '@/testing/standIn';

// Every expectation here is model-labelled: what someone who knows the area would want of the list.

/** The real search at 15 mi, with the stand-in serving an extract. The rows are best first. */
async function search(extract: string, path: Position[]) {
  const elements = readOsmExtract(join(process.env.FIELD_DATA ?? '', 'osm', `${extract}.osm.pbf`));
  const { servers, close } = await startStandIn({ elements });
  const places = createOsmService({ servers, clock: createFastClock(), canSetUserAgent: true });
  const { seen, search } = await findAlong(repositoryOf(places), path, { guide: bundledGuide }).finally(
    close,
  );
  expect(seen.progress).toMatchObject({ failure: null, unsearched: [] });
  const rows = sortPlaces(seen.discoveries, 'best');
  const named = (name: string) => rows.filter((row) => row.name === name);
  return {
    mapped: elements.map(({ tags }) => tags.name),
    rows,
    named,
    names: rows.map(({ name }) => name),
    everyName: [...rows, ...seen.folded].map(({ name }) => name),
    async under(name: string) {
      search.setFilter({ ...NO_FILTER, under: named(name)[0]!.id });
      return (await search.settled()).findings.discoveries.map((place) => place.name);
    },
  };
}

let found: Awaited<ReturnType<typeof search>>;

function expectAbove(better: string, worse: string) {
  expect(found.names.filter((name) => name === better || name === worse)).toEqual([better, worse]);
}

describe('State College to Lewistown', () => {
  const US_322: Position[] = [
    [-77.86, 40.793],
    [-77.79, 40.776],
    [-77.73, 40.79],
    [-77.65, 40.78],
    [-77.61, 40.75],
    [-77.595, 40.71],
    [-77.6, 40.66],
    [-77.571, 40.599],
  ];
  beforeAll(async () => void (found = await search('central-pennsylvania', US_322)));

  test.each([
    'Drainage Pond',
    'Milroy Baseball Fields',
    'Mifflin County Youth Park',
    'College Township Water Authority',
    'Bird Blind',
  ])('%s is mapped, but is no outing', (name) => {
    expect([found.mapped.includes(name), found.everyName.includes(name)]).toEqual([true, false]);
  });

  test('nothing abandoned is listed', () => {
    const isAbandoned = (name = '') => name.includes('(abandoned)');
    expect([found.mapped.some(isAbandoned), found.everyName.filter(isAbandoned)]).toEqual([true, []]);
  });

  test('the first 20 rows hold the area’s best-known outings', () => {
    expect(found.names.slice(0, 20)).toEqual(
      expect.arrayContaining([
        'Whipple Dam State Park',
        'Penn-Roosevelt State Park',
        'Rothrock State Forest',
        'Bald Eagle State Forest',
        'The Arboretum at Penn State',
        'Standing Stone Trail',
        'Mid-State Trail',
        'Bear Meadows Natural Area',
      ]),
    );
  });

  test.each([
    ['Rothrock State Forest', 'Big Valley Vista'],
    ['The Arboretum at Penn State', 'Oak Hall Regional Park'],
    ['Standing Stone Trail', 'Mount Nittany White Trail'],
  ])('%s is known far and wide, and ranks above %s', expectAbove);

  test.each([
    ['Big Valley Vista', 'Stone Valley Vista'],
    ['Bear Meadows Natural Area', 'Rocky Ridge Natural Area'],
    ['Bald Knob', 'Irvin Hill'],
  ])('%s is much nearer, and ranks above its like, %s', expectAbove);

  test.each(['Whipple Dam State Park', 'Greenwood Furnace State Park', 'Reeds Gap State Park'])(
    '%s is one row, from the guide and the map',
    (name) => expect(found.named(name).map(({ source }) => source)).toEqual(['guide+osm']),
  );

  test('plain paths are under an eighth of the rows, and no unnamed viewpoint has one', () => {
    expect(found.rows.filter(({ kind }) => kind === 'Trail').length).toBeLessThan(found.rows.length / 8);
    expect(found.names.filter((name) => /^(Viewpoint near|Unnamed viewpoint)/.test(name))).toEqual([]);
  });

  test.each([
    ['Rothrock State Forest', 'Tussey Mountain Trail'],
    ['Greenwood Furnace State Park', 'Dogtown Trail'],
    ['Alan Seeger Natural Area', 'Alan Seeger Loop'],
    ['Highline Vista', 'Viewpoint near Highline Vista'],
  ])('under %s is %s', async (parent, minor) => {
    expect(found.names).not.toContain(minor);
    expect(await found.under(parent)).toContain(minor);
  });
});

describe('across St. John', () => {
  beforeAll(
    async () =>
      void (found = await search('us-virgin-islands', [
        [-64.794, 18.331],
        [-64.714, 18.347],
      ])),
  );

  test('the guide’s Trunk Bay and the map’s Trunk Beach are one row', () => {
    expect(
      found.rows.filter(({ name, category }) => category === 'beach' && name.startsWith('Trunk')),
    ).toMatchObject([{ name: 'Trunk Bay', source: 'guide+osm' }]);
  });

  test('trails are under the national park, not the marine monument whose bounds hold them too', async () => {
    expect(await found.under('Virgin Islands National Park')).toEqual(
      expect.arrayContaining(['Cinnamon Bay Trail', 'Francis Bay Trail', 'Lind Point Trail']),
    );
  });
});

describe('around Andorra la Vella', () => {
  beforeAll(async () => void (found = await search('andorra-latest', [[1.5218, 42.5075]])));

  test('the first 25 rows hold the sights, and no plain path', () => {
    expect(found.names.slice(0, 25)).toEqual(
      expect.arrayContaining([
        'Parc Natural de la Vall de Sorteny',
        'Mirador Roc del Quer',
        'Cascada de les Moles',
      ]),
    );
    expect(found.rows.slice(0, 25).filter(({ kind }) => kind === 'Trail')).toEqual([]);
  });
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { spokenStateName } from '@/lib/geo/stateNames';
import { loadStateAtlas } from '@/lib/geo/states';

function readPlaces() {
  const table = readFileSync(join(process.env.FIELD_DATA ?? '', 'places/gnis-outdoor.tsv'), 'utf8');
  const [, ...rows] = table.trim().split('\n');
  return rows.map((row) => {
    const [, , kind, state = '', , lat, lon] = row.split('\t');
    return { kind, state: spokenStateName(state), lat: Number(lat), lon: Number(lon) };
  });
}

const places = readPlaces();

async function shareRight(some: typeof places) {
  const { stateAt } = await loadStateAtlas();
  return some.filter((place) => stateAt(place) === place.state).length / some.length;
}

test('99.5% of GNIS places get their state with no network', async () => {
  expect(places.length).toBeGreaterThan(100_000);
  expect(await shareRight(places)).toBeGreaterThanOrEqual(0.995);
});

test('beaches get their state, though many lie outside the outlines', async () => {
  expect(await shareRight(places.filter(({ kind }) => kind === 'Beach'))).toBeGreaterThanOrEqual(0.98);
});

test('nearly every wrong state is close enough to a border for the service to be asked', async () => {
  const { stateAt, borderDistanceM } = await loadStateAtlas();
  const wrong = places.filter((place) => ![place.state, null].includes(stateAt(place)));
  expect(wrong.filter((place) => borderDistanceM(place) < Infinity).length / wrong.length).toBeGreaterThan(
    0.9,
  );
});

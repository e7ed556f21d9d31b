import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { mean } from 'd3-array';

import { guideStates, readEntries } from '@/atlas/scripts/guide/entries';
import { coreWordsOf, findFigureFt, findPosition } from '@/atlas/scripts/guide/matching';
import { loadReferences } from '@/atlas/scripts/guide/references';

const SAME_SPOT_M = 100;

const entries = guideStates().flatMap(readEntries);
const near = loadReferences();
const names = (list) => list.map(({ stateCode, name }) => `${stateCode} ${name}`);

test('nine in ten positions are those of a public list’s row for that place', () => {
  const confirmed = mean(entries, (entry) => Number(findPosition(entry, near, SAME_SPOT_M) !== undefined));
  console.log(`${(confirmed * 100).toFixed(1)}% of ${entries.length} positions are confirmed`);
  expect(confirmed).toBeGreaterThanOrEqual(0.9);
});

test('each position stands in the list that its line names', () => {
  const isListed = (entry) => near(entry, SAME_SPOT_M).some(({ list }) => list === entry.list);
  expect(names(entries.filter((entry) => entry.list && !isListed(entry)))).toEqual([]);
});

test('each drive-to point and each figure comes from a list', () => {
  const isUnlisted = ({ driveLat: lat, driveLon: lon }) =>
    lat && near({ lat, lon }, SAME_SPOT_M).length === 0;
  const isMadeUp = (entry) => entry.figureFt && entry.figureFt !== findFigureFt(entry, near);
  expect(names(entries.filter(isUnlisted))).toEqual([]);
  expect(names(entries.filter(isMadeUp))).toEqual([]);
});

test('every national park is there', () => {
  const units = JSON.parse(readFileSync(join(process.env.FIELD_DATA, 'places/nps-units.json'), 'utf8'));
  const coreOf = ({ name }) => coreWordsOf(name).join('');
  const inGuide = new Set(entries.filter(({ kind }) => kind === 'national-park').map(coreOf));
  const parks = units.filter(({ name }) => /National Park( (and|&) Preserve)?$/.test(name));
  expect(inGuide.size).toBe(63);
  expect(parks.length).toBeGreaterThan(55);
  expect(parks.filter((park) => !inGuide.has(coreOf(park))).map(({ name }) => name)).toEqual([]);
});

import { bisector, cross, range } from 'd3-array';

import type { Bounds, LatLon } from '@/lib/geo/point';
import { STATE_NAMES } from '@/lib/geo/stateNames';
import type { SearchResult } from '@/lib/places/types';

/**
 * What atlas/scripts/buildTowns.ts writes. Each part is one string of rows, split on first use; numbers are in
 * base 36. A reference to a town is its letter and then its row's number.
 */
export interface TownsFile {
  /** `county|state code|province|country`, the last two only abroad. */
  areas: string;
  /** By first letter, sorted by key: `key|name|area|lat|lon|population|fame`. A key that is the name in lower case is left out, and so is a fame that is the population. */
  towns: Record<string, string>;
  /** By first three digits: `last two|town|lat|lon`, with a position only in a city. */
  zips: Record<string, string>;
  /** References to the US towns of each whole degree, from south to north. */
  cells: Record<string, string>;
}

export interface Town extends SearchResult {
  /** 0 when under 500 or unknown. */
  population: number;
  /** A small town that travellers know and sleep in. */
  isGateway: boolean;
}

export const ROW_END = ';';
export const RADIX = 36;
export const STEPS_PER_DEGREE = 1000;
export const GATEWAY_FAME = 100_000;
const HAMLET_FAME = 200;
const CITY_POPULATION = 50_000;

export const degreeCellOf = ({ lat, lon }: LatLon) => `${Math.floor(lat)},${Math.floor(lon)}`;

// Required on first use, to keep the list out of the app's launch.
const file = () => require('./towns.json') as TownsFile;

const split = (rows: string | undefined) => rows?.split(ROW_END) ?? [];
const numberIn = (cell = '') => parseInt(cell, RADIX) || 0;
const degreesIn = (cell?: string) => numberIn(cell) / STEPS_PER_DEGREE;

const rowsByLetter: Record<string, string[]> = {};
const keysByLetter: Record<string, string[]> = {};
let areas: string[] | undefined;

export const townRows = (letter: string) => (rowsByLetter[letter] ??= split(file().towns[letter]));

export const townKeys = (letter: string) =>
  (keysByLetter[letter] ??= townRows(letter).map((row) =>
    row[0] === '|' ? row.slice(1, row.indexOf('|', 1)).toLowerCase() : row.slice(0, row.indexOf('|')),
  ));

const allAreas = () => (areas ??= split(file().areas));

export const townLetters = () => Object.keys(file().towns);

/** Read alone, so that only the likely rows are read whole. */
export const fameIn = (row: string) => numberIn(row.slice(row.lastIndexOf('|') + 1)) || HAMLET_FAME;

export function readTown(row: string): Town {
  const [, name = '', area, lat, lon, people, fame] = row.split('|');
  const [county, code = '', province, country] = allAreas()[numberIn(area)]!.split('|');
  const population = numberIn(people);
  return {
    id: `town/${lat},${lon}`,
    name,
    kind: population >= CITY_POPULATION ? 'City' : 'Town',
    category: null,
    source: 'towns',
    lat: degreesIn(lat),
    lon: degreesIn(lon),
    state: (country ? province : STATE_NAMES[code]) || null,
    locality: county || undefined,
    country,
    tags: {},
    population,
    isGateway: numberIn(fame) === GATEWAY_FAME,
  };
}

const rowAt = (reference: string) => townRows(reference[0]!)[numberIn(reference.slice(1))]!;

const byLatitude = bisector((reference: string) => degreesIn(rowAt(reference).split('|')[3]));

/** The US towns inside the bounds. */
export function townsWithin([west, south, east, north]: Bounds): Town[] {
  const degrees = (from: number, to: number) => range(Math.floor(from), Math.floor(to) + 1);
  return cross(degrees(south, north), degrees(west, east))
    .map(([lat, lon]) => split(file().cells[degreeCellOf({ lat, lon })]))
    .flatMap((cell) => cell.slice(byLatitude.left(cell, south), byLatitude.right(cell, north)))
    .map(rowAt)
    .filter((row) => {
      const lon = degreesIn(row.split('|')[4]);
      return lon >= west && lon <= east;
    })
    .map(readTown);
}

/** The provinces and countries of the listed towns abroad. */
export const areasAbroad = () =>
  allAreas()
    .filter((area) => area[0] === '|')
    .map((area) => area.split('|'))
    .flatMap(([, code = '', province = '', country]) => (country ? [{ code, province, country }] : []));

/** The ZIP code's town, or its own part of a city. */
export function findZip(zip: string): SearchResult | null {
  const row = split(file().zips[zip.slice(0, 3)]).find((row) => row.startsWith(zip.slice(3)));
  if (!row) return null;
  const [, reference = '', lat, lon] = row.split('|');
  const town = { ...readTown(rowAt(reference)), kind: `ZIP ${zip}` };
  return lat ? { ...town, lat: degreesIn(lat), lon: degreesIn(lon), id: `zip/${zip}` } : town;
}

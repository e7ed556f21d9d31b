import { distanceM, type LatLon } from '@/lib/geo/point';
import { STATE_NAMES } from '@/lib/geo/stateNames';

import { foldTownName, prefixesFor } from './townNames';
import type { SearchResult } from './types';

export interface Towns {
  /** Towns whose name starts with the text, larger and nearer first. A state may follow the name. */
  suggest(text: string, near?: LatLon): SearchResult[];
}

interface Town extends LatLon {
  row: number;
  name: string;
  stateCode: string;
  population: number;
}

const MAX_SUGGESTIONS = 6;
const CITY_POPULATION = 50_000;
/** A town this far away needs twice the people to rank with one next door. */
const HALF_WEIGHT_M = 50_000;
const WHOLE_NAME_WEIGHT = 20;
const LONGEST_STATE_WORDS = 3;

const STATES = Object.entries(STATE_NAMES).map(([code, name]) => ({ code, name: name.toLowerCase() }));

/** `rows` are `name|state|lat|lon|population`, sorted by folded name and parsed only when they match. */
function createTowns(rows: readonly string[]): Towns {
  function townAt(row: number): Town {
    const [name = '', stateCode = '', lat, lon, population] = (rows[row] ?? '').split('|');
    return { row, name, stateCode, lat: Number(lat), lon: Number(lon), population: Number(population) };
  }

  function firstRowFrom(key: string): number {
    let [low, high] = [0, rows.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (foldTownName(townAt(middle).name) < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function townsBetween(fromKey: string, toKey: string): Town[] {
    const first = firstRowFrom(fromKey);
    return Array.from({ length: firstRowFrom(toKey) - first }, (_, offset) => townAt(first + offset));
  }

  const townsNamed = (key: string) => townsBetween(key, `${key} `);
  const townsStarting = (prefix: string) => townsBetween(prefix, `${prefix}\uffff`);

  /** Reads the last words as a state: "bend or", "portland mai", "santa fe new mexico". */
  function townsInState(query: string): Town[] {
    const words = query.split(' ');
    const found: Town[] = [];
    for (let split = Math.max(1, words.length - LONGEST_STATE_WORDS); split < words.length; split++) {
      const typed = words.slice(split).join(' ');
      const isCode = typed.toUpperCase() in STATE_NAMES;
      const begun = STATES.filter(({ name }) => name.startsWith(typed)).map(({ code }) => code);
      const name = words.slice(0, split).join(' ');
      const named = [...townsNamed(name), ...townsStarting(`${name} `)];
      const byCode = isCode ? named.filter(({ stateCode }) => stateCode === typed.toUpperCase()) : [];
      found.push(
        ...(byCode.length > 0 ? byCode : named.filter(({ stateCode }) => begun.includes(stateCode))),
      );
    }
    return found;
  }

  return {
    suggest(text, near) {
      const query = foldTownName(text);
      if (query.length < 2) return [];
      const wholeNames = new Set(townsNamed(query).map(({ row }) => row));
      const matches = [...prefixesFor(query).flatMap(townsStarting), ...townsInState(query)];
      const weightOf = (town: Town) =>
        ((town.population + 1) * (wholeNames.has(town.row) ? WHOLE_NAME_WEIGHT : 1)) /
        (near ? 1 + distanceM(near, town) / HALF_WEIGHT_M : 1);

      return [...new Map(matches.map((town) => [town.row, town])).values()]
        .map((town) => ({ town, weight: weightOf(town) }))
        .sort((a, b) => b.weight - a.weight)
        .slice(0, MAX_SUGGESTIONS)
        .map(({ town }) => toResult(town));
    },
  };
}

function toResult({ row, name, stateCode, lat, lon, population }: Town): SearchResult {
  const kind = population >= CITY_POPULATION ? 'City' : 'Town';
  const state = STATE_NAMES[stateCode] ?? null;
  return { id: `town/${row}`, name, kind, category: null, source: 'towns', state, lat, lon, tags: {} };
}

let towns: Towns | undefined;

export async function loadTowns(): Promise<Towns> {
  // Required here to keep the list out of the app's launch.
  return (towns ??= createTowns((require('./towns.json') as string).split('\n')));
}

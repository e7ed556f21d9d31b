import { foldText } from '@/lib/format/text';
import { STATE_NAMES } from '@/lib/geo/stateNames';

import { DESIGNATIONS, type NameQuery } from './match';
import { spellOut } from './spelling';
import { areasAbroad } from './townList';

/** A state, a province or a country. */
interface Region {
  name: string;
  key: string;
  code: string;
}

const LONGEST_REGION_WORDS = 3;
/** Short forms that are neither a postal code nor the start of the name. */
const OTHER_CODES = { FLA: 'Florida', UK: 'United Kingdom', USVI: STATE_NAMES.VI! };

let regions: Region[] | undefined;

export function allRegions(): Region[] {
  const toRegion = (code: string, name: string) => ({ name, key: foldText(name), code: code.toLowerCase() });
  return (regions ??= [
    ...Object.entries({ ...STATE_NAMES, ...OTHER_CODES }).map(([code, name]) => toRegion(code, name)),
    ...areasAbroad().flatMap(({ code, province, country }) => [
      ...(province
        ? [
            toRegion(code, province),
            toRegion(`${code} ${country}`, province),
            toRegion(`${province} ${country}`, province),
          ]
        : []),
      toRegion('', country),
    ]),
  ]);
}

/** "OR" for Oregon. A region without a code keeps its name. */
export const regionCode = (name: string) =>
  allRegions()
    .find((region) => region.name === name)
    ?.code.toUpperCase() || name;

function inRegions(some: readonly Region[]): NameQuery['isInRegion'] {
  const names = new Set<string | null | undefined>(some.map(({ name }) => name));
  return ({ state, country }) => names.has(state) || names.has(country);
}

/** Null unless the words are a region's whole name. */
export function regionNamed(words: readonly string[]): string | null {
  const typed = words.join(' ');
  return allRegions().find(({ key }) => key === typed)?.name ?? null;
}

/**
 * Reads the last words as a region, finished or not: "bend or", "portland mai", "santa fe new mexico". "MA" is
 * Massachusetts alone, unless `readsCodes` is off.
 */
export function queriesWithRegion(words: readonly string[], { readsCodes = true } = {}): NameQuery[] {
  const queries: NameQuery[] = [];
  for (let split = Math.max(1, words.length - LONGEST_REGION_WORDS); split < words.length; split++) {
    const [name, typed] = [spellOut(words.slice(0, split)), words.slice(split).join(' ')];
    const coded = allRegions().filter(({ code }) => code === typed);
    const meant =
      readsCodes && coded.length > 0 ? coded : allRegions().filter(({ key }) => key.startsWith(typed));
    // "Mount Washington" asks for one mountain, and not for all those of a state.
    if (meant.length === 0 || (name.length === 1 && DESIGNATIONS.has(name[0]!))) continue;
    queries.push({ words: name, isInRegion: inRegions(meant) });
  }
  return queries;
}

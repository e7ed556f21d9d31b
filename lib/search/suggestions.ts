import type { LatLon } from '@/lib/geo/point';
import { loadStateAtlas } from '@/lib/geo/states';
import type { Guide } from '@/lib/places/atlas/guide';
import type { SearchResult } from '@/lib/places/types';
import { forEachInSlices } from '@/lib/time/slices';

import { bestOf, indexGuide } from './guideMatches';
import { isWholeName, type Match } from './match';
import { searchName, searchParts, type Matcher } from './nameSearch';
import { landmarkTown } from './nearbyTowns';
import { readPlusCode, type Query } from './query';
import { allRegions, regionNamed } from './regions';
import { isSameResult, withoutTwins } from './results';
import { findZip, GATEWAY_FAME, townKeys, townLetters } from './townList';
import { matchTowns } from './townMatches';

export interface Suggestions {
  /** Best first. */
  results: SearchResult[];
  /**
   * How the first of them fits the text.
   * - `whole`: it is what was typed
   * - `likely`: by some of its words, or with a typo
   * - `begun`: by the start of a word, or by its state
   * - `nearby`: it is only named in the text, as the town of an address is
   */
  fit: 'whole' | 'likely' | 'begun' | 'nearby';
}

export type Suggest = (query: Query, near?: readonly LatLon[]) => Suggestions;

export const NO_SUGGESTIONS: Suggestions = { results: [], fit: 'nearby' };
const MAX_SUGGESTIONS = 8;
const SURELY_ABROAD_M = 1000;
const SIGHTS_OF_A_STATE = 5;

const placesOf = (matches: readonly Match[]) => matches.map(({ place }) => place);

function fitOf(match: Match): Suggestions['fit'] {
  if (match.fit === 'begun') return 'begun';
  return isWholeName(match) && !match.hasTypo ? 'whole' : 'likely';
}

function withLocality(place: SearchResult): SearchResult {
  // A great park or lake is better known than any town around it.
  const isVast = place.guide?.tier === 3 && (place.category === 'park' || place.category === 'lake');
  const town = place.source === 'towns' || isVast ? null : landmarkTown(place);
  return town ? { ...place, locality: `near ${town.name}` } : place;
}

/** Loads, in slices, all that answers text with no network. */
export async function loadSuggestions(guide: Guide): Promise<Suggest> {
  await forEachInSlices(townLetters(), townKeys);
  allRegions();
  const matchGuide = await indexGuide(guide);
  const states = await loadStateAtlas();
  const match: Matcher = (query) => [...matchTowns(query), ...matchGuide(query)];

  function pointResult(point: LatLon, name?: string): SearchResult {
    const text = `${point.lat.toFixed(4)}, ${point.lon.toFixed(4)}`;
    const place = { id: `point/${text}`, name: name ?? text, kind: 'Coordinates', tags: {} };
    const state = states.stateAt(point);
    // Right at the border, the outlines cannot tell the side.
    const country = !state && states.borderDistanceM(point) > SURELY_ABROAD_M ? 'Outside the US' : undefined;
    return { ...point, ...place, category: null, source: 'user', state, country };
  }

  function atPoint(point: LatLon | null, name?: string): Suggestions {
    if (!point) return NO_SUGGESTIONS;
    const results = [pointResult(point, name)];
    // The minus sign of an American longitude is easily left out.
    const western = pointResult({ lat: point.lat, lon: -point.lon });
    return { results: point.lon > 0 && western.state ? [...results, western] : results, fit: 'whole' };
  }

  function named(words: string[], zip: string | undefined, near: readonly LatLon[]): Suggestions {
    const zipped = zip ? findZip(zip) : null;
    if (words.length === 0) return zipped ? { results: [zipped], fit: 'whole' } : NO_SUGGESTIONS;
    const matches = searchName(match, words, zipped ? [zipped] : near);
    // "Utah" means the state, but "Washington" and "New York" mean their cities.
    const state = matches.some(({ fit, fame }) => fit === 'exact' && fame > GATEWAY_FAME)
      ? null
      : regionNamed(words);
    const sights = state ? bestOf(guide, state) : [];
    if (sights.length > 0) {
      const namesakes = matches.filter(({ fit, hasTypo }) => fit === 'exact' && !hasTypo);
      return { results: [...sights.slice(0, SIGHTS_OF_A_STATE), ...placesOf(namesakes)], fit: 'begun' };
    }
    if (!matches[0])
      return { results: zipped ? [zipped] : placesOf(searchParts(match, words, near)), fit: 'nearby' };
    const others = placesOf(matches).filter(
      ({ name, state }) => name !== zipped?.name || state !== zipped.state,
    );
    const namesZipTown = zipped && others.length < matches.length;
    return { results: namesZipTown ? [zipped, ...others] : others, fit: fitOf(matches[0]) };
  }

  function answer(query: Query, near: readonly LatLon[]): Suggestions {
    if (query.kind === 'point') return atPoint(query.point, query.name);
    if (query.kind === 'name') return named(query.words, query.zip, near);
    if (query.kind !== 'shortPlusCode') return NO_SUGGESTIONS;
    const town = searchName(match, query.words, near).find(isWholeName);
    return atPoint(town ? readPlusCode(query.code, town.place) : null);
  }

  return (query, near = []) => {
    const { results, fit } = answer(query, near);
    return { results: withoutTwins(results, MAX_SUGGESTIONS).map(withLocality), fit };
  };
}

/**
 * One list from the atlas's suggestions and a server's answers. A place that both know is the atlas's, with the
 * server's facts. The server's lead, unless the atlas has the very name.
 */
export function joinAnswers({ results, fit }: Suggestions, answers: readonly SearchResult[]): SearchResult[] {
  if (answers.length === 0) return results;
  const twinOf = (place: SearchResult) => answers.find((answer) => isSameResult(place, answer));
  const own = results.map((place): SearchResult => {
    const twin = place.source === 'guide' && twinOf(place);
    return twin ? { ...place, source: 'guide+osm', tags: twin.tags } : place;
  });
  const theirs = answers.map((answer) => own.find((place) => isSameResult(place, answer)) ?? answer);
  return withoutTwins([
    ...(fit === 'whole' ? own.slice(0, 1) : []),
    ...theirs,
    ...(fit === 'nearby' ? [] : own),
  ]);
}

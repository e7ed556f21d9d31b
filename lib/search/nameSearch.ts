import { max, min, range, sort } from 'd3-array';

import { distanceM, type LatLon } from '@/lib/geo/point';

import { DESIGNATIONS, isWholeName, weightOf, type Match, type NameQuery } from './match';
import { queriesWithRegion } from './regions';
import { spellOut } from './spelling';

export type Matcher = (query: NameQuery) => Match[];

/** Next door, a place counts this many times its fame: enough for Portland, Maine, but not for Washington, Utah. */
const NEXT_DOOR_WEIGHT = 16;
const HALF_WEIGHT_M = 100_000;
const BESIDE_M = 80_000;
const LONGEST_NAME_WORDS = 5;

export const distanceToNearestM = (place: LatLon, near: readonly LatLon[]) =>
  min(near, (point) => distanceM(point, place)) ?? Infinity;

function ranked(matches: readonly Match[], near: readonly LatLon[]): Match[] {
  const nearness = ({ place }: Match) =>
    1 + (NEXT_DOOR_WEIGHT - 1) / (1 + (distanceToNearestM(place, near) / HALF_WEIGHT_M) ** 2);
  return sort(matches, (match) => -weightOf(match) * nearness(match));
}

/** A correction is offered only for a place much better known than any that is spelled as typed. */
function withoutIdleCorrections(matches: readonly Match[]): Match[] {
  const fameToBeat = 3 * (max(matches, ({ fame, hasTypo }) => (hasTypo ? 0 : fame)) ?? 0);
  return matches.filter(
    (match) => !match.hasTypo || (match.fame > fameToBeat && (fameToBeat === 0 || isWholeName(match))),
  );
}

/** "State park" says what a place is, and not which. */
const namesAPlace = ({ words }: NameQuery) => words.some((word) => !DESIGNATIONS.has(word));

const wholeNames = (match: Matcher, words: readonly string[]) =>
  [{ words: spellOut(words) }, ...queriesWithRegion(words)]
    .filter(namesAPlace)
    .flatMap((query) => match({ ...query, isStrict: true }));

const partLengths = (words: readonly string[]) =>
  range(Math.min(LONGEST_NAME_WORDS, words.length - 1), 0, -1);

/** One name and then where it is: "Delicate Arch, Moab, UT", "old faithful yellowstone". */
function besideNamedPlace(match: Matcher, words: readonly string[]): Match[] {
  return partLengths(words).flatMap((length) => {
    const areas = wholeNames(match, words.slice(-length)).map(({ place }) => place);
    const named = areas.length > 0 ? wholeNames(match, words.slice(0, -length)) : [];
    return named.filter(({ place }) => distanceToNearestM(place, areas) < BESIDE_M);
  });
}

/** The places that the words may name, best first. */
export function searchName(match: Matcher, words: readonly string[], near: readonly LatLon[]): Match[] {
  const finished = { words: spellOut(words) };
  const begun = { words: [...spellOut(words.slice(0, -1)), words.at(-1)!] };
  // At the end of the text, "st" may be Saint or the start of Stowe. "Sp" alone is only the start of Spokane.
  const readings =
    finished.words.at(-1) === words.at(-1) ? [finished] : [...[finished].filter(namesAPlace), begun];
  let found = [...readings, ...queriesWithRegion(words)].flatMap(match);
  if (found.length === 0) found = queriesWithRegion(words, { readsCodes: false }).flatMap(match);
  if (found.length === 0) found = besideNamedPlace(match, words);
  const matches = ranked(withoutIdleCorrections(found), near);
  const asTyped = matches.find((other) => isWholeName(other) && !other.hasTypo);
  // Someone who types Ashville may mean it.
  return asTyped && matches[0]?.hasTypo ? [asTyped, ...matches] : matches;
}

/** Places named at the end of the words, and then at their start: Moab for "Hampton Inn Moab UT". */
export function searchParts(match: Matcher, words: readonly string[], near: readonly LatLon[]): Match[] {
  const lengths = partLengths(words);

  function longestNamed(parts: readonly string[][]): Match[] {
    for (const part of parts) {
      const matches = wholeNames(match, part);
      if (matches.length > 0) return ranked(matches, near).slice(0, 3);
    }
    return [];
  }

  return [
    ...longestNamed(lengths.map((length) => words.slice(-length))),
    ...longestNamed(lengths.map((length) => words.slice(0, length))),
  ];
}

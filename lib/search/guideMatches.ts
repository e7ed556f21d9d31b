import { least, range, sort, sum } from 'd3-array';

import type { Guide } from '@/lib/places/atlas/guide';
import { GUIDE_KINDS } from '@/lib/places/atlas/guideKinds';
import type { GuidePlace } from '@/lib/places/atlas/guideRow';
import { forEachInSlices } from '@/lib/time/slices';

import { DESIGNATIONS, isWholeName, MAX_CANDIDATES, weightOf, type Match, type NameQuery } from './match';
import { isTypoOf, spellOut, wordsOf } from './spelling';

interface Entry {
  place: GuidePlace;
  words: string[];
  fame: number;
}

/** A typed word, with the guide's other words that it may stand for. */
interface TypedWord {
  text: string;
  readings: Map<string, 'begun' | 'typo'>;
}

const TIER_FAME = { 1: 1500, 2: 15_000, 3: 150_000 };
const NATIONAL_PARK_FAME = { 1: 300_000, 2: 500_000, 3: 1_000_000 };
/** The guide is read a narrow band of latitude at a time, so that no step is long. */
const BAND_DEGREES = 0.25;

const fameOf = ({ kind, guide }: GuidePlace) =>
  (kind === GUIDE_KINDS['national-park'].label ? NATIONAL_PARK_FAME : TIER_FAME)[guide.tier];

/** The best-known places of a state. */
export const bestOf = (guide: Guide, state: string) =>
  sort(
    guide.all().filter((place) => place.state === state),
    (place) => -fameOf(place),
  );

function append<T>(lists: Map<string, T[]>, key: string, item: T) {
  if (!lists.get(key)?.push(item)) lists.set(key, [item]);
}

/** Each typed word must take a word of the name for itself, in any order. */
function matchEntry({ place, words, fame }: Entry, typed: readonly TypedWord[]): Match | null {
  if (words.length < typed.length) return null;
  const left = words.slice();
  let isBegun = false;
  let typos = 0;
  for (const { text, readings } of typed) {
    let at = left.indexOf(text);
    if (at < 0 && readings.size > 0) at = left.findIndex((word) => readings.has(word));
    if (at < 0) return null;
    const reading = readings.get(left.splice(at, 1)[0]!);
    if (reading === 'begun') isBegun = true;
    if (reading === 'typo' && ++typos > 1) return null;
  }
  const wholeWordFit =
    left.length === 0 ? 'exact' : left.every((word) => DESIGNATIONS.has(word)) ? 'core' : 'words';
  return { place, fame, fit: isBegun ? 'begun' : wholeWordFit, hasTypo: typos > 0 };
}

/** Indexes the guide by every word of its names, in slices. */
export async function indexGuide(guide: Guide): Promise<(query: NameQuery) => Match[]> {
  const entriesByWord = new Map<string, Entry[]>();
  const wordsByLetter = new Map<string, string[]>();

  await forEachInSlices(range(-90, 90, BAND_DEGREES), (south) => {
    for (const place of guide.within([-180, south, 180, south + BAND_DEGREES])) {
      const entry = { place, words: spellOut(wordsOf(place.name)), fame: fameOf(place) };
      for (const word of entry.words) {
        if (!entriesByWord.has(word)) append(wordsByLetter, word[0]!, word);
        append(entriesByWord, word, entry);
      }
    }
  });

  function typedWord({ words, isInRegion, isStrict }: NameQuery, at: number): TypedWord {
    const typed = words[at]!;
    const isLast = at === words.length - 1 && !isInRegion;
    const readings: TypedWord['readings'] = new Map();
    if (isStrict) return { text: typed, readings };
    for (const word of wordsByLetter.get(typed[0]!) ?? []) {
      // "La" alone is not yet a search for every lake.
      if (word === typed || (words.length === 1 && DESIGNATIONS.has(word))) continue;
      if (isLast && word.startsWith(typed)) readings.set(word, 'begun');
      else if (!DESIGNATIONS.has(typed) && isTypoOf(typed, word)) readings.set(word, 'typo');
    }
    return { text: typed, readings };
  }

  return (query) => {
    const { words, isInRegion, isStrict } = query;
    const typed = words.map((_, at) => typedWord(query, at));
    const lists = typed.map(({ text, readings }) =>
      [text, ...readings.keys()].map((word) => entriesByWord.get(word) ?? []),
    );
    const ofRarestWord = least(lists, (some) => sum(some, (entries) => entries.length)) ?? [];
    const matches: Match[] = [];
    for (const entry of new Set(ofRarestWord.flat())) {
      const match = (!isInRegion || isInRegion(entry.place)) && matchEntry(entry, typed);
      if (match && (!isStrict || isWholeName(match))) matches.push(match);
    }
    return sort(matches, (match) => -weightOf(match)).slice(0, MAX_CANDIDATES);
  };
}

import { createDetours } from '@/lib/discovery/detours';
import { countByCategory, NO_FILTER, sortPlaces } from '@/lib/discovery/filter';
import { searchPlaces, warnOfDetours, type SearchOptions } from '@/lib/discovery/search';
import type { Discovery, Findings, PickedPlace, Scope, SearchProgress } from '@/lib/discovery/types';
import { toPosition, type LatLon } from '@/lib/geo/point';
import { createRouteLine } from '@/lib/geo/routeLine';
import { CATEGORIES, type Category } from '@/lib/places/types';

import { createBeyond } from './beyond';

/** With fewer places than this, or fewer good ones, the range holds little. */
const FEW = { places: 5, picks: 3 };
/** A shorter list is read at a glance, and picks would only repeat it. */
const LEAST_PLACES_FOR_PICKS = 8;

export interface NearbyChoices extends Scope {
  sort: 'closest' | 'best';
}

export interface Nearby {
  /** The choices that this list answers; null before the first list. */
  listed: NearbyChoices | null;
  /** Every place in range of the chosen categories, in the chosen order. `detour` is the drive there. */
  places: Discovery[];
  picks: PickedPlace[];
  arePicksPending: boolean;
  /** The nearest good places outside the range, when it holds little. */
  beyond: Discovery[];
  /** Of all categories, chosen or not. */
  counts: Record<Category, number>;
}

export const NOTHING_NEARBY: Nearby = {
  listed: null,
  places: [],
  picks: [],
  arePicksPending: false,
  beyond: [],
  counts: countByCategory([]),
};

interface NearbyOptions extends Pick<SearchOptions, 'guide' | 'repository' | 'drive'> {
  choices: NearbyChoices;
  /** By default all, so that the chips have counts and never cost a request. */
  searchedCategories?: readonly Category[];
  onChange?(nearby: Nearby, progress: SearchProgress): void;
}

const filterOf = ({ categories }: Scope) => ({ ...NO_FILTER, categories });

/** The search of a route that is one point long. Unlike a Quest's, it lists every place. */
export function searchNearby(centre: LatLon, options: NearbyOptions) {
  const { choices: first, searchedCategories = CATEGORIES, onChange, ...sources } = options;
  const { guide, drive } = sources;
  const life = new AbortController();
  const line = createRouteLine([toPosition(centre)]);
  const findBeyond = guide && createBeyond(guide, line);
  const drives = drive && createDetours(drive.roads, line, { month: drive.month, signal: life.signal });
  let choices = first;
  let latest: { findings: Findings; progress: SearchProgress } | undefined;
  let nearby = NOTHING_NEARBY;
  let timing = Promise.resolve();

  const scopeOf = ({ rangeMiles }: Scope) => ({ rangeMiles, categories: searchedCategories });
  const withDrives = (places: Discovery[]) => (drives ? places.map(drives.attach) : places);

  function report(change?: Partial<Nearby>) {
    nearby = { ...nearby, ...change };
    if (latest && !life.signal.aborted) onChange?.(nearby, latest.progress);
  }

  async function timeBeyond() {
    if (await drives?.learn(nearby.beyond)) report({ beyond: withDrives(nearby.beyond) });
  }

  function list({ discoveries, picks, arePicksPending, counts }: Findings) {
    const holdsLittle = discoveries.length < FEW.places || (!arePicksPending && picks.length < FEW.picks);
    const hasPicks = discoveries.length >= LEAST_PLACES_FOR_PICKS;
    report({
      listed: choices,
      places: sortPlaces(discoveries, choices.sort),
      picks: hasPicks ? picks : [],
      arePicksPending: hasPicks && arePicksPending,
      beyond: holdsLittle && findBeyond ? withDrives(findBeyond(choices, discoveries)) : [],
      counts: counts.categories,
    });
    timing = timing.then(timeBeyond).catch(warnOfDetours);
  }

  const search = searchPlaces({
    ...sources,
    line,
    cap: Infinity,
    scope: scopeOf(choices),
    filter: filterOf(choices),
    onChange(findings, progress) {
      const hasChanged = findings !== latest?.findings;
      latest = { findings, progress };
      if (hasChanged) list(findings);
      else report();
    },
  });

  return {
    retry: search.retry,
    choose(next: NearbyChoices) {
      const previous = choices;
      choices = next;
      if (next.rangeMiles !== previous.rangeMiles) search.setScope(scopeOf(next));
      if (next.categories !== previous.categories) search.setFilter(filterOf(next));
      if (next.sort !== previous.sort && latest) list(latest.findings);
    },
    /** Resolves once the sources have answered and the drives are known. */
    async settled() {
      const { progress } = await search.settled();
      await timing;
      return { ...nearby, progress };
    },
    stop() {
      life.abort();
      search.stop();
    },
  };
}

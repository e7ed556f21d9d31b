import type { RouteLine } from '@/lib/geo/routeLine';
import type { Roads } from '@/lib/roads/types';

import { createCandidateIndex } from './candidateIndex';
import { createDetours } from './detours';
import { countByCategory, NO_FILTER } from './filter';
import type { KnownPlace } from './merge';
import { choosePicks, mayBePicked } from './picks';
import { selectPlaces } from './select';
import { findSideTrips } from './sideTrips';
import type { Discovery, Findings, PickedPlace, Query, Scope } from './types';

const QUEST_CAP = 300;

export const NO_FINDINGS: Findings = {
  discoveries: [],
  folded: [],
  found: 0,
  counts: {
    segments: { all: 0, first: 0, middle: 0, last: 0 },
    categories: countByCategory([]),
    states: [],
    inScope: 0,
  },
  picks: [],
  arePicksPending: false,
  sideTrips: [],
};

export interface KnowledgeOptions {
  /** A route, or a line of one point for a search around it. */
  line: RouteLine;
  /** What the thirds are thirds of; by default the line's length. */
  routeDistanceM?: number;
  /** The most places listed; by default `QUEST_CAP`. */
  cap?: number;
  /** Places that stay listed, under these ids, whatever else is found. */
  keptIds?: () => readonly string[];
  /** Without this, places get no detours. */
  drive?: { roads: Roads; month: number };
}

/** What one search knows, which only grows, and the findings that are derived from it. */
export function createKnowledge(
  options: KnowledgeOptions,
  signal: AbortSignal,
  index = createCandidateIndex(options.line, options.routeDistanceM),
) {
  const { line, cap = QUEST_CAP, keptIds, drive } = options;
  const detours = drive && createDetours(drive.roads, line, { month: drive.month, signal });
  const withDetours = (places: Discovery[]) => (detours ? places.map(detours.attach) : places);
  const select = (query: Query) => selectPlaces(index, query, cap, keptIds?.());
  /** Progress is reported far more often than the places change. */
  let derived: { query: Query; findings: Findings } | undefined;
  let settled: { query: Query; picks: PickedPlace[] } | undefined;
  let haveRoadsFailed = false;

  /** While new places wait for their detours, the picks stay as they were. */
  function picksAmong(places: Discovery[], query: Query) {
    const isWaiting =
      Boolean(detours) && !haveRoadsFailed && places.some(({ detour }) => detour === undefined);
    if (!isWaiting) settled = { query, picks: choosePicks(places) };
    return settled?.query === query
      ? { picks: settled.picks, arePicksPending: false }
      : { picks: [], arePicksPending: places.some(mayBePicked) };
  }

  function derive(query: Query): Findings {
    const selected = select(query);
    const discoveries = withDetours(selected.discoveries);
    const sideTrips = withDetours(findSideTrips(index, query));
    return { ...selected, discoveries, sideTrips, ...picksAmong(discoveries, query) };
  }

  /** When the roads cannot be read the places stay listed without times, and the next change tries again. */
  async function hasChanged(learning: Promise<boolean> | undefined) {
    const [learnt] = await Promise.allSettled([learning]);
    if (learnt.status === 'rejected' ? haveRoadsFailed : !learnt.value) return false;
    haveRoadsFailed ||= learnt.status === 'rejected';
    derived = undefined;
    return true;
  }
  /** Both resolve whether the findings have changed. */
  const learnDetours = (places: readonly Discovery[]) => hasChanged(detours?.learn(places));
  const learnClosures = (places: readonly Discovery[]) => hasChanged(detours?.learnClosures(places));

  return {
    learnDetours,
    learnClosures,
    findings(query: Query): Findings {
      if (derived?.query !== query) derived = { query, findings: derive(query) };
      return derived.findings;
    },
    async add(features: readonly KnownPlace[]) {
      if (features.length === 0) return;
      await index.add(features);
      derived = undefined;
    },
    async setState(id: string, state: string) {
      await index.setState(id, state);
      derived = undefined;
    },
    /** The best places of a scope whatever the filter, and those folded under them, without detours. */
    best: (scope: Scope) => select({ scope, filter: NO_FILTER }),
    async bestWithDetours(scope: Scope, filter = NO_FILTER): Promise<Discovery[]> {
      const { discoveries } = select({ scope, filter });
      await learnDetours(discoveries);
      return withDetours(discoveries);
    },
  };
}

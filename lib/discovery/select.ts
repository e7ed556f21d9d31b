import type { Candidate, CandidateIndex } from './candidateIndex';
import { chooseBest } from './choose';
import { isInScope } from './filter';
import {
  countChoices,
  isMatch,
  narrow,
  parentOf,
  passWithin,
  sizeOf,
  filterCandidates,
  withCandidates,
} from './matching';
import type { Discovery, Filter, Query } from './types';

/** The last row made of each candidate. An unchanged row stays the same object, and so is not drawn again. */
const rows = new WeakMap<Candidate, Discovery>();

export function toRow(
  candidate: Candidate,
  filter: Filter,
  id = candidate.place.id,
  foldedCount?: number,
): Discovery {
  const row = rows.get(candidate) ?? candidate.place;
  const { alongRouteM, segment } = passWithin(candidate, filter);
  if (row.id === id && row.foldedCount === foldedCount && row.alongRouteM === alongRouteM) return row;
  rows.set(candidate, { ...candidate.place, id, foldedCount, alongRouteM, segment });
  return rows.get(candidate)!;
}

/**
 * Filters first, then folds minor places under those that passed too, and only then chooses the best
 * `cap`. A kept place is always among them, under the id that it was kept by.
 */
export function selectPlaces(
  index: CandidateIndex,
  { scope, filter }: Query,
  cap: number,
  keptIds: readonly string[] = [],
) {
  const inScope = index.buckets().filter((bucket) => isInScope(bucket, scope));
  const narrowed = narrow(index, inScope, filter);
  const matching = narrowed.filter((bucket) => isMatch(bucket, filter));

  const kept = new Map(keptIds.map((id) => [index.find(id), id]));
  const parents = new Map<Candidate, boolean>();
  const isMatching = (candidate: Candidate) =>
    isInScope(candidate.bucket, scope) &&
    narrow(index, [withCandidates(candidate.bucket, [candidate])], filter).some((bucket) =>
      isMatch(bucket, filter),
    );
  const foldedCounts = new Map<Candidate, number>();
  const folded: Discovery[] = [];

  function standsAlone(candidate: Candidate): boolean {
    const parent = parentOf(index, candidate);
    if (!parent || kept.has(candidate)) return true;
    if (!parents.has(parent)) parents.set(parent, isMatching(parent));
    if (!parents.get(parent)) return true;
    foldedCounts.set(parent, (foldedCounts.get(parent) ?? 0) + 1);
    folded.push(candidate.place);
    return false;
  }

  // Someone who asks for a name, or for what is under a place, is shown every match, as is a list with no cap.
  const isFolding = cap < Infinity && filter.under === null && filter.name.trim() === '';
  const listed = filterCandidates(matching, ({ hasParents }) => hasParents && isFolding, standsAlone);
  const chosen =
    sizeOf(listed) <= cap
      ? listed.flatMap(({ candidates }) => candidates)
      : chooseBest(listed, cap, [...kept.keys()].filter((one) => one !== undefined).filter(isMatching));
  return {
    discoveries: chosen.map((one) => toRow(one, filter, kept.get(one), foldedCounts.get(one))),
    folded,
    found: sizeOf(matching),
    counts: { ...countChoices(narrowed, filter), inScope: sizeOf(inScope) },
  };
}

import { groups, sum } from 'd3-array';

import { foldText } from '@/lib/format/text';

import type { Bucket, Candidate, CandidateIndex } from './candidateIndex';
import { countByCategory, stateOf, UNKNOWN_STATE } from './filter';
import { findNames, indexNames } from './nameIndex';
import { SEGMENTS, type Counts, type Filter, type Stretch } from './types';

export const sizeOf = (buckets: readonly Bucket[]) => sum(buckets, ({ candidates }) => candidates.length);

/** A copy that holds only some of the bucket's candidates. */
export const withCandidates = (bucket: Bucket, candidates: Candidate[]): Bucket => ({
  ...bucket,
  candidates,
  names: undefined,
});

/** Filters the candidates of each bucket that `isMixed`, into a copy. The other buckets pass whole. */
export const filterCandidates = (
  buckets: readonly Bucket[],
  isMixed: (bucket: Bucket) => boolean,
  isKept: (candidate: Candidate) => boolean,
) =>
  buckets
    .map((bucket) => (isMixed(bucket) ? withCandidates(bucket, bucket.candidates.filter(isKept)) : bucket))
    .filter(({ candidates }) => candidates.length > 0);

export const parentOf = (index: CandidateIndex, { parentId }: Candidate) =>
  parentId === undefined ? undefined : index.find(parentId);

const isInside = (alongM: number, stretch: Stretch | null) =>
  !stretch || (alongM >= stretch[0] && alongM <= stretch[1]);

/** What the stretch holds of a bucket, regrouped by the thirds of the passes that it holds. */
function partsWithin(bucket: Bucket, stretch: Stretch): Bucket[] {
  if (bucket.stretch[1] < stretch[0] || bucket.stretch[0] > stretch[1]) return [];
  if (bucket.stretch.every((alongM) => isInside(alongM, stretch))) return [bucket];
  const passesInside = ({ passes }: Candidate) =>
    passes.filter(({ alongRouteM }) => isInside(alongRouteM, stretch));
  if (bucket.segments.length === 1)
    return filterCandidates(
      [bucket],
      () => true,
      ({ place }) => isInside(place.alongRouteM, stretch),
    );
  const thirdsOf = (candidate: Candidate) => passesInside(candidate).map(({ segment }) => segment);
  return groups(bucket.candidates, (candidate) => thirdsOf(candidate).join())
    .filter(([thirds]) => thirds !== '')
    .map(([, candidates]) => ({ ...withCandidates(bucket, candidates), segments: thirdsOf(candidates[0]!) }));
}

/** The first time that the drive passes the place within the chosen third and stretch. */
export const passWithin = ({ passes }: Candidate, { segment, stretch }: Filter) =>
  passes.find((pass) => (!segment || pass.segment === segment) && isInside(pass.alongRouteM, stretch))!;

function withName(buckets: readonly Bucket[], name: string) {
  const starts = foldText(name)
    .match(/\S+/g)
    ?.map((word) => ` ${word}`);
  if (!starts) return buckets;
  return buckets.flatMap((bucket) => {
    const candidates = findNames(bucket.candidates, bucket.names ?? indexNames(bucket.candidates), starts);
    return candidates.length > 0 ? [withCandidates(bucket, candidates)] : [];
  });
}

/** Applies the parts of the filter that have no counts of their own: the stretch, the name and the parent. */
export function narrow(index: CandidateIndex, all: readonly Bucket[], { stretch, name, under }: Filter) {
  const named = withName(all, name);
  let buckets = stretch ? named.flatMap((bucket) => partsWithin(bucket, stretch)) : named;
  if (under !== null) {
    const parent = index.find(under);
    buckets = filterCandidates(
      buckets.filter((bucket) => parent && (bucket.hasParents || bucket.category === parent.place.category)),
      () => true,
      (candidate) => candidate === parent || parentOf(index, candidate) === parent,
    );
  }
  return buckets;
}

const inSegment = (bucket: Bucket, { segment }: Filter) => !segment || bucket.segments.includes(segment);
const inState = (bucket: Bucket, { state }: Filter) => !state || stateOf(bucket) === state;
const inCategories = (bucket: Bucket, { categories }: Filter) =>
  !categories || categories.includes(bucket.category);

/** The rest of the filter, which a bucket passes or fails as a whole. */
export const isMatch = (bucket: Bucket, filter: Filter) =>
  inSegment(bucket, filter) && inState(bucket, filter) && inCategories(bucket, filter);

export function countChoices(buckets: readonly Bucket[], filter: Filter): Omit<Counts, 'inScope'> {
  const segments = { all: 0, first: 0, middle: 0, last: 0 };
  const categories = countByCategory([]);
  const states = new Map<string, { count: number; firstM: number }>();
  for (const bucket of buckets) {
    const { length } = bucket.candidates;
    const isSegment = inSegment(bucket, filter);
    const isState = inState(bucket, filter);
    const isCategory = inCategories(bucket, filter);
    if (isState && isCategory) {
      segments.all += length;
      for (const segment of SEGMENTS) if (bucket.segments.includes(segment)) segments[segment] += length;
    }
    if (isState && isSegment) categories[bucket.category] += length;
    if (!isSegment || !isCategory) continue;
    const { count = 0, firstM = Infinity } = states.get(stateOf(bucket)) ?? {};
    states.set(stateOf(bucket), { count: count + length, firstM: Math.min(firstM, bucket.stretch[0]) });
  }
  const inOrder = [...states].sort(
    ([a, inA], [b, inB]) =>
      Number(a === UNKNOWN_STATE) - Number(b === UNKNOWN_STATE) || inA.firstM - inB.firstM,
  );
  return { segments, categories, states: inOrder.map(([state, { count }]) => ({ state, count })) };
}

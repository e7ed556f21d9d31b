import { bisector } from 'd3-array';
import PQueue from 'p-queue';

import { foldText } from '@/lib/format/text';
import { METRES_PER_MILE } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import { loadStateAtlas, type StateAtlas } from '@/lib/geo/states';
import { forEachInSlices } from '@/lib/time/slices';

import { combineFeatures } from './combine';
import { rangeOf, segmentAt } from './filter';
import { projectFeature } from './measure';
import { createMerger, type Group, type KnownPlace, type Part } from './merge';
import { indexNames, type NameIndex } from './nameIndex';
import { createNeighbours, labelUnnamed } from './neighbours';
import { placeWorth, rankOf, scoreOf, type Rank } from './score';
import type { Discovery, Segment, Stretch } from './types';

export type Pass = Pick<Discovery, 'alongRouteM' | 'segment'>;

export interface Candidate {
  place: Discovery;
  /** The place's own first, and more where its road is driven again. */
  passes: Pass[];
  /** Its name and kind as the name filter compares them, each word after a space. */
  words: string;
  /** A part of the place that this one is folded under. */
  parentId: string | undefined;
  bucket: Bucket;
}

/** Places that most filters cannot tell apart, so that they are counted and chosen from together. */
export interface Bucket extends Pick<Discovery, 'category' | 'state'> {
  /** The third of each pass. */
  segments: Segment[];
  twentieth: number;
  /** The outer edge of its range; Infinity for what lies beyond the widest. */
  offRouteM: number;
  /** Every pass of its places lies within this. */
  stretch: Stretch;
  rank: Rank;
  hasParents: boolean;
  /** Best first. */
  candidates: Candidate[];
  /** Absent while the candidates are changing. */
  names?: NameIndex;
}

const bestFirst = bisector(
  ({ place: a }: Candidate, { place: b }: Candidate) =>
    b.score - a.score || Number(a.id > b.id) - Number(a.id < b.id),
);

const isBeyondGuide = ({ feature }: Part) => feature.source !== 'guide' || feature.listedAs !== undefined;

/** Every place known so far, merged and measured against one line. Nothing is ever taken out. */
export function createCandidateIndex(line: RouteLine, routeDistanceM = line.lengthM) {
  const merger = createMerger();
  const neighbours = createNeighbours();
  const buckets = new Map<string, Bucket>();
  const candidates = new Map<Group, Candidate>();
  const changed = new Set<Group>();
  const stateAnswers = new Map<string, string>();
  const turns = new PQueue({ concurrency: 1 });
  let inOrder: Bucket[] = [];
  let atlas: StateAtlas | undefined;

  function addPart(feature: KnownPlace) {
    // A stored copy adds nothing to a place that is already known from more than the guide.
    if (feature.listedAs && merger.groupOf(feature.id)?.parts.some(isBeyondGuide)) return;
    const part = {
      // The lines are measured and no longer needed; an empty list still marks the feature as large.
      feature: feature.lines ? { ...feature, lines: [] } : feature,
      point: projectFeature(line, feature),
      worth: (!feature.guide && feature.listedAs?.worth) || placeWorth(feature),
    };
    for (const group of merger.add(part)) changed.add(group);
    neighbours.add(part, feature.lines);
  }

  function describe(whole: Part): Discovery {
    const { id, name, kind, category, source, tags, guide, bounds, state, listedAs } = whole.feature;
    const { lat, lon, offM, alongM } = whole.point;
    const place: Discovery = {
      id,
      name: name || listedAs?.name || labelUnnamed(kind, neighbours.nameNear(whole)),
      kind,
      category,
      source,
      lat,
      lon,
      offRouteM: offM,
      alongRouteM: alongM,
      segment: segmentAt(alongM, routeDistanceM),
      state: stateAnswers.get(id) ?? state ?? atlas?.stateAt(whole.point) ?? null,
      tags,
      score: scoreOf(whole.worth, offM),
    };
    if (guide) place.guide = guide;
    if (bounds) place.bounds = bounds;
    return place;
  }

  function passesOf(place: Discovery): Pass[] {
    const later = line.passesAt(place.alongRouteM).filter((alongM) => alongM > place.alongRouteM);
    return [
      place,
      ...later.map((alongRouteM) => ({ alongRouteM, segment: segmentAt(alongRouteM, routeDistanceM) })),
    ];
  }

  function bucketFor(place: Discovery, passes: Pass[], rank: Rank, hasParents: boolean) {
    const { category, state, alongRouteM } = place;
    const segments = passes.map(({ segment }) => segment);
    const offRouteM = (rangeOf(place.offRouteM) ?? Infinity) * METRES_PER_MILE;
    const twentieth = Math.min(19, Math.floor((20 * alongRouteM) / (line.lengthM || 1)));
    const key = `${twentieth} ${segments} ${Math.floor(offRouteM)} ${category} ${state} ${rank} ${hasParents}`;
    let bucket = buckets.get(key);
    if (!bucket) {
      const stretch: Stretch = [alongRouteM, alongRouteM];
      bucket = { twentieth, segments, offRouteM, category, state, rank, hasParents, stretch, candidates: [] };
      buckets.set(key, bucket);
    }
    bucket.stretch[0] = Math.min(bucket.stretch[0], alongRouteM);
    bucket.stretch[1] = Math.max(bucket.stretch[1], passes.at(-1)!.alongRouteM);
    return bucket;
  }

  function refile(group: Group) {
    changed.delete(group);
    const old = candidates.get(group);
    old?.bucket.candidates.splice(bestFirst.left(old.bucket.candidates, old), 1);
    if (old) old.bucket.names = undefined;
    candidates.delete(group);
    if (group.parts.length === 0) return;
    const whole = combineFeatures(group.parts);
    const rank = rankOf(whole.worth);
    if (rank !== 'trip' && !rangeOf(whole.point.offM)) return;
    const place = describe(whole);
    const parentId = neighbours.parentOf(whole, group.parts);
    const passes = passesOf(place);
    const bucket = bucketFor(place, passes, rank, parentId !== undefined);
    const candidate = {
      place,
      passes,
      words: ` ${foldText(`${place.name} ${place.kind}`)}`,
      parentId,
      bucket,
    };
    bucket.candidates.splice(bestFirst.right(bucket.candidates, candidate), 0, candidate);
    bucket.names = undefined;
    candidates.set(group, candidate);
  }

  return {
    buckets(): Bucket[] {
      // In a fixed order, so that ties are settled the same way whatever arrived first.
      if (inOrder.length < buckets.size) inOrder = [...buckets.keys()].sort().map((key) => buckets.get(key)!);
      return inOrder.filter((bucket) => bucket.candidates.length > 0);
    },

    /** The place that the feature of this id has become a part of. */
    find(id: string): Candidate | undefined {
      const group = merger.groupOf(id);
      return group && candidates.get(group);
    },

    add: (features: readonly KnownPlace[]) =>
      turns.add(async () => {
        if (features.some(({ state }) => !state)) atlas ??= await loadStateAtlas();
        await forEachInSlices(features, addPart, 'rows');
        await neighbours.settle((id) => changed.add(merger.groupOf(id)!));
        await forEachInSlices(changed, refile, 'rows');
        await forEachInSlices(
          buckets.values(),
          (bucket) => (bucket.names ??= indexNames(bucket.candidates)),
          'rows',
        );
      }),

    /** Overrules the bundled borders for one place, now or when it arrives. */
    setState: (id: string, state: string) =>
      turns.add(() => {
        stateAnswers.set(id, state);
        const group = merger.groupOf(id);
        if (group) refile(group);
      }),
  };
}

export type CandidateIndex = ReturnType<typeof createCandidateIndex>;

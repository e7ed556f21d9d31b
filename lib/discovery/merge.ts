import { foldText } from '@/lib/format/text';
import { createBoxIndex, type BoxIndex } from '@/lib/geo/boxIndex';
import { METRES_PER_DEGREE, RADIANS, type Bounds } from '@/lib/geo/point';
import { stemOf } from '@/lib/places/names';
import type { Category, Feature } from '@/lib/places/types';

import type { ProjectedPoint } from './measure';

/** A place as one source has it. */
export interface KnownPlace extends Feature {
  /** The guide's word, which is surer than the bundled borders. */
  state?: string | null;
  /** Set for a park that the line starts in. */
  holdsStart?: boolean;
  /** Set for a place that was listed before, and so is already made of all its parts. */
  listedAs?: { name: string; worth: number };
}

export interface Part {
  feature: KnownPlace;
  point: ProjectedPoint;
  worth: number;
}

/** The parts of one place. Once absorbed by another group, it has none. */
export interface Group {
  parts: Part[];
  hasGuide: boolean;
}

const SAME_TRAIL_M = 1500;
const SAME_PLACE_M = 400;
/** For the unnamed, and for namesakes in two categories, such as a waterfall and its viewpoint. */
const SAME_SPOT_M = 120;
/** The guide has one point for a place of any size. */
const GUIDE_REACH_M: Record<Category, number> = {
  waterfall: 1200,
  scenic: 1200,
  landmark: 2500,
  beach: 3000,
  lake: 3000,
  trail: 6000,
  park: 20_000,
};
const APPROXIMATE_REACH_M = 8000;
/** Most names are used once or twice, and a list costs less than an index. */
const FEW_NAMESAKES = 12;

function nameKey({ name, category }: Feature): string {
  if (category === 'trail') return `${stemOf(name)} trail`;
  const letters = foldText(name)
    .replace(/^the /, '')
    .replace(/^mt /, 'mount ')
    .replace(/^st /, 'saint ')
    .replace(/^lake (\w+)$/, '$1 lake')
    .replace(/ (waterfalls?|fall)$/, ' falls')
    .replace(/ (scenic )?(overlook|outlook|viewpoint|vista)$/, ' overlook')
    .replace(/ bay( beach)?$/, (ending) => (category === 'beach' ? ' beach' : ending))
    .replaceAll(' ', '');
  return letters || `${name} ${category}`;
}

const isLoose = ({ guide, source }: Feature) => guide !== undefined || source === 'sample';

function reachM(feature: Feature): number {
  const { name, category, guide, source } = feature;
  if (source === 'sample' || guide?.isApproximate)
    return Math.max(APPROXIMATE_REACH_M, GUIDE_REACH_M[category]);
  if (guide) return GUIDE_REACH_M[category];
  return !name ? SAME_SPOT_M : category === 'trail' ? SAME_TRAIL_M : SAME_PLACE_M;
}

const boxOf = ({ bounds, lat, lon }: Feature): Bounds => bounds ?? [lon, lat, lon, lat];

function gapM(a: Bounds, b: Bounds): number {
  const east = Math.max(0, a[0] - b[2], b[0] - a[2]) * Math.cos(((a[1] + b[1]) / 2) * RADIANS);
  return Math.hypot(east, Math.max(0, a[1] - b[3], b[1] - a[3])) * METRES_PER_DEGREE;
}

function isSameFeature(a: Feature, b: Feature): boolean {
  const apartM = gapM(boxOf(a), boxOf(b));
  if (a.category === b.category || isLoose(a) || isLoose(b)) return apartM <= Math.max(reachM(a), reachM(b));
  return !a.lines && !b.lines && apartM <= SAME_SPOT_M;
}

/** Two features can only be one place if these boxes touch. */
function surroundings(feature: Feature): Bounds {
  const [west, south, east, north] = boxOf(feature);
  const up = (reachM(feature) * (isLoose(feature) ? 1 : 0.51)) / METRES_PER_DEGREE;
  const across = up / Math.max(0.05, Math.cos(south * RADIANS));
  return [west - across, south - up, east + across, north + up];
}

/** Groups features by name and nearness. Two places of the guide are never one. */
export function createMerger() {
  const byName = new Map<string, Feature[] | BoxIndex<Feature>>();
  const groupsById = new Map<string, Group>();

  function join(a: Group, b: Group): Group {
    const [kept, absorbed] = a.parts.length >= b.parts.length ? [a, b] : [b, a];
    kept.hasGuide ||= absorbed.hasGuide;
    for (const part of absorbed.parts.splice(0)) {
      kept.parts.push(part);
      groupsById.set(part.feature.id, kept);
    }
    return kept;
  }

  /** Visits the namesakes that may be near the feature, then files it among them. */
  function meetNamesakes(feature: Feature, visit: (other: Feature) => void) {
    const key = nameKey(feature);
    let namesakes = byName.get(key);
    if (!namesakes) return void byName.set(key, [feature]);
    if (Array.isArray(namesakes)) {
      namesakes.forEach(visit);
      if (namesakes.push(feature) <= FEW_NAMESAKES) return;
      const listed = namesakes;
      byName.set(key, (namesakes = createBoxIndex()));
      for (const other of listed) namesakes.add(surroundings(other), other);
    } else {
      const box = surroundings(feature);
      namesakes.forEachIn(box, visit);
      namesakes.add(box, feature);
    }
  }

  return {
    groupOf: (id: string) => groupsById.get(id),

    /** Returns every group that the part changed. */
    add(part: Part): Group[] {
      const { feature } = part;
      let group: Group = { parts: [part], hasGuide: feature.guide !== undefined };
      const changed = [group];
      const absorb = (other: Group) => {
        changed.push(other);
        group = join(other, group);
      };
      const earlier = groupsById.get(feature.id);
      if (earlier) absorb(earlier);
      else groupsById.set(feature.id, group);
      meetNamesakes(feature, (namesake) => {
        const other = groupsById.get(namesake.id)!;
        if (other !== group && !(other.hasGuide && group.hasGuide) && isSameFeature(feature, namesake))
          absorb(other);
      });
      return changed;
    },
  };
}

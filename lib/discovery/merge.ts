import { METRES_PER_DEGREE, RADIANS, type Bounds } from '@/lib/geo/point';
import { lettersOf, stemOf } from '@/lib/places/names';
import type { Feature } from '@/lib/places/types';

import type { Pin } from './measure';

export interface Part {
  feature: Feature;
  pin: Pin;
  worth: number;
}

/** The parts of one place. Once absorbed by another group, it has none. */
export interface Group {
  parts: Part[];
}

/** An entry of the index. Those of one square and name are chained, since most are alone and a list costs more. */
interface Entry {
  feature: Feature;
  next: Entry | undefined;
}

const SAME_TRAIL_M = 1500;
const SAME_PLACE_M = 400;
/** For the unnamed, and for namesakes in two categories, such as a waterfall and its viewpoint. */
const SAME_SPOT_M = 120;
const INDEX_DEGREES = 0.25;

function nameKey({ name, category }: Feature): string {
  return category === 'trail' ? `${stemOf(name)} trail` : lettersOf(name) || `${name} ${category}`;
}

function gapM(a: Bounds, b: Bounds): number {
  const east = Math.max(0, a[0] - b[2], b[0] - a[2]) * Math.cos(a[1] * RADIANS);
  return Math.hypot(east, Math.max(0, a[1] - b[3], b[1] - a[3])) * METRES_PER_DEGREE;
}

const reachM = ({ name, category }: Feature) =>
  !name ? SAME_SPOT_M : category === 'trail' ? SAME_TRAIL_M : SAME_PLACE_M;

const boxOf = ({ bounds, lat, lon }: Feature): Bounds => bounds ?? [lon, lat, lon, lat];

function isSamePlace(a: Feature, b: Feature): boolean {
  const apartM = gapM(boxOf(a), boxOf(b));
  return a.category === b.category ? apartM <= reachM(a) : !a.lines && !b.lines && apartM <= SAME_SPOT_M;
}

/** The feature's name in each square of the index that it comes near. */
function keysOf(feature: Feature): string[] {
  const [west, south, east, north] = boxOf(feature);
  const name = nameKey(feature);
  const up = reachM(feature) / 2 / METRES_PER_DEGREE;
  const across = up / Math.max(0.05, Math.cos(south * RADIANS));
  const firstColumn = Math.floor((west - across) / INDEX_DEGREES);
  const keys: string[] = [];
  for (let row = Math.floor((south - up) / INDEX_DEGREES); row * INDEX_DEGREES <= north + up; row++) {
    for (let column = firstColumn; column * INDEX_DEGREES <= east + across; column++) {
      // Joined, as a template would be kept as a tree of its pieces.
      keys.push([row, column, name].join(' '));
    }
  }
  return keys;
}

/** Groups features by name and nearness. The groups do not depend on the order of arrival. */
export function createMerger() {
  const bySquareAndName = new Map<string, Entry>();
  const groupsById = new Map<string, Group>();

  function join(a: Group, b: Group): Group {
    const [kept, absorbed] = a.parts.length >= b.parts.length ? [a, b] : [b, a];
    for (const part of absorbed.parts.splice(0)) {
      kept.parts.push(part);
      groupsById.set(part.feature.id, kept);
    }
    return kept;
  }

  return {
    groupOf: (id: string) => groupsById.get(id),

    /** Returns every group that the part changed. */
    add(part: Part): Group[] {
      const { feature } = part;
      let group: Group = { parts: [part] };
      const changed = [group];
      const meet = (other: Group) => {
        changed.push(other);
        group = join(other, group);
      };
      const earlier = groupsById.get(feature.id);
      if (earlier) meet(earlier);
      else groupsById.set(feature.id, group);
      for (const key of keysOf(feature)) {
        const first = bySquareAndName.get(key);
        for (let entry = first; entry; entry = entry.next) {
          const other = groupsById.get(entry.feature.id)!;
          if (other !== group && isSamePlace(feature, entry.feature)) meet(other);
        }
        bySquareAndName.set(key, { feature, next: first });
      }
      return changed;
    },
  };
}

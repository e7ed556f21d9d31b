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

interface Member {
  feature: Feature;
  box: Bounds;
  group: Group;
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

function isSamePlace(a: Omit<Member, 'group'>, b: Member): boolean {
  if (a.feature.category === b.feature.category) return gapM(a.box, b.box) <= reachM(a.feature);
  return !a.feature.lines && !b.feature.lines && gapM(a.box, b.box) <= SAME_SPOT_M;
}

/** Groups features by name and nearness. The groups do not depend on the order of arrival. */
export function createMerger() {
  const bySquareAndName = new Map<string, Member[]>();
  const membersOf = new Map<Group, Member[]>();
  const byId = new Map<string, Member>();

  function neighbourLists(feature: Feature, [west, south, east, north]: Bounds): Member[][] {
    const name = nameKey(feature);
    const up = reachM(feature) / 2 / METRES_PER_DEGREE;
    const across = up / Math.max(0.05, Math.cos(south * RADIANS));
    const lists: Member[][] = [];
    for (let row = Math.floor((south - up) / INDEX_DEGREES); row * INDEX_DEGREES <= north + up; row++) {
      for (
        let column = Math.floor((west - across) / INDEX_DEGREES);
        column * INDEX_DEGREES <= east + across;
        column++
      ) {
        const key = `${row} ${column} ${name}`;
        const list = bySquareAndName.get(key) ?? [];
        bySquareAndName.set(key, list);
        lists.push(list);
      }
    }
    return lists;
  }

  function join(a: Group, b: Group): Group {
    const [kept, absorbed] = a.parts.length >= b.parts.length ? [a, b] : [b, a];
    for (const part of absorbed.parts.splice(0)) kept.parts.push(part);
    for (const member of membersOf.get(absorbed) ?? []) {
      member.group = kept;
      membersOf.get(kept)?.push(member);
    }
    membersOf.delete(absorbed);
    return kept;
  }

  return {
    groupOf: (id: string) => byId.get(id)?.group,

    /** Returns every group that the part changed. */
    add(part: Part): Group[] {
      const { feature } = part;
      const box = feature.bounds ?? [feature.lon, feature.lat, feature.lon, feature.lat];
      const member: Member = { feature, box, group: { parts: [part] } };
      const changed = [member.group];
      membersOf.set(member.group, [member]);
      const meet = (other: Member | undefined) => {
        if (!other || other.group === member.group) return;
        changed.push(other.group);
        join(other.group, member.group);
      };
      meet(byId.get(feature.id));
      byId.set(feature.id, member);
      for (const list of neighbourLists(feature, box)) {
        for (const other of list) if (other.group !== member.group && isSamePlace(member, other)) meet(other);
        list.push(member);
      }
      return changed;
    },
  };
}

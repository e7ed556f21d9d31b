import { toLatLon } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import type { RoadDetour, RoadOptions, Roads } from '@/lib/roads/types';

import type { Discovery } from './types';

const targetOf = (place: Discovery) => place.guide?.driveTo ?? place;
/** The roads know the coast only roughly, and can take a small island for the shore. */
const isOffshore = ({ guide }: Discovery) => guide?.effort === 'boat' && !guide.driveTo;
const keyOf = (place: Discovery) => `${targetOf(place).lat},${targetOf(place).lon}`;

/** The road detours to places from one line, or the drives to them from one point. Each is worked out once. */
export function createDetours(roads: Roads, line: RouteLine, options: RoadOptions) {
  const known = new Map<string, RoadDetour | null>();
  const rows = new WeakMap<Discovery, Discovery>();

  async function measure(places: readonly Discovery[]) {
    if (line.lengthM > 0) return roads.detours(line, places.map(targetOf), options);
    const drives = await roads.driveTimes(toLatLon(line.path[0]!), places.map(targetOf), options);
    return drives.map((drive) => drive && { ...drive, leavesAtM: 0, sideRoad: null });
  }

  return {
    /** The place with its detour, if that is known yet. */
    attach(place: Discovery): Discovery {
      if (!rows.has(place) && known.has(keyOf(place)))
        rows.set(place, { ...place, detour: known.get(keyOf(place)) });
      return rows.get(place) ?? place;
    },

    /** Resolves whether any was missing. */
    async learn(places: readonly Discovery[]): Promise<boolean> {
      const missing = places.filter((place) => place.detour === undefined && !known.has(keyOf(place)));
      if (missing.length === 0) return false;
      const detours = await measure(missing);
      missing.forEach((place, index) =>
        known.set(keyOf(place), isOffshore(place) ? null : (detours[index] ?? null)),
      );
      return true;
    },
  };
}

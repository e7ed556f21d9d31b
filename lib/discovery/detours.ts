import { toLatLon, type LatLon } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import { ALL_OPEN_MONTH, type RoadDetour, type RoadOptions, type Roads } from '@/lib/roads/types';

import type { Discovery } from './types';

const targetOf = (place: Discovery) => place.guide?.driveTo ?? place;
/** The roads know the coast only roughly, and can take a small island for the shore. */
const isOffshore = ({ guide }: Discovery) => guide?.effort === 'boat' && !guide.driveTo;

/** The target to about a metre. A number, since writing out thousands of positions would hold up a tap. */
function keyOf(place: Discovery): number {
  const { lat, lon } = targetOf(place);
  return Math.round(lat * 1e5) * 1e8 + Math.round(lon * 1e5);
}

/** What a visit to each target adds to the line. From a line of one point, it is the drive there. */
export async function measureDetours(
  roads: Roads,
  line: RouteLine,
  targets: readonly LatLon[],
  options: RoadOptions,
) {
  if (line.lengthM > 0) return roads.detours(line, targets, options);
  const drives = await roads.driveTimes(toLatLon(line.path[0]!), targets, options);
  return drives.map((drive) => drive && { ...drive, leavesAtM: 0, sideRoad: null });
}

/** The road detours to places from one line, or the drives to them from one point. Each is worked out once. */
export function createDetours(roads: Roads, line: RouteLine, options: RoadOptions) {
  const known = new Map<number, RoadDetour | null>();
  /** For each place with no road in the drive's month, whether it has one in summer. */
  const hasSummerRoad = new Map<number, boolean>();
  const rows = new WeakMap<Discovery, Discovery>();

  const measure = (places: readonly Discovery[], month: number) =>
    measureDetours(roads, line, places.map(targetOf), { ...options, month });

  return {
    /** The place with its detour, if that is known yet. */
    attach(place: Discovery): Discovery {
      const key = keyOf(place);
      const [detour, isBehindClosure] = [known.get(key), hasSummerRoad.get(key) || undefined];
      const row = rows.get(place) ?? place;
      if (row.detour === detour && row.isBehindClosure === isBehindClosure) return row;
      rows.set(place, { ...place, detour, isBehindClosure });
      return rows.get(place)!;
    },

    /** Resolves whether any was missing. */
    async learn(places: readonly Discovery[]): Promise<boolean> {
      const missing = places.filter((place) => !known.has(keyOf(place)));
      if (missing.length === 0) return false;
      const detours = await measure(missing, options.month);
      missing.forEach((place, index) =>
        known.set(keyOf(place), isOffshore(place) ? null : (detours[index] ?? null)),
      );
      return true;
    },

    /** Resolves whether any was found. It searches the roads again, so it is for the guide's places alone. */
    async learnClosures(places: readonly Discovery[]): Promise<boolean> {
      const cutOff = places.filter(
        (place) =>
          place.guide &&
          !isOffshore(place) &&
          known.get(keyOf(place)) === null &&
          !hasSummerRoad.has(keyOf(place)),
      );
      if (cutOff.length === 0 || options.month === ALL_OPEN_MONTH) return false;
      const detours = await measure(cutOff, ALL_OPEN_MONTH);
      cutOff.forEach((place, index) => hasSummerRoad.set(keyOf(place), Boolean(detours[index])));
      return detours.some(Boolean);
    },
  };
}

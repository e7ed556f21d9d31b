import { distanceM, METRES_PER_MILE, type LatLon } from '@/lib/geo/point';
import { lineOf } from '@/lib/geo/routeLine';
import type { RoadRoute } from '@/lib/roads/types';

import { bundledRoads } from './atlas';

export const JANUARY = { month: 1 };
export const JULY = { month: 7 };

export const at = (lat: number, lon: number): LatLon => ({ lat, lon });

export const TOWNS = {
  anchorage: at(61.218, -149.9),
  asheville: at(35.595, -82.551),
  aspen: at(39.191, -106.818),
  boise: at(43.618, -116.2),
  bozeman: at(45.677, -111.043),
  buffalo: at(42.886, -78.878),
  dallas: at(32.777, -96.797),
  detroit: at(42.331, -83.046),
  durango: at(37.275, -107.88),
  forks: at(47.95, -124.385),
  hilo: at(19.707, -155.082),
  homer: at(59.643, -151.548),
  honolulu: at(21.307, -157.858),
  houston: at(29.76, -95.37),
  keyWest: at(24.555, -81.78),
  losAngeles: at(34.052, -118.244),
  mammothLakes: at(37.649, -118.972),
  miami: at(25.762, -80.192),
  ponce: at(18.011, -66.614),
  portland: at(45.515, -122.679),
  sanFrancisco: at(37.775, -122.419),
  sanJuan: at(18.466, -66.106),
  seattle: at(47.606, -122.332),
  theDalles: at(45.6, -121.18),
  washington: at(38.895, -77.036),
};

export const milesOf = (drive: { distanceM: number }) => drive.distanceM / METRES_PER_MILE;
export const minutesOf = (drive: { durationS: number }) => drive.durationS / 60;

/** The fastest route, with its line. */
export async function fastestRoute(points: LatLon[], options = JULY) {
  const route = (await bundledRoads.routes(points, options))[0]!;
  return { ...route, line: lineOf(route) };
}

/** True if a route comes back, after a mile or more, to a spot that it has passed: a spur or a loop. */
export function revisits(route: RoadRoute): boolean {
  const line = lineOf(route);
  return line.path.some(([lon, lat], index, path) => {
    const { alongM } = line.locate({ lat, lon });
    const next = path[index + 1];
    if (!next) return false;
    const stepM = distanceM({ lat, lon }, at(next[1], next[0]));
    return Math.abs(line.locate(at(next[1], next[0])).alongM - alongM) > stepM + METRES_PER_MILE;
  });
}

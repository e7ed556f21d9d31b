import { distanceM, toLatLon, type LatLon, type Position } from '@/lib/geo/point';
import type { RouteLine, RoutePosition } from '@/lib/geo/routeLine';
import type { Feature } from '@/lib/places/types';

export type ProjectedPoint = LatLon & RoutePosition;

/** A place that is nearer than this reads "0.0 mi". */
export const HERE_M = 81;

const FINEST_STEP_M = 40;
const RELATIVE_STEP = 0.01;
const FIRST_LOOKS = 12;

function project(route: RouteLine, point: LatLon): ProjectedPoint {
  const { offM, alongM } = route.locate(point);
  return { lat: point.lat, lon: point.lon, offM, alongM };
}

/** Walks the lines, skipping as far as the last look proves that nothing is nearer. Within 20 m or 0.5%. */
function nearestOnLines(route: RouteLine, lines: readonly Position[][]): ProjectedPoint | undefined {
  const vertices = lines.flat();
  let best: ProjectedPoint | undefined;
  function look(point: LatLon): number {
    const seen = project(route, point);
    if (!best || seen.offM < best.offM) best = seen;
    if (best.offM < FINEST_STEP_M / 2) return Infinity;
    return Math.max(seen.offM - best.offM, FINEST_STEP_M, best.offM * RELATIVE_STEP);
  }

  const stride = Math.ceil(vertices.length / FIRST_LOOKS);
  for (let index = 0; index < vertices.length; index += stride) look(toLatLon(vertices[index]!));
  for (const line of lines.filter(({ length }) => length > 0)) {
    let from = toLatLon(line[0]!);
    let nextLookM = look(from);
    for (let index = 1; index < line.length && nextLookM < Infinity; index++) {
      const to = toLatLon(line[index]!);
      const lengthM = distanceM(from, to);
      while (nextLookM <= lengthM) {
        const t = nextLookM / lengthM;
        nextLookM += look({
          lat: from.lat + t * (to.lat - from.lat),
          lon: from.lon + t * (to.lon - from.lon),
        });
      }
      nextLookM -= lengthM;
      from = to;
    }
  }
  return best;
}

/**
 * The point on the feature that is nearest to the route. Where that would be the spot that the user stands on,
 * the feature keeps its own position, since a place's position is shown and shared.
 */
export function projectFeature(
  route: RouteLine,
  feature: Feature & { holdsStart?: boolean },
): ProjectedPoint {
  const { lat, lon, lines, holdsStart } = feature;
  if (holdsStart) return { lat, lon, offM: 0, alongM: 0 };
  const nearest = (lines && nearestOnLines(route, lines)) ?? project(route, feature);
  return route.lengthM === 0 && nearest.offM < HERE_M ? { ...nearest, lat, lon } : nearest;
}

import { distanceM } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';

/** The two sides of a divided highway count as one road. */
const SAME_ROAD_M = 200;
const SHORTEST_STEP_M = 50;
/** A hairpin's legs are one pass. */
const SEPARATE_PASS_M = 3000;

/** Each distance along the route at which it passes the point at `alongM`, in order: two on an out-and-back. */
export function passesAt(line: RouteLine, alongM: number): number[] {
  const point = line.pointAt(alongM);
  const passes = [{ alongM, offM: 0 }];
  for (let atM = 0; atM < line.lengthM + SHORTEST_STEP_M;) {
    const here = { alongM: Math.min(atM, line.lengthM), offM: distanceM(point, line.pointAt(atM)) };
    if (here.offM <= SAME_ROAD_M) {
      const same = passes.find((pass) => Math.abs(pass.alongM - here.alongM) < SEPARATE_PASS_M);
      if (!same) passes.push(here);
      else if (here.offM < same.offM) Object.assign(same, here);
    }
    // The route cannot be back at the point sooner than a straight line would.
    atM += Math.max(SHORTEST_STEP_M, here.offM - SAME_ROAD_M);
  }
  return passes.map((pass) => pass.alongM).sort((a, b) => a - b);
}

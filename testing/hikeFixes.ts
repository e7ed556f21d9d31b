import fc from 'fast-check';

import { METRES_PER_DEGREE, RADIANS } from '@/lib/geo/point';
import type { Fix } from '@/lib/hike/types';

export const HIKE_START = Date.UTC(2026, 5, 1, 15);

export function fixAt(seconds: number, northM: number, altM: number | null = 100, accuracyM = 5): Fix {
  return { lat: 44 + northM / METRES_PER_DEGREE, lon: -120, altM, accuracyM, t: HIKE_START + seconds * 1000 };
}

/** Fixes 5 s and 6 m apart, heading north. */
export function walk(count: number, altitudeAt: (index: number) => number | null = () => 100): Fix[] {
  return Array.from({ length: count }, (_, index) => fixAt(index * 5, index * 6, altitudeAt(index)));
}

export const movedBy = (fix: Fix, northM: number, eastM: number): Fix => ({
  ...fix,
  lat: fix.lat + northM / METRES_PER_DEGREE,
  lon: fix.lon + eastM / METRES_PER_DEGREE / Math.cos(fix.lat * RADIANS),
});

/** Seeded normal noise. `memory` is how much of each value carries into the next: 0 is jitter, 0.9 a slow drift. */
export function noise(seed: number, count: number, deviation: number, memory = 0): number[] {
  const uniform = fc.sample(fc.noBias(fc.integer({ min: 1, max: 1e9 })), { seed, numRuns: 2 * count });
  let value = 0;
  return Array.from({ length: count }, (_, index) => {
    const normal =
      Math.sqrt(-2 * Math.log(uniform[index]! / 1e9)) *
      Math.cos((2 * Math.PI * uniform[count + index]!) / 1e9);
    value = memory * value + Math.sqrt(1 - memory ** 2) * deviation * normal;
    return value;
  });
}

/** The same fixes from a receiver whose position wanders. */
export function wandering(fixes: Fix[], seed: number, deviationM: number, memory = 0): Fix[] {
  const errors = noise(seed, 2 * fixes.length, deviationM, memory);
  return fixes.map((fix, index) => movedBy(fix, errors[index]!, errors[fixes.length + index]!));
}

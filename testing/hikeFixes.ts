import { METRES_PER_DEGREE } from '@/lib/geo/point';
import type { Fix } from '@/lib/hike/types';

export const HIKE_START = Date.UTC(2026, 5, 1, 15);

export function fixAt(seconds: number, northM: number, altM: number | null = 100, accuracyM = 5): Fix {
  return { lat: 44 + northM / METRES_PER_DEGREE, lon: -120, altM, accuracyM, t: HIKE_START + seconds * 1000 };
}

/** Fixes 5 s and 6 m apart, heading north. */
export function walk(count: number, altitudeAt: (index: number) => number | null = () => 100): Fix[] {
  return Array.from({ length: count }, (_, index) => fixAt(index * 5, index * 6, altitudeAt(index)));
}

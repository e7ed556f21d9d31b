import { bisector } from 'd3-array';

import { distanceM } from '@/lib/geo/point';

import type { Fix, Height, TrackPoint } from './types';

const WORST_ACCURACY_M = 30;
const SAMPLE_EVERY_M = 10;
// A little under 5 s, so that a receiver's uneven beat does not skip every other sample.
const SAMPLE_EVERY_MS = 4_750;

/** Phones report a missing accuracy as 0 or as a negative number. */
export function isUsable({ lat, lon, accuracyM, t }: Fix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  return isOnEarth && Number.isFinite(t) && accuracyM > 0 && accuracyM <= WORST_ACCURACY_M;
}

/** Android reports a missing altitude as 0 with no accuracy, and iOS gives it a negative accuracy. */
export function usableAltitude(altitude: number | null, accuracy: number | null): number | null {
  if (altitude === null || !Number.isFinite(altitude)) return null;
  if (accuracy !== null && accuracy < 0) return null;
  return altitude === 0 && !accuracy ? null : altitude;
}

export function isSampleDue(previous: TrackPoint | undefined, point: TrackPoint): boolean {
  if (previous?.segment !== point.segment) return true;
  if (point.t === previous.t) return false;
  return point.t - previous.t >= SAMPLE_EVERY_MS || distanceM(previous, point) >= SAMPLE_EVERY_M;
}

export const secondsBetween = (a: Pick<Fix, 't'>, b: Pick<Fix, 't'>) => (b.t - a.t) / 1000;

export const byTime = (a: Fix, b: Fix) => a.t - b.t;

/** How many of these fixes, which are in time order, are stamped at or before a time. */
export const countUntil = bisector((fix: Fix) => fix.t).right;

export const hasAltitude = <T extends Fix>(fix: T): fix is T & Height => fix.altM !== null;

/** What expo-location and browsers both report. */
interface Reading {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    altitude: number | null;
    altitudeAccuracy: number | null;
  };
}

export function toFix({ timestamp, coords }: Reading): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    altM: usableAltitude(coords.altitude, coords.altitudeAccuracy),
    accuracyM: coords.accuracy ?? 0,
    t: timestamp,
  };
}

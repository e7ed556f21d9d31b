import { METRES_PER_MILE } from '@/lib/geo/point';
import type { UnitSystem } from '@/lib/format/units';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** h:mm:ss */
export function formatElapsed(seconds: number): string {
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}

/** "1.24 mi": finer than a drive's distance, so that it moves at a walking pace. */
export function formatWalked(metres: number, units: UnitSystem): string {
  return units === 'imperial'
    ? `${(metres / METRES_PER_MILE).toFixed(2)} mi`
    : `${(metres / 1000).toFixed(2)} km`;
}

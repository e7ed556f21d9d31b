import { formatDate } from '@/lib/format/time';
import { formatHeight, type UnitSystem } from '@/lib/format/units';
import { METRES_PER_MILE } from '@/lib/geo/point';

import type { Figures, Hike } from './types';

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

/** With no altitude the gain is unknown, not 0. */
export const formatGain = ({ gainM, highM }: Figures, units: UnitSystem) =>
  formatHeight(highM === null ? null : gainM, units);

/** The date where the hike began. */
export function formatHikeDate({
  startedAt,
  utcOffsetMin,
}: Pick<Hike, 'startedAt' | 'utcOffsetMin'>): string {
  if (utcOffsetMin === null) return formatDate(startedAt);
  const there = new Date(startedAt + utcOffsetMin * 60_000);
  return formatDate(new Date(there.getUTCFullYear(), there.getUTCMonth(), there.getUTCDate()));
}

/** What a list says of a hike. */
export const hikeFacts = (hike: Hike, units: UnitSystem) => [
  formatHikeDate(hike),
  formatWalked(hike.distanceM, units),
  `${formatGain(hike, units)} gain`,
];

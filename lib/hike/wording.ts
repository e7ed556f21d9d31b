import { formatDate } from '@/lib/format/time';
import { formatDistance, formatHeight, type UnitSystem } from '@/lib/format/units';

import type { Recording } from './recorder';
import type { Figures, Hike } from './types';

/** "1.24 mi": finer than a drive's distance, so that it moves at a walking pace. */
export const formatWalked = (metres: number, units: UnitSystem) => formatDistance(metres, units, 2);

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

const WEAK_AFTER_MS = 20_000;

export function describeRecording(recording: Recording | null, now: number): { text: string; isWeak?: true } {
  if (!recording) return { text: 'Your route stays on this phone.' };
  const { hike, latest } = recording;
  if (hike.status === 'paused') return { text: 'Paused' };
  const silentSince = Math.max(latest?.t ?? 0, hike.spans.at(-1)?.from ?? 0);
  if (now - silentSince > WEAK_AFTER_MS) {
    return { text: 'Weak GPS signal. Find open sky, and check that precise location is on.', isWeak: true };
  }
  return { text: latest ? 'Recording' : 'Finding your position' };
}

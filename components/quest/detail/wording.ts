import { formatAhead, formatClock } from '@/lib/format/drive';
import { joinFacts } from '@/lib/format/text';
import { formatDriveMinutes, formatMinutes } from '@/lib/format/time';
import { formatWholeDistance, type UnitSystem } from '@/lib/format/units';
import { AT_STOP_M } from '@/lib/itinerary/status';
import { stayOf } from '@/lib/itinerary/stays';
import type { LegTimes, TimedLeg } from '@/lib/itinerary/types';
import type { Stop } from '@/lib/quest/types';

/** "1 h 12 min · 64 mi · clocks go back 1 h" */
export function describeLeg({ durationS, distanceM, times }: TimedLeg, units: UnitSystem): string {
  const changeS = times?.clockChangeS ?? 0;
  return joinFacts(
    formatDriveMinutes(durationS),
    formatWholeDistance(distanceM, units),
    changeS !== 0 && `clocks go ${changeS > 0 ? 'forward' : 'back'} ${formatMinutes(Math.abs(changeS))}`,
  );
}

/** What to show of the legs between two rows. A via at one of those rows would only repeat it. */
export function legsToShow(legs: readonly TimedLeg[]) {
  const shown = legs.filter(({ distanceM }, at) => distanceM > AT_STOP_M || (at > 0 && at < legs.length - 1));
  const kept = shown.length > 0 ? shown : legs.slice(-1);
  return kept.map((leg, at) => ({ leg, endsAtVia: at < kept.length - 1 }));
}

const DARKNESS = {
  beforeSunrise: 'Before sunrise at',
  afterSunset: 'After sunset at',
  duringStay: 'The sun sets at',
};

function describeDarkness({ kind, sunAt }: NonNullable<LegTimes['darkness']>): string {
  return sunAt === null ? 'The sun does not rise' : `${DARKNESS[kind]} ${formatClock(sunAt)}`;
}

export const describeAhead = (metres: number, units: UnitSystem) =>
  Math.abs(metres) <= AT_STOP_M ? 'You are here' : formatAhead(metres, units);

export const describeStay = (stayS: number) => (stayS > 0 ? `stay ${formatMinutes(stayS)}` : 'no stay');

const OUTCOMES = { visited: 'Visited', skipped: 'Skipped' };

interface Approach {
  times?: LegTimes;
  /** When its day starts. An arrival on another date names its weekday. */
  since?: number;
  aheadM?: number;
}

/** The lines under a stop's name. There is no approach once the Quest is completed. */
export function describeStop(
  stop: Stop,
  approach: Approach | null,
  units: UnitSystem,
): { detail: string; darkness?: string } {
  const { place, outcome } = stop;
  if (outcome || !approach) return { detail: joinFacts(outcome && OUTCOMES[outcome], place.kind) };
  const { times, since, aheadM } = approach;
  const when = joinFacts(
    aheadM !== undefined && describeAhead(aheadM, units),
    times && formatClock(times.arrival, since),
  );
  return {
    detail: joinFacts(when || place.kind, describeStay(stayOf(stop))),
    darkness: times?.darkness && describeDarkness(times.darkness),
  };
}

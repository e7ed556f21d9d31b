import { formatAhead, formatClock } from '@/lib/format/drive';
import { joinFacts } from '@/lib/format/text';
import { formatDriveMinutes, formatMinutes } from '@/lib/format/time';
import { formatWholeDistance, type UnitSystem } from '@/lib/format/units';
import { AT_STOP_M } from '@/lib/itinerary/standing';
import type { LegTimes, TimedLeg } from '@/lib/itinerary/types';

/** "1 h 12 min · 64 mi · clocks go back 1 h" */
export function describeLeg({ durationS, distanceM, times }: TimedLeg, units: UnitSystem): string {
  const changeS = times?.clockChangeS ?? 0;
  return joinFacts(
    formatDriveMinutes(durationS),
    formatWholeDistance(distanceM, units),
    changeS !== 0 && `clocks go ${changeS > 0 ? 'forward' : 'back'} ${formatMinutes(Math.abs(changeS))}`,
  );
}

const DARKNESS = {
  beforeSunrise: 'Before sunrise at',
  afterSunset: 'After sunset at',
  duringStay: 'The sun sets at',
};

export function describeDarkness({ kind, sunAt }: NonNullable<LegTimes['darkness']>): string {
  return sunAt === null ? 'The sun does not rise' : `${DARKNESS[kind]} ${formatClock(sunAt)}`;
}

export const describeAhead = (metres: number, units: UnitSystem) =>
  Math.abs(metres) <= AT_STOP_M ? 'You are here' : formatAhead(metres, units);

export const describeStay = (stayS: number) => (stayS > 0 ? `stay ${formatMinutes(stayS)}` : 'no stay');

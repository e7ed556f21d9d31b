import dayjs from 'dayjs';

import { joinFacts } from './text';
import { formatDriveTime, twoDigits } from './time';
import { formatDistance, formatWholeDistance, type UnitSystem } from './units';

const WHOLE_FROM_M = 8000;

/** "231 mi · 3:52" */
export const formatDrive = (drive: { distanceM: number; durationS: number }, units: UnitSystem) =>
  joinFacts(formatWholeDistance(drive.distanceM, units), formatDriveTime(drive.durationS));

/** "in 12 mi", "in 0.8 mi" or "3.0 mi back" */
export function formatAhead(metres: number, units: UnitSystem): string {
  const far = Math.abs(metres);
  const distance = (far < WHOLE_FROM_M ? formatDistance : formatWholeDistance)(far, units);
  return metres < 0 ? `${distance} back` : `in ${distance}`;
}

/** A local time is given as the UTC time with the same figures, so that the phone's own zone plays no part. */
const localDay = (local: number) => dayjs(new Date(local).toISOString().slice(0, 10));

/** "8:05 AM". With `since` on another date, "Fri 8:05 AM". */
export function formatClock(local: number, since = local): string {
  const time = new Date(local);
  const [hour, minute] = [time.getUTCHours(), twoDigits(time.getUTCMinutes())];
  const weekday = localDay(local).isSame(localDay(since)) ? '' : localDay(local).format('ddd ');
  return `${weekday}${hour % 12 || 12}:${minute}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Thu, Jul 1" */
export const formatLocalDay = (local: number) => localDay(local).format('ddd,\u00a0MMM\u00a0D');

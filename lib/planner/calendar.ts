import { range } from 'd3-array';
import dayjs from 'dayjs';

import { formatDate, formatDay } from '@/lib/format/time';

/** "Today", "Tomorrow", "Jul 4", or "Jul 4, 2028" in another year. */
export function describeDay(day: string, today: string): string {
  if (day === today) return 'Today';
  if (dayjs(today).add(1, 'day').isSame(day, 'day')) return 'Tomorrow';
  return dayjs(day).isSame(today, 'year') ? dayjs(day).format('MMM D') : formatDate(day);
}

/** The days of the month that lies so many months after a day's own. */
export function daysOfMonth(day: string, monthsLater: number): string[] {
  const first = dayjs(day).date(1).add(monthsLater, 'month');
  return range(first.daysInMonth()).map((index) => formatDay(first.add(index, 'day').valueOf()));
}

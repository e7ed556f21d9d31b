import dayjs from 'dayjs';

export const twoDigits = (value: number) => String(value).padStart(2, '0');

/** h:mm. The hours run past 24, since a long drive is not a time of day. */
export function formatDriveTime(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
}

/** h:mm:ss */
export function formatElapsed(seconds: number): string {
  return `${Math.floor(seconds / 3600)}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}

/** "14 min", "2 h", "1 h 15 min" */
export function formatMinutes(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 > 0 ? ` ${minutes % 60} min` : ''}`;
}

/** No drive reads "0 min". */
export const formatDriveMinutes = (seconds: number) => formatMinutes(Math.max(60, seconds));

/** "Jan 6, 2027" */
export function formatDate(when: number | string | Date): string {
  return dayjs(when).format('MMM D, YYYY');
}

/** `2027-01-31`, on the phone's calendar. */
export const formatDay = (time: number) => dayjs(time).format('YYYY-MM-DD');

/** 1 to 12, of a day as `formatDay` writes it. */
export const monthOf = (day: string) => Number(day.slice(5, 7));

import type tzLookup from '@photostructure/tz-lookup';

import type { LatLon } from '@/lib/geo/point';

const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** Required on first use, to keep its table out of the app's launch. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
const zoneAt = ({ lat, lon }: LatLon) => (require('@photostructure/tz-lookup') as typeof tzLookup)(lat, lon);

const formats = new Map<string, Intl.DateTimeFormat>();

/** What the clocks at the point show at that instant, as the UTC time with the same figures. */
export function toLocal(instant: number, point: LatLon): number {
  const timeZone = zoneAt(point);
  const figure = 'numeric';
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: figure,
      month: figure,
      day: figure,
      hour: figure,
      minute: figure,
    });
  formats.set(timeZone, format);
  // Hermes formats with the system's library, so only the figures are alike on every phone. Midnight may be 24.
  const [month, day, year, hour, minute] = format.format(instant).match(/\d+/g)!.map(Number);
  return Date.UTC(year!, month! - 1, day, hour! % 24, minute) + (instant % MINUTE_MS);
}

/** The instant at which the clocks at the point show `local`. A time that daylight saving skips comes an hour later. */
export function fromLocal(local: number, point: LatLon): number {
  const byOffsetAt = (instant: number) => local - (toLocal(instant, point) - instant);
  const [before, after] = [byOffsetAt(local - DAY_MS), byOffsetAt(local + DAY_MS)];
  return toLocal(before, point) !== local && toLocal(after, point) === local ? after : before;
}

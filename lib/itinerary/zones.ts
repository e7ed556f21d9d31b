import type tzLookup from '@photostructure/tz-lookup';

import type { LatLon } from '@/lib/geo/point';
import { loadStateAtlas } from '@/lib/geo/states';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** Required on first use, to keep its table out of the app's launch. */
const lookUpZone = ({ lat, lon }: LatLon) =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  (require('@photostructure/tz-lookup') as typeof tzLookup)(lat, lon);

/** Zones that the compact table lets reach a few miles into the US. */
const NEIGHBOURING_ZONES =
  /\/(Moncton|Toronto|Atikokan|Winnipeg|Regina|Swift_Current|Edmonton|Creston|Vancouver|Whitehorse|Dawson|Inuvik|Tijuana|Hermosillo|Chihuahua|Monterrey|Apia)$/;

/** The states that keep each zone along the national border. */
const BORDER_STATES = Object.entries({
  'America/New_York': ['Maine', 'New Hampshire', 'Vermont', 'New York', 'Ohio', 'Michigan'],
  'America/Chicago': ['Minnesota', 'North Dakota', 'Texas'],
  'America/Denver': ['Montana', 'New Mexico'],
  'America/Phoenix': ['Arizona'],
  'America/Los_Angeles': ['Idaho', 'Washington', 'California'],
  'America/Anchorage': ['Alaska'],
  'Pacific/Pago_Pago': ['American Samoa'],
});

/** A stop's own state goes before the outlines, which give none right at the border. */
export async function zoneAt(point: LatLon & { state?: string | null }): Promise<string> {
  const zone = lookUpZone(point);
  // Phones from before 2023 lack this zone, whose clocks are Denver's.
  if (zone === 'America/Ciudad_Juarez') return 'America/Denver';
  if (!NEIGHBOURING_ZONES.test(zone)) return zone;
  const state = point.state ?? (await loadStateAtlas()).stateAt(point) ?? '';
  return BORDER_STATES.find(([, states]) => states.includes(state))?.[0] ?? zone;
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** What the zone's clocks show at that instant, as the UTC time with the same figures. */
export function toLocal(instant: number, timeZone: string): number {
  // Hermes on iOS refuses the zones of the open sea. Their names count the hours behind UTC.
  if (timeZone.startsWith('Etc/GMT')) return instant - Number(timeZone.slice('Etc/GMT'.length)) * HOUR_MS;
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

/** The instant at which the zone's clocks show `local`. A time that daylight saving skips comes an hour later. */
export function fromLocal(local: number, timeZone: string): number {
  const byOffsetAt = (instant: number) => local - (toLocal(instant, timeZone) - instant);
  const [before, after] = [byOffsetAt(local - DAY_MS), byOffsetAt(local + DAY_MS)];
  return toLocal(before, timeZone) !== local && toLocal(after, timeZone) === local ? after : before;
}

import { getTimes } from 'suncalc';

import { forEachInSlices } from '@/lib/time/clock';

import type { Leg, Waypoint } from './types';
import { DAY_MS, fromLocal, toLocal } from './zones';

/** Times are what the clocks there show, as the UTC time with the same figures. */
export interface LegTimes {
  departure: number;
  arrival: number;
  /** How far the clocks go forward on the way, by time zone or daylight saving. */
  clockChangeS: number;
  /** For a stop that is not seen by daylight. `sunAt` is that sunrise or sunset, and null in the polar night. */
  darkness?: { kind: 'beforeSunrise' | 'afterSunset' | 'duringStay'; sunAt: number | null };
}

function darknessAt(stop: Waypoint, arrival: number): LegTimes['darkness'] {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(arrival), stop.lat, stop.lon);
  if (alwaysDown) return { kind: 'afterSunset', sunAt: null };
  if (!sunrise || !sunset) return undefined;
  if (arrival < sunrise.getTime()) return { kind: 'beforeSunrise', sunAt: toLocal(sunrise.getTime(), stop) };
  if (arrival + stop.stayS * 1000 <= sunset.getTime()) return undefined;
  return {
    kind: arrival > sunset.getTime() ? 'afterSunset' : 'duringStay',
    sunAt: toLocal(sunset.getTime(), stop),
  };
}

/** The local times of each leg. Every day starts `departureMinute` after midnight, the first on `startDate`. */
export async function scheduleLegs(legs: readonly Leg[], startDate: string, departureMinute: number) {
  const times: LegTimes[] = [];
  let morning = Date.parse(startDate) + departureMinute * 60_000;
  let [instant, local] = [fromLocal(morning, legs[0]!.from), morning];
  await forEachInSlices(legs, ({ from, to, durationS }) => {
    if (from.kind === 'overnight') {
      do morning += DAY_MS;
      while (morning < local);
      instant = fromLocal(morning, from);
    }
    const departure = toLocal(instant, from);
    instant += Math.round(durationS) * 1000;
    local = toLocal(instant, to);
    times.push({
      departure,
      arrival: local,
      clockChangeS: (local - departure) / 1000 - Math.round(durationS),
      darkness: to.kind === 'stop' ? darknessAt(to, instant) : undefined,
    });
    instant += to.stayS * 1000;
  });
  return times;
}

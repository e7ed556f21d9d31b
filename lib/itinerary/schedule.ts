import { getTimes } from 'suncalc';

import { forEachInSlices } from '@/lib/time/slices';

import type { Leg, LegTimes, TimedLeg, Waypoint } from './types';
import { DAY_MS, fromLocal, toLocal } from './zones';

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

/** The legs with their local times. Every day starts `departureMinute` after midnight, the first on `startDate`. */
export async function scheduleLegs(legs: readonly Leg[], startDate: string, departureMinute: number) {
  const timed: TimedLeg[] = [];
  let morning = Date.parse(startDate) + departureMinute * 60_000;
  let [instant, local] = [fromLocal(morning, legs[0]!.from), morning];
  await forEachInSlices(legs, (leg) => {
    const { from, to, durationS } = leg;
    if (from.kind === 'overnight') {
      do morning += DAY_MS;
      while (morning < local);
      instant = fromLocal(morning, from);
    }
    const departure = toLocal(instant, from);
    instant += Math.round(durationS) * 1000;
    local = toLocal(instant, to);
    const times = {
      departure,
      arrival: local,
      clockChangeS: (local - departure) / 1000 - Math.round(durationS),
      darkness: to.kind === 'stop' ? darknessAt(to, instant) : undefined,
    };
    timed.push({ ...leg, times });
    instant += to.stayS * 1000;
  });
  return timed;
}

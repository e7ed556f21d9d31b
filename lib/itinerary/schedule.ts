import { getTimes } from 'suncalc';

import { forEachInSlices } from '@/lib/time/slices';

import type { Leg, LegTimes, TimedLeg, Waypoint } from './types';
import { DAY_MS, fromLocal, toLocal, zoneAt } from './zones';

function darknessAt(stop: Waypoint, zone: string, arrival: number): LegTimes['darkness'] {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(arrival), stop.lat, stop.lon);
  if (alwaysDown) return { kind: 'afterSunset', sunAt: null };
  if (!sunrise || !sunset) return undefined;
  if (arrival < sunrise.getTime()) return { kind: 'beforeSunrise', sunAt: toLocal(sunrise.getTime(), zone) };
  if (arrival + stop.stayS * 1000 <= sunset.getTime()) return undefined;
  return {
    kind: arrival > sunset.getTime() ? 'afterSunset' : 'duringStay',
    sunAt: toLocal(sunset.getTime(), zone),
  };
}

/** The legs with their local times. Every day starts `departureMinute` after midnight, the first on `startDate`. */
export async function scheduleLegs(legs: readonly Leg[], startDate: string, departureMinute: number) {
  const timed: TimedLeg[] = [];
  const zones = await Promise.all([legs[0]!.from, ...legs.map(({ to }) => to)].map(zoneAt));
  let morning = Date.parse(startDate) + departureMinute * 60_000;
  let [instant, local] = [fromLocal(morning, zones[0]!), morning];
  await forEachInSlices(legs.entries(), ([index, leg]) => {
    const { from, to, durationS } = leg;
    const [fromZone, toZone] = [zones[index]!, zones[index + 1]!];
    if (from.kind === 'overnight') {
      do morning += DAY_MS;
      while (morning < local);
      instant = fromLocal(morning, fromZone);
    }
    const departure = toLocal(instant, fromZone);
    instant += Math.round(durationS) * 1000;
    local = toLocal(instant, toZone);
    const times = {
      departure,
      arrival: local,
      clockChangeS: (local - departure) / 1000 - Math.round(durationS),
      darkness: to.kind === 'stop' ? darknessAt(to, toZone, instant) : undefined,
    };
    timed.push({ ...leg, times });
    instant += to.stayS * 1000;
  });
  return timed;
}

import { targetOf } from '@/lib/places/target';
import { toLatLon } from '@/lib/geo/point';
import { lineOf } from '@/lib/geo/routeLine';
import { creditsFor } from '@/lib/places/credits';
import type { Route } from '@/lib/places/types';
import type { PlanSource } from '@/lib/planner/plan';
import { defaultName } from '@/lib/quest/name';

import { writeGpx } from './gpx';

/** The road as a track and the stops as waypoints in order. A Quest or a Plan fits `quest` as it is. */
export function questToGpx(quest: PlanSource, route: Route): string {
  const { start, vias = [], destination, startDate, rangeMiles, categories, stops = [] } = quest;
  const { geometry: _inTrack, ...routeFacts } = route;
  const { path, lengthM } = lineOf(route);
  return writeGpx({
    name: quest.name ?? defaultName({ start, vias, destination }),
    type: 'driving',
    credit: creditsFor([route, ...stops.map(({ place }) => place)]).join('. '),
    segments: [path.map(toLatLon)],
    appData: { start, vias, destination, startDate, rangeMiles, categories, lengthM, routeFacts },
    waypoints: stops.map(({ place: whole, access, declinedAccess, note, stayS }) => {
      const { name, lat, lon, ...place } = whole;
      // A GPS unit drives to the waypoint, so it stands where Navigate leads.
      const target = targetOf({ place: { state: null, ...whole }, access });
      return {
        name,
        lat: target.lat,
        lon: target.lon,
        type: place.kind,
        description: note,
        appData: { place, stayS, pin: { lat, lon }, access, declinedAccess },
      };
    }),
  });
}

import type { LatLon } from '@/lib/geo/point';
import { ownAccess } from './parking';
import type { AccessPoint, Place } from './types';

export interface Target extends LatLon {
  /** The maps app searches for this text instead, because the position is only approximate. */
  query?: string;
}

export type PlaceInState = Place & { state: string | null };

/** "Hanging Lake, Colorado" */
export const nameAndState = ({ name, state }: PlaceInState) => (state ? `${name}, ${state}` : name);

/** The place itself, whatever its parking. */
function pinOf(place: PlaceInState): Target {
  const { lat, lon } = place;
  return place.guide?.isApproximate ? { lat, lon, query: nameAndState(place) } : { lat, lon };
}

/** Where a drive to a stop or a place ends. `access` is absent until looked up, and null for the place itself. */
export function targetOf(stop: { place: PlaceInState; access?: AccessPoint | null }): Target {
  const access = stop.access === undefined ? ownAccess(stop.place) : stop.access;
  return access ? { lat: access.lat, lon: access.lon } : pinOf(stop.place);
}

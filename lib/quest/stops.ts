import { sort } from 'd3-array';

import type { MeasuredPlace } from '@/lib/discovery/types';
import { countOf } from '@/lib/format/text';
import { isOutdoors } from '@/lib/places/place';

import { measuredPlaceSchema, type Quest, type Stop } from './types';

export const newStop = (id: string, place: MeasuredPlace): Stop => ({
  id,
  // Without a list row's extras, which would be stale on another route.
  place: measuredPlaceSchema.parse(place),
  outcome: null,
  // A town or an address is driven to as it is, not to some car park near its middle.
  ...(!isOutdoors(place) && { access: null }),
});

export const findStopAt = (stops: readonly Stop[], placeId: string) =>
  stops.find(({ place }) => place.id === placeId);

/** Puts the stop after the last one that it follows on the route, so a dragged order is kept. */
export function insertByRoute(stops: readonly Stop[], stop: Stop): Stop[] {
  const previous = stops.findLastIndex(({ place }) => place.alongRouteM <= stop.place.alongRouteM);
  return stops.toSpliced(previous + 1, 0, stop);
}

export const sortByRoute = (stops: readonly Stop[]) => sort(stops, ({ place }) => place.alongRouteM);

export const isInRouteOrder = (stops: readonly Stop[]) =>
  sortByRoute(stops).every((stop, index) => stop === stops[index]);

/** "3 stops". Once completed it counts those visited, or those not skipped if none was ticked off. */
export function describeStops({ status, stops }: Pick<Quest, 'status' | 'stops'>): string {
  if (stops.length === 0) return 'No stops';
  if (status !== 'completed') return countOf(stops.length, 'stop');
  const count = (wanted: Stop['outcome']) => stops.filter(({ outcome }) => outcome === wanted).length;
  if (count('visited') > 0) return `${countOf(count('visited'), 'stop')} visited`;
  return count(null) > 0 ? countOf(count(null), 'stop') : 'No stops visited';
}

import { leastIndex, pairs } from 'd3-array';

import { distanceM, farthestFrom, type LatLon } from '@/lib/geo/point';
import { STATE_NAMES } from '@/lib/geo/stateNames';
import type { Spot } from '@/lib/places/types';
import { MAX_VIAS } from '@/lib/roads/types';

const SAME_PLACE_M = 100;

/** The points of a drive. A round trip ends at its start, and has its far end among the vias. */
export interface Trip {
  start: Spot;
  vias: Spot[];
  destination: Spot;
}

export interface PickedSpot extends Spot {
  /** Its state or country, shown only to tell namesakes apart. */
  region?: string;
}

/** A trip as it is edited. Here the destination of a round trip is where it turns for home. */
export interface TripForm {
  start: PickedSpot | null;
  vias: PickedSpot[];
  destination: PickedSpot | null;
  isRoundTrip: boolean;
  /** Empty unless this is a round trip. */
  viasHome: PickedSpot[];
}

export const isSamePlace = (a: LatLon, b: LatLon) => distanceM(a, b) < SAME_PLACE_M;
export const isLoop = ({ start, destination }: Omit<Trip, 'vias'>) => isSamePlace(start, destination);
export const farEnd = ({ start, vias }: Trip) => farthestFrom(start, vias);
export const pointsOf = ({ start, vias, destination }: Trip) => [start, ...vias, destination];
export const allVias = ({ vias, viasHome }: TripForm) => [...vias, ...viasHome];

/** False for a point whose state is not known, too. */
export const isWithinUs = (form: TripForm) =>
  [form.start, form.destination, ...allVias(form)].every((spot) => (spot?.region ?? '') in STATE_NAMES);

/** The far end of a round trip takes the place of one via. */
export const viasLeft = (form: TripForm) => MAX_VIAS - allVias(form).length - (form.isRoundTrip ? 1 : 0);

/** "Portland, OR" when the trip has another Portland, and else "Portland". */
export function labelIn(form: TripForm, { label, region }: PickedSpot): string {
  const hasNamesake = [form.start, form.destination, ...allVias(form)].some(
    (other) => other?.label === label && other.region !== region,
  );
  return region && hasNamesake ? `${label}, ${region}` : label;
}

/** Why "Find routes" is disabled, or null. */
export function whatIsMissing(form: TripForm): string | null {
  const { start, destination } = form;
  if (!start && !destination) return 'Choose a start and a destination.';
  if (!start) return 'Choose a start.';
  if (!destination) return 'Choose a destination.';
  if ([destination, ...allVias(form)].every((spot) => isSamePlace(start, spot)))
    return 'The start and the destination are the same place.';
  if (viasLeft(form) < 0) return `Remove a via. A round trip takes up to ${MAX_VIAS - 1}.`;
  return null;
}

export function toTrip(form: TripForm): Trip | null {
  const { start, vias, destination, isRoundTrip, viasHome } = form;
  if (!start || !destination || whatIsMissing(form)) return null;
  const toSpot = (spot: PickedSpot) => ({ label: labelIn(form, spot), lat: spot.lat, lon: spot.lon });
  const turn = isRoundTrip && !isSamePlace(start, destination) ? [destination] : [];
  return {
    start: toSpot(start),
    vias: [...vias, ...turn, ...viasHome].map(toSpot),
    destination: toSpot(isRoundTrip ? start : destination),
  };
}

export function toForm(trip: Trip): TripForm {
  const { start, vias, destination } = trip;
  const turn = isLoop(trip) && farEnd(trip);
  if (!turn) return { start, vias, destination, isRoundTrip: false, viasHome: [] };
  const at = vias.indexOf(turn);
  return {
    start,
    vias: vias.slice(0, at),
    destination: turn,
    isRoundTrip: true,
    viasHome: vias.slice(at + 1),
  };
}

/** Puts the via where it lengthens the drive least. A place that is in the trip already is not added again. */
export function withVia(form: TripForm, via: PickedSpot): TripForm {
  const { start, vias, destination, isRoundTrip, viasHome } = form;
  const points = [start, ...vias, destination, ...(isRoundTrip ? [...viasHome, start] : [])];
  if (viasLeft(form) < 1 || points.some((point) => point && isSamePlace(point, via))) return form;
  if (!start || !destination) return { ...form, vias: [...vias, via] };
  const addedM = pairs(
    points.filter((point) => point !== null),
    (from, to) => Math.round(distanceM(from, via) + distanceM(via, to) - distanceM(from, to)),
  );
  const leg = leastIndex(addedM) ?? 0;
  return leg <= vias.length
    ? { ...form, vias: vias.toSpliced(leg, 0, via) }
    : { ...form, viasHome: viasHome.toSpliced(leg - vias.length - 1, 0, via) };
}

export function withoutVia(form: TripForm, via: PickedSpot): TripForm {
  const isKept = (other: PickedSpot) => other !== via;
  return { ...form, vias: form.vias.filter(isKept), viasHome: form.viasHome.filter(isKept) };
}

/** One place earlier or later, or null at the end of the list. On a round trip it can pass the destination. */
export function withViaMoved(form: TripForm, via: PickedSpot, step: -1 | 1): TripForm | null {
  const order = form.isRoundTrip ? [...form.vias, null, ...form.viasHome] : form.vias;
  const to = order.indexOf(via) + step;
  if (!order.includes(via) || to < 0 || to >= order.length) return null;
  const moved = order.filter((other) => other !== via).toSpliced(to, 0, via);
  const turn = form.isRoundTrip ? moved.indexOf(null) : moved.length;
  const spots = moved.filter((spot) => spot !== null);
  return { ...form, vias: spots.slice(0, turn), viasHome: spots.slice(turn) };
}

export const swapped = (form: TripForm): TripForm => ({
  ...form,
  start: form.destination,
  destination: form.start,
  vias: form.vias.toReversed(),
  viasHome: form.viasHome.toReversed(),
});

/** Without a way home, its vias join the way out. */
export const withRoundTrip = (form: TripForm, isRoundTrip: boolean): TripForm =>
  isRoundTrip
    ? { ...form, isRoundTrip }
    : form.viasHome.reduce(withVia, { ...form, isRoundTrip, viasHome: [] });

import { distanceM, type LatLon } from '@/lib/geo/point';

import { latAt, worldSizeAt, worldY } from './camera';
import type { MapPlace } from './types';

/** A dot for one place, or a counted disc for several. */
export interface Mark extends LatLon {
  places: MapPlace[];
}

export const LAST_MERGING_ZOOM = 10;
/** In points. Wider than the largest disc, so that the route shows between discs. */
export const MARK_SPACING = 38;
/** In spacings: how far a disc keeps from a pin that would hide it. */
const PIN_CLEARANCE = 0.72;

interface Bin {
  key: number;
  /** In spacings: sums while the bin fills, then the centre. */
  x: number;
  y: number;
  places: MapPlace[];
}

type Flat = Pick<Bin, 'x' | 'y'>;

const flatten = ({ lat, lon }: LatLon, scale: number): Flat => ({
  x: (lon / 360) * scale,
  y: worldY(lat) * scale,
});

const ROWS = 2 ** 20;
const keyAt = (x: number, y: number) => Math.floor(x) * ROWS + Math.floor(y);
const AROUND = [-ROWS, 0, ROWS].flatMap((column) => [column - 1, column, column + 1]);

/** Half a spacing across, so that merging costs by the area covered and not by the number of places. */
function binsOf(places: readonly MapPlace[], scale: number): Bin[] {
  const bins = new Map<number, Bin>();
  for (const place of places) {
    const { x, y } = flatten(place, scale);
    const key = keyAt(2 * x, 2 * y);
    const bin = bins.get(key);
    if (bin) {
      bin.x += x;
      bin.y += y;
      bin.places.push(place);
    } else bins.set(key, { key, x, y, places: [place] });
  }
  return [...bins.values()].map((bin) => ({
    ...bin,
    x: bin.x / bin.places.length,
    y: bin.y / bin.places.length,
  }));
}

const TURNS = [0, 1, -1, 2, -2, 3, -3, 4].map((eighths) => (eighths * Math.PI) / 4);

const middleOf = (points: readonly Flat[]): Flat => ({
  x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
  y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
});

/** Out from under a pin and toward the middle, since past a route's ends lie the screen's edge and its buttons. */
function stepAside(bin: Bin, pins: readonly Flat[], middle: Flat): Bin {
  const hides = (pin: Flat, { x, y }: Flat) => Math.hypot(x - pin.x, y - pin.y) < PIN_CLEARANCE;
  const over = pins.find((pin) => hides(pin, bin));
  if (!over) return bin;
  const bearing = Math.atan2(middle.y - over.y, middle.x - over.x);
  const ways = TURNS.map((turn) => ({
    x: over.x + PIN_CLEARANCE * Math.cos(bearing + turn),
    y: over.y + PIN_CLEARANCE * Math.sin(bearing + turn),
  }));
  const clear = ways.find((way) => pins.every((pin) => pin === over || !hides(pin, way)));
  return { ...bin, ...(clear ?? ways[0]) };
}

const dotOf = (place: MapPlace): Mark => ({ lat: place.lat, lon: place.lon, places: [place] });

/** Marks that lie at least `MARK_SPACING` apart at this zoom, whatever the order of the places. */
export function mergePlaces(places: readonly MapPlace[], zoom: number, pins: readonly LatLon[] = []): Mark[] {
  if (zoom > LAST_MERGING_ZOOM) return places.map(dotOf);
  const scale = worldSizeAt(zoom) / MARK_SPACING;
  const flatPins = pins.map((pin) => flatten(pin, scale));
  const unmoved = binsOf(places, scale);
  const middle = middleOf(unmoved);
  const bins = unmoved.map((bin) => stepAside(bin, flatPins, middle));
  const kept = new Map<number, Bin[]>();
  for (const bin of bins.sort((a, b) => b.places.length - a.places.length || a.key - b.key)) {
    const cell = keyAt(bin.x, bin.y);
    let nearest: Bin | undefined;
    let least = 1;
    for (const step of AROUND) {
      for (const other of kept.get(cell + step) ?? []) {
        const gap = Math.hypot(other.x - bin.x, other.y - bin.y);
        if (gap < least) [nearest, least] = [other, gap];
      }
    }
    if (nearest) nearest.places = nearest.places.concat(bin.places);
    else kept.set(cell, [...(kept.get(cell) ?? []), bin]);
  }
  return [...kept.values()]
    .flat()
    .map(({ x, y, places }) =>
      places.length === 1 ? dotOf(places[0]!) : { lon: (x / scale) * 360, lat: latAt(y / scale), places },
    );
}

export function nearestWithin<T extends LatLon>(
  points: readonly T[],
  at: LatLon,
  reachM: number,
): T | undefined {
  let nearest: T | undefined;
  let leastM = reachM;
  for (const point of points) {
    const awayM = distanceM(point, at);
    if (awayM < leastM) [nearest, leastM] = [point, awayM];
  }
  return nearest;
}

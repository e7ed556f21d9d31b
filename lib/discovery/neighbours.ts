import { boundsAround } from '@/lib/geo/bounds';
import { createBoxIndex } from '@/lib/geo/boxIndex';
import { cellAt, cellBounds } from '@/lib/geo/grid';
import { distanceM, type Bounds, type LatLon, type Position } from '@/lib/geo/point';
import { isInsideOutline, isWholeOutline } from '@/lib/geo/ray';
import { isMinorTrail } from '@/lib/places/osm/roles';
import type { Place } from '@/lib/places/types';
import { forEachInSlices } from '@/lib/time/slices';

import type { Part } from './merge';

/** Tried in turn, so that crowded ground costs no more than empty ground. */
const LABEL_REACHES_M = [100, 400, 2000];
const SAME_VISTA_M = 1000;
const SAME_CASCADE_M = 400;
/** More than the longest reach, up to the Arctic. */
const NEARBY_DEGREES = 0.05;

const pointBox = ({ lat, lon }: LatLon): Bounds => [lon, lat, lon, lat];
const middleOf = ([west, south, east, north]: Bounds) => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});
const areaOf = ([west, south, east, north]: Bounds) => (east - west) * (north - south);

export const labelUnnamed = (kind: string, neighbour?: string) =>
  neighbour ? `${kind} near ${neighbour}` : `Unnamed ${kind.toLowerCase()}`;

export const isUnnamed = ({ name, kind }: Pick<Place, 'name' | 'kind'>) =>
  name === labelUnnamed(kind) || name.startsWith(`${kind} near `);

const isMinor = ({ feature }: Part) => isMinorTrail(feature);

/** What lies around a place, which gives an unnamed one its label and a minor one a place to fold under. */
export function createNeighbours() {
  const named = createBoxIndex<Part>();
  const parks = createBoxIndex<Part>();
  /** A park whose whole outline is not known is taken to fill its bounds. */
  const outlines = new WeakMap<Part, Position[][]>();
  const dependants = createBoxIndex<string>();
  const changedCells = new Set<number>();
  const changedParks: Bounds[] = [];
  /** Not indexed until a place needs them, which with the guide alone is never. */
  const waiting: Part[] = [];
  let hasDependants = false;

  function nearestNamed(point: LatLon, reachM: number, isWanted: (other: Part) => boolean) {
    let nearest: Part | undefined;
    let nearestM = reachM;
    named.forEachIn(boundsAround(point, reachM), (other) => {
      const awayM = isWanted(other) ? distanceM(point, other.point) : Infinity;
      if (awayM < nearestM) [nearest, nearestM] = [other, awayM];
    });
    return nearest;
  }

  function findNamed({ point }: Part, withinM: number, isWanted: (other: Part) => boolean) {
    for (const reachM of LABEL_REACHES_M) {
      const nearest = nearestNamed(point, Math.min(reachM, withinM), isWanted);
      if (nearest || reachM >= withinM) return nearest;
    }
    return undefined;
  }

  function smallestParkAround({ point, feature }: Part) {
    let smallest: Part | undefined;
    // A trail is measured at its end by the road, which is often outside its park.
    for (const spot of feature.bounds ? [middleOf(feature.bounds), point] : [point]) {
      parks.forEachIn(pointBox(spot), (park) => {
        if (smallest && areaOf(park.feature.bounds!) >= areaOf(smallest.feature.bounds!)) return;
        const outline = outlines.get(park);
        if (!outline || isInsideOutline(spot, outline)) smallest = park;
      });
      if (smallest) break;
    }
    return smallest;
  }

  function index(part: Part) {
    const { category, bounds, lines, guide } = part.feature;
    if (category === 'park' && bounds) {
      parks.add(bounds, part);
      changedParks.push(bounds);
    }
    if (lines && !guide) return;
    named.add(pointBox(part.point), part);
    changedCells.add(cellAt(part.point));
  }

  return {
    add(part: Part, lines: Position[][] = []) {
      const { id, name, category, bounds } = part.feature;
      if (category === 'park' && isWholeOutline(lines)) outlines.set(part, lines);
      if (name) waiting.push(part);
      if (name && !isMinor(part)) return;
      dependants.add(bounds ?? pointBox(part.point), id);
      hasDependants = true;
    },

    /** Call after adding. Visits the places whose label or parent the new parts may have changed. */
    async settle(visit: (id: string) => void) {
      if (!hasDependants) return;
      await forEachInSlices(waiting.splice(0), index);
      await forEachInSlices(changedParks.splice(0), (bounds) => dependants.forEachIn(bounds, visit));
      await forEachInSlices(changedCells, (cell) => {
        const around = cellBounds(cell).map((edge, side) => edge + (side < 2 ? -1 : 1) * NEARBY_DEGREES);
        dependants.forEachIn(around as Bounds, visit);
      });
      changedCells.clear();
    },

    nameNear: (part: Part) => findNamed(part, Infinity, () => true)?.feature.name,

    /** An unnamed viewpoint or waterfall goes under the named one beside it, and a minor trail under its park. */
    parentOf(whole: Part, parts: readonly Part[]): string | undefined {
      const { name, category } = whole.feature;
      if (name) return parts.every(isMinor) ? smallestParkAround(whole)?.feature.id : undefined;
      if (category !== 'scenic')
        return findNamed(whole, SAME_CASCADE_M, ({ feature }) => feature.category === category)?.feature.id;
      const isVista = ({ feature }: Part) => ['scenic', 'landmark', 'waterfall'].includes(feature.category);
      return (findNamed(whole, SAME_VISTA_M, isVista) ?? smallestParkAround(whole))?.feature.id;
    },
  };
}

import { least, range, sum } from 'd3-array';

import { bearingTo, type LatLon } from '@/lib/geo/point';
import { createRouteLine, type RouteLine } from '@/lib/geo/routeLine';
import { forEachInSlices } from '@/lib/time/slices';

import type { Itinerary, Leg } from './types';

/** Indexing this many takes about 5 ms with no JIT. */
const PIECE_VERTICES = 1000;
/** A side road that the atlas lacks is drawn straight, and the real one strays from that. */
const NEAR_M = 5000;
/** A part of the drive that is this much farther than the nearest is not where the phone is. */
const RIVAL_M = 1000;
const TANGENT_M = 60;

/** A place on the drive that the phone may be at. */
export interface TrackPosition {
  legIndex: number;
  /** From the start, by way of the stops. */
  drivenM: number;
  /** Along the route alone. */
  alongRouteM: number;
  offM: number;
  /** Of the drive there, in degrees clockwise from north. */
  heading: number;
}

export interface Track {
  route: RouteLine;
  legs: readonly Leg[];
  /** From the start to the end of each leg. */
  legEndsM: number[];
  /** One for each time that the drive passes near the point. */
  positionsNear(point: LatLon): TrackPosition[];
}

const piecesByPath = new WeakMap<object, RouteLine[]>();

async function piecesOf({ path }: Leg): Promise<RouteLine[]> {
  const pieces = piecesByPath.get(path) ?? [];
  if (pieces.length > 0) return pieces;
  await forEachInSlices(range(0, path.length - 1, PIECE_VERTICES), (first) =>
    pieces.push(createRouteLine(path.slice(first, first + PIECE_VERTICES + 1))),
  );
  piecesByPath.set(path, pieces);
  return pieces;
}

/** Indexes the whole drive, side trips included, for following the phone along it. */
export async function createDriveTrack({ legs }: Itinerary, route: RouteLine): Promise<Track> {
  const pieces: { line: RouteLine; legIndex: number; fromM: number; scale: number }[] = [];
  const legEndsM: number[] = [];
  for (const [legIndex, leg] of legs.entries()) {
    const lines = await piecesOf(leg);
    // A leg's distance allows for the bends of roads that are drawn straight.
    const scale = leg.distanceM / (sum(lines, ({ lengthM }) => lengthM) || 1);
    let fromM = legEndsM.at(-1) ?? 0;
    legEndsM.push(fromM + leg.distanceM);
    for (const line of lines) {
      pieces.push({ line, legIndex, fromM, scale });
      fromM += line.lengthM * scale;
    }
  }

  function positionsNear(point: LatLon): TrackPosition[] {
    const located = pieces.map((piece) => ({ piece, ...piece.line.locate(point) }));
    const reachM = Math.min(NEAR_M, least(located, ({ offM }) => offM)!.offM + RIVAL_M);
    const near = located.filter(({ offM }) => offM <= reachM);
    const routePasses = near.length > 0 ? route.passesAt(route.locate(point).alongM) : [];
    return near.flatMap(({ piece: { line, legIndex, fromM, scale }, offM, alongM }) =>
      line.passesAt(alongM).map((passM) => {
        const { from, to, distanceM } = legs[legIndex]!;
        const drivenM = fromM + passM * scale;
        const shareLeft = (legEndsM[legIndex]! - drivenM) / distanceM || 0;
        const expectedM = to.alongM - shareLeft * (to.alongM - from.alongM);
        return {
          legIndex,
          drivenM,
          offM,
          alongRouteM: least(routePasses, (routeM: number) => Math.abs(routeM - expectedM))!,
          heading: bearingTo(line.pointAt(passM - TANGENT_M), line.pointAt(passM + TANGENT_M)),
        };
      }),
    );
  }
  return { route, legs, legEndsM, positionsNear };
}

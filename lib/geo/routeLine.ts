import { bisectRight, range } from 'd3-array';

import { forEachInSlices } from '@/lib/time/slices';

import { distanceM, EARTH_RADIUS_M, RADIANS, toLatLon, type LatLon, type Position } from './point';
import { decodePath, decodePathInSlices } from './polyline';

export interface RoutePosition {
  offM: number;
  alongM: number;
}

export interface RouteLine {
  path: readonly Position[];
  lengthM: number;
  /** The nearest point of the route. On a road driven twice, `alongM` is that of the first pass. */
  locate(point: LatLon): RoutePosition;
  /** Each distance along the route at which it passes the point at `alongM`, in order: two on an out-and-back. */
  passesAt(alongM: number): number[];
  pointAt(alongM: number): LatLon;
}

/** A chord this long lies at most 8 cm under the Earth's surface. */
const LONGEST_CHORD_M = 2000;
/** The two sides of a divided highway count as one road; a hairpin's legs do not. */
const SAME_ROAD_M = 200;
const SEPARATE_PASS_M = 3000;
/** Whether the route comes back to a piece of itself is found out once for each piece of this length. */
const PIECE_M = 2000;
const VERTICES_PER_STEP = 512;
const TIE_M = 0.001;

const { sqrt } = Math;

/** Points in space, in metres, so that the poles and the antimeridian need no special case. */
function* toVertices(path: readonly Position[]) {
  const xyz: number[] = [];
  const along: number[] = [];
  let [px, py, pz, total] = [0, 0, 0, 0];
  for (let index = 0; index < path.length; index++) {
    if (index % VERTICES_PER_STEP === 0) yield;
    const lon = path[index]![0] * RADIANS;
    const lat = path[index]![1] * RADIANS;
    const radius = EARTH_RADIUS_M * Math.cos(lat);
    const x = radius * Math.cos(lon);
    const y = radius * Math.sin(lon);
    const z = EARTH_RADIUS_M * Math.sin(lat);
    let stepM = index === 0 ? 0 : sqrt((x - px) * (x - px) + (y - py) * (y - py) + (z - pz) * (z - pz));
    if (stepM > LONGEST_CHORD_M) {
      stepM = distanceM(toLatLon(path[index - 1]!), toLatLon(path[index]!));
      const pieces = Math.ceil(stepM / LONGEST_CHORD_M);
      const angle = stepM / EARTH_RADIUS_M;
      for (let piece = 1; piece < pieces; piece++) {
        const from = Math.sin(angle * (1 - piece / pieces)) / Math.sin(angle);
        const to = Math.sin((angle * piece) / pieces) / Math.sin(angle);
        xyz.push(px * from + x * to, py * from + y * to, pz * from + z * to);
        along.push(total + (stepM * piece) / pieces);
      }
    }
    total += stepM;
    xyz.push((px = x), (py = y), (pz = z));
    along.push(total);
  }
  if (along.length === 1) {
    xyz.push(px, py, pz);
    along.push(0);
  }
  return { xyz: new Float64Array(xyz), along: new Float64Array(along) };
}

/**
 * Indexes a path by halving it again and again. Each run of vertices keeps how far it deviates from its
 * chord, which bounds the distance to a far place much more tightly than a box does. It yields between steps.
 */
function* indexPath(path: readonly Position[]): Generator<void, RouteLine> {
  if (path.length === 0) throw new RangeError('A route needs at least one point');
  const { xyz, along } = yield* toVertices(path);
  const last = along.length - 1;
  /** By the run's middle vertex. */
  const maxDeviation = new Float64Array(along.length);
  const isPieceRepeated = new Map<number, boolean>();
  // The query and its best answer so far, shared so that the hot loop makes no objects.
  let [x, y, z, fraction, bestM, bestAlongM, fromM, toM] = [0, 0, 0, 0, 0, 0, 0, 0];

  function toChord(from: number, to: number): number {
    const ax = xyz[from * 3]!;
    const ay = xyz[from * 3 + 1]!;
    const az = xyz[from * 3 + 2]!;
    const dx = xyz[to * 3]! - ax;
    const dy = xyz[to * 3 + 1]! - ay;
    const dz = xyz[to * 3 + 2]! - az;
    let ex = x - ax;
    let ey = y - ay;
    let ez = z - az;
    const ahead = ex * dx + ey * dy + ez * dz;
    if (ahead <= 0) fraction = 0;
    else {
      const span = dx * dx + dy * dy + dz * dz;
      const t = (fraction = ahead >= span ? 1 : ahead / span);
      ex -= t * dx;
      ey -= t * dy;
      ez -= t * dz;
    }
    return sqrt(ex * ex + ey * ey + ez * ez);
  }

  function setQueryPoint(vertex: number) {
    x = xyz[vertex * 3]!;
    y = xyz[vertex * 3 + 1]!;
    z = xyz[vertex * 3 + 2]!;
  }

  function setQueryPointAlong(alongM: number) {
    const to = bisectRight(along, alongM, 1, last);
    const t = Math.min(1, Math.max(0, (alongM - along[to - 1]!) / (along[to]! - along[to - 1]!) || 0));
    setQueryPoint(to - 1);
    x += t * (xyz[to * 3]! - x);
    y += t * (xyz[to * 3 + 1]! - y);
    z += t * (xyz[to * 3 + 2]! - z);
  }

  function joinHalves(from: number, to: number, earlier: number, later: number): number {
    const middle = (from + to) >> 1;
    setQueryPoint(middle);
    return (maxDeviation[middle] = Math.max(earlier, later) + toChord(from, to));
  }

  function measureDeviation(from: number, to: number): number {
    if (to - from < 2) return 0;
    const middle = (from + to) >> 1;
    return joinHalves(from, to, measureDeviation(from, middle), measureDeviation(middle, to));
  }

  function* measureInSteps(from: number, to: number): Generator<void, number> {
    yield;
    if (to - from <= VERTICES_PER_STEP) return measureDeviation(from, to);
    const middle = (from + to) >> 1;
    return joinHalves(from, to, yield* measureInSteps(from, middle), yield* measureInSteps(middle, to));
  }
  yield* measureInSteps(0, last);

  /** No point of the run is nearer than this. A single segment is measured, and counted, outright. */
  function nearestPossible(from: number, to: number): number {
    if (along[from]! > toM || along[to]! < fromM) return Infinity;
    const chordM = toChord(from, to);
    if (to - from > 1) return chordM - maxDeviation[(from + to) >> 1]!;
    if (chordM < bestM + TIE_M) {
      const alongM = along[from]! + fraction * (along[to]! - along[from]!);
      if (alongM >= fromM && alongM <= toM && (chordM < bestM - TIE_M || alongM < bestAlongM)) {
        bestM = chordM;
        bestAlongM = alongM;
      }
    }
    return Infinity;
  }

  function descend(from: number, to: number) {
    const middle = (from + to) >> 1;
    const earlier = nearestPossible(from, middle);
    const later = nearestPossible(middle, to);
    if (earlier <= later && earlier < bestM + TIE_M) descend(from, middle);
    if (later < bestM + TIE_M) descend(middle, to);
    if (earlier > later && earlier < bestM + TIE_M) descend(from, middle);
  }

  /** Where between two distances along it the route is nearest to the query point. Infinity if never in reach. */
  function search(reachM: number, startM: number, endM: number): number {
    bestM = reachM;
    bestAlongM = Infinity;
    fromM = startM;
    toM = endM;
    if (nearestPossible(0, last) < bestM) descend(0, last);
    return bestAlongM;
  }

  function passesBetween(startM: number, endM: number): number[] {
    const passM = search(SAME_ROAD_M, startM, endM);
    if (passM === Infinity) return [];
    return [
      ...passesBetween(startM, passM - SEPARATE_PASS_M),
      passM,
      ...passesBetween(passM + SEPARATE_PASS_M, endM),
    ];
  }

  function isRepeated(piece: number): boolean {
    const middleM = (piece + 0.5) * PIECE_M;
    const [reachM, apartM] = [SAME_ROAD_M + PIECE_M / 2, SEPARATE_PASS_M - PIECE_M / 2];
    setQueryPointAlong(middleM);
    return (
      search(reachM, 0, middleM - apartM) < Infinity || search(reachM, middleM + apartM, Infinity) < Infinity
    );
  }

  function passesAt(alongM: number): number[] {
    const piece = Math.floor(alongM / PIECE_M);
    if (!isPieceRepeated.has(piece)) isPieceRepeated.set(piece, isRepeated(piece));
    if (!isPieceRepeated.get(piece)) return [alongM];
    setQueryPointAlong(alongM);
    return [
      ...passesBetween(0, alongM - SEPARATE_PASS_M),
      alongM,
      ...passesBetween(alongM + SEPARATE_PASS_M, Infinity),
    ];
  }

  return {
    path,
    lengthM: along[last]!,
    passesAt,
    locate({ lat, lon }) {
      const radius = EARTH_RADIUS_M * Math.cos(lat * RADIANS);
      x = radius * Math.cos(lon * RADIANS);
      y = radius * Math.sin(lon * RADIANS);
      z = EARTH_RADIUS_M * Math.sin(lat * RADIANS);
      const alongM = search(Infinity, 0, Infinity);
      const offM = 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, bestM / (2 * EARTH_RADIUS_M)));
      return { offM, alongM: passesAt(alongM)[0]! };
    },
    pointAt(alongM) {
      setQueryPointAlong(alongM);
      return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS, lon: Math.atan2(y, x) / RADIANS };
    },
  };
}

export function createRouteLine(path: readonly Position[]): RouteLine {
  for (const steps = indexPath(path); ;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** The ends of `steps` equal parts of the line, or of a stretch of it. */
export const pointsAlong = (line: RouteLine, steps: number, [fromM, toM] = [0, line.lengthM]): LatLon[] =>
  range(steps + 1).map((step) => line.pointAt(fromM + ((toM - fromM) * step) / steps));

const lines = new WeakMap<object, RouteLine>();

/** The line of a route, indexed once however many screens ask. */
export function lineOf(route: { geometry: string }): RouteLine {
  const line = lines.get(route) ?? createRouteLine(decodePath(route.geometry));
  lines.set(route, line);
  return line;
}

/** Indexes the route without holding up a tap, so that `lineOf` then answers at once. */
export async function prepareLine(route: { geometry: string }): Promise<void> {
  if (lines.has(route)) return;
  function* steps(path: Position[]) {
    const line = yield* indexPath(path);
    if (!lines.has(route)) lines.set(route, line);
  }
  await forEachInSlices(steps(await decodePathInSlices(route.geometry)), () => undefined);
}

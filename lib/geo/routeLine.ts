import { distanceM, EARTH_RADIUS_M, RADIANS, toLatLon, type LatLon, type Position } from './point';
import { decodePath } from './polyline';

export interface RoutePosition {
  offM: number;
  alongM: number;
}

export interface RouteLine {
  path: readonly Position[];
  lengthM: number;
  /** The nearest point of the route. On a road driven twice, `alongM` is that of the first pass. */
  locate(point: LatLon): RoutePosition;
  pointAt(alongM: number): LatLon;
}

/** A chord this long lies at most 8 cm under the Earth's surface. */
const LONGEST_CHORD_M = 2000;
/** The two sides of a divided highway count as one road; a hairpin's legs do not. */
const SAME_ROAD_M = 60;
const SEPARATE_PASS_M = 3000;
const TIE_M = 0.001;

const { sqrt } = Math;

/** Points in space, in metres, so that the poles and the antimeridian need no special case. */
function toVertices(path: readonly Position[]) {
  const xyz: number[] = [];
  const along: number[] = [];
  let [px, py, pz, total] = [0, 0, 0, 0];
  for (let index = 0; index < path.length; index++) {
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
  return { xyz: Float64Array.from(xyz), along: Float64Array.from(along) };
}

/**
 * Indexes a path by halving it again and again. Each run of vertices keeps how far it strays from its
 * chord, which bounds the distance to a far place much more tightly than a box does.
 */
export function createRouteLine(path: readonly Position[]): RouteLine {
  if (path.length === 0) throw new RangeError('A route needs at least one point');
  const { xyz, along } = toVertices(path);
  const last = along.length - 1;
  /** By the run's middle vertex. */
  const stray = new Float64Array(along.length);
  let [x, y, z, fraction, bestM, bestAlongM, limitM] = [0, 0, 0, 0, 0, 0, 0];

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
    const span = dx * dx + dy * dy + dz * dz;
    const t = ahead <= 0 ? 0 : ahead >= span ? 1 : ahead / span;
    ex -= t * dx;
    ey -= t * dy;
    ez -= t * dz;
    fraction = t;
    return sqrt(ex * ex + ey * ey + ez * ez);
  }

  function aimAt(vertex: number) {
    x = xyz[vertex * 3]!;
    y = xyz[vertex * 3 + 1]!;
    z = xyz[vertex * 3 + 2]!;
  }

  function measureStray(from: number, to: number): number {
    if (to - from < 2) return 0;
    const middle = (from + to) >> 1;
    const halves = Math.max(measureStray(from, middle), measureStray(middle, to));
    aimAt(middle);
    return (stray[middle] = halves + toChord(from, to));
  }
  measureStray(0, last);

  /** No point of the run is nearer than this. A single segment is measured, and counted, outright. */
  function nearestPossible(from: number, to: number): number {
    if (along[from]! > limitM) return Infinity;
    const chordM = toChord(from, to);
    if (to - from > 1) return chordM - stray[(from + to) >> 1]!;
    if (chordM < bestM + TIE_M) {
      const alongM = along[from]! + fraction * (along[to]! - along[from]!);
      if (alongM <= limitM && (chordM < bestM - TIE_M || alongM < bestAlongM)) {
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

  function search(withinM: number, beforeM: number) {
    bestM = withinM;
    bestAlongM = Infinity;
    limitM = beforeM;
    if (nearestPossible(0, last) < bestM) descend(0, last);
  }

  function aimAlong(alongM: number) {
    let low = 0;
    let high = last;
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (along[middle]! <= alongM) low = middle;
      else high = middle;
    }
    const t = Math.min(1, Math.max(0, (alongM - along[low]!) / (along[high]! - along[low]!) || 0));
    aimAt(low);
    x += t * (xyz[high * 3]! - x);
    y += t * (xyz[high * 3 + 1]! - y);
    z += t * (xyz[high * 3 + 2]! - z);
  }

  return {
    path,
    lengthM: along[last]!,
    locate({ lat, lon }) {
      const radius = EARTH_RADIUS_M * Math.cos(lat * RADIANS);
      x = radius * Math.cos(lon * RADIANS);
      y = radius * Math.sin(lon * RADIANS);
      z = EARTH_RADIUS_M * Math.sin(lat * RADIANS);
      search(Infinity, Infinity);
      const offM = 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, bestM / (2 * EARTH_RADIUS_M)));
      const alongM = bestAlongM;
      aimAlong(alongM);
      search(SAME_ROAD_M, alongM - SEPARATE_PASS_M);
      return { offM, alongM: Math.min(alongM, bestAlongM) };
    },
    pointAt(alongM) {
      aimAlong(alongM);
      return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS, lon: Math.atan2(y, x) / RADIANS };
    },
  };
}

const lines = new WeakMap<object, RouteLine>();

/** The line of a route, indexed once however many screens ask. */
export function lineOf(route: { geometry: string }): RouteLine {
  const line = lines.get(route) ?? createRouteLine(decodePath(route.geometry));
  lines.set(route, line);
  return line;
}

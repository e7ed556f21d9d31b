import { METRES_PER_DEGREE, RADIANS, type Position } from '@/lib/geo/point';

/** In screen points from the world's north-west corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

const LAT_LIMIT = 85.0511;

const worldSizeAt = (zoom: number) => 512 * 2 ** zoom;

export function project(position: Position, zoom: number): ScreenPoint {
  const lat = Math.max(-LAT_LIMIT, Math.min(LAT_LIMIT, position[1]));
  const size = worldSizeAt(zoom);
  return {
    x: size * (0.5 + position[0] / 360),
    y: size * (0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI)),
  };
}

export function unproject({ x, y }: ScreenPoint, zoom: number): Position {
  const size = worldSizeAt(zoom);
  return [360 * (x / size - 0.5), Math.atan(Math.sinh(2 * Math.PI * (0.5 - y / size))) / RADIANS];
}

export const pointsBetween = (a: ScreenPoint, b: ScreenPoint) => Math.hypot(a.x - b.x, a.y - b.y);

/** The ground that one point of the screen covers. */
export const metresPerPoint = (lat: number, zoom: number) =>
  (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS)) / worldSizeAt(zoom);

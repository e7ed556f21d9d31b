import type { LatLon, Position } from './point';

/** Whether a ray going east from the point crosses the edge. An odd count over an outline means inside. */
export const crossesEastOf = ({ lat, lon }: LatLon, from: Position, to: Position): boolean =>
  from[1] > lat !== to[1] > lat && from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]) > lon;

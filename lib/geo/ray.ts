import type { LatLon, Position } from './point';

/** Whether a ray going east from the point crosses the edge. An odd count over an outline means inside. */
export const crossesEastOf = ({ lat, lon }: LatLon, from: Position, to: Position): boolean =>
  from[1] > lat !== to[1] > lat && from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]) > lon;

/** The pieces of the outline may come in any order, and holes among them. */
export function isInsideOutline(point: LatLon, outline: readonly Position[][]): boolean {
  let crossings = 0;
  for (const line of outline) {
    for (let index = 1; index < line.length; index++) {
      if (crossesEastOf(point, line[index - 1]!, line[index]!)) crossings++;
    }
  }
  return crossings % 2 === 1;
}

/** Whether the pieces join up into rings. An outline that was clipped has loose ends, and no inside. */
export function isWholeOutline(outline: readonly Position[][]): boolean {
  const looseEnds = new Set<string>();
  for (const end of outline.flatMap((line) => [String(line[0]), String(line.at(-1))])) {
    if (!looseEnds.delete(end)) looseEnds.add(end);
  }
  return outline.length > 0 && looseEnds.size === 0;
}

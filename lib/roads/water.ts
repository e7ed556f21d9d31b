import { distanceM, type LatLon } from '../geo/point';
import { gridX, gridY, Water, type Graph } from './graph';

/** Rivers and shores are drawn only this well, so a crossing nearer than this to either end proves nothing. */
const MAP_ERROR_M = 400;
/** A beach or a lighthouse can seem to lie this far out to sea. */
const OFFSHORE_M = 1500;
/** Rivers are lines, so each counts as this wide. */
const RIVER_WIDTH_M = 200;

interface Crossing {
  atM: number;
  kind: number;
  entersWater: boolean;
}

function crossingsBetween(graph: Graph, from: LatLon, to: LatLon, lengthM: number): Crossing[] {
  const { waterIndex, waterPoints, firstWaterPoint, waterKind } = graph;
  const x = gridX(from.lon);
  const y = gridY(from.lat);
  const dx = gridX(to.lon) - x;
  const dy = gridY(to.lat) - y;
  const { min, max } = Math;
  const crossings: Crossing[] = [];
  for (const run of waterIndex.search(min(x, x + dx), min(y, y + dy), max(x, x + dx), max(y, y + dy))) {
    for (let at = firstWaterPoint[run]!, end = firstWaterPoint[run + 1]! - 2; at < end; at += 2) {
      const ax = waterPoints[at]! - x;
      const ay = waterPoints[at + 1]! - y;
      const bx = waterPoints[at + 2]! - x;
      const by = waterPoints[at + 3]! - y;
      const aLeft = dx * ay - dy * ax;
      const bLeft = dx * by - dy * bx;
      if (aLeft > 0 === bLeft > 0) continue;
      const t = (ax * by - ay * bx) / (bLeft - aLeft);
      if (t >= 0 && t <= 1)
        crossings.push({ atM: t * lengthM, kind: waterKind[run]!, entersWater: bLeft > 0 });
    }
  }
  return crossings.sort((a, b) => a.atM - b.atM);
}

/** How much water parts a place from a road, in a straight line. A place in a lake is that lake, and is not parted by it. */
export function waterBetweenM(graph: Graph, road: LatLon, place: LatLon): number {
  const lengthM = distanceM(road, place);
  if (lengthM < 2 * MAP_ERROR_M) return 0;
  let waterM = 0;
  let shore: Crossing | null = null;
  for (const crossing of crossingsBetween(graph, road, place, lengthM)) {
    if (crossing.kind === Water.river) {
      if (crossing.atM > MAP_ERROR_M && crossing.atM < lengthM - MAP_ERROR_M) waterM += RIVER_WIDTH_M;
    } else if (crossing.entersWater) shore = crossing;
    else {
      // With no near shore, it is a coast road that seems to lie in the water.
      const widthM = crossing.atM - (shore?.atM ?? 0);
      if (widthM > (shore ? MAP_ERROR_M : OFFSHORE_M)) waterM += widthM;
      shore = null;
    }
  }
  const offshoreM = shore?.kind === Water.sea ? lengthM - shore.atM : 0;
  return offshoreM > OFFSHORE_M ? waterM + offshoreM : waterM;
}

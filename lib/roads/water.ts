import { least, range } from 'd3-array';

import { boundsAround } from '../geo/bounds';
import { distanceM, RADIANS, type LatLon, type Position } from '../geo/point';
import { createRouteLine } from '../geo/routeLine';
import { CELL_M, CELLS_PER_DEGREE, gridX, gridY, SEPARATE_SHORES_KM, Water, type Graph } from './graph';

/** Rivers and shores are drawn only this well, so a crossing nearer than this to either end proves nothing. */
const MAP_ERROR_M = 400;
/** A beach or a lighthouse can seem to lie this far out to sea. */
const OFFSHORE_M = 1500;
/** What the way round by a bridge that the atlas lacks adds to a straight line. */
const SMALL_RIVER_M = 2500;
const GREAT_RIVER_M = 8000;
/** The way round a bay adds this share of its shore. */
const SHORE_SHARE = 0.25;

interface Crossing {
  atM: number;
  kind: number;
  entersWater: boolean;
  shoreKm: number;
}

/** How far along its shore a point of a run lies. */
function shoreKmAt({ waterKm, waterPoints, firstWaterPoint }: Graph, run: number, point: number): number {
  const squeeze = Math.cos((waterPoints[point + 1]! / CELLS_PER_DEGREE) * RADIANS);
  let cells = 0;
  for (let at = firstWaterPoint[run]!; at < point; at += 2) {
    cells += Math.hypot(
      (waterPoints[at + 2]! - waterPoints[at]!) * squeeze,
      waterPoints[at + 3]! - waterPoints[at + 1]!,
    );
  }
  return waterKm[run]! + (cells * CELL_M) / 1000;
}

/** How far along its shore lies the nearest coast within `OFFSHORE_M`, if there is one. */
function coastKmNear(graph: Graph, place: LatLon): number | null {
  const { waterIndex, waterPoints, firstWaterPoint, waterKind } = graph;
  const [west, south, east, north] = boundsAround(place, OFFSHORE_M);
  const positionAt = (at: number): Position => [
    waterPoints[at]! / CELLS_PER_DEGREE - 180,
    waterPoints[at + 1]! / CELLS_PER_DEGREE,
  ];
  const coasts = waterIndex
    .search(gridX(west), gridY(south), gridX(east), gridY(north), (run) => waterKind[run] === Water.sea)
    .map((run) => {
      const coast = createRouteLine(
        range(firstWaterPoint[run]!, firstWaterPoint[run + 1]!, 2).map(positionAt),
      );
      const { offM, alongM } = coast.locate(place);
      return { offM, km: graph.waterKm[run]! + alongM / 1000 };
    });
  const nearest = least(coasts, ({ offM }) => offM);
  return nearest && nearest.offM <= OFFSHORE_M ? nearest.km : null;
}

/** In order, from `OFFSHORE_M` behind the start, where `atM` is negative. */
function crossingsBetween(graph: Graph, from: LatLon, to: LatLon, lengthM: number): Crossing[] {
  const { waterIndex, waterPoints, firstWaterPoint, waterKind } = graph;
  const behind = OFFSHORE_M / lengthM;
  const x = gridX(from.lon - behind * (to.lon - from.lon));
  const y = gridY(from.lat - behind * (to.lat - from.lat));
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
      if (t >= 0 && t <= 1) {
        const shoreKm = shoreKmAt(graph, run, at);
        const atM = t * (lengthM + OFFSHORE_M) - OFFSHORE_M;
        crossings.push({ atM, kind: waterKind[run]!, entersWater: bLeft > 0, shoreKm });
      }
    }
  }
  return crossings.sort((a, b) => a.atM - b.atM);
}

/**
 * The straight distance from a road to a place, plus an allowance for going round the water between them.
 * It is beyond any reach for an island or a place at sea. A place in a lake is that lake, and is reached at its shore.
 */
export function overlandM(graph: Graph, road: LatLon, place: LatLon): number {
  const straightM = distanceM(road, place);
  if (straightM < 2 * MAP_ERROR_M) return straightM;
  const byBridgeM = GREAT_RIVER_M + straightM;
  const rivers: Crossing[] = [];
  let roundM = 0;
  let shore: Crossing | null = null;
  for (const crossing of crossingsBetween(graph, road, place, straightM)) {
    if (crossing.kind <= Water.greatRiver) {
      if (crossing.atM >= 0) rivers.push(crossing);
    } else if (crossing.entersWater) shore = crossing;
    else {
      // With no near shore ahead, it is a coast road or a bridge that lies in the water.
      const isWide =
        shore && shore.atM >= 0 ? crossing.atM - shore.atM > MAP_ERROR_M : crossing.atM > OFFSHORE_M;
      const shoreKm = shore ? Math.abs(crossing.shoreKm - shore.shoreKm) : null;
      const mayBeBridged = crossing.kind === Water.lake && shoreKm !== null && shoreKm < SEPARATE_SHORES_KM;
      if (isWide)
        roundM +=
          shoreKm === null
            ? byBridgeM
            : Math.min(SHORE_SHARE * shoreKm * 1000, mayBeBridged ? byBridgeM : Infinity);
      shore = null;
    }
  }
  if (shore?.kind === Water.sea && straightM - Math.max(0, shore.atM) > OFFSHORE_M) {
    // The coarse coast cuts off headlands, so a place just beyond it is reached along it.
    const coastKm = coastKmNear(graph, place);
    if (coastKm === null) return Infinity;
    roundM += SHORE_SHARE * Math.abs(coastKm - shore.shoreKm) * 1000;
  }
  // A line that crosses a river twice has only cut a bend.
  const isClear = ({ atM }: Crossing) => atM > MAP_ERROR_M && atM < straightM - MAP_ERROR_M;
  if (rivers.length % 2 === 1 && rivers.every(isClear)) {
    roundM += rivers[0]!.kind === Water.greatRiver ? byBridgeM : SMALL_RIVER_M;
  }
  return (shore?.kind === Water.lake && shore.atM >= 0 ? shore.atM : straightM) + roundM;
}

import { least } from 'd3-array';

import type { LatLon } from '../geo/point';
import { accessRoads, accessTravel, reachOf } from './access';
import { Flag } from './graph';
import type { Snap } from './shape';
import { MOST_SKIPPED_S, SKIPPED_PER_SECOND, type SideRoads } from './sideRoads';
import type { Travel } from './travel';
import { overlandM } from './water';
import { alongEdge, branchTo, reversed, sumOver, toEnd, travelOf, type Way } from './way';

/** A drive from the line to the road that a place is reached from. */
export interface Approach extends Travel {
  alongM: number;
  /** The time along the line, by the atlas's speeds. */
  lineS: number;
  way: Way;
}

/** How a place is reached from a line. */
export interface Visit {
  /** Null for a place that is reached from the line itself. */
  road: Snap | null;
  gapM: number;
  /** One way, between the road and the place. */
  access: Travel;
  /** The quickest first. A visit may come by one and go on by another. */
  approaches: Approach[];
}

/** A side trip may cut this much from a scenic road that the line follows. */
const MOST_SCENERY_SKIPPED_S = 240;

export function approachBy({ graph, timeline }: SideRoads, alongM: number, way: Way = []): Approach {
  const { distanceM, durationS } = travelOf(graph, way);
  return { alongM, lineS: timeline.secondsAt(alongM), way, distanceM, durationS };
}

/**
 * Whether a drive of `sideS` may stand in for the line between two approaches. It may not be a shortcut, since the
 * line is the road that was chosen.
 */
export function maySkip({ timeline }: SideRoads, a: Approach, b: Approach, sideS: number): boolean {
  if (a.alongM === b.alongM) return true;
  const skippedS = Math.abs(a.lineS - b.lineS);
  if (skippedS > MOST_SKIPPED_S || skippedS > sideS) return false;
  const plainS = Math.abs(timeline.plainSecondsAt(a.alongM) - timeline.plainSecondsAt(b.alongM));
  return skippedS - plainS <= MOST_SCENERY_SKIPPED_S;
}

function approachesTo(sideRoads: SideRoads, road: Snap): Approach[] {
  const { graph, weights, trees, exits, looseEnds } = sideRoads;
  if (weights[road.edge] === Infinity) return [];
  const found: Approach[] = [];
  for (const end of looseEnds) {
    if (end.edge === road.edge)
      found.push(approachBy(sideRoads, end.alongM, alongEdge(end.edge, end.fraction, road.fraction)));
  }
  for (const node of [graph.ends[road.edge * 2]!, graph.ends[road.edge * 2 + 1]!]) {
    for (const tree of trees) {
      const isRepeat = tree !== trees[0] && tree.exitOf[node] === trees[0]!.exitOf[node];
      // A branch that arrives along the place's own edge has passed the place.
      if (!tree.isSettled[node] || isRepeat || tree.arcTo[node]! >> 1 === road.edge) continue;
      const exit = exits[tree.exitOf[node]!]!;
      const way = exit.way.concat(branchTo(graph, tree, node).way, reversed(toEnd(graph, road, node)));
      found.push(approachBy(sideRoads, exit.alongM, way));
    }
  }
  const nearest = least(found, ({ way }) => sumOver(way, weights));
  if (!nearest) return [];
  const kept = [nearest];
  for (const next of found.sort((a, b) => a.durationS - b.durationS)) {
    if (next === nearest || Math.abs(next.lineS - nearest.lineS) > SKIPPED_PER_SECOND * nearest.durationS)
      continue;
    if (kept.every((other) => maySkip(sideRoads, other, next, other.durationS + next.durationS)))
      kept.push(next);
  }
  return kept;
}

/** What a visit adds to the whole drive, and the approach by which it leaves the line. */
export function addedBy({ access, approaches }: Visit): Travel & { leave: Approach } {
  let leave = approaches[0]!;
  let rejoin = leave;
  for (let index = 1; index < approaches.length; index++) {
    const next = approaches[index]!;
    if (next.durationS + next.lineS < leave.durationS + leave.lineS) leave = next;
    if (next.durationS - next.lineS < rejoin.durationS - rejoin.lineS) rejoin = next;
  }
  return {
    leave,
    durationS: 2 * access.durationS + leave.durationS + rejoin.durationS - (rejoin.lineS - leave.lineS),
    distanceM:
      2 * access.distanceM + Math.max(0, leave.distanceM + rejoin.distanceM - (rejoin.alongM - leave.alongM)),
  };
}

/** The visit that adds least. Null where no open road is known to lead to the place. */
export function findVisit(sideRoads: SideRoads, place: LatLon): Visit | null {
  const { graph, line, timeline, lineEdges } = sideRoads;
  const { offM, alongM } = line.locate(place);
  const isNearLine = offM <= reachOf(Infinity) && !(timeline.flagsAt(alongM) & Flag.ferry);
  const lineM = isNearLine ? overlandM(graph, line.pointAt(alongM), place) : Infinity;
  const roads = accessRoads(graph, place, lineM);

  const fromLine = (atM: number, gapM: number, byLandM: number): Visit => ({
    road: null,
    gapM,
    access: accessTravel(byLandM, timeline.flagsAt(atM)),
    approaches: [approachBy(sideRoads, atM)],
  });
  const visits = lineM <= reachOf(roads[0]?.overlandM ?? Infinity) ? [fromLine(alongM, offM, lineM)] : [];
  for (const road of roads) {
    if (lineEdges.has(road.edge)) {
      // Water can bar the nearest point of the line and not another.
      if (reachOf(road.overlandM) < lineM)
        visits.push(fromLine(line.locate(road).alongM, road.gapM, road.overlandM));
      continue;
    }
    const approaches = approachesTo(sideRoads, road);
    const access = accessTravel(road.overlandM, graph.flags[road.edge]!);
    if (approaches.length > 0) visits.push({ road, gapM: road.gapM, access, approaches });
  }
  return least(visits, (visit) => addedBy(visit).durationS) ?? null;
}

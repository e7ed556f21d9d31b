import { least } from 'd3-array';

import { yieldIfDue } from '@/lib/time/slices';

import type { LatLon } from '../geo/point';
import { fastestWay } from './fastest';
import type { SideRoads } from './sideRoads';
import { snapTogether } from './snap';
import { gapTravel } from './travel';
import type { RoadStop } from './types';
import { approachBy, findVisit, type Approach, type Visit } from './visit';
import { reversed } from './way';
import { monthWeights } from './weights';

/** A stop, or an end of the line, with the ways in which it is reached. */
export interface PlacedStop extends Visit {
  point: LatLon;
}

/** The two sides of a divided highway are one road. */
const SAME_ROAD_M = 80;
/** The legs of a hairpin are one pass. */
const SEPARATE_PASS_M = 3000;

export function placeOnLine(sideRoads: SideRoads, alongM: number, point: LatLon, gapM = 0): PlacedStop {
  return { point, road: null, gapM, access: gapTravel(gapM), approaches: [approachBy(sideRoads, alongM)] };
}

/** Where the line drives a road more than once, moves a visit to the pass nearest to `wantedM`. */
function onWantedPass(sideRoads: SideRoads, approaches: Approach[], wantedM: number): Approach[] {
  const { path } = sideRoads;
  function moved(approach: Approach, towardsM: number): Approach {
    const passes = path.passesNear(path.pointAt(approach.alongM), SAME_ROAD_M);
    const { alongM } = least(passes, (pass) => Math.abs(pass.alongM - towardsM)) ?? approach;
    return Math.abs(alongM - approach.alongM) < SEPARATE_PASS_M
      ? approach
      : approachBy(sideRoads, alongM, approach.way);
  }
  const nearest = approaches[0]!;
  const first = moved(nearest, wantedM);
  if (first === nearest) return approaches;
  // Another approach still serves only if this pass drives the same stretch between the two.
  return approaches.flatMap((approach) => {
    const next = moved(approach, first.alongM);
    const changeM = Math.abs(next.alongM - first.alongM) - Math.abs(approach.alongM - nearest.alongM);
    return Math.abs(changeM) < 2 * SAME_ROAD_M ? next : [];
  });
}

/** A stop that no side trip reaches is routed like a via, by ferry if need be, or else estimated from the line. */
async function placeFarStop(sideRoads: SideRoads, stop: RoadStop, month: number): Promise<PlacedStop> {
  const { graph, line, signal } = sideRoads;
  const { alongM, offM } = line.locate(stop);
  const [road, exit] = (await snapTogether(graph, [stop, line.pointAt(alongM)], { month, signal })) ?? [];
  const way =
    road && exit && (await fastestWay({ graph, weights: monthWeights(graph, month), signal }, road, exit));
  if (!way) return placeOnLine(sideRoads, alongM, stop, offM);
  const approaches = [approachBy(sideRoads, alongM, reversed(way))];
  return { point: stop, road, gapM: road.gapM, access: gapTravel(road.gapM), approaches };
}

export async function placeStops(
  sideRoads: SideRoads,
  stops: readonly RoadStop[],
  month: number,
): Promise<PlacedStop[]> {
  const placed: PlacedStop[] = [];
  for (const stop of stops) {
    const visit = findVisit(sideRoads, stop) ?? (await placeFarStop(sideRoads, stop, month));
    placed.push({
      ...visit,
      point: stop,
      approaches: onWantedPass(sideRoads, visit.approaches, stop.alongM),
    });
    await yieldIfDue(sideRoads.signal);
  }
  return placed;
}

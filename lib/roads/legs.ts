import { max, pairs } from 'd3-array';

import { mapInSlices, yieldIfDue } from '@/lib/time/slices';

import { toPosition, type Position } from '../geo/point';
import { localTravel } from './access';
import { wayInTree } from './fastest';
import { search, seedsOf } from './search';
import type { SideRoads } from './sideRoads';
import { placeOnLine, placeStops, type PlacedStop } from './stops';
import { totalTravel, type Travel } from './travel';
import type { LegTable, RoadLeg, RoadStop } from './types';
import { maySkip, type Approach } from './visit';
import { joinPaths, pathOf, sumOver, travelOf, type Way } from './way';

/** A leg that does not return to the line. An empty way is a straight estimate. */
interface DirectLeg extends Travel {
  way: Way;
}

/** A search pays more than the time for gravel, so it looks this much further than the time to beat. */
const SEARCH_MARGIN = 1.2;

/** The quickest way back to the line, along it, and out to the next stop. */
function byLine(from: PlacedStop, to: PlacedStop): { back: Approach; out: Approach; durationS: number } {
  let best = { back: from.approaches[0]!, out: to.approaches[0]!, durationS: Infinity };
  const accessS = from.access.durationS + to.access.durationS;
  for (let i = 0; i < from.approaches.length; i++) {
    for (let j = 0; j < to.approaches.length; j++) {
      const back = from.approaches[i]!;
      const out = to.approaches[j]!;
      const durationS = accessS + back.durationS + Math.abs(out.lineS - back.lineS) + out.durationS;
      if (durationS < best.durationS) best = { back, out, durationS };
    }
  }
  return best;
}

/** The legs from one stop to its neighbours that beat going back to the line, as on a shared side road. */
async function directLegs(sideRoads: SideRoads, from: PlacedStop, targets: PlacedStop[]) {
  const { graph, isOnLine } = sideRoads;
  const back = from.approaches[0]!;
  const awayS = ({ access, approaches }: PlacedStop) => access.durationS + approaches[0]!.durationS;
  const neighbours = targets.filter(
    (to) => to !== from && maySkip(sideRoads, back, to.approaches[0]!, 2 * (awayS(from) + awayS(to))),
  );
  const limitTo = (to: PlacedStop) =>
    SEARCH_MARGIN * (byLine(from, to).durationS - from.access.durationS - to.access.durationS);
  const limit = max(neighbours, (to) => (to.road ? limitTo(to) : undefined));
  const tree =
    from.road && limit !== undefined
      ? await search(sideRoads, {
          sources: seedsOf(sideRoads, from.road),
          limit,
          admits: (node) => !isOnLine[node],
        })
      : null;

  const legs = new Map<PlacedStop, DirectLeg>();
  await mapInSlices(neighbours, sideRoads.signal, (to) => {
    const local = localTravel(graph, from.point, to.point, from.gapM + to.gapM);
    const way = tree && from.road && to.road && wayInTree(sideRoads, tree, from.road, to.road);
    // Judged by this pair's own limit, so that a leg does not depend on which other stops were asked for.
    const isFound = way && sumOver(way, sideRoads.weights) <= limitTo(to);
    const byRoad = isFound && { ...totalTravel(from.access, travelOf(graph, way), to.access), way };
    for (const leg of [byRoad, local && { ...local, way: [] }]) {
      if (leg && leg.durationS < (legs.get(to) ?? byLine(from, to)).durationS) legs.set(to, leg);
    }
  });
  await yieldIfDue(sideRoads.signal);
  return legs;
}

function drawLeg({ graph, path }: SideRoads, from: PlacedStop, to: PlacedStop, direct?: DirectLeg): RoadLeg {
  const between = (...paths: Position[][]) => {
    const joined = joinPaths([[toPosition(from.point)], ...paths, [toPosition(to.point)]]);
    return joined.length > 1 ? joined : joined.concat(joined);
  };
  if (direct) return { ...totalTravel(direct), path: between(pathOf(graph, direct.way)) };
  const { back, out, durationS } = byLine(from, to);
  return {
    path: between(
      pathOf(graph, back.way).reverse(),
      path.slice(back.alongM, out.alongM),
      pathOf(graph, out.way),
    ),
    distanceM: totalTravel(from.access, back, out, to.access).distanceM + Math.abs(out.alongM - back.alongM),
    durationS,
  };
}

/** `followers` names the stops that may come straight after each one. Only those pairs are searched. */
export async function buildLegTable(
  sideRoads: SideRoads,
  routeDurationS: number,
  stops: readonly RoadStop[],
  month: number,
  followers: <Stop>(all: Stop[], index: number) => Stop[] = (all) => all,
): Promise<LegTable> {
  const { path, timeline } = sideRoads;
  const pace = timeline.totalS > 0 ? routeDurationS / timeline.totalS : 1;
  const start = placeOnLine(sideRoads, 0, path.pointAt(0));
  const end = placeOnLine(sideRoads, path.lengthM, path.pointAt(path.lengthM));
  const placed = await placeStops(sideRoads, stops, month);
  const direct = new Map<PlacedStop, Map<PlacedStop, DirectLeg>>();
  for (const [index, from] of placed.entries()) {
    direct.set(from, await directLegs(sideRoads, from, followers(placed, index)));
  }

  function stopAt(index: number | null, lineEnd: PlacedStop): PlacedStop {
    const stop = index === null ? lineEnd : placed[index];
    if (!stop) throw new RangeError(`There is no stop ${index} among ${placed.length}`);
    return stop;
  }
  /**
   * Legs are timed by the atlas. What the route's own time differs by, as a server's does, is spread along the
   * line, so that a stop adds just what its detour says.
   */
  function paced(from: PlacedStop, to: PlacedStop, atlasS: number): number {
    const lineS = Math.abs(to.approaches[0]!.lineS - from.approaches[0]!.lineS);
    return atlasS + (pace - 1) * (pace < 1 ? Math.min(lineS, atlasS) : lineS);
  }
  return {
    legSeconds(fromIndex, toIndex) {
      const from = stopAt(fromIndex, start);
      const to = stopAt(toIndex, end);
      return paced(from, to, (direct.get(from)?.get(to) ?? byLine(from, to)).durationS);
    },
    leg(fromIndex, toIndex) {
      const from = stopAt(fromIndex, start);
      const to = stopAt(toIndex, end);
      const leg = drawLeg(sideRoads, from, to, direct.get(from)?.get(to));
      return { ...leg, durationS: paced(from, to, leg.durationS) };
    },
  };
}

export async function findLegs(
  sideRoads: SideRoads,
  routeDurationS: number,
  stops: readonly RoadStop[],
  month: number,
): Promise<RoadLeg[]> {
  const table = await buildLegTable(sideRoads, routeDurationS, stops, month, (all, index) =>
    all.slice(index + 1, index + 2),
  );
  return mapInSlices(pairs([null, ...stops.keys(), null]), sideRoads.signal, ([from, to]) =>
    table.leg(from, to),
  );
}

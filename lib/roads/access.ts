import { distanceM, type LatLon } from '../geo/point';
import { Flag, type Graph } from './graph';
import { visitRoadsNear } from './nearby';
import type { Snap } from './shape';
import { gapTravel, type Travel } from './travel';
import { waterBetweenM } from './water';

const FARTHEST_ROAD_M = 30_000;
/** A minor road may join any highway that is about as near as the nearest. */
const RIVAL = { factor: 1.4, extraM: 400 };
const MOST_RIVALS = 4;
/** A place this near a freeway is a pull-off. For any other, this is the way round by an exit. */
const PULL_OFF_M = 150;
const FREEWAY_EXIT_S = 75;

export interface Access {
  /** The nearest first. None lies across water. */
  roads: Snap[];
  /** No road that is farther than this leads to the place. */
  reachM: number;
}

/** The known roads from which a place may be reached. */
export function accessTo(graph: Graph, place: LatLon, nearestKnownM = Infinity): Access {
  const reachOf = (gapM: number) => Math.min(FARTHEST_ROAD_M, gapM * RIVAL.factor + RIVAL.extraM);
  const roads: Snap[] = [];
  let reachM = reachOf(nearestKnownM);
  visitRoadsNear(graph, place, reachM, (snap) => {
    if (waterBetweenM(graph, snap, place) > 0) return reachM;
    roads.push(snap);
    reachM = Math.min(reachM, reachOf(snap.gapM));
    return roads.length < MOST_RIVALS ? reachM : -1;
  });
  return { roads, reachM };
}

/** An estimate of the drive between a place and a known road with these flags. */
export function accessTravel(gapM: number, flags: number): Travel {
  const travel = gapTravel(gapM);
  if (flags & Flag.freeway && gapM > PULL_OFF_M) travel.durationS += FREEWAY_EXIT_S;
  return travel;
}

/** Two places that are nearer to each other than to the highways, `gapsM` in all, are joined by minor roads. */
export function localTravel(graph: Graph, from: LatLon, to: LatLon, gapsM: number): Travel | null {
  const apartM = distanceM(from, to);
  return apartM <= gapsM && waterBetweenM(graph, from, to) === 0 ? gapTravel(apartM) : null;
}

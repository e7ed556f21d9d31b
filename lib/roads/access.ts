import { distanceM, type LatLon } from '../geo/point';
import { Flag, type Graph } from './graph';
import { visitRoadsNear } from './nearby';
import type { Snap } from './shape';
import { gapTravel, type Travel } from './travel';
import { overlandM } from './water';

const FARTHEST_ROAD_M = 40_000;
/** A minor road may join any highway that is about as near as the nearest. */
const RIVAL = { factor: 1.4, extraM: 400 };
const MOST_RIVALS = 4;
/** An island off a city has thousands of roads within reach, all across the water. */
const MOST_TRIED = 30;
/** A place this near a freeway is a pull-off. For any other, this is the way round by an exit. */
const PULL_OFF_M = 150;
const FREEWAY_EXIT_S = 75;
/** Slowing down and parking, so that no stop is free. */
const TURN_OFF_S = 30;
/** A point of the road itself, such as a via, is driven through. */
const ON_ROAD_M = 1;

export interface AccessRoad extends Snap {
  /** The gap, with an allowance for going round water. */
  overlandM: number;
}

/** No road that is farther than this leads to a place whose nearest road is `nearestM` away. */
export const reachOf = (nearestM: number) =>
  Math.min(FARTHEST_ROAD_M, nearestM * RIVAL.factor + RIVAL.extraM);

/** The known roads from which a place may be reached, the nearest first. */
export function accessRoads(graph: Graph, place: LatLon, nearestKnownM = Infinity): AccessRoad[] {
  let roads: AccessRoad[] = [];
  let reachM = reachOf(nearestKnownM);
  let tried = 0;
  visitRoadsNear(graph, place, reachM, (snap) => {
    roads.push(Object.assign(snap, { overlandM: overlandM(graph, snap, place) }));
    reachM = Math.min(reachM, reachOf(roads[roads.length - 1]!.overlandM));
    roads = roads.filter((road) => road.overlandM <= reachM);
    return roads.length < MOST_RIVALS && ++tried < MOST_TRIED ? reachM : -1;
  });
  return roads.sort((a, b) => a.overlandM - b.overlandM);
}

/** An estimate of the drive between a place and a known road with these flags. */
export function accessTravel(gapM: number, flags: number): Travel {
  const travel = gapTravel(gapM);
  if (flags & Flag.freeway && gapM > PULL_OFF_M) travel.durationS += FREEWAY_EXIT_S;
  else if (gapM > ON_ROAD_M) travel.durationS += TURN_OFF_S;
  return travel;
}

/** Two places that are nearer to each other than to the highways, `gapsM` in all, are joined by minor roads. */
export function localTravel(graph: Graph, from: LatLon, to: LatLon, gapsM: number): Travel | null {
  if (distanceM(from, to) > gapsM) return null;
  const apartM = overlandM(graph, from, to);
  return apartM <= gapsM ? gapTravel(apartM) : null;
}

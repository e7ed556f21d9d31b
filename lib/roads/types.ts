import { formatWholeDistance } from '@/lib/format/units';

import type { LatLon, Position } from '../geo/point';
import type { RouteLine } from '../geo/routeLine';

export const MAX_VIAS = 10;
export const MAX_ROUTES = 3;
/** The longest route that a server or a file may give. */
export const MAX_ROUTE_M = 10_000_000;
export const ROUTE_TOO_LONG = `The route is longer than ${formatWholeDistance(MAX_ROUTE_M, 'metric')}.`;
/** No seasonal road is closed in August. */
export const ALL_OPEN_MONTH = 8;

export interface RoadOptions {
  /** The month of the drive, 1 to 12. It decides which seasonal roads are avoided. */
  month: number;
  /** A cancelled call rejects with an error named `AbortError`. */
  signal?: AbortSignal;
}

export interface RouteOptions extends RoadOptions {
  /** Given the fastest route as soon as it is known, which is before the others and its `isScenic`. */
  onFastest?(route: AtlasRoute): void;
}

/** A road that is usually closed from one month to another, both included. */
export interface SeasonalRoad {
  name: string;
  fromMonth: number;
  toMonth: number;
}

export interface RoadScenery {
  /** Length on the atlas's scenic roads. */
  scenicM: number;
  /** The best first. */
  scenicRoads: string[];
  /** Roads that the line uses although they are usually closed that month. */
  closures: SeasonalRoad[];
}

export interface RoadRoute extends RoadScenery {
  /** A six-decimal polyline, from the road nearest the start to the road nearest the destination. */
  geometry: string;
  /** Distance and time include an estimate for the gaps. */
  distanceM: number;
  durationS: number;
  /** The main roads, in driving order: "I-70", "US 191", "Blue Ridge Parkway". */
  roads: string[];
  hasFerry: boolean;
  hasToll: boolean;
  hasUnpaved: boolean;
  entersCanada: boolean;
  /** In a straight line, from each point to the road. */
  startGapM: number;
  destinationGapM: number;
  viaGapsM: number[];
  kind: 'fastest' | 'scenic' | 'other';
  /** True also when the fastest route is itself the scenic one. */
  isScenic: boolean;
  /** Roads that the fastest route would use in another month. */
  avoidedClosures: SeasonalRoad[];
}

export interface AtlasRoute extends RoadRoute {
  source: 'atlas';
}

export interface RoadDrive {
  /** Time and distance include an estimate for the gap. */
  durationS: number;
  distanceM: number;
  /** In a straight line, from the place to the known road that it is reached from. */
  gapM: number;
}

/** `durationS` and `distanceM` are what a visit adds to the drive. */
export interface RoadDetour extends RoadDrive {
  /** Where along the line the detour leaves it. */
  leavesAtM: number;
  /** Equal, within one answer, for places up the same side road. Null for a place reached from the line itself. */
  sideRoad: number | null;
}

export interface RoadStop extends LatLon {
  /** On a road driven twice, this tells the way out from the way back. */
  alongM: number;
}

export interface RoadLeg {
  /** It runs straight between a stop and the nearest known road. */
  path: Position[];
  distanceM: number;
  durationS: number;
}

/** Stops are named by their index. `null` is the line's start as `from`, and its end as `to`. */
export interface LegTable {
  legSeconds(from: number | null, to: number | null): number;
  leg(from: number | null, to: number | null): RoadLeg;
}

export interface Roads {
  /** Starts reading the roads, which are about to be needed. A failure is left for that use to meet. */
  prepare(): void;
  /**
   * Up to three different routes through the start, any vias and the destination, the fastest first.
   * None when roads do not join the points. More than `MAX_VIAS` vias is a `RangeError`.
   */
  routes(points: readonly LatLon[], options: RouteOptions): Promise<AtlasRoute[]>;
  /** What the atlas knows of any six-decimal polyline, such as a server's route. */
  describe(geometry: string, options: RoadOptions): Promise<RoadScenery>;
  /** Null for a place on an island, behind a closed road or far from any known road. */
  detours(line: RouteLine, points: readonly LatLon[], options: RoadOptions): Promise<(RoadDetour | null)[]>;
  /** One way, from a point. Null as for `detours`. */
  driveTimes(from: LatLon, points: readonly LatLon[], options: RoadOptions): Promise<(RoadDrive | null)[]>;
  /** From the line's start, through the stops in the order given, to its end, keeping to the line between them. */
  legs(
    line: RouteLine,
    routeDurationS: number,
    stops: readonly RoadStop[],
    options: RoadOptions,
  ): Promise<RoadLeg[]>;
  /** The same legs for any order or choice of the candidates, with no more searching. */
  legTable(
    line: RouteLine,
    routeDurationS: number,
    candidates: readonly RoadStop[],
    options: RoadOptions,
  ): Promise<LegTable>;
  /** The fewest waypoints, at most `max`, that make the fastest way follow the path. */
  shapingPoints(path: readonly Position[], options: RoadOptions & { max: number }): Promise<LatLon[]>;
}

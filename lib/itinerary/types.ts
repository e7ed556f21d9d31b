import type { MeasuredPlace } from '@/lib/discovery/types';
import type { Position } from '@/lib/geo/point';
import type { AccessPoint, Route, Spot } from '@/lib/places/types';
import type { RoadLeg, RoadStop, Roads } from '@/lib/roads/types';

export interface ItineraryStop {
  id: string;
  place: MeasuredPlace;
  /** Absent for the place's usual stay. */
  stayS?: number;
  /** A skipped stop is not driven to. */
  outcome?: 'visited' | 'skipped' | null;
  /** Its parking, when that is known. */
  access?: AccessPoint | null;
}

/** Where a day ends. */
export interface Overnight extends Spot {
  alongRouteM: number;
}

/** All that an itinerary depends on. */
export interface DrivePlan<Stop extends ItineraryStop = ItineraryStop> {
  roads: Pick<Roads, 'legTable' | 'legs'>;
  route: Route;
  /** 1 to 12. Detours avoid the roads that are usually closed then. */
  month: number;
  stops: readonly Stop[];
  vias?: readonly Spot[];
  overnights?: readonly Overnight[];
  signal?: AbortSignal;
}

export interface Waypoint extends RoadStop {
  /** A stop's own id. */
  id: string;
  kind: 'start' | 'stop' | 'via' | 'overnight' | 'destination';
  /** Empty for the two ends. */
  name: string;
  state?: string | null;
  stayS: number;
}

export interface Leg extends RoadLeg {
  from: Waypoint;
  to: Waypoint;
}

/** Times are what the clocks there show, as the UTC time with the same figures. */
export interface LegTimes {
  departure: number;
  arrival: number;
  /** How far the clocks go forward on the way, by time zone or daylight saving. */
  clockChangeS: number;
  /** For a stop that is not seen by daylight. `sunAt` is that sunrise or sunset, and null in the polar night. */
  darkness?: { kind: 'beforeSunrise' | 'afterSunset' | 'duringStay'; sunAt: number | null };
}

export interface TimedLeg extends Leg {
  /** Absent without a departure time. */
  times?: LegTimes;
}

export interface Itinerary {
  /** From the start to the destination, so never none. */
  legs: Leg[];
  /** The whole drive, to draw. */
  path: Position[];
  distanceM: number;
  driveS: number;
  stayS: number;
  /** The spare time that the stops take: their extra driving and their stays. */
  extraS: number;
}

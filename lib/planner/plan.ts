import type { Scope } from '@/lib/discovery/types';
import type { AccessPoint, Place, Route } from '@/lib/places/types';

import type { Trip } from './trip';

/** A stop that comes along from an earlier Quest or a file. */
export interface PlannedStop {
  place: Place;
  /** Where Navigate leads, as on a Quest's stop. */
  access?: AccessPoint | null;
  declinedAccess?: AccessPoint;
  stayS?: number;
  note?: string;
}

/** All that starting a Quest needs. */
export interface Plan extends Trip, Scope {
  /** `2027-01-31` */
  startDate: string;
  routes: Route[];
  chosenRoute: number;
  stops: readonly PlannedStop[];
  /** Null for the default name. */
  name: string | null;
}

/** What fills the planner: a Quest, a great drive or a file. */
export interface PlanSource
  extends
    Pick<Trip, 'start' | 'destination'>,
    Partial<Pick<Plan, 'vias' | 'categories' | 'rangeMiles' | 'startDate' | 'stops' | 'name'>> {
  /** Offered in place of the routers' routes, until the trip changes. */
  route?: Route;
  /** Route Choice opens on the scenic route, not the fastest. */
  prefersScenic?: boolean;
}

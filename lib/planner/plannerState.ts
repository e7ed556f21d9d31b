import { sort } from 'd3-array';

import type { Scope } from '@/lib/discovery/types';
import { monthOf } from '@/lib/format/time';
import { lineOf } from '@/lib/geo/routeLine';
import type { Route } from '@/lib/places/types';

import type { RouteFailure } from './findRoutes';
import type { Plan } from './plan';
import { toTrip, type TripForm } from './trip';

/** A shorter route would read "0.0 mi". */
const SHORTEST_ROUTE_M = 100;

/** All that decides the routes. */
export interface RouteRequest extends TripForm {
  /** Null for today, whichever day that is. */
  startDate: string | null;
}

export interface PlannerState extends RouteRequest, Scope, Pick<Plan, 'stops' | 'name'> {
  routes: Route[];
  /** The routes known while the search goes on. They are to be read, not chosen. */
  earlyRoutes: Route[];
  chosenRoute: number;
  prefersScenic: boolean;
  isRouting: boolean;
  /** The `requestKey` that the routes and the failure answer. */
  answered: string | null;
  /** Together with routes, it means that the server failed and they are the atlas's. */
  failure: RouteFailure | null;
  /** A change that found no route and was taken back, so that the routes before it could stay. */
  refused: { request: RouteRequest; failure: RouteFailure } | null;
}

export function requestOf(state: RouteRequest): RouteRequest {
  const { start, vias, destination, isRoundTrip, viasHome, startDate } = state;
  return { start, vias, destination, isRoundTrip, viasHome, startDate };
}

/** A chosen day that has passed counts as today. */
export function startDay({ startDate }: Pick<RouteRequest, 'startDate'>, today: string): string {
  return startDate !== null && startDate > today ? startDate : today;
}

/** Equal for requests that have the same routes. Null for one that cannot be routed. */
export function requestKey(request: RouteRequest, today: string): string | null {
  const trip = toTrip(request);
  return trip && JSON.stringify([trip, monthOf(startDay(request, today))]);
}

/** The route that is chosen at first. A server's fastest can cross a pass that is usually closed. */
export function firstChoice(routes: readonly Route[], prefersScenic: boolean): number {
  const [best] = sort(
    routes,
    ({ closures }) => closures.length,
    ({ isScenic }) => prefersScenic && !isScenic,
  );
  return best ? routes.indexOf(best) : 0;
}

/** Both ends can lie nearest to one point of a road. */
export const goesNowhere = (route: Route) => lineOf(route).lengthM < SHORTEST_ROUTE_M;

/** Null unless the chosen route is a real drive, and is that of the trip and month now asked for. */
export function planOf(state: PlannerState, today: string): Plan | null {
  const { routes, chosenRoute, categories, rangeMiles, stops, name } = state;
  const [trip, route] = [toTrip(state), routes[chosenRoute]];
  const isCurrent = !state.isRouting && state.answered === requestKey(state, today);
  if (!trip || !route || !isCurrent || goesNowhere(route)) return null;
  return {
    ...trip,
    startDate: startDay(state, today),
    routes,
    chosenRoute,
    categories,
    rangeMiles,
    stops,
    name,
  };
}

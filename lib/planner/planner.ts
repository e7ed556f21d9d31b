import { createStore } from 'zustand/vanilla';

import type { Ground } from '@/lib/discovery/ground';
import { previewRoutes, type RoutePreview } from '@/lib/discovery/preview';
import type { RangeMiles } from '@/lib/discovery/types';
import { formatDay, monthOf } from '@/lib/format/time';
import { distanceM } from '@/lib/geo/point';
import type { Obstacle } from '@/lib/position/types';
import { failureKindOf, type FailureKind } from '@/lib/places/failure';
import { CATEGORIES, type Category, type Route, type Spot } from '@/lib/places/types';
import type { Clock } from '@/lib/time/clock';

import { findRoutes, type Routers } from './findRoutes';

const SAME_PLACE_M = 100;
export const MAX_ROUTES = 3;

export interface PlannerState {
  start: Spot | null;
  destination: Spot | null;
  /** The place that the last route goes through. */
  via: Spot | null;
  categories: readonly Category[];
  rangeMiles: RangeMiles;
  isRouting: boolean;
  /** Of the latest request. When a via fails, the routes already found stay. */
  failure: FailureKind | null;
  routes: Route[];
  chosenRoute: number;
  /** By route. Empty at first; `highlights` stays null until the places arrive, or if they fail. */
  previews: RoutePreview[];
}

/** Why "Find routes" is disabled, or null. */
export function whatIsMissing({ start, destination, via }: PlannerState): string | null {
  if (!start && !destination) return 'Choose a start and a destination.';
  if (!start) return 'Choose a start.';
  if (!destination) return 'Choose a destination.';
  if (!via && isRoundTrip(start, destination)) return 'The start and the destination are the same place.';
  return null;
}

export const isRoundTrip = (start: Spot, destination: Spot) => distanceM(start, destination) < SAME_PLACE_M;

const NO_ROUTES = { isRouting: false, failure: null, routes: [], chosenRoute: 0, previews: [] };
const BLANK: PlannerState = {
  ...NO_ROUTES,
  start: null,
  destination: null,
  via: null,
  categories: CATEGORIES,
  rangeMiles: 15,
};

export function createPlanner({ ground, clock, ...routers }: Routers & { ground: Ground; clock: Clock }) {
  const store = createStore<PlannerState>(() => BLANK);
  let directRoutes: Route[] | null = null;
  /** The end that stands for the phone's position, known by identity so that it survives a swap. */
  let here: Spot | null = null;
  let request = new AbortController();

  function nextRequest() {
    request.abort();
    request = new AbortController();
    return request.signal;
  }

  function setEnds(ends: Partial<PlannerState>) {
    nextRequest();
    directRoutes = null;
    store.setState({ ...NO_ROUTES, via: null, ...ends });
  }

  async function route(knownRoutes: Route[] | null) {
    const state = store.getState();
    const { start, destination, via } = state;
    if (!start || !destination || whatIsMissing(state)) return;
    const signal = nextRequest();
    const through = (...points: Spot[]) =>
      findRoutes(routers, points, { month: monthOf(formatDay(clock.now())), signal });

    function show(routes: Route[], chosenRoute: number, failure: FailureKind | null) {
      store.setState({ ...NO_ROUTES, routes, chosenRoute, failure });
      const onChange = (previews: RoutePreview[]) => store.setState({ previews });
      if (routes.length > 0) void previewRoutes({ ground, routes, scope: state, signal, onChange });
    }

    store.setState({ isRouting: true, failure: null });
    try {
      const direct =
        knownRoutes ?? (isRoundTrip(start, destination) ? [] : await through(start, destination));
      if (signal.aborted) return;
      directRoutes = direct;
      const detours = via ? (await through(start, via, destination)).slice(0, 1) : [];
      if (signal.aborted) return;
      const routes = [...direct.slice(0, MAX_ROUTES - detours.length), ...detours];
      show(routes, via ? routes.length - 1 : 0, null);
    } catch (error) {
      if (signal.aborted) return;
      const { routes, chosenRoute } = store.getState();
      const kept = directRoutes ?? [];
      show(kept, kept[chosenRoute] === routes[chosenRoute] ? chosenRoute : 0, failureKindOf(error));
    }
  }

  return {
    store,
    findRoutes: () => route(null),
    setStart: (start: Spot) => setEnds({ start }),
    startFromHere(position: Spot) {
      here = position;
      setEnds({ start: position });
    },
    /** Moves an end that is the phone's position to where the phone now is. Answers with what prevented it. */
    async followPosition(locate: () => Promise<Spot | Obstacle>): Promise<Obstacle | null> {
      const endAtHere = () =>
        (['start', 'destination'] as const).find((end) => here && store.getState()[end] === here);
      if (!endAtHere()) return null;
      const found = await locate();
      const end = endAtHere();
      if (!end) return null;
      if (typeof found === 'string') return found;
      here = found;
      setEnds({ [end]: found, via: store.getState().via });
      return null;
    },
    setDestination: (destination: Spot) => setEnds({ destination }),
    swap: () => setEnds({ start: store.getState().destination, destination: store.getState().start }),
    reset: () => setEnds(BLANK),
    setRange: (rangeMiles: RangeMiles) => store.setState({ rangeMiles }),
    setCategories(categories: readonly Category[]) {
      if (categories.length > 0) store.setState({ categories });
    },
    chooseRoute: (chosenRoute: number) => store.setState({ chosenRoute }),
    /** Adds a route through the place (null takes it away) and finds the routes again. */
    goVia(via: Spot | null) {
      store.setState({ via });
      return route(directRoutes);
    },
  };
}

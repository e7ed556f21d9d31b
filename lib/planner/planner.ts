import { createStore } from 'zustand/vanilla';

import type { RangeMiles, Scope } from '@/lib/discovery/types';
import { formatDay, monthOf } from '@/lib/format/time';
import { prepareLine } from '@/lib/geo/routeLine';
import type { ServerChoice } from '@/lib/places/serverChoice';
import { CATEGORIES, type Category, type Route, type Spot } from '@/lib/places/types';
import type { Obstacle } from '@/lib/position/types';
import type { Roads } from '@/lib/roads/types';
import { isAbort } from '@/lib/time/abort';
import type { Clock } from '@/lib/time/clock';

import { describeRoute, findRoutes, type Routers } from './findRoutes';
import type { PlanSource } from './plan';
import {
  firstChoice,
  planOf,
  requestKey,
  requestOf,
  startDay,
  type PlannerState,
  type RouteRequest,
} from './plannerState';
import { createRoutesAhead } from './routesAhead';
import {
  isSamePlace,
  pointsOf,
  swapped,
  toForm,
  toTrip,
  withoutVia,
  withRoundTrip,
  withVia,
  withViaMoved,
  type PickedSpot,
  type TripForm,
} from './trip';

const NO_ROUTES = {
  routes: [],
  earlyRoutes: [],
  chosenRoute: 0,
  isRouting: false,
  answered: null,
  failure: null,
  refused: null,
};
const NOTHING_CARRIED = { stops: [], name: null, prefersScenic: false };
const BLANK: PlannerState = {
  ...NO_ROUTES,
  ...NOTHING_CARRIED,
  start: null,
  vias: [],
  destination: null,
  isRoundTrip: false,
  viasHome: [],
  startDate: null,
  categories: CATEGORIES,
  rangeMiles: 15,
};

interface Dependencies extends Routers {
  clock: Clock;
  servers: ServerChoice;
  roads: Routers['roads'] & Pick<Roads, 'prepare'>;
}

export function createPlanner({ clock, ...services }: Dependencies) {
  const store = createStore<PlannerState>(() => BLANK);
  const state = store.getState;
  const ahead = createRoutesAhead(services.roads);
  const routers = { ...services, roads: { ...services.roads, routes: ahead.routes } };
  const today = () => formatDay(clock.now());
  /** The end that stands for the phone's position, known by identity so that it survives a swap. */
  let here: Spot | null = null;
  /** A file's own route, and the trip that it belongs to. */
  let given: { route: Route; trip: string } | null = null;
  /** What the routes on screen were asked for. */
  let routed: RouteRequest | null = null;
  /** The ends between which the vias were chosen. */
  let endsOfVias: (Spot | null)[] = [];
  let running = new AbortController();

  function edit(change: Partial<PlannerState> | null) {
    running.abort();
    store.setState({ ...change, earlyRoutes: [], isRouting: false, refused: null });
  }

  /** With both of their ends replaced, the vias belong to another trip. */
  function setEnd(end: Partial<RouteRequest>) {
    const { start, destination } = { ...state(), ...end };
    const isKept = (old: Spot | null) =>
      !old || [start, destination].some((now) => now && isSamePlace(now, old));
    const vias = endsOfVias.some(isKept) ? null : { vias: [], viasHome: [] };
    edit({ ...NO_ROUTES, ...NOTHING_CARRIED, ...vias, ...end });
  }

  function editVias(change: Partial<PlannerState> & TripForm) {
    endsOfVias = [change.start, change.destination];
    edit(change);
  }

  async function route() {
    const request = requestOf(state());
    const [trip, day] = [toTrip(request), today()];
    if (!trip) return;
    running.abort();
    running = new AbortController();
    const options = { month: monthOf(startDay(request, day)), signal: running.signal };
    store.setState({ isRouting: true, refused: null });
    try {
      const { routes, failure } = await (given?.trip === JSON.stringify(trip)
        ? describeRoute(routers, given.route, options)
        : findRoutes(routers, pointsOf(trip), {
            ...options,
            onEarly: (earlyRoutes) => void (options.signal.aborted || store.setState({ earlyRoutes })),
          }));
      for (const found of routes) await prepareLine(found);
      if (options.signal.aborted) return;
      if (failure && routes.length === 0 && state().routes.length > 0 && routed) {
        const refused = { request, failure };
        store.setState({
          ...routed,
          earlyRoutes: [],
          answered: requestKey(routed, day),
          isRouting: false,
          refused,
        });
        return;
      }
      routed = request;
      const chosenRoute = firstChoice(routes, state().prefersScenic);
      store.setState({ ...NO_ROUTES, routes, chosenRoute, failure, answered: requestKey(request, day) });
    } catch (error) {
      if (!isAbort(error)) throw error;
    }
  }

  routers.servers.onChange(() => edit(NO_ROUTES));

  return {
    store,
    plan: () => planOf(state(), today()),
    /** Does the atlas's part of `findRoutes` while the trip is being looked over. No server hears of it. */
    lookAhead() {
      if (state().start ?? state().destination) services.roads.prepare();
      const [trip, day] = [toTrip(state()), today()];
      const isAsked = state().isRouting || state().answered === requestKey(state(), day);
      if (trip && !isAsked) ahead.begin(pointsOf(trip), monthOf(startDay(state(), day)));
    },
    /** Asks afresh, since the servers may have changed. */
    findRoutes() {
      edit(NO_ROUTES);
      return route();
    },
    /** Catches up with a changed trip or month. If that finds nothing, the change is taken back and the routes stay. */
    async updateRoutes() {
      if (!state().isRouting && state().answered !== requestKey(state(), today())) await route();
    },
    retry() {
      edit(state().refused?.request ?? null);
      return route();
    },
    fill(source: PlanSource) {
      const { vias = [], stops = [], name = null, prefersScenic = false } = source;
      const {
        categories = state().categories,
        rangeMiles = state().rangeMiles,
        startDate = state().startDate,
      } = source;
      const form = toForm({ ...source, vias });
      given = source.route ? { route: source.route, trip: JSON.stringify(toTrip(form)) } : null;
      editVias({ ...NO_ROUTES, ...form, stops, name, prefersScenic, categories, rangeMiles, startDate });
    },
    restore: (form: RouteRequest & Scope) => editVias(form),
    setStart: (start: PickedSpot) => setEnd({ start }),
    setDestination: (destination: PickedSpot) => setEnd({ destination }),
    startFromHere(position: Spot) {
      here = position;
      setEnd({ start: position });
    },
    /** Moves an end that is the phone's position to where the phone now is. Answers with what prevented it. */
    async followPosition(locate: () => Promise<Spot | Obstacle>): Promise<Obstacle | null> {
      const endAtHere = () =>
        (['start', 'destination'] as const).find((end) => here && state()[end] === here);
      if (!endAtHere()) return null;
      const found = await locate();
      const end = endAtHere();
      if (!end) return null;
      if (typeof found === 'string') return found;
      here = found;
      edit({ ...NO_ROUTES, [end]: found });
      return null;
    },
    addVia: (via: PickedSpot) => editVias(withVia(state(), via)),
    removeVia: (via: PickedSpot) => edit(withoutVia(state(), via)),
    moveVia: (via: PickedSpot, step: -1 | 1) => edit(withViaMoved(state(), via, step)),
    swap: () => edit(swapped(state())),
    setRoundTrip: (isRoundTrip: boolean) => edit(withRoundTrip(state(), isRoundTrip)),
    setStartDate: (startDate: string) => edit({ startDate }),
    setRange: (rangeMiles: RangeMiles) => store.setState({ rangeMiles }),
    setCategories(categories: readonly Category[]) {
      if (categories.length > 0) store.setState({ categories });
    },
    chooseRoute: (chosenRoute: number) => store.setState({ chosenRoute }),
    reset() {
      here = given = routed = null;
      ahead.drop();
      edit(BLANK);
    },
  };
}

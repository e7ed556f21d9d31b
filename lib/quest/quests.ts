import { createStore } from 'zustand/vanilla';

import type { MeasuredPlace } from '@/lib/discovery/types';
import type { LatLon } from '@/lib/geo/point';
import { lineOf } from '@/lib/geo/routeLine';
import { isOutdoors } from '@/lib/places/place';
import { unlessUnavailable } from '@/lib/places/unavailable';
import type { AccessPoint, PlaceService, Route } from '@/lib/places/types';
import type { Plan } from '@/lib/planner/plan';
import type { RecordKey } from '@/lib/storage/recordKey';
import { succeeds, type Records } from '@/lib/storage/records';
import type { Clock } from '@/lib/time/clock';
import { FREE_STARTS } from '@/lib/unlock/freeStarts';

import { createArchive } from './archive';
import { askDetour } from './detour';
import { draftQuest } from './draft';
import { middleOfRoute, movedToRoute, routeFacts } from './routeFacts';
import { aimStop, insertByRoute, sortByRoute, type Target } from './stops';
import { questNameSchema, type OpenQuest, type Quest, type Stop } from './types';

export interface QuestsState {
  /** Newest first. A draft is here but not stored. */
  all: Quest[];
  open: OpenQuest | null;
}

export const selectActive = ({ all }: QuestsState) => all.find(({ status }) => status === 'active');
export const selectQuest = (id: string) => (state: QuestsState) => state.all.find((quest) => quest.id === id);

interface Dependencies {
  records: Records;
  places: PlaceService;
  clock: Clock;
  newId: () => string;
  unlock: {
    canStartQuest(): boolean;
    nextFreeStart(): number | null;
    recordFreeStart(count: number): Promise<void>;
  };
}

export function createQuests({ records, places, clock, newId, unlock }: Dependencies) {
  const store = createStore<QuestsState>(() => ({ all: [], open: null }));
  const archive = createArchive(records);
  const find = (id: string) => selectQuest(id)(store.getState());
  const highestFreeStart = () =>
    store.getState().all.reduce((most, { freeStart }) => Math.max(most, freeStart ?? 0), 0);
  let wantedId: string | undefined;
  let activation = Promise.resolve();

  /** Resolves whether the change is stored, which a draft's never is. */
  function change(id: string, patch: (quest: Quest) => Partial<Quest>): Promise<boolean> {
    const before = find(id);
    if (!before) return Promise.resolve(false);
    const quest = { ...before, ...patch(before) };
    store.setState(({ all }) => ({ all: all.map((other) => (other === before ? quest : other)) }));
    return quest.status === 'draft' ? Promise.resolve(false) : succeeds(archive.write(quest));
  }

  const changeStops = (id: string, edit: (stops: Stop[]) => Stop[]) =>
    change(id, ({ stops }) => ({ stops: edit(stops) }));
  const changeStop = (id: string, stopId: string, edit: (stop: Stop) => Stop) =>
    changeStops(id, (stops) => stops.map((stop) => (stop.id === stopId ? edit(stop) : stop)));
  const findStop = (id: string, stopId: string) => find(id)?.stops.find((stop) => stop.id === stopId);

  function close() {
    wantedId = undefined;
    store.setState(({ all }) => ({ open: null, all: all.filter(({ status }) => status !== 'draft') }));
  }

  function remove(id: string) {
    if (wantedId === id) close();
    store.setState(({ all }) => ({ all: all.filter((quest) => quest.id !== id) }));
    return succeeds(archive.remove(id));
  }

  async function dropReplaced() {
    const [, ...replaced] = store.getState().all.filter(({ status }) => status === 'active');
    await Promise.all(replaced.map(({ id }) => remove(id)));
  }

  async function makeActive(id: string, routes: Route[]) {
    const isDraft = () => find(id)?.status === 'draft';
    if (!isDraft() || !(await succeeds(archive.writeRoutes(id, routes))) || !isDraft()) return;
    const freeStart = unlock.nextFreeStart();
    const isStored = await change(id, () => ({ status: 'active', freeStart }));
    if (freeStart) await unlock.recordFreeStart(freeStart);
    // The Quest is in use even if it could not be stored, but the stored one is not given up for it.
    if (isStored) await dropReplaced();
  }

  function show(id: string, routes: Route[]) {
    const quest = find(id);
    const route = quest && routes[quest.routeIndex];
    if (route) store.setState({ open: { id, routes, line: lineOf(route) } });
    return route !== undefined;
  }

  /** A town or an address is driven to as it is, not to some car park near its middle. */
  const accessTo = async (place: MeasuredPlace) =>
    isOutdoors(place) ? unlessUnavailable(places.accessTo(place)) : null;

  /** The real detour to a place of the open Quest, by default to its parking; undefined when it cannot be had. */
  async function detourTo(place: MeasuredPlace, target?: LatLon) {
    const line = store.getState().open?.line;
    if (!line) return undefined;
    const end = target ?? (await accessTo(place)) ?? place;
    return unlessUnavailable(askDetour(places, line, place, end));
  }

  /** Stores whichever of its parking and its detour the stop still lacks. */
  async function lookUpStop(id: string, stopId: string) {
    const asked = findStop(id, stopId);
    if (asked && asked.access === undefined) {
      const access = await accessTo(asked.place);
      // The user may have chosen a target in the meantime.
      if (access !== undefined && findStop(id, stopId)?.access === undefined)
        await changeStop(id, stopId, (stop) => ({ ...stop, access }));
    }
    const stop = findStop(id, stopId);
    if (!stop || stop.detour || wantedId !== id) return;
    const detour = await detourTo(stop.place, stop.access ?? stop.place);
    // Another route replaces the stop's place, and another target its access.
    const latest = findStop(id, stopId);
    if (detour && latest?.place === stop.place && latest.access === stop.access)
      await changeStop(id, stopId, (current) => ({ ...current, detour }));
  }

  /** A draft is saved with its routes, and finds its places when it is next opened. */
  async function save(id: string, typedName: string) {
    const name = questNameSchema.parse(typedName);
    const { open } = store.getState();
    const isDraft = open?.id === id && find(id)?.status === 'draft';
    if (isDraft && !(await succeeds(archive.writeRoutes(id, open.routes)))) return false;
    return change(id, ({ status }) => ({ name, status: status === 'completed' ? status : 'saved' }));
  }

  return {
    store,
    remove,
    detourTo,
    lookUpStop,

    async load() {
      const all = await archive.readAll();
      store.setState({ all: all.sort((a, b) => b.createdAt - a.createdAt) });
      // A kill may have cut a start short, before it was charged or had replaced the Quest before it.
      await unlock.recordFreeStart(highestFreeStart());
      await dropReplaced();
    },

    /**
     * Opens a draft and returns its id, or null when no free start is left. Only when its first places
     * arrive does it become active, use a start and replace the active Quest.
     */
    start(plan: Plan): string | null {
      const { start, destination, routes, chosenRoute } = plan;
      const route = routes[chosenRoute];
      // The last free Quest counts from the moment it is active, even while its charge is being written.
      const isSpent = unlock.nextFreeStart() !== null && highestFreeStart() >= FREE_STARTS;
      if (!start || !destination || !route || isSpent || !unlock.canStartQuest()) return null;
      close();
      const facts = routeFacts(route, chosenRoute);
      const quest = draftQuest({ ...plan, start, destination }, facts, newId(), clock.now());
      wantedId = quest.id;
      store.setState(({ all }) => ({ all: [quest, ...all] }));
      show(quest.id, routes);
      return quest.id;
    },

    /** Fills `open`. False when there is no such Quest to open. */
    async open(id: string): Promise<boolean> {
      if (store.getState().open?.id === id) return true;
      const quest = find(id);
      if (!quest) return false;
      close();
      wantedId = id;
      const routes = await archive.readRoutes(quest);
      return wantedId !== id || store.getState().open?.id === id || show(id, routes);
    },

    /** Call on leaving Discoveries: a Quest that never got its places is dropped. */
    abandonDraft() {
      if (wantedId && find(wantedId)?.status === 'draft') close();
    },

    /** Makes the open draft active, which uses its free start. Any further call changes nothing. */
    activate(id: string): Promise<void> {
      const { open } = store.getState();
      if (open?.id === id) activation = activation.then(() => makeActive(id, open.routes));
      return activation;
    },

    update: (id: string, patch: Partial<Quest>) => change(id, () => patch),

    /** A record that is removed with its Quest. */
    readPart: archive.readPart,
    /** Resolves whether it is stored. A draft or a deleted Quest stores nothing. */
    writePart: async <T>(id: string, part: RecordKey<T>, value: T) =>
      (find(id)?.status ?? 'draft') !== 'draft' && succeeds(archive.writePart(id, part, value)),

    switchRoute(id: string, routeIndex: number) {
      const { open } = store.getState();
      const route = open?.id === id ? open.routes[routeIndex] : undefined;
      if (!open || !route) return;
      void change(id, (quest) => movedToRoute(quest, route, routeIndex));
      show(id, open.routes);
    },

    /** For a Quest that `open` could not read: a new route through the middle of the old one. May fail as `routes` does. */
    async replaceRoute(id: string) {
      const asked = find(id);
      if (!asked) return;
      const middle = middleOfRoute(asked);
      const [route] = await places.routes([asked.start, ...(middle ? [middle] : []), asked.destination]);
      const sound = await archive.readRoutes(asked);
      if (!route || !find(id) || !(await succeeds(archive.removeFindings(id)))) return;
      const routes = [...sound, route];
      // The route goes last, so that after a kill the stops are never read against a route they were not measured on.
      await change(id, (quest) => ({
        ...movedToRoute(quest, route, sound.length),
        routeCount: routes.length,
      }));
      await succeeds(archive.writeRoutes(id, routes));
      if (wantedId === id) show(id, routes);
    },

    /** Adds the place as a stop, or removes it if it is one. */
    toggleStop(id: string, place: MeasuredPlace) {
      if (find(id)?.stops.some((stop) => stop.place.id === place.id)) {
        return changeStops(id, (stops) => stops.filter((stop) => stop.place.id !== place.id));
      }
      const stop = { id: newId(), place, outcome: null, ...(!isOutdoors(place) && { access: null }) };
      const added = changeStops(id, (stops) => insertByRoute(stops, stop));
      void lookUpStop(id, stop.id);
      return added;
    },
    /** For a drag, a removal and its undo. */
    setStops: (id: string, stops: Stop[]) => changeStops(id, () => stops),
    sortStops: (id: string) => changeStops(id, sortByRoute),
    setOutcome: (id: string, stopId: string, outcome: Stop['outcome']) =>
      changeStop(id, stopId, (stop) => ({ ...stop, outcome })),
    /** Chooses whether Navigate leads to the stop's parking, `access`, or to the place itself. */
    setTarget(id: string, stopId: string, target: Target, access: AccessPoint) {
      const changed = changeStop(id, stopId, (stop) => aimStop(stop, target, access));
      void lookUpStop(id, stopId);
      return changed;
    },

    /** `name` must pass `questNameSchema`. */
    save,
    complete: (id: string) =>
      change(id, ({ status }) =>
        status === 'draft' ? {} : { status: 'completed', completedAt: clock.now() },
      ),

    async deleteAll() {
      close();
      store.setState({ all: [] });
      await activation;
      await archive.removeEverything();
    },
  };
}

export type Quests = ReturnType<typeof createQuests>;

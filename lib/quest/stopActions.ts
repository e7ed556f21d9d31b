import { shallow } from 'zustand/vanilla/shallow';

import { measurePlace } from '@/lib/discovery/measurePlace';
import type { MeasuredPlace } from '@/lib/discovery/types';
import { lineOf } from '@/lib/geo/routeLine';
import type { PlaceInState } from '@/lib/places/target';

import { onPass, otherPass, passBetween } from './passes';
import type { QuestRoutes } from './questRoutes';
import type { QuestStore } from './questStore';
import { findStopAt, insertByRoute, newStop } from './stops';
import { MAX_STOPS, stopSchema, type Stop } from './types';
import { undoStep } from './undo';

const MAX_UNDO_STEPS = 50;
const stopPatchSchema = stopSchema.partial();

/** `closed`: the Quest is completed or gone. `noRoute`: its route could not be read. */
export type AddOutcome = 'added' | 'full' | 'closed' | 'noRoute';

interface Dependencies {
  newId: () => string;
  routesOf: QuestRoutes['routesOf'];
  activate(id: string): unknown;
  onAdded(id: string, stopId: string): unknown;
}

/** Every change shows at once. A boolean result says whether it is stored. */
export function createStopActions(quests: QuestStore, { newId, routesOf, activate, onAdded }: Dependencies) {
  const { store, findEditable } = quests;
  /** Stops that were put in by their mile, and that nobody has checked by road or moved since. */
  const unplacedStopIds = new Set<string>();
  const stopsOf = (id: string) => findEditable(id)?.stops ?? [];
  const stepsOf = (id: string) => store.getState().undoSteps.filter(({ questId }) => questId === id);

  /** With a `message`, such as "Added 4 stops", the change can be undone. More than `MAX_STOPS` are refused. */
  async function setStops(id: string, stops: Stop[], message?: string): Promise<boolean> {
    const before = findEditable(id)?.stops;
    if (!before || stops.length > Math.max(MAX_STOPS, before.length)) return false;
    if (message) {
      const step = { questId: id, message, before, after: stops };
      store.setState({ undoSteps: [...stepsOf(id), step].slice(-MAX_UNDO_STEPS) });
    }
    // A draft is dropped on leaving, and its stops would go with it.
    if (stops.length > 0) activate(id);
    return quests.edit(id, { stops });
  }

  /** Adding a place again brings its stop back as it was, note and all, and drops the removal's undo step. */
  function takeRemovedStop(id: string, placeId: string): Stop | undefined {
    const steps = stepsOf(id);
    for (const step of steps) {
      const stop = findStopAt(step.before, placeId);
      const others = step.before.filter((other) => other !== stop);
      if (!stop || !shallow<readonly Stop[]>(others, step.after)) continue;
      store.setState({ undoSteps: steps.filter((other) => other !== step) });
      return stop;
    }
    return undefined;
  }

  /** For a place that is measured against this Quest's route. A place is a stop only once. */
  async function addStop(id: string, place: MeasuredPlace): Promise<AddOutcome> {
    const stops = findEditable(id)?.stops;
    if (!stops) return 'closed';
    if (findStopAt(stops, place.id)) return 'added';
    if (stops.length >= MAX_STOPS) return 'full';
    const stop = takeRemovedStop(id, place.id) ?? newStop(newId(), place);
    unplacedStopIds.add(stop.id);
    const storing = setStops(id, insertByRoute(stops, stop));
    onAdded(id, stop.id);
    await storing;
    return 'added';
  }

  return {
    setStops,
    addStop,
    unplacedStopIds,

    /** For any other place, and for a Quest that is not open. */
    async measureAndAddStop(id: string, place: PlaceInState): Promise<AddOutcome> {
      const quest = findEditable(id);
      if (!quest) return 'closed';
      const routes = await routesOf(quest).catch(() => []);
      const route = routes[(findEditable(id) ?? quest).routeIndex];
      return route ? addStop(id, measurePlace(place, lineOf(route), route.distanceM)) : 'noRoute';
    },

    /** A stop that is not in the Quest yet, for `setStops`. */
    createStop: (place: MeasuredPlace) => newStop(newId(), place),

    async removeStop(id: string, stopId: string): Promise<boolean> {
      const stop = stopsOf(id).find((each) => each.id === stopId);
      const others = stopsOf(id).filter((other) => other !== stop);
      return stop !== undefined && setStops(id, others, `Removed ${stop.place.name}`);
    },

    async changeStop(id: string, stopId: string, patch: Partial<Omit<Stop, 'id'>>): Promise<boolean> {
      // A value that the schema refuses would make the stored Quest unreadable.
      stopPatchSchema.parse(patch);
      const stops = stopsOf(id).map((stop) => (stop.id === stopId ? { ...stop, ...patch } : stop));
      return !shallow(stops, stopsOf(id)) && setStops(id, stops);
    },

    /** On a road that the open Quest drives twice, the stop takes the pass that suits its new neighbours. */
    async moveStop(id: string, stopId: string, position: number): Promise<boolean> {
      const { open } = store.getState();
      const quest = findEditable(id);
      const stop = quest?.stops.find((each) => each.id === stopId);
      if (!quest || !stop || open?.id !== id) return false;
      if (!quest.stops[position] || quest.stops[position] === stop) return false;
      unplacedStopIds.delete(stopId);
      const others = quest.stops.filter((other) => other !== stop);
      const alongM = passBetween(open.line, stop.place, others[position - 1]?.place, others[position]?.place);
      const moved = alongM === stop.place.alongRouteM ? stop : onPass(stop, alongM, quest, open.line);
      return setStops(id, others.toSpliced(position, 0, moved));
    },

    /** On a road that the open Quest drives twice, moves the stop between the way out and the way back. */
    async switchPass(id: string, stopId: string): Promise<boolean> {
      const { open } = store.getState();
      const quest = findEditable(id);
      const stop = quest?.stops.find((each) => each.id === stopId);
      const pass = stop && open?.id === id && otherPass(open.line, stop.place);
      if (!quest || !pass) return false;
      const moved = onPass(stop, pass.alongM, quest, open.line);
      const others = quest.stops.filter((other) => other !== stop);
      return setStops(id, insertByRoute(others, moved), `Moved ${stop.place.name} to the way ${pass.way}`);
    },

    /** Takes back the latest removal or bulk change. */
    async undo(id: string): Promise<boolean> {
      const steps = stepsOf(id);
      const step = steps.pop();
      if (!step) return false;
      store.setState({ undoSteps: steps });
      return quests.edit(id, { stops: undoStep(stopsOf(id), step) });
    },

    dismissUndo: () => store.setState({ undoSteps: [] }),
  };
}

export type StopActions = ReturnType<typeof createStopActions>;

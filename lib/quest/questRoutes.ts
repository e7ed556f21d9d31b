import { least } from 'd3-array';

import { monthOf } from '@/lib/format/time';
import { lineOf, prepareLine } from '@/lib/geo/routeLine';
import type { Route } from '@/lib/places/types';
import { findRoutes, type RouteFailure, type Routers } from '@/lib/planner/findRoutes';

import type { QuestStore } from './questStore';
import { middleOfRoute, movedToRoute } from './routeFacts';
import type { Quest } from './types';

/** The route most like the one that the Quest had, of which only its outline is left. */
async function findRouteAgain(routers: Routers, quest: Quest) {
  const { start, vias, destination, startDate } = quest;
  const middle = middleOfRoute(quest);
  const through = vias.length === 0 && middle ? [middle] : vias;
  const { routes, failure } = await findRoutes(routers, [start, ...through, destination], {
    month: monthOf(startDate),
  });
  const route = least(routes, (each) => (middle ? lineOf(each).locate(middle).offM : 0));
  return { route: route && { ...route, viaGapsM: route.viaGapsM.slice(0, vias.length) }, failure };
}

/** Opens a Quest with its routes, and changes which of them it follows. */
export function createQuestRoutes(quests: QuestStore, routers: Routers) {
  const { store, archive, find } = quests;
  let wantedId: string | undefined;

  /** A draft does not outlive its screen. */
  function close() {
    wantedId = undefined;
    store.setState(({ all }) => ({ open: null, all: all.filter(({ status }) => status !== 'draft') }));
  }

  function show(id: string, routes: Route[]): boolean {
    const route = routes[find(id)?.routeIndex ?? -1];
    wantedId = id;
    if (route) store.setState({ open: { id, routes, line: lineOf(route) } });
    return route !== undefined;
  }

  async function routesOf(quest: Quest): Promise<Route[]> {
    const { open } = store.getState();
    return open?.id === quest.id ? open.routes : quests.queue.add(() => archive.readRoutes(quest));
  }

  return {
    close,
    show,
    routesOf,

    /** False when there is no such Quest or its route is damaged. Rejects when the device cannot be read. */
    async open(id: string): Promise<boolean> {
      if (store.getState().open?.id === id) return true;
      const quest = find(id);
      if (!quest) return false;
      close();
      wantedId = id;
      const routes = await routesOf(quest);
      const route = routes[quest.routeIndex];
      if (route) await prepareLine(route);
      return wantedId !== id || store.getState().open?.id === id || show(id, routes);
    },

    switchRoute(id: string, routeIndex: number) {
      const { open } = store.getState();
      const quest = quests.findEditable(id);
      const route = open?.routes[routeIndex];
      if (open?.id !== id || !quest || !route || routeIndex === quest.routeIndex) return;
      void quests.edit(id, movedToRoute(quest, route, routeIndex));
      // Undo would bring back stops that were measured on the other route.
      store.setState({ undoSteps: [] });
      show(id, open.routes);
    },

    /** For a Quest whose route is damaged. Resolves null once it has a new one, or else why not. */
    async replaceRoute(id: string): Promise<RouteFailure | 'notStored' | null> {
      const asked = find(id);
      if (!asked) return null;
      const { route, failure } = await findRouteAgain(routers, asked);
      if (!route) return failure;
      const sound = await routesOf(asked);
      const routeIndex = sound.length;
      const isStored = await quests.commit(id, (quest) => ({
        // History keeps the miles and stops as they were driven.
        ...(quest.status === 'completed' ? { routeIndex } : movedToRoute(quest, route, routeIndex)),
        routeCount: routeIndex + 1,
      }));
      if (!isStored) return 'notStored';
      await archive.removeFindings(id);
      // The route goes last, so that a kill cannot leave the stops beside a route they were not measured on.
      await quests.writeInTurn(id, () => archive.writeRoutes(id, [route], routeIndex));
      if (wantedId === id) show(id, [...sound, route]);
      return null;
    },
  };
}

export type QuestRoutes = ReturnType<typeof createQuestRoutes>;

import { shallow } from 'zustand/vanilla/shallow';

import { planItinerary } from '@/lib/itinerary/itinerary';
import { placeByRoad } from '@/lib/itinerary/order';
import { roundTravel } from '@/lib/roads/travel';
import type { Roads } from '@/lib/roads/types';
import { isAbort } from '@/lib/time/abort';
import { yieldToScreen } from '@/lib/time/slices';

import { drivePlanOf } from './drivePlan';
import { selectQuest, type Quests } from './quests';
import type { Quest } from './types';

const inputsOf = ({ stops, routeIndex, startDate, overnights }: Quest) => [
  stops,
  routeIndex,
  startDate,
  overnights,
];

/** After each change to a Quest's drive, puts new stops in their place by road and stores the new totals. */
export function createQuestTotals({ quests, roads }: { quests: Quests; roads: Roads }) {
  const running = new Map<string, { cancel: AbortController; done: Promise<void> }>();

  async function refresh(quest: Quest, signal: AbortSignal) {
    const { id, stops, overnights = [] } = quest;
    let totals: Quest['totals'];
    if (stops.length + overnights.length > 0) {
      const route = (await quests.routesOf(quest))[quest.routeIndex];
      if (!route) return;
      const plan = { ...drivePlanOf(roads, quest, route), signal };
      for (const stop of stops.filter((each) => quests.unplacedStopIds.has(each.id))) {
        const placed = await placeByRoad(plan, stop.id);
        if (signal.aborted) return;
        quests.unplacedStopIds.delete(stop.id);
        // Changing the stops runs `refresh` again.
        if (placed) return void quests.setStops(id, placed);
      }
      const { distanceM, driveS } = await planItinerary(plan);
      totals = roundTravel({ distanceM, durationS: driveS });
    }
    const stored = selectQuest(id)(quests.store.getState())?.totals;
    if (!signal.aborted && !shallow(stored, totals)) await quests.update(id, { totals });
  }

  function start(quest: Quest) {
    running.get(quest.id)?.cancel.abort();
    const cancel = new AbortController();
    // Not at once: listeners may not change the store, and a route switch is two changes.
    const done = yieldToScreen()
      .then(() => refresh(quest, cancel.signal))
      .catch((error: unknown) => {
        if (!isAbort(error)) console.warn('The totals of a Quest cannot be worked out', error);
      })
      .finally(() => cancel.signal.aborted || running.delete(quest.id));
    running.set(quest.id, { cancel, done });
  }

  quests.store.subscribe((state, before) => {
    const earlier = new Map(before.all.map((quest) => [quest.id, quest]));
    for (const quest of state.all) {
      const old = earlier.get(quest.id) ?? quest;
      const wasOpened = state.open !== before.open && state.open?.id === quest.id;
      const hasChanged = old !== quest && !shallow(inputsOf(old), inputsOf(quest));
      if (quest.status !== 'completed' && (wasOpened || hasChanged)) start(quest);
    }
  });

  return {
    /** Resolves once every Quest's totals are those of its stops. */
    async settled() {
      while (running.size > 0) await Promise.all([...running.values()].map(({ done }) => done));
    },
  };
}

import { createStore } from 'zustand/vanilla';

import type { Ground } from '@/lib/discovery/ground';
import { NO_FINDINGS, NOT_RUNNING } from '@/lib/discovery/search';
import type { Scope } from '@/lib/discovery/types';
import type { PlaceService } from '@/lib/places/types';

import { selectQuest, type Quests } from '../quests';
import type { OpenQuest } from '../types';
import { followQuest, type QuestSearch } from './followQuest';
import { FINDINGS_PART } from './storedPlaces';

interface Dependencies {
  quests: Pick<Quests, 'store' | 'activate' | 'update' | 'readPart' | 'writePart'>;
  ground: Ground;
  places: PlaceService;
}

/** The places along whichever Quest is open. */
export function createQuestSearch({ quests, ground, places }: Dependencies) {
  const store = createStore(() => ({ findings: NO_FINDINGS, progress: NOT_RUNNING }));
  let search: QuestSearch | undefined;

  async function follow(open: OpenQuest) {
    const { id, line } = open;
    const stored = await quests.readPart(id, FINDINGS_PART);
    const find = () => selectQuest(id)(quests.store.getState());
    const quest = find();
    if (!quest || quests.store.getState().open !== open) return;
    search = followQuest({
      ground,
      places,
      line,
      stored: stored?.routeIndex === quest.routeIndex ? stored : undefined,
      getQuest: () => find() ?? quest,
      onChange: (findings, progress) => store.setState({ findings, progress }),
      onFindings: (findings) =>
        void quests.activate(id).then(() => quests.writePart(id, FINDINGS_PART, findings)),
      onStateAnswer: (placeId, state) =>
        void quests.update(id, { stateAnswers: { ...find()?.stateAnswers, [placeId]: state } }),
    });
  }

  quests.store.subscribe(({ open }, before) => {
    if (open === before.open) return;
    search?.stop();
    search = undefined;
    store.setState({ findings: NO_FINDINGS, progress: { ...NOT_RUNNING, isRunning: open !== null } });
    if (open) void follow(open);
  });

  return {
    store,
    cancel: () => search?.cancel(),
    retry: () => search?.retry(),
    /** Searches this stretch of the route before the rest. */
    searchFirst: (fromM: number, toM: number) => search?.favour([fromM, toM]),
    setScope(id: string, { rangeMiles, categories }: Scope) {
      if (categories.length === 0) return;
      void quests.update(id, { rangeMiles, categories: [...categories] });
      search?.rescope();
    },
  };
}

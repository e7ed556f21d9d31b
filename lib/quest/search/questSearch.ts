import { createStore } from 'zustand/vanilla';

import { NO_FILTER } from '@/lib/discovery/filter';
import { NO_FINDINGS } from '@/lib/discovery/knowledge';
import type { PlaceRepository } from '@/lib/discovery/placeRepository';
import { NOT_RUNNING, searchPlaces, type Search } from '@/lib/discovery/search';
import type { Discovery, Filter, Findings, Scope, SearchProgress, Stretch } from '@/lib/discovery/types';
import { monthOf } from '@/lib/format/time';
import type { RouteLine } from '@/lib/geo/routeLine';
import type { Guide } from '@/lib/places/atlas/guide';
import type { Roads } from '@/lib/roads/types';
import type { Clock } from '@/lib/time/clock';

import { selectQuest, type Quests } from '../quests';
import type { Quest } from '../types';
import { createStoredPlaces } from './storedPlaces';

const STORE_EVERY_MS = 3000;

interface Dependencies {
  quests: Pick<Quests, 'store' | 'activate' | 'update' | 'readPart' | 'writePart'>;
  repository: PlaceRepository;
  guide: Guide;
  roads: Roads;
  clock: Clock;
}

interface QuestSearchState {
  findings: Findings;
  progress: SearchProgress;
  filter: Filter;
}

const scopeOf = ({ rangeMiles, categories }: Quest): Scope => ({ rangeMiles, categories });
const isSameScope = (a: Scope, b: Scope) =>
  a.rangeMiles === b.rangeMiles && a.categories.join() === b.categories.join();

/** The places along whichever Quest is open. It follows that Quest's route, range, categories and month. */
export function createQuestSearch({ quests, repository, guide, roads, clock }: Dependencies) {
  const store = createStore<QuestSearchState>(() => ({
    findings: NO_FINDINGS,
    progress: NOT_RUNNING,
    filter: NO_FILTER,
  }));
  let followed: { quest: Quest; line: RouteLine; search: Search } | undefined;

  function searchAlong(quest: Quest, line: RouteLine): Search {
    const { id } = quest;
    const latest = () => selectQuest(id)(quests.store.getState()) ?? quest;
    const stored = createStoredPlaces(quests, latest);
    let lastStored = { at: -Infinity, state: '' };
    let activation: Promise<void> | undefined;

    async function keep({ counts }: Findings, { isRunning, unsearched, oldestAnswerAt }: SearchProgress) {
      const [scope, server] = [scopeOf(latest()), repository.server()];
      // A start that shows no place is free.
      if (latest().status === 'draft' && counts.inScope > 0)
        await (activation ??= quests.activate(id).finally(() => (activation = undefined)));
      if (!server || oldestAnswerAt === null || latest().status === 'draft') return;
      const isComplete = !isRunning && unsearched.length === 0;
      const state = JSON.stringify([scope, server, counts.inScope, isComplete]);
      const isDue =
        state !== lastStored.state && (!isRunning || clock.now() - lastStored.at > STORE_EVERY_MS);
      if (!isDue || stored.source.answers({ scope, filter: NO_FILTER }, server)) return;
      lastStored = { at: clock.now(), state };
      await stored.store(search, scope, server, isComplete);
    }

    const search = searchPlaces({
      line,
      guide,
      repository,
      stored: stored.source,
      scope: scopeOf(quest),
      routeDistanceM: quest.routeDistanceM,
      drive: { roads, month: monthOf(quest.startDate) },
      keptIds: () => latest().stops.map(({ place }) => place.id),
      stateAnswers: {
        read: () => latest().stateAnswers,
        write: (stateAnswers) => void quests.update(id, { stateAnswers }),
      },
      onChange(findings, progress) {
        store.setState({ findings, progress });
        void keep(findings, progress);
      },
    });
    return search;
  }

  quests.store.subscribe((state) => {
    const { open } = state;
    const quest = open && selectQuest(open.id)(state);
    const before = followed;
    if (
      quest &&
      quest.id === before?.quest.id &&
      open.line === before.line &&
      monthOf(quest.startDate) === monthOf(before.quest.startDate)
    ) {
      followed = { ...before, quest };
      if (!isSameScope(quest, before.quest)) before.search.setScope(scopeOf(quest));
    } else if (quest || before) {
      before?.search.stop();
      followed = quest ? { quest, line: open.line, search: searchAlong(quest, open.line) } : undefined;
      store.setState({
        findings: NO_FINDINGS,
        filter: NO_FILTER,
        progress: { ...NOT_RUNNING, isRunning: followed !== undefined },
      });
    }
  });

  return {
    store,
    cancel: () => followed?.search.cancel(),
    retry: () => followed?.search.retry(),
    /** Asks the server for this stretch of the route before the rest. */
    searchFirst: (stretch: Stretch) => followed?.search.searchFirst(stretch),
    setScope(id: string, { rangeMiles, categories }: Scope) {
      const isCompleted = selectQuest(id)(quests.store.getState())?.status === 'completed';
      if (categories.length > 0 && !isCompleted)
        void quests.update(id, { rangeMiles, categories: [...categories] });
    },
    /** The store has the new findings when this returns. */
    setFilter(change: Partial<Filter>) {
      const filter = { ...store.getState().filter, ...change };
      store.setState({ filter });
      followed?.search.setFilter(filter);
    },
    /** The open Quest's best places, by default unfiltered, each with its detour. It does not wait for a server. */
    candidates: async (filter?: Filter): Promise<Discovery[]> =>
      (await followed?.search.candidates(filter)) ?? [],
  };
}

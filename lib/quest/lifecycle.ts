import { max } from 'd3-array';

import type { Plan } from '@/lib/planner/plan';
import { succeeds } from '@/lib/storage/records';
import type { Clock } from '@/lib/time/clock';
import type { Unlock } from '@/lib/unlock/unlock';

import { draftQuest, isSameDrive } from './draft';
import type { QuestRoutes } from './questRoutes';
import type { QuestStore } from './questStore';
import { questNameSchema, type Quest } from './types';

/** The same drive started again within this time is a double tap. */
const DOUBLE_START_MS = 1000;

export interface LifecycleDependencies {
  clock: Pick<Clock, 'now'>;
  newId: () => string;
  removeSharedFiles?: () => void;
  unlock: Pick<Unlock, 'canStartQuest' | 'takeFreeStart' | 'recordFreeStart'>;
}

/** Draft, active, saved, completed and deleted. */
export function createLifecycle(
  quests: QuestStore,
  routes: QuestRoutes,
  { clock, newId, unlock, removeSharedFiles }: LifecycleDependencies,
) {
  const { store, archive, queue, find } = quests;
  /** Each Save or Complete that was asked for. Its Quest is never replaced, even if the write failed. */
  const askedToKeep = new Map<string, (quest: Quest) => Partial<Quest>>();
  const activeQuests = () => store.getState().all.filter(({ status }) => status === 'active');

  /** The ids of the Quests that give way to a new active one. They stay on the device until it is stored. */
  function retire(quest: Quest): string[] {
    const patchOf = askedToKeep.get(quest.id);
    if (patchOf) {
      void quests.edit(quest.id, patchOf(quest));
      return [];
    }
    quests.forget(quest.id);
    return [...(quest.replaces ?? []).filter(archive.has), quest.id];
  }

  function storeRoutesOfDraft(id: string) {
    const { open } = store.getState();
    if (open?.id === id && find(id)?.status === 'draft')
      void queue.add(async () => find(id) && archive.writeRoutes(id, open.routes));
  }

  /** Uses the draft's free start, and replaces the active Quest with it. Any further call changes nothing. */
  async function activate(id: string) {
    if (find(id)?.status !== 'draft') return;
    const replaced = activeQuests();
    const freeStart = unlock.takeFreeStart();
    storeRoutesOfDraft(id);
    // Before any listener runs, since one may call this again.
    quests.setInMemory(id, { status: 'active', freeStart });
    // The Quest goes first, so that a kill cannot leave a charge without one.
    await quests.edit(id, { replaces: replaced.flatMap(retire) });
    if (freeStart) await unlock.recordFreeStart(freeStart);
  }

  function keep(id: string, patchOf: (quest: Quest) => Partial<Quest>): Promise<boolean> {
    askedToKeep.set(id, patchOf);
    storeRoutesOfDraft(id);
    return quests.commit(id, patchOf);
  }

  return {
    activate,

    async load() {
      const all = await queue.add(archive.readAll);
      store.setState({ all: all.sort((a, b) => b.createdAt - a.createdAt) });
      // A kill may have come between storing a Quest and charging for it.
      await unlock.recordFreeStart(max(all, ({ freeStart }) => freeStart) ?? 0);
      // Only one Quest may be active. Any other that was not replaced is saved, so that it is not lost.
      for (const { id } of activeQuests().slice(1)) await quests.edit(id, { status: 'saved' });
    },

    /**
     * Opens a draft and returns its id, or null when no free start is left. A draft costs nothing and is
     * not stored, until it shows a place or has a stop.
     */
    start(plan: Plan): string | null {
      const quest = draftQuest(plan, newId, clock.now());
      const [latest] = store.getState().all;
      const isRepeat = latest && Math.abs(quest.createdAt - latest.createdAt) < DOUBLE_START_MS;
      if (isRepeat && !askedToKeep.has(latest.id) && isSameDrive(latest, quest)) return latest.id;
      if (!unlock.canStartQuest()) return null;
      routes.close();
      store.setState(({ all }) => ({ all: [quest, ...all] }));
      routes.show(quest.id, plan.routes);
      if (quest.stops.length > 0) void activate(quest.id);
      return quest.id;
    },

    /** Call on leaving Discoveries: a Quest that never showed a place is dropped. */
    abandonDraft() {
      const { open } = store.getState();
      if (open && find(open.id)?.status === 'draft') routes.close();
    },

    /** Also renames. `typedName` must pass `questNameSchema`. False means that nothing has changed. */
    save(id: string, typedName: string) {
      const name = questNameSchema.parse(typedName);
      return keep(id, ({ status }) => ({ name, status: status === 'completed' ? status : 'saved' }));
    },

    complete: (id: string) =>
      keep(id, ({ completedAt }) => ({ status: 'completed', completedAt: completedAt ?? clock.now() })),

    /** False means that the Quest is still there. */
    remove: (id: string): Promise<boolean> =>
      succeeds(
        queue.add(async () => {
          const quest = find(id);
          // The shared files may hold an export of this Quest.
          removeSharedFiles?.();
          if (quest) await archive.remove(quest);
          quests.forget(id);
        }),
      ),

    async deleteAll() {
      routes.close();
      await queue.add(async () => {
        await archive.removeEveryQuest();
        store.setState(store.getInitialState());
      });
    },
  };
}

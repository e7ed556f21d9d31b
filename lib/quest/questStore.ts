import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import { succeeds, type Records } from '@/lib/storage/records';

import { createQuestArchive } from './archive';
import type { OpenQuest, Quest } from './types';
import type { UndoStep } from './undo';

export interface QuestsState {
  /** Newest first. A draft is here but not stored. */
  all: Quest[];
  open: OpenQuest | null;
  /** Oldest first. */
  undoSteps: UndoStep[];
}

/** The Quests in memory, and the two ways in which a change reaches the device. */
export function createQuestStore(records: Records) {
  const store = createStore<QuestsState>(() => ({ all: [], open: null, undoSteps: [] }));
  const archive = createQuestArchive(records);
  // Each task looks its Quest up when its turn comes, so nothing is written for one that has gone.
  const queue = new PQueue({ concurrency: 1 });
  const find = (id: string) => store.getState().all.find((quest) => quest.id === id);

  function findEditable(id: string) {
    const quest = find(id);
    return quest?.status === 'completed' ? undefined : quest;
  }

  function setInMemory(id: string, patch: Partial<Quest>) {
    store.setState(({ all }) => ({
      all: all.map((quest) => (quest.id === id ? { ...quest, ...patch } : quest)),
    }));
  }

  /** Resolves whether it worked. It is skipped for a draft and for a Quest that has gone. */
  const writeInTurn = (id: string, write: (quest: Quest) => Promise<unknown>) =>
    queue.add(async () => {
      const quest = find(id);
      return quest !== undefined && quest.status !== 'draft' && succeeds(write(quest));
    });

  return {
    store,
    archive,
    queue,
    find,
    findEditable,
    setInMemory,
    writeInTurn,

    /** Shows the change at once, and resolves whether it is stored. A completed Quest takes none. */
    async edit(id: string, patch: Partial<Quest>): Promise<boolean> {
      if (!findEditable(id)) return false;
      setInMemory(id, patch);
      return writeInTurn(id, archive.write);
    },

    /** Shows the change only once it is stored. */
    commit: (id: string, patchOf: (quest: Quest) => Partial<Quest>): Promise<boolean> =>
      queue.add(async () => {
        const quest = find(id);
        if (!quest) return false;
        const patch = patchOf(quest);
        const isStored = await succeeds(archive.tryWrite({ ...quest, ...patch }));
        if (isStored) setInMemory(id, patch);
        return isStored;
      }),

    forget(id: string) {
      store.setState(({ all, open }) => ({
        all: all.filter((quest) => quest.id !== id),
        open: open?.id === id ? null : open,
      }));
    },
  };
}

export type QuestStore = ReturnType<typeof createQuestStore>;

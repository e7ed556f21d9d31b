import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import { succeeds, type Records } from '@/lib/storage/records';
import type { Clock } from '@/lib/time/clock';

import { createHikeArchive, isUnfinished } from './archive';
import { createRecorder } from './recorder';
import { measureInSlices } from './track';
import { hikeSchema, type CardTheme, type Hike, type Tracker } from './types';

interface HikesDependencies {
  records: Records;
  clock: Pick<Clock, 'now'>;
  newId: () => string;
  tracker: Tracker;
  removeCardImage?: (imagePath: string) => void;
  removeSharedFiles?: () => void;
}

export function createHikes(dependencies: HikesDependencies) {
  const { records, clock, newId, tracker, removeCardImage, removeSharedFiles } = dependencies;
  const archive = createHikeArchive(records);
  /** Finished hikes, newest first. */
  const store = createStore<{ history: Hike[] }>(() => ({ history: [] }));
  const setHistory = (change: (history: Hike[]) => Hike[]) =>
    store.setState(({ history }) => ({ history: change(history) }));
  const changes = new PQueue({ concurrency: 1 });
  const find = (id: string) => store.getState().history.find((hike) => hike.id === id);
  const recorder = createRecorder({
    archive,
    clock,
    newId,
    tracker,
    onFinished: (hike) => setHistory((history) => [hike, ...history]),
  });

  /** A change shows only once it is stored. */
  const update = (id: string, patch: Partial<Hike>): Promise<void> =>
    changes.add(async () => {
      const current = find(id);
      if (!current) return;
      const updated = hikeSchema.parse({ ...current, ...patch });
      await archive.tryWriteHike(updated);
      setHistory((history) => history.map((hike) => (hike.id === id ? updated : hike)));
    });

  function removeCardOf(hike: Hike | undefined) {
    if (hike?.card) removeCardImage?.(hike.card.imagePath);
  }

  return {
    store,
    recorder,

    async load(): Promise<void> {
      const hikes = await archive.readHikes();
      setHistory(() => hikes.filter((hike) => !isUnfinished(hike)));
      await recorder.load(hikes.find(isUnfinished));
      await succeeds(archive.removeOrphans());
    },

    measure: async (id: string) => measureInSlices((await archive.readTrack(id)).points),

    edit: (id: string, text: Partial<Pick<Hike, 'title' | 'notes'>>) => update(id, text),

    keepCard: (id: string, theme: CardTheme, imagePath: string) =>
      update(id, { card: { id: newId(), theme, imagePath, createdAt: clock.now() } }),

    remove: (id: string): Promise<void> =>
      changes.add(async () => {
        removeCardOf(find(id));
        // The shared files may hold an export of its track.
        removeSharedFiles?.();
        await archive.remove(id);
        setHistory((history) => history.filter((hike) => hike.id !== id));
      }),

    deleteAll: (): Promise<void> =>
      changes.add(async () => {
        recorder.plan(null);
        await recorder.discard();
        store.getState().history.forEach(removeCardOf);
        await archive.removeAll();
        setHistory(() => []);
      }),
  };
}

import { createStore } from 'zustand/vanilla';

import type { Records } from '@/lib/storage/records';
import type { Clock } from '@/lib/time/clock';

import { createArchive } from './archive';
import { createRecorder } from './recorder';
import { measureTrack } from './track';
import { hikeSchema, type CardTheme, type Hike, type Tracker } from './types';

interface HikesDependencies {
  records: Records;
  clock: Pick<Clock, 'now'>;
  newId: () => string;
  tracker: Tracker;
  removeCardImage?: (imagePath: string) => void;
}

export function createHikes({ records, clock, newId, tracker, removeCardImage }: HikesDependencies) {
  const archive = createArchive(records);
  /** Finished hikes, newest first. */
  const store = createStore<{ history: Hike[] }>(() => ({ history: [] }));
  const setHistory = (change: (history: Hike[]) => Hike[]) =>
    store.setState(({ history }) => ({ history: change(history) }));
  const find = (id: string) => store.getState().history.find((hike) => hike.id === id);
  const recorder = createRecorder({
    archive,
    clock,
    newId,
    tracker,
    onFinished: (hike) => setHistory((history) => [hike, ...history]),
  });

  async function update(id: string, patch: Partial<Hike>): Promise<void> {
    const current = find(id);
    if (!current) return;
    const updated = hikeSchema.parse({ ...current, ...patch });
    setHistory((history) => history.map((hike) => (hike.id === id ? updated : hike)));
    await archive.writeHike(updated);
  }

  function removeCardOf(hike: Hike | undefined) {
    if (hike?.card) removeCardImage?.(hike.card.imagePath);
  }

  return {
    store,
    recorder,

    async load(): Promise<void> {
      const hikes = await archive.readHikes();
      setHistory(() => hikes.filter(({ status }) => status === 'finished'));
      const unfinished = hikes.find(({ status }) => status !== 'finished');
      if (unfinished) await recorder.recover(unfinished);
    },

    measure: async (id: string) => measureTrack((await archive.readTrack(id)).points),

    edit: (id: string, text: Partial<Pick<Hike, 'title' | 'notes'>>) => update(id, text),

    keepCard: (id: string, theme: CardTheme, imagePath: string) =>
      update(id, { card: { id: newId(), theme, imagePath, createdAt: clock.now() } }),

    async remove(id: string): Promise<void> {
      await archive.remove(id);
      removeCardOf(find(id));
      setHistory((history) => history.filter((hike) => hike.id !== id));
    },

    async deleteAll(): Promise<void> {
      await recorder.discard();
      await archive.removeAll();
      store.getState().history.forEach(removeCardOf);
      setHistory(() => []);
    },
  };
}

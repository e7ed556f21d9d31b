import { group, range, sort } from 'd3-array';
import { shallow } from 'zustand/vanilla/shallow';

import type { Route } from '@/lib/places/types';
import { succeeds, type Records } from '@/lib/storage/records';

import { changeKey, parsePartKey, PART_PREFIX, partPrefix, QUEST_PREFIX, questKey, routeKey } from './keys';
import { applyStopChange, diffStops } from './stopChange';
import type { Quest } from './types';

interface Entry {
  /** What the device holds. Null when that is unknown, as after a failed write. */
  stored: Quest | null;
  /** Changes of stops are numbered. Those after `recordRevision`, up to `revision`, are records of their own. */
  revision: number;
  recordRevision: number;
  stopsInRecord: number;
}

/**
 * Quests on the device. Every edit is one write, and routes are written before their Quest and removed
 * after it, so a kill never leaves half of anything. Calls must not overlap.
 */
export function createQuestArchive(records: Records) {
  const entries = new Map<string, Entry>();

  function entryOf(id: string): Entry {
    const entry = entries.get(id) ?? { stored: null, revision: 0, recordRevision: 0, stopsInRecord: 0 };
    entries.set(id, entry);
    return entry;
  }

  /** For records that nothing refers to. The next launch removes any that are left. */
  const sweep = (keys: readonly string[]) => Promise.allSettled(keys.map((key) => records.remove(key)));

  async function read(id: string, changes: readonly number[]): Promise<Quest | undefined> {
    const record = await records.read(questKey(id));
    if (!record) return undefined;
    const { revision: recordRevision, ...quest } = record;
    for (const revision of sort(changes)) {
      const change = revision > recordRevision && (await records.read(changeKey(id, revision)));
      if (change)
        Object.assign(quest, { stops: applyStopChange(quest.stops, change), totals: change.totals });
    }
    const revision = Math.max(recordRevision, ...changes);
    entries.set(id, { stored: quest, revision, recordRevision, stopsInRecord: record.stops.length });
    return quest;
  }

  async function removeRecords(id: string) {
    await records.remove(questKey(id).name);
    entries.delete(id);
    await succeeds(records.keys(partPrefix(id)).then(sweep));
  }

  async function removeReplaced({ replaces = [] }: Quest) {
    for (const id of replaces) if (entries.has(id)) await removeRecords(id);
  }

  async function writeWhole(quest: Quest, write: Records['write']) {
    const { id, stops } = quest;
    const { revision, recordRevision } = entryOf(id);
    await write(questKey(id), { ...quest, revision });
    entries.set(id, { stored: quest, revision, recordRevision: revision, stopsInRecord: stops.length });
    await sweep(range(recordRevision + 1, revision + 1).map((included) => changeKey(id, included).name));
    await succeeds(removeReplaced(quest));
  }

  return {
    has: (id: string) => entries.has(id),

    /** Removes nothing until everything has been read. Then it finishes what a kill cut short. */
    async readAll(): Promise<Quest[]> {
      const ids = new Set((await records.keys(QUEST_PREFIX)).map((key) => key.slice(QUEST_PREFIX.length)));
      const parts = (await records.keys(PART_PREFIX)).map(parsePartKey);
      const partsOf = group(parts, ({ id }) => id);
      const changesOf = (id: string) => (partsOf.get(id) ?? []).flatMap(({ revision }) => revision || []);
      const quests = (await Promise.all([...ids].map((id) => read(id, changesOf(id))))).filter(
        (quest) => quest !== undefined,
      );

      const isLeftOver = ({ id, revision }: (typeof parts)[number]) =>
        !ids.has(id) || revision <= (entries.get(id)?.recordRevision ?? 0);
      await sweep(parts.filter(isLeftOver).map(({ key }) => key));
      for (const quest of quests) await succeeds(removeReplaced(quest));
      const replaced = new Set(quests.flatMap(({ replaces = [] }) => replaces));
      return quests.filter(({ id }) => !replaced.has(id));
    },

    /**
     * A change of stops and totals alone is a small record of its own. The Quest is rewritten only once those are as
     * many as its stops, so the bytes written grow in step with the edits. A failure is kept for Retry.
     */
    async write(quest: Quest) {
      const entry = entryOf(quest.id);
      const { stored } = entry;
      if (stored === quest) return;
      entry.stored = null;
      const hasRoom = entry.revision - entry.recordRevision < entry.stopsInRecord;
      const { stops, totals } = quest;
      if (!stored || !hasRoom || !shallow({ ...stored, stops, totals }, { ...quest, totals }))
        return writeWhole(quest, records.write);
      await records.write(changeKey(quest.id, ++entry.revision), {
        ...diffStops(stored.stops, stops),
        totals,
      });
      entry.stored = quest;
    },

    /** A failure changes nothing. */
    tryWrite: (quest: Quest) => writeWhole(quest, records.tryWrite),

    /** Those that fail are written again before their Quest is. */
    async writeRoutes(id: string, routes: readonly Route[], firstIndex = 0) {
      entryOf(id);
      await Promise.allSettled(
        routes.map((route, at) => records.write(routeKey(id, firstIndex + at), route)),
      );
    },

    /** The routes up to the first that is missing or damaged, so that each keeps its index. */
    async readRoutes({ id, routeCount }: Quest): Promise<Route[]> {
      const routes: Route[] = [];
      while (routes.length < routeCount) {
        const route = await records.read(routeKey(id, routes.length));
        if (!route) break;
        routes.push(route);
      }
      return routes;
    },

    removeFindings: (id: string) => sweep([`${partPrefix(id)}findings`]),

    async remove(quest: Quest) {
      // The Quests that it replaced go first, or the next launch would list them again.
      await removeReplaced(quest);
      await removeRecords(quest.id);
    },

    /** Leaves the parts, which nothing refers to any more. */
    async removeEveryQuest() {
      for (const key of await records.keys(QUEST_PREFIX)) {
        await records.remove(key);
        entryOf(key.slice(QUEST_PREFIX.length)).stored = null;
      }
      entries.clear();
    },
  };
}

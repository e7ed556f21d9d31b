import { routeSchema } from '@/lib/places/route';
import type { Route } from '@/lib/places/types';
import type { RecordKey } from '@/lib/storage/recordKey';
import { succeeds, type Records } from '@/lib/storage/records';

import { QUEST_MIGRATIONS, ROUTE_MIGRATIONS } from './migrations';
import { questSchema, type Quest } from './types';

const QUESTS = 'quest/';
const PARTS = 'quest-part/';
const partKey = (id: string, part: string) => `${PARTS}${id}/${part}`;
const questKey = (name: string) => ({ name, schema: questSchema, migrations: QUEST_MIGRATIONS });
const routeKey = (id: string, index: number) => ({
  name: partKey(id, `route-${index}`),
  schema: routeSchema,
  migrations: ROUTE_MIGRATIONS,
});

/** Parts are written before their Quest and removed after it, so a kill never leaves half a Quest. */
export function createArchive(records: Records) {
  const removeAll = async (keys: readonly string[]) =>
    void (await Promise.all(keys.map((key) => records.remove(key))));
  const write = (quest: Quest) => records.write(questKey(QUESTS + quest.id), quest);

  return {
    write,
    async readAll(): Promise<Quest[]> {
      const keys = await records.keys(QUESTS);
      const stored = new Set(keys);
      const parts = await records.keys(PARTS);
      const quests = await Promise.all(keys.map((key) => records.read(questKey(key))));
      await succeeds(removeAll(parts.filter((key) => !stored.has(QUESTS + key.split('/')[1]))));
      return quests.filter((quest) => quest !== undefined);
    },
    async writeRoutes(id: string, routes: readonly Route[]) {
      for (const [index, route] of routes.entries()) await records.write(routeKey(id, index), route);
    },
    /** The routes up to the first that cannot be read, so that each keeps its index. */
    async readRoutes({ id, routeCount }: Quest): Promise<Route[]> {
      const routes: Route[] = [];
      while (routes.length < routeCount) {
        const route = await records.read(routeKey(id, routes.length));
        if (!route) break;
        routes.push(route);
      }
      return routes;
    },
    readPart: <T>(id: string, part: RecordKey<T>) => records.read({ ...part, name: partKey(id, part.name) }),
    writePart: <T>(id: string, part: RecordKey<T>, value: T) =>
      records.write({ ...part, name: partKey(id, part.name) }, value),
    removeFindings: (id: string) => records.remove(partKey(id, 'findings')),
    async remove(id: string) {
      await records.remove(QUESTS + id);
      await removeAll(await records.keys(partKey(id, '')));
    },
    async removeEverything() {
      await removeAll(await records.keys(QUESTS));
      await removeAll(await records.keys(PARTS));
    },
  };
}

import { z } from 'zod';

import { routeSchema } from '@/lib/places/route';
import type { Route } from '@/lib/places/types';
import type { RecordKey } from '@/lib/storage/recordKey';

import { QUEST_MIGRATIONS, ROUTE_MIGRATIONS } from './migrations';
import { stopChangeSchema, type StopChange } from './stopChange';
import { questSchema, type Quest } from './types';

export const QUEST_PREFIX = 'quest/';
export const PART_PREFIX = 'quest-part/';

/** `revision` is the number of the last change of stops that the record includes. */
const storedQuestSchema = questSchema.extend({ revision: z.int().min(0).default(0) });

export const partPrefix = (id: string) => `${PART_PREFIX}${id}/`;

export const partKey = <T>(id: string, part: RecordKey<T>): RecordKey<T> => ({
  ...part,
  name: partPrefix(id) + part.name,
});

export const questKey = (id: string): RecordKey<Quest & { revision: number }> => ({
  name: QUEST_PREFIX + id,
  schema: storedQuestSchema,
  migrations: QUEST_MIGRATIONS,
  dependsOn: [`${partPrefix(id)}route-`],
});

export const routeKey = (id: string, index: number): RecordKey<Route> =>
  partKey(id, { name: `route-${index}`, schema: routeSchema, migrations: ROUTE_MIGRATIONS });

export const changeKey = (id: string, revision: number): RecordKey<StopChange> =>
  partKey(id, { name: `change-${revision}`, schema: stopChangeSchema });

/** The Quest that a part belongs to, and its number if it is a change of stops. */
export function parsePartKey(key: string) {
  const [, id = '', name = ''] = key.split('/');
  return { key, id, revision: Number(/^change-(\d+)$/.exec(name)?.[1]) };
}

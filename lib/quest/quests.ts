import type { Routers } from '@/lib/planner/findRoutes';
import type { RecordKey } from '@/lib/storage/recordKey';
import type { Records } from '@/lib/storage/records';

import { partKey } from './keys';
import { createLifecycle, type LifecycleDependencies } from './lifecycle';
import { createQuestRoutes } from './questRoutes';
import { createQuestStore, type QuestsState } from './questStore';
import { createStopActions } from './stopActions';
import { createStopTargets, type TargetDependencies } from './stopTarget';
import { questPatchSchema, type QuestPatch } from './types';

export const selectActive = ({ all }: QuestsState) => all.find(({ status }) => status === 'active');
export const selectQuest = (id: string) => (state: QuestsState) => state.all.find((quest) => quest.id === id);

type Dependencies = Routers & LifecycleDependencies & TargetDependencies & { records: Records };

export function createQuests(dependencies: Dependencies) {
  const { records, newId } = dependencies;
  const quests = createQuestStore(records);
  const routes = createQuestRoutes(quests, dependencies);
  const lifecycle = createLifecycle(quests, routes, dependencies);
  const stops = createStopActions(quests, {
    newId,
    routesOf: routes.routesOf,
    activate: lifecycle.activate,
    onAdded: (id, stopId): unknown => targets.lookUpStop(id, stopId),
  });
  const targets = createStopTargets(quests, stops, dependencies);

  return {
    store: quests.store,
    ...lifecycle,
    ...stops,
    ...targets,
    open: routes.open,
    routesOf: routes.routesOf,
    switchRoute: routes.switchRoute,
    replaceRoute: routes.replaceRoute,

    /** Shows at once, and resolves whether it is stored. A completed Quest takes no change. */
    update: (id: string, patch: QuestPatch) => quests.edit(id, questPatchSchema.parse(patch)),

    /** A record that is removed with its Quest. Undefined when missing or damaged; a failed read rejects. */
    readPart: <T>(id: string, part: RecordKey<T>) => quests.queue.add(() => records.read(partKey(id, part))),
    /** Resolves whether it is stored. A draft or a deleted Quest stores nothing. */
    writePart: <T>(id: string, part: RecordKey<T>, value: NoInfer<T>) =>
      quests.writeInTurn(id, () => records.write(partKey(id, part), value)),
  };
}

export type Quests = ReturnType<typeof createQuests>;

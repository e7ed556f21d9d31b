import { createDirections } from '@/lib/directions/directions';
import { createPlaceRepository } from '@/lib/discovery/placeRepository';
import { createExplore } from '@/lib/explore/explore';
import { createHikes } from '@/lib/hike/hikes';
import type { Tracker } from '@/lib/hike/types';
import type { Guide } from '@/lib/places/atlas/guide';
import { createParking } from '@/lib/places/parking';
import { followServers, type CreatePlaceService } from '@/lib/places/serverChoice';
import type { Servers } from '@/lib/places/types';
import { keepForm } from '@/lib/planner/keptForm';
import { createPlanner } from '@/lib/planner/planner';
import { createPosition } from '@/lib/position/position';
import type { DeviceLocation } from '@/lib/position/types';
import { createQuests } from '@/lib/quest/quests';
import { createQuestTotals } from '@/lib/quest/questTotals';
import { createQuestSearch } from '@/lib/quest/search/questSearch';
import type { Roads } from '@/lib/roads/types';
import { createSearch } from '@/lib/search/search';
import { createSettings, SETTINGS_KEY } from '@/lib/settings/settings';
import type { KeyValueStore } from '@/lib/storage/keyValue';
import { createRecords } from '@/lib/storage/records';
import type { Clock } from '@/lib/time/clock';
import type { Billing, SecureCount } from '@/lib/unlock/types';
import { createUnlock } from '@/lib/unlock/unlock';

/** All that the app needs from outside. `wiring.ts` has the real ones; tests hand in their own. */
export interface Ports {
  storage: KeyValueStore;
  cacheFiles: KeyValueStore;
  secureCount: SecureCount;
  billing: Billing;
  location: DeviceLocation;
  tracker: Tracker;
  clock: Clock;
  roads: Roads;
  guide: Guide;
  platform: string;
  osVersion?: string | number;
  builtInServers: Servers | null;
  createPlaceService: CreatePlaceService;
  newId(): string;
  openUrl(url: string): Promise<unknown>;
  removeCardImage(imagePath: string): void;
  removeSharedFiles?(): void;
}

export function createApp(ports: Ports) {
  const { clock, roads, guide } = ports;
  const records = createRecords(ports.storage);
  const settings = createSettings({ ...ports, records });
  const { servers } = settings;
  const { places, serverPauses, forgetAnswers, onForget } = followServers(servers, ports.createPlaceService);
  const position = createPosition(ports);
  const shared = { ...ports, position, records, servers, places };
  const repository = createPlaceRepository(shared);
  const unlock = createUnlock({ ...shared, settings });
  const planner = createPlanner(shared);
  const parking = createParking(shared);
  onForget(parking.forget);
  const quests = createQuests({ ...shared, unlock, parking });
  const questSearch = createQuestSearch({ ...shared, repository, quests });
  const questTotals = createQuestTotals({ quests, roads });
  const hikes = createHikes(shared);
  const explore = createExplore({ ...shared, repository });
  const directions = createDirections(shared);
  let loading: Promise<void> | undefined;
  const unloaded = [settings, unlock, quests, hikes, keepForm({ ...shared, planner })];

  /** After a failure it goes on from the store that failed, so that none is loaded twice. */
  async function load() {
    for (; unloaded[0]; unloaded.shift()) await unloaded[0].load();
    await records.recallUnreadable();
  }

  return {
    clock,
    position,
    search: createSearch(shared),
    roads,
    guide,
    records,
    settings,
    unlock,
    places,
    serverPauses,
    repository,
    planner,
    quests,
    questSearch,
    questTotals,
    hikes,
    explore,
    parking,
    directions,
    onForget,
    /** Loads once. After a failure, the next call tries again. */
    load: () =>
      (loading ??= load().catch((error: unknown) => {
        loading = undefined;
        throw error;
      })),

    /** Keeps only the settings, which hold the unlock and the free-start count. */
    async deleteAllData() {
      planner.reset();
      explore.reset();
      forgetAnswers();
      await Promise.all([quests.deleteAll(), hikes.deleteAll(), repository.clear()]);
      await records.removeAllBut(SETTINGS_KEY);
      ports.removeSharedFiles?.();
    },
  };
}

export type App = ReturnType<typeof createApp>;

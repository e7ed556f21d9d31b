import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ServerChoice } from '@/lib/places/serverChoice';
import { serversSchema } from '@/lib/places/servers';
import type { Servers } from '@/lib/places/types';
import { succeeds, type Records } from '@/lib/storage/records';

/** The one record that "Delete all data" keeps. */
export const SETTINGS_KEY = 'appState';

const savedSchema = z.object({
  unitSystem: z.enum(['imperial', 'metric']),
  safetyAcknowledged: z.boolean(),
  isUnlocked: z.boolean(),
  freeQuestStartsUsed: z.number().int().min(0),
  /** Only the user's own choice is saved, so that an update can change the built-in servers. */
  ownServers: serversSchema.nullable(),
});

const savedKey = { name: SETTINGS_KEY, schema: savedSchema };

const { shape } = savedSchema;
/** Keeps the sound fields of a damaged record, so that one bad field cannot cost the unlock. */
const salvageSchema = z.object({
  unitSystem: shape.unitSystem.catch('imperial'),
  safetyAcknowledged: shape.safetyAcknowledged.catch(false),
  isUnlocked: shape.isUnlocked.catch(false),
  freeQuestStartsUsed: shape.freeQuestStartsUsed.catch(0),
  ownServers: shape.ownServers.catch(null),
});

export interface SettingsState extends Omit<z.infer<typeof savedSchema>, 'ownServers'> {
  /** Null means the atlas alone. */
  servers: Servers | null;
}

export function createSettings({
  records,
  builtInServers,
}: {
  records: Records;
  builtInServers: Servers | null;
}) {
  const store = createStore<SettingsState>(() => ({
    unitSystem: 'imperial',
    safetyAcknowledged: false,
    isUnlocked: false,
    freeQuestStartsUsed: 0,
    servers: builtInServers,
  }));

  const servers: ServerChoice = {
    current: () => store.getState().servers,
    onChange: (listener) => store.subscribe((now, before) => now.servers !== before.servers && listener()),
  };

  return {
    store,
    servers,
    builtInServers,
    async load() {
      const saved =
        (await records.read(savedKey)) ?? (await records.read({ ...savedKey, schema: salvageSchema }));
      if (!saved) return;
      const { ownServers, ...rest } = saved;
      store.setState({ ...rest, servers: ownServers ?? builtInServers });
    },
    /** Applies at once. Resolves false when it could not be saved, which `records` reports. */
    async update(patch: Partial<SettingsState>): Promise<boolean> {
      store.setState(patch);
      const { servers: inUse, ...rest } = store.getState();
      return succeeds(
        records.write(savedKey, { ...rest, ownServers: inUse === builtInServers ? null : inUse }),
      );
    },
  };
}

export type Settings = ReturnType<typeof createSettings>;

import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import type { ServerName } from '@/lib/places/types';

import { useServers } from './useServers';

const TICK_MS = 250;

export interface Pause {
  /** Follows the pause that the app keeps before it sends anything more to this server. */
  server?: ServerName;
  /** The time at which a pause of the caller's own ends. */
  until?: number | null;
}

/** The whole seconds left of whichever pause ends later, counting down to 0. */
export function usePauseSeconds({ server, until }: Pause): number {
  const { clock, serverPauses } = useApp();
  const servers = useServers();
  const address = server && servers?.[`${server}Url`];
  const endsAt = useStore(serverPauses, (pauses) => Math.max(until ?? 0, pauses[address ?? ''] ?? 0));
  const subscribe = useCallback(
    (onTick: () => void) => {
      const ticker = setInterval(() => {
        if (clock.now() >= endsAt) clearInterval(ticker);
        onTick();
      }, TICK_MS);
      return () => clearInterval(ticker);
    },
    [clock, endsAt],
  );
  return useSyncExternalStore(subscribe, () => Math.max(0, Math.ceil((endsAt - clock.now()) / 1000)));
}

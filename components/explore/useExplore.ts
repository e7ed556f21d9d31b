import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/components/AppContext';
import type { ExploreState } from '@/lib/explore/explore';

/** Follows only these parts of the state, so that a search's progress draws nothing else again. */
export function useExplore<Key extends keyof ExploreState>(...keys: Key[]) {
  const { explore } = useApp();
  return useStore(
    explore.store,
    useShallow(
      (state) => Object.fromEntries(keys.map((key) => [key, state[key]])) as Pick<ExploreState, Key>,
    ),
  );
}

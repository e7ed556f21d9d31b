import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/components/AppContext';

import { useWhileVisible } from './useWhileVisible';

/** The permission and the phone's position, followed while this screen is visible. It never prompts. */
export function usePosition({ enabled = true } = {}) {
  const { position } = useApp();
  useWhileVisible(useCallback(() => (enabled ? position.watch() : undefined), [enabled, position]));
  // Each check of the permission makes a new state, which mostly says the same.
  return useStore(
    position.store,
    useShallow((state) => state),
  );
}

import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { useWhileVisible } from '@/components/position/useWhileVisible';

/**
 * Where the hiker stands before the start, if location is allowed already. It takes one fix: in a browser, a watch
 * that is still running would keep the first position from the recorder.
 */
export function useTrailhead(enabled: boolean) {
  const { position } = useApp();
  useWhileVisible(
    useCallback(() => {
      if (enabled)
        void position
          .checkPermission()
          .then((permission) => (permission === 'granted' ? position.currentFix() : null));
      return undefined;
    }, [enabled, position]),
  );
  return useStore(position.store, ({ fix }) => fix);
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useApp } from '@/components/AppContext';
import { useLatestRef } from '@/components/ui';

import { openUpgrade, type LockedFeature } from './lockedFeatures';

/** Returns a function that opens Upgrade, and carries on with `action` if the user comes back unlocked. */
export function useUpgradeThen(action: () => void, feature?: LockedFeature): () => void {
  const { settings } = useApp();
  const isWaiting = useRef(false);
  const actionRef = useLatestRef(action);
  useFocusEffect(
    useCallback(() => {
      if (isWaiting.current && settings.store.getState().isUnlocked) actionRef.current();
      isWaiting.current = false;
    }, [settings, actionRef]),
  );
  return () => {
    isWaiting.current = true;
    openUpgrade(feature);
  };
}

import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useApp } from '@/components/AppContext';

import { openUpgrade, type LockedFeature } from './lockedFeatures';

/** Returns a function that opens Upgrade, and carries on with `action` if the user comes back unlocked. */
export function useUpgradeThen(action: () => void, feature?: LockedFeature): () => void {
  const { settings } = useApp();
  const isWaiting = useRef(false);
  const latestAction = useRef(action);
  useEffect(() => {
    latestAction.current = action;
  });
  useFocusEffect(
    useCallback(() => {
      if (isWaiting.current && settings.store.getState().isUnlocked) latestAction.current();
      isWaiting.current = false;
    }, [settings]),
  );
  return () => {
    isWaiting.current = true;
    openUpgrade(feature);
  };
}

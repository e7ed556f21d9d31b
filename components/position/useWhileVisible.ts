import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Runs an effect each time that the screen comes into view with the app in front. Keep `effect` stable. */
export function useWhileVisible(effect: () => (() => void) | undefined) {
  useFocusEffect(
    useCallback(() => {
      let cleanUp = AppState.currentState === 'background' ? undefined : effect();
      const listener = AppState.addEventListener('change', (state: AppStateStatus) => {
        cleanUp?.();
        cleanUp = state === 'active' ? effect() : undefined;
      });
      return () => {
        listener.remove();
        cleanUp?.();
      };
    }, [effect]),
  );
}

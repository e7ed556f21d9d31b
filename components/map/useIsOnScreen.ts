import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const isInFront = () => AppState.currentState !== 'background';

function onAppStateChange(notify: () => void) {
  const listener = AppState.addEventListener('change', notify);
  return () => listener.remove();
}

/** False under another screen, and while the app is in the background. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(onAppStateChange, isInFront) && isFocused;
}

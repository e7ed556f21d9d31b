import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks what a live region holds on iOS, which has none. */
export function useAnnouncement(words: string): void {
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}

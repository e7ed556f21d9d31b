import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';

export function useIsUnlocked(): boolean {
  return useStore(useApp().settings.store, (state) => state.isUnlocked);
}

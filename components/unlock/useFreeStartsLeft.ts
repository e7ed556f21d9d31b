import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { freeStartsLeft } from '@/lib/unlock/freeStarts';

export function useFreeStartsLeft(): number {
  return useStore(useApp().settings.store, (state) => freeStartsLeft(state.freeQuestStartsUsed));
}

import { useStore } from 'zustand';
import { useApp } from '@/components/AppContext';

export function useIsSample(): boolean {
  return useStore(useApp().settings.store, (settings) => settings.servers === null);
}

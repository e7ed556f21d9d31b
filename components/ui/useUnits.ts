import { useStore } from 'zustand';
import { useApp } from '@/components/AppContext';
import type { UnitSystem } from '@/lib/format/units';

export function useUnits(): UnitSystem {
  return useStore(useApp().settings.store, (settings) => settings.unitSystem);
}

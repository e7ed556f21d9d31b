import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';

/** Null when the app runs on its atlas alone. */
export const useServers = () => useStore(useApp().settings.store, (settings) => settings.servers);

import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { App } from '@/lib/app/createApp';
import { app as deviceApp } from '@/lib/app/wiring';

const AppContext = createContext<App>(deviceApp);

export const useApp = () => use(AppContext);

/** Shows its children once the stored state is loaded. Tests hand in their own app. */
export function AppProvider({ app = deviceApp, children }: { app?: App; children: ReactNode }) {
  const [loaded, setLoaded] = useState<{ error?: unknown } | null>(null);
  useEffect(() => {
    app.load().then(
      () => setLoaded({}),
      (error: unknown) => setLoaded({ error }),
    );
  }, [app]);
  if (loaded?.error) throw loaded.error;
  return loaded && <AppContext value={app}>{children}</AppContext>;
}

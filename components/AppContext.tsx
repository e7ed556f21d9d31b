import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { app } from '@/lib/app/wiring';

export const useApp = () => app;

// Most answers come from the phone itself, and a failed request is repeated only by a tap on Retry.
const queries = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, structuralSharing: false },
    mutations: { networkMode: 'always' },
  },
});
app.onForget(() => queries.clear());

/** Shows its children once the stored state is loaded. */
export function AppProvider({ children }: { children: ReactNode }) {
  const [loaded, setLoaded] = useState<{ error?: unknown } | null>(null);
  useEffect(() => {
    app.load().then(
      () => setLoaded({}),
      (error: unknown) => setLoaded({ error }),
    );
  }, []);
  if (loaded?.error) throw loaded.error;
  return loaded && <QueryClientProvider client={queries}>{children}</QueryClientProvider>;
}

import { useQuery } from '@tanstack/react-query';

import { useApp } from '@/components/AppContext';
import { previewRoutes, type RoutePreview } from '@/lib/discovery/preview';
import type { Scope } from '@/lib/discovery/types';
import type { Route } from '@/lib/places/types';

export function useRoutePreviews(routes: readonly Route[], { rangeMiles, categories }: Scope) {
  const { ground } = useApp();
  const scope = { rangeMiles, categories };
  const { data = [] } = useQuery({
    queryKey: ['routePreviews', routes.map(({ distanceM, durationS }) => [distanceM, durationS]), scope],
    async queryFn({ signal }) {
      let previews: RoutePreview[] = [];
      await previewRoutes({ ground, routes, scope, signal, onChange: (next) => (previews = next) });
      return previews;
    },
    enabled: routes.length > 0,
  });
  return data;
}

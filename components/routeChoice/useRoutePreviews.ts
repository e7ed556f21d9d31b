import { useQuery } from '@tanstack/react-query';

import { useApp } from '@/components/AppContext';
import { previewRoutes } from '@/lib/discovery/preview';
import type { Scope } from '@/lib/discovery/types';
import type { Route } from '@/lib/places/types';

export function useRoutePreviews(routes: readonly Route[], { rangeMiles, categories }: Scope) {
  const { guide, repository } = useApp();
  const scope = { rangeMiles, categories };
  const { data = [] } = useQuery({
    queryKey: ['routePreviews', routes.map(({ distanceM, durationS }) => [distanceM, durationS]), scope],
    queryFn: ({ signal }) => previewRoutes({ guide, repository, routes, scope, signal }),
    enabled: routes.length > 0,
  });
  return data;
}

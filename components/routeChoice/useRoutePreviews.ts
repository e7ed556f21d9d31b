import { useQuery } from '@tanstack/react-query';

import { useApp } from '@/components/AppContext';
import { useServers } from '@/components/ui';
import { previewRoutes, type RoutePreview } from '@/lib/discovery/preview';
import type { Scope } from '@/lib/discovery/types';
import { queryFailure } from '@/lib/places/failure';
import type { Route } from '@/lib/places/types';

const NONE: readonly RoutePreview[] = [];

/** Tells routes apart, a drive and its reverse too, without hashing their whole lines at each render. */
const fingerprint = ({ geometry, distanceM }: Route) => [distanceM, geometry.length, geometry.slice(0, 40)];

/** The guide's places show at once. A places server adds to them, and its failure takes none away. */
export function useRoutePreviews(routes: readonly Route[], { rangeMiles, categories }: Scope) {
  const { guide, repository } = useApp();
  const server = useServers()?.overpassUrl;
  const scope = { rangeMiles, categories };
  const key = ['routePreviews', routes.map(fingerprint), scope];
  const fromGuide = useQuery({
    queryKey: key,
    queryFn: ({ signal }) => previewRoutes({ guide, routes, scope, signal }),
    enabled: routes.length > 0,
  });
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [...key, server],
    queryFn: ({ signal }) => previewRoutes({ guide, repository, routes, scope, signal }),
    enabled: Boolean(server) && fromGuide.isSuccess,
  });
  return {
    all: data ?? fromGuide.data ?? NONE,
    failure: queryFailure(error, isFetching),
    retry: () => void refetch(),
  };
}

export type RoutePreviews = ReturnType<typeof useRoutePreviews>;

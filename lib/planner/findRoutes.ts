import type { LatLon } from '@/lib/geo/point';
import { failureKindOf, type FailureKind } from '@/lib/places/failure';
import type { ServerChoice } from '@/lib/places/serverChoice';
import type { Route } from '@/lib/places/types';
import { MAX_VIAS, type RoadOptions } from '@/lib/roads/types';
import { isAbort, stopIfAborted } from '@/lib/time/abort';

import { completeServerRoutes, fastestFirst, withScenery } from './serverRoutes';
import type { RouteServices } from './shapedRoute';

export interface Routers extends RouteServices {
  servers: Pick<ServerChoice, 'current'>;
}

/** `noAtlas`: the bundled roads could not be read. */
export type RouteFailure = FailureKind | 'noAtlas';

interface FoundRoutes {
  /** Fastest first. */
  routes: Route[];
  /** Never null without routes. With routes, it says why they come from the other source alone. */
  failure: RouteFailure | null;
}

interface FindOptions extends RoadOptions {
  /** Uses one source alone. */
  sources?: 'atlas' | 'servers';
  /** Given what is known before the search ends: the server's own routes, or the atlas's fastest. */
  onEarly?(routes: Route[]): void;
}

/** These are the server's answers about the drive. Any other failure means that it gave none. */
const VERDICTS: FailureKind[] = ['noRoute', 'routeTooLong'];

/** Falls back on the routes that are known without the bundled roads, if those cannot be read. */
async function withAtlas(finding: Promise<Route[]>, known: Route[] = []): Promise<FoundRoutes> {
  try {
    const routes = await finding;
    return { routes, failure: routes.length > 0 ? null : 'noRoute' };
  } catch (error) {
    if (isAbort(error)) throw error;
    return { routes: known, failure: 'noAtlas' };
  }
}

/**
 * Up to three routes through the start, any vias and the destination. They are the route server's when one is
 * set and answers, and else the atlas's. A cancelled call rejects with an `AbortError`.
 */
export async function findRoutes(
  routers: Routers,
  points: readonly LatLon[],
  { sources, onEarly, ...options }: FindOptions,
): Promise<FoundRoutes> {
  if (points.length > MAX_VIAS + 2) throw new RangeError(`A route takes at most ${MAX_VIAS} vias`);
  const { roads, places, servers } = routers;
  const atlasRoutes = () => roads.routes(points, { ...options, onFastest: (route) => onEarly?.([route]) });
  if (sources === 'atlas' || (!sources && !servers.current()?.osrmUrl)) return withAtlas(atlasRoutes());

  let served: Route[];
  try {
    served = fastestFirst(await places.routes(points, options.signal));
  } catch (error) {
    const failure = failureKindOf(error);
    const isFinal = sources === 'servers' || VERDICTS.includes(failure);
    return { routes: isFinal ? [] : (await withAtlas(atlasRoutes())).routes, failure };
  }
  if (sources === 'servers') return { routes: served, failure: null };
  stopIfAborted(options.signal);
  onEarly?.(served);
  return withAtlas(completeServerRoutes(routers, points, served, options), served);
}

/** A route that no router made, such as a file's, with what the atlas knows of its scenery and seasons. */
export const describeRoute = (routers: Routers, route: Route, options: RoadOptions) =>
  withAtlas(Promise.all([withScenery(routers, route, options)]), [route]);

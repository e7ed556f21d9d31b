import type { RouteFailure } from '@/lib/planner/findRoutes';
import { ROUTE_TOO_LONG } from '@/lib/roads/types';

const noConnection = (cause: string) => (server: string) =>
  `No connection — try again. The ${server} server ${cause}.`;

const SENTENCES: Record<RouteFailure, (server: string) => string> = {
  offline: noConnection('could not be reached'),
  refused: noConnection('refused the request'),
  busy: noConnection('is busy'),
  tooHeavy: noConnection('is busy'),
  noServer: (server) => `No ${server} server is set.`,
  noRoute: () => 'No driving route joins these places. The built-in roads cover the US and Canada.',
  routeTooLong: () => ROUTE_TOO_LONG,
  noAtlas: () => 'The built-in roads could not be read.',
};

export const describeFailure = (failure: RouteFailure, server: 'route' | 'place') =>
  SENTENCES[failure](server);

import { sort } from 'd3-array';

import type { LatLon } from '@/lib/geo/point';
import { lineOf, prepareLine } from '@/lib/geo/routeLine';
import { failureKindOf } from '@/lib/places/failure';
import type { Route } from '@/lib/places/types';
import { retracedShare, shareOn } from '@/lib/roads/overlap';
import { scenicBudgetS } from '@/lib/roads/scenic';
import { MAX_ROUTES, type RoadOptions, type RoadRoute } from '@/lib/roads/types';
import { mapInSlices } from '@/lib/time/slices';

import { shapedRoute, type RouteServices } from './shapedRoute';
import { isSamePlace } from './trip';

/** Two routes that each lie on the other for this share of their length would be one card twice. */
const SAME_ROUTE = 0.95;
/** The share of the atlas's scenic miles that a server's route must keep to be called scenic. */
const SCENERY_KEPT = 0.75;

/** Another road home must spare a round trip this share of its length in roads driven twice. */
const LESS_RETRACED = 0.1;

/** A server's route, and the atlas's route that it follows. */
interface Offer {
  route: Route;
  model?: RoadRoute;
}

/** A server ranks its routes by more than time. */
export const fastestFirst = (routes: readonly Route[]): Route[] =>
  sort(routes, ({ durationS }) => durationS).map((route, index) => ({
    ...route,
    kind: index === 0 ? 'fastest' : route.isScenic ? 'scenic' : 'other',
  }));

export async function withScenery(
  { roads }: RouteServices,
  route: Route,
  options: RoadOptions,
): Promise<Route> {
  return { ...route, ...(await roads.describe(route.geometry, options)) };
}

async function twinOf(route: RoadRoute, offers: readonly Offer[], { signal }: RoadOptions) {
  for (const each of [route, ...offers.map((offer) => offer.route)]) await prepareLine(each);
  const shares = await mapInSlices(offers, signal, ({ route: other }) =>
    Math.min(shareOn(lineOf(route), lineOf(other)), shareOn(lineOf(other), lineOf(route))),
  );
  return offers[shares.findIndex((share) => share >= SAME_ROUTE)];
}

/** The atlas's routes that a server would not think of. Through vias it gives one route only. */
const isWorthAsking = (model: RoadRoute, points: readonly LatLon[]) =>
  points.length > 2 || model.isScenic || (model.kind === 'fastest' && model.avoidedClosures.length > 0);

async function gatherOffers(
  services: RouteServices,
  points: readonly LatLon[],
  served: readonly Route[],
  options: RoadOptions,
): Promise<Offer[]> {
  const offers: Offer[] = [];
  async function offer(route: Route): Promise<Offer> {
    const found = (await twinOf(route, offers, options)) ?? { route };
    if (!offers.includes(found)) offers.push(found);
    return found;
  }
  for (const route of served) await offer(route);

  const models = (await services.roads.routes(points, options)).filter((model) =>
    isWorthAsking(model, points),
  );
  for (const model of models) {
    try {
      const route =
        (await twinOf(model, offers, options))?.route ??
        (await shapedRoute(services, points, model, options));
      if (route) (await offer(route)).model ??= model;
    } catch (error) {
      // The server's own routes stand. One that has stopped answering is not asked for more.
      if (failureKindOf(error) !== 'noRoute') break;
    }
  }
  return offers;
}

/** A server drives a round trip out and back. That gives way to the atlas's first choice, if it is more of a loop. */
function preferLoop(offers: Offer[]): Offer[] {
  const [own, ...others] = offers;
  const loop = others.find(({ model }) => model?.kind === 'fastest');
  return own && loop && retracedShare(lineOf(own.route)) - retracedShare(lineOf(loop.route)) >= LESS_RETRACED
    ? others
    : offers;
}

/** A server's routes with what the atlas adds: scenic miles, closures, a scenic route, and choices through vias. */
export async function completeServerRoutes(
  services: RouteServices,
  points: readonly LatLon[],
  served: readonly Route[],
  options: RoadOptions,
): Promise<Route[]> {
  const gathered = await gatherOffers(services, points, served, options);
  const offers = isSamePlace(points[0]!, points.at(-1)!) ? preferLoop(gathered) : gathered;
  const [quickest, ...slower] = sort(offers, ({ route }) => route.durationS);
  if (!quickest) return [];
  const kept = [
    quickest,
    ...sort(
      slower,
      ({ model }) => !model?.isScenic,
      ({ model }) => !model,
    ),
  ].slice(0, MAX_ROUTES);

  const routes: Route[] = [];
  for (const { route: plain, model } of kept) {
    const route = await withScenery(services, plain, options);
    const isUsed = (road: { name: string }) => route.closures.some(({ name }) => name === road.name);
    const [fastest] = routes;
    const isWorthTheTime =
      !fastest || (route.scenicM > fastest.scenicM && route.durationS <= scenicBudgetS(fastest.durationS));
    routes.push({
      ...route,
      isScenic: Boolean(model?.isScenic && route.scenicM >= SCENERY_KEPT * model.scenicM && isWorthTheTime),
      avoidedClosures: model?.avoidedClosures.filter((road) => !isUsed(road)) ?? [],
    });
  }
  return fastestFirst(routes);
}

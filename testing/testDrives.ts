import { findPlaces } from '@/lib/discovery/search';
import type { MeasuredPlace } from '@/lib/discovery/types';
import { lineOf } from '@/lib/geo/routeLine';
import type { DrivePlan, ItineraryStop } from '@/lib/itinerary/types';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { CATEGORIES, type Route, type Spot } from '@/lib/places/types';

import { bundledRoads } from './atlas';

const MONTH = 7;

export const stopAt = (place: MeasuredPlace): ItineraryStop => ({ id: place.name, place, outcome: null });

/** The fastest July drive through the spots on the bundled roads, with the guide's places along it. */
export async function atlasDrive(...spots: Spot[]) {
  const routes = (await bundledRoads.routes(spots, { month: MONTH })).map((found): Route => ({
    ...found,
    source: 'atlas',
  }));
  const route = routes[0]!;
  const { findings } = await findPlaces({
    guide: bundledGuide,
    line: lineOf(route),
    routeDistanceM: route.distanceM,
    scope: { rangeMiles: 15, categories: CATEGORIES },
    drive: { roads: bundledRoads, month: MONTH },
  });
  const places = [...findings.discoveries, ...findings.folded];

  function stopNamed(name: string): ItineraryStop {
    const place = places.find((each) => each.name === name);
    if (!place) throw new Error(`${name} is not along this drive`);
    return stopAt(place);
  }
  const planWith = (...names: string[]): DrivePlan => ({
    roads: bundledRoads,
    route,
    month: MONTH,
    vias: spots.slice(1, -1),
    stops: names.map(stopNamed),
  });
  return { routes, route, places, planWith };
}

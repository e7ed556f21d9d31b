import { pairs, sort } from 'd3-array';
import fc from 'fast-check';

import { firstPart, planCourse, type Part } from '@/lib/directions/course';
import { drivingLinks, waypointLimit, type Phone } from '@/lib/directions/links';
import type { Whereabouts } from '@/lib/directions/origin';
import { courseFor, type DriveRequest } from '@/lib/directions/questDrive';
import { distanceM, type LatLon } from '@/lib/geo/point';
import { createRouteLine, lineOf, type RouteLine } from '@/lib/geo/routeLine';
import { bundledGuide } from '@/lib/places/atlas/guide';
import type { Route, Spot } from '@/lib/places/types';
import { draftQuest } from '@/lib/quest/draft';
import type { Quest } from '@/lib/quest/types';
import { fastestWay } from '@/lib/roads/fastest';
import { openGraph } from '@/lib/roads/graph';
import { snapTogether } from '@/lib/roads/snap';
import { joinPaths, pathOf } from '@/lib/roads/way';
import { monthWeights } from '@/lib/roads/weights';
import { readRoads } from '@/scripts/cli/roadsFile';

import { bundledRoads } from './atlas';
import { planOf } from './testQuests';

const JULY = { month: 7 };
const loadingGraph = readRoads().then(openGraph);

export const BROWSER: Phone = { platform: 'web' };
export const ANDROID: Phone = { platform: 'android' };

export interface Drive {
  quest: Quest;
  route: Route;
  line: RouteLine;
}

/** A Quest on each of the atlas's routes through the spots, with the named guide places as its stops. */
export async function drivesThrough(
  spots: readonly Spot[],
  stopIds: readonly string[] = [],
): Promise<Drive[]> {
  const routes = (await bundledRoads.routes(spots, JULY)).map((route): Route => ({
    ...route,
    source: 'atlas',
  }));
  const stops = stopIds.map((id) => ({ place: bundledGuide.all().find((place) => place.id === id)! }));
  const trip = { start: spots[0]!, vias: spots.slice(1, -1), destination: spots.at(-1)! };
  return routes.map((route, chosenRoute) => {
    const plan = planOf({ ...trip, routes, chosenRoute, stops, startDate: '2027-07-01' });
    const ids = ['quest', ...stopIds];
    return { quest: draftQuest(plan, () => ids.shift()!, 0), route, line: lineOf(route) };
  });
}

/** Pairs of guide places that lie between 100 and 800 km apart. */
export function seededTrips(count: number, seed: number): [Spot, Spot][] {
  const places = sort(bundledGuide.all(), ({ id }) => id)
    .filter(({ guide }) => guide.effort === 'roadside')
    .map(({ lat, lon, name }) => ({ lat, lon, label: name }));
  const place = fc.noBias(fc.nat(places.length - 1)).map((index) => places[index]!);
  const trip = fc
    .tuple(place, place)
    .filter(([a, b]) => distanceM(a, b) > 100_000 && distanceM(a, b) < 800_000);
  return fc.sample(trip, { numRuns: count, seed });
}

export async function partOf(
  { quest, line }: Drive,
  request: DriveRequest,
  phone: Phone,
  position: Whereabouts | null = null,
): Promise<Part> {
  const limit = waypointLimit(phone);
  const { course, behindM } = courseFor(quest, line, request, position, limit);
  return firstPart(await planCourse(bundledRoads, course), request.run, behindM, limit);
}

/** The points as the maps app reads them back from the link. */
export function pointsInLink({ points }: Part): LatLon[] {
  const { searchParams } = new URL(drivingLinks(BROWSER, points)[0]!);
  const texts = [...(searchParams.get('waypoints')?.split('|') ?? []), searchParams.get('destination')!];
  return texts.map((text) => ({ lat: Number(text.split(',')[0]), lon: Number(text.split(',')[1]) }));
}

/** Every point that the driver passes who opens each part where the one before says. */
export async function followParts(drive: Drive, run: DriveRequest['run'], phone: Phone) {
  const parts = [await partOf(drive, { run }, phone)];
  for (let { rest } = parts[0]!; rest; { rest } = parts.at(-1)!) parts.push(await partOf(drive, rest, phone));
  const points = parts.flatMap((part) =>
    pointsInLink(part).slice(0, part.rest ? part.points.indexOf(part.rest.from) + 1 : undefined),
  );
  return { parts, points };
}

/** What a maps app would do: the fastest way from each point to the next. */
export async function fastestThrough(points: readonly LatLon[]): Promise<RouteLine> {
  const graph = await loadingGraph;
  const network = { graph, weights: monthWeights(graph, JULY.month) };
  const paths = [];
  for (const [from, to] of pairs((await snapTogether(graph, points, JULY))!))
    paths.push(pathOf(graph, (await fastestWay(network, from, to))!));
  return createRouteLine(joinPaths(paths));
}

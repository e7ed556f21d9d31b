import { parseArgs } from 'node:util';

import { sortPlaces, stateOf } from '@/lib/discovery/filter';
import { previewRoutes } from '@/lib/discovery/preview';
import { findPlaces } from '@/lib/discovery/search';
import type { Scope } from '@/lib/discovery/types';
import { routeWarnings, formatStretches, markerAt } from '@/lib/format/route';
import { countOf, withCommas } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import { formatDistance, formatWholeDistance } from '@/lib/format/units';
import { lineOf } from '@/lib/geo/routeLine';
import { loadStateAtlas } from '@/lib/geo/states';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import type { Route } from '@/lib/places/types';
import { isSamePlace } from '@/lib/planner/trip';

import { readRouteFile } from './cli/routeFile';
import {
  commandLine,
  connect,
  note,
  printTable,
  readScope,
  readSpot,
  runTool,
  SCOPE_OPTIONS,
} from './cli/tool';

const USAGE =
  'Usage: quest (--from TEXT --to TEXT [--via TEXT] | --route FILE.geojson) [--range 5|15|25] [--categories a,b] [--json]';

type Services = ReturnType<typeof connect>;

/** The first route is the one searched: the one through `via`, else the fastest. */
async function findRoutes(
  { places }: Services,
  from: string,
  to: string,
  through?: string,
): Promise<Route[]> {
  const start = await readSpot(places, from);
  const destination = await readSpot(places, to);
  const via = through === undefined ? undefined : await readSpot(places, through);
  const isLoop = isSamePlace(start, destination);
  if (isLoop && !via)
    throw new Error('The start and the destination are the same place. Add --via for a round trip.');
  const detours = via ? (await places.routes([start, via, destination])).slice(0, 1) : [];
  const routes = [...detours, ...(isLoop ? [] : await places.routes([start, destination]))].slice(0, 3);
  note([start, via, destination].flatMap((spot) => spot?.label ?? []).join(' → '));
  return routes;
}

async function listRoutes({ guide }: Services, routes: Route[], scope: Scope) {
  const previews = await previewRoutes({ guide, routes, scope });
  for (const [index, route] of routes.entries()) {
    const { states = [], highlights } = previews[index] ?? {};
    const named = highlights?.slice(0, 3).map(({ name }) => name) ?? [];
    const facts = [
      formatWholeDistance(route.distanceM, 'imperial'),
      formatDriveTime(route.durationS),
      route.roads.join(', '),
      states.join(', '),
      highlights && [countOf(highlights.length, 'highlight'), ...named].join(', '),
      ...routeWarnings(route, [], 'imperial'),
    ];
    note(`Route ${index + 1}: ${facts.filter(Boolean).join(' · ')}`);
  }
}

async function discover({ guide, repository }: Services, route: Route, scope: Scope) {
  let chunksDone = 0;
  const { findings, progress } = await findPlaces({
    guide,
    repository,
    scope,
    line: lineOf(route),
    routeDistanceM: route.distanceM,
    onChange(_findings, next) {
      if (next.chunksDone > chunksDone) note(`Searched ${next.chunksDone} of ${next.chunksTotal} stretches`);
      chunksDone = next.chunksDone;
    },
  });
  if (progress.failure && progress.oldestAnswerAt === null) {
    const cause =
      { offline: 'could not be reached', refused: 'refused the request' }[progress.failure as string] ??
      'is busy';
    throw new Error(`No connection — try again. The place server ${cause}.`);
  }
  return {
    ...findings,
    unsearched: progress.unsearched,
    discoveries: sortPlaces(findings.discoveries, 'closest'),
  };
}

runTool(async () => {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    args: commandLine(),
    options: { ...SCOPE_OPTIONS, from: text, to: text, via: text, route: text },
  });
  const { from, to, via, route: file } = values;
  const scope = readScope(values);
  const services = connect();
  let routes: Route[] = [];
  if (file !== undefined && (from ?? to ?? via) === undefined) routes = [readRouteFile(file)];
  if (file === undefined && from !== undefined && to !== undefined)
    routes = await findRoutes(services, from, to, via);
  const [route] = routes;
  if (!route) throw new Error(USAGE);
  if (file === undefined) await listRoutes(services, routes, scope);

  const { found, unsearched, discoveries } = await discover(services, route, scope);
  for (const stretch of unsearched) note(`${formatStretches([stretch], 'imperial')} not searched`);
  note(services.credit);
  if (values.json) {
    const plain = discoveries.map(({ score: _score, bounds: _bounds, ...fields }) => fields);
    console.log(JSON.stringify({ routeDistanceM: route.distanceM, found, unsearched, discoveries: plain }));
    return;
  }
  console.log(
    found > discoveries.length
      ? `The best ${discoveries.length} of ${withCommas(found)}`
      : countOf(found, 'place'),
  );
  printTable([
    ['Off route', 'Mile', 'Category', 'State', 'Name'],
    ...discoveries.map((place) => [
      formatDistance(place.offRouteM, 'imperial'),
      String(markerAt(place.alongRouteM, route.distanceM, 'imperial')),
      CATEGORY_LABELS[place.category].one,
      stateOf(place),
      place.name,
    ]),
  ]);
});

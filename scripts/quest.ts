import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { sortPlaces } from '@/lib/discovery/filter';
import { previewRoutes } from '@/lib/discovery/preview';
import { findPlaces } from '@/lib/discovery/search';
import type { Scope } from '@/lib/discovery/types';
import { formatStretches } from '@/lib/format/route';
import { monthOf } from '@/lib/format/time';
import { lineOf } from '@/lib/geo/routeLine';
import { fillSpareTime, MAX_SPARE_S } from '@/lib/itinerary/spare';
import type { Route } from '@/lib/places/types';
import { questToGpx } from '@/lib/sharing/questGpx';

import { describeFailure } from './cli/failures';
import {
  commandLine,
  readDate,
  readScope,
  readSources,
  readWholeNumber,
  SEARCH_OPTIONS,
  TEXT,
} from './cli/options';
import { connect, noteCredits, type Services } from './cli/services';
import { note, runTool } from './cli/tool';
import { describeCard, discoveryAsJson, printDiscoveries, printItinerary, routeAsJson } from './quest/output';
import { driveBetween, driveInFile } from './quest/planDrive';

const USAGE =
  'Usage: quest (--from TEXT --to TEXT [--via TEXT]… | --route FILE) [--choose N] [--date YYYY-MM-DD] [--range 5|15|25] [--categories a,b] [--sources atlas|servers] [--spare MINUTES] [--gpx FILE] [--json]';

const OPTIONS = {
  ...SEARCH_OPTIONS,
  from: TEXT,
  to: TEXT,
  via: { ...TEXT, multiple: true },
  route: TEXT,
  choose: { ...TEXT, default: '1' },
  spare: TEXT,
  gpx: TEXT,
} as const;

function driveAskedFor(
  services: Services,
  { from, to, via, route: file }: { from?: string; to?: string; via?: string[]; route?: string },
  month: number,
) {
  if (file === undefined && from !== undefined && to !== undefined)
    return driveBetween(services, { from, to, via: via ?? [] }, month);
  if (file !== undefined && (from ?? to ?? via) === undefined) return driveInFile(services, file, month);
  throw new Error(USAGE);
}

async function discover({ guide, repository, roads }: Services, route: Route, scope: Scope, month: number) {
  let chunksDone = 0;
  const { findings, progress } = await findPlaces({
    guide,
    repository,
    scope,
    line: lineOf(route),
    routeDistanceM: route.distanceM,
    drive: { roads, month },
    onChange(_findings, next) {
      if (next.chunksDone > chunksDone) note(`Searched ${next.chunksDone} of ${next.chunksTotal} stretches`);
      chunksDone = next.chunksDone;
    },
  });
  const { failure, oldestAnswerAt, unsearched } = progress;
  // An empty list would pass for a drive with nothing along it.
  if (failure && oldestAnswerAt === null && findings.found === 0)
    throw new Error(describeFailure(failure, 'place'));
  if (failure) note(describeFailure(failure, 'place'));
  for (const stretch of unsearched) note(`${formatStretches([stretch], 'imperial')} not searched`);
  return { ...findings, unsearched, discoveries: sortPlaces(findings.discoveries, 'closest') };
}

runTool(async () => {
  const { values } = parseArgs({ args: commandLine(), options: OPTIONS });
  const scope = readScope(values);
  const startDate = readDate(values.date);
  const month = monthOf(startDate);
  const spareS =
    values.spare === undefined
      ? undefined
      : 60 * readWholeNumber('--spare', values.spare, 0, MAX_SPARE_S / 60);
  const services = connect(readSources(values.sources));
  const drive = await driveAskedFor(services, values, month);

  const { routes, vias } = drive;
  const route = routes[readWholeNumber('--choose', values.choose, 1, routes.length) - 1]!;
  const previews = await previewRoutes({ guide: services.guide, routes, scope });
  routes.forEach((each, index) => note(`Route ${index + 1}: ${describeCard(each, vias, previews[index]!)}`));

  const findings = await discover(services, route, scope, month);
  const { found, unsearched, discoveries, picks } = findings;
  noteCredits([...routes, ...discoveries]);
  const filled =
    spareS === undefined
      ? undefined
      : await fillSpareTime(
          { roads: services.roads, route, month, vias, stops: [] },
          { spareS, places: discoveries, createStop: (place) => ({ id: place.id, place }) },
        );
  if (values.gpx !== undefined)
    writeFileSync(values.gpx, questToGpx({ ...drive, ...scope, startDate, stops: filled?.stops }, route));
  if (!values.json) return filled ? printItinerary(filled, route) : printDiscoveries(findings, route);
  console.log(
    JSON.stringify({
      routeDistanceM: route.distanceM,
      routes: routes.map((each) => routeAsJson(each, vias)),
      found,
      unsearched,
      discoveries: discoveries.map(discoveryAsJson),
      picks: picks.map(({ place }) => place.id),
      itinerary: filled && {
        stops: filled.stops.map(({ id }) => id),
        driveS: filled.itinerary.driveS,
        stayS: filled.itinerary.stayS,
      },
    }),
  );
});

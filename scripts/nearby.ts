import { parseArgs } from 'node:util';

import { stateOf } from '@/lib/discovery/filter';
import type { Discovery } from '@/lib/discovery/types';
import { searchNearby } from '@/lib/explore/nearby';
import { describeWhere } from '@/lib/explore/wording';
import { countOf } from '@/lib/format/text';
import { formatMinutes, monthOf } from '@/lib/format/time';
import type { LatLon } from '@/lib/geo/point';
import { CATEGORY_LABELS } from '@/lib/places/categories';

import { describeFailure } from './cli/failures';
import { commandLine, readDate, readScope, readSources, SEARCH_OPTIONS, TEXT } from './cli/options';
import { connect, noteCredits } from './cli/services';
import { note, printTable, runTool } from './cli/tool';

const USAGE =
  'Usage: nearby --at TEXT [--range 5|15|25] [--categories a,b] [--sources atlas|servers] [--date YYYY-MM-DD] [--json]';

function toJson({ id, name, category, lat, lon, offRouteM, state, source, detour }: Discovery) {
  const driveS = detour?.durationS ?? null;
  return { id, name, category, lat, lon, distanceM: offRouteM, state, source, driveS };
}

function printPlaces(heading: string, places: readonly Discovery[], centre: LatLon) {
  if (places.length === 0) return;
  printTable([
    [heading, 'By road', 'Category', 'State', 'Name'],
    ...places.map((place) => [
      describeWhere(place, centre, 'imperial'),
      place.detour ? formatMinutes(place.detour.durationS) : 'No known road',
      CATEGORY_LABELS[place.category].one,
      stateOf(place),
      place.name,
    ]),
  ]);
}

runTool(async () => {
  const { values } = parseArgs({ args: commandLine(), options: { ...SEARCH_OPTIONS, at: TEXT } });
  if (values.at === undefined) throw new Error(USAGE);
  const scope = readScope(values);
  const month = monthOf(readDate(values.date));
  const { findSpot, guide, repository, roads } = connect(readSources(values.sources));
  const centre = await findSpot(values.at);

  const { places, picks, beyond, progress } = await searchNearby(centre, {
    guide,
    repository,
    drive: { roads, month },
    choices: { ...scope, sort: 'closest' },
    searchedCategories: scope.categories,
  }).settled();
  // A list with a ring missing would pass for the whole answer.
  if (progress.failure) throw new Error(describeFailure(progress.failure, 'place'));

  note(`${countOf(places.length, 'place')} within ${scope.rangeMiles} mi of ${centre.label}`);
  noteCredits([...places, ...beyond]);
  if (values.json) {
    const ids = picks.map(({ place }) => place.id);
    return console.log(
      JSON.stringify({ places: places.map(toJson), picks: ids, beyond: beyond.map(toJson) }),
    );
  }
  printPlaces('Distance', places, centre);
  if (places.length > 0 && beyond.length > 0) console.log();
  printPlaces('Beyond the range', beyond, centre);
});

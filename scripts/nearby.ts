import { parseArgs } from 'node:util';

import { sortPlaces, stateOf } from '@/lib/discovery/filter';
import { compassDirection, searchAround } from '@/lib/explore/nearby';
import { countOf } from '@/lib/format/text';
import { formatDistance } from '@/lib/format/units';
import { CATEGORY_LABELS } from '@/lib/places/categories';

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

const USAGE = 'Usage: nearby --at TEXT [--range 5|15|25] [--categories a,b] [--json]';

runTool(async () => {
  const { values } = parseArgs({
    args: commandLine(),
    options: { ...SCOPE_OPTIONS, at: { type: 'string' } },
  });
  if (values.at === undefined) throw new Error(USAGE);
  const scope = readScope(values);
  const { places, guide, repository, credit } = connect();
  const centre = await readSpot(places, values.at);

  const { findings, progress } = await searchAround(centre, { guide, repository, scope }).settled();
  // A list with a ring missing would pass for the whole answer.
  if (progress.failure)
    throw new Error('No connection — try again. The place server did not answer for the whole area.');

  const nearest = sortPlaces(findings.discoveries, 'closest');
  note(`${countOf(nearest.length, 'place')} within ${scope.rangeMiles} mi of ${centre.label}`);
  note(credit);
  if (values.json) {
    const plain = nearest.map(({ id, name, category, lat, lon, offRouteM, state }) => ({
      id,
      name,
      category,
      lat,
      lon,
      distanceM: offRouteM,
      state,
    }));
    console.log(JSON.stringify({ places: plain }));
    return;
  }
  printTable([
    ['Distance', 'Category', 'State', 'Name'],
    ...nearest.map((place) => [
      `${formatDistance(place.offRouteM, 'imperial')} ${compassDirection(centre, place)}`,
      CATEGORY_LABELS[place.category].one,
      stateOf(place),
      place.name,
    ]),
  ]);
});

import { parseArgs } from 'node:util';

import { sortPlaces, stateOf } from '@/lib/discovery/filter';
import { compassDirection, searchAround } from '@/lib/explore/nearby';
import { countOf } from '@/lib/format/text';
import { formatDistance } from '@/lib/format/units';
import { CATEGORY_LABELS } from '@/lib/places/categories';

import { commandLine, readScope, readSources, SEARCH_OPTIONS, TEXT } from './cli/options';
import { connect, noteCredits } from './cli/services';
import { note, printTable, runTool } from './cli/tool';

const USAGE = 'Usage: nearby --at TEXT [--range 5|15|25] [--categories a,b] [--json]';

runTool(async () => {
  const { values } = parseArgs({
    args: commandLine(),
    options: { ...SEARCH_OPTIONS, at: TEXT },
  });
  if (values.at === undefined) throw new Error(USAGE);
  const scope = readScope(values);
  const { findSpot, guide, repository } = connect(readSources(values.sources));
  const centre = await findSpot(values.at);

  const { findings, progress } = await searchAround(centre, { guide, repository, scope }).settled();
  // A list with a ring missing would pass for the whole answer.
  if (progress.failure)
    throw new Error('No connection — try again. The place server did not answer for the whole area.');

  const nearest = sortPlaces(findings.discoveries, 'closest');
  note(`${countOf(nearest.length, 'place')} within ${scope.rangeMiles} mi of ${centre.label}`);
  noteCredits(nearest);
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

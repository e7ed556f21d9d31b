// Lists the cities and the stretches of interstate where the guide has too few places.
import { createGuide } from '@/lib/places/atlas/guide';
import { openGraph } from '@/lib/roads/graph';
import { readRoads } from '@/scripts/cli/roadsFile';

import { compileGuide } from './guide/compile';
import { coverageOfCities, coverageOfInterstates, type Coverage } from './guide/coverage';

function report(subject: string, all: Coverage[]) {
  const thin = all.filter(({ isThin }) => isThin);
  for (const { name, count } of thin) console.log(`${name}: ${count}`);
  console.log(`${thin.length} of ${all.length} ${subject} are thin`);
}

void readRoads().then((file) => {
  const rows = compileGuide();
  const guide = createGuide(() => rows);
  report('cities', coverageOfCities(guide));
  report('stretches', coverageOfInterstates(guide, openGraph(file)));
});

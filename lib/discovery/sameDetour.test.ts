import { lineOf } from '@/lib/geo/routeLine';
import { bundledGuide } from '@/lib/places/atlas/guide';
import { CATEGORIES } from '@/lib/places/types';
import { bundledRoads, DENVER, MOAB } from '@/testing/atlas';

import { sameDetour } from './sameDetour';
import { findPlaces } from './search';

test('the places up one side road share a detour, and those on the highway do not', async () => {
  const [route] = await bundledRoads.routes([DENVER, MOAB], { month: 7 });
  const { findings } = await findPlaces({
    line: lineOf(route),
    guide: bundledGuide,
    scope: { rangeMiles: 25, categories: CATEGORIES },
    drive: { roads: bundledRoads, month: 7 },
  });
  const { discoveries } = findings;
  const named = (name) => discoveries.find((place) => place.name === name);
  const namesWith = (place, folded = []) =>
    sameDetour(place, place.detour.sideRoad, discoveries, folded).map(({ name }) => name);

  const park = named('Dead Horse Point State Park');
  expect(namesWith(park)).toContain('Mesa Arch');
  expect(namesWith(park)).not.toContain('Delicate Arch');
  expect(namesWith(park)).not.toContain(park.name);
  const onTheRoad = discoveries.find(({ detour }) => detour?.sideRoad === null);
  expect(namesWith(onTheRoad, [onTheRoad, park])).toEqual([park.name]);
});

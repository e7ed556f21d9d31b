import { range } from 'd3-array';

import { boundsAround } from '@/lib/geo/bounds';
import { METRES_PER_MILE, toPosition } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import type { Guide } from '@/lib/places/atlas/guide';
import type { GuidePlace } from '@/lib/places/atlas/guideRow';
import { forEachInSlices } from '@/lib/time/slices';

import type { KnownPlace } from '../merge';
import { SIDE_TRIP_MILES } from '../sideTrips';
import { RANGES } from '../types';
import type { Source } from './types';

const REACH_M = (RANGES.at(-1)! + SIDE_TRIP_MILES) * METRES_PER_MILE;
const STEP_M = 80_000;

/** A park or lake is positioned at its middle, so it is also measured at its way in. */
export function withWayIn(place: GuidePlace): KnownPlace {
  const { driveTo } = place.guide;
  const isLarge = place.category === 'park' || place.category === 'lake';
  return driveTo && isLarge ? { ...place, lines: [[toPosition(place)], [toPosition(driveTo)]] } : place;
}

export async function guidePlacesNear(guide: Guide, line: RouteLine): Promise<KnownPlace[]> {
  const places = new Set<GuidePlace>();
  const radiusM = REACH_M + Math.min(STEP_M / 2, line.lengthM);
  await forEachInSlices(
    range(0, line.lengthM + STEP_M, STEP_M),
    (alongM) => {
      for (const place of guide.within(boundsAround(line.pointAt(alongM), radiusM))) places.add(place);
    },
    'rows',
  );
  return [...places].map(withWayIn);
}

/** Gives the places of every range and category at once. */
export function createGuideSource(guide: Guide): Source {
  let isGiven = false;
  return {
    async gather({ line, give }) {
      if (!isGiven) await give([{ features: await guidePlacesNear(guide, line) }]);
      isGiven = true;
    },
  };
}

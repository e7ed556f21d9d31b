import { least } from 'd3-array';
import { useEffect, useMemo, useState } from 'react';

import { distanceM, toLatLon } from '@/lib/geo/point';
import { loadStateAtlas, type StateAtlas } from '@/lib/geo/states';

import { sample } from './placement';
import type { OutdoorMapProps } from './types';

const ROUTE_STEPS = 200;

/** The state's outline, and `fitTo` widened to the route's stretch in that state, or else to its nearest point. */
export function useOutlinedState({ outlinedState, fitTo, routes, chosenRoute = 0 }: OutdoorMapProps) {
  const [atlas, setAtlas] = useState<StateAtlas>();
  useEffect(() => {
    if (outlinedState) void loadStateAtlas().then(setAtlas);
  }, [outlinedState]);

  const outline = atlas?.outlines().features.find(({ properties }) => properties.name === outlinedState);
  const route = routes?.[chosenRoute];
  const target = useMemo(() => {
    if (!atlas || !outlinedState || !route || 'radiusM' in fitTo || !fitTo[0]) return fitTo;
    const place = toLatLon(fitTo[0]);
    const along = sample(route, ROUTE_STEPS);
    const nearest = least(along, (position) => distanceM(toLatLon(position), place));
    return fitTo.concat(
      along.filter((position) => position === nearest || atlas.stateAt(toLatLon(position)) === outlinedState),
    );
  }, [atlas, outlinedState, route, fitTo]);
  return { outline, target };
}

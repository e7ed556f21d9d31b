import { useMemo } from 'react';

import { useApp } from '@/components/AppContext';
import { useUnits } from '@/components/ui';
import type { Bounds } from '@/lib/geo/point';
import { metresPerPoint } from '@/lib/tiles/mercator';

import { boundsInView, visibleCentre, type CameraView, type Frame } from './camera';
import { collect, lines, placePoints } from './features';
import { gridLines } from './grid';
import { scaleFor } from './scale';
import type { OutdoorMapProps } from './types';

const FIRST_ZOOM = { sights: 8.5, grid: 11.5 };
const NOTHING = collect();

/** The view and a margin, in whole cells, so that a small move changes nothing. */
function areaAround(view: CameraView, frame: Frame): Bounds {
  const cell = 2 ** (8 - Math.floor(view.zoom));
  const [west, south, east, north] = boundsInView(view, frame);
  const down = (degrees: number) => (Math.floor(degrees / cell) - 1) * cell;
  const up = (degrees: number) => (Math.ceil(degrees / cell) + 1) * cell;
  return [down(west), down(south), up(east), up(north)];
}

/**
 * From close by the bundled map has little to show. So it gains the guide's places as landmarks, unless the screen
 * lists places of its own, and a grid whose squares match the scale bar. `view` is null under Google's tiles.
 */
export function useCloseUp(props: OutdoorMapProps, view: CameraView | null, frame: Frame) {
  const { guide } = useApp();
  const units = useUnits();
  const { selectedPlaceId, onPressPlace } = props;
  const isClose = view !== null && view.zoom >= FIRST_ZOOM.sights;
  const hasSights = isClose && !onPressPlace;
  const [west, south, east, north] = isClose ? areaAround(view, frame) : [0, 0, 0, 0];
  const sideM =
    view && view.zoom >= FIRST_ZOOM.grid
      ? scaleFor(metresPerPoint(visibleCentre(view, frame).lat, view.zoom), units).metres
      : null;

  return {
    grid: useMemo(
      () => (sideM ? lines(gridLines([west, south, east, north], sideM)) : NOTHING),
      [west, south, east, north, sideM],
    ),
    sights: useMemo(() => {
      if (!hasSights) return NOTHING;
      const others = guide.within([west, south, east, north]).filter(({ id }) => id !== selectedPlaceId);
      return placePoints(others.map((place) => ({ ...place, score: place.guide.tier })));
    }, [guide, hasSights, west, south, east, north, selectedPlaceId]),
  };
}

import { least } from 'd3-array';
import type { Feature } from 'geojson';

import { distanceM, toLatLon, type LatLon, type Position } from '@/lib/geo/point';

const ICON_RADIUS = 13;

/** The id of the pin nearest a tap. An icon is measured to its rim, so it wins over the dots that it covers. */
export function pressedPin(
  icons: Feature[],
  dots: Feature[],
  at: LatLon,
  metresPerPoint: number,
): string | undefined {
  const measure = (features: Feature[], radius: number) =>
    features.flatMap(({ geometry, properties }) => {
      if (geometry.type !== 'Point' || typeof properties?.id !== 'string') return [];
      const away = distanceM(toLatLon(geometry.coordinates as Position), at) / metresPerPoint;
      // The selected place's pin stands above its position, three times as tall.
      return [{ id: properties.id, gap: away - radius * (properties.kind === 'selectedPlace' ? 3 : 1) }];
    });
  return least([...measure(icons, ICON_RADIUS), ...measure(dots, 0)], ({ gap }) => gap)?.id;
}

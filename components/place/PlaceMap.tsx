import { useMemo } from 'react';

import { OutdoorMap } from '@/components/map/OutdoorMap';
import type { Discovery } from '@/lib/discovery/types';
import { toPosition } from '@/lib/geo/point';
import type { RouteLine } from '@/lib/geo/routeLine';
import { isOutdoors } from '@/lib/places/place';
import type { Place } from '@/lib/places/types';

interface PlaceMapProps {
  place: Place;
  line: RouteLine | undefined;
  others: readonly Discovery[];
  onPressOther: (other: Discovery) => void;
}

/** The place, and from a Quest also the nearest stretch of the route and what shares the detour. */
export function PlaceMap({ place, line, others, onPressOther }: PlaceMapProps) {
  const frame = useMemo(() => {
    const turnOff = line?.pointAt(line.locate(place).alongM);
    return { routes: line && [line.path], fitTo: [place, turnOff ?? place].map(toPosition) };
  }, [place, line]);
  const pins = useMemo(
    () =>
      isOutdoors(place) ? { places: [place, ...others] } : { destination: { ...place, label: place.name } },
    [place, others],
  );
  function press(id: string) {
    const other = others.find((each) => each.id === id);
    if (other) onPressOther(other);
  }
  return (
    <OutdoorMap
      label={`Map of ${place.name}`}
      selectedPlaceId={place.id}
      chosenRoute={0}
      onPressPlace={others.length > 0 ? press : undefined}
      {...frame}
      {...pins}
    />
  );
}

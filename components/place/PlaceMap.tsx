import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import { toPosition } from '@/lib/geo/point';
import { isOutdoors } from '@/lib/places/place';
import type { Place } from '@/lib/places/types';

interface PlaceMapProps {
  place: Place;
  questId: string | undefined;
}

/** The place, and from a Quest also the nearest stretch of the route. */
export function PlaceMap({ place, questId }: PlaceMapProps) {
  const { quests } = useApp();
  const line = useStore(quests.store, ({ open }) => (open && open.id === questId ? open.line : undefined));
  const layers = useMemo(() => {
    const turnOff = line?.pointAt(line.locate(place).alongM);
    const pin = isOutdoors(place) ? { places: [place] } : { destination: { ...place, label: place.name } };
    return { ...pin, routes: line && [line.path], fitTo: [place, turnOff ?? place].map(toPosition) };
  }, [place, line]);
  return <OutdoorMap label={`Map of ${place.name}`} selectedPlaceId={place.id} chosenRoute={0} {...layers} />;
}

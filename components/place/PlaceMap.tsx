import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { OutdoorMap } from '@/components/map/OutdoorMap';
import type { MapPlace } from '@/components/map/types';
import { toPosition } from '@/lib/geo/point';
import { isOutdoors } from '@/lib/quest/stops';
import type { Tags } from '@/lib/places/types';

interface PlaceMapProps {
  place: MapPlace & { name: string; tags: Tags };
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

import { router } from 'expo-router';

import { useApp } from '@/components/AppContext';
import { ActionButton } from '@/components/ui';
import type { LatLon } from '@/lib/geo/point';

interface OnwardButtonsProps {
  place: LatLon & { name: string };
  /** Where a drive to the place ends. */
  target: LatLon;
}

export function OnwardButtons({ place, target }: OnwardButtonsProps) {
  const { explore, planner } = useApp();

  function exploreAround() {
    void explore.lookAround({ lat: place.lat, lon: place.lon, label: place.name });
    router.dismissTo('/explore');
  }

  function planDrive() {
    planner.setDestination({ lat: target.lat, lon: target.lon, label: place.name });
    router.dismissTo('/');
  }

  return (
    <>
      <ActionButton
        kind="outlined"
        icon="compass-outline"
        label="Explore around here"
        onPress={exploreAround}
      />
      <ActionButton kind="outlined" icon="trail-sign-outline" label="Plan a drive here" onPress={planDrive} />
    </>
  );
}

/* eslint-disable @typescript-eslint/no-require-imports */
import { useEffect } from 'react';

import { forEachInSlices } from '@/lib/time/slices';

/** Long enough for the first screen to settle. */
const PAUSE_MS = 150;

/** The router evaluates a screen's code in the tap that first opens it. These are the costly ones, in small steps. */
const STEPS = [
  () => require('@/components/map/MapTray'),
  () => require('@/components/map/OutdoorMap'),
  () => require('@/components/explore/ExploreScreen'),
  () => require('@/components/routeChoice/RouteChoiceScreen'),
  () => require('@/components/quest/discoveries/DiscoveriesScreen'),
  () => require('@/components/place/PlaceDetailScreen'),
  () => require('react-native-sortables'),
  () => require('@/components/quest/detail/QuestDetailScreen'),
];

/** Gets the next screens ready while the first one is being read. */
export function useWarmUp() {
  useEffect(() => {
    const timer = setTimeout(() => void forEachInSlices(STEPS, (step) => step()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);
}

/* eslint-disable @typescript-eslint/no-require-imports */
import { useEffect } from 'react';

/** Long enough for the first screen to settle, and for a tap to be answered between two steps. */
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
    const timers = STEPS.map((step, index) => setTimeout(step, (index + 1) * PAUSE_MS));
    return () => timers.forEach(clearTimeout);
  }, []);
}

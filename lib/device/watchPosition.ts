import * as Location from 'expo-location';

import { WATCH_INTERVAL_MS } from '@/lib/position/position';

const OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android waits for both intervals and iOS ignores the time, so the position store does the throttling.
  timeInterval: WATCH_INTERVAL_MS / 2,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export async function watchPosition(onPosition: Location.LocationCallback): Promise<() => void> {
  const subscription = await Location.watchPositionAsync(OPTIONS, onPosition);
  return () => subscription.remove();
}

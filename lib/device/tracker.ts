import * as Location from 'expo-location';

import type { Tracker } from '@/lib/hike/types';

import { location, locationObstacle } from './location';

export const HIKE_TASK = 'hike-recording';

const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android waits for both intervals and iOS ignores the time, so "5 s or 10 m" is applied in hike/fixes.
  timeInterval: 2500,
  distanceInterval: 0,
  // Documented as off by default, but on in iOS, where it would end the recording at the first rest.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your hike',
    notificationBody: 'Open the app to pause or finish.',
    killServiceOnDestroy: false,
  },
};

/** Started from the foreground, the task goes on in the background with the "while using" permission alone. */
export const tracker: Tracker = {
  async start() {
    // An approximate position is kilometres wide, so every fix would be dropped and the hike would stay empty.
    const obstacle = await locationObstacle({ mustBePrecise: true });
    if (obstacle) return (await location.permission()) === 'askAgain' ? 'declined' : obstacle;
    await Location.startLocationUpdatesAsync(HIKE_TASK, OPTIONS);
    return 'started';
  },

  async stop() {
    try {
      if (await Location.hasStartedLocationUpdatesAsync(HIKE_TASK))
        await Location.stopLocationUpdatesAsync(HIKE_TASK);
    } catch (error) {
      // The recorder asks again at the next stray fix.
      console.warn('Location updates did not stop', error);
    }
  },
};

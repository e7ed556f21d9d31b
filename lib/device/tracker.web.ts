import { toFix } from '@/lib/hike/fixes';
import type { Tracker } from '@/lib/hike/types';

import { locationObstacle } from './location';

let watchId: number | null = null;

async function stop() {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

/** A browser has no background task, so the preview records only while its page is open. */
export const tracker: Tracker = {
  async start(onFixes) {
    const obstacle = await locationObstacle();
    if (obstacle) return obstacle;
    await stop();
    watchId = navigator.geolocation.watchPosition((position) => onFixes([toFix(position)]), null, {
      enableHighAccuracy: true,
      maximumAge: 0,
    });
    return 'started';
  },
  stop,
};

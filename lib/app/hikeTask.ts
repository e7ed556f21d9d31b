import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { HIKE_TASK } from '@/lib/device/tracker';
import { toFix } from '@/lib/hike/fixes';

import { app } from './wiring';

defineTask<{ locations?: LocationObject[] } | null>(HIKE_TASK, async ({ data }) => {
  // iOS also calls with an error and no data; the recorder's screen shows that as a weak signal.
  if (!data?.locations) return;
  await app.load();
  // Required here, because unpacking the model of sea level would slow every launch.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { toSeaLevel } = require('@/lib/hike/seaLevel') as typeof import('@/lib/hike/seaLevel');
  const fixes = data.locations.map(toFix).map(toSeaLevel);
  await app.hikes.recorder.addFixes(fixes, { isInBackground: AppState.currentState === 'background' });
});

import { gpxFile, writeGpx, type SharedFile } from '@/lib/sharing/gpx';

import type { TrackStats } from './trackStats';
import type { Hike } from './types';

/** Each stretch between pauses is a segment. False fixes are left out, so that other apps measure the same hike. */
export const hikeGpx = ({ title, notes }: Pick<Hike, 'title' | 'notes'>, stats: TrackStats): SharedFile =>
  gpxFile(title, writeGpx({ name: title, description: notes, type: 'hiking', segments: stats.points() }));

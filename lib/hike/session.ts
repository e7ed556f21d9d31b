import { succeeds } from '@/lib/storage/records';

import type { Archive, StoredTrack } from './archive';
import { isUsable } from './fixes';
import { toSeaLevel, type Geoid } from './seaLevel';
import { advanceTimeline, alignFixes } from './timeline';
import { createTrack } from './track';
import type { TrackStats } from './trackStats';
import type { Fix, Hike } from './types';

/** With no usable fix, a kill loses at most this much of the elapsed time. */
export const HEARTBEAT_MS = 15_000;

const NO_TRACK: StoredTrack = { points: [], openPage: { number: 0, length: 0 } };

/** An unfinished hike with its track, and how they reach storage. */
export function createSession(archive: Archive, opened: Hike, stored = NO_TRACK, measured?: TrackStats) {
  const track = createTrack(stored.points, measured);
  const storePoints = archive.appender(opened.id, track.points, stored.openPage);
  let savedAt = opened.timeline.seenAt;

  const session = {
    hike: opened,
    track,
    lastAliveAt: () => Math.max(session.hike.timeline.seenAt, track.lastTime() ?? 0),

    /** Takes one delivery from the receiver. Returns whether there is anything new to show and save. */
    receive(delivery: readonly Fix[], phoneTime: number, geoid?: Geoid): boolean {
      const { hike } = session;
      const usable = delivery.filter(isUsable);
      const { fixes, seaLevel } = geoid
        ? toSeaLevel(usable, hike.seaLevel, geoid)
        : { ...hike, fixes: usable };
      const since = Math.max(track.lastTime() ?? 0, hike.spans.at(-1)?.from ?? 0);
      const { timeline, fixes: aligned } = alignFixes(
        advanceTimeline(hike.timeline, phoneTime),
        fixes,
        since,
      );
      const countBefore = track.points.length;
      track.add(aligned, hike.spans);
      session.hike = { ...hike, timeline, seaLevel };
      return (
        track.points.length > countBefore ||
        timeline.doubted !== hike.timeline.doubted ||
        timeline.clockShiftMs !== hike.timeline.clockShiftMs ||
        timeline.seenAt - savedAt >= HEARTBEAT_MS
      );
    },

    /** A finished hike that cannot be written is not kept for later, since the user is told that it is not saved. */
    save(finished?: Hike): Promise<boolean> {
      const { hike } = session;
      savedAt = hike.timeline.seenAt;
      return succeeds(
        storePoints().then(() => (finished ? archive.tryWriteHike(finished) : archive.writeHike(hike))),
      );
    },
  };
  return session;
}

export type Session = ReturnType<typeof createSession>;

import { elapsedSeconds } from '@/lib/hike/spans';
import { createTrack } from '@/lib/hike/track';
import type { Span } from '@/lib/hike/types';

import { readGpx } from './readGpx';

/** Feeds a GPX track to the recorder's code. Each track segment is a stretch between pauses. */
export function replayGpx(xml: string) {
  const track = createTrack();
  const spans: Span[] = [];
  for (const fixes of readGpx(xml)) {
    const span = { from: fixes[0]!.t, to: fixes.at(-1)!.t };
    if (span.from < (spans.at(-1)?.to ?? -Infinity)) {
      throw new Error(
        `Two track segments overlap at ${new Date(span.from).toISOString()}. Keep one of them.`,
      );
    }
    spans.push(span);
    track.add(fixes, spans);
  }
  if (track.points.length === 0) throw new Error('No track point has a position that is accurate to 30 m.');
  const { distanceM, gainM, highM, lowM } = track.meter().figures();
  return { distanceM, elapsedS: elapsedSeconds(spans, 0), gainM, highM, lowM };
}

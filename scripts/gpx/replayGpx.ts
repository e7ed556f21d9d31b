import { pairs, sum } from 'd3-array';

import { distanceM } from '@/lib/geo/point';
import { isUsable } from '@/lib/hike/fixes';
import { canReach, TOP_SPEED_M_PER_S } from '@/lib/hike/outliers';
import { elapsedSeconds } from '@/lib/hike/spans';
import { createTrack } from '@/lib/hike/track';
import type { Fix, Span } from '@/lib/hike/types';

import { readGpx } from './readGpx';

type Leg = [Fix, Fix];

const UNMEASURABLE: [isFaulty: (leg: Leg) => boolean, cause: string][] = [
  [([a, b]) => a.t === b.t, 'its points have the same time'],
  [([a, b]) => !canReach(a, b), `it moves at over ${TOP_SPEED_M_PER_S} m/s, which is not on foot`],
];

const lengthOf = (legs: Leg[]) => sum(legs, (leg) => distanceM(...leg));

/** A false fix spoils two legs and is rightly left out. Three or more in a row are ground that went unmeasured. */
function refuseIfUnmeasured(segments: Fix[][], measuredM: number) {
  const legs = segments.flatMap((fixes) => pairs(fixes.filter(isUsable)));
  const toleratedM = measuredM / 10;
  if (lengthOf(legs) - measuredM <= toleratedM) return;
  for (const [isFaulty, cause] of UNMEASURABLE) {
    const faulty = legs.map(isFaulty);
    const inRuns = legs.filter((_, index) => faulty[index - 1] && faulty[index] && faulty[index + 1]);
    if (faulty.every(Boolean) || lengthOf(inRuns) > toleratedM)
      throw new Error(`The track cannot be measured: ${cause}.`);
  }
}

/** Feeds a GPX track to the recorder's code. Each track segment is a stretch between pauses. */
export function replayGpx(xml: string) {
  const track = createTrack();
  const spans: Span[] = [];
  const segments = readGpx(xml);
  for (const fixes of segments) {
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
  const { distanceM: measuredM, ...heights } = track.stats().figures();
  refuseIfUnmeasured(segments, measuredM);
  return { distanceM: measuredM, elapsedS: elapsedSeconds(spans, 0), ...heights };
}

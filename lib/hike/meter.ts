import { distanceM, toPosition, type Position } from '@/lib/geo/point';

import { smoothedAt } from './climb';
import { createElevation, type Elevation } from './elevation';
import { secondsBetween } from './fixes';
import { createLeapFilter } from './leapFilter';
import type { Figures, TrackPoint } from './types';

const SHORTEST_STRIDE_M = 10;
/** A path this much longer than the ground it gained was the receiver wandering at a rest. */
const WANDER_RATIO = 2;
const TOP_SPEED_M_PER_S = 15;

export type ProfilePoint = [distanceM: number, altitudeM: number];

const canReach = (a: TrackPoint, b: TrackPoint) =>
  distanceM(a, b) <= a.accuracyM + b.accuracyM + TOP_SPEED_M_PER_S * secondsBetween(a, b);

/** Every `stride`th item and the last, at a cost that depends only on how many come out. */
function everyNth<T>(length: number, stride: number, itemAt: (index: number) => T): T[] {
  const count = length === 0 ? 0 : Math.ceil((length - 1) / stride) + 1;
  return Array.from({ length: count }, (_, nth) => itemAt(Math.min(nth * stride, length - 1)));
}

const strideFor = (lengths: number[], limit: number) =>
  Math.max(1, Math.ceil(lengths.reduce((sum, length) => sum + length, 0) / limit));

/** Measures points given in time order, each at a constant cost. */
export function createMeter() {
  const lines: Position[][] = [];
  const earlierElevations: Elevation[] = [];
  let elevation = createElevation();
  let judgePosition = createLeapFilter(canReach);
  let stridesM = 0;
  /** Distance grows only on leaving this point's surroundings, so a receiver's wander at rest adds none. */
  let foothold: TrackPoint | undefined;
  let sinceFootholdM = 0;
  let latest: TrackPoint | undefined;

  const walkedM = () => stridesM + (foothold && latest ? distanceM(foothold, latest) : 0);

  function startLine(point: TrackPoint) {
    if (latest && latest !== foothold) lines.at(-1)?.push(toPosition(latest));
    stridesM = walkedM();
    sinceFootholdM = 0;
    foothold = point;
    lines.push([toPosition(point)]);
    earlierElevations.push(elevation);
    elevation = createElevation(elevation.climb());
  }

  function addStride(from: TrackPoint, point: TrackPoint) {
    sinceFootholdM += distanceM(latest ?? from, point);
    const strideM = distanceM(from, point);
    if (strideM < Math.max(SHORTEST_STRIDE_M, from.accuracyM, point.accuracyM)) return;
    stridesM += sinceFootholdM > strideM * WANDER_RATIO ? strideM : sinceFootholdM;
    sinceFootholdM = 0;
    foothold = point;
    lines.at(-1)?.push(toPosition(point));
  }

  return {
    add(point: TrackPoint): void {
      const isNewSegment = point.segment !== latest?.segment;
      if (isNewSegment) judgePosition = createLeapFilter(canReach);
      const verdict = judgePosition(point);
      if (verdict === 'drop') return;
      if (!foothold || isNewSegment || verdict === 'restart') startLine(point);
      else addStride(foothold, point);
      latest = point;
      const { altM, accuracyM, t } = point;
      if (altM !== null) elevation.add({ altM, accuracyM, t }, walkedM());
    },

    /** Where the hiker is, at the last altitude that could be believed. */
    latest: (): TrackPoint | undefined => latest && { ...latest, altM: elevation.currentM() },

    figures(): Figures {
      const { gainM, highM, lowM } = elevation.climb();
      const hasAltitude = Number.isFinite(highM);
      return {
        distanceM: walkedM(),
        gainM,
        highM: hasAltitude ? highM : null,
        lowM: hasAltitude ? lowM : null,
      };
    },

    /** The breadcrumb, thinned to about `limit` points. */
    lines(limit: number): Position[][] {
      const stride = strideFor(
        lines.map((line) => line.length),
        limit,
      );
      const thinned = lines.map((line) => everyNth(line.length, stride, (index) => line[index] as Position));
      if (latest && latest !== foothold) thinned.at(-1)?.push(toPosition(latest));
      return thinned;
    },

    /** Smoothed altitude by distance, thinned to about `limit` points. */
    profile(limit: number): ProfilePoint[][] {
      const measured = [...earlierElevations, elevation]
        .flatMap(({ slopes }) => slopes())
        .filter(({ altitudes }) => altitudes.length > 0);
      const stride = strideFor(
        measured.map(({ altitudes }) => altitudes.length),
        limit,
      );
      return measured.map(({ steps, altitudes }) =>
        everyNth<ProfilePoint>(altitudes.length, stride, (index) => [
          steps[index]?.distanceM ?? 0,
          smoothedAt(altitudes, index),
        ]),
      );
    },
  };
}

export type Meter = ReturnType<typeof createMeter>;

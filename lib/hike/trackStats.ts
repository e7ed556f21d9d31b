import { max, min, sum } from 'd3-array';

import { toPosition, type Position } from '@/lib/geo/point';

import { deriveProgress, walkedTo } from './distance';
import { createElevation } from './elevation';
import { countUntil, hasAltitude } from './fixes';
import { createLeapFilter, READINGS_TO_BELIEVE } from './leapFilter';
import { canReach, countOutliers } from './outliers';
import { spacedIndexes } from './series';
import type { Figures, Fix, TrackPoint } from './types';

export type ProfilePoint = [distanceM: number, altitudeM: number];

/** The believable points between two pauses or leaps. */
function createLine() {
  const points: TrackPoint[] = [];
  const progress = deriveProgress(points);
  const progressAt = ({ t }: Fix) => progress()[countUntil(points, t) - 1]!;
  return {
    points,
    progress,
    elevation: createElevation((reading) => progressAt(reading).anchor !== reading),
    walkedM: (to: Fix = points.at(-1)!) => walkedTo(to, progressAt(to)),
  };
}

/** Measures points given in time order. The cost of a point does not grow with the track. */
export function createTrackStats() {
  const lines: ReturnType<typeof createLine>[] = [];
  let judge = createLeapFilter(canReach);
  const lastPoint = () => lines.at(-1)?.points.at(-1);

  /** A slope of a few readings cannot be checked, so it counts only while the hike has nothing better. */
  function slopes() {
    let endM = 0;
    const all = lines.flatMap(({ elevation, walkedM }) => {
      const startM = endM;
      endM += walkedM();
      return elevation.slopes().map((slope) => ({
        ...slope,
        distanceAt: (index: number) => startM + walkedM(slope.readings[index]),
      }));
    });
    const checked = all.filter(({ readings }) => readings.length >= READINGS_TO_BELIEVE);
    return checked.length > 0 ? checked : all;
  }

  function dropOutliersBefore(point: TrackPoint) {
    const { points, elevation } = lines.at(-1)!;
    const count = countOutliers(points, point);
    if (count === 0) return;
    points.length -= count;
    elevation.forgetAfter(points.at(-1)!.t);
    judge = createLeapFilter<Fix>(canReach, points.at(-1));
  }

  return {
    add(point: TrackPoint): void {
      const isNewSegment = point.segment !== lastPoint()?.segment;
      if (isNewSegment) judge = createLeapFilter(canReach);
      else dropOutliersBefore(point);
      const verdict = judge(point);
      if (verdict === 'drop') return;
      if (isNewSegment || verdict === 'restart') lines.push(createLine());
      const { points, elevation } = lines.at(-1)!;
      points.push(point);
      if (hasAltitude(point)) elevation.add(point);
    },

    /** Where the hiker is, at the last altitude that could be believed. */
    latest(): TrackPoint | undefined {
      const line = lines.at(-1);
      return line && { ...line.points.at(-1)!, altM: line.elevation.currentM() };
    },

    figures(): Figures {
      const climbs = slopes().map((slope) => slope.climb());
      return {
        distanceM: sum(lines, (line) => line.walkedM()),
        gainM: sum(climbs, ({ gainM }) => gainM),
        highM: max(climbs, ({ highM }) => highM) ?? null,
        lowM: min(climbs, ({ lowM }) => lowM) ?? null,
      };
    },

    /** Every believed point, line by line, with its cleaned altitude or none. */
    points(): Fix[][] {
      const altitudes = new Map<Fix, number>(
        slopes().flatMap(({ readings, cleaned }) =>
          cleaned().map((altM, index) => [readings[index]!, altM] as const),
        ),
      );
      return lines.map(({ points }) =>
        points.map((point) => ({ ...point, altM: altitudes.get(point) ?? null })),
      );
    },

    /** The breadcrumb, thinned to about `limit` points. A rest is one point. */
    lines(limit: number): Position[][] {
      const indexes = spacedIndexes(
        lines.map(({ points }) => points),
        limit,
      );
      return lines.map(({ points, progress }, nth) => {
        const all = progress();
        const anchors = indexes[nth]!.map((index) => all[index]!.anchor);
        return [...new Set([...anchors, points.at(-1)!])].map(toPosition);
      });
    },

    /** Smoothed altitude by distance, thinned to about `limit` points. */
    profile(limit: number): ProfilePoint[][] {
      const all = slopes();
      const indexes = spacedIndexes(
        all.map(({ readings }) => readings),
        limit,
      );
      return all.map(({ distanceAt, altitudeAt }, nth) =>
        indexes[nth]!.map((index) => [distanceAt(index), altitudeAt(index)]),
      );
    },
  };
}

export type TrackStats = ReturnType<typeof createTrackStats>;

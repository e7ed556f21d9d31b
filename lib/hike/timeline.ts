import type { Fix, Timeline } from './types';

/** How far a fix may be stamped before the last one, or after the present, without casting doubt on the clocks. */
const MAY_TRAIL_MS = 10_000;
const MAY_LEAD_MS = 120_000;

/** The time of a hike is the phone's, except that it never goes back. */
export const hikeTime = ({ seenAt, clockShiftMs }: Timeline, phoneTime: number) =>
  Math.max(seenAt, phoneTime + clockShiftMs);

/** Notes that the recorder is alive at this time. */
export function advanceTimeline(timeline: Timeline, phoneTime: number): Timeline {
  const seenAt = hikeTime(timeline, phoneTime);
  return { ...timeline, seenAt, clockShiftMs: seenAt - phoneTime };
}

const shifted = (fixes: readonly Fix[], byMs: number) => fixes.map((fix) => ({ ...fix, t: fix.t + byMs }));

/**
 * Stamps one delivery of fixes in the hike's time. `since` is the time of the last point, or of a later resume.
 *
 * A delivery that ends on an unlikely time waits for the next. If that is off by as much, the receiver's clock
 * differs from the phone's, and both deliveries are corrected. If not, it was cached, late or misdated.
 */
export function alignFixes(timeline: Timeline, delivery: readonly Fix[], since: number) {
  const { seenAt: now, fixShiftMs, doubted } = timeline;
  const likely: Fix[] = [];
  const unlikely: Fix[] = [];
  const fixes = shifted(delivery, fixShiftMs);
  const last = fixes.at(-1);
  if (!last) return { timeline, fixes };

  let reached = since;
  const isPast = ({ t }: Fix) => t <= Math.max(now, reached) + MAY_LEAD_MS;
  for (const fix of fixes) {
    const isLikely = fix.t >= reached - MAY_TRAIL_MS && isPast(fix);
    (isLikely ? likely : unlikely).push(fix);
    if (isLikely) reached = Math.max(reached, fix.t);
  }
  const waiting = doubted?.fixes ?? [];
  if (last === likely.at(-1)) {
    return { timeline: { ...timeline, doubted: null }, fixes: [...waiting, ...fixes].filter(isPast) };
  }

  const lagMs = now - last.t;
  if (doubted && Math.abs(lagMs - doubted.lagMs) < (last.t - waiting.at(-1)!.t) / 2) {
    return {
      timeline: { ...timeline, fixShiftMs: fixShiftMs + lagMs, doubted: null },
      fixes: [...shifted(waiting, doubted.lagMs), ...likely, ...shifted(unlikely, lagMs)],
    };
  }
  return {
    timeline: { ...timeline, doubted: { fixes: unlikely, lagMs } },
    fixes: [...waiting.filter(isPast), ...likely],
  };
}

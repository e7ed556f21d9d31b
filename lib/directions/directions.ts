import type { Clock } from '@/lib/time/clock';

import { drivingLinks, waypointLimit, type Phone } from './links';
import type { Target } from '@/lib/places/target';

/** The maps app takes about this long to come to the front, and a second tap may land meanwhile. */
const SAME_TAP_MS = 1000;

interface Dependencies extends Phone {
  /** Rejects when nothing can open the link. */
  openUrl(url: string): Promise<unknown>;
  clock: Clock;
}

export function createDirections({ openUrl, platform, osVersion, clock }: Dependencies) {
  const phone: Phone = { platform, osVersion };
  let latest: { link?: string; at: number; opening: Promise<boolean> } | undefined;

  async function openFirst(links: readonly string[]): Promise<boolean> {
    for (const link of links) {
      const [attempt] = await Promise.allSettled([openUrl(link)]);
      if (attempt.status === 'fulfilled') return true;
    }
    latest = undefined;
    return false;
  }

  /** Opens the first of the links that any app takes. False when nothing opens. */
  function openLink(links: readonly string[]): Promise<boolean> {
    if (!latest || latest.link !== links[0] || Math.abs(clock.now() - latest.at) >= SAME_TAP_MS)
      latest = { link: links[0], at: clock.now(), opening: openFirst(links) };
    return latest.opening;
  }

  return {
    phone,
    waypointLimit: waypointLimit(phone),
    openLink,
    /** Opens the maps app for a drive through the points. */
    open: (points: readonly Target[]) => openLink(drivingLinks(phone, points)),
  };
}

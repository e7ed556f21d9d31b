import { ownAccess, type Parking } from '@/lib/places/parking';
import type { AccessPoint, Place } from '@/lib/places/types';

import type { QuestStore } from './questStore';
import type { StopActions } from './stopActions';

export type TargetChoice = 'access' | 'place';

export interface TargetDependencies {
  parking: Parking;
}

/** Stores where Navigate leads for each stop. */
export function createStopTargets(
  { findEditable }: QuestStore,
  { changeStop }: StopActions,
  { parking }: TargetDependencies,
) {
  function findUnsettled(id: string, stopId: string) {
    const stop = findEditable(id)?.stops.find((each) => each.id === stopId);
    return stop && stop.access === undefined && ownAccess(stop.place) === undefined ? stop : undefined;
  }

  const storing =
    (ask: (place: Place) => Promise<AccessPoint | null | undefined>) =>
    async (id: string, stopId: string) => {
      const stop = findUnsettled(id, stopId);
      const access = stop && (await ask(stop.place));
      // The user may have chosen a target in the meantime.
      if (access !== undefined && findUnsettled(id, stopId)) await changeStop(id, stopId, { access });
    };

  return {
    /** Stores the stop's parking if it still lacks it. */
    lookUpStop: storing(parking.find),
    /** The same just before a link is made: the wait is short, and a failure is not tried again. */
    settleStop: storing(parking.settle),
    /** Chooses whether Navigate leads to the stop's parking, `access`, or to the place itself. */
    setTarget: (id: string, stopId: string, choice: TargetChoice, access: AccessPoint) =>
      changeStop(id, stopId, {
        access: choice === 'access' ? access : null,
        declinedAccess: choice === 'access' ? undefined : access,
      }),
  };
}

import type { MeasuredPlace } from '@/lib/discovery/types';
import type { LatLon } from '@/lib/geo/point';
import { isOutdoors } from '@/lib/places/place';
import type { AccessPoint, PlaceService } from '@/lib/places/types';
import { unlessUnavailable } from '@/lib/places/unavailable';

import { askDetour } from './detour';
import type { QuestStore } from './questStore';
import type { StopActions } from './stopActions';

export type Target = 'access' | 'place';

export interface TargetDependencies {
  places: PlaceService;
}

/** Where Navigate leads for each stop, and the detour to it. */
export function createStopTargets(
  { store, findEditable }: QuestStore,
  { changeStop }: StopActions,
  { places }: TargetDependencies,
) {
  const findStop = (id: string, stopId: string) => findEditable(id)?.stops.find((stop) => stop.id === stopId);

  const accessTo = async (place: MeasuredPlace) =>
    isOutdoors(place) ? unlessUnavailable(places.accessTo(place)) : null;

  /** The real detour to a place of the open Quest, by default to its parking; undefined when it cannot be had. */
  async function detourTo(place: MeasuredPlace, target?: LatLon) {
    const line = store.getState().open?.line;
    if (!line) return undefined;
    const end = target ?? (await accessTo(place)) ?? place;
    return unlessUnavailable(askDetour(places, line, place, end));
  }

  /** Stores whichever of its parking and its detour the stop still lacks. */
  async function lookUpStop(id: string, stopId: string) {
    const asked = findStop(id, stopId);
    if (asked && asked.access === undefined) {
      const access = await accessTo(asked.place);
      // The user may have chosen a target in the meantime.
      if (access !== undefined && findStop(id, stopId)?.access === undefined)
        await changeStop(id, stopId, { access });
    }
    const stop = findStop(id, stopId);
    if (!stop || stop.detour || store.getState().open?.id !== id) return;
    const detour = await detourTo(stop.place, stop.access ?? stop.place);
    // Another route replaces the stop's place, and another target its access.
    const latest = findStop(id, stopId);
    if (detour && latest?.place === stop.place && latest.access === stop.access)
      await changeStop(id, stopId, { detour });
  }

  return {
    detourTo,
    lookUpStop,
    /** Chooses whether Navigate leads to the stop's parking, `access`, or to the place itself. */
    setTarget(id: string, stopId: string, target: Target, access: AccessPoint) {
      const isToParking = target === 'access';
      const changed = changeStop(id, stopId, {
        access: isToParking ? access : null,
        declinedAccess: isToParking ? undefined : access,
        detour: undefined,
      });
      void lookUpStop(id, stopId);
      return changed;
    },
  };
}

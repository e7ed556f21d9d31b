import { createStore } from 'zustand/vanilla';

import { HERE_M } from '@/lib/discovery/measure';
import type { PlaceRepository } from '@/lib/discovery/placeRepository';
import { NOT_RUNNING } from '@/lib/discovery/search';
import type { SearchProgress } from '@/lib/discovery/types';
import { formatDay, monthOf } from '@/lib/format/time';
import { distanceM, type LatLon } from '@/lib/geo/point';
import type { Guide } from '@/lib/places/atlas/guide';
import { CATEGORIES, type Spot } from '@/lib/places/types';
import type { PositionStore } from '@/lib/position/position';
import type { Roads } from '@/lib/roads/types';
import { systemClock, type Clock } from '@/lib/time/clock';

import { NOTHING_NEARBY, searchNearby, type Nearby, type NearbyChoices } from './nearby';

const STALE_FIX_MS = 5 * 60_000;
const APPROXIMATE_FIX_M = 1000;
const MOVED_ON_M = 1500;
const FRAME_MS = 17;

export type LocationStatus =
  'unchecked' | 'unasked' | 'locating' | 'denied' | 'off' | 'timeout' | 'stale' | 'approximate' | 'found';

const WITHOUT_PERMISSION = {
  undetermined: 'unasked',
  askAgain: 'denied',
  denied: 'denied',
  off: 'off',
} as const;

/** What the places are measured from. It has a label unless it is the user's own position. */
export type Centre = LatLon & { label?: string };

/** Whether the user has travelled on from the position that the places were listed around. */
export const hasLeft = (centre: Centre | null, you: LatLon | null) =>
  centre !== null && you !== null && !centre.label && distanceM(centre, you) > MOVED_ON_M;

export interface ExploreState extends Nearby, NearbyChoices {
  locationStatus: LocationStatus;
  /** When the position in use was taken. */
  locatedAt: number | null;
  centre: Centre | null;
  progress: SearchProgress;
}

/** With no position on its way, the user must allow one or choose a place. */
export const isAskingForCentre = ({ centre, locationStatus }: ExploreState) =>
  centre === null && locationStatus !== 'unchecked' && locationStatus !== 'locating';

const BLANK: ExploreState = {
  ...NOTHING_NEARBY,
  locationStatus: 'unchecked',
  locatedAt: null,
  centre: null,
  rangeMiles: 15,
  categories: CATEGORIES,
  sort: 'closest',
  progress: NOT_RUNNING,
};

interface Dependencies {
  repository: PlaceRepository;
  guide: Guide;
  roads: Roads;
  position: Pick<PositionStore, 'checkPermission' | 'currentFix'>;
  clock: Clock;
}

export function createExplore({ repository, guide, roads, position, clock }: Dependencies) {
  const store = createStore<ExploreState>(() => BLANK);
  let search: ReturnType<typeof searchNearby> | undefined;

  function chosen(): NearbyChoices {
    const { rangeMiles, categories, sort } = store.getState();
    return { rangeMiles, categories, sort };
  }

  async function centreOn(centre: Centre) {
    search?.stop();
    store.setState({ ...NOTHING_NEARBY, centre, progress: { ...NOT_RUNNING, isRunning: true } });
    search = searchNearby(centre, {
      repository,
      guide,
      drive: { roads, month: monthOf(formatDay(clock.now())) },
      choices: chosen(),
      onChange: (nearby, progress) => store.setState({ ...nearby, progress }),
    });
    await search.settled();
  }

  function isListedAround(point: LatLon) {
    const { centre, progress } = store.getState();
    return centre !== null && !centre.label && !progress.failure && distanceM(centre, point) < HERE_M;
  }

  /** May show the system's prompt. A refresh never does, and leaves the list alone unless the user has moved. */
  async function locate({ isRefresh = false } = {}) {
    store.setState({ locationStatus: 'locating' });
    const fix = await position.currentFix({ isAllowed: isRefresh });
    // Choosing a place or deleting all data, while the fix was on its way, ends the wait for it.
    if (store.getState().locationStatus !== 'locating') return;
    if (fix.kind !== 'fix') return store.setState({ locationStatus: fix.kind, locatedAt: null });
    const precision = fix.accuracyM > APPROXIMATE_FIX_M ? 'approximate' : 'found';
    store.setState({
      locationStatus: fix.ageMs > STALE_FIX_MS ? 'stale' : precision,
      locatedAt: clock.now() - fix.ageMs,
    });
    if (!isRefresh || !isListedAround(fix.point)) await centreOn(fix.point);
  }

  function needsPosition() {
    const { centre, locatedAt, locationStatus } = store.getState();
    if (locationStatus === 'locating') return false;
    // Around a chosen place, the position is tried again only if the user asked for it and could not get it.
    if (centre?.label) return locationStatus === 'denied' || locationStatus === 'off';
    return locatedAt === null || locationStatus === 'approximate' || clock.now() - locatedAt > STALE_FIX_MS;
  }

  return {
    store,
    locate,
    /** Call whenever Explore comes into view. It never prompts, so that the screen can explain first. */
    async open() {
      const permission = await position.checkPermission();
      if (permission !== 'granted') store.setState({ locatedAt: null });
      if (!needsPosition()) return;
      if (permission === 'granted') return locate({ isRefresh: true });
      store.setState({ locationStatus: WITHOUT_PERMISSION[permission] });
    },
    lookAround({ lat, lon, label }: Spot) {
      // Choosing a place is the way round a missing position, so that is not raised again until asked for.
      store.setState({ locationStatus: 'unasked', locatedAt: null });
      return centreOn({ lat, lon, label });
    },
    /** What is known answers in the next frame. Only a wider range can cost a request. */
    async choose(choices: Partial<NearbyChoices>) {
      store.setState(choices);
      // The control that was tapped is drawn first.
      await systemClock.sleep(FRAME_MS);
      search?.choose(chosen());
      await search?.settled();
    },
    async retry() {
      search?.retry();
      await search?.settled();
    },
    reset() {
      search?.stop();
      search = undefined;
      store.setState(BLANK);
    },
  };
}

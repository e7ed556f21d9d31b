import { createStore } from 'zustand/vanilla';

import { sortPlaces } from '@/lib/discovery/filter';
import type { PlaceRepository } from '@/lib/discovery/placeRepository';
import { NOT_RUNNING } from '@/lib/discovery/search';
import type { Discovery, RangeMiles, SearchProgress } from '@/lib/discovery/types';
import { distanceM, type LatLon } from '@/lib/geo/point';
import type { Guide } from '@/lib/places/atlas/guide';
import { CATEGORIES, type Category, type Spot } from '@/lib/places/types';
import type { PositionStore } from '@/lib/position/position';
import type { Clock } from '@/lib/time/clock';

import { searchAround } from './nearby';

const STALE_FIX_MS = 5 * 60_000;
const APPROXIMATE_FIX_M = 1000;
/** Less than the listed distances can show. */
const UNMOVED_M = 80;

export type LocationStatus =
  'unchecked' | 'unasked' | 'locating' | 'denied' | 'off' | 'timeout' | 'stale' | 'approximate' | 'found';

const WITHOUT_PERMISSION = {
  undetermined: 'unasked',
  askAgain: 'denied',
  denied: 'denied',
  off: 'off',
} as const;

export interface ExploreState {
  locationStatus: LocationStatus;
  you: (LatLon & { takenAt: number }) | null;
  /** What the places are measured from. It has a label unless it is the user's own position. */
  centre: (LatLon & { label?: string }) | null;
  rangeMiles: RangeMiles;
  categories: readonly Category[];
  /** In range and of every category, so that the chips have counts and never cost a request. Nearest first. */
  places: Discovery[];
  progress: SearchProgress;
}

const BLANK: ExploreState = {
  locationStatus: 'unchecked',
  you: null,
  centre: null,
  rangeMiles: 15,
  categories: CATEGORIES,
  places: [],
  progress: NOT_RUNNING,
};

interface Dependencies {
  repository: PlaceRepository;
  guide: Guide;
  position: Pick<PositionStore, 'checkPermission' | 'currentFix'>;
  clock: Clock;
}

export function createExplore({ repository, guide, position, clock }: Dependencies) {
  const store = createStore<ExploreState>(() => BLANK);
  let nearby: ReturnType<typeof searchAround> | undefined;
  let latestMove = 0;

  const scope = () => ({ rangeMiles: store.getState().rangeMiles, categories: CATEGORIES });

  async function centreOn(centre: NonNullable<ExploreState['centre']>) {
    latestMove++;
    nearby?.stop();
    store.setState({ centre, places: [], progress: { ...NOT_RUNNING, isRunning: true } });
    nearby = searchAround(centre, {
      repository,
      guide,
      scope: scope(),
      onChange: ({ discoveries, folded }, progress) =>
        store.setState({ places: sortPlaces([...discoveries, ...folded], 'closest'), progress }),
    });
    await nearby.settled();
  }

  function isListedAround(point: LatLon) {
    const { centre, progress } = store.getState();
    return centre !== null && !centre.label && !progress.failure && distanceM(centre, point) < UNMOVED_M;
  }

  /** May show the system's permission prompt. A refresh leaves the list alone unless the user has moved. */
  async function locate({ isRefresh = false } = {}) {
    const move = ++latestMove;
    store.setState({ locationStatus: 'locating' });
    const fix = await position.currentFix();
    if (fix.kind !== 'fix') return store.setState({ locationStatus: fix.kind, you: null });
    const precision = fix.accuracyM > APPROXIMATE_FIX_M ? 'approximate' : 'found';
    store.setState({
      locationStatus: fix.ageMs > STALE_FIX_MS ? 'stale' : precision,
      you: { ...fix.point, takenAt: clock.now() - fix.ageMs },
    });
    // The user may have chosen somewhere else while the fix was on its way.
    if (move !== latestMove) return;
    if (!isRefresh || !isListedAround(fix.point)) await centreOn(fix.point);
  }

  function needsPosition() {
    const { centre, you, locationStatus } = store.getState();
    if (locationStatus === 'locating') return false;
    // Around a chosen place these stand only after the user has asked to be located.
    if (centre?.label) return locationStatus === 'denied' || locationStatus === 'off';
    return !you || locationStatus === 'approximate' || clock.now() - you.takenAt > STALE_FIX_MS;
  }

  return {
    store,
    locate,
    /** Call whenever Explore comes into view. It never prompts, so that the screen can explain first. */
    async open() {
      const permission = await position.checkPermission();
      if (permission !== 'granted') store.setState({ you: null });
      if (!needsPosition()) return;
      if (permission === 'granted') return locate({ isRefresh: true });
      store.setState({ locationStatus: WITHOUT_PERMISSION[permission] });
    },
    lookAround({ lat, lon, label }: Spot) {
      // Choosing a place is the way round a missing position, so that is not raised again until asked for.
      const { you, locationStatus } = store.getState();
      if (!you && locationStatus !== 'locating') store.setState({ locationStatus: 'unasked' });
      return centreOn({ lat, lon, label });
    },
    async setRange(rangeMiles: RangeMiles) {
      store.setState({ rangeMiles });
      nearby?.setScope(scope());
      await nearby?.settled();
    },
    setCategories: (categories: readonly Category[]) => store.setState({ categories }),
    async retry() {
      nearby?.retry();
      await nearby?.settled();
    },
    reset() {
      latestMove++;
      nearby?.stop();
      nearby = undefined;
      store.setState(BLANK);
    },
  };
}

import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/lib/time/clock';

import { MAX_FIX_AGE_MS } from './currentLocation';
import type { DeviceLocation, Fix, FixOptions, FixResult, LocationPermission, Reading } from './types';

/** About 150 m at highway speed, which is less than a listed distance can show. */
export const WATCH_INTERVAL_MS = 5000;

interface PositionState {
  /** Null until it has been read. */
  permission: LocationPermission | null;
  fix: Fix | null;
}

/** The phone's position for every screen. It lives in memory, and is neither stored nor sent. */
export function createPosition({ location, clock }: { location: DeviceLocation; clock: Clock }) {
  const store = createStore<PositionState>(() => ({ permission: null, fix: null }));
  const watchChanges = new PQueue({ concurrency: 1 });
  const watchers = new Set<symbol>();
  let stopWatch: (() => void) | undefined;
  let locating: Promise<FixResult> | undefined;

  const toFix = ({ point: { lat, lon }, accuracyM, heading, ageMs }: Reading): Fix => ({
    lat,
    lon,
    accuracyM,
    heading,
    takenAt: clock.now() - ageMs,
  });

  async function checkPermission() {
    const permission = await location.permission();
    store.setState(permission === 'granted' ? { permission } : { permission, fix: null });
    return permission;
  }

  function onReading(reading: Reading) {
    if (watchers.size === 0 || reading.ageMs > MAX_FIX_AGE_MS) return;
    const [fix, last] = [toFix(reading), store.getState().fix];
    if (!last || Math.abs(fix.takenAt - last.takenAt) >= WATCH_INTERVAL_MS) store.setState({ fix });
  }

  async function startOrStopWatch() {
    if (watchers.size > 0 && (await checkPermission()) === 'granted') {
      stopWatch ??= await location.watch(onReading);
    } else {
      stopWatch?.();
      stopWatch = undefined;
    }
  }

  const updateWatch = () =>
    void watchChanges
      .add(startOrStopWatch)
      .catch((error: unknown) => console.warn('The position cannot be watched', error));

  async function locate(options?: FixOptions): Promise<FixResult> {
    try {
      const result = await location.currentFix(options);
      if (result.kind === 'fix') store.setState({ permission: 'granted', fix: toFix(result) });
      else await checkPermission();
      // The prompt may have just allowed what a screen was waiting for.
      updateWatch();
      return result;
    } catch {
      return { kind: 'timeout' };
    }
  }

  return {
    store,
    /** Never prompts. */
    checkPermission,
    /** One fix. It may show the system's prompt, so call it on a tap. Never rejects. */
    currentFix: (options?: FixOptions) =>
      (locating ??= locate(options).finally(() => (locating = undefined))),
    /** Follows the phone, if that is allowed, until the returned function is called. Never prompts. */
    watch(): () => void {
      const { fix } = store.getState();
      // The phone may have travelled far while nobody watched.
      if (fix && clock.now() - fix.takenAt > MAX_FIX_AGE_MS && !stopWatch) store.setState({ fix: null });
      const watcher = Symbol();
      watchers.add(watcher);
      updateWatch();
      return () => {
        watchers.delete(watcher);
        updateWatch();
      };
    },
    openSettings: () => location.openSettings(),
  };
}

export type PositionStore = ReturnType<typeof createPosition>;

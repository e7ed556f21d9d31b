import { createStore } from 'zustand/vanilla';

import { latLonText } from '@/lib/geo/coordinatesText';
import type { Clock } from '@/lib/time/clock';

import { ServiceFailure } from './failure';
import { isOutdoors } from './place';
import type { AccessPoint, OutdoorPlace, Place, PlaceService } from './types';

/** How long a tap on Directions waits for the server. */
export const LONGEST_WAIT_MS = 8000;

export type ParkingLookup =
  | { status: 'known'; access: AccessPoint | null }
  | { status: 'finding'; answer: Promise<void> }
  | { status: 'failed' | 'noServer' };

type Lookups = Readonly<Record<string, ParkingLookup>>;

/** Where to leave the car, when no server need be asked: null for the place itself. Else undefined. */
export function ownAccess(place: Place): AccessPoint | null | undefined {
  if (place.guide?.driveTo) return place.guide.driveTo;
  // A town is driven to as it is, and a lot near an approximate position may belong to something else.
  return !isOutdoors(place) || place.guide?.isApproximate ? null : undefined;
}

// A long trail has another position, and so other parking, on each route.
const keyOf = (place: Place) => `${place.id} ${latLonText(place)}`;

/** Undefined until it is asked for. */
export function lookupOf(lookups: Lookups, place: Place): ParkingLookup | undefined {
  const access = ownAccess(place);
  return access === undefined ? lookups[keyOf(place)] : { status: 'known', access };
}

export const accessIn = (lookup: ParkingLookup | undefined) =>
  lookup?.status === 'known' ? lookup.access : undefined;

/** What is known of each place's parking. The words on screen and the links both read it, so they agree. */
export function createParking({ places, clock }: { places: Pick<PlaceService, 'accessTo'>; clock: Clock }) {
  const store = createStore<Lookups>(() => ({}));
  const current = (place: Place) => lookupOf(store.getState(), place);

  /** Only the request that is still awaited may answer. */
  function conclude(place: Place, asked: ParkingLookup, lookup: ParkingLookup) {
    if (current(place) === asked) store.setState({ [keyOf(place)]: lookup });
  }

  function ask(place: OutdoorPlace) {
    const asked: ParkingLookup = {
      status: 'finding',
      answer: places.accessTo(place).then(
        (access) => conclude(place, asked, { status: 'known', access }),
        (error: unknown) => {
          const hasNoServer = error instanceof ServiceFailure && error.kind === 'noServer';
          conclude(place, asked, { status: hasNoServer ? 'noServer' : 'failed' });
        },
      ),
    };
    store.setState({ [keyOf(place)]: asked });
  }

  /** Asks the server, also after a failure. Undefined when it gave no answer. */
  async function find(place: Place) {
    const status = current(place)?.status;
    if (isOutdoors(place) && status !== 'known' && status !== 'finding') ask(place);
    const lookup = current(place);
    if (lookup?.status === 'finding') await lookup.answer;
    return accessIn(current(place));
  }

  return {
    store,
    find,
    /** For a link. A failure stands, and an answer that comes after the wait is dropped: the link has gone. */
    async settle(place: Place) {
      if (!current(place)) void find(place);
      const lookup = current(place);
      if (lookup?.status === 'finding') {
        await Promise.race([lookup.answer, clock.sleep(LONGEST_WAIT_MS)]);
        conclude(place, lookup, { status: 'failed' });
      }
      return accessIn(current(place));
    },
    forget: () => store.setState({}, true),
  };
}

export type Parking = ReturnType<typeof createParking>;

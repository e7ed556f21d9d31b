import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { Notice, Placeholder, useNow } from '@/components/ui';
import type { NoticeProps } from '@/components/ui/Notice';
import type { LocationStatus } from '@/lib/explore/explore';

import { StartingPoints } from './StartingPoints';
import { useExplore } from './useExplore';

dayjs.extend(relativeTime);

/** What stands between the user and a good position, and the way on. */
export function LocationNotice() {
  const { explore, position } = useApp();
  const now = useNow(30_000);
  const { locationStatus, centre, locatedAt } = useExplore('locationStatus', 'centre', 'locatedAt');
  const canAskAgain = useStore(position.store, ({ permission }) => permission === 'askAgain');
  const tryAgain = { label: 'Try again', onPress: () => void explore.locate() };
  const locateMe = { ...tryAgain, label: 'Use my location' };
  const openSettings = { label: 'Open settings', onPress: () => void position.openSettings() };

  const notices: Partial<Record<LocationStatus, NoticeProps>> = {
    unasked: {
      title: 'Find outdoor places near you',
      message:
        'Your location is used to list the nearest waterfalls, trails and parks. Or search for a place above.',
      action: locateMe,
    },
    denied: {
      title: 'Location is not allowed',
      message: `Explore needs your location to list places near you. Allow it${canAskAgain ? '' : ' in settings'}, or search for a place above.`,
      action: canAskAgain ? locateMe : openSettings,
      secondaryAction: canAskAgain ? openSettings : undefined,
    },
    off: {
      title: 'Location is switched off',
      message: 'Turn on location for this phone, or search for a place above.',
      action: tryAgain,
      secondaryAction: openSettings,
    },
    timeout: {
      title: 'Your position was not found',
      message: 'Try again under open sky, or search for a place above.',
      action: tryAgain,
    },
    stale: {
      title: `Your position is from ${locatedAt === null ? 'earlier' : dayjs(Math.min(locatedAt, now)).from(now)}`,
      message: 'Distances are measured from there.',
      action: { ...tryAgain, label: 'Update' },
    },
    approximate: {
      title: 'Your position is approximate',
      message: 'Turn on precise location for true distances.',
      action: openSettings,
    },
  };

  const notice = notices[locationStatus];
  if (!notice) return centre ? null : <Placeholder label="Finding your position" />;
  // Around a chosen place, only a failed attempt to locate the user is worth a word.
  if (centre?.label && locationStatus === 'unasked') return null;
  return (
    <>
      <Notice kind="permission" compact={centre !== null} {...notice} />
      {!centre && <StartingPoints />}
    </>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { Notice, Placeholder, Screen } from '@/components/ui';
import { LockedNotice } from '@/components/unlock/LockedNotice';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import type { Meter } from '@/lib/hike/meter';
import { measureTrack } from '@/lib/hike/track';
import type { Hike } from '@/lib/hike/types';

interface SavedHikeProps {
  title: string;
  children: (hike: Hike, meter: Meter) => ReactNode;
}

/** Loads the hike that the address names, and stands in for its screen until there is one to show. */
export function SavedHike({ title, children }: SavedHikeProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { hikes } = useApp();
  const isUnlocked = useIsUnlocked();
  const hike = useStore(hikes.store, ({ history }) => history.find((candidate) => candidate.id === id));
  const [measured, setMeasured] = useState<{ id: string; meter: Meter } | null>(null);

  useEffect(() => {
    let isWanted = true;
    void hikes
      .measure(id)
      // The figures are stored with the hike, so it still opens without its track.
      .catch(() => measureTrack([]))
      .then((meter) => isWanted && setMeasured({ id, meter }));
    return () => {
      isWanted = false;
    };
  }, [hikes, id]);

  if (isUnlocked && hike && measured?.id === id) return children(hike, measured.meter);
  return (
    <Screen title={title} back>
      {!isUnlocked && <LockedNotice feature="hikes" />}
      {isUnlocked && hike && <Placeholder label="Loading the hike" />}
      {isUnlocked && !hike && (
        <Notice
          title="This hike is no longer here"
          message="It was deleted, or the link is mistyped."
          action={{ label: 'Hike History', onPress: () => router.dismissTo('/hikes') }}
        />
      )}
    </Screen>
  );
}

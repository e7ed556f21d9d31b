import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { Notice, Placeholder, Screen } from '@/components/ui';
import { LockedNotice } from '@/components/unlock/LockedNotice';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import type { TrackStats } from '@/lib/hike/trackStats';
import type { Hike } from '@/lib/hike/types';

interface SavedHikeProps {
  title: string;
  children: (hike: Hike, stats: TrackStats) => ReactNode;
}

/** Loads the route's hike, and shows the loading, locked or missing state in place of its children. */
export function SavedHike({ title, children }: SavedHikeProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { hikes } = useApp();
  const isUnlocked = useIsUnlocked();
  const hike = useStore(hikes.store, ({ history }) => history.find((candidate) => candidate.id === id));
  const { data: stats } = useQuery({
    queryKey: ['hikeTrack', id],
    queryFn: () => hikes.measure(id),
    // A track is kept only while a screen shows it.
    gcTime: 0,
    throwOnError: true,
  });

  if (isUnlocked && hike && stats) return children(hike, stats);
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

import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { HistoryScreen } from '@/components/history/HistoryScreen';
import { Notice, useUnits } from '@/components/ui';
import { hikeFacts } from '@/lib/hike/wording';
import { succeeds } from '@/lib/storage/records';

export function HikeHistoryScreen() {
  const units = useUnits();
  const { hikes } = useApp();
  const history = useStore(hikes.store, (state) => state.history);
  return (
    <HistoryScreen
      title="Hike History"
      feature="hikes"
      items={history}
      describe={(hike) => ({ name: hike.title, facts: hikeFacts(hike, units), outline: hike.outline })}
      empty={
        <Notice
          icon="footsteps-outline"
          title="Record your first hike"
          message="Saved hikes appear here with their distance and climb."
          action={{ label: 'Record a hike', onPress: () => router.dismissTo('/hike') }}
        />
      }
      words={{ item: 'hike', parts: 'route' }}
      onOpen={({ id }) => router.push(`/hikes/${id}`)}
      onDelete={({ id }) => succeeds(hikes.remove(id))}
    />
  );
}

import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { Dialog, HistoryRow, makeStyles, Notice, Screen, useUnits } from '@/components/ui';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { formatDate } from '@/lib/format/time';
import { formatHeight } from '@/lib/format/units';
import { decodePath } from '@/lib/geo/polyline';
import type { Hike } from '@/lib/hike/types';
import { formatWalked } from '@/lib/hike/wording';

import { HikesLocked } from './HikesLocked';

const TITLE = 'Hike History';

function HikeRow({ hike, onDelete }: { hike: Hike; onDelete: () => void }) {
  const units = useUnits();
  const facts = [
    formatDate(hike.startedAt),
    formatWalked(hike.distanceM, units),
    `${formatHeight(hike.gainM, units)} gain`,
  ];
  return (
    <HistoryRow
      name={hike.title}
      facts={facts.join(' · ')}
      lines={hike.outline.map(decodePath)}
      onPress={() => router.push(`/hikes/${hike.id}`)}
      onDelete={onDelete}
    />
  );
}

function DeleteDialog({ hike, onClose }: { hike: Hike; onClose: () => void }) {
  const { hikes } = useApp();
  const [hasFailed, setHasFailed] = useState(false);
  const remove = () => void hikes.remove(hike.id).then(onClose, () => setHasFailed(true));
  return (
    <Dialog
      visible
      title="Delete this hike?"
      message={
        hasFailed ? 'It could not be erased. Try again.' : `“${hike.title}” and its route will be erased.`
      }
      action={{ label: 'Delete', destructive: true, onPress: remove }}
      onClose={onClose}
    />
  );
}

export function HikeHistoryScreen() {
  const styles = useStyles();
  const history = useStore(useApp().hikes.store, (state) => state.history);
  const [toDelete, setToDelete] = useState<Hike | null>(null);

  if (!useIsUnlocked()) {
    return (
      <Screen title={TITLE} back>
        <HikesLocked />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} back scroll={false}>
      <FlashList
        data={history}
        keyExtractor={({ id }) => id}
        // The key stops a recycled row from keeping another hike's open swipe.
        renderItem={({ item }) => <HikeRow key={item.id} hike={item} onDelete={() => setToDelete(item)} />}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Notice
            icon="footsteps-outline"
            title="Record your first hike"
            message="Saved hikes appear here with their distance and climb."
            action={{ label: 'Record a hike', onPress: () => router.dismissTo('/hike') }}
          />
        }
      />
      {toDelete && <DeleteDialog hike={toDelete} onClose={() => setToDelete(null)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
}));

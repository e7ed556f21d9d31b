import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { Dialog, makeStyles, Notice, Screen } from '@/components/ui';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import type { Quest } from '@/lib/quest/types';

import { listedDate, QuestRow } from './QuestRow';

interface QuestListProps {
  status: 'saved' | 'completed';
  title: string;
  empty: { title: string; message: string };
  locked: { title: string; message: string };
}

export function QuestList({ status, title, empty, locked }: QuestListProps) {
  const styles = useStyles();
  const { quests } = useApp();
  const isUnlocked = useIsUnlocked();
  const all = useStore(quests.store, (state) => state.all);
  const listed = useMemo(
    () => all.filter((quest) => quest.status === status).sort((a, b) => listedDate(b) - listedDate(a)),
    [all, status],
  );
  const [toDelete, setToDelete] = useState<Quest | null>(null);

  function confirmDelete() {
    if (toDelete) void quests.remove(toDelete.id);
    setToDelete(null);
  }

  if (!isUnlocked) {
    return (
      <Screen title={title} back>
        <Notice
          kind="locked"
          {...locked}
          action={{ label: 'Upgrade', onPress: () => router.push('/upgrade') }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} back scroll={false}>
      <FlashList
        data={listed}
        keyExtractor={({ id }) => id}
        // The key stops a recycled row from keeping another Quest's open swipe.
        renderItem={({ item }) => <QuestRow key={item.id} quest={item} onDelete={setToDelete} />}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Notice {...empty} action={{ label: 'Plan a Quest', onPress: () => router.dismissTo('/') }} />
        }
      />
      {toDelete && (
        <Dialog
          visible
          title="Delete this Quest?"
          message={`“${toDelete.name}” and its stops will be erased.`}
          action={{ label: 'Delete', destructive: true, onPress: confirmDelete }}
          onClose={() => setToDelete(null)}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
}));

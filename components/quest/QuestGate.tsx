import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useApp } from '@/components/AppContext';
import { HeldWhileCovered, LoadingPage, Notice, Screen } from '@/components/ui';
import { LockedNotice } from '@/components/unlock/LockedNotice';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { selectQuest } from '@/lib/quest/quests';
import type { OpenQuest, Quest } from '@/lib/quest/types';
import { LostRoute } from './LostRoute';

export interface QuestProps {
  quest: Quest;
  open: OpenQuest;
}

/** Opens the Quest that the path names, and shows its children once the route is read. */
export function QuestGate({ children }: { children: (props: QuestProps) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { quests } = useApp();
  const quest = useStore(quests.store, selectQuest(id));
  const open = useStore(quests.store, (state) => (state.open?.id === id ? state.open : null));
  // Drawn straight from the store, the screen would run all its effects before its first frame.
  const [reading, setReading] = useState<'pending' | 'done' | 'unreadable'>(open ? 'done' : 'pending');
  const [readFailure, setReadFailure] = useState<unknown>();
  const isUnlocked = useIsUnlocked();
  const status = quest?.status;
  useFocusEffect(
    useCallback(() => {
      void quests.open(id).then((isOpen) => setReading(isOpen ? 'done' : 'unreadable'), setReadFailure);
    }, [quests, id]),
  );
  // The screen's error boundary offers Retry.
  if (readFailure) throw readFailure;

  if (!isUnlocked && (status === 'saved' || status === 'completed')) {
    return (
      <Screen back>
        <LockedNotice feature={status} />
      </Screen>
    );
  }
  if (quest && open && reading !== 'pending')
    return <HeldWhileCovered>{children({ quest, open })}</HeldWhileCovered>;
  if (quest && reading !== 'unreadable') return <LoadingPage label="Opening the Quest" />;
  return (
    <Screen back>
      {quest ? (
        <LostRoute questId={id} />
      ) : (
        <Notice
          title="This Quest is not available"
          message="It was deleted or replaced by a newer one."
          action={{ label: 'Plan a Quest', onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}

import { router } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { Notice, useUnits } from '@/components/ui';
import { formatDate } from '@/lib/format/time';
import { formatWholeDistance } from '@/lib/format/units';
import { totalsOf } from '@/lib/quest/drivePlan';
import { describeStops } from '@/lib/quest/stops';
import type { Quest } from '@/lib/quest/types';

import { HistoryScreen } from './HistoryScreen';

const LISTS = {
  saved: {
    title: 'Saved Quests',
    empty: { title: 'No saved Quests yet', message: 'Save a Quest to keep its route and stops for later.' },
  },
  completed: {
    title: 'Quest History',
    empty: { title: 'No completed Quests yet', message: 'A Quest moves here when you complete it.' },
  },
};

const listedDate = (quest: Quest) => quest.completedAt ?? quest.createdAt;

function QuestList({ status }: { status: keyof typeof LISTS }) {
  const units = useUnits();
  const { quests } = useApp();
  const { title, empty } = LISTS[status];
  const all = useStore(quests.store, (state) => state.all);
  const listed = useMemo(
    () => all.filter((quest) => quest.status === status).sort((a, b) => listedDate(b) - listedDate(a)),
    [all, status],
  );
  return (
    <HistoryScreen
      title={title}
      feature={status}
      items={listed}
      describe={(quest) => ({
        name: quest.name,
        facts: [
          formatDate(listedDate(quest)),
          describeStops(quest),
          formatWholeDistance(totalsOf(quest).distanceM, units),
        ],
        outline: [quest.outline],
      })}
      empty={<Notice {...empty} action={{ label: 'Plan a Quest', onPress: () => router.dismissTo('/') }} />}
      words={{ item: 'Quest', parts: 'stops' }}
      onOpen={({ id }) => router.push(`/quest/${id}`)}
      onDelete={({ id }) => quests.remove(id)}
    />
  );
}

export const SavedQuestsScreen = () => <QuestList status="saved" />;
export const QuestHistoryScreen = () => <QuestList status="completed" />;

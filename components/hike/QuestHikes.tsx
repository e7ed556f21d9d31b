import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/components/AppContext';
import { Icon, IconTile, ListLine, useUnits } from '@/components/ui';
import { joinFacts } from '@/lib/format/text';
import type { Hike } from '@/lib/hike/types';
import { hikeFacts } from '@/lib/hike/wording';

/** The finished hikes that were started from a Quest's stops, newest first. */
const useQuestHikes = (questId: string): Hike[] =>
  useStore(
    useApp().hikes.store,
    useShallow(({ history }) => history.filter((hike) => hike.questId === questId)),
  );

export function QuestHikes({ questId }: { questId: string }) {
  const units = useUnits();
  return useQuestHikes(questId).map((hike) => (
    <ListLine
      key={hike.id}
      tile={<IconTile icon="footsteps-outline" />}
      title={hike.title}
      detail={joinFacts(...hikeFacts(hike, units))}
      onPress={() => router.push(`/hikes/${hike.id}`)}
    >
      <Icon name="chevron-forward" size={18} />
    </ListLine>
  ));
}

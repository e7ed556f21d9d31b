import { router } from 'expo-router';
import { useMemo } from 'react';

import { HistoryRow, useUnits } from '@/components/ui';
import { countOf } from '@/lib/format/text';
import { formatDate } from '@/lib/format/time';
import { formatWholeDistance } from '@/lib/format/units';
import { decodePath } from '@/lib/geo/polyline';
import type { Quest } from '@/lib/quest/types';

export const listedDate = (quest: Quest) => quest.completedAt ?? quest.createdAt;

export function QuestRow({ quest, onDelete }: { quest: Quest; onDelete: (quest: Quest) => void }) {
  const units = useUnits();
  const lines = useMemo(() => [decodePath(quest.outline)], [quest.outline]);
  const facts = [
    formatDate(listedDate(quest)),
    quest.stops.length > 0 ? countOf(quest.stops.length, 'stop') : 'No stops',
    formatWholeDistance(quest.routeDistanceM, units),
  ];
  return (
    <HistoryRow
      name={quest.name}
      facts={facts.join(' · ')}
      lines={lines}
      onPress={() => router.push(`/quest/${quest.id}`)}
      onDelete={() => onDelete(quest)}
    />
  );
}

import { useCallback } from 'react';
import { useApp } from '@/components/AppContext';
import { useUnits } from '@/components/ui';
import type { MeasuredPlace } from '@/lib/discovery/types';
import { formatDetour } from '@/lib/format/route';
import type { Detour } from '@/lib/quest/types';
import { InfoCard } from './InfoCard';
import { useAnswer } from './useAnswer';

interface DetourCardProps {
  place: MeasuredPlace;
  isToPlaceItself: boolean;
  stored: Detour | undefined;
}

export function DetourCard({ place, isToPlaceItself, stored }: DetourCardProps) {
  const { quests } = useApp();
  const units = useUnits();
  const detour = useAnswer(
    useCallback(
      () => quests.detourTo(place, isToPlaceItself ? place : undefined),
      [quests, place, isToPlaceItself],
    ),
    stored,
  );
  if (detour.kind !== 'known') return null;
  return (
    <InfoCard
      icon="time-outline"
      title={formatDetour(detour.value, units)}
      message="Detour from your route, by road"
    />
  );
}

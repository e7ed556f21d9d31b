import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { PickCard } from '@/components/placeList/PickCard';
import type { PickedPlace } from '@/lib/discovery/types';

import { AddStopButton } from './AddStopButton';

/** A pick along a Quest's route, with its detour and its Add button. */
export function QuestPickCard({ questId, ...card }: PickedPlace & { questId: string; where: string }) {
  const { place } = card;
  return (
    <PickCard
      {...card}
      travel="detour"
      onPress={() => openPlaceDetail({ place, questId })}
      action={<AddStopButton compact questId={questId} place={place} />}
    />
  );
}

import type { QuestDirections } from '@/components/place/useQuestDirections';
import { ActionButton } from '@/components/ui';
import { remainingRun } from '@/lib/directions/run';
import type { Quest } from '@/lib/quest/types';

export function NavigateAll({ quest, nav }: { quest: Quest; nav: QuestDirections }) {
  const run = remainingRun(quest);
  return (
    <ActionButton
      kind="outlined"
      size="small"
      icon="navigate-outline"
      label="Navigate all"
      busy={nav.isBusy(run)}
      onPress={() => nav.open(run)}
    />
  );
}

import { router } from 'expo-router';

import { useApp } from '@/components/AppContext';
import { ActionBar, ActionButton, useUnits } from '@/components/ui';
import { useFreeStartsLeft } from '@/components/unlock/useFreeStartsLeft';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { formatDriveTime } from '@/lib/format/time';
import { formatWholeDistance } from '@/lib/format/units';
import type { Route } from '@/lib/places/types';

import { describeCost } from './routeWording';

export function StartQuestBar({ route }: { route: Route }) {
  const { planner, quests } = useApp();
  const units = useUnits();
  const isUnlocked = useIsUnlocked();
  const freeStartsLeft = useFreeStartsLeft();

  function start() {
    const id = quests.start(planner.store.getState());
    // Replacing this screen keeps Back from leading to a second start of the same drive.
    if (id) router.replace(`/quest/${id}/discoveries`);
    else router.push('/upgrade');
  }

  return (
    <ActionBar
      title={`${formatWholeDistance(route.distanceM, units)} · ${formatDriveTime(route.durationS)}`}
      summary={isUnlocked ? undefined : describeCost(freeStartsLeft)}
    >
      <ActionButton label="Start Quest" onPress={start} />
    </ActionBar>
  );
}

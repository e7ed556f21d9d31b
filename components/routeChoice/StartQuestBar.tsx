import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { ActionBar, ActionButton, Dialog, Notice, useIsCramped, useUnits } from '@/components/ui';
import { useFreeStartsLeft } from '@/components/unlock/useFreeStartsLeft';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { useUpgradeThen } from '@/components/unlock/useUpgradeThen';
import { countOf, joinFacts } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import { formatWholeDistance } from '@/lib/format/units';
import type { Place, Route } from '@/lib/places/types';
import { selectActive } from '@/lib/quest/quests';
import type { Quest } from '@/lib/quest/types';

import { describeCost } from './routeWording';

export function StartQuestBar({ route, highlights }: { route: Route; highlights: readonly Place[] }) {
  const { planner, quests, unlock } = useApp();
  const units = useUnits();
  const isCramped = useIsCramped();
  const isUnlocked = useIsUnlocked();
  const freeStartsLeft = useFreeStartsLeft();
  const active = useStore(quests.store, selectActive);
  const isRouting = useStore(planner.store, (state) => state.isRouting);
  const isReady = useStore(planner.store, () => planner.plan() !== null);
  const [saveFailed, setSaveFailed] = useState(false);
  const [replaced, setReplaced] = useState<Quest | null>(null);

  function start() {
    setReplaced(null);
    const plan = planner.plan();
    // Midnight can bring a new month, and with it other roads.
    if (!plan) return void planner.updateRoutes();
    const id = quests.start(plan);
    // Replacing this screen keeps Back from leading to a second start of the same drive.
    if (id) router.replace(`/quest/${id}/discoveries`);
  }

  async function saveThenStart({ id, name }: Quest) {
    const isSaved = await quests.save(id, name);
    setSaveFailed(!isSaved);
    if (isSaved) start();
  }

  const startUnlessStopsAreLost = () => (active?.stops.length ? setReplaced(active) : start());
  const upgrade = useUpgradeThen(startUnlessStopsAreLost);
  const replace = { label: 'Replace it', destructive: true, onPress: start };

  return (
    <>
      <ActionBar
        title={joinFacts(
          formatWholeDistance(route.distanceM, units),
          !isCramped && formatDriveTime(route.durationS),
        )}
        shown={[route, ...highlights]}
        summary={isUnlocked ? undefined : describeCost(freeStartsLeft)}
      >
        <ActionButton
          label="Start Quest"
          busy={isRouting}
          disabled={!isReady}
          onPress={() => (unlock.canStartQuest() ? startUnlessStopsAreLost() : upgrade())}
        />
      </ActionBar>
      {replaced && (
        <Dialog
          visible
          title="Replace your active Quest?"
          message={`“${replaced.name}” and its ${countOf(replaced.stops.length, 'stop')} will be deleted.`}
          action={
            isUnlocked ? { label: 'Save it first', onPress: () => void saveThenStart(replaced) } : replace
          }
          secondaryAction={isUnlocked ? replace : undefined}
          onClose={() => {
            setReplaced(null);
            setSaveFailed(false);
          }}
        >
          {saveFailed && (
            <Notice
              compact
              kind="error"
              title="It could not be saved"
              message="Nothing has changed. Free some space on this device and try again."
            />
          )}
        </Dialog>
      )}
    </>
  );
}

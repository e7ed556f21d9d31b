import { useEffect, useState } from 'react';

import { ActionButton, goBack, IconTile, Screen, Type } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { describeFreeStarts, FREE_STARTS } from '@/lib/unlock/freeStarts';

import { Benefits } from './Benefits';
import { PurchaseControls } from './PurchaseControls';
import { useFreeStartsLeft } from './useFreeStartsLeft';
import { useIsUnlocked } from './useIsUnlocked';

export function UpgradeScreen() {
  const isUnlocked = useIsUnlocked();
  const left = useFreeStartsLeft();
  const [wasLocked] = useState(!isUnlocked);

  useEffect(() => {
    if (!wasLocked || !isUnlocked) return;
    haptics.success();
    goBack();
  }, [wasLocked, isUnlocked]);

  const standing =
    left === 0 ? `You have used your ${FREE_STARTS} free Quests.` : `You have ${describeFreeStarts(left)}.`;
  return (
    <Screen
      title="Upgrade"
      back
      footer={isUnlocked ? <ActionButton label="Done" size="large" onPress={goBack} /> : <PurchaseControls />}
    >
      <IconTile icon="lock-open-outline" size={44} />
      <Type variant="figure">{isUnlocked ? 'You have the full version' : 'Unlock the full version'}</Type>
      {!isUnlocked && <Type color="inkSoft">{standing} One purchase adds all of this for good.</Type>}
      <Benefits />
    </Screen>
  );
}

import { Screen } from '@/components/ui';
import { LockedNotice } from '@/components/unlock/LockedNotice';
import { useFreeStartsLeft } from '@/components/unlock/useFreeStartsLeft';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';

import { Explorer } from './Explorer';

export function ExploreScreen() {
  const isUnlocked = useIsUnlocked();
  const freeStartsLeft = useFreeStartsLeft();
  if (isUnlocked || freeStartsLeft > 0) return <Explorer />;
  return (
    <Screen title="Explore">
      <LockedNotice feature="explore" />
    </Screen>
  );
}

import { router } from 'expo-router';

import { Notice, Screen } from '@/components/ui';
import { useFreeStartsLeft } from '@/components/unlock/useFreeStartsLeft';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';

import { Explorer } from './Explorer';

export function ExploreScreen() {
  const isUnlocked = useIsUnlocked();
  const freeStartsLeft = useFreeStartsLeft();
  if (isUnlocked || freeStartsLeft > 0) return <Explorer />;
  return (
    <Screen title="Explore">
      <Notice
        kind="locked"
        title="Explore needs the full version"
        message="Your free Quests are used up. One purchase unlocks Explore for good."
        action={{ label: 'See the full version', onPress: () => router.navigate('/upgrade') }}
      />
    </Screen>
  );
}

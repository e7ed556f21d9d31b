import { router } from 'expo-router';
import type { StyleProp, ViewStyle } from 'react-native';

import { useApp } from '@/components/AppContext';
import { ActionButton } from '@/components/ui';
import type { Quest } from '@/lib/quest/types';

/** Takes a Quest's trip and stops to Route Choice, where they start as a new Quest. */
export function PlanAgainButton({ quest, style }: { quest: Quest; style?: StyleProp<ViewStyle> }) {
  const { planner } = useApp();

  function planAgain() {
    planner.fill(quest);
    router.dismissTo('/');
    router.push('/routes');
  }

  return <ActionButton label="Plan again" icon="refresh" onPress={planAgain} style={style} />;
}

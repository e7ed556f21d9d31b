import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { ActionButton, afterPaint, Type } from '@/components/ui';
import { locateHere, OBSTACLES } from '@/lib/position/currentLocation';
import type { Obstacle } from '@/lib/position/types';
import { whatIsMissing } from '@/lib/planner/trip';

/** The planner's main button, under one line on what stands in its way. */
export function FindRoutes() {
  const { planner, position } = useApp();
  const navigation = useNavigation();
  const missing = useStore(planner.store, whatIsMissing);
  const [isLocating, setIsLocating] = useState(false);
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);
  useEffect(() => planner.store.subscribe(() => setObstacle(null)), [planner]);
  // Not at launch, which reads no roads.
  useEffect(() => planner.store.subscribe(() => afterPaint(planner.lookAhead)), [planner]);

  async function find() {
    const met = await planner.followPosition(() => {
      setIsLocating(true);
      return locateHere(position);
    });
    setIsLocating(false);
    setObstacle(met);
    if (met || !navigation.isFocused() || whatIsMissing(planner.store.getState())) return;
    void planner.findRoutes();
    router.navigate('/routes');
  }

  const note = obstacle ? `${OBSTACLES[obstacle]}. Try again, or type a place instead.` : missing;
  return (
    <>
      {note && (
        <Type
          variant="caption"
          color={obstacle ? 'cautionInk' : 'inkSoft'}
          aria-live="polite"
          style={styles.note}
        >
          {note}
        </Type>
      )}
      <ActionButton
        label="Find routes"
        icon="git-branch-outline"
        size="large"
        busy={isLocating}
        disabled={missing !== null}
        onPress={() => void find()}
      />
    </>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });

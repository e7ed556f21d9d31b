import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { ActionButton, themedStyles, Screen, StatTiles, useUnits } from '@/components/ui';
import { LockedNotice } from '@/components/unlock/LockedNotice';
import { useIsUnlocked } from '@/components/unlock/useIsUnlocked';
import { formatHeight } from '@/lib/format/units';
import type { Figures } from '@/lib/hike/types';
import { formatWalked } from '@/lib/hike/wording';

import { BreadcrumbMap } from './BreadcrumbMap';
import { ClimbTiles } from './ClimbTiles';
import { HikeTimer } from './HikeTimer';
import { RecorderControls } from './RecorderControls';
import { RecorderNotices } from './RecorderNotices';
import { useScreenAwake } from './useScreenAwake';
import { useTrailhead } from './useTrailhead';

const TITLE = 'Record a hike';
const NO_FIGURES: Figures = { distanceM: 0, gainM: 0, highM: null, lowM: null };

export function HikeRecorderScreen() {
  const styles = useStyles();
  const units = useUnits();
  const isUnlocked = useIsUnlocked();
  const recording = useStore(useApp().hikes.recorder.store, (state) => state.recording);
  const figures = recording?.figures ?? NO_FIGURES;
  const fix = useTrailhead(isUnlocked && !recording);
  useScreenAwake(recording?.hike.status === 'recording');

  if (!isUnlocked && !recording) {
    return (
      <Screen title={TITLE}>
        <LockedNotice feature="hikes" />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      scroll={false}
      actions={
        <ActionButton
          label="History"
          aria-label="Hike History"
          icon="time-outline"
          kind="outlined"
          size="small"
          onPress={() => router.push('/hikes')}
        />
      }
      footer={<RecorderControls status={recording?.hike.status} />}
    >
      <BreadcrumbMap key={recording?.hike.id} lines={recording?.lines} you={recording?.latest ?? fix} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.figures} tabIndex={0}>
        <RecorderNotices />
        <HikeTimer recording={recording} />
        <StatTiles
          stats={[
            { label: 'Distance', value: formatWalked(figures.distanceM, units) },
            { label: 'Elevation', value: formatHeight(recording?.latest?.altM, units) },
          ]}
        />
        <ClimbTiles figures={figures} />
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  panel: { flexGrow: 0, flexShrink: 1 },
  figures: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));

import { router } from 'expo-router';
import { View } from 'react-native';

import { ActionButton, Screen, StatTiles, Type, useUnits } from '@/components/ui';
import { formatElapsed } from '@/lib/format/time';
import { formatHikeDate, formatWalked } from '@/lib/hike/wording';

import { ClimbTiles } from './ClimbTiles';
import { ElevationChart } from './ElevationChart';
import { ExportGpxButton } from './ExportGpxButton';
import { HikeTextField } from './HikeTextField';
import { SavedHike } from './SavedHike';
import { TrackMap } from './TrackMap';

const TITLE = 'Hike Summary';

export function HikeSummaryScreen() {
  const units = useUnits();
  return (
    <SavedHike title={TITLE}>
      {(hike, stats) => (
        <Screen
          title={TITLE}
          back
          footer={
            <ActionButton
              label="Create Hike Card"
              icon="image-outline"
              size="large"
              onPress={() => router.push(`/hikes/${hike.id}/card`)}
            />
          }
        >
          <View>
            <Type variant="kicker" color="clayInk">
              {formatHikeDate(hike)}
            </Type>
            <Type variant="trayHead" role="heading" numberOfLines={2}>
              {hike.title}
            </Type>
          </View>
          <TrackMap stats={stats} />
          <StatTiles
            stats={[
              { label: 'Distance', value: formatWalked(hike.distanceM, units) },
              { label: 'Time', value: formatElapsed(hike.elapsedS) },
            ]}
          />
          <ClimbTiles figures={hike} />
          <ElevationChart stats={stats} />
          <HikeTextField hike={hike} field="title" />
          <HikeTextField hike={hike} field="notes" />
          <ExportGpxButton hike={hike} stats={stats} />
        </Screen>
      )}
    </SavedHike>
  );
}

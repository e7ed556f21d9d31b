import { router } from 'expo-router';

import { ActionButton, Screen, StatTiles, Type, useUnits } from '@/components/ui';
import { formatDate } from '@/lib/format/time';
import { formatElapsed, formatWalked } from '@/lib/hike/wording';

import { ClimbTiles } from './ClimbTiles';
import { ElevationChart } from './ElevationChart';
import { HikeTextField } from './HikeTextField';
import { SavedHike } from './SavedHike';

const TITLE = 'Hike Summary';

export function HikeSummaryScreen() {
  const units = useUnits();
  return (
    <SavedHike title={TITLE}>
      {(hike, meter) => (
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
          <Type variant="kicker" color="clayInk">
            {formatDate(hike.startedAt)}
          </Type>
          <HikeTextField hike={hike} field="title" />
          <HikeTextField hike={hike} field="notes" />
          <StatTiles
            stats={[
              { label: 'Distance', value: formatWalked(hike.distanceM, units) },
              { label: 'Time', value: formatElapsed(hike.elapsedS) },
            ]}
          />
          <ClimbTiles figures={hike} />
          <ElevationChart meter={meter} />
        </Screen>
      )}
    </SavedHike>
  );
}

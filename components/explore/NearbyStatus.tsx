import { router } from 'expo-router';
import { View } from 'react-native';

import { useApp } from '@/components/AppContext';
import { FailureNotice, Notice, Placeholder, themedStyles, useServers, useUnits } from '@/components/ui';
import { widerRange } from '@/lib/discovery/filter';
import type { RangeMiles } from '@/lib/discovery/types';
import { describeGap } from '@/lib/explore/wording';
import { formatRange } from '@/lib/format/units';
import { CATEGORIES } from '@/lib/places/types';

import { useExplore } from './useExplore';

/** Stands above the list, not in it, so that a list with places missing never passes for whole. */
export function NearbyFailure() {
  const styles = useStyles();
  const units = useUnits();
  const { explore } = useApp();
  const { progress } = useExplore('progress');
  if (!progress.failure) return null;
  return (
    <View style={styles.failure}>
      <FailureNotice
        compact
        kind={progress.failure}
        // A retry is of little use to a search that was too large, so that keeps its own advice.
        message={progress.failure === 'tooHeavy' ? undefined : describeGap(progress, units)}
        until={progress.pausedUntil}
        onRetry={() => void explore.retry()}
      />
    </View>
  );
}

/** Why the range lists nothing, and the way on. */
export function NothingInRange({ rangeMiles }: { rangeMiles: RangeMiles }) {
  const units = useUnits();
  const { explore } = useApp();
  const hasServer = Boolean(useServers()?.overpassUrl);
  const { counts, beyond, progress } = useExplore('counts', 'beyond', 'progress');
  if (progress.failure) return null;
  if (progress.unsearched.length > 0) return <Placeholder label="Loading places" />;

  const range = formatRange(rangeMiles, units);
  const compact = beyond.length > 0;
  if (CATEGORIES.some((category) => counts[category] > 0)) {
    const showAll = { label: 'Show all', onPress: () => void explore.choose({ categories: CATEGORIES }) };
    return <Notice compact={compact} title={`None of these within ${range}`} action={showAll} />;
  }
  if (!hasServer && beyond.length === 0) {
    return (
      <Notice
        title="Nothing in the atlas near here"
        message="The built-in atlas covers the United States. Anywhere else needs a map server."
        action={{ label: 'Set up map data', onPress: () => router.navigate('/map-data') }}
      />
    );
  }
  const wider = widerRange(rangeMiles);
  return (
    <Notice
      compact={compact}
      title={`No places ${hasServer ? 'found' : 'in the atlas'} within ${range}`}
      message={compact ? undefined : 'Move the map, or search for another place.'}
      action={
        wider && {
          label: `Widen to ${formatRange(wider, units)}`,
          onPress: () => void explore.choose({ rangeMiles: wider }),
        }
      }
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  failure: { paddingHorizontal: space.tray, paddingVertical: space.xs },
}));

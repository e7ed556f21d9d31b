import { useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { CategoryPills, themedStyles, RangePicker, Type, useIsCramped, useTokens } from '@/components/ui';
import { countByCategory } from '@/lib/discovery/filter';
import { withCommas } from '@/lib/format/text';

export function NearbyHeader({ count }: { count: number }) {
  const styles = useStyles();
  const { colors } = useTokens();
  const isCramped = useIsCramped();
  const { explore } = useApp();
  const { centre, rangeMiles, categories, places, progress, locationStatus } = useStore(explore.store);
  const counts = useMemo(() => countByCategory(places), [places]);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.title}>
          <Type variant="trayHead" role="heading">
            {count > 0 ? `${withCommas(count)} nearby` : 'Nearby'}
          </Type>
          <Type variant="caption" color="inkSoft" numberOfLines={isCramped ? 2 : 1}>
            Around {centre?.label ?? 'you'}
          </Type>
        </View>
        {(progress.isRunning || locationStatus === 'locating') && (
          <ActivityIndicator aria-label="Finding places" color={colors.clayInk} />
        )}
        <RangePicker
          asMenu={isCramped}
          value={rangeMiles}
          onChange={(range) => void explore.setRange(range)}
          style={!isCramped && styles.range}
        />
      </View>
      <CategoryPills filter rail value={categories} counts={counts} onChange={explore.setCategories} />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 2 },
  range: { flex: 3, minWidth: 168 },
}));

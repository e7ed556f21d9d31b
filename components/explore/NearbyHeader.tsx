import { useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { CATEGORY_ICONS, makeStyles, Pill, RangePicker, Type, useTheme } from '@/components/ui';
import { countByCategory } from '@/lib/discovery/filter';
import { CATEGORY_LABELS } from '@/lib/places/categories';
import { CATEGORIES } from '@/lib/places/types';

export function NearbyHeader({ count }: { count: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { explore } = useApp();
  const { centre, rangeMiles, categories, places, progress, locationStatus } = useStore(explore.store);
  const counts = useMemo(() => countByCategory(places), [places]);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.title}>
          <Type variant="trayHead" role="heading">
            {count > 0 ? `${count} nearby` : 'Nearby'}
          </Type>
          <Type variant="caption" color="inkSoft" numberOfLines={1}>
            Around {centre?.label ?? 'you'}
          </Type>
        </View>
        {(progress.isRunning || locationStatus === 'locating') && (
          <ActivityIndicator aria-label="Finding places" color={colors.clayInk} />
        )}
        <RangePicker
          value={rangeMiles}
          onChange={(range) => void explore.setRange(range)}
          style={styles.range}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={[styles.row, styles.pills]}
      >
        {CATEGORIES.map((category) => (
          <Pill
            key={category}
            label={CATEGORY_LABELS[category].many}
            icon={CATEGORY_ICONS[category]}
            count={counts[category] || undefined}
            selected={categories.includes(category)}
            onPress={() => explore.toggleCategory(category)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rail: { marginHorizontal: -space.tray },
  pills: { paddingHorizontal: space.tray },
  title: { flex: 2 },
  range: { flex: 3, minWidth: 168 },
}));

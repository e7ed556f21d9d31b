import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import {
  CategoryPills,
  MenuPill,
  RangePicker,
  themedStyles,
  Type,
  useHasSidePanel,
  useIsCramped,
  useTokens,
} from '@/components/ui';
import { describeCount } from '@/lib/explore/wording';

import { useExplore } from './useExplore';

const SORTS = [
  { value: 'closest', label: 'Nearest' },
  { value: 'best', label: 'Best first' },
] as const;

export const NearbyHeader = memo(function NearbyHeader() {
  return (
    <>
      <TitleRow />
      <Choices />
    </>
  );
});

function TitleRow() {
  const styles = useStyles();
  const { colors } = useTokens();
  const isCramped = useIsCramped();
  const { explore } = useApp();
  const { centre, rangeMiles } = useExplore('centre', 'rangeMiles');
  const title = useStore(explore.store, ({ places, progress }) => describeCount(places.length, progress));
  const isBusy = useStore(
    explore.store,
    ({ progress, locationStatus }) => progress.isAskingServer || locationStatus === 'locating',
  );
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <View style={styles.row}>
          <Type variant="trayHead" role="heading" style={styles.title}>
            {title}
          </Type>
          {isBusy && <ActivityIndicator aria-label="Finding places" color={colors.clayInk} />}
        </View>
        <Type variant="caption" color="inkSoft" numberOfLines={1}>
          Around {centre?.label ?? 'you'}
        </Type>
      </View>
      <RangePicker
        isLate
        asMenu={isCramped}
        value={rangeMiles}
        onChange={(range) => void explore.choose({ rangeMiles: range })}
        style={styles.range}
      />
    </View>
  );
}

function Choices() {
  const { explore } = useApp();
  const hasSidePanel = useHasSidePanel();
  const { categories, counts, sort } = useExplore('categories', 'counts', 'sort');
  return (
    <CategoryPills
      filter
      // A mouse cannot swipe a rail.
      rail={!hasSidePanel}
      value={categories}
      counts={counts}
      onChange={(next) => void explore.choose({ categories: next })}
      leading={
        <MenuPill
          title="Sort"
          label={SORTS.find(({ value }) => value === sort)!.label}
          options={SORTS}
          value={sort}
          onChange={(next) => void explore.choose({ sort: next })}
        />
      }
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  title: { flexShrink: 1 },
  range: { width: 180 },
}));

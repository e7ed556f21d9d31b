import { useState } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { CategoryPills, Dialog, makeStyles, Pill, useUnits } from '@/components/ui';
import { NO_FILTER } from '@/lib/discovery/filter';
import { RANGES } from '@/lib/discovery/types';
import { countOf } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import { formatRange, formatWholeDistance } from '@/lib/format/units';
import { CATEGORIES } from '@/lib/places/types';
import type { QuestProps } from '../QuestGate';
import { MenuPill } from './MenuPill';
import { ThirdPicker } from './ThirdPicker';
import type { ListingControls } from './useListing';

export function Filters({ quest, open, listing }: QuestProps & { listing: ListingControls }) {
  const styles = useStyles();
  const units = useUnits();
  const [isChoosingCategories, setIsChoosingCategories] = useState(false);
  const { filter, setFilter, thirds, states } = listing;
  const hasAllCategories = quest.categories.length === CATEGORIES.length;

  return (
    <View style={styles.stack}>
      <ThirdPicker
        thirds={thirds}
        routeDistanceM={quest.routeDistanceM}
        value={filter.segment}
        onChange={(segment) => setFilter({ ...filter, segment })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.pills}
      >
        {(filter.segment ?? filter.state) !== null && (
          <Pill
            kind="action"
            icon="close"
            label="Clear"
            aria-label="Clear filters"
            onPress={() => setFilter(NO_FILTER)}
          />
        )}
        <MenuPill
          title="State"
          label={filter.state ?? 'All states'}
          isNarrowing={filter.state !== null}
          value={filter.state}
          onChange={(state) => setFilter({ ...filter, state })}
          options={[
            { value: null, label: 'All states' },
            ...states.map(({ state, count }) => ({
              value: state,
              label: state,
              detail: countOf(count, 'place'),
            })),
          ]}
        />
        <MenuPill
          title="Distance from the route"
          label={formatRange(quest.rangeMiles, units)}
          value={quest.rangeMiles}
          onChange={(rangeMiles) => listing.setScope({ rangeMiles })}
          options={RANGES.map((value) => ({ value, label: formatRange(value, units) }))}
        />
        <Pill
          kind="menu"
          label={
            hasAllCategories ? 'All categories' : countOf(quest.categories.length, 'category', 'categories')
          }
          selected={!hasAllCategories}
          onPress={() => setIsChoosingCategories(true)}
        />
        {open.routes.length > 1 && (
          <MenuPill
            title="Route"
            label={`Route ${quest.routeIndex + 1}`}
            value={quest.routeIndex}
            onChange={listing.switchRoute}
            options={open.routes.map(({ distanceM, durationS }, index) => ({
              value: index,
              label: `Route ${index + 1}`,
              detail: `${formatWholeDistance(distanceM, units)} · ${formatDriveTime(durationS)}`,
            }))}
          />
        )}
      </ScrollView>
      <Dialog
        visible={isChoosingCategories}
        title="What to look for"
        cancelLabel="Done"
        onClose={() => setIsChoosingCategories(false)}
      >
        <CategoryPills value={quest.categories} onChange={(categories) => listing.setScope({ categories })} />
      </Dialog>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  stack: { gap: space.sm },
  rail: { marginHorizontal: -space.tray },
  pills: { gap: space.sm, paddingHorizontal: space.tray },
}));

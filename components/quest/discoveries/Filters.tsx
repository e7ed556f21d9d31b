import { useState } from 'react';
import { View } from 'react-native';
import {
  CategoryPills,
  Dialog,
  themedStyles,
  MenuPill,
  Pill,
  PillRail,
  RangePicker,
  useIsCramped,
  useUnits,
} from '@/components/ui';
import { NO_FILTER } from '@/lib/discovery/filter';
import { SEGMENTS } from '@/lib/discovery/types';
import { countOf, joinFacts } from '@/lib/format/text';
import { formatDriveTime } from '@/lib/format/time';
import { formatWholeDistance } from '@/lib/format/units';
import { CATEGORIES } from '@/lib/places/types';
import type { QuestProps } from '../QuestGate';
import { ThirdPicker } from './ThirdPicker';
import type { ListingControls } from './useListing';

export function Filters({ quest, open, listing }: QuestProps & { listing: ListingControls }) {
  const styles = useStyles();
  const units = useUnits();
  const [isChoosingCategories, setIsChoosingCategories] = useState(false);
  const { filter, setFilter, counts } = listing;
  const { states } = counts;
  const thirds = SEGMENTS.map((segment) => ({ segment, count: counts.segments[segment] }));
  const hasAllCategories = quest.categories.length === CATEGORIES.length;

  const isCramped = useIsCramped();
  const thirdPicker = (
    <ThirdPicker
      thirds={thirds}
      routeDistanceM={quest.routeDistanceM}
      value={filter.segment}
      onChange={(segment) => setFilter({ ...filter, segment })}
    />
  );

  return (
    <View style={styles.stack}>
      {!isCramped && thirdPicker}
      <PillRail>
        {(filter.segment ?? filter.state) !== null && (
          <Pill
            kind="action"
            icon="close"
            label="Clear"
            aria-label="Clear filters"
            onPress={() => setFilter(NO_FILTER)}
          />
        )}
        {isCramped && thirdPicker}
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
        <RangePicker
          asMenu
          label="Distance from the route"
          value={quest.rangeMiles}
          onChange={(rangeMiles) => listing.setScope({ rangeMiles })}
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
              detail: joinFacts(formatWholeDistance(distanceM, units), formatDriveTime(durationS)),
            }))}
          />
        )}
      </PillRail>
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

const useStyles = themedStyles(({ space }) => ({
  stack: { gap: space.sm },
}));

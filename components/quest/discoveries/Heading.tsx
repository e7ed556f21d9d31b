import { View } from 'react-native';

import { MenuPill, SegmentPicker, themedStyles, Type, useIsCramped, useUnits } from '@/components/ui';
import { isFiltering, stretchOf } from '@/lib/discovery/filter';
import { SEGMENTS, type Segment } from '@/lib/discovery/types';
import { formatStretches } from '@/lib/format/route';
import { countOf, joinFacts, withCommas } from '@/lib/format/text';
import { formatRange } from '@/lib/format/units';
import type { Quest } from '@/lib/quest/types';

import { describeUnlisted } from './listing';
import type { ListingControls } from './useListing';

const TITLE = 'Part of the route';
const NAMES: Record<Segment, string> = { first: 'First', middle: 'Middle', last: 'Last' };

/** How many places are listed, beside the thirds of the drive. In little room the thirds are a menu. */
export function Heading({ quest, listing }: { quest: Quest; listing: ListingControls }) {
  const styles = useStyles();
  const units = useUnits();
  const isCramped = useIsCramped();
  const { rows, counts, filter, setFilter } = listing;
  const parts = [null, ...SEGMENTS].map((segment) => {
    const count = counts.segments[segment ?? 'all'];
    const stretch = segment ? stretchOf(segment, quest.routeDistanceM) : undefined;
    const facts = joinFacts(stretch && formatStretches([stretch], units), countOf(count, 'place'));
    return { value: segment, name: segment ? NAMES[segment] : 'All', count, facts };
  });
  const picker = {
    value: filter.segment,
    onChange: (segment: Segment | null) => setFilter({ segment, stretch: null }),
  };
  const longName = (segment: Segment | null) => (segment ? `${NAMES[segment]} third` : 'Whole drive');

  return (
    <View style={styles.row}>
      <View style={isCramped ? styles.fill : styles.words}>
        <Type variant="trayHead" role="heading">
          {rows.length > 0 ? countOf(rows.length, 'place') : 'Discoveries'}
        </Type>
        <Type variant="caption" color="inkSoft">
          {describeUnlisted(listing, isFiltering(filter)) ?? `within ${formatRange(quest.rangeMiles, units)}`}
        </Type>
      </View>
      {isCramped ? (
        <MenuPill
          {...picker}
          title={TITLE}
          label={longName(filter.segment)}
          isNarrowing={filter.segment !== null}
          options={parts.map(({ value, facts }) => ({ value, label: longName(value), detail: facts }))}
        />
      ) : (
        <SegmentPicker
          {...picker}
          isLate
          label={TITLE}
          style={styles.fill}
          options={parts.map(({ value, name, count, facts }) => ({
            value,
            label: name,
            detail: withCommas(count),
            spokenDetail: facts,
          }))}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  // Wide enough for any count, so that the thirds never move under a finger.
  words: { minWidth: 100 },
  fill: { flex: 1 },
}));

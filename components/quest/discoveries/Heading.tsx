import { View } from 'react-native';
import { themedStyles, MenuPill, Type } from '@/components/ui';
import type { Sort } from '@/lib/discovery/filter';
import { countOf, withCommas } from '@/lib/format/text';
import type { ListingControls } from './useListing';

const SORTS: { value: Sort; label: string }[] = [
  { value: 'closest', label: 'Closest to the route' },
  { value: 'route', label: 'Order along the route' },
  { value: 'detour', label: 'Shortest detour' },
  { value: 'best', label: 'Best first' },
];
const SHORT_SORTS: Record<Sort, string> = {
  closest: 'Closest',
  route: 'Route order',
  detour: 'Detour',
  best: 'Best first',
};

export function Heading({ name, listing }: { name: string; listing: ListingControls }) {
  const styles = useStyles();
  const { rows, folded, found, sort, setSort } = listing;
  const selection = `The best ${rows.length} of ${withCommas(found)}`;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Type variant="trayHead" role="heading">
          {rows.length > 0 ? countOf(rows.length, 'place') : 'Discoveries'}
        </Type>
        <Type variant="caption" color="inkSoft" numberOfLines={1}>
          {found > rows.length + folded.length ? selection : name}
        </Type>
      </View>
      <MenuPill title="Sort" label={SHORT_SORTS[sort]} options={SORTS} value={sort} onChange={setSort} />
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
}));

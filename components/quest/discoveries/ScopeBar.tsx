import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '@/components/AppContext';
import { afterPaint, BarText, MenuPill, RangePicker, themedStyles, useUnits } from '@/components/ui';
import { formatDrive } from '@/lib/format/drive';
import { joinFacts } from '@/lib/format/text';

import type { QuestProps } from '../QuestGate';
import { SearchStatus } from './SearchStatus';
import type { ListingControls } from './useListing';

/** Over the map, between its buttons: which route is searched and how far from it, and how the search goes. */
export function ScopeBar({ quest, open, listing }: QuestProps & { listing: ListingControls }) {
  const styles = useStyles();
  const units = useUnits();
  const { questSearch } = useApp();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.column, { top }]}>
      <BarText>
        {quest.status !== 'completed' && (
          <View style={styles.pills}>
            {open.routes.length > 1 && (
              <View style={styles.raised}>
                <MenuPill
                  title="Route"
                  label={`Route ${quest.routeIndex + 1}`}
                  value={quest.routeIndex}
                  onChange={listing.switchRoute}
                  options={open.routes.map(({ distanceM, durationS, roads }, index) => ({
                    value: index,
                    label: `Route ${index + 1}`,
                    detail: joinFacts(formatDrive({ distanceM, durationS }, units), roads.join(', ')),
                  }))}
                />
              </View>
            )}
            <View style={styles.raised}>
              <RangePicker
                asMenu
                label="Distance from the route"
                value={quest.rangeMiles}
                onChange={(rangeMiles) => afterPaint(() => listing.setScope({ rangeMiles }))}
              />
            </View>
          </View>
        )}
        {listing.progress.isAskingServer && (
          <SearchStatus progress={listing.progress} onCancel={questSearch.cancel} />
        )}
      </BarText>
    </View>
  );
}

const useStyles = themedStyles(({ space, size, radius, shadow }) => ({
  column: {
    position: 'absolute',
    left: size.target + space.lg,
    right: size.target + space.lg,
    marginTop: space.md,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  raised: { borderRadius: radius.pill, boxShadow: shadow.mapButton },
}));

import { memo } from 'react';
import { View } from 'react-native';
import { useApp } from '@/components/AppContext';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { ActionButton, IconButton, themedStyles, PlaceRow, useIsCramped, useUnits } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import type { Discovery } from '@/lib/discovery/types';
import { formatMarker, formatOffRoute } from '@/lib/format/route';
import { joinFacts } from '@/lib/format/text';

interface DiscoveryRowProps {
  place: Discovery;
  questId: string;
  routeDistanceM: number;
  isStop: boolean;
  isSelected: boolean;
}

export const DiscoveryRow = memo(function DiscoveryRow(props: DiscoveryRowProps) {
  const { place, questId, routeDistanceM, isStop, isSelected } = props;
  const styles = useStyles();
  const units = useUnits();
  const isCramped = useIsCramped();
  const { quests } = useApp();
  const along = `${formatMarker(place.alongRouteM, routeDistanceM, units)} along route`;
  const label = isStop ? 'Added' : 'Add';
  const toggle = () => {
    haptics.tap();
    void quests.toggleStop(questId, place);
  };
  return (
    <View style={styles.row}>
      <PlaceRow
        name={place.name}
        category={place.category}
        distance={formatOffRoute(place.offRouteM, units)}
        detail={joinFacts(
          along,
          place.state?.replace(/ /g, '\u00a0'),
          place.tags.access === 'permit' && 'Permit',
        )}
        selected={isSelected}
        onPress={() => openPlaceDetail({ place, questId })}
        action={
          isCramped ? (
            <View style={isStop && styles.added}>
              <IconButton
                kind={isStop ? 'plain' : 'outlined'}
                icon={isStop ? 'checkmark' : 'add'}
                color={isStop ? 'clayInk' : 'ink'}
                label={`${label} ${place.name}`}
                onPress={toggle}
              />
            </View>
          ) : (
            <ActionButton
              kind={isStop ? 'plain' : 'outlined'}
              size="small"
              icon={isStop ? 'checkmark' : undefined}
              label={label}
              aria-label={`${label} ${place.name}`}
              onPress={toggle}
              style={[styles.add, isStop && styles.added]}
            />
          )
        }
      />
    </View>
  );
});

const useStyles = themedStyles(({ colors, space, radius }) => ({
  row: { paddingBottom: space.sm },
  // One width for both labels, so that adding a stop never rewraps the row.
  add: { minWidth: 82, paddingHorizontal: space.xs, gap: space.xxs },
  added: { borderRadius: radius.button, backgroundColor: colors.clayWash },
}));

import { memo } from 'react';
import { View } from 'react-native';
import { useApp } from '@/components/AppContext';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { ActionButton, makeStyles, PlaceRow, useUnits } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import type { Discovery } from '@/lib/discovery/types';
import { formatMarker, formatOffRoute } from '@/lib/format/route';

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
  const { quests } = useApp();
  const along = `${formatMarker(place.alongRouteM, routeDistanceM, units)} along route`;
  const label = isStop ? 'Added' : 'Add';
  return (
    <View style={styles.row}>
      <PlaceRow
        name={place.name}
        category={place.category}
        distance={formatOffRoute(place.offRouteM, units)}
        detail={[along, place.state, place.tags.access === 'permit' && 'Permit'].filter(Boolean).join(' · ')}
        selected={isSelected}
        onPress={() => openPlaceDetail({ place, questId })}
        action={
          <ActionButton
            kind={isStop ? 'plain' : 'outlined'}
            size="small"
            icon={isStop ? 'checkmark' : undefined}
            label={label}
            aria-label={`${label} ${place.name}`}
            onPress={() => {
              haptics.tap();
              void quests.toggleStop(questId, place);
            }}
            style={[styles.add, isStop && styles.added]}
          />
        }
      />
    </View>
  );
});

const useStyles = makeStyles(({ colors, space }) => ({
  row: { paddingBottom: space.sm },
  // One width for both labels, so that adding a stop never rewraps the row.
  add: { minWidth: 82, paddingHorizontal: space.xs, gap: space.xxs },
  added: { backgroundColor: colors.clayWash },
}));

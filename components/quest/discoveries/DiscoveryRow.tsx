import { memo } from 'react';
import { View } from 'react-native';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { themedStyles, PlaceRow, useIsCramped, useUnits } from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';
import { formatMarker, formatOffRoute } from '@/lib/format/route';
import { joinFacts } from '@/lib/format/text';
import { AddStopButton } from '../AddStopButton';

interface DiscoveryRowProps {
  place: Discovery;
  questId: string;
  routeDistanceM: number;
  isStop: boolean;
  isSelected: boolean;
}

export const DiscoveryRow = memo(function DiscoveryRow(props: DiscoveryRowProps) {
  const { place, questId, routeDistanceM, isSelected } = props;
  const styles = useStyles();
  const units = useUnits();
  const isCramped = useIsCramped();
  const along = `${formatMarker(place.alongRouteM, routeDistanceM, units)} along route`;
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
        action={<AddStopButton questId={questId} place={place} compact={isCramped} />}
      />
    </View>
  );
});

const useStyles = themedStyles(({ space }) => ({
  row: { paddingBottom: space.sm },
}));

import { memo } from 'react';
import { View } from 'react-native';

import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { IconButton, themedStyles, PlaceRow, useUnits } from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';
import type { ExploreState } from '@/lib/explore/explore';
import { compassDirection } from '@/lib/explore/nearby';
import { joinFacts } from '@/lib/format/text';
import { formatDistance } from '@/lib/format/units';

/** Anything nearer would read "0.0 mi", in a direction that means nothing. */
const HERE_M = 81;

interface NearbyRowProps {
  place: Discovery;
  centre: ExploreState['centre'];
  isSelected: boolean;
  isOpening: boolean;
  onDirections: (place: Discovery) => void;
}

export const NearbyRow = memo(function NearbyRow(props: NearbyRowProps) {
  const { place, centre, isSelected, isOpening, onDirections } = props;
  const styles = useStyles();
  const units = useUnits();
  return (
    <View style={styles.row}>
      <PlaceRow
        name={place.name}
        category={place.category}
        distance={
          centre && place.offRouteM >= HERE_M
            ? `${formatDistance(place.offRouteM, units)} ${compassDirection(centre, place)}`
            : 'Here'
        }
        detail={joinFacts(place.kind, place.state, place.tags.access === 'permit' && 'Permit')}
        selected={isSelected}
        onPress={() => openPlaceDetail({ place, measuredFrom: centre?.label })}
        action={
          <IconButton
            icon="navigate-outline"
            color="clayInk"
            label={`Directions to ${place.name}`}
            disabled={isOpening}
            onPress={() => onDirections(place)}
          />
        }
      />
    </View>
  );
});

const useStyles = themedStyles(({ space }) => ({ row: { paddingTop: space.sm } }));

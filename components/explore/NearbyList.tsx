import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { useHandoff } from '@/components/place/useHandoff';
import { IconButton, makeStyles, PlaceRow, useUnits } from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';
import { formatDistance } from '@/lib/format/units';
import { compassDirection } from '@/lib/explore/nearby';
import { CATEGORY_LABELS, kindOf } from '@/lib/places/categories';

import { LocationNotice } from './LocationNotice';
import { NearbyStatus } from './NearbyStatus';

// Places arrive above those already listed, and the nearest must stay in view.
const STAY_AT_OFFSET = { disabled: true };
/** Anything nearer would read "0.0 mi", in a direction that means nothing. */
const HERE_M = 81;

export function NearbyList({ places, selectedId }: { places: Discovery[]; selectedId: string | null }) {
  const styles = useStyles();
  const units = useUnits();
  const { explore, directions } = useApp();
  const centre = useStore(explore.store, (state) => state.centre);
  const { handOff, isOpening, failureDialog } = useHandoff();
  const list = useRef<FlashListRef<Discovery>>(null);

  const reveal = useEffectEvent((id: string | null) => {
    const index = places.findIndex((place) => place.id === id);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: true });
  });
  useEffect(() => reveal(selectedId), [selectedId]);

  const renderPlace = ({ item: place }: { item: Discovery }) => (
    <View style={styles.row}>
      <PlaceRow
        name={place.name}
        category={place.category}
        distance={
          centre && place.offRouteM >= HERE_M
            ? `${formatDistance(place.offRouteM, units)} ${compassDirection(centre, place)}`
            : 'Here'
        }
        detail={[
          kindOf(place.tags)?.label ?? CATEGORY_LABELS[place.category].one,
          place.state,
          place.tags.access === 'permit' && 'Permit',
        ]
          .filter(Boolean)
          .join(' · ')}
        selected={place.id === selectedId}
        onPress={() => openPlaceDetail({ place, measuredFrom: centre?.label })}
        action={
          <IconButton
            icon="navigate-outline"
            color="clayInk"
            label={`Directions to ${place.name}`}
            disabled={isOpening}
            onPress={() => void handOff(directions.openPlace(place))}
          />
        }
      />
    </View>
  );

  return (
    <>
      <FlashList
        key={`${centre?.lat},${centre?.lon}`}
        ref={list}
        data={places}
        keyExtractor={({ id }) => id}
        renderItem={renderPlace}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.notices}>
            <LocationNotice />
            {centre && <NearbyStatus isEmpty={places.length === 0} />}
          </View>
        }
      />
      {failureDialog}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { paddingHorizontal: space.tray, paddingBottom: space.lg },
  notices: { gap: space.sm },
  row: { paddingTop: space.sm },
}));

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { usePlaceDirections } from '@/components/place/usePlaceDirections';
import { LongList, themedStyles } from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';

import { LocationNotice } from './LocationNotice';
import { NearbyRow } from './NearbyRow';
import { NearbyStatus } from './NearbyStatus';

export function NearbyList({ places, selectedId }: { places: Discovery[]; selectedId: string | null }) {
  const styles = useStyles();
  const { explore } = useApp();
  const centre = useStore(explore.store, (state) => state.centre);
  const { open, busyId, dialog } = usePlaceDirections();
  const list = useRef<FlashListRef<Discovery>>(null);

  const reveal = useEffectEvent((id: string | null) => {
    const index = places.findIndex((place) => place.id === id);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: true });
  });
  useEffect(() => reveal(selectedId), [selectedId]);

  const renderPlace = ({ item: place }: { item: Discovery }) => (
    <NearbyRow
      place={place}
      centre={centre}
      isSelected={place.id === selectedId}
      isOpening={place.id === busyId}
      onDirections={open}
    />
  );

  return (
    <>
      <LongList
        key={`${centre?.lat},${centre?.lon}`}
        ref={list}
        data={places}
        renderItem={renderPlace}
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
      {dialog}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { paddingHorizontal: space.tray, paddingBottom: space.lg },
  notices: { gap: space.sm },
}));

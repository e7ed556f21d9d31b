import { useEffect, useRef } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { PlaceRow } from '@/components/search/PlaceRow';
import { SearchResults } from '@/components/search/SearchResults';
import type { TextSearch } from '@/components/search/useTextSearch';
import { RowButton, themedStyles, useUnits } from '@/components/ui';
import { formatDistance } from '@/lib/format/units';
import { distanceM } from '@/lib/geo/point';
import type { SearchResult } from '@/lib/places/types';

export function FoundPlaces({ search, selectedId }: { search: TextSearch; selectedId: string | null }) {
  const styles = useStyles();
  const list = useRef<ScrollView>(null);
  const rowTops = useRef(new Map<string | null, number>());
  useEffect(() => {
    const y = rowTops.current.get(selectedId);
    if (y !== undefined) list.current?.scrollTo({ y });
  }, [selectedId]);

  const renderRow = (place: SearchResult) => (
    <View onLayout={({ nativeEvent }) => rowTops.current.set(place.id, nativeEvent.layout.y)}>
      <FoundRow place={place} isSelected={place.id === selectedId} />
    </View>
  );
  return (
    <SearchResults ref={list} search={search} renderRow={renderRow} contentContainerStyle={styles.content} />
  );
}

function FoundRow({ place, isSelected }: { place: SearchResult; isSelected: boolean }) {
  const units = useUnits();
  const { explore, position } = useApp();
  const you = useStore(position.store, ({ fix }) => fix);
  const awayM = you ? distanceM(you, place) : undefined;

  function lookAround() {
    Keyboard.dismiss();
    void explore.lookAround({ ...place, label: place.name });
  }

  return (
    <PlaceRow
      result={place}
      distance={awayM === undefined ? undefined : `${formatDistance(awayM, units)} away`}
      selected={isSelected}
      onPress={() => openPlaceDetail({ place, distanceM: awayM, from: you ?? undefined })}
      action={
        <RowButton
          icon="compass-outline"
          label="Explore"
          aria-label={`Explore around ${place.name}`}
          onPress={lookAround}
        />
      }
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { paddingHorizontal: space.tray, paddingBottom: space.lg },
}));

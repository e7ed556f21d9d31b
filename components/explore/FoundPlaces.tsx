import { useEffect, useRef } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import { SearchResults } from '@/components/search/SearchResults';
import type { TextSearch } from '@/components/search/useTextSearch';
import { ActionButton, IconButton, PlaceRow, themedStyles, useIsCramped, useUnits } from '@/components/ui';
import { formatDistance } from '@/lib/format/units';
import { distanceM } from '@/lib/geo/point';
import type { SearchResult } from '@/lib/places/types';
import { describeResult } from '@/lib/search/results';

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
  const isCramped = useIsCramped();
  const you = useStore(position.store, ({ fix }) => fix);
  const awayM = you ? distanceM(you, place) : undefined;
  const label = `Explore around ${place.name}`;

  function lookAround() {
    Keyboard.dismiss();
    void explore.lookAround({ ...place, label: place.name });
  }

  return (
    <PlaceRow
      name={place.name}
      category={place.category}
      distance={awayM === undefined ? undefined : `${formatDistance(awayM, units)} away`}
      detail={describeResult(place)}
      selected={isSelected}
      onPress={() => openPlaceDetail({ place, distanceM: awayM, from: you ?? undefined })}
      action={
        isCramped ? (
          <IconButton icon="compass-outline" color="clayInk" label={label} onPress={lookAround} />
        ) : (
          <ActionButton
            kind="outlined"
            size="small"
            label="Explore"
            aria-label={label}
            onPress={lookAround}
          />
        )
      }
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { paddingHorizontal: space.tray, paddingBottom: space.lg, gap: space.sm },
}));

import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { openPlaceDetail } from '@/components/place/openPlaceDetail';
import {
  FailureNotice,
  IconButton,
  themedStyles,
  Notice,
  Placeholder,
  PlaceRow,
  useUnits,
} from '@/components/ui';
import type { PlaceSearchState } from '@/lib/explore/placeSearch';
import { joinFacts } from '@/lib/format/text';
import { formatDistance } from '@/lib/format/units';
import { distanceM } from '@/lib/geo/point';
import type { SearchResult } from '@/lib/places/types';

export function SearchResults({
  search,
  selectedId,
}: {
  search: PlaceSearchState;
  selectedId: string | null;
}) {
  const styles = useStyles();
  const { placeSearch } = useApp().explore;
  const list = useRef<ScrollView>(null);
  const rowTops = useRef(new Map<string | null, number>());
  useEffect(() => {
    const y = rowTops.current.get(selectedId);
    if (y !== undefined) list.current?.scrollTo({ y });
  }, [selectedId]);
  return (
    <ScrollView
      ref={list}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {search.status === 'searching' && <Placeholder label="Loading results" />}
      {search.status === 'failed' && (
        <FailureNotice kind={search.failure} onRetry={() => void placeSearch.retry()} />
      )}
      {search.status === 'invalid' && (
        <Notice kind="caution" title="Check the coordinates" message={search.message} />
      )}
      {search.status === 'answered' && (
        <>
          {search.results.map((place) => (
            <View
              key={place.id}
              onLayout={({ nativeEvent }) => rowTops.current.set(place.id, nativeEvent.layout.y)}
            >
              <ResultRow place={place} isSelected={place.id === selectedId} />
            </View>
          ))}
          {search.results.length === 0 && (
            <Notice
              icon="search-outline"
              title="No matches found"
              message="Check the spelling, or add a town or state."
            />
          )}
        </>
      )}
    </ScrollView>
  );
}

function ResultRow({ place, isSelected }: { place: SearchResult; isSelected: boolean }) {
  const units = useUnits();
  const { explore } = useApp();
  const you = useStore(explore.store, (state) => state.you);
  const awayM = you ? distanceM(you, place) : undefined;
  return (
    <PlaceRow
      name={place.name}
      category={place.category}
      distance={awayM === undefined ? undefined : `${formatDistance(awayM, units)} away`}
      detail={joinFacts(place.kind, place.state)}
      selected={isSelected}
      onPress={() => openPlaceDetail({ place, distanceM: awayM })}
      action={
        <IconButton
          icon="compass-outline"
          color="clayInk"
          label={`Explore around ${place.name}`}
          onPress={() => void explore.lookAround({ ...place, label: place.name })}
        />
      }
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { paddingHorizontal: space.tray, paddingBottom: space.lg, gap: space.sm },
}));

import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '@/components/AppContext';
import { usePlaceDirections } from '@/components/place/usePlaceDirections';
import { PickRail } from '@/components/places/PickRail';
import { StopUndo } from '@/components/quest/StopUndo';
import { DataCredit, LongList, themedStyles, Type, useUnits } from '@/components/ui';
import type { Discovery } from '@/lib/discovery/types';
import type { Centre } from '@/lib/explore/explore';
import { formatRange } from '@/lib/format/units';
import { selectActive } from '@/lib/quest/quests';

import { LocationNotice } from './LocationNotice';
import { NearbyRow } from './NearbyRow';
import { NearbyFailure, NothingInRange } from './NearbyStatus';
import { StartingPoints } from './StartingPoints';
import { useExplore } from './useExplore';

interface NearbyListProps {
  selectedId: string | null;
}

export const NearbyList = memo(function NearbyList({ selectedId }: NearbyListProps) {
  const styles = useStyles();
  const { quests } = useApp();
  const { centre } = useExplore('centre');
  const questId = useStore(quests.store, (state) => selectActive(state)?.id);
  if (!centre) {
    return (
      <ScrollView contentContainerStyle={styles.margins}>
        <LocationNotice />
        <StartingPoints />
      </ScrollView>
    );
  }
  return (
    <>
      <NearbyFailure />
      <Rows centre={centre} selectedId={selectedId} />
      {questId && (
        <View style={styles.toast}>
          <StopUndo questId={questId} />
        </View>
      )}
    </>
  );
});

function Rows({ centre, selectedId }: NearbyListProps & { centre: Centre }) {
  const styles = useStyles();
  const units = useUnits();
  const { places, picks, beyond } = useExplore('places', 'picks', 'beyond');
  const { rangeMiles, categories, sort } = useExplore('rangeMiles', 'categories', 'sort');
  const { open, busyId, dialog } = usePlaceDirections();
  const list = useRef<FlashListRef<Discovery>>(null);
  const rows = useMemo(() => [...places, ...beyond], [places, beyond]);
  const hasRoads = rows.length === 0 || rows.some(({ detour }) => detour !== null);

  const reveal = useEffectEvent((id: string | null) => {
    const index = rows.findIndex((place) => place.id === id);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: true });
  });
  useEffect(() => reveal(selectedId), [selectedId]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [centre, rangeMiles, categories, sort]);

  const rowOf = (place: Discovery) => ({
    place,
    centre,
    hasRoads,
    isOpening: place.id === busyId,
    onDirections: open,
  });
  const renderPlace = ({ item: place, index }: { item: Discovery; index: number }) => (
    <>
      {index === places.length && (
        <Type variant="kicker" color="clayInk" role="heading" style={styles.heading}>
          Beyond {formatRange(rangeMiles, units)}
        </Type>
      )}
      <NearbyRow {...rowOf(place)} isSelected={place.id === selectedId} />
    </>
  );
  const header = (
    <View style={styles.header}>
      <View style={[styles.margins, styles.notices]}>
        <LocationNotice />
        {places.length === 0 && <NothingInRange />}
        {!hasRoads && (
          <Type variant="caption" color="inkSoft">
            No road is known from here, so there are no drive times.
          </Type>
        )}
      </View>
      {/* "Best first" already leads with them. */}
      {sort === 'closest' && (
        <PickRail
          key={`${centre.lat} ${centre.lon} ${rangeMiles} ${categories}`}
          groups={[{ title: 'Worth the stop', picks }]}
          renderCard={({ place, reason }) => <NearbyRow {...rowOf(place)} reason={reason} />}
        />
      )}
    </View>
  );

  return (
    <>
      <LongList
        ref={list}
        data={rows}
        renderItem={renderPlace}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
      />
      <DataCredit shown={rows} />
      {dialog}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  margins: { paddingHorizontal: space.tray },
  header: { paddingTop: space.xxs, paddingBottom: 6 },
  notices: { gap: space.sm },
  heading: { paddingHorizontal: space.tray, paddingTop: space.md, paddingBottom: space.xs },
  toast: { position: 'absolute', left: space.md, right: space.md, bottom: space.xl },
}));
